import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildJob,
  buildMediaItem,
  buildQuota,
  createTestStore,
  NETWORK_FAILURE,
  pressByTestId,
  renderScreen,
} from '../../test';
import { generationDraftChanged } from '../state';
import { CreateScreen } from './CreateScreen';

const PHOTO_FILE = {
  uri: 'file:///photo.heic',
  name: 'photo.heic',
  mimeType: 'image/heic',
  sizeBytes: 2048,
};
const PORTRAIT_PHOTO = {
  id: 'photo-1',
  remoteUrl: 'https://files.octavo.test/photo.jpg',
  width: 1500,
  height: 2000,
};

async function renderCreate(options: Parameters<typeof renderScreen>[1] = {}) {
  const view = renderScreen(CreateScreen, options);
  view.server.respond('POST /jobs', buildJob());
  await act(async () => {});
  const getSubmissions = () =>
    view.server.getRequests('POST /jobs').map(({ body }) => body as { id: string });
  return { ...view, getSubmissions };
}

const typePrompt = (text: string) =>
  fireEvent.changeText(screen.getByTestId('create-prompt'), text);

async function pickPhoto(
  { services }: Awaited<ReturnType<typeof renderCreate>>,
  file = PHOTO_FILE
) {
  jest
    .mocked(services.photoPicker.pickPhotos)
    .mockResolvedValue({ status: 'picked', photos: [file] });
  await pressByTestId('add-source');
  await pressByTestId('photo-gallery');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Generate submits the image options and opens the progress screen', async () => {
  const { getSubmissions, getCurrentRoute } = await renderCreate();
  typePrompt(' red kite ');
  await pressByTestId('shape-16:9');
  await pressByTestId('style-neon');

  await pressByTestId('generate');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'JobProgress', params: { jobId: 'job-1' } })
  );
  expect(getSubmissions()).toMatchObject([
    { type: 'image', input: { prompt: 'red kite', aspectRatio: '16:9', style: 'neon' } },
  ]);
});

test.each([
  ['an empty prompt', '  ', 'Write a few words first'],
  ['a prompt over the limit', '🪁'.repeat(1001), 'Max 1,000 characters'],
])('%s is refused beside the field', async (_description, prompt, expectedMessage) => {
  const { getSubmissions } = await renderCreate();
  typePrompt(prompt);

  await pressByTestId('generate');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSubmissions()).toEqual([]);
});

test('a second attempt after a server error reuses the job ID', async () => {
  const { server, getSubmissions } = await renderCreate();
  server.respond('POST /jobs', buildErrorResponse(500, 'internal_error'), buildJob());
  typePrompt('red kite');
  await pressByTestId('generate');
  await screen.findByTestId('create-error');

  await pressByTestId('generate');

  await waitFor(() => expect(getSubmissions()).toHaveLength(2));
  expect(getSubmissions()[1]?.id).toBe(getSubmissions()[0]?.id);
});

test('a lost connection keeps the prompt', async () => {
  const { server } = await renderCreate();
  server.respond('POST /jobs', NETWORK_FAILURE);
  typePrompt('red kite');

  await pressByTestId('generate');

  expect(await screen.findByTestId('create-error')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('red kite')).toBeOnTheScreen();
});

test('Generate is disabled offline', async () => {
  await renderCreate({ isOffline: true });

  expect(screen.getByTestId('generate')).toBeDisabled();
});

test('a free user is offered Pro in place of Generate for a video', async () => {
  const { getCurrentRoute } = await renderCreate({ params: { tool: 'video' } });

  await pressByTestId('create-get-pro');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { quotaType: 'video' } });
});

test('an instrumental song is submitted without the typed lyrics', async () => {
  const { getSubmissions } = await renderCreate({ params: { tool: 'music' } });
  typePrompt('road trip');
  await pressByTestId('add-lyrics');
  fireEvent.changeText(screen.getByTestId('create-lyrics'), 'Windows down');
  await pressByTestId('instrumental');

  await pressByTestId('generate');

  await waitFor(() =>
    expect(getSubmissions()).toMatchObject([
      { type: 'music', input: { isInstrumental: true, lyrics: null } },
    ])
  );
});

test('a picked photo makes an edit in the shape of that photo', async () => {
  const view = await renderCreate();
  view.server.respond('POST /photos', PORTRAIT_PHOTO);
  await pickPhoto(view);
  await screen.findByTestId('source-image');
  typePrompt('make it snow');

  await pressByTestId('generate');

  await waitFor(() =>
    expect(view.getSubmissions()).toMatchObject([
      { type: 'image_edit', input: { photoId: 'photo-1', aspectRatio: '3:4' } },
    ])
  );
});

test('a photo over 25 MB is refused without an upload', async () => {
  const view = await renderCreate();

  await pickPhoto(view, { ...PHOTO_FILE, sizeBytes: 25 * 1024 * 1024 + 1 });

  expect(await screen.findByText('Max 25 MB per photo')).toBeOnTheScreen();
  expect(view.server.getRequests('POST /photos')).toEqual([]);
});

test('Animate shows its cost and submits nothing by itself', async () => {
  const { getSubmissions } = await renderCreate({
    data: { media: [buildMediaItem()], quota: buildQuota({}, { video: 10 }) },
    params: { tool: 'video', sourceMediaId: 'media-1', aspectRatio: '3:4' },
  });

  expect(screen.getByText('Uses 1 video · 10 of 10 videos left today')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '9:16' })).toBeChecked();
  expect(getSubmissions()).toEqual([]);
});

test('a prefilled photo is submitted as the source of an edit', async () => {
  const testStore = createTestStore();
  testStore.server.respond('GET /photos/photo-1', PORTRAIT_PHOTO);
  const params = { tool: 'image', prompt: 'Make it snow', sourcePhotoId: 'photo-1' };
  const { getSubmissions } = await renderCreate({ testStore, params });

  await pressByTestId('generate');

  expect(getSubmissions()).toMatchObject([{ type: 'image_edit', input: { photoId: 'photo-1' } }]);
});

test('Undo restores a draft that a prefilled prompt replaced', async () => {
  const testStore = createTestStore();
  testStore.store.dispatch(generationDraftChanged({ image: { prompt: 'my own idea' } }));
  await renderCreate({ testStore, params: { tool: 'image', prompt: 'from an answer' } });

  await pressByTestId('toast-action');

  expect(screen.getByDisplayValue('my own idea')).toBeOnTheScreen();
});
