import { createTestStore } from '../../../test/createTestStore';
import { buildConversation } from '../../../test/factories';
import { selectVisibleConversations, threadOpened } from '..';

test('opening a thread keeps the identity of the conversation list', () => {
  const { store } = createTestStore({ data: { conversations: [buildConversation()] } });
  const conversations = selectVisibleConversations(store.getState());

  store.dispatch(threadOpened({ conversationId: 'conversation-1', openedAt: 1 }));

  expect(selectVisibleConversations(store.getState())).toBe(conversations);
});
