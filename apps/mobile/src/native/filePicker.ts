import type { DeviceFile } from './files';
import type { Canceled, Failed } from './results';

export type PickableFileType = 'pdf' | 'audio';

export type FilePickResult =
  { status: 'picked'; file: DeviceFile } | { status: 'tooLarge' } | Canceled | Failed;

export interface FilePickerService {
  /** A file above `maxSizeBytes` is refused before it is copied out of its provider. */
  pickFile(type: PickableFileType, maxSizeBytes: number): Promise<FilePickResult>;
}
