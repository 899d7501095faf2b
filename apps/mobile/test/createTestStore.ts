import {
  changesReceived,
  connectionChanged,
  createStore,
  sessionStarted,
  type SyncPage,
} from '../src/state';
import { buildSyncPage } from './factories';
import { createFakeApi } from './fakeApi';
import { createFakeServices, type FakeServices } from './fakeServices';

export interface TestStoreOptions {
  /** The rows, user and quota that the store starts with. */
  data?: Partial<SyncPage>;
  isSignedIn?: boolean;
  isOffline?: boolean;
  services?: FakeServices;
}

/** Creates the real store on fake services and a fake API, signed in and synced by default. */
export function createTestStore(options: TestStoreOptions = {}) {
  const { data, isSignedIn = true, isOffline = false, services = createFakeServices() } = options;
  const server = createFakeApi();
  const store = createStore(services);
  const { user, quota } = buildSyncPage(data);

  server.respond('GET /sync', () =>
    buildSyncPage({
      user: store.getState().account.user ?? user,
      quota: store.getState().account.quota ?? quota,
    })
  );
  if (isSignedIn) {
    store.dispatch(sessionStarted('test-token'));
    store.dispatch(changesReceived(buildSyncPage(data)));
  }
  if (isOffline) store.dispatch(connectionChanged(false));
  return { store, server, services };
}
