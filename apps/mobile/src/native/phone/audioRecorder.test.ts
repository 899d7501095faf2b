import * as fileSystem from '../../../test/fakeFileSystem';
import { audioRecorder } from './audioRecorder';
import { mediaModule } from './mediaModule';

const mockStopService = jest.fn();
const mockRecorder = {
  addRecordBackListener: jest.fn(),
  pauseRecorder: jest.fn(async () => ''),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(async () => ''),
};
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockRecorder }));
jest.mock('./mediaModule', () => ({ mediaModule: { inspectMedia: jest.fn() } }));
jest.mock('./microphoneService', () => ({ startMicrophoneService: async () => mockStopService }));
jest.useFakeTimers();

const listener = { onProgress: jest.fn(), onInterruption: jest.fn(), onStopRequest: jest.fn() };
const startRecording = () =>
  audioRecorder.start(listener, { title: 'Recording', stopLabel: 'Stop' });

beforeEach(() => {
  fileSystem.resetFileSystem();
  jest.clearAllTimers();
  jest.mocked(mediaModule.inspectMedia).mockResolvedValue({ durationSec: 12, hasAudio: true });
});

it('returns the file with its measured duration and ends the service', async () => {
  const recording = await startRecording();

  expect(await recording?.stop()).toMatchObject({
    durationSec: 12,
    file: { mimeType: 'audio/mp4', sizeBytes: 2048 },
  });
  expect(mockStopService).toHaveBeenCalledTimes(1);
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('converts %d dB to the level %d', async (currentMetering, level) => {
  await startRecording();

  mockRecorder.addRecordBackListener.mock.lastCall[0]({ currentPosition: 500, currentMetering });

  expect(listener.onProgress).toHaveBeenCalledWith({ durationSec: 0.5, level });
});

it('reports one interruption when progress stops', async () => {
  await startRecording();

  jest.advanceTimersByTime(10_000);

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('does not report a pause as an interruption', async () => {
  await (await startRecording())?.pause();

  jest.advanceTimersByTime(10_000);

  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('ends the service when the microphone is unavailable', async () => {
  mockRecorder.startRecorder.mockRejectedValueOnce(new Error('permission denied'));

  expect(await startRecording()).toBeNull();
  expect(mockStopService).toHaveBeenCalledTimes(1);
});

it('returns null when nothing was captured', async () => {
  mockRecorder.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  jest.mocked(mediaModule.inspectMedia).mockResolvedValue({ durationSec: 0, hasAudio: false });

  expect(await (await startRecording())?.stop()).toBeNull();
});
