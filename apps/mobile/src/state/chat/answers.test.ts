import { createTestStore } from '../../../test/createTestStore';
import { buildConversation, buildMessage } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakeApi';
import {
  buildAnswer,
  buildDeltaEvent,
  buildEndEvent,
  buildMessagePage,
  buildStartEvent,
  encodeEvents,
  openFakeChatStream,
} from '../../../test/fakeChatStream';
import { regenerateAnswer, resumeAnswer, sendMessage, stopAnswer } from './answers';
import { selectAnswerStream } from './answerStreamsSlice';
import { selectVisibleConversations } from './conversations';
import { pageReceived, selectThread } from './threadsSlice';

const question = buildMessage();
const answer = buildAnswer();
const { conversationId } = question;
const request = { conversationId, messageId: question.id, content: question.content };

function createChat(messages = []) {
  const conversations = messages.length > 0 ? [buildConversation()] : [];
  const { store, server, services } = createTestStore({ data: { conversations } });
  store.dispatch(pageReceived({ conversationId, page: buildMessagePage(messages), revision: 1 }));
  return {
    store,
    server,
    services,
    getThread: () => selectThread(store.getState(), conversationId),
    getStreamedText: () => selectAnswerStream(store.getState(), answer.id)?.text,
  };
}

async function startAnswer(chat, text) {
  const stream = openFakeChatStream(chat.services);
  void chat.store.dispatch(sendMessage(request));
  await stream.write(buildStartEvent(answer, question), buildDeltaEvent(text));
  return stream;
}

test('the final message replaces the streamed text', async () => {
  const chat = createChat();
  const stream = await startAnswer(chat, 'Blue');

  await stream.write(buildEndEvent(answer));

  expect(chat.getThread()).toMatchObject({ messages: [question, answer], unsentMessages: [] });
  expect(chat.getStreamedText()).toBeUndefined();
});

test('streamed text leaves the persisted thread untouched', async () => {
  const chat = createChat();
  const stream = await startAnswer(chat, 'Blue');
  const thread = chat.getThread();

  await stream.write(buildDeltaEvent(' light'));

  expect(chat.getThread()).toBe(thread);
  await stream.write(buildEndEvent(answer));
});

test('a character split between two chunks is decoded', async () => {
  const chat = createChat();
  const stream = await startAnswer(chat, '');

  for (const byte of encodeEvents(buildDeltaEvent('青😀')))
    await stream.writeBytes(Uint8Array.of(byte));

  expect(chat.getStreamedText()).toBe('青😀');
  await stream.write(buildEndEvent(answer));
});

test('a resumed answer asks for the code points that are missing', async () => {
  const chat = createChat();
  (await startAnswer(chat, '😀 Blue')).close();
  const stream = openFakeChatStream(chat.services);

  void chat.store.dispatch(resumeAnswer(chat.getThread().messages[1]));
  await stream.write(buildStartEvent(answer, question), buildDeltaEvent(' light'));

  expect(chat.services.fetch.mock.lastCall[0]).toMatch(/answer-1\/stream\?offset=6$/);
  expect(chat.getStreamedText()).toBe('😀 Blue light');
  await stream.write(buildEndEvent(answer));
});

test('a replayed answer repeats no text', async () => {
  const chat = createChat();
  (await startAnswer(chat, 'Blue li')).close();

  const stream = await startAnswer(chat, 'Blue light');

  expect(chat.getStreamedText()).toBe('Blue light');
  await stream.write(buildEndEvent(answer));
});

test('a refused send keeps the message with the error code', async () => {
  const { store, services, getThread } = createChat();
  services.fetch.mockResolvedValue(new Response('{"code":"quota_exceeded"}', { status: 402 }));

  await store.dispatch(sendMessage(request));

  expect(getThread().unsentMessages).toMatchObject([{ ...request, errorCode: 'quota_exceeded' }]);
});

test('a new chat whose first message was not sent is listed', async () => {
  const { store, services } = createChat();
  services.fetch.mockRejectedValue(new TypeError('Network request failed'));

  await store.dispatch(sendMessage(request));

  expect(selectVisibleConversations(store.getState())).toMatchObject([
    { id: conversationId, title: question.content },
  ]);
});

test('a stop that overtakes its send is repeated when the answer starts', async () => {
  const { store, server, services, getThread } = createChat();
  const stoppedAnswer = { ...answer, status: 'stopped' };
  server.respond('POST /messages/message-1/stop', buildErrorResponse(404, 'not_found'));
  server.respond('POST /messages/answer-1/stop', stoppedAnswer);
  const stream = openFakeChatStream(services);
  void store.dispatch(sendMessage(request));
  await store.dispatch(stopAnswer(question.id));

  await stream.write(buildStartEvent(answer, question));

  expect(getThread().messages[1].status).toBe('stopped');
  await stream.write(buildEndEvent(stoppedAnswer));
});

describe('regeneration', () => {
  async function startRegeneration(outcome) {
    const { store, services, getThread } = createChat([question, answer]);
    const stream = openFakeChatStream(services);
    void store.dispatch(regenerateAnswer(answer));
    const { id } = getThread().messages.at(-1);
    const newAnswer = buildAnswer({ id, replacesId: answer.id, content: 'New', ...outcome });
    await stream.write(buildStartEvent(newAnswer), buildEndEvent(newAnswer));
    return getThread().messages.map(({ content }) => content);
  }

  test('replaces the earlier answer', async () => {
    expect(await startRegeneration({})).toEqual([question.content, 'New']);
  });

  test('keeps the earlier answer when it fails', async () => {
    expect(await startRegeneration({ status: 'failed', isDiscarded: true })).toEqual([
      question.content,
      answer.content,
    ]);
  });

  test('keeps the earlier answer when it cannot start', async () => {
    const { store, services, getThread } = createChat([question, answer]);
    services.fetch.mockRejectedValue(new TypeError('Network request failed'));

    await expect(store.dispatch(regenerateAnswer(answer))).rejects.toMatchObject({
      code: 'offline',
    });

    expect(getThread().messages).toEqual([question, answer]);
  });
});
