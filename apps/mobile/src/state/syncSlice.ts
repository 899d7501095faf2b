import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api';
import { changesReceived } from './changes';

interface SyncState {
  cursor: string | null;
  errorCode: ApiErrorCode | null;
  /** The interface language that this device last sent to the server. */
  uploadedLocale: string | null;
}

const initialState: SyncState = { cursor: null, errorCode: null, uploadedLocale: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    localeUploaded(state, action: PayloadAction<string>) {
      state.uploadedLocale = action.payload;
    },
    syncFailed(state, action: PayloadAction<ApiErrorCode>) {
      state.errorCode = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(changesReceived, (state, { payload: { cursor } }) => {
      if (cursor === undefined) return;
      state.cursor = cursor;
      state.errorCode = null;
    });
  },
  selectors: {
    selectSyncCursor: state => state.cursor,
    /** False while nothing is cached, which is when lists show a skeleton. */
    selectHasSynced: state => state.cursor !== null,
    selectSyncErrorCode: state => state.errorCode,
  },
});

export const { localeUploaded, syncFailed } = syncSlice.actions;
export const { selectSyncCursor, selectHasSynced, selectSyncErrorCode } = syncSlice.selectors;
