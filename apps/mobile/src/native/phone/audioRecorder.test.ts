import { Platform } from 'react-native';

import * as fileSystem from '../../../test/fakeFileSystem';
import { audioRecorder } from './audioRecorder';
import { mediaModule } from './mediaModule';

/** File contents by path. A directory exists while it holds a file. */
const disk = new Map<string, string>();
const mockStopService = jest.fn();
const mockRecorder = {
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(async () => ''),
};
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('react-native-nitro-sound', () => ({
  createSound: () => mockRecorder,
  OutputFormatAndroidType: { AAC_ADTS: 6 },
}));
jest.mock('./mediaModule', () => ({
  mediaModule: { inspectMedia: jest.fn(), isCallActive: jest.fn() },
}));
jest.mock('./microphoneService', () => ({ startMicrophoneService: async () => mockStopService }));
jest.useFakeTimers();

const UNFINISHED_DIRECTORY = '/app/files/stored/unfinished';
const listener = { onProgress: jest.fn(), onInterruption: jest.fn(), onStopRequest: jest.fn() };

const startRecording = () =>
  audioRecorder.start(listener, { title: 'Recording', stopLabel: 'Stop' });
const emitProgress = (currentPosition: number, currentMetering = 0) =>
  mockRecorder.addRecordBackListener.mock.lastCall[0]({ currentPosition, currentMetering });
const listPaths = (root: string) =>
  [...disk.keys()].filter(path => path === root || path.startsWith(`${root}/`));

function connectDisk() {
  fileSystem.exists.mockImplementation(async path => listPaths(path).length > 0);
  fileSystem.unlink.mockImplementation(async root => listPaths(root).map(p => disk.delete(p)));
  fileSystem.read.mockImplementation(async path => disk.get(path));
  fileSystem.appendFile.mockImplementation(async (path, content) =>
    disk.set(path, (disk.get(path) ?? '') + content)
  );
  fileSystem.moveFile.mockImplementation(async (source, destination) =>
    disk.set(destination, disk.get(source) ?? '').delete(source)
  );
  fileSystem.readDir.mockImplementation(async root =>
    listPaths(root).map(path => {
      const [name] = path.slice(root.length + 1).split('/');
      return { name, path, size: 1, mtime: new Date('2027-01-05T10:00:00Z') };
    })
  );
}

beforeEach(() => {
  fileSystem.resetFileSystem();
  jest.clearAllTimers();
  disk.clear();
  connectDisk();
  mockRecorder.startRecorder.mockImplementation(async path => disk.set(path, `[${disk.size}]`));
  jest.mocked(mediaModule.inspectMedia).mockResolvedValue({ durationSec: 12, hasAudio: true });
  jest.mocked(mediaModule.isCallActive).mockReturnValue(false);
});

describe('recording', () => {
  it('returns the file with its measured duration and ends the service', async () => {
    const recording = await startRecording();

    expect(await recording?.stop()).toMatchObject({
      durationSec: 12,
      file: { mimeType: 'audio/aac', sizeBytes: 2048 },
    });
    expect(mockStopService).toHaveBeenCalledTimes(1);
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('converts %d dB to the level %d', async (decibels, level) => {
    await startRecording();

    emitProgress(500, decibels);

    expect(listener.onProgress).toHaveBeenCalledWith({ durationSec: 0.5, level });
  });

  it('continues the duration after a pause', async () => {
    const recording = await startRecording();
    emitProgress(3000);
    void recording?.pause();
    await recording?.resume();

    emitProgress(500);

    expect(listener.onProgress).toHaveBeenLastCalledWith({ durationSec: 3.5, level: 1 });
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

  it('leaves no file after discard', async () => {
    await (await startRecording())?.discard();

    expect(disk.size).toBe(0);
  });
});

describe('interruptions', () => {
  it('reports one interruption when progress stops', async () => {
    await startRecording();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('does not report a pause', async () => {
    await (await startRecording())?.pause();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('reports the start of a call on Android, where progress continues', async () => {
    await startRecording();
    jest.mocked(mediaModule.isCallActive).mockReturnValue(true);

    emitProgress(100);

    expect(listener.onInterruption).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('reports a resume that fails', async () => {
    const recording = await startRecording();
    await recording?.pause();
    mockRecorder.startRecorder.mockRejectedValueOnce(new Error('session is not active'));

    await recording?.resume();

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('keeps the audio from before and after an interruption', async () => {
    const recording = await startRecording();
    await jest.advanceTimersByTimeAsync(10_000);
    await recording?.resume();

    await recording?.stop();

    expect([...disk.values()]).toEqual(['[0][1]']);
  });
});

describe('recovery', () => {
  it('joins the segments of a killed process in numeric order, replacing a partial join', async () => {
    disk.set(`${UNFINISHED_DIRECTORY}/a/10.aac`, 'second');
    disk.set(`${UNFINISHED_DIRECTORY}/a/9.aac`, 'first');
    disk.set(`${UNFINISHED_DIRECTORY}/a.aac`, 'fir');
    fileSystem.readDir.mockResolvedValueOnce([
      { name: 'a', mtime: new Date('2027-01-05T10:00:00Z') },
      { name: 'a.aac', mtime: new Date('2027-01-05T10:00:00Z') },
    ]);

    expect(await audioRecorder.recoverRecordings()).toMatchObject([
      { durationSec: 12, createdAt: '2027-01-05T10:00:00.000Z' },
    ]);
    expect([...disk.values()]).toEqual(['firstsecond']);
  });

  it('returns a recording that was stopped but not stored', async () => {
    const recorded = await (await startRecording())?.stop();

    expect(await audioRecorder.recoverRecordings()).toMatchObject([{ file: recorded?.file }]);
  });

  it('estimates the duration of a file that the device cannot decode', async () => {
    disk.set(`${UNFINISHED_DIRECTORY}/a/0.aac`, 'truncated');
    fileSystem.stat.mockResolvedValue({ size: 80_000 });
    jest.mocked(mediaModule.inspectMedia).mockRejectedValue(new Error('setDataSource failed'));

    expect(await audioRecorder.recoverRecordings()).toMatchObject([{ durationSec: 10 }]);
  });

  it('keeps the segments when the disk is too full to join them', async () => {
    disk.set(`${UNFINISHED_DIRECTORY}/a/0.aac`, 'first');
    disk.set(`${UNFINISHED_DIRECTORY}/a/1.aac`, 'second');
    fileSystem.appendFile.mockRejectedValue(new Error('ENOSPC'));

    expect(await audioRecorder.recoverRecordings()).toEqual([null]);
    expect([...disk.values()]).toEqual(['first', 'second']);
  });

  it('skips a recording that is still open', async () => {
    await startRecording();

    expect(await audioRecorder.recoverRecordings()).toEqual([]);
  });
});
