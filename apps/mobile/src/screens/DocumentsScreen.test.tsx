import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDocument,
  buildErrorResponse,
  buildJob,
  buildQuota,
  buildSyncPage,
  createTestStore,
  renderScreen,
} from '../../test';
import { changesReceived } from '../state';
import { DocumentsScreen } from './DocumentsScreen';

const ID = 'document-id';
const FILE = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 2048 };
const JOB = buildJob({ id: ID, type: 'document', status: 'running', revision: 1 });
const DOCUMENT = buildDocument({ id: ID, jobId: ID, status: 'processing', revision: 1 });

jest.mock('uuid', () => ({ v4: () => 'document-id' }));

function renderDocuments({ params, ...options }: Parameters<typeof renderScreen>[1] = {}) {
  const testStore = createTestStore(options);
  jest.mocked(testStore.services.filePicker.pickFile).mockResolvedValue({
    status: 'picked',
    file: FILE,
  });
  testStore.server.respond('POST /documents', JOB);
  testStore.server.respond('GET /sync', buildSyncPage({ documents: [DOCUMENT] }));
  return renderScreen(DocumentsScreen, { testStore, params });
}

const pressAdd = () => fireEvent.press(screen.getByRole('button', { name: 'Add PDF' }));

test('opens the chat when the added PDF is ready', async () => {
  const { store, getCurrentRoute } = renderDocuments();
  pressAdd();
  await screen.findByTestId('document-processing');

  const jobs = [{ ...JOB, status: 'succeeded' as const, resultId: ID, revision: 2 }];
  act(() => void store.dispatch(changesReceived({ jobs })));

  expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { documentId: ID } });
});

test('opens the picker once for shouldPick', async () => {
  const { services } = renderDocuments({ params: { shouldPick: true } });

  await screen.findByTestId('document-processing');

  expect(services.filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('opens the Paywall instead of the picker when the quota is used', () => {
  const { services, getCurrentRoute } = renderDocuments({
    data: { quota: buildQuota({ document: 1 }) },
  });

  pressAdd();

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { quotaType: 'document' } });
  expect(services.filePicker.pickFile).not.toHaveBeenCalled();
});

test('disables Add PDF while offline', () => {
  renderDocuments({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Add PDF' })).toBeDisabled();
});

test('sends a failed upload again without another pick', async () => {
  const { server, services } = renderDocuments();
  server.respond('POST /documents', buildErrorResponse(500, 'internal_error'), JOB);
  pressAdd();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByTestId('document-processing');
  expect(services.filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('offers no retry for a file that is not a PDF', async () => {
  const { server } = renderDocuments();
  server.respond('POST /documents', buildErrorResponse(415, 'unsupported_file'));
  pressAdd();

  await screen.findByText("This file type isn't supported");

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('ignores the response of a canceled upload', async () => {
  const { server, store } = renderDocuments();
  let respond = (_job: unknown) => {};
  server.respond('POST /documents', () => new Promise(resolve => (respond = resolve)));
  pressAdd();
  await waitFor(() => expect(server.getRequests('POST /documents')).toHaveLength(1));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await act(async () => respond(JOB));

  expect(screen.getByTestId('documents-empty')).toBeOnTheScreen();
  expect(store.getState().jobs.entities).toEqual({});
});

test('retries the job of a document that failed for a transient reason', async () => {
  const { server } = renderDocuments({
    data: {
      documents: [{ ...DOCUMENT, status: 'failed', error: 'timeout' }],
      jobs: [{ ...JOB, status: 'failed', canRetry: true }],
    },
  });
  server.respond(`POST /jobs/${ID}/retry`, buildJob({ type: 'document' }));
  server.respond('GET /sync', buildSyncPage({ documents: [{ ...DOCUMENT, revision: 2 }] }));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('document-processing')).toBeOnTheScreen();
});

describe('deletion', () => {
  const TOMBSTONE = { type: 'document', id: ID, revision: 2 } as const;

  async function deleteReadyDocument(response: unknown) {
    const { server } = renderDocuments({ data: { documents: [{ ...DOCUMENT, status: 'ready' }] } });
    server.respond(`DELETE /documents/${ID}`, response);
    fireEvent.press(screen.getByRole('button', { name: 'More' }));
    fireEvent.press(await screen.findByTestId('document-delete'));
    fireEvent.press(await screen.findByTestId('dialog-confirm'));
    return { server };
  }

  test('removes the document after confirmation', async () => {
    await deleteReadyDocument(TOMBSTONE);

    expect(await screen.findByTestId('documents-empty')).toBeOnTheScreen();
  });

  test('reports no failure for a document that another device has deleted', async () => {
    const { server } = await deleteReadyDocument(buildErrorResponse(404, 'not_found'));
    server.respond('GET /sync', buildSyncPage({ tombstones: [TOMBSTONE] }));

    expect(await screen.findByTestId('documents-empty')).toBeOnTheScreen();
  });

  test('shows a failure on the document', async () => {
    await deleteReadyDocument(buildErrorResponse(500, 'internal_error'));

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});
