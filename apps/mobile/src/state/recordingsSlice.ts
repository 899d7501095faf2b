import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredFile } from '../native';
import type { RootState } from './rootReducer';
import type { AppThunk } from './thunk';

/** A screen recording. It exists on this device only, and is never synced. */
export interface Recording {
  id: string;
  type: 'recording';
  createdAt: string;
  durationSec: number;
  hasAudio: boolean;
  isInGallery: boolean;
  file: StoredFile;
  thumbnail: StoredFile | null;
}

const adapter = createEntityAdapter<Recording>({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

export const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: adapter.getInitialState({ isMicrophoneRequested: true }),
  reducers: {
    microphoneToggled(state, action: PayloadAction<boolean>) {
      state.isMicrophoneRequested = action.payload;
    },
    recordingAdded: adapter.addOne,
    recordingRemoved: adapter.removeOne,
    recordingSavedToGallery(state, { payload: id }: PayloadAction<string>) {
      adapter.updateOne(state, { id, changes: { isInGallery: true } });
    },
  },
});

export const { microphoneToggled, recordingAdded, recordingSavedToGallery } =
  recordingsSlice.actions;

export function selectIsMicrophoneRequested(state: RootState): boolean {
  return state.recordings.isMicrophoneRequested;
}

/** Newest first. */
export const selectRecordings = adapter.getSelectors(
  (state: RootState) => state.recordings
).selectAll;

export function selectRecordingById(state: RootState, id: string): Recording | undefined {
  return state.recordings.entities[id];
}

/** True when signing out would delete the only copy of a recording. */
export function selectHasUnsavedRecordings(state: RootState): boolean {
  return (
    state.audioRecordings.length > 0 ||
    selectRecordings(state).some(recording => !recording.isInGallery)
  );
}

/** Deletes the app's copy; the gallery keeps its own. */
export function deleteRecording(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const recording = selectRecordingById(getState(), id);
    if (!recording) return;
    dispatch(recordingsSlice.actions.recordingRemoved(id));
    await services.files.deleteFile(recording.file);
    if (recording.thumbnail) await services.files.deleteFile(recording.thumbnail);
  };
}
