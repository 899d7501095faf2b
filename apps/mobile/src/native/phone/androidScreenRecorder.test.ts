import * as library from 'react-native-nitro-screen-recorder';

import * as fileSystem from '../../../test/fakeFileSystem';
import { createAndroidScreenRecorder } from './androidScreenRecorder';
import { mediaModule } from './mediaModule';

const mockStopService = jest.fn();
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: () => Promise.reject(new Error('no frame')),
}));
jest.mock('react-native-nitro-screen-recorder', () => ({
  addScreenRecordingListener: jest.fn(),
  requestScreenRecordingConsent: jest.fn(async () => true),
  startGlobalRecording: jest.fn(),
}));
jest.mock('./mediaModule', () => ({ mediaModule: { inspectMedia: jest.fn() } }));
jest.mock('./microphoneService', () => ({ startMicrophoneService: async () => mockStopService }));
jest.mock('./permissions', () => ({}));

const OPTIONS = {
  isMicrophoneEnabled: true,
  notification: { title: 'Recording', stopLabel: 'Stop' },
};

async function startCapture() {
  const recorder = createAndroidScreenRecorder();
  const events: string[] = [];
  recorder.subscribe(event => events.push(event));
  await recorder.requestConsent(OPTIONS);
  recorder.start(OPTIONS);
  return events;
}

beforeEach(fileSystem.resetFileSystem);

it('ends the microphone service when consent is declined', async () => {
  jest.mocked(library.requestScreenRecordingConsent).mockRejectedValueOnce(new Error('denied'));

  expect(await createAndroidScreenRecorder().requestConsent(OPTIONS)).toBe(false);
  expect(mockStopService).toHaveBeenCalledTimes(1);
});

it('reports a capture that the system stops, and ends the microphone service', async () => {
  const events = await startCapture();

  const [{ listener }] = (library.addScreenRecordingListener as jest.Mock).mock.lastCall;
  listener({ reason: 'began' });
  listener({ reason: 'ended' });

  expect(events).toEqual(['started', 'ended']);
  expect(mockStopService).toHaveBeenCalledTimes(1);
});

it('reports an encoder error', async () => {
  const events = await startCapture();

  (library.startGlobalRecording as jest.Mock).mock.lastCall[0].onRecordingError();

  expect(events).toEqual(['failed']);
});

it('finds the clip on disk and ignores its incomplete copy', async () => {
  fileSystem.readDir.mockResolvedValue([
    { path: '/sd card/2_optimized.mp4' },
    { path: '/sd card/2.mp4' },
  ]);
  jest.mocked(mediaModule.inspectMedia).mockResolvedValue({ durationSec: 9, hasAudio: true });

  expect(await createAndroidScreenRecorder().getClip()).toMatchObject({
    file: { uri: 'file:///sd%20card/2.mp4' },
    durationSec: 9,
    thumbnail: null,
  });
});

it('returns no clip for a file that was never finalized', async () => {
  fileSystem.readDir.mockResolvedValue([{ path: '/recordings/1.mp4' }]);
  jest.mocked(mediaModule.inspectMedia).mockRejectedValue(new Error('setDataSource failed'));

  expect(await createAndroidScreenRecorder().getClip()).toBeNull();
});
