import { createTestStore } from '../../test/createTestStore';
import { buildConversation, buildUser } from '../../test/factories';
import { buildErrorResponse } from '../../test/fakeApi';
import { activateLanguage, i18n } from '../i18n';
import {
  changeLanguage,
  changesReceived,
  endSession,
  expireSession,
  preferencesChanged,
  restoreSession,
  saveSnapshot,
  selectConversations,
  selectIsSignedIn,
  selectLanguage,
  selectThemePreference,
  startSession,
  STORAGE_KEYS,
  syncNow,
} from '.';
import { migrateSlices } from './snapshotMigrations';

const conversation = buildConversation();

async function createSavedSession() {
  const testStore = createTestStore({ isSignedIn: false });
  await testStore.store.dispatch(startSession({ token: 'token-1', user: buildUser() }));
  testStore.store.dispatch(changesReceived({ conversations: [conversation] }));
  await testStore.store.dispatch(saveSnapshot());
  return testStore;
}

async function createExpiredSession() {
  const testStore = await createSavedSession();
  testStore.server.respond('GET /sync', buildErrorResponse(401, 'unauthorized'));
  await testStore.store.dispatch(syncNow());
  return testStore;
}

async function relaunchApp(services) {
  const { store } = createTestStore({ isSignedIn: false, services });
  await store.dispatch(restoreSession());
  return store.getState();
}

afterEach(() => activateLanguage('en'));

test('restores the cached rows at launch', async () => {
  const { services } = await createSavedSession();

  expect(selectConversations(await relaunchApp(services))).toEqual([conversation]);
});

test('keeps the token out of the snapshot', async () => {
  const { services } = await createSavedSession();

  expect(await services.keyValueStorage.getItem(STORAGE_KEYS.snapshot)).not.toContain('token-1');
});

test('launches signed in when the snapshot is damaged', async () => {
  const { services } = await createSavedSession();
  await services.keyValueStorage.setItem(STORAGE_KEYS.snapshot, '{"userId":');

  expect(selectIsSignedIn(await relaunchApp(services))).toBe(true);
});

test('applies only the migrations after the stored version, in order', () => {
  const migrations = ['a', 'b', 'c'].map(step => slices => ({ steps: slices.steps + step }));

  expect(migrateSlices({ steps: '' }, 1, migrations)).toEqual({ steps: 'bc' });
});

test('a snapshot of format version 0 keeps its slices and gains empty caches', async () => {
  const { services } = await createSavedSession();
  const snapshot = JSON.parse(await services.keyValueStorage.getItem(STORAGE_KEYS.snapshot));
  const { photoFiles, transcriptCache, ...slices } = snapshot.slices;
  const releasedSnapshot = JSON.stringify({ ...snapshot, version: 0, slices });
  await services.keyValueStorage.setItem(STORAGE_KEYS.snapshot, releasedSnapshot);

  expect(await relaunchApp(services)).toMatchObject({
    ...slices,
    photoFiles: {},
    transcriptCache: [],
  });
});

test('sign-out deletes the token, the snapshot and the files', async () => {
  const { store, services } = await createSavedSession();

  await store.dispatch(endSession());

  expect(await services.secureStorage.getItem(STORAGE_KEYS.token)).toBeNull();
  expect(await services.keyValueStorage.getItem(STORAGE_KEYS.snapshot)).toBeNull();
  expect(services.files.clear).toHaveBeenCalled();
});

test('sign-out keeps the preferences', async () => {
  const { store, services } = await createSavedSession();
  store.dispatch(preferencesChanged({ theme: 'light' }));

  await store.dispatch(endSession());

  expect(selectThemePreference(await relaunchApp(services))).toBe('light');
});

test('a 401 signs out and resets the state', async () => {
  const { store } = await createExpiredSession();

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectConversations(store.getState())).toEqual([]);
});

test('after a 401 the same account gets its stored data back', async () => {
  const { store, services } = await createExpiredSession();

  await store.dispatch(startSession({ token: 'token-2', user: buildUser() }));

  expect(selectConversations(store.getState())).toEqual([conversation]);
  expect(services.files.clear).not.toHaveBeenCalled();
});

test('after a 401 the next launch does not ask for the language', async () => {
  const { store, services } = await createSavedSession();

  await store.dispatch(expireSession());

  expect(selectLanguage(await relaunchApp(services))).toBe('en');
});

test('a 401 for a deleted account clears the device', async () => {
  const { store, server, services } = createTestStore();
  server.respond('GET /sync', buildErrorResponse(401, 'unauthorized', { isAccountDeleted: true }));
  const isCleared = new Promise(resolve =>
    services.files.clear.mockImplementation(async () => resolve(true))
  );

  await store.dispatch(syncNow());

  expect(await isCleared).toBe(true);
});

test('after a 401 another account gets none of the stored data', async () => {
  const { store, services } = await createExpiredSession();

  await store.dispatch(startSession({ token: 'token-2', user: buildUser({ id: 'user-2' }) }));

  expect(selectConversations(store.getState())).toEqual([]);
  expect(services.files.clear).toHaveBeenCalled();
});

test('a language with the same direction applies without a restart', async () => {
  const { store, services } = createTestStore({ isSignedIn: false });

  await store.dispatch(changeLanguage('de'));

  expect(i18n.language).toBe('de');
  expect(services.localization.restart).not.toHaveBeenCalled();
});

test('a right-to-left language restarts the app', async () => {
  const { store, services } = createTestStore({ isSignedIn: false });

  await store.dispatch(changeLanguage('ar'));

  expect(services.localization.setLayoutDirection).toHaveBeenCalledWith('rtl');
  expect(services.localization.restart).toHaveBeenCalledTimes(1);
});
