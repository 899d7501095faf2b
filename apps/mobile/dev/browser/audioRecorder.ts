import type { AudioRecorderService } from '../../src/native';
import { createDeviceFile } from './blobs';
import { notificationStops, startMediaRecording } from './mediaRecording';
import { openMicrophone } from './microphone';

const PROGRESS_INTERVAL_MS = 100;

export const audioRecorder: AudioRecorderService = {
  async start(listener) {
    const microphone = await openMicrophone();
    const recording = startMediaRecording(microphone.stream, 'audio');
    const unsubscribe = notificationStops.subscribe(() => listener.onStopRequest());
    const startProgressTimer = () =>
      setInterval(
        () =>
          listener.onProgress({
            durationSec: recording.getDurationSec(),
            level: microphone.getLevel(),
          }),
        PROGRESS_INTERVAL_MS
      );
    let progressTimer = startProgressTimer();

    async function closeRecording() {
      clearInterval(progressTimer);
      unsubscribe();
      const blob = await recording.stop();
      microphone.close();
      return blob;
    }

    return {
      async pause() {
        clearInterval(progressTimer);
        recording.pause();
      },
      async resume() {
        recording.resume();
        progressTimer = startProgressTimer();
      },
      async stop() {
        const blob = await closeRecording();
        if (blob.size === 0) return null;
        return {
          file: createDeviceFile(blob, 'recording.m4a'),
          durationSec: recording.getDurationSec(),
        };
      },
      discard: async () => void (await closeRecording()),
    };
  },
  // MediaRecorder keeps its data in memory, so nothing outlives the page.
  recoverRecordings: async () => [],
};
