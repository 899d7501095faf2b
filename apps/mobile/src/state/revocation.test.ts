import { createTestStore } from '../../test/createTestStore';
import { buildUser } from '../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../test/fakeApi';
import { restoreSession, selectIsSignedIn, signOut, startSession, STORAGE_KEYS } from '.';
import { addPendingRevocation, readPendingRevocations, revokePendingTokens } from './revocation';

const ROUTE = 'POST /auth/sign-out';

function signIn(store, token) {
  return store.dispatch(startSession({ token, user: buildUser() }));
}

async function relaunchApp(services) {
  const testStore = createTestStore({ isSignedIn: false, services });
  await testStore.store.dispatch(restoreSession());
  return testStore;
}

/** Signs in and out offline with each token, then launches the app online. */
async function relaunchAfterSignOuts(...tokens) {
  const { store, services } = createTestStore({ isSignedIn: false, isOffline: true });
  for (const token of tokens) {
    await signIn(store, token);
    await store.dispatch(signOut());
  }
  return relaunchApp(services);
}

test('a token that awaits revocation starts no session', async () => {
  const { store } = await relaunchAfterSignOuts('token-1');

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('the token of each offline sign-out is revoked after a restart', async () => {
  const { store, server } = await relaunchAfterSignOuts('token-1', 'token-2');
  server.respond(ROUTE, '');

  await store.dispatch(revokePendingTokens());

  expect(server.getRequests(ROUTE).map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token-1',
    'Bearer token-2',
  ]);
});

test.each([
  ['revoked', ''],
  ['already invalid', buildErrorResponse(401, 'unauthorized')],
])('a token that is %s leaves the keychain', async (_name, response) => {
  const { store, server, services } = await relaunchAfterSignOuts('token-1');
  server.respond(ROUTE, response);

  await store.dispatch(revokePendingTokens());

  expect(await services.secureStorage.getItem(STORAGE_KEYS.pendingRevocations)).toBeNull();
});

test.each([
  ['an unreachable server', NETWORK_FAILURE],
  ['a server error', buildErrorResponse(500, 'internal_error')],
])('%s leaves the token for the next attempt', async (_name, response) => {
  const { store, server, services } = await relaunchAfterSignOuts('token-1');
  server.respond(ROUTE, response);

  await expect(store.dispatch(revokePendingTokens())).rejects.toThrow();

  expect(await readPendingRevocations(services.secureStorage)).toEqual(['token-1']);
});

test('a 401 for a signed-out token does not end the next session', async () => {
  const { store, server } = await relaunchAfterSignOuts('token-1');
  await signIn(store, 'token-2');
  server.respond(ROUTE, buildErrorResponse(401, 'unauthorized', { isAccountDeleted: true }));

  await store.dispatch(revokePendingTokens());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a launch completes a sign-out that the end of the process interrupted', async () => {
  const { store, services } = createTestStore({ isSignedIn: false });
  await signIn(store, 'token-1');
  await addPendingRevocation(services.secureStorage, 'token-1');

  await relaunchApp(services);

  expect(await services.secureStorage.getItem(STORAGE_KEYS.token)).toBeNull();
  expect(await services.keyValueStorage.getItem(STORAGE_KEYS.snapshot)).toBeNull();
});
