import type { DeviceFile } from './files';

/** Translated text of the Android notification that keeps a recording running. */
export interface RecordingNotification {
  title: string;
  stopLabel: string;
}

export interface RecordingProgress {
  durationSec: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface RecordingListener {
  onProgress(progress: RecordingProgress): void;
  /** A call or another app took the microphone; the recording is paused and can be resumed. */
  onInterruption(): void;
  /** The user pressed Stop in the notification; the receiver calls `stop`. */
  onStopRequest(): void;
}

export interface RecordedAudio {
  /** `files.storeFile` keeps it. */
  file: DeviceFile;
  durationSec: number;
}

export interface RecoveredAudio extends RecordedAudio {
  createdAt: string;
}

export interface AudioRecording {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Resolves to null when no file could be made. */
  stop(): Promise<RecordedAudio | null>;
  discard(): Promise<void>;
}

export interface AudioRecorderService {
  /**
   * Needs the `microphone` permission, and resolves to null when the microphone is unavailable.
   * With `notification`, the recording continues in the background and with the screen locked.
   */
  start(
    listener: RecordingListener,
    notification?: RecordingNotification
  ): Promise<AudioRecording | null>;
  /**
   * Returns each recording with a `notification` that was neither stored nor discarded, as after
   * the process was killed. An entry is null when no file could be made of it.
   */
  recoverRecordings(): Promise<(RecoveredAudio | null)[]>;
}
