import { buildDeviceFile } from '../../../test/fakeServices';
import { audioPlayer } from './audioPlayer';
import { mediaModule } from './mediaModule';

const mockPlayer = {
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  seekToPlayer: jest.fn(async () => ''),
  setSubscriptionDuration: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockPlayer }));
jest.mock('./mediaModule', () => ({ mediaModule: { inspectMedia: jest.fn() } }));

const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

beforeEach(() => jest.clearAllMocks());

it('reports progress in seconds', async () => {
  await audioPlayer.play('content://audio/1', listener);

  mockPlayer.addPlayBackListener.mock.lastCall[0]({ currentPosition: 1500, duration: 60_000 });

  expect(listener.onProgress).toHaveBeenCalledWith({ positionSec: 1.5, durationSec: 60 });
});

it('seeks in milliseconds', async () => {
  const sound = await audioPlayer.play('file:///a.mp3', listener);

  await sound?.seek(2.5);

  expect(mockPlayer.seekToPlayer).toHaveBeenCalledWith(2500);
});

it('releases the player when the source cannot be loaded', async () => {
  mockPlayer.startPlayer.mockRejectedValueOnce(new Error('MediaPlayer error'));

  expect(await audioPlayer.play('https://media.test/expired', listener)).toBeNull();
  expect(mockPlayer.stopPlayer).toHaveBeenCalled();
});

it('ends playback when the native player is gone', async () => {
  mockPlayer.seekToPlayer.mockRejectedValueOnce(new Error('No player instance'));
  const sound = await audioPlayer.play('file:///a.mp3', listener);

  await sound?.seek(1);

  expect(listener.onEnd).toHaveBeenCalled();
});

it('measures no duration for a file that cannot be decoded', async () => {
  jest.mocked(mediaModule.inspectMedia).mockRejectedValue(new Error('setDataSource failed'));

  expect(await audioPlayer.measureDuration(buildDeviceFile())).toBeNull();
});
