import { expect, test } from '../support';
import { updateDevice } from '../support/device';
import { fillPrompt, pickSourcePhoto, runJob, submitPrompt } from '../support/generation';

const PROMPT = 'A red kite over rolling hills at sunset';

test('forms', async ({ app, backend, page, capture }) => {
  await app.signIn();
  await submitPrompt(page, '');
  await capture('required');
  await fillPrompt(page, PROMPT);
  await capture('image');
  await page.getByTestId('add-source').click();
  await capture('photo-source');
  await page.getByTestId('sheet-close').click();
  await pickSourcePhoto(page, Buffer.from('not a picture'));
  await page.getByTestId('photo-error').waitFor();
  await capture('photo-error');
  await pickSourcePhoto(page, await page.screenshot());
  await page.getByTestId('source-image').waitFor();
  await backend.setFaults({ failureMode: 'refusal' });
  await page.getByTestId('generate').click();
  await page.getByTestId('create-error').waitFor();
  await capture('edit-refused');
  await fillPrompt(page, '', 'video');
  await capture('video-locked');
  await fillPrompt(page, 'A summer road trip anthem with a big chorus', 'music');
  await page.getByTestId('genre-pop').click();
  await capture('music');
  await page.getByTestId('add-lyrics').click();
  await updateDevice(page, { isOffline: true });
  await capture('lyrics-offline');
});

test('jobs', async ({ app, backend, page, capture }) => {
  const account = await app.signIn({ isPro: true });
  await page.getByTestId('jobs-button').click();
  await capture('jobs-empty');
  await page.getByTestId('sheet-close').click();
  await runJob(backend, account, 'image', { prompt: PROMPT, aspectRatio: '1:1' });
  await backend.setFaults({ failureMode: 'error' });
  await submitPrompt(page, 'Paper boat in the rain');
  await page.getByTestId('progress-retry').waitFor();
  await capture('job-failed');
  await page.getByTestId('progress-back').click();

  await backend.setFaults({ delayMs: 40_000 });
  await fillPrompt(page, 'Waves on a black beach at dawn', 'video');
  await page.getByTestId('shape-9:16').click();
  await page.getByTestId('generate').click();
  const progressScreen = page.getByTestId('job-progress-screen');
  await expect(progressScreen.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await capture('job-running');
  await progressScreen.getByTestId('jobs-button').click();
  await capture('jobs-sheet');
  await page.getByTestId('sheet-close').click();
  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-Home').click();
  await capture('home-running');
  await page.getByTestId('tab-Library').click();
  await capture('library-running');
  await backend.setFaults({});
  await page.getByTestId('toast').waitFor();
  await capture('job-toast');
});
