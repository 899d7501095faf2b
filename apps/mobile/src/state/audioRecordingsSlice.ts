import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredFile } from '../native';

/** A microphone recording. It stays on the device until it has been transcribed in full. */
export interface AudioRecording {
  id: string;
  createdAt: string;
  durationSec: number;
  file: StoredFile;
  /** The latest job that transcribes the whole recording. */
  jobId: string | null;
}

export const audioRecordingsSlice = createSlice({
  name: 'audioRecordings',
  initialState: [] as AudioRecording[],
  reducers: {
    audioRecordingAdded: (state, { payload }: PayloadAction<AudioRecording>) => [payload, ...state],
    audioRecordingRemoved: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
    audioRecordingSubmitted: (state, { payload }: PayloadAction<{ id: string; jobId: string }>) =>
      state.map(recording =>
        recording.id === payload.id ? { ...recording, ...payload } : recording
      ),
  },
  selectors: {
    /** Newest first. */
    selectAudioRecordings: state => state,
  },
});

export const { audioRecordingAdded, audioRecordingRemoved, audioRecordingSubmitted } =
  audioRecordingsSlice.actions;
export const { selectAudioRecordings } = audioRecordingsSlice.selectors;
