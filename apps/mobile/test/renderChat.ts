import { screen } from '@testing-library/react-native';

import { ChatScreen } from '../src/screens/ChatScreen';
import { createTestStore } from './createTestStore';
import { buildCharacter, buildConversation, buildMessage } from './factories';
import { buildAnswer, buildMessagePage } from './fakeChatStream';
import { renderScreen } from './renderScreen';

export const MESSAGES_ROUTE = 'GET /conversations/conversation-1/messages';
export const QUESTION = buildMessage();

export function createChatStore({ conversation, answer = buildAnswer(), ...data } = {}) {
  const testStore = createTestStore({
    data: {
      characters: [buildCharacter()],
      conversations: [buildConversation(conversation)],
      ...data,
    },
  });
  testStore.server.respond(MESSAGES_ROUTE, buildMessagePage([QUESTION, answer]));
  return testStore;
}

export async function renderChat(testStore = createChatStore()) {
  const result = renderScreen(ChatScreen, {
    testStore,
    params: { conversationId: 'conversation-1' },
  });
  await screen.findByTestId('question');
  return result;
}
