import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { MessagePage } from '../../api';
import { changesReceived } from '../changes';
import {
  answerEnded,
  answerStarted,
  messageDiscarded,
  messageQueued,
  regenerationRequested,
  sendFailed,
} from './actions';
import {
  applyAnswerEnd,
  applyAnswerStart,
  createAnswerPlaceholder,
  EMPTY_THREAD,
  mergeMessages,
  removeMessages,
  replaceWithPage,
  type Thread,
} from './thread';
import { listRetainedThreads, trimThread, type ThreadsById } from './threadCache';

type ThreadAction<Payload = unknown> = PayloadAction<Payload & { conversationId: string }>;

/** `update` receives the plain thread, because Immer would create a draft for every message. */
function updateThread(state: ThreadsById, id: string, update: (thread: Thread) => Thread): void {
  state[id] = update(original(state)?.[id] ?? EMPTY_THREAD);
}

function omitUnsentMessage(thread: Thread, id: string): Thread['unsentMessages'] {
  return thread.unsentMessages.filter(({ messageId }) => messageId !== id);
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState: {} as ThreadsById,
  reducers: {
    threadOpened(state, { payload }: ThreadAction<{ openedAt: number }>) {
      const { conversationId, openedAt } = payload;
      updateThread(state, conversationId, thread => ({ ...thread, openedAt }));
    },
    threadClosed(state, { payload: { conversationId } }: ThreadAction) {
      const threads = original(state) ?? {};
      const closedThread = trimThread(threads[conversationId] ?? EMPTY_THREAD);
      return Object.fromEntries(
        listRetainedThreads({ ...threads, [conversationId]: closedThread })
      );
    },
    /** Discards a range from the middle of the history, so that the newest page is loaded. */
    newestMessagesRequested(state, { payload: { conversationId } }: ThreadAction) {
      updateThread(state, conversationId, thread =>
        thread.newerCursor === null ? thread : trimThread(thread)
      );
    },
    pageReceived(state, { payload }: ThreadAction<{ page: MessagePage; revision: number }>) {
      const { conversationId, page, revision } = payload;
      updateThread(state, conversationId, thread => replaceWithPage(thread, page, revision));
    },
    adjacentPageReceived(state, { payload }: ThreadAction<{ page: MessagePage; cursor: string }>) {
      const { conversationId, page, cursor } = payload;
      updateThread(state, conversationId, thread => {
        const merged = mergeMessages(thread, page.items);
        if (cursor === thread.olderCursor) return { ...merged, olderCursor: page.nextCursor };
        if (cursor === thread.newerCursor) return { ...merged, newerCursor: page.previousCursor };
        return thread;
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageQueued, (state, { payload }) => {
        updateThread(state, payload.conversationId, thread => ({
          ...thread,
          unsentMessages: [
            ...omitUnsentMessage(thread, payload.messageId),
            { ...payload, errorCode: null },
          ],
        }));
      })
      .addCase(sendFailed, (state, { payload }) => {
        const unsentMessage = state[payload.conversationId]?.unsentMessages.find(
          ({ messageId }) => messageId === payload.messageId
        );
        if (unsentMessage) unsentMessage.errorCode = payload.errorCode;
      })
      .addCase(messageDiscarded, (state, { payload: { conversationId, messageId } }) => {
        updateThread(state, conversationId, thread => ({
          ...removeMessages(thread, ({ id }) => id === messageId),
          unsentMessages: omitUnsentMessage(thread, messageId),
        }));
      })
      .addCase(regenerationRequested, (state, { payload: { replacedAnswer, answerId } }) => {
        const answer = createAnswerPlaceholder({
          ...replacedAnswer,
          id: answerId,
          replacesId: replacedAnswer.id,
        });
        updateThread(state, answer.conversationId, thread => mergeMessages(thread, [answer]));
      })
      .addCase(answerStarted, (state, { payload: event }) => {
        updateThread(state, event.conversation.id, thread => applyAnswerStart(thread, event));
      })
      .addCase(answerEnded, (state, { payload: answer }) => {
        updateThread(state, answer.conversationId, thread => applyAnswerEnd(thread, answer));
      })
      .addCase(changesReceived, (state, { payload: { tombstones = [] } }) => {
        const deletedIds = new Set(tombstones.map(({ id }) => id));
        for (const id of deletedIds.size > 0 ? Object.keys(state) : []) {
          if (deletedIds.has(id)) delete state[id];
          else
            updateThread(state, id, thread =>
              removeMessages(thread, message => deletedIds.has(message.id))
            );
        }
      }),
  selectors: {
    selectThread: (state, conversationId: string): Thread => state[conversationId] ?? EMPTY_THREAD,
  },
});

export const {
  threadOpened,
  threadClosed,
  newestMessagesRequested,
  pageReceived,
  adjacentPageReceived,
} = threadsSlice.actions;
export const { selectThread } = threadsSlice.selectors;
