import type { DeviceFile } from './files';
import type { Canceled, Failed } from './results';

export type PhotoPickResult =
  | { status: 'picked'; photos: DeviceFile[] }
  | { status: 'denied' }
  | { status: 'unavailable' }
  | Canceled
  | Failed;

export interface PhotoPickerService {
  /** Opens the system photo picker, which needs no permission. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Needs the `camera` permission. */
  takePhoto(): Promise<PhotoPickResult>;
}
