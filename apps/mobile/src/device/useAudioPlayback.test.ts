import { act } from '@testing-library/react-native';

import { renderDeviceHook } from '../../test/renderDeviceHook';
import { useAudioPlayback } from './useAudioPlayback';
import { useAudioRecording } from './useAudioRecording';

async function renderPlayers() {
  const onEnd = jest.fn();
  const view = await renderDeviceHook(() => ({
    first: useAudioPlayback({ onEnd }),
    second: useAudioPlayback(),
    recording: useAudioRecording({ onFinish: jest.fn(), maxDurationSec: 60 }),
  }));
  const { play } = view.services.audioPlayer;
  const getSound = () => play.mock.results.at(-1)?.value;
  return { ...view, onEnd, play, getSound };
}

it('pauses one sound when another starts', async () => {
  const { result, getSound } = await renderPlayers();
  await act(() => result.current.first.play('a.mp3'));
  const firstSound = await getSound();

  await act(() => result.current.second.play('b.mp3'));

  expect(firstSound.pause).toHaveBeenCalled();
  expect([result.current.first.status, result.current.second.status]).toEqual([
    'paused',
    'playing',
  ]);
});

it('pauses for a recording', async () => {
  const { result } = await renderPlayers();
  await act(() => result.current.first.play('a.mp3'));

  await act(() => result.current.recording.start());

  expect(result.current.first.status).toBe('paused');
});

it('starts at the given position and the chosen rate', async () => {
  const { result, getSound } = await renderPlayers();
  act(() => result.current.first.setRate(1.5));

  await act(() => result.current.first.play('a.mp3', 42));

  const sound = await getSound();
  expect(sound.seek).toHaveBeenCalledWith(42);
  expect(sound.setRate).toHaveBeenCalledWith(1.5);
});

it('stops a sound that finishes loading after stop', async () => {
  const { result, getSound } = await renderPlayers();

  await act(async () => {
    const loading = result.current.first.play('a.mp3');
    result.current.first.stop();
    await loading;
  });

  expect((await getSound()).stop).toHaveBeenCalled();
  expect(result.current.first.status).toBe('idle');
});

it('reports the end of a sound once', async () => {
  const { result, play, onEnd } = await renderPlayers();
  await act(() => result.current.first.play('a.mp3'));

  act(() => play.mock.lastCall?.[1].onEnd());
  act(() => play.mock.lastCall?.[1].onEnd());

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('fails for a source that cannot be loaded', async () => {
  const { result, play } = await renderPlayers();
  play.mockResolvedValue(null);

  await act(() => result.current.first.play('a.mp3'));

  expect(result.current.first.status).toBe('failed');
});

it('stops on unmount', async () => {
  const { result, getSound, unmount } = await renderPlayers();
  await act(() => result.current.first.play('a.mp3'));

  unmount();

  expect((await getSound()).stop).toHaveBeenCalled();
});
