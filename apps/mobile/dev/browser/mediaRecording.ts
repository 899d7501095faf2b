import { createEmitter } from '../../src/native';

/** Stands in for the Stop button of the system's recording notification. */
export const notificationStops = createEmitter();

export interface MediaRecording {
  pause(): void;
  resume(): void;
  getDurationSec(): number;
  stop(): Promise<Blob>;
}

/** Records MP4, as phones do, or WebM in a browser that cannot. */
export function startMediaRecording(stream: MediaStream, kind: 'audio' | 'video'): MediaRecording {
  const mimeType = MediaRecorder.isTypeSupported(`${kind}/mp4`) ? `${kind}/mp4` : `${kind}/webm`;
  const recorder = new MediaRecorder(stream, { mimeType });
  const blob = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  let earlierDurationMs = 0;
  let resumedAt: number | null = performance.now();
  recorder.start();

  const getDurationMs = () =>
    earlierDurationMs + (resumedAt === null ? 0 : performance.now() - resumedAt);

  function stopClock() {
    earlierDurationMs = getDurationMs();
    resumedAt = null;
  }

  return {
    pause() {
      stopClock();
      recorder.pause();
    },
    resume() {
      resumedAt = performance.now();
      recorder.resume();
    },
    getDurationSec: () => getDurationMs() / 1000,
    stop() {
      stopClock();
      recorder.stop();
      return blob;
    },
  };
}
