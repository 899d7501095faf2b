import { combineSlices, createAction, isAnyOf, type Reducer } from '@reduxjs/toolkit';

import { api } from '../api';
import { accountSlice } from './accountSlice';
import { audioRecordingsSlice } from './audioRecordingsSlice';
import { awaitedJobsSlice } from './awaitedJobsSlice';
import { answerStreamsSlice } from './chat/answerStreamsSlice';
import { chatOptionsSlice } from './chat/chatOptionsSlice';
import { photoFilesSlice } from './chat/photoFilesSlice';
import { threadsSlice } from './chat/threadsSlice';
import { connectivitySlice } from './connectivitySlice';
import { documentUploadsSlice } from './documentUploadsSlice';
import { entityReducers } from './entities';
import { generationDraftsSlice } from './generationDraftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { promptsSlice } from './promptsSlice';
import { recorderSlice } from './recorderSlice';
import { recordingsSlice } from './recordingsSlice';
import { sessionEnded, sessionSlice, sessionStarted } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { transcriptCacheSlice } from './transcriptCacheSlice';

const combinedReducer = combineSlices(
  api,
  accountSlice,
  audioRecordingsSlice,
  connectivitySlice,
  documentUploadsSlice,
  entityReducers,
  preferencesSlice,
  promptsSlice,
  recorderSlice,
  recordingsSlice,
  sessionSlice,
  syncSlice,
  answerStreamsSlice,
  awaitedJobsSlice,
  generationDraftsSlice,
  chatOptionsSlice,
  threadsSlice,
  photoFilesSlice,
  transcriptCacheSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Replaces whole slices with their persisted values. */
export const slicesRestored = createAction<Record<string, unknown>>('persistence/slicesRestored');

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (state && isAnyOf(sessionStarted, sessionEnded)(action)) {
    const { api: requests, connectivity, preferences } = state;
    return combinedReducer({ api: requests, connectivity, preferences }, action);
  }
  if (state && slicesRestored.match(action)) return { ...state, ...action.payload };
  return combinedReducer(state, action);
};
