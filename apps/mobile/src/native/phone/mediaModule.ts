import { requireNativeModule } from 'expo';

export interface MediaInfo {
  durationSec: number;
  hasAudio: boolean;
}

/** Implemented in modules/octavo-media. */
interface MediaModule {
  inspectMedia(uri: string): Promise<MediaInfo>;
  /** Android only. */
  isCallActive(): boolean;
  /** iOS only, as are the methods below. */
  addToPhotos(uri: string, isVideo: boolean): Promise<void>;
  isScreenCaptured(): Promise<boolean>;
  stopBroadcast(): void;
}

export const mediaModule = requireNativeModule<MediaModule>('OctavoMedia');
