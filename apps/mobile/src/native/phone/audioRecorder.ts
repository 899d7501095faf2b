import { createSound, type AudioSet } from 'react-native-nitro-sound';

import type { AudioRecorderService, AudioRecording, RecordingListener } from '../audioRecorder';
import { createCachePath, describeFile, toFileUri } from './fileSystem';
import { inspectMedia } from './inspectMedia';
import { startMicrophoneService } from './microphoneService';

const FILE_DESCRIPTION = { name: 'recording.m4a', mimeType: 'audio/mp4' };
// Mono AAC at 64 kbit/s: an hour takes 29 MB, well inside the upload limit.
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };
const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DECIBELS = -60;
const STALL_CHECK_INTERVAL_MS = 500;
// Checks are counted, not timed, so that a busy JavaScript thread is not taken for a stall.
const MAX_STALLED_CHECK_COUNT = 4;

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

async function openRecording(
  listener: RecordingListener,
  onClose: () => void
): Promise<AudioRecording> {
  const recorder = createSound();
  const path = await createCachePath(FILE_DESCRIPTION.name);
  let isPaused = false;
  let stalledCheckCount = 0;

  recorder.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  await recorder.startRecorder(path, AUDIO_SETTINGS, true);
  recorder.addRecordBackListener(({ currentPosition, currentMetering }) => {
    stalledCheckCount = 0;
    listener.onProgress({
      durationSec: currentPosition / 1000,
      level: convertToLevel(currentMetering),
    });
  });

  async function pause() {
    isPaused = true;
    // Rejects when an interruption has already paused the native recorder.
    await recorder.pauseRecorder().catch(() => {});
  }

  // The library has no interruption event: during a call its progress events just stop.
  const stallTimer = setInterval(() => {
    if (isPaused || ++stalledCheckCount < MAX_STALLED_CHECK_COUNT) return;
    void pause();
    listener.onInterruption();
  }, STALL_CHECK_INTERVAL_MS);

  return {
    pause,
    async resume() {
      isPaused = false;
      stalledCheckCount = 0;
      // A failure to resume is reported by the stall check.
      await recorder.resumeRecorder().catch(() => {});
    },
    async stop() {
      clearInterval(stallTimer);
      recorder.removeRecordBackListener();
      // Android rejects when it captured nothing; inspecting the file decides either way.
      await recorder.stopRecorder().catch(() => {});
      onClose();
      const uri = toFileUri(path);
      const info = await inspectMedia(uri);
      return (
        info && { file: await describeFile(uri, FILE_DESCRIPTION), durationSec: info.durationSec }
      );
    },
  };
}

export const audioRecorder: AudioRecorderService = {
  async start(listener, notification) {
    let stopService = () => {};
    try {
      if (notification)
        stopService = await startMicrophoneService(notification, listener.onStopRequest);
      return await openRecording(listener, stopService);
    } catch {
      stopService();
      return null;
    }
  },
};
