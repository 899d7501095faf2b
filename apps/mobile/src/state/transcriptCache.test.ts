import { createTestStore } from '../../test/createTestStore';
import { buildSyncPage, buildTranscript } from '../../test/factories';
import { changesReceived, signOut, transcriptOpened } from '.';

function openTranscripts(ids, text = 'We ship on Monday.') {
  const { store } = createTestStore();
  const segments = [{ startSec: 0, endSec: 4, text }];
  ids.forEach(id => store.dispatch(transcriptOpened({ id, segments })));
  return store;
}

function getCachedIds(store) {
  return store.getState().transcriptCache.map(({ id }) => id);
}

test('keeps the ten most recently opened transcripts', () => {
  const store = openTranscripts([...'abcdefghij', 'a', 'k']);

  expect(getCachedIds(store)).toEqual([...'kajihgfedc']);
});

test('evicts the oldest transcript when the text exceeds the length limit', () => {
  const store = openTranscripts(['a', 'b', 'c'], 'x'.repeat(150_000));

  expect(getCachedIds(store)).toEqual(['c', 'b']);
});

test('removes a deleted transcript', () => {
  const store = openTranscripts(['a', 'b']);

  store.dispatch(changesReceived({ tombstones: [{ type: 'transcript', id: 'a', revision: 2 }] }));

  expect(getCachedIds(store)).toEqual(['b']);
});

test('removes a transcript that a full sync omits', () => {
  const store = openTranscripts(['a', 'b']);
  const transcripts = [buildTranscript({ id: 'b' })];

  store.dispatch(changesReceived(buildSyncPage({ isFullSync: true, transcripts })));

  expect(getCachedIds(store)).toEqual(['b']);
});

test('sign-out empties the cache', async () => {
  const store = openTranscripts(['a']);

  await store.dispatch(signOut());

  expect(getCachedIds(store)).toEqual([]);
});
