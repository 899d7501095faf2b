import { createTestStore } from '../../../test/createTestStore';
import { buildConversation, buildMessage, buildSyncPage } from '../../../test/factories';
import { buildMessagePage } from '../../../test/fakeChatStream';
import { changesReceived, pageReceived, selectPhotoFile, signOut } from '..';
import { selectCachedPhotoIds, updatePhotoCache } from './photoCache';

const REMOTE_URL = 'https://files.octavo.test/photo.jpg';
const STORED_FILE = expect.objectContaining({ path: 'photos/photo-1.jpg' });

function createThreadStore(messages = [buildMessage({ photoIds: ['photo-1'] })]) {
  const testStore = createTestStore({ data: { conversations: [buildConversation()] } });
  testStore.server.respond('GET /photos/photo-1', { id: 'photo-1', remoteUrl: REMOTE_URL });
  const page = buildMessagePage(messages);
  testStore.store.dispatch(pageReceived({ conversationId: 'conversation-1', page, revision: 1 }));
  return testStore;
}

test('stores the photo of a cached message', async () => {
  const { store } = createThreadStore();

  await store.dispatch(updatePhotoCache());

  expect(selectPhotoFile(store.getState(), 'photo-1')).toEqual(STORED_FILE);
});

test('downloads a photo once', async () => {
  const { store, services } = createThreadStore();

  await store.dispatch(updatePhotoCache());
  await store.dispatch(updatePhotoCache());

  expect(services.files.downloadFile.mock.calls).toEqual([[REMOTE_URL, expect.anything()]]);
});

test('a missing photo does not stop the other downloads', async () => {
  const { store } = createThreadStore([buildMessage({ photoIds: ['missing', 'photo-1'] })]);

  await store.dispatch(updatePhotoCache());

  expect(Object.keys(store.getState().photoFiles)).toEqual(['photo-1']);
});

test.each([
  ['message', { tombstones: [{ type: 'message', id: 'message-1', revision: 2 }] }],
  ['conversation', { tombstones: [{ type: 'conversation', id: 'conversation-1', revision: 2 }] }],
  ['conversation that a full sync omits', buildSyncPage({ isFullSync: true })],
])('deletes the photo of a deleted %s', async (_name, changes) => {
  const { store, services } = createThreadStore();
  await store.dispatch(updatePhotoCache());
  store.dispatch(changesReceived(changes));

  await store.dispatch(updatePhotoCache());

  expect(services.files.deleteFile).toHaveBeenCalledWith(STORED_FILE);
});

test('deletes a photo whose download ends after sign-out', async () => {
  const { store, services } = createThreadStore();
  services.files.downloadFile.mockImplementation(async () => {
    await store.dispatch(signOut());
    return { status: 'written', file: {} };
  });

  await store.dispatch(updatePhotoCache());

  expect(services.files.deleteFile).toHaveBeenCalledWith(STORED_FILE);
});

test('keeps the photos of the newest messages, up to the limit', () => {
  const messages = Array.from({ length: 30 }, (_, position) =>
    buildMessage({
      id: `message-${position}`,
      position,
      photoIds: [...'abc'].map(suffix => `${position}${suffix}`),
    })
  );
  const expectedIds = messages.slice(-20).flatMap(message => message.photoIds);

  const photoIds = selectCachedPhotoIds(createThreadStore(messages).store.getState());

  expect(new Set(photoIds)).toEqual(new Set(expectedIds));
});
