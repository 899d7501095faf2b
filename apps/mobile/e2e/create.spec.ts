import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { fillPrompt, listJobs, pickSourcePhoto, submitPrompt } from './support/generation';

const PROMPT = 'red kite over hills';

/** Resolves to the decoded width divided by the height of the viewer's image. */
async function measureViewerImage(page: Page): Promise<number> {
  return page
    .getByTestId('media-viewer-screen')
    .getByAltText(/./)
    .last()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return image.naturalWidth / image.naturalHeight;
    });
}

test('acceptance check 1: a new account has an empty Library', async ({ app, page }) => {
  await app.signIn();

  await page.getByTestId('tab-Library').click();

  await expect(page.getByTestId('library-empty')).toBeVisible();
  await expect(page.getByTestId(/^tile-/)).toHaveCount(0);
});

test('acceptance check 2: a prompt becomes a square image and leaves 4', async ({
  app,
  backend,
  page,
}) => {
  await backend.setFaults({ delayMs: 1500 });
  await app.signIn();

  await submitPrompt(page, PROMPT);

  await expect(page.getByTestId('job-status')).toContainText('Making your image');
  expect(await measureViewerImage(page)).toBe(1);
  await page.getByTestId('header-back').click();
  await expect(page.getByText('4 of 5 images left today')).toBeVisible();
});

test('acceptance check 3: at the limit the Paywall opens and no job is created', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn({ usage: { image: 5 } });

  await submitPrompt(page, PROMPT);

  await expect(page.getByTestId('paywall-screen')).toBeVisible();
  expect(await listJobs(backend, account)).toEqual([]);
});

test('acceptance check 4: a running job survives a restart and completes', async ({
  app,
  backend,
  page,
}) => {
  await backend.setFaults({ delayMs: 60_000 });
  await app.signIn({ isPro: true });
  await submitPrompt(page, PROMPT, 'video');
  await expect(page.getByTestId('job-status')).toBeVisible();

  await app.open();

  await expect(page.getByTestId('active-jobs')).toContainText(PROMPT);
  await backend.setFaults({});
  await expect(page.getByTestId('toast')).toContainText(`Ready: ${PROMPT}`);
  await expect(page.getByTestId('tile-video')).toBeVisible();
});

test('a refused prompt is kept and costs nothing', async ({ app, backend, page }) => {
  await backend.setFaults({ failureMode: 'refusal' });
  await app.signIn();

  await submitPrompt(page, PROMPT);

  await expect(page.getByText("This request can't be generated")).toBeVisible();
  await expect(page.getByTestId('create-prompt')).toHaveValue(PROMPT);
  await expect(page.getByText('5 of 5 images left today')).toBeVisible();
});

test('Cancel returns to the form and refunds the video', async ({ app, backend, page }) => {
  await backend.setFaults({ delayMs: 60_000 });
  const account = await app.signIn({ isPro: true });
  await submitPrompt(page, PROMPT, 'video');

  await page.getByTestId('progress-cancel').click();

  await expect(page.getByText('10 of 10 videos left today')).toBeVisible();
  expect(await listJobs(backend, account)).toMatchObject([{ status: 'canceled' }]);
});

test('Retry after a provider error charges only the new job', async ({ app, backend, page }) => {
  await backend.setFaults({ failureMode: 'error' });
  await app.signIn();
  await submitPrompt(page, PROMPT);
  await expect(page.getByTestId('progress-retry')).toBeVisible();
  await backend.setFaults({});

  await page.getByTestId('progress-retry').click();

  await page.getByTestId('media-viewer-screen').getByTestId('header-back').click();
  await expect(page.getByText('4 of 5 images left today')).toBeVisible();
});

test('a double tap creates one job', async ({ app, backend, page }) => {
  const account = await app.signIn();
  await fillPrompt(page, PROMPT);

  await page.getByTestId('generate').dblclick();

  await expect(page.getByTestId('media-viewer-screen')).toBeVisible();
  expect(await listJobs(backend, account)).toHaveLength(1);
});

test('a picked photo is edited in its own shape', async ({ app, page }) => {
  await app.signIn();
  await fillPrompt(page, 'make it snow');
  await pickSourcePhoto(
    page,
    await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 400 } })
  );
  await expect(page.getByTestId('source-image')).toBeVisible();

  await page.getByTestId('generate').click();

  expect(await measureViewerImage(page)).toBe(3 / 4);
});

test('a draft survives a restart', async ({ app, page }) => {
  await app.signIn();
  await fillPrompt(page, PROMPT, 'music');
  await page.waitForFunction(prompt => JSON.stringify(localStorage).includes(prompt), PROMPT);

  await app.open();

  await page.getByTestId('tab-Create').click();
  await expect(page.getByTestId('create-prompt')).toHaveValue(PROMPT);
});
