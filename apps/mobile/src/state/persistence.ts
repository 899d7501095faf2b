import type { StringStorage } from '../native';
import { PERSISTED_SLICES, type SlicePersistence } from './persistedSlices';
import type { Preferences } from './preferencesSlice';
import type { RootState } from './rootReducer';
import { migrateSlices, SNAPSHOT_MIGRATIONS, type StoredSlices } from './snapshotMigrations';
import type { AppThunk } from './thunk';

export const STORAGE_KEYS = {
  token: 'sessionToken',
  pendingRevocations: 'pendingRevocations',
  preferences: 'preferences',
  snapshot: 'accountSnapshot',
} as const;

type SliceName = keyof RootState;

interface Snapshot {
  userId: string;
  version: number;
  slices: StoredSlices;
}

const persistenceByName: Partial<Record<SliceName, SlicePersistence<unknown>>> = PERSISTED_SLICES;
const PERSISTED_NAMES = Object.keys(PERSISTED_SLICES) as SliceName[];

/** Returns null for a missing or unreadable value, so that a damaged cache cannot block launch. */
export async function readJson<Value>(storage: StringStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export function hasPersistedChange(state: RootState, previousState: RootState): boolean {
  return PERSISTED_NAMES.some(name => state[name] !== previousState[name]);
}

export function readPreferences(storage: StringStorage): Promise<Preferences | null> {
  return readJson(storage, STORAGE_KEYS.preferences);
}

/** Returns the stored snapshot, with its slices in the current format. */
export async function readSnapshot(storage: StringStorage): Promise<Snapshot | null> {
  const snapshot = await readJson<Snapshot>(storage, STORAGE_KEYS.snapshot);
  return snapshot && { ...snapshot, slices: migrateSlices(snapshot.slices, snapshot.version) };
}

function createSnapshot(state: RootState, userId: string): Snapshot {
  const entries = PERSISTED_NAMES.map(name => [
    name,
    persistenceByName[name]?.prepare?.(state[name]) ?? state[name],
  ]);
  return { userId, version: SNAPSHOT_MIGRATIONS.length, slices: Object.fromEntries(entries) };
}

/** Writes the account's slices now, without the usual delay. Never rejects. */
export function saveSnapshot(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    if (!state.session.token || !state.account.user) return;
    try {
      const snapshot = JSON.stringify(createSnapshot(state, state.account.user.id));
      await services.keyValueStorage.setItem(STORAGE_KEYS.snapshot, snapshot);
    } catch {
      // The previous snapshot is still consistent, and the next change writes again.
    }
  };
}

export function savePreferences(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.keyValueStorage.setItem(
      STORAGE_KEYS.preferences,
      JSON.stringify(getState().preferences)
    );
}
