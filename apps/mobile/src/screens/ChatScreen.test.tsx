import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  buildCharacter,
  buildConversation,
  buildDocument,
  buildErrorResponse,
  buildMessage,
  buildTranscript,
  createTestStore,
  getAnnouncements,
  renderScreen,
  runAccessibilityAction,
} from '../../test';
import {
  buildAnswer,
  buildDeltaEvent,
  buildEndEvent,
  buildMessagePage,
  buildStartEvent,
  openFakeChatStream,
} from '../../test/fakeChatStream';
import * as menuTrigger from '../chat/useMenuTrigger';
import { readAloudToggled } from '../state';
import { ChatScreen } from './ChatScreen';

const MESSAGES_ROUTE = 'GET /conversations/conversation-1/messages';
const SPEECH_ROUTE = 'POST /messages/answer-1/speech';
const question = buildMessage();
const streamingAnswer = buildAnswer({ status: 'streaming', content: '' });
const finishedAnswer = buildAnswer({ revision: 2 });

function createChatStore({ conversation, answer = buildAnswer(), ...data } = {}) {
  const testStore = createTestStore({
    data: {
      characters: [buildCharacter()],
      conversations: [buildConversation(conversation)],
      ...data,
    },
  });
  testStore.server.respond(MESSAGES_ROUTE, buildMessagePage([question, answer]));
  return testStore;
}

async function renderChat(testStore = createChatStore()) {
  const result = renderScreen(ChatScreen, {
    testStore,
    params: { conversationId: 'conversation-1' },
  });
  await screen.findByTestId('question');
  return result;
}

async function renderStreamingChat(options) {
  const testStore = createChatStore({ answer: streamingAnswer, ...options });
  const stream = openFakeChatStream(testStore.services);
  const result = await renderChat(testStore);
  const write = (...events) => act(() => stream.write(...events));
  await write(buildStartEvent(streamingAnswer, question));
  return { ...result, write };
}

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
    buildMessagePage([question])
  );
  renderScreen(ChatScreen, { testStore, params: { conversationId: 'conversation-1' } });

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByTestId('question')).toHaveTextContent(question.content);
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

describe('a streaming answer', () => {
  test('is the only message that renders on an update', async () => {
    const { write } = await renderStreamingChat();
    // Every message calls this hook once per render.
    const messageRender = jest.spyOn(menuTrigger, 'useMenuTrigger');

    await write(buildDeltaEvent('Blue'));

    expect(messageRender).toHaveBeenCalledTimes(1);
    await write(buildEndEvent(finishedAnswer));
  });

  test('is announced once, when it has finished', async () => {
    const { write } = await renderStreamingChat();

    await write(buildDeltaEvent('Blue'), buildDeltaEvent(' light'), buildEndEvent(finishedAnswer));

    expect(getAnnouncements()).toEqual([finishedAnswer.content]);
  });

  test('that fails has its error announced once', async () => {
    const { write } = await renderStreamingChat();

    await write(buildEndEvent({ ...finishedAnswer, status: 'failed', error: 'content_refused' }));

    expect(getAnnouncements()).toEqual(["This request can't be generated"]);
  });

  test('is read aloud segment by segment when the chat has that switched on', async () => {
    const { store, server, services, write } = await renderStreamingChat();
    server.respond(SPEECH_ROUTE, ({ body }) => ({
      url: `segment-${body.segmentIndex}`,
      segmentCount: 2,
    }));
    act(() => store.dispatch(readAloudToggled('conversation-1')));

    await write(buildEndEvent(finishedAnswer));
    await waitFor(() => expect(services.audioPlayer.play).toHaveBeenCalled());
    await act(async () => services.audioPlayer.play.mock.lastCall[1].onEnd());

    expect(services.audioPlayer.play.mock.calls.map(([url]) => url)).toEqual([
      'segment-0',
      'segment-1',
    ]);
  });

  test('shows the progress of a summary, then the sampling notice', async () => {
    const { write } = await renderStreamingChat();

    await write({ type: 'progress', completedCount: 2, totalCount: 8 });
    expect(screen.getByText('Reading section 3 of 8')).toBeOnTheScreen();

    await write(buildEndEvent({ ...finishedAnswer, isSampled: true }));
    expect(screen.getByTestId('sampling-notice')).toBeOnTheScreen();
  });
});

describe('citations', () => {
  const documentChat = {
    conversation: { kind: 'document', documentId: 'document-1' },
    documents: [buildDocument()],
  };

  test('a page chip opens the passage, which leads to the page', async () => {
    const sourceChunks = [{ page: 3, startSec: null, text: 'Membranes are lipids.' }];
    const answer = buildAnswer({ content: 'Lipids. [p. 3]', citations: [3], sourceChunks });
    const { getCurrentRoute } = await renderChat(createChatStore({ ...documentChat, answer }));

    fireEvent.press(screen.getByRole('button', { name: 'Page 3' }));
    expect(screen.getByTestId('passage-card')).toHaveTextContent(/Membranes are lipids/);
    fireEvent.press(screen.getByText('Open page'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'DocumentPage',
      params: { documentId: 'document-1', page: 3 },
    });
  });

  test('a page that the server did not confirm cannot be opened', async () => {
    await renderChat(
      createChatStore({ ...documentChat, answer: buildAnswer({ content: 'See [p. 9]' }) })
    );

    expect(screen.getByTestId('citation-chip')).toBeDisabled();
  });

  test('a time chip opens the transcript at that second', async () => {
    const { getCurrentRoute } = await renderChat(
      createChatStore({
        conversation: { kind: 'transcript', transcriptId: 'transcript-1' },
        transcripts: [buildTranscript()],
        answer: buildAnswer({ content: 'Agreed. [12:04]', citations: [724] }),
      })
    );

    fireEvent.press(screen.getByText('12:04'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Transcript', params: { startSec: 724 } });
  });

  test('a chat whose PDF was deleted can be read but not continued', async () => {
    await renderChat(createChatStore({ ...documentChat, documents: [] }));

    expect(screen.getByTestId('source-deleted')).toBeOnTheScreen();
    expect(screen.queryByTestId('composer-input')).toBeNull();
  });
});
