import type { Page } from '@playwright/test';

import type { BillingOutcome } from '../../dev/fakeBilling';
import { expect, test } from '../support';

function setBillingOutcome(page: Page, billingOutcome: BillingOutcome) {
  return page.evaluate(update => window.octavoDev.updateControls(update), { billingOutcome });
}

test('sign-in', async ({ app, page, capture, language }) => {
  await app.open();
  if (!language) {
    await expect(page.getByTestId('language-screen')).toBeVisible();
    await capture('first-launch');
    await page.getByTestId('language-continue').click();
  }
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await capture('welcome');
  await page.getByTestId('send-code').click();
  await capture('welcome-invalid');
  await page.getByTestId('email-input').fill('ada@example.com');
  await page.getByTestId('send-code').click();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByTestId('code-input').fill('123');
  await capture('code');
  await page.getByTestId('code-input').fill('123456');
  await expect(page.getByTestId('code-error')).toBeVisible();
  await capture('code-wrong');
});

test('free account', async ({ app, page, capture }) => {
  await app.signIn({ usage: { message: 6, image: 1, song: 1 } });
  await expect(page.getByTestId('home-empty')).toBeVisible();
  await capture('home-empty');
  await page.evaluate(() => window.octavoDev.updateControls({ isOffline: true }));
  await capture('home-offline');
  await page.evaluate(() => window.octavoDev.updateControls({ isOffline: false }));

  await page.getByTestId('tab-Settings').click();
  await capture('settings');
  await page.getByTestId('settings-theme').click();
  await capture('theme');
  await page.getByTestId('sheet-close').click();
  for (const name of ['language', 'instructions', 'privacy']) {
    await page.getByTestId(`settings-${name}`).click();
    await capture(name);
    await page.getByTestId('header-back').click();
  }
  await page.getByTestId('settings-sign-out').click();
  await capture('sign-out');
});

test('paywall', async ({ app, page, capture }) => {
  await app.signIn();
  await expect(page.getByTestId('home-get-pro')).toBeVisible();
  await setBillingOutcome(page, 'unavailable');
  await page.getByTestId('home-get-pro').click();
  await expect(page.getByTestId('store-unavailable')).toBeVisible();
  await capture('paywall-unavailable');
  await setBillingOutcome(page, 'success');
  await page.getByTestId('store-unavailable-action').click();
  await expect(page.getByTestId('plan-year')).toBeVisible();
  await capture('paywall');
  for (const outcome of ['cancel', 'failure', 'pending'] as const) {
    await setBillingOutcome(page, outcome);
    await page.getByTestId('paywall-continue').click();
    await expect(page.getByTestId('purchase-notice')).toBeVisible();
    await capture(`paywall-${outcome}`);
  }
  await setBillingOutcome(page, 'success');
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await capture('restored');
  await page.getByTestId('tab-Settings').click();
  await page.getByTestId('settings-delete').click();
  await capture('delete');
});

test('consent and limits', async ({ app, page, capture }) => {
  await app.signIn({ hasAiConsent: false, usage: { image: 5 } });
  await page.getByTestId('tool-image').click();
  await page.getByTestId('create-prompt').fill('red kite over hills');
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('consent-accept')).toBeVisible();
  await capture('consent');
  await page.getByTestId('consent-accept').click();
  await expect(page.getByTestId('plan-year')).toBeVisible();
  await capture('paywall-limit');

  await app.signIn({ isPro: true, usage: { image: 100 } });
  await page.getByTestId('tool-image').click();
  await page.getByTestId('create-prompt').fill('red kite over hills');
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('paywall-done')).toBeVisible();
  await capture('paywall-pro-limit');
});

test('seeded account', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await expect(page.getByTestId('home-recent')).toBeVisible();
  await capture('home');
  await page.getByTestId('home-recent').getByTestId('tile-image').first().click();
  await page.getByTestId('media-menu').click();
  await page.getByTestId('media-report').click();
  await page.getByTestId('report-inaccurate').click();
  await capture('report');
});

test('workbench', async ({ app, page, capture }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await app.open();
  await page.getByRole('button', { name: 'Pro, seeded' }).click();
  await expect(page.frameLocator('iframe').getByTestId('quota-card')).toBeVisible();
  await capture('workbench');
});
