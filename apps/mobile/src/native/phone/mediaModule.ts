import { requireNativeModule } from 'expo';

export interface MediaInfo {
  durationSec: number;
  hasAudio: boolean;
}

/** Implemented in modules/octavo-media. All but `inspectMedia` exist on iOS only. */
interface MediaModule {
  inspectMedia(uri: string): Promise<MediaInfo>;
  addToPhotos(uri: string, isVideo: boolean): Promise<void>;
  isScreenCaptured(): Promise<boolean>;
  stopBroadcast(): void;
}

export const mediaModule = requireNativeModule<MediaModule>('OctavoMedia');
