import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Backend, expect, test } from './support';

/** Submits a new address on Welcome, and returns the code that was mailed to it. */
async function requestCode(page: Page, backend: Backend): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  const [mail] = await backend.listMail(email);
  return String(/\d{6}/.exec(mail.text));
}

test('a new user goes from first launch to a streamed answer', async ({ app, page, backend }) => {
  await app.open();
  await page.getByRole('button', { name: 'Continue' }).click();
  const code = await requestCode(page, backend);
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByText('Nothing yet — start with a tool')).toBeVisible();

  await page.getByLabel('Ask anything').fill('Why is the sky blue?');
  await page.getByLabel('Ask anything').press('Enter');
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await expect(page.getByTestId('answer')).toContainText('sky blue');
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('quota-message')).toHaveText('29');
});

test('the right code works after a wrong one', async ({ app, page, backend }) => {
  await app.open({ language: 'en' });
  const code = await requestCode(page, backend);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await page.getByLabel('6-digit code').pressSequentially(code);

  await expect(page.getByTestId('home-screen')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ app, page }) => {
    await app.open({ language: 'en' });

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();

    await expect(page.getByTestId('quota-card')).toBeVisible();
  });
}
