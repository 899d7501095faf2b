import type { Message } from '../../api';
import type { Thread } from './thread';

export type ThreadsById = Record<string, Thread>;

const MAX_THREAD_COUNT = 20;
const MAX_MESSAGE_COUNT = 30;
/** Android cannot read a stored value over 2 MB, and the synced rows share that value. */
const MAX_PERSISTED_LENGTH = 250_000;
const MESSAGE_OVERHEAD_LENGTH = 400;

function keepNewestMessages(thread: Thread, count: number): Thread {
  if (thread.newerCursor === null && thread.messages.length <= count) return thread;
  const messages = thread.newerCursor === null && count > 0 ? thread.messages.slice(-count) : [];
  // The cursors no longer match the range, so the next visit loads the newest page.
  return { ...thread, messages, olderCursor: null, newerCursor: null, revision: null };
}

export function trimThread(thread: Thread): Thread {
  return keepNewestMessages(thread, MAX_MESSAGE_COUNT);
}

/** Lists the recently opened threads, newest first, and every thread with an unsent message. */
export function listRetainedThreads(threads: ThreadsById): [string, Thread][] {
  return Object.entries(threads)
    .filter(([, thread]) => thread.messages.length + thread.unsentMessages.length > 0)
    .sort(([, first], [, second]) => second.openedAt - first.openedAt)
    .filter(([, thread], index) => index < MAX_THREAD_COUNT || thread.unsentMessages.length > 0);
}

function estimateLength({ content, sourceChunks }: Message): number {
  const chunkLength = sourceChunks.reduce((sum, chunk) => sum + chunk.text.length, 0);
  return MESSAGE_OVERHEAD_LENGTH + content.length + chunkLength;
}

/** No request survives a restart: a send has failed, and a streaming answer is read again. */
function closeRequests(thread: Thread): Thread {
  return {
    ...thread,
    messages: thread.messages.map(message =>
      message.status === 'streaming' ? { ...message, content: '' } : message
    ),
    unsentMessages: thread.unsentMessages.map(message => ({
      ...message,
      errorCode: message.errorCode ?? 'offline',
    })),
  };
}

export function prepareThreadsForStorage(threads: ThreadsById): ThreadsById {
  const storedThreads: ThreadsById = {};
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const [id, thread] of listRetainedThreads(threads)) {
    const trimmedThread = trimThread(thread);
    let fittingCount = 0;
    for (const message of [...trimmedThread.messages].reverse()) {
      remainingLength -= estimateLength(message);
      if (remainingLength >= 0) fittingCount += 1;
    }
    storedThreads[id] = closeRequests(keepNewestMessages(trimmedThread, fittingCount));
  }
  return storedThreads;
}
