import type { DialogOutcome, Failed, StorageFull } from './results';

interface FileMetadata {
  /** Display name with its extension. */
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** A readable local file. `uri` is valid for this launch only and must not be persisted. */
export interface DeviceFile extends FileMetadata {
  uri: string;
}

/** A file in permanent storage. `path` is relative, as the iOS container moves on each update. */
export interface StoredFile extends FileMetadata {
  path: string;
}

export type FileDescription = Pick<FileMetadata, 'name' | 'mimeType'>;

export type WriteResult<File> = { status: 'written'; file: File } | StorageFull | Failed;

export interface FileService {
  /** Moves `file` to `path` in permanent storage, which is excluded from backups. */
  storeFile(file: DeviceFile, path: string): Promise<WriteResult<StoredFile>>;
  resolveFile(file: StoredFile): DeviceFile;
  /** Does nothing when the file is already gone. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Downloads to the cache directory. Any status other than 200 is a failure. */
  downloadFile(url: string, description: FileDescription): Promise<WriteResult<DeviceFile>>;
  /** Writes UTF-8 text to the cache directory, under a sanitized `description.name`. */
  writeFile(text: string, description: FileDescription): Promise<WriteResult<DeviceFile>>;
  /** Lets the user save a copy through the system's file dialog. */
  exportFile(file: DeviceFile): Promise<DialogOutcome>;
  appendToFormData(formData: FormData, fieldName: string, file: DeviceFile): Promise<void>;
  /** Deletes every stored file, cached file and cached image. */
  clear(): Promise<void>;
}
