import type { ApiErrorCode, Message, MessagePage, SendMessageRequest, StartEvent } from '../../api';

export interface UnsentMessage extends SendMessageRequest {
  createdAt: string;
  /** `null` while the request is open. */
  errorCode: ApiErrorCode | null;
}

export interface Thread {
  /** A contiguous range of the conversation, oldest first. */
  messages: Message[];
  unsentMessages: UnsentMessage[];
  olderCursor: string | null;
  /** Set only when the range stops short of the newest message. */
  newerCursor: string | null;
  /** The conversation revision that `messages` reflects, or `null` until a page is loaded. */
  revision: number | null;
  openedAt: number;
}

export const EMPTY_THREAD: Thread = {
  messages: [],
  unsentMessages: [],
  olderCursor: null,
  newerCursor: null,
  revision: null,
  openedAt: 0,
};

type AnswerIdentity = Pick<
  Message,
  'id' | 'conversationId' | 'position' | 'replacesId' | 'createdAt'
>;

/** Any row from the server replaces the placeholder, because its revision is 0. */
export function createAnswerPlaceholder(identity: AnswerIdentity): Message {
  return {
    ...identity,
    revision: 0,
    role: 'assistant',
    content: '',
    status: 'streaming',
    error: null,
    citations: [],
    sourceChunks: [],
    isSampled: false,
    intent: null,
    photoIds: [],
    isDiscarded: false,
  };
}

/** Adds `rows`. A stored message stays, with its identity, unless a row has a higher revision. */
export function mergeMessages(thread: Thread, rows: Message[]): Thread {
  const messagesById = new Map(thread.messages.map(message => [message.id, message]));
  for (const row of rows) {
    if (row.revision > (messagesById.get(row.id)?.revision ?? -1)) messagesById.set(row.id, row);
  }
  return {
    ...thread,
    messages: [...messagesById.values()].sort((first, second) => first.position - second.position),
    unsentMessages: thread.unsentMessages.filter(({ messageId }) => !messagesById.has(messageId)),
  };
}

export function removeMessages(thread: Thread, isRemoved: (message: Message) => boolean): Thread {
  if (!thread.messages.some(isRemoved)) return thread;
  return { ...thread, messages: thread.messages.filter(message => !isRemoved(message)) };
}

/** Replaces the range that `page` covers. Older messages stay only if the two ranges overlap. */
export function replaceWithPage(thread: Thread, page: MessagePage, revision: number): Thread {
  const pageIds = new Set(page.items.map(({ id }) => id));
  const oldestRow = page.items.at(-1);
  const keepsOlderMessages =
    thread.revision !== null &&
    page.nextCursor !== null &&
    thread.messages.some(({ id }) => id === oldestRow?.id);
  const firstReplacedPosition = keepsOlderMessages && oldestRow ? oldestRow.position : -Infinity;
  const remainder = removeMessages(
    thread,
    ({ id, position }) => position >= firstReplacedPosition && !pageIds.has(id)
  );
  return {
    ...mergeMessages(remainder, page.items),
    olderCursor: keepsOlderMessages ? thread.olderCursor : page.nextCursor,
    newerCursor: page.previousCursor,
    revision,
  };
}

/** Returns the position from which an edit replaces the thread, or Infinity for a plain send. */
export function getEditPosition(thread: Thread, unsentMessage: UnsentMessage | undefined): number {
  const editedId = unsentMessage?.editedMessageId;
  return thread.messages.find(({ id }) => id === editedId)?.position ?? Infinity;
}

export function applyAnswerStart(thread: Thread, event: StartEvent): Thread {
  const { messageId: id, position, replacesId, question, conversation } = event;
  const unsentMessage = thread.unsentMessages.find(({ messageId }) => messageId === question?.id);
  const editPosition = getEditPosition(thread, unsentMessage);
  const answer = createAnswerPlaceholder({
    id,
    position,
    replacesId,
    conversationId: conversation.id,
    createdAt: conversation.updatedAt,
  });
  return mergeMessages(
    removeMessages(thread, message => message.position >= editPosition),
    question ? [question, answer] : [answer]
  );
}

/** A regeneration that the server discarded leaves the earlier answer in place. */
export function applyAnswerEnd(thread: Thread, answer: Message): Thread {
  // A late event must not restore an answer that an edit or a deletion has removed.
  if (!thread.messages.some(({ id }) => id === answer.id)) return thread;
  const removedId = answer.isDiscarded ? answer.id : answer.replacesId;
  return removeMessages(mergeMessages(thread, [answer]), ({ id }) => id === removedId);
}
