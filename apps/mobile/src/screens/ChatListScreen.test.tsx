import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildConversation,
  buildErrorResponse,
  renderScreen,
  runAccessibilityAction,
} from '../../test';
import { groupConversations } from '../chat/list/groupConversations';
import { ChatListScreen } from './ChatListScreen';

const UPDATE_ROUTE = 'PATCH /conversations/conversation-1';

async function renderChatList(conversations = [buildConversation()]) {
  const result = renderScreen(ChatListScreen, { data: { conversations } });
  await waitFor(() => expect(result.server.getRequests('GET /sync')).toHaveLength(1));
  return result;
}

async function pressMenuAction(testID) {
  runAccessibilityAction(screen.getByTestId('conversation-row'), 'menu');
  fireEvent.press(await screen.findByTestId(testID));
}

test('conversations are grouped into pinned, today and earlier', () => {
  const today = buildConversation({ updatedAt: new Date().toISOString() });
  const earlier = buildConversation({ updatedAt: '2020-01-01T00:00:00Z' });
  const pinned = { ...earlier, isPinned: true };

  expect(groupConversations([today, pinned, earlier])).toEqual([
    'pinned',
    pinned,
    'today',
    today,
    'earlier',
    earlier,
  ]);
});

test('Pin moves a conversation to the Pinned section', async () => {
  const { server } = await renderChatList();
  server.respond(UPDATE_ROUTE, ({ body }) => buildConversation({ revision: 2, ...body }));

  await pressMenuAction('conversation-pin');

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

test('a failed rename keeps the typed title and shows the error', async () => {
  const { server } = await renderChatList();
  server.respond(UPDATE_ROUTE, buildErrorResponse(500, 'internal_error'));
  await pressMenuAction('conversation-rename');

  fireEvent.changeText(await screen.findByTestId('dialog-input'), 'Optics');
  fireEvent.press(screen.getByTestId('dialog-confirm'));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('Optics');
});

test('the swipe to delete is an accessibility action', async () => {
  await renderChatList();

  runAccessibilityAction(screen.getByTestId('conversation-row'), 'delete');

  expect(await screen.findByTestId('chat-list-empty')).toBeOnTheScreen();
});

test('Undo restores a deleted conversation without a request', async () => {
  const { server } = await renderChatList();
  await pressMenuAction('conversation-delete');
  await screen.findByTestId('chat-list-empty');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByTestId('conversation-row')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /conversations/conversation-1')).toEqual([]);
});
