import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordingAdded } from './recordingsSlice';
import type { RootState } from './rootReducer';

export type RecorderState =
  | { status: 'idle' }
  | { status: 'awaitingConsent' }
  | { status: 'countingDown'; remainingSec: number }
  | { status: 'starting' }
  | { status: 'recording'; startedAtMs: number }
  | { status: 'saving' }
  | { status: 'copyingToGallery' }
  | { status: 'saved'; recordingId: string }
  /** The clip still exists, and saving can be retried. */
  | { status: 'saveFailed'; isStorageFull: boolean }
  | { status: 'captureFailed'; reason: 'notStarted' | 'interrupted' };

type RecorderStatus = RecorderState['status'];

/** The states that each state can move to. Any other transition is a late event, and is ignored. */
const TRANSITIONS: Record<RecorderStatus, RecorderStatus[]> = {
  idle: ['awaitingConsent'],
  awaitingConsent: ['countingDown', 'starting', 'idle', 'captureFailed'],
  countingDown: ['countingDown', 'starting', 'idle'],
  starting: ['recording', 'idle', 'captureFailed'],
  recording: ['saving'],
  saving: ['copyingToGallery', 'saveFailed', 'captureFailed'],
  copyingToGallery: ['saved', 'idle'],
  saved: ['idle'],
  saveFailed: ['saving', 'idle'],
  captureFailed: ['awaitingConsent', 'idle'],
};

export function canTransition(from: RecorderStatus, to: RecorderStatus): boolean {
  return TRANSITIONS[from].includes(to);
}

function applyTransition(state: RecorderState, nextState: RecorderState): RecorderState {
  return canTransition(state.status, nextState.status) ? nextState : state;
}

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState: { status: 'idle' } as RecorderState,
  reducers: {
    recorderTransitioned: (state, action: PayloadAction<RecorderState>) =>
      applyTransition(state, action.payload),
  },
  extraReducers: builder =>
    builder.addCase(recordingAdded, state =>
      applyTransition(state, { status: 'copyingToGallery' })
    ),
});

export const { recorderTransitioned } = recorderSlice.actions;

export function selectRecorder(state: RootState): RecorderState {
  return state.recorder;
}
