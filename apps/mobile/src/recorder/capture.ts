import { AppState } from 'react-native';

import type { CaptureEvent, CaptureOptions } from '../native';
import {
  canTransition,
  recorderTransitioned,
  saveSnapshot,
  selectRecorder,
  type AppThunk,
  type RecorderState,
} from '../state';
import { saveClip } from './saveClip';

const COUNTDOWN_SEC = 3;

/** Returns false when the current state does not allow `nextState`, as after Cancel. */
function transitionTo(nextState: RecorderState): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = canTransition(selectRecorder(getState()).status, nextState.status);
    dispatch(recorderTransitioned(nextState));
    return isAllowed;
  };
}

/** Resolves at once in the background, where nobody sees the countdown and Android stops timers. */
function waitForCountdownStep(): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise(resolve => {
    const timer = setTimeout(finishStep, 1000);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') finishStep();
    });
    function finishStep() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

/** Resolves to false when the countdown was canceled. */
function runCountdown(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (let remainingSec = COUNTDOWN_SEC; remainingSec > 0; remainingSec--) {
      if (!dispatch(transitionTo({ status: 'countingDown', remainingSec }))) return false;
      const stepState = selectRecorder(getState());
      await waitForCountdownStep();
      if (selectRecorder(getState()) !== stepState) return false;
    }
    return true;
  };
}

export function startCapture(options: CaptureOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { screenRecorder } }) => {
    if (!dispatch(transitionTo({ status: 'awaitingConsent' }))) return;
    try {
      await screenRecorder.discardClip();
      if (!(await screenRecorder.requestConsent(options))) return dispatch(cancelCapture());
      if (!screenRecorder.hasSystemCountdown && !(await dispatch(runCountdown()))) return;
      dispatch(recorderTransitioned({ status: 'starting' }));
      await dispatch(saveSnapshot());
      screenRecorder.start(options);
    } catch {
      screenRecorder.releaseConsent();
      dispatch(recorderTransitioned({ status: 'captureFailed', reason: 'notStarted' }));
    }
  };
}

export function cancelCapture(): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (dispatch(transitionTo({ status: 'idle' }))) services.screenRecorder.releaseConsent();
  };
}

/** Saves the clip of a capture that has ended, or retries a save that failed. */
export function finishCapture(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(transitionTo({ status: 'saving' }))) await dispatch(saveClip());
  };
}

export function discardCapture(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (dispatch(transitionTo({ status: 'idle' }))) await services.screenRecorder.discardClip();
  };
}

export function handleCaptureEvent(event: CaptureEvent): AppThunk {
  return (dispatch, getState, { services }) => {
    if (event === 'started') {
      const isExpected = dispatch(transitionTo({ status: 'recording', startedAtMs: Date.now() }));
      // The user canceled while the system was already starting the capture.
      if (!isExpected) void services.screenRecorder.stop();
    } else if (event === 'declined') {
      dispatch(cancelCapture());
    } else if (selectRecorder(getState()).status === 'starting') {
      dispatch(recorderTransitioned({ status: 'captureFailed', reason: 'notStarted' }));
    } else {
      void dispatch(finishCapture());
    }
  };
}

/** Continues from the persisted state of the previous launch. */
export function recoverCapture(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { screenRecorder } }) => {
    switch (selectRecorder(getState()).status) {
      case 'starting':
      case 'recording':
        dispatch(recorderTransitioned({ status: 'recording', startedAtMs: Date.now() }));
        if (!(await screenRecorder.isCapturing())) await dispatch(finishCapture());
        return;
      case 'saving':
        return dispatch(saveClip());
      case 'saveFailed':
        return dispatch(finishCapture());
      default:
        return dispatch(cancelCapture());
    }
  };
}
