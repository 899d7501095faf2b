import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayerService } from '../audioPlayer';
import { inspectMedia } from './inspectMedia';

const PROGRESS_INTERVAL_SEC = 0.25;

export const audioPlayer: AudioPlayerService = {
  async play(uri, listener) {
    const player = createSound();
    player.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    player.addPlayBackListener(({ currentPosition, duration }) =>
      listener.onProgress({ positionSec: currentPosition / 1000, durationSec: duration / 1000 })
    );
    player.addPlaybackEndListener(() => listener.onEnd());

    async function stop() {
      player.removePlayBackListener();
      player.removePlaybackEndListener();
      await player.stopPlayer();
    }

    // A command rejects when an error during playback has released the native player.
    const runCommand = (command: Promise<string>) =>
      command.then(
        () => {},
        () => listener.onEnd()
      );

    try {
      await player.startPlayer(uri);
    } catch {
      await stop();
      return null;
    }
    return {
      pause: () => runCommand(player.pausePlayer()),
      resume: () => runCommand(player.resumePlayer()),
      seek: positionSec => runCommand(player.seekToPlayer(positionSec * 1000)),
      setRate: rate => runCommand(player.setPlaybackSpeed(rate)),
      stop,
    };
  },

  measureDuration: async file => (await inspectMedia(file.uri))?.durationSec ?? null,
};
