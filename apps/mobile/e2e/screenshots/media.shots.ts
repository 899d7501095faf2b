import { test } from '../support';
import { updateDevice } from '../support/device';

test('empty Library', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tab-Library').click();
  await page.getByTestId('library-empty').waitFor();
  await capture('library-empty');
});

test('Library before the first sync', async ({ app, page, capture }) => {
  let releaseSync = () => {};
  const syncRelease = new Promise<void>(resolve => (releaseSync = resolve));
  await page.route('**/sync*', route => syncRelease.then(() => route.abort()));
  await app.signIn();
  await page.getByTestId('tab-Library').click();
  await capture('library-loading');
  releaseSync();
  await page.getByTestId('library-screen').getByTestId('error-state').waitFor();
  await capture('library-error');
});

test('Library and viewer', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('tab-Library').click();
  const openTile = (type: string) =>
    page.getByTestId('library-grid').getByTestId(`tile-${type}`).first().click();
  await page.getByTestId('library-grid').waitFor();
  await capture('library');

  await openTile('song');
  await page.getByTestId('song-waveform').click();
  await page.getByTestId('song-toggle').click();
  await capture('song');
  await page.getByTestId('header-back').click();

  await openTile('video');
  await capture('video');
  await page.getByTestId('header-back').click();

  await openTile('image');
  await capture('image');
  await page.getByTestId('media-menu').click();
  await capture('menu');
  await page.keyboard.press('Escape');
  await page.getByTestId('media-delete').click();
  await capture('delete');
  await page.getByTestId('dialog-cancel').click();
  await updateDevice(page, { gallery: 'blocked' });
  await page.getByTestId('media-save').click();
  await capture('gallery-denied');
  await updateDevice(page, { isOffline: true });
  await capture('offline');
  await page.getByTestId('next-animate').click();
  await capture('animate');
});

test('media load failure', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('tab-Library').click();
  const tile = page.getByTestId('library-grid').getByTestId('tile-image').first();
  await tile.waitFor();
  await page.route('**/*', route =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue()
  );
  await tile.click();
  await page.getByTestId('media-load-error').waitFor();
  await capture('load-failure');
});
