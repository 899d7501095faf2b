import { createAction } from '@reduxjs/toolkit';

import type {
  ApiErrorCode,
  Message,
  ProgressEvent,
  SendMessageRequest,
  StartEvent,
} from '../../api';

export const messageQueued = createAction<SendMessageRequest & { createdAt: string }>(
  'chat/messageQueued'
);

export const sendFailed = createAction<{
  conversationId: string;
  messageId: string;
  errorCode: ApiErrorCode;
}>('chat/sendFailed');

/** Removes a message that the server does not have. */
export const messageDiscarded = createAction<{ conversationId: string; messageId: string }>(
  'chat/messageDiscarded'
);

export const regenerationRequested = createAction<{ replacedAnswer: Message; answerId: string }>(
  'chat/regenerationRequested'
);

export const answerStarted = createAction<StartEvent>('chat/answerStarted');

export const answerProgressed = createAction<{ answerId: string; progress: ProgressEvent }>(
  'chat/answerProgressed'
);

/** `offset` is the length of the text before this part, in UTF-16 code units. */
export const answerTextReceived = createAction<{ answerId: string; offset: number; text: string }>(
  'chat/answerTextReceived'
);

export const answerEnded = createAction<Message>('chat/answerEnded');
