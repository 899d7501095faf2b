import { act } from '@testing-library/react-native';

import { buildUser, createTestStore, renderScreen } from '../../test';
import {
  endSession,
  expireSession,
  selectIsSignedIn,
  selectRecordings,
  startSession,
  useAppSelector,
} from '../state';
import { startCapture } from './capture';
import { useCaptureEvents } from './useCaptureEvents';

function CaptureEvents() {
  useCaptureEvents();
  return null;
}

function SignedInCaptureEvents() {
  return useAppSelector(selectIsSignedIn) && <CaptureEvents />;
}

async function startRecording() {
  const testStore = createTestStore();
  const { screenRecorder } = testStore.services;
  screenRecorder.hasSystemCountdown = true;
  renderScreen(SignedInCaptureEvents, { testStore });
  const notification = { title: 'Recording', stopLabel: 'Stop' };
  await act(() =>
    testStore.store.dispatch(startCapture({ isMicrophoneEnabled: false, notification }))
  );
  screenRecorder.discardClip.mockClear();
  return { store: testStore.store, screenRecorder };
}

it('stops the capture and keeps its clip when the session expires', async () => {
  const { store, screenRecorder } = await startRecording();

  await act(() => store.dispatch(expireSession()));

  expect(screenRecorder.stop).toHaveBeenCalled();
  expect(screenRecorder.discardClip).not.toHaveBeenCalled();
});

it('saves that clip when the same account signs in again', async () => {
  const { store } = await startRecording();
  await act(() => store.dispatch(expireSession()));

  await act(() => store.dispatch(startSession({ token: 'token-2', user: buildUser() })));

  expect(selectRecordings(store.getState())).toHaveLength(1);
});

it('discards that clip when another account signs in', async () => {
  const { store, screenRecorder } = await startRecording();
  await act(() => store.dispatch(expireSession()));

  const user = buildUser({ id: 'user-2' });
  await act(() => store.dispatch(startSession({ token: 'token-2', user })));

  expect(screenRecorder.discardClip).toHaveBeenCalled();
  expect(selectRecordings(store.getState())).toEqual([]);
});

it('discards the clip on sign-out', async () => {
  const { store, screenRecorder } = await startRecording();

  await act(() => store.dispatch(endSession()));

  expect(screenRecorder.discardClip).toHaveBeenCalled();
});
