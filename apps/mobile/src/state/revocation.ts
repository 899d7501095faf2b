import { hasErrorCode } from '../api';
import { createOperationQueue, type StringStorage } from '../native';
import { readJson, STORAGE_KEYS } from './persistence';
import type { AppThunk } from './thunk';

// An update reads the list before it writes it, so updates must not interleave.
const enqueueUpdate = createOperationQueue();

/** Lists the signed-out tokens that the server has not revoked yet. */
export async function readPendingRevocations(secureStorage: StringStorage): Promise<string[]> {
  return (await readJson<string[]>(secureStorage, STORAGE_KEYS.pendingRevocations)) ?? [];
}

function updatePendingRevocations(
  secureStorage: StringStorage,
  update: (tokens: string[]) => string[]
): Promise<void> {
  return enqueueUpdate(async () => {
    const tokens = update(await readPendingRevocations(secureStorage));
    if (tokens.length === 0) await secureStorage.removeItem(STORAGE_KEYS.pendingRevocations);
    else await secureStorage.setItem(STORAGE_KEYS.pendingRevocations, JSON.stringify(tokens));
  });
}

export function addPendingRevocation(secureStorage: StringStorage, token: string): Promise<void> {
  return updatePendingRevocations(secureStorage, tokens => [...tokens, token]);
}

/** Revokes each signed-out token and deletes it. Rejects at the first failure, and keeps the rest. */
export function revokePendingTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, services: { secureStorage } }) => {
    for (const token of await readPendingRevocations(secureStorage)) {
      try {
        await apiClient.request({ url: '/auth/sign-out', method: 'POST' }, token);
      } catch (error) {
        // The server no longer accepts the token, so nothing is left to revoke.
        if (!hasErrorCode(error, 'unauthorized')) throw error;
      }
      await updatePendingRevocations(secureStorage, tokens =>
        tokens.filter(pendingToken => pendingToken !== token)
      );
    }
  };
}
