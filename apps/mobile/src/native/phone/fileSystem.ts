import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { DeviceFile, FileDescription } from '../files';
import type { Failed, StorageFull } from '../results';

// On Android, res/xml/share_download_paths.xml makes this directory shareable.
export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/stored`;

const FILE_SCHEME = 'file://';
// A write that fails with less than this to spare is reported as a full disk.
const FREE_SPACE_MARGIN_BYTES = 50 * 1024 * 1024;
// At four UTF-8 bytes per code point, this stays below the 255 bytes that file systems allow.
const MAX_FILE_NAME_CODE_POINTS = 60;

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme of a file URI but does not decode it. */
export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** Makes `name` one valid path segment, keeping its end and so its extension. */
export function sanitizeFileName(name: string): string {
  const codePoints = [...name.replace(/[/\\:*?"<>|\p{Cc}]/gu, '_')];
  return codePoints.slice(-MAX_FILE_NAME_CODE_POINTS).join('').replace(/^\.+/, '_');
}

export function createDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Returns a path that ends in `name`, because share targets show the last path segment. */
export async function createCachePath(name: string): Promise<string> {
  const directory = `${CachesDirectoryPath}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

export async function describeFile(uri: string, description: FileDescription): Promise<DeviceFile> {
  const { size } = await stat(toFilePath(uri));
  return { uri, name: description.name, mimeType: description.mimeType, sizeBytes: size };
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** The native error text is localized, so the free space is what identifies a full disk. */
export async function classifyWriteFailure(sizeBytes = 0): Promise<StorageFull | Failed> {
  const { freeSpace } = await getFSInfo();
  return { status: freeSpace < sizeBytes + FREE_SPACE_MARGIN_BYTES ? 'storageFull' : 'failed' };
}
