import { createTestStore } from '../../../test/createTestStore';
import { buildConversation, buildMessage } from '../../../test/factories';
import { buildMessagePage } from '../../../test/fakeChatStream';
import { changesReceived } from '../changes';
import { loadMessages } from './history';
import { EMPTY_THREAD, replaceWithPage } from './thread';
import { prepareThreadsForStorage } from './threadCache';
import { pageReceived, selectThread } from './threadsSlice';

const { conversationId } = buildMessage();

function buildMessages(positions, overrides = {}) {
  return positions.map(position =>
    buildMessage({ id: `message-${position}`, position, ...overrides })
  );
}

function buildThread(messages, overrides = {}) {
  return { ...EMPTY_THREAD, messages, revision: 1, ...overrides };
}

function getPositions(thread) {
  return thread.messages.map(({ position }) => position);
}

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

describe('the newest page', () => {
  test('keeps older messages that it overlaps, and drops deleted ones', () => {
    const thread = buildThread(buildMessages([1, 2, 3, 4]));

    const result = replaceWithPage(thread, buildMessagePage(buildMessages([3, 5]), 'before:3'), 2);

    expect(getPositions(result)).toEqual([1, 2, 3, 5]);
  });

  test('replaces older messages when a gap could separate them', () => {
    const thread = buildThread(buildMessages([1, 2]));

    const result = replaceWithPage(thread, buildMessagePage(buildMessages([8, 9]), 'before:8'), 2);

    expect([getPositions(result), result.olderCursor]).toEqual([[8, 9], 'before:8']);
  });

  test('keeps the identity of an unchanged message', () => {
    const thread = buildThread(buildMessages([1]));

    const result = replaceWithPage(thread, buildMessagePage(buildMessages([1])), 2);

    expect(result.messages[0]).toBe(thread.messages[0]);
  });

  test('withdraws an unsent message that the server did store', () => {
    const thread = buildThread([], { unsentMessages: [{ messageId: 'message-1' }] });

    expect(replaceWithPage(thread, buildMessagePage(buildMessages([1])), 2).unsentMessages).toEqual(
      []
    );
  });

  test('is requested again if the conversation changed while it was loading', async () => {
    const { store, server } = createTestStore({ data: { conversations: [buildConversation()] } });
    function respondWithStalePage() {
      store.dispatch(changesReceived({ conversations: [buildConversation({ revision: 2 })] }));
      return buildMessagePage(buildMessages([1]));
    }
    server.respond(
      `GET /conversations/${conversationId}/messages`,
      respondWithStalePage,
      buildMessagePage(buildMessages([1, 2]))
    );

    await store.dispatch(loadMessages(conversationId));

    expect(getPositions(selectThread(store.getState(), conversationId))).toEqual([1, 2]);
  });
});

test.each([
  ['message', 'message-1', [2]],
  ['conversation', conversationId, []],
])('a %s tombstone removes its cached messages', (type, id, expectedPositions) => {
  const { store } = createTestStore();
  store.dispatch(
    pageReceived({ conversationId, page: buildMessagePage(buildMessages([1, 2])), revision: 1 })
  );

  store.dispatch(changesReceived({ tombstones: [{ type, id, revision: 2 }] }));

  expect(getPositions(selectThread(store.getState(), conversationId))).toEqual(expectedPositions);
});

describe('storage', () => {
  test('keeps the 30 newest messages of a thread', () => {
    const { long } = prepareThreadsForStorage({
      long: buildThread(buildMessages(createRange(100))),
    });

    expect(getPositions(long)).toEqual(createRange(100).slice(70));
  });

  test('keeps the 20 most recently opened threads', () => {
    const entries = createRange(25).map(openedAt => [
      openedAt,
      buildThread(buildMessages([1]), { openedAt }),
    ]);

    const storedIds = Object.keys(prepareThreadsForStorage(Object.fromEntries(entries)));

    expect(storedIds.map(Number)).toEqual(createRange(25).slice(5));
  });

  test('is bounded in size', () => {
    const messages = buildMessages(createRange(30), { content: 'x'.repeat(50_000) });

    expect(
      JSON.stringify(prepareThreadsForStorage({ large: buildThread(messages) })).length
    ).toBeLessThan(250_000);
  });

  test('marks an open send as failed', () => {
    const thread = buildThread([], {
      unsentMessages: [{ messageId: 'message-1', errorCode: null }],
    });

    expect(prepareThreadsForStorage({ thread }).thread.unsentMessages[0].errorCode).toBe('offline');
  });
});
