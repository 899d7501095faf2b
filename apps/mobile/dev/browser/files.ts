import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { DeviceFile, FileDescription, FileService, WriteResult } from '../../src/native';
import { createDeviceFile, downloadInBrowser, readBlob } from './blobs';
import { getControls } from './controls';
import { appendToDeviceLog } from './deviceLog';

function writeCacheFile(
  content: BlobPart,
  { name, mimeType }: FileDescription
): WriteResult<DeviceFile> {
  if (getControls().isStorageFull) return { status: 'storageFull' };
  return {
    status: 'written',
    file: createDeviceFile(new Blob([content], { type: mimeType }), name),
  };
}

/** Permanent files live in IndexedDB, and cache files in memory. */
export async function createBrowserFiles(): Promise<FileService> {
  const database = createStore('octavo', 'files');
  const storedBlobs = await entries<string, Blob>(database);
  const urisByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    async storeFile(file, path) {
      if (getControls().isStorageFull) return { status: 'storageFull' };
      const { uri, ...metadata } = file;
      await set(path, await readBlob(file), database);
      urisByPath.set(path, uri);
      return { status: 'written', file: { ...metadata, path } };
    },
    resolveFile: ({ path, ...metadata }) => ({ ...metadata, uri: urisByPath.get(path) ?? path }),
    async deleteFile({ path }) {
      urisByPath.delete(path);
      await del(path, database);
    },
    async downloadFile(url, description) {
      try {
        const response = await fetch(url);
        if (response.status !== 200) return { status: 'failed' };
        return writeCacheFile(await response.blob(), description);
      } catch {
        return { status: 'failed' };
      }
    },
    writeFile: async (content, description) => writeCacheFile(content, description),
    async exportFile(file) {
      appendToDeviceLog({ type: 'export', ...file });
      downloadInBrowser(file);
      return 'completed';
    },
    appendToFormData: async (formData, fieldName, file) =>
      formData.append(fieldName, await readBlob(file), file.name),
    async clear() {
      urisByPath.clear();
      await clear(database);
    },
  };
}
