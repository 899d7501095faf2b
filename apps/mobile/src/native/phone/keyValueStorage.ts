import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { StringStorage } from '../storage';
import { createOperationQueue } from '../operationQueue';

// Android reads a row through a 2 MB CursorWindow, and a code unit takes up to 3 bytes in it.
// iOS has no such limit, and there only the write of a single key is atomic.
const MAX_CHUNK_LENGTH = Platform.OS === 'android' ? 250_000 : Infinity;
const LOW_SURROGATE = /[\udc00-\udfff]/;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  do {
    let endIndex = Math.min(startIndex + MAX_CHUNK_LENGTH, value.length);
    if (LOW_SURROGATE.test(value.charAt(endIndex))) endIndex++;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  } while (startIndex < value.length);
  return chunks;
}

/** A value is stored as its chunk count under `key`, and its chunks under `key#index`. */
async function listChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await AsyncStorage.getItem(key));
  return Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
}

// Each operation makes several native calls, which must not interleave.
const enqueueOperation = createOperationQueue();

export const keyValueStorage: StringStorage = {
  getItem: key =>
    enqueueOperation(async () => {
      const chunkKeys = await listChunkKeys(key);
      if (chunkKeys.length === 0) return null;
      const entries = await AsyncStorage.multiGet(chunkKeys);
      return entries.map(([, chunk]) => chunk).join('');
    }),
  setItem: (key, value) =>
    enqueueOperation(async () => {
      const chunks = splitIntoChunks(value);
      const staleKeys = (await listChunkKeys(key)).slice(chunks.length);
      const entries = chunks.map((chunk, index): [string, string] => [`${key}#${index}`, chunk]);
      await AsyncStorage.multiSet([...entries, [key, String(chunks.length)]]);
      if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
    }),
  removeItem: key =>
    enqueueOperation(async () => AsyncStorage.multiRemove([key, ...(await listChunkKeys(key))])),
  clear: () =>
    enqueueOperation(async () => {
      // On iOS, AsyncStorage.clear rejects when nothing has been stored yet.
      const keys = await AsyncStorage.getAllKeys();
      if (keys.length > 0) await AsyncStorage.clear();
    }),
};
