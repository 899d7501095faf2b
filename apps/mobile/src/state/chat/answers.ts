import { addListener } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import {
  api,
  hasErrorCode,
  toApiError,
  type ChatEvent,
  type Message,
  type SendMessageRequest,
} from '../../api';
import { readChatStream, type ChatStreamRequest } from '../../api/chatStream';
import { countCodePoints } from '../../i18n';
import { changesReceived } from '../changes';
import { connectionChanged } from '../connectivitySlice';
import { callApi } from '../requests';
import { syncNow } from '../sync';
import type { AppThunk } from '../thunk';
import {
  answerEnded,
  answerProgressed,
  answerStarted,
  answerTextReceived,
  messageDiscarded,
  messageQueued,
  regenerationRequested,
  sendFailed,
} from './actions';
import {
  selectAnswerStream,
  stoppingChanged,
  streamLost,
  streamOpened,
} from './answerStreamsSlice';
import { newestMessagesRequested } from './threadsSlice';

const RECONNECT_DELAY_MS = 1000;

/** `id` names the answer or its question. Rejects with an `ApiError` if the answer goes on. */
export function stopAnswer(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(stoppingChanged({ id, isStopping: true }));
    try {
      dispatch(answerEnded(await dispatch(callApi(api.endpoints.stopAnswer, id))));
      void dispatch(syncNow());
    } catch (error) {
      // The send is not stored yet; `streamAnswer` stops the answer when it starts.
      if (hasErrorCode(error, 'not_found')) return;
      dispatch(stoppingChanged({ id, isStopping: false }));
      throw error;
    }
  };
}

/**
 * Dispatches the events of one answer stream. Rejects only if the answer did not start; a stream
 * that breaks later is marked as lost, and the open Chat screen resumes it.
 */
function streamAnswer(request: ChatStreamRequest, initialOffset = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, services }) => {
    let answerId = '';
    let offset = initialOffset;

    function handleEvent(event: ChatEvent): void {
      switch (event.type) {
        case 'start':
          answerId = event.messageId;
          dispatch(answerStarted(event));
          dispatch(changesReceived({ conversations: [event.conversation] }));
          if (selectAnswerStream(getState(), answerId)?.isStopping) {
            // On failure the Stop button returns, which is all that the user needs to know.
            dispatch(stopAnswer(answerId)).catch(() => undefined);
          }
          break;
        case 'progress':
          dispatch(answerProgressed({ answerId, progress: event }));
          break;
        case 'delta':
          dispatch(answerTextReceived({ answerId, offset, text: event.text }));
          offset += event.text.length;
          break;
        case 'end':
          dispatch(answerEnded(event.message));
          dispatch(changesReceived({ conversations: [event.conversation] }));
          void dispatch(syncNow());
      }
    }

    const controller = new AbortController();
    // A socket can stay open, without data, long after the network is gone.
    const removeListener = dispatch(
      addListener({
        actionCreator: connectionChanged,
        effect: ({ payload: isConnected }) => {
          if (!isConnected && answerId) controller.abort();
        },
      })
    );
    try {
      const { fetch } = services;
      await readChatStream(request, { apiClient, fetch, controller, onEvent: handleEvent });
    } catch (error) {
      if (!answerId) throw error;
      setTimeout(() => dispatch(streamLost(answerId)), RECONNECT_DELAY_MS);
    } finally {
      removeListener();
    }
  };
}

/** Also retries an unsent message: the server answers a repeated `messageId` with the first answer. */
export function sendMessage(request: SendMessageRequest): AppThunk<Promise<void>> {
  return async dispatch => {
    const { conversationId, messageId } = request;
    dispatch(newestMessagesRequested({ conversationId }));
    dispatch(messageQueued({ ...request, createdAt: new Date().toISOString() }));
    try {
      await dispatch(streamAnswer({ method: 'POST', url: '/chat', data: request }));
    } catch (error) {
      dispatch(sendFailed({ conversationId, messageId, errorCode: toApiError(error).code }));
    }
  };
}

/** Rejects with an `ApiError` if the new answer does not start. The earlier answer then stays. */
export function regenerateAnswer(replacedAnswer: Message): AppThunk<Promise<void>> {
  return async dispatch => {
    const { id, conversationId } = replacedAnswer;
    const messageId = createUuid();
    dispatch(streamOpened({ id: messageId, text: '' }));
    dispatch(regenerationRequested({ replacedAnswer, answerId: messageId }));
    try {
      const url = `/messages/${id}/regenerate`;
      await dispatch(streamAnswer({ method: 'POST', url, data: { messageId } }));
    } catch (error) {
      dispatch(messageDiscarded({ conversationId, messageId }));
      dispatch(streamLost(messageId));
      throw error;
    }
  };
}

/** Continues `answer` after the text that this device already has. */
export function resumeAnswer({ id, conversationId, content }: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const text = selectAnswerStream(getState(), id)?.text || content;
    dispatch(streamOpened({ id, text }));
    try {
      const url = `/messages/${id}/stream?offset=${countCodePoints(text)}`;
      await dispatch(streamAnswer({ method: 'GET', url }, text.length));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        dispatch(messageDiscarded({ conversationId, messageId: id }));
      }
      setTimeout(() => dispatch(streamLost(id)), RECONNECT_DELAY_MS);
    }
  };
}
