import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { listDeviceLog } from './support/device';
import { listJobs, submitPrompt } from './support/generation';

const getVideoTime = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

test('an answer becomes an image, and the image a video that plays', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn({ isPro: true });
  await page.getByTestId('ask-input').fill('Describe a lighthouse');
  await page.getByTestId('ask-input').press('Enter');

  await page.getByTestId('answer-more').click();
  await page.getByText('Make an image').click();
  await expect(page.getByTestId('create-quota')).toContainText('Uses 1 image');
  await page.getByTestId('generate').click();
  await page.getByTestId('next-animate').click();
  await expect(page.getByTestId('create-quota')).toContainText('Uses 1 video');
  await page.getByTestId('generate').click();

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.2);
  const jobs = await listJobs(backend, account);
  const findJob = (type: string) => jobs.find(job => job.type === type);
  expect(findJob('video')?.input.sourceMediaId).toBe(findJob('image')?.resultId);
});

test('a song plays, and continues from a position tapped in its waveform', async ({
  app,
  page,
}) => {
  await app.signIn();
  await submitPrompt(page, 'A summer road trip anthem', 'music');
  await expect(page.getByTestId('lyrics')).toBeVisible();
  const waveform = page.getByTestId('song-waveform');

  await page.getByTestId('song-toggle').click();
  await expect(page.getByTestId('song-position')).toHaveText('0:01');
  await waveform.click();

  await expect
    .poll(async () => Number(await waveform.getAttribute('aria-valuenow')))
    .toBeGreaterThan(52);
});

test.describe('with an image in the viewer', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signIn();
    await submitPrompt(page, 'red kite');
    await expect(page.getByTestId('media-share')).toBeVisible();
  });

  test('Share sends the file', async ({ page }) => {
    await page.getByTestId('media-share').click();

    await expect
      .poll(() => listDeviceLog(page, 'share'))
      .toMatchObject([{ name: 'red kite.jpg', mimeType: 'image/jpeg' }]);
  });

  test('an edit to a remixed prompt survives a change of tabs', async ({ page }) => {
    await page.getByTestId('next-remix').click();
    await page.getByTestId('create-prompt').fill('blue kite');

    await page.getByTestId('tab-Library').click();
    await page.getByTestId('tab-Create').click();

    await expect(page.getByTestId('create-prompt')).toHaveValue('blue kite');
  });

  test('a double tap zooms in', async ({ page }) => {
    const content = page.getByTestId('zoom-content');

    await content.locator('..').dblclick({ delay: 30 });

    await expect.poll(async () => (await content.boundingBox())?.width).toBeGreaterThan(900);
  });

  test('Delete removes it from the Library and the Jobs sheet', async ({ page }) => {
    await page.getByTestId('media-delete').click();
    await page.getByTestId('dialog-confirm').click();

    await page.getByTestId('tab-Library').click();
    await expect(page.getByTestId('library-empty')).toBeVisible();
    await page.getByTestId('tab-Create').click();
    await page.getByTestId('create-screen').getByTestId('jobs-button').click();
    await expect(page.getByTestId('jobs-sheet')).toContainText('Things you start');
  });
});
