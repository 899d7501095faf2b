import type { Page } from '@playwright/test';

import { type Account, type Backend, expect, test } from './support';
import { updateDevice } from './support/device';

let account: Account;

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function expectRevokedToken(backend: Backend): Promise<void> {
  return expect(() =>
    expect(backend.callApi(account, 'GET', '/sync')).rejects.toThrow('401')
  ).toPass({ timeout: 20_000 });
}

test.beforeEach(async ({ app, page }) => {
  account = await app.signIn();
  await page.getByTestId('tab-Settings').click();
  await expect(page.getByText(account.user.email)).toBeVisible();
});

test('deletion needs the typed word, clears the device and revokes the token', async ({
  page,
  backend,
}) => {
  await expect.poll(() => readDeviceStorage(page)).toContain(account.user.id);
  await page.getByRole('button', { name: 'Delete my data and account' }).click();
  await page.getByTestId('dialog-input').fill('delete it');
  await expect(page.getByTestId('dialog-confirm')).toBeDisabled();

  await page.getByTestId('dialog-input').fill('DELETE');
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(account.user.id);
  expect(await readDeviceStorage(page)).not.toContain(account.token);
  await expect(backend.callApi(account, 'GET', '/sync')).rejects.toThrow('401');
});

test('sign-out returns to Welcome and revokes the token', async ({ page, backend }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await expectRevokedToken(backend);
});

test('an offline sign-out revokes the token after a restart', async ({ app, page, backend }) => {
  await updateDevice(page, { isOffline: true });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await app.open();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();

  await updateDevice(page, { isOffline: false });

  await expectRevokedToken(backend);
});

test('exports a ZIP file', async ({ page }) => {
  await page.getByRole('button', { name: 'Export my data' }).click();

  await expect(page.getByText('Your data has been saved')).toBeVisible();
  expect(await page.evaluate(() => window.octavoDev.getDeviceLog())).toMatchObject([
    { type: 'export', name: 'octavo-export.zip' },
  ]);
});

test('withdraws the AI consent', async ({ page, backend }) => {
  await page.getByRole('button', { name: 'Privacy' }).click();

  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await backend.callApi(account, 'GET', '/sync')).toMatchObject({
    user: { hasAiConsent: false },
  });
});

test('a right-to-left language restarts mirrored and signed in', async ({ page, backend }) => {
  await page.getByTestId('settings-language').click();
  await page.getByTestId('language-search').fill('arab');

  await page.getByRole('radio').click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const homeTabBox = await page.getByTestId('tab-Home').boundingBox();
  const settingsTabBox = await page.getByTestId('tab-Settings').boundingBox();
  expect(homeTabBox?.x).toBeGreaterThan(Number(settingsTabBox?.x));
  await expect
    .poll(() => backend.callApi(account, 'GET', '/sync'))
    .toMatchObject({ user: { locale: 'ar' } });
});
