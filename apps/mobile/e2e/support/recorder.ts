import { expect, type Page } from '@playwright/test';

const COUNTDOWN_TIMEOUT_MS = 15_000;

/** Presses Start on the Recorder screen, and returns once `durationSec` has been recorded. */
export async function recordScreen(page: Page, durationSec = 1): Promise<void> {
  await page.getByTestId('recorder-start').click();
  await expect(page.getByTestId('recorder-recording')).toBeVisible({
    timeout: COUNTDOWN_TIMEOUT_MS,
  });
  // The length of the clip is what is being set up here.
  await page.waitForTimeout(durationSec * 1000);
}
