import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { MediaItem } from '../../api';
import { useAudioPlayback, useLatest, useMediaUrlRefresh } from '../../device';

/** Plays `song`, and continues from the same position after its URL has been refreshed. */
export function useSongPlayback(song: MediaItem) {
  const urlRefresh = useMediaUrlRefresh(song.id);
  const { status, positionSec, play, pause, resume, seek } = useAudioPlayback({
    onError: urlRefresh.handleLoadError,
  });
  const durationSec = song.durationSec ?? 0;
  const isPlaying = status === 'playing' || status === 'loading';
  const startPlayback = useLatest(() => play(song.remoteUrl, positionSec));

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

  const seekTo = (targetSec: number) => seek(Math.min(Math.max(targetSec, 0), durationSec));
  return { isPlaying, positionSec, durationSec, urlRefresh, togglePlayback, seekTo };
}
