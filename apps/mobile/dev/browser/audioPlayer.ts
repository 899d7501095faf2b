import type { AudioPlayerService } from '../../src/native';

export const audioPlayer: AudioPlayerService = {
  async play(uri, listener) {
    const audio = new Audio(uri);
    audio.ontimeupdate = () =>
      listener.onProgress({
        positionSec: audio.currentTime,
        durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
      });
    audio.onended = () => listener.onEnd();
    try {
      await audio.play();
    } catch {
      return null;
    }
    return {
      pause: async () => audio.pause(),
      resume: () => audio.play(),
      seek: async positionSec => void (audio.currentTime = positionSec),
      setRate: async rate => void (audio.playbackRate = rate),
      async stop() {
        audio.ontimeupdate = audio.onended = null;
        audio.pause();
      },
    };
  },
  measureDuration: file =>
    new Promise(resolve => {
      const audio = new Audio(file.uri);
      audio.onloadedmetadata = () =>
        resolve(Number.isFinite(audio.duration) ? audio.duration : null);
      audio.onerror = () => resolve(null);
    }),
};
