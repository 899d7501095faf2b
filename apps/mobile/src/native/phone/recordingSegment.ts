import { Platform } from 'react-native';
import { createSound, OutputFormatAndroidType, type AudioSet } from 'react-native-nitro-sound';

import type { RecordingListener } from '../audioRecorder';
import { mediaModule } from './mediaModule';

// Mono AAC at 64 kbit/s: an hour takes 29 MB, well inside the upload limit.
const AUDIO_SETTINGS: AudioSet = {
  AudioQuality: 'low',
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};
const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DECIBELS = -60;
const STALL_CHECK_INTERVAL_MS = 500;
// Checks are counted, not timed, so that a busy JavaScript thread is not taken for a stall.
const MAX_STALLED_CHECK_COUNT = 4;

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

function isAndroidCallActive(): boolean {
  return Platform.OS === 'android' && mediaModule.isCallActive();
}

/** Records to `path`, and resolves to the function that ends the segment. */
export async function startSegment(
  path: string,
  listener: Pick<RecordingListener, 'onProgress' | 'onInterruption'>
): Promise<() => Promise<void>> {
  const recorder = createSound();
  let stalledCheckCount = 0;
  let wasCallActive = isAndroidCallActive();

  recorder.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  await recorder.startRecorder(path, AUDIO_SETTINGS, true);
  recorder.addRecordBackListener(({ currentPosition, currentMetering }) => {
    stalledCheckCount = 0;
    listener.onProgress({
      durationSec: currentPosition / 1000,
      level: convertToLevel(currentMetering),
    });
    // Android records silence during a call. Only its start counts, so Resume always works.
    const isCallActive = isAndroidCallActive();
    if (isCallActive && !wasCallActive) listener.onInterruption();
    wasCallActive = isCallActive;
  });

  // The library has no interruption event: on iOS its progress events stop.
  const stallTimer = setInterval(() => {
    if (++stalledCheckCount === MAX_STALLED_CHECK_COUNT) listener.onInterruption();
  }, STALL_CHECK_INTERVAL_MS);

  return async () => {
    clearInterval(stallTimer);
    recorder.removeRecordBackListener();
    // Android rejects when it captured nothing.
    await recorder.stopRecorder().catch(() => {});
  };
}
