import type { StringStorage } from '../../src/native';

export function createBrowserStorage(keyPrefix: string): StringStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
    clear: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}
