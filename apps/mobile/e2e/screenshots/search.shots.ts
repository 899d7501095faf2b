import { expect, test } from '../support';
import { updateDevice } from '../support/device';

test('search', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('home-search').click();
  await capture('idle');

  const input = page.getByTestId('search-input');
  await page.route(/query=loading/, () => undefined);
  await input.fill('loading');
  await capture('loading');

  await input.fill('water');
  await expect(page.getByTestId('search-group-document')).toBeVisible();
  await capture('results');
  await input.fill('over');
  await page.getByTestId('search-group-media').scrollIntoViewIfNeeded();
  await capture('results-media');

  await input.fill('zeppelin');
  await expect(page.getByTestId('search-empty')).toBeVisible();
  await capture('empty');

  await page.route(/query=tree/, route => route.fulfill({ status: 500 }));
  await input.fill('tree');
  await expect(page.getByTestId('error-state')).toBeVisible();
  await capture('error');

  await updateDevice(page, { isOffline: true });
  await capture('offline');
});
