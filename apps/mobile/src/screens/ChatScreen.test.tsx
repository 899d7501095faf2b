import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  buildCharacter,
  buildDocument,
  buildErrorResponse,
  createTestStore,
  renderScreen,
  runAccessibilityAction,
} from '../../test';
import { buildAnswer, buildMessagePage } from '../../test/fakeChatStream';
import { createChatStore, MESSAGES_ROUTE, QUESTION, renderChat } from '../../test/renderChat';
import { ChatScreen } from './ChatScreen';

async function renderNewChat(params, data) {
  const testStore = createTestStore({
    data: { characters: [buildCharacter({ suggestions: ['Why?'] })], ...data },
  });
  testStore.services.fetch.mockRejectedValue(new TypeError('Network request failed'));
  renderScreen(ChatScreen, { testStore, params });
  await act(async () => {});
  return {
    ...testStore,
    getSentBody: () => JSON.parse(testStore.services.fetch.mock.lastCall[1].body),
  };
}

describe('a new chat', () => {
  test('sends a suggestion to its character', async () => {
    const { getSentBody } = await renderNewChat({ characterId: 'character-1' });

    fireEvent.press(screen.getByText('Why?'));

    await screen.findByTestId('send-failure');
    expect(getSentBody()).toMatchObject({ content: 'Why?', characterId: 'character-1' });
  });

  test('about a PDF sends a quick chip as an intent', async () => {
    const { getSentBody } = await renderNewChat(
      { documentId: 'document-1' },
      { documents: [buildDocument()] }
    );

    fireEvent.press(screen.getByText('Quiz me'));

    await screen.findByTestId('send-failure');
    expect(getSentBody()).toMatchObject({ intent: 'quiz', documentId: 'document-1' });
  });

  test('keeps a message that is too long, and does not send it', async () => {
    const draft = 'x'.repeat(16_001);

    await renderNewChat({ characterId: 'character-1', draft, shouldSend: true });

    expect(screen.getByTestId('composer-input')).toHaveDisplayValue(draft);
    expect(screen.getByTestId('composer-send')).toBeDisabled();
    expect(screen.getByText('Max 16,000 characters')).toBeOnTheScreen();
  });
});

test('a draft survives leaving the screen', async () => {
  const testStore = await renderChat();
  fireEvent.changeText(screen.getByTestId('composer-input'), 'Half a thought');

  screen.unmount();
  await renderChat(testStore);

  expect(screen.getByTestId('composer-input')).toHaveDisplayValue('Half a thought');
});

test('a dictation ends, and keeps its text, when another screen covers the chat', async () => {
  const { server } = await renderChat();
  server.respond('POST /dictations', { text: 'Why is it blue?' });
  fireEvent.press(screen.getByTestId('composer-dictate'));
  await screen.findByTestId('dictation-bar');

  fireEvent.press(screen.getByTestId('header-title'));

  expect(
    await screen.findByDisplayValue('Why is it blue?', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

test('Retry loads a thread that failed to load', async () => {
  const testStore = createChatStore();
  testStore.server.respond(
    MESSAGES_ROUTE,
    buildErrorResponse(500, 'internal_error'),
    buildMessagePage([QUESTION])
  );
  renderScreen(ChatScreen, { testStore, params: { conversationId: 'conversation-1' } });

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByTestId('question')).toHaveTextContent(QUESTION.content);
});

test('a long-press gives haptic feedback and can delete the message', async () => {
  const { server, services } = await renderChat();
  server.respond('DELETE /messages/answer-1', { type: 'message', id: 'answer-1', revision: 2 });

  fireEvent(screen.getByTestId('answer'), 'longPress');
  fireEvent.press(await screen.findByTestId('action-delete'));
  fireEvent.press(await screen.findByTestId('dialog-confirm'));

  await waitForElementToBeRemoved(() => screen.queryByTestId('answer'));
  expect(services.haptics.trigger).toHaveBeenCalledWith('impact');
});

test('the menu of a question is an accessibility action', async () => {
  await renderChat();

  runAccessibilityAction(screen.getByTestId('question'), 'menu');

  expect(await screen.findByTestId('action-delete')).toBeOnTheScreen();
});

test('the menu of an answer is an accessibility action of its text', async () => {
  await renderChat(createChatStore({ answer: buildAnswer({ content: 'Air scatters.' }) }));

  runAccessibilityAction(screen.getByText('Air scatters.'), 'menu');

  expect(await screen.findByTestId('action-delete')).toBeOnTheScreen();
});

test('Make a song opens Create with the answer cut to the prompt limit', async () => {
  const answer = buildAnswer({ content: `**Rain** falls. ${'la '.repeat(200)}` });
  const { getCurrentRoute } = await renderChat(createChatStore({ answer }));

  fireEvent.press(screen.getByTestId('answer-more'));
  fireEvent.press(await screen.findByText('Make a song'));

  const expectedParams = { screen: 'Create', params: { tool: 'music', prompt: 'Rain falls.' } };
  await waitFor(() => expect(getCurrentRoute().params).toEqual(expectedParams));
});

test('Report sends the answer with the chosen reason', async () => {
  const { server } = await renderChat();
  server.respond('POST /reports', {});

  fireEvent.press(screen.getByTestId('answer-report'));
  fireEvent.press(await screen.findByTestId('report-inaccurate'));
  fireEvent.press(screen.getByTestId('report-send'));

  await screen.findByTestId('toast');
  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'message', targetId: 'answer-1', reason: 'inaccurate' } },
  ]);
});

test.each([
  ['attach-pdf', 'Documents'],
  ['attach-audio', 'Transcribe'],
])('the plus menu entry %s opens %s with its file picker', async (testId, name) => {
  const { getCurrentRoute } = await renderChat();

  fireEvent.press(screen.getByTestId('composer-attach'));
  fireEvent.press(await screen.findByTestId(testId));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name, params: { shouldPick: true } })
  );
});

test('a stopped answer shows no unfinished Markdown', async () => {
  await renderChat(
    createChatStore({ answer: buildAnswer({ status: 'stopped', content: 'Air **scat' }) })
  );

  expect(screen.getByText('Air scat')).toBeOnTheScreen();
});
