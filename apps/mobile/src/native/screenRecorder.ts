import type { RecordingNotification } from './audioRecorder';
import type { DeviceFile } from './files';
import type { Unsubscribe } from './results';

export interface CaptureOptions {
  isMicrophoneEnabled: boolean;
  notification: RecordingNotification;
}

/** `ended` follows every `started`, whoever stopped the capture. */
export type CaptureEvent = 'started' | 'declined' | 'ended' | 'failed';

export interface ScreenClip {
  file: DeviceFile;
  thumbnail: DeviceFile | null;
  durationSec: number;
  hasAudio: boolean;
}

/** Records the whole screen, other apps included. */
export interface ScreenRecorderService {
  /** True on iOS, where `start` opens one system sheet that asks for consent and counts down. */
  hasSystemCountdown: boolean;
  /** Resolves to false when the user declines. Captures nothing yet. */
  requestConsent(options: CaptureOptions): Promise<boolean>;
  /** Gives up a consent that `start` has not used. */
  releaseConsent(): void;
  /** The outcome arrives as an event. */
  start(options: CaptureOptions): void;
  /** Resolves when the capture has ended. */
  stop(): Promise<void>;
  /** Also true for a capture that an earlier launch of the app started. */
  isCapturing(): Promise<boolean>;
  subscribe(listener: (event: CaptureEvent) => void): Unsubscribe;
  /** The playable clip of the last capture. It survives a restart, until `discardClip`. */
  getClip(): Promise<ScreenClip | null>;
  discardClip(): Promise<void>;
}
