import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '../native';
import {
  selectRecorder,
  selectToken,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from '../state';
import { handleCaptureEvent, recoverCapture } from './capture';

/** Connects the device's screen recorder to the store for as long as the user is signed in. */
export function useCaptureEvents(): void {
  const { audioFocus, screenRecorder } = useServices();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isRecording = useAppSelector(state => selectRecorder(state).status === 'recording');

  useEffect(() => {
    const unsubscribe = screenRecorder.subscribe(event => dispatch(handleCaptureEvent(event)));
    void dispatch(recoverCapture());
    return () => {
      unsubscribe();
      // Android also unmounts the app when its task is removed, and then the capture continues.
      if (selectToken(store.getState())) return;
      // After an expired session, `recoverCapture` saves the clip at the next sign-in.
      void screenRecorder.stop();
      screenRecorder.releaseConsent();
    };
  }, [dispatch, screenRecorder, store]);

  // Pauses what was playing. The user may play something again, in order to record it.
  useEffect(
    () => (isRecording ? audioFocus.acquire(() => {}) : undefined),
    [audioFocus, isRecording]
  );
}
