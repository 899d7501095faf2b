import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useAudioPlayback } from './useAudioPlayback';
import { useLatest } from './useLatest';
import type { UrlRefresh } from './useUrlRefresh';

export type RemotePlayback = ReturnType<typeof useRemotePlayback>;

/** Plays a signed URL, and continues from the same position after the URL has been refreshed. */
export function useRemotePlayback(url: string, durationSec: number, urlRefresh: UrlRefresh) {
  const { status, positionSec, rate, play, pause, resume, seek, setRate } = useAudioPlayback({
    onError: urlRefresh.handleLoadError,
  });
  const isPlaying = status === 'playing' || status === 'loading';
  const startPlayback = useLatest(() => play(url, positionSec));

  useEffect(() => {
    if (urlRefresh.refreshCount > 0) void startPlayback.current();
  }, [startPlayback, urlRefresh.refreshCount]);
  useFocusEffect(useCallback(() => pause, [pause]));

  function togglePlayback() {
    if (isPlaying) pause();
    else if (status === 'paused') void resume();
    else if (urlRefresh.hasFailed) urlRefresh.retry();
    else void startPlayback.current();
  }

  const seekTo = useCallback(
    (targetSec: number) => seek(Math.min(Math.max(targetSec, 0), durationSec)),
    [durationSec, seek]
  );

  function playFrom(startSec: number) {
    if (isPlaying) seekTo(startSec);
    else void play(url, startSec);
  }

  return { isPlaying, positionSec, rate, togglePlayback, seekTo, playFrom, setRate };
}
