import { createTestStore } from '../../test/createTestStore';
import { buildConversation, buildSyncPage, buildUser } from '../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../test/fakeApi';
import {
  changesReceived,
  selectConversations,
  selectIsOffline,
  selectIsPro,
  selectSyncCursor,
  syncNow,
} from '.';
import { hasPersistedChange } from './persistence';

function listTitles(store) {
  return selectConversations(store.getState()).map(({ title }) => title);
}

function buildTombstone(revision) {
  return { type: 'conversation', id: 'conversation-1', revision };
}

describe('changesReceived', () => {
  const stored = buildConversation({ title: 'Stored', revision: 5 });

  test('leaves nothing to store after a sync without changes', () => {
    const { store } = createTestStore({ data: { conversations: [stored] } });
    const previousState = store.getState();

    store.dispatch(changesReceived(JSON.parse(JSON.stringify(buildSyncPage()))));

    expect(hasPersistedChange(store.getState(), previousState)).toBe(false);
  });

  test('keeps a row against an older revision', () => {
    const { store } = createTestStore({ data: { conversations: [stored] } });

    store.dispatch(changesReceived({ conversations: [{ ...stored, title: 'Old', revision: 4 }] }));

    expect(listTitles(store)).toEqual(['Stored']);
  });

  test('does not restore a deleted row from a late response', () => {
    const { store } = createTestStore({ data: { conversations: [stored] } });

    store.dispatch(changesReceived({ tombstones: [buildTombstone(6)] }));
    store.dispatch(changesReceived({ conversations: [stored] }));

    expect(listTitles(store)).toEqual([]);
  });

  test('drops the rows that a full sync omits', () => {
    const { store } = createTestStore({ data: { conversations: [stored] } });
    const conversations = [buildConversation({ id: 'other', title: 'Other' })];

    store.dispatch(changesReceived(buildSyncPage({ isFullSync: true, conversations })));

    expect(listTitles(store)).toEqual(['Other']);
  });

  test('accepts an expiry of Pro, which has an equal revision', () => {
    const { store } = createTestStore({ data: { user: buildUser({ isPro: true }) } });

    store.dispatch(changesReceived({ user: buildUser({ isPro: false }) }));

    expect(selectIsPro(store.getState())).toBe(false);
  });
});

describe('syncNow', () => {
  test('follows the cursor through every page', async () => {
    const { store, server } = createTestStore();
    server.respond(
      'GET /sync',
      buildSyncPage({ cursor: 'cursor-2', hasMore: true }),
      buildSyncPage({ cursor: 'cursor-3' })
    );

    await store.dispatch(syncNow());

    const cursors = server.getRequests('GET /sync').map(({ params }) => params.cursor);
    expect(cursors).toEqual(['cursor-1', 'cursor-2']);
    expect(selectSyncCursor(store.getState())).toBe('cursor-3');
  });

  test('shares one request among simultaneous calls', async () => {
    const { store, server } = createTestStore();

    await Promise.all([store.dispatch(syncNow()), store.dispatch(syncNow())]);

    expect(server.getRequests('GET /sync')).toHaveLength(1);
  });

  test('keeps the cached rows and goes offline when the server is unreachable', async () => {
    const conversations = [buildConversation({ title: 'Cached' })];
    const { store, server } = createTestStore({ data: { conversations } });
    server.respond('GET /sync', NETWORK_FAILURE);

    await store.dispatch(syncNow());

    expect(listTitles(store)).toEqual(['Cached']);
    expect(selectIsOffline(store.getState())).toBe(true);
  });

  test('continues when the server refuses the interface language', async () => {
    const { store, server } = createTestStore({ data: { user: buildUser({ locale: 'de' }) } });
    server.respond('PATCH /me', buildErrorResponse(400, 'invalid_request'));

    await store.dispatch(syncNow());

    expect(server.getRequests('GET /sync')).toHaveLength(1);
  });

  test('sends the interface language only once', async () => {
    const { store, server } = createTestStore({ data: { user: buildUser({ locale: 'de' }) } });
    server.respond('PATCH /me', buildUser({ locale: 'de' }));

    await store.dispatch(syncNow());
    await store.dispatch(syncNow());

    expect(server.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ locale: 'en' }]);
  });
});
