import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildJob,
  buildMediaItem,
  createTestStore,
  pressByTestId,
  renderScreen,
} from '../../test';
import { recordingAdded } from '../state';
import { MediaViewerScreen } from './MediaViewerScreen';

const FRESH_URL = 'https://files.octavo.test/fresh';
const SONG = buildMediaItem({
  type: 'song',
  title: 'AC/DC: live?',
  mimeType: 'audio/mpeg',
  thumbnailUrl: null,
  durationSec: 60,
});

async function renderViewer(item = buildMediaItem(), { isGalleryBlocked = false, jobs = [] } = {}) {
  const testStore = createTestStore({ data: { media: [item], jobs } });
  testStore.server.respond('GET /media/media-1', { ...item, remoteUrl: FRESH_URL });
  if (isGalleryBlocked)
    jest.mocked(testStore.services.permissions.check).mockResolvedValue('blocked');
  const view = renderScreen(MediaViewerScreen, { testStore, params: { mediaId: item.id } });
  await act(async () => {});
  return view;
}

const failImageLoad = () => act(async () => fireEvent(screen.getByTestId('viewer-image'), 'error'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Share downloads from a fresh URL under a safe file name', async () => {
  const { services } = await renderViewer(SONG);

  await pressByTestId('media-share');

  await waitFor(() => expect(services.share.shareFile).toHaveBeenCalled());
  expect(services.files.downloadFile).toHaveBeenCalledWith(FRESH_URL, {
    name: 'AC DC live.mp3',
    mimeType: 'audio/mpeg',
  });
});

test('a denied gallery permission hides Save and keeps Share', async () => {
  await renderViewer(buildMediaItem(), { isGalleryBlocked: true });

  expect(screen.queryByTestId('media-save')).toBeNull();
  expect(screen.getByTestId('media-share')).toBeEnabled();
});

test('a song is saved as a file, without the gallery permission', async () => {
  const { services } = await renderViewer(SONG, { isGalleryBlocked: true });

  await pressByTestId('media-save');

  await waitFor(() => expect(services.files.exportFile).toHaveBeenCalled());
});

test('a full device is reported when saving', async () => {
  const { services } = await renderViewer();
  jest.mocked(services.files.downloadFile).mockResolvedValue({ status: 'storageFull' });

  await pressByTestId('media-save');

  expect(await screen.findByText('Not enough space on this device')).toBeOnTheScreen();
});

test('an expired image URL is replaced without an error', async () => {
  await renderViewer();

  await failImageLoad();

  await waitFor(() => expect(screen.getByTestId('viewer-image').props.source.uri).toBe(FRESH_URL));
  expect(screen.queryByTestId('media-load-error')).toBeNull();
});

test('an image that also fails from a fresh URL offers Retry instead of looping', async () => {
  const { server } = await renderViewer();
  await failImageLoad();

  await failImageLoad();

  expect(screen.getByTestId('media-load-error')).toBeOnTheScreen();
  expect(server.getRequests('GET /media/media-1')).toHaveLength(1);
});

test('a song with an expired URL plays from the fresh one', async () => {
  const { services } = await renderViewer(SONG);
  jest.mocked(services.audioPlayer.play).mockResolvedValueOnce(null);

  await pressByTestId('song-toggle');

  await waitFor(() =>
    expect(services.audioPlayer.play).toHaveBeenLastCalledWith(FRESH_URL, expect.anything())
  );
});

test('a failed delete keeps the item and reports the failure', async () => {
  const { server } = await renderViewer();
  server.respond('DELETE /media/media-1', buildErrorResponse(500, 'internal_error'));
  await pressByTestId('media-delete');

  await pressByTestId('dialog-confirm');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByTestId('viewer-image')).toBeOnTheScreen();
});

test('Remix opens Create with the prompt, shape and style', async () => {
  const { getCurrentRoute } = await renderViewer(
    buildMediaItem({ aspectRatio: '4:3', style: 'neon' })
  );

  await pressByTestId('next-remix');

  expect(getCurrentRoute()?.params).toMatchObject({
    screen: 'Create',
    params: { prompt: 'red kite over hills', aspectRatio: '4:3', style: 'neon' },
  });
});

test('Remix of a photo edit keeps the original photo', async () => {
  const job = buildJob({ type: 'image_edit', input: { ...buildJob().input, photoId: 'photo-1' } });
  const { getCurrentRoute } = await renderViewer(buildMediaItem(), { jobs: [job] });

  await pressByTestId('next-remix');

  expect(getCurrentRoute()?.params).toMatchObject({ params: { sourcePhotoId: 'photo-1' } });
});

test('Use as character avatar opens the editor with the image', async () => {
  const { getCurrentRoute } = await renderViewer();
  await pressByTestId('media-menu');

  await pressByTestId('next-avatar');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'CharacterEditor',
      params: { avatarMediaId: 'media-1' },
    })
  );
});

test.each([
  [true, 1],
  [false, 0],
])('a recording with hasAudio %s has %i Transcribe actions', async (hasAudio, expectedCount) => {
  const testStore = createTestStore();
  const file = { path: 'recordings/1.mp4', name: '1.mp4', mimeType: 'video/mp4', sizeBytes: 2048 };
  testStore.store.dispatch(
    recordingAdded({
      id: 'recording-1',
      type: 'recording',
      createdAt: '2027-01-05T09:12:00Z',
      durationSec: 10,
      hasAudio,
      isInGallery: true,
      file,
      thumbnail: null,
    })
  );

  renderScreen(MediaViewerScreen, { testStore, params: { mediaId: 'recording-1' } });
  await act(async () => {});

  expect(screen.queryAllByText('Transcribe')).toHaveLength(expectedCount);
});
