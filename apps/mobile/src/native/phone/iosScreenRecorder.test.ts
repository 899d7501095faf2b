import { AppState } from 'react-native';
import * as library from 'react-native-nitro-screen-recorder';

import { createIosScreenRecorder } from './iosScreenRecorder';
import { mediaModule } from './mediaModule';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('react-native-nitro-screen-recorder', () => ({
  addBroadcastPickerListener: jest.fn(),
  addScreenRecordingListener: jest.fn(),
  retrieveLastGlobalRecording: jest.fn(),
  startGlobalRecording: jest.fn(),
}));
jest.mock('./mediaModule', () => ({
  mediaModule: { isScreenCaptured: jest.fn(), stopBroadcast: jest.fn() },
}));
jest.mock('./screenClip', () => ({ readScreenClip: async (uri: string) => ({ file: { uri } }) }));
jest.useFakeTimers();

const OPTIONS = { isMicrophoneEnabled: true, notification: { title: '', stopLabel: '' } };
const retrieveClip = library.retrieveLastGlobalRecording as jest.Mock;

function createRecorder() {
  const recorder = createIosScreenRecorder();
  const events: string[] = [];
  recorder.subscribe(event => events.push(event));
  return { recorder, events };
}

async function changeCaptureState(isCaptured: boolean) {
  jest.mocked(mediaModule.isScreenCaptured).mockResolvedValue(isCaptured);
  await (library.addScreenRecordingListener as jest.Mock).mock.lastCall[0].listener();
}

beforeEach(() => {
  retrieveClip.mockReset();
  jest.mocked(mediaModule.isScreenCaptured).mockResolvedValue(false);
});

it('reports the start and the end of a requested capture', async () => {
  const { recorder, events } = createRecorder();
  recorder.start(OPTIONS);

  await changeCaptureState(true);
  await changeCaptureState(false);

  expect(events).toEqual(['started', 'ended']);
});

it('ignores a capture that the app did not request', async () => {
  const { events } = createRecorder();

  await changeCaptureState(true);

  expect(events).toEqual([]);
});

it('reports a sheet that is closed without a capture as declined', async () => {
  const { recorder, events } = createRecorder();
  recorder.start(OPTIONS);

  (library.addBroadcastPickerListener as jest.Mock).mock.lastCall[0]('dismissed');
  await jest.runAllTimersAsync();

  expect(events).toEqual(['declined']);
});

it('reports a capture that started and ended while the app was suspended', async () => {
  const { recorder, events } = createRecorder();
  recorder.start(OPTIONS);
  retrieveClip.mockReturnValue({ path: 'file:///clip.mp4' });

  await (AppState.addEventListener as jest.Mock).mock.lastCall[1]('active');

  expect(events).toEqual(['started', 'ended']);
});

it('waits for the extension to finalize the clip', async () => {
  retrieveClip.mockReturnValueOnce(undefined).mockReturnValue({ path: 'file:///clip.mp4' });

  const clip = createRecorder().recorder.getClip();
  await jest.runAllTimersAsync();

  expect(await clip).toEqual({ file: { uri: 'file:///clip.mp4' } });
});

it('resolves stop only when the broadcast has ended', async () => {
  const { recorder } = createRecorder();
  recorder.start(OPTIONS);
  await changeCaptureState(true);
  const onStopped = jest.fn();

  void recorder.stop().then(onStopped);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStopped).not.toHaveBeenCalled();

  await changeCaptureState(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStopped).toHaveBeenCalled();
});
