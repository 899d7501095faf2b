import type { DeviceFile } from './files';

export type GallerySaveOutcome = 'saved' | 'denied' | 'storageFull' | 'failed';

export interface GalleryService {
  /** Copies an image or a video. Needs the `gallery` permission. */
  saveFile(file: DeviceFile): Promise<GallerySaveOutcome>;
}
