import { getMaxFileBytes } from '../../api';
import type { DeviceFile } from '../../native';

const SECONDS_PER_MINUTE = 60;
/** Encoders lengthen audio by a fraction of a second, which the server does not charge for. */
const ENCODER_PADDING_SEC = 0.25;

export const MAX_AUDIO_SEC = 60 * SECONDS_PER_MINUTE;

/** Audio that is ready to be sent for transcription. */
export interface AudioSource {
  title: string;
  file: DeviceFile;
  /** Null when the phone cannot decode the file; the server then measures or refuses it. */
  durationSec: number | null;
  audioRecordingId?: string;
}

export function calculateCostMinutes(durationSec: number): number {
  return Math.max(1, Math.ceil((durationSec - ENCODER_PADDING_SEC) / SECONDS_PER_MINUTE));
}

export function findExceededLimit({ file, durationSec }: AudioSource): 'size' | 'duration' | null {
  if (file.sizeBytes > getMaxFileBytes('audio')) return 'size';
  return (durationSec ?? 0) - ENCODER_PADDING_SEC > MAX_AUDIO_SEC ? 'duration' : null;
}
