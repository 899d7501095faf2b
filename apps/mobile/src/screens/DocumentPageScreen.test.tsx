import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildErrorResponse, createTestStore, renderScreen } from '../../test';
import { DocumentPageScreen } from './DocumentPageScreen';

const DOCUMENT = buildDocument({ pageCount: 2 });

function buildPage(page: number, imageUrl: string | null = `https://files.test/${page}.jpg`) {
  return { page, pageCount: 2, text: `Text of page ${page}`, imageUrl };
}

function renderFirstPage(...responses: unknown[]) {
  const testStore = createTestStore({ data: { documents: [DOCUMENT] } });
  testStore.server.respond(`GET /documents/${DOCUMENT.id}/pages/1`, ...responses);
  testStore.server.respond(`GET /documents/${DOCUMENT.id}/pages/2`, buildPage(2));
  renderScreen(DocumentPageScreen, { testStore, params: { documentId: DOCUMENT.id, page: 1 } });
}

test('steps to the last page and no further', async () => {
  renderFirstPage(buildPage(1));

  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));

  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('keeps the text available for a page that cannot be rendered', async () => {
  renderFirstPage(buildPage(1, null));
  await screen.findByText("Couldn't load this");

  fireEvent.press(screen.getByRole('tab', { name: 'Text' }));

  expect(screen.getByText('Text of page 1')).toBeOnTheScreen();
});

test('loads the page on Retry after a failure', async () => {
  renderFirstPage(buildErrorResponse(500, 'internal_error'), buildPage(1));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Page 1')).toBeOnTheScreen();
});

test('says that a deleted document is no longer available', () => {
  renderScreen(DocumentPageScreen, { params: { documentId: 'deleted', page: 1 } });

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

function typePageNumber(text: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Page 1 of 2' }));
  fireEvent.changeText(screen.getByTestId('dialog-input'), text);
}

test.each(['2', '٢'])('opens the page whose number is typed as %s', async text => {
  renderFirstPage(buildPage(1));
  typePageNumber(text);

  fireEvent.press(screen.getByRole('button', { name: 'Open page' }));

  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
});

test.each(['0', '3'])('refuses the page number %s', async text => {
  renderFirstPage(buildPage(1));
  await screen.findByLabelText('Page 1');

  typePageNumber(text);

  expect(screen.getByRole('button', { name: 'Open page' })).toBeDisabled();
});
