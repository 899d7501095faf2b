import axios from 'axios';

import type { Services } from '../src/native';
import { STORAGE_KEYS } from '../src/state';

/** `free` is an empty account, and `pro` has seeded content. */
export type TestAccount = 'free' | 'pro';

export async function fetchTestToken(apiUrl: string, account: TestAccount): Promise<string> {
  const response = await axios.post<{ token: string }>(`${apiUrl}/dev/login`, { account });
  return response.data.token;
}

/** Makes the next launch start signed in with `token`, without another account's cached data. */
export async function storeToken(services: Services, token: string): Promise<void> {
  if ((await services.secureStorage.getItem(STORAGE_KEYS.token)) === token) return;
  await services.keyValueStorage.removeItem(STORAGE_KEYS.snapshot);
  await services.secureStorage.setItem(STORAGE_KEYS.token, token);
}
