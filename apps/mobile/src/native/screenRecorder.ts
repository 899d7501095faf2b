import type { DeviceFile } from './files';

export interface ScreenClip {
  file: DeviceFile;
  durationSec: number;
}

export interface ScreenRecorderService {
  stop(): Promise<ScreenClip | null>;
}
