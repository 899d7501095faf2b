import { expect, test } from './support';
import { listDeviceLog, stopFromNotification, updateDevice } from './support/device';
import { recordScreen } from './support/recorder';

test.beforeEach(async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('tool-recorder').click();
});

test('acceptance check 12: a recording appears in the gallery and in the Library', async ({
  app,
  page,
}) => {
  await expect(page.getByRole('switch', { name: 'Microphone' })).toBeChecked();

  await recordScreen(page, 10);
  await page.getByRole('button', { name: 'Stop' }).click();

  await expect(page.getByTestId('toast')).toContainText('Saved to your gallery and Library');
  expect(await listDeviceLog(page, 'gallery')).toMatchObject([{ mimeType: 'video/mp4' }]);

  await app.open();
  await page.getByTestId('tab-Library').click();
  await page.getByTestId('filter-recording').click();
  await page.getByTestId('library-grid').getByTestId('tile-recording').click();
  const video = page.getByTestId('viewer-video').locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.5);

  const audioDurationSec = await video.evaluate(async (element: HTMLVideoElement) => {
    const clip = await (await fetch(element.src)).arrayBuffer();
    return (await new AudioContext().decodeAudioData(clip)).duration;
  });
  expect(audioDurationSec).toBeGreaterThan(9);
});

test('declined consent returns to idle', async ({ page }) => {
  await updateDevice(page, { captureConsent: 'decline' });

  await page.getByRole('button', { name: 'Start' }).click();

  await expect(page.getByTestId('recorder-idle')).toBeVisible();
  await expect(page.getByTestId('recorder-error')).toBeHidden();
});

test('Stop from the notification saves the clip while offline on another screen', async ({
  page,
}) => {
  await updateDevice(page, { isOffline: true });
  await recordScreen(page);
  await page.getByTestId('header-back').click();

  await stopFromNotification(page);
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByTestId('media-share').click();

  await expect.poll(() => listDeviceLog(page, 'share')).toMatchObject([{ mimeType: 'video/mp4' }]);
});

test('sign-out warns about a recording that the gallery refused', async ({ app, page }) => {
  await updateDevice(page, { gallery: 'blocked' });
  await recordScreen(page);
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('Saved to your Library only')).toBeVisible();

  await app.open();
  await page.getByTestId('tab-Settings').click();
  await page.getByTestId('settings-sign-out').click();

  await expect(page.getByText(/recordings/)).toBeVisible();
});

test('a restart during a recording says that it was interrupted', async ({ app, page }) => {
  await recordScreen(page);

  await app.open();

  await expect(page.getByText('The recording was interrupted')).toBeVisible();
});
