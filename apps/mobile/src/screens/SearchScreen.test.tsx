import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildErrorResponse, renderScreen } from '../../test';
import type { SearchResult } from '../api';
import { SearchScreen } from './SearchScreen';

function buildResult(fields: Partial<SearchResult>): SearchResult {
  return {
    type: 'document',
    id: 'id',
    title: 'Title',
    titleHighlights: [],
    snippet: '🌊 Puffins dive',
    snippetHighlights: [{ start: 3, end: 10 }],
    messageId: null,
    page: null,
    startSec: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

const typeQuery = (text: string) => fireEvent.changeText(screen.getByTestId('search-input'), text);

function searchWithResponses(...responses: unknown[]) {
  const rendered = renderScreen(SearchScreen);
  rendered.server.respond('GET /search', ...responses);
  typeQuery('puffins');
  return rendered;
}

test.each([
  [{ type: 'conversation', messageId: 'm' }, 'Chat', { conversationId: 'id', messageId: 'm' }],
  [{ type: 'document', page: 7 }, 'DocumentPage', { documentId: 'id', page: 7 }],
  [{ type: 'transcript', startSec: 0 }, 'Transcript', { transcriptId: 'id', startSec: 0 }],
  [{ type: 'media' }, 'MediaViewer', { mediaId: 'id' }],
] as const)('opens the result %j', async (fields, name, params) => {
  const { getCurrentRoute } = searchWithResponses({ items: [buildResult(fields)] });

  fireEvent.press(await screen.findByTestId(`search-result-${fields.type}`));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('highlights the range that the server gives', async () => {
  searchWithResponses({ items: [buildResult({ page: 1 })] });

  expect(await screen.findByTestId('search-highlight')).toHaveTextContent('Puffins');
});

test('sends one request for quickly typed text', async () => {
  const { server } = searchWithResponses({ items: [] });
  typeQuery('puffins dive ');

  await screen.findByText('No results for “puffins dive”');

  expect(server.getRequests('GET /search')).toHaveLength(1);
});

test('collapses a long group beside another until See all is pressed', async () => {
  const pages = [1, 2, 3, 4, 5].map(page => buildResult({ page }));
  searchWithResponses({ items: [...pages, buildResult({ type: 'media' })] });
  expect(await screen.findAllByTestId('search-result-document')).toHaveLength(3);

  fireEvent.press(screen.getByRole('button', { name: 'See all' }));

  expect(screen.getAllByTestId('search-result-document')).toHaveLength(5);
});

test('repeats a failed search on Retry', async () => {
  searchWithResponses(buildErrorResponse(500, 'internal_error'), { items: [buildResult({})] });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('search-result-document')).toBeOnTheScreen();
});

test('searches cached titles without case and accents while offline', async () => {
  const documents = ['🌊 Cafe\u0301 ÉTÉ.pdf', 'Cafe.pdf'].map(fileName =>
    buildDocument({ id: fileName, fileName })
  );
  const { server } = renderScreen(SearchScreen, { isOffline: true, data: { documents } });

  typeQuery('ete café');

  const highlights = await screen.findAllByTestId('search-highlight');
  expect(highlights.map(highlight => highlight.props.children)).toEqual(['Cafe', 'ÉTÉ']);
  expect(server.getRequests('GET /search')).toEqual([]);
});
