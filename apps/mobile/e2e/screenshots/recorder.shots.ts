import { expect, test } from '../support';
import { updateDevice } from '../support/device';
import { recordScreen } from '../support/recorder';

test('recorder', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tool-recorder').click();
  await capture('idle');

  await page.getByTestId('recorder-start').click();
  await capture('countdown');
  await page.getByTestId('recorder-cancel').click();

  await recordScreen(page, 2);
  await capture('recording');

  await updateDevice(page, { isStorageFull: true });
  await page.getByTestId('recorder-stop').click();
  await expect(page.getByTestId('recorder-save-failed')).toBeVisible();
  await capture('storage-full');

  await page.getByTestId('recorder-discard').click();
  await capture('discard');
  await page.getByTestId('dialog-cancel').click();

  await updateDevice(page, { isStorageFull: false });
  await page.getByTestId('recorder-retry').click();
  await expect(page.getByTestId('viewer-video')).toBeVisible();
  await capture('saved');

  await app.open();
  await page.getByTestId('tool-recorder').click();
  await capture('recent');
  await page.getByTestId('recent-recording').click();
  await expect(page.getByTestId('viewer-video')).toBeVisible();
  await capture('viewer');
  await page.getByTestId('header-back').last().click();

  await recordScreen(page);
  await updateDevice(page, { microphone: 'blocked' });
  await app.open();
  await page.getByTestId('tool-recorder').click();
  await capture('interrupted-microphone-denied');
});

test('recorder consent', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tool-recorder').click();
  // Leaves the browser's screen prompt unanswered.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'webdriver', { value: false });
    navigator.mediaDevices.getDisplayMedia = () => new Promise(() => {});
  });

  await page.getByTestId('recorder-start').click();
  await expect(page.getByTestId('recorder-consent')).toBeVisible();
  await capture('consent');
});

test('recorder saving', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tool-recorder').click();
  await recordScreen(page);
  // The simulated file system never finishes reading the clip.
  await page.evaluate(() => {
    Response.prototype.blob = () => new Promise(() => {});
  });

  await page.getByTestId('recorder-stop').click();
  await expect(page.getByTestId('recorder-saving')).toBeVisible();
  await capture('saving');
});
