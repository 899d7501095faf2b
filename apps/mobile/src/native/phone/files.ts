import * as fileSystem from '@dr.pogodin/react-native-fs';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Image } from 'expo-image';

import type { DeviceFile, FileDescription, FileService, WriteResult } from '../files';
import { classifyDialogError } from './errors';
import {
  classifyWriteFailure,
  createCachePath,
  createDirectory,
  deletePath,
  describeFile,
  STORAGE_DIRECTORY,
  toFilePath,
  toFileUri,
} from './fileSystem';

async function writeCacheFile(
  description: FileDescription,
  write: (path: string) => Promise<void>
): Promise<WriteResult<DeviceFile>> {
  try {
    const path = await createCachePath(description.name);
    await write(path);
    return { status: 'written', file: await describeFile(toFileUri(path), description) };
  } catch {
    return classifyWriteFailure();
  }
}

async function emptyDirectory(directory: string): Promise<void> {
  const entries = await fileSystem.readDir(directory);
  // The system keeps some entries of its own in these directories and refuses to delete them.
  await Promise.allSettled(entries.map(entry => fileSystem.unlink(entry.path)));
}

export const files: FileService = {
  async storeFile({ uri, ...metadata }, path) {
    const destination = `${STORAGE_DIRECTORY}/${path}`;
    try {
      await createDirectory(destination.slice(0, destination.lastIndexOf('/')));
      await fileSystem.moveFile(toFilePath(uri), destination);
      return { status: 'written', file: { ...metadata, path } };
    } catch {
      // Between volumes a move is a copy, which leaves a partial file when it fails.
      if (await fileSystem.exists(toFilePath(uri))) await deletePath(destination);
      return classifyWriteFailure(metadata.sizeBytes);
    }
  },

  resolveFile: ({ path, ...metadata }) => ({
    ...metadata,
    uri: toFileUri(`${STORAGE_DIRECTORY}/${path}`),
  }),

  deleteFile: ({ path }) => deletePath(`${STORAGE_DIRECTORY}/${path}`),

  downloadFile: (url, description) =>
    writeCacheFile(description, async path => {
      const download = fileSystem.downloadFile({ fromUrl: url, toFile: path });
      const { statusCode } = await download.promise;
      if (statusCode !== 200) throw new Error(`statusCode must be 200, got ${statusCode}`);
    }),

  writeFile: (text, description) =>
    writeCacheFile(description, path => fileSystem.writeFile(path, text, 'utf8')),

  async exportFile({ uri, name, mimeType }) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [uri],
        fileName: name,
        mimeType,
        copy: true,
      });
      return result.error ? 'failed' : 'completed';
    } catch (error) {
      return classifyDialogError(error, errorCodes.OPERATION_CANCELED).status;
    }
  },

  async appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native streams a part with a `uri` from disk; the DOM type of FormData lacks that form.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async clear() {
    await Promise.all([
      deletePath(STORAGE_DIRECTORY),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    const cacheDirectories = [
      fileSystem.CachesDirectoryPath,
      fileSystem.TemporaryDirectoryPath,
      fileSystem.ExternalCachesDirectoryPath,
    ];
    // The first two are one directory on Android, and the last is unset on iOS.
    await Promise.all([...new Set(cacheDirectories)].filter(Boolean).map(emptyDirectory));
  },
};
