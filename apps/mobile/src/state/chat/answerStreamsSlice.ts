import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProgressEvent } from '../../api';
import {
  answerEnded,
  answerProgressed,
  answerStarted,
  answerTextReceived,
  sendFailed,
} from './actions';

interface AnswerStream {
  text: string;
  progress: ProgressEvent | null;
  isConnected: boolean;
  isStopping: boolean;
}

/** Keyed by the answer's ID, or by the question's ID until the server has named the answer. */
type AnswerStreams = Record<string, AnswerStream>;

function getOrCreateStream(state: AnswerStreams, id: string): AnswerStream {
  return (state[id] ??= { text: '', progress: null, isConnected: false, isStopping: false });
}

/** Holds streaming text apart from the threads, so that it is neither persisted nor selected by them. */
export const answerStreamsSlice = createSlice({
  name: 'answerStreams',
  initialState: {} as AnswerStreams,
  reducers: {
    streamOpened(state, { payload }: PayloadAction<{ id: string; text: string }>) {
      Object.assign(getOrCreateStream(state, payload.id), {
        text: payload.text,
        isConnected: true,
      });
    },
    streamLost(state, { payload: id }: PayloadAction<string>) {
      if (state[id]) state[id].isConnected = false;
    },
    stoppingChanged(state, { payload }: PayloadAction<{ id: string; isStopping: boolean }>) {
      getOrCreateStream(state, payload.id).isStopping = payload.isStopping;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(answerStarted, (state, { payload: { messageId, question } }) => {
        const stream = getOrCreateStream(state, messageId);
        stream.isConnected = true;
        if (!question) return;
        stream.isStopping ||= state[question.id]?.isStopping ?? false;
        delete state[question.id];
      })
      .addCase(answerProgressed, (state, { payload: { answerId, progress } }) => {
        if (state[answerId]) state[answerId].progress = progress;
      })
      .addCase(answerTextReceived, (state, { payload: { answerId, offset, text } }) => {
        const stream = state[answerId];
        // A replayed answer repeats text that is already shown; only what extends it is appended.
        if (stream && !stream.isStopping && offset <= stream.text.length) {
          stream.text += text.slice(stream.text.length - offset);
        }
      })
      .addCase(answerEnded, (state, { payload: answer }) => {
        delete state[answer.id];
      })
      .addCase(sendFailed, (state, { payload: { messageId } }) => {
        delete state[messageId];
      }),
  selectors: {
    selectAnswerStream: (state, id: string | undefined): AnswerStream | undefined =>
      id === undefined ? undefined : state[id],
  },
});

export const { streamOpened, streamLost, stoppingChanged } = answerStreamsSlice.actions;
export const { selectAnswerStream } = answerStreamsSlice.selectors;
