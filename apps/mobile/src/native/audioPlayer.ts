import type { DeviceFile } from './files';

interface PlaybackProgress {
  positionSec: number;
  durationSec: number;
}

export interface PlaybackListener {
  onProgress(progress: PlaybackProgress): void;
  onEnd(): void;
}

export interface Sound {
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionSec: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  /** Releases the sound. Its listener is not called afterwards. */
  stop(): Promise<void>;
}

export interface AudioPlayerService {
  /** Plays a local URI or a URL. Resolves to null when it cannot be loaded or decoded. */
  play(uri: string, listener: PlaybackListener): Promise<Sound | null>;
  /** Resolves to the duration in seconds, or null when the device cannot decode `file`. */
  measureDuration(file: DeviceFile): Promise<number | null>;
}
