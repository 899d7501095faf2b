import { expect, test } from './support';
import { updateDevice } from './support/device';

test.beforeEach(({ app }) => app.signIn({ isPro: true, isSeeded: true }));

test('a search result opens its PDF page', async ({ page }) => {
  await page.getByTestId('home-search').click();
  await page.getByTestId('search-input').fill('SERVICEBÉRRY');

  const result = page.getByTestId('search-result-document');
  await expect(result.getByTestId('search-highlight')).toHaveText('serviceberry');
  await result.click();

  await expect(page.getByTestId('page-position')).toHaveText('Page 3 of 6');
  await expect(page.getByRole('img', { name: 'Page 3' })).toBeVisible();
  await page.getByTestId('page-view-text').click();
  await expect(page.getByTestId('page-text')).toContainText('serviceberry');
});

test('a search result opens its message', async ({ page }) => {
  await page.getByTestId('tab-ChatList').click();
  await page.getByTestId('chat-list-search').click();
  await page.getByTestId('search-input').fill('newly planted tree need?');

  await page.getByTestId('search-result-conversation').last().click();

  await expect(page.getByTestId('question').filter({ hasText: 'How much water' })).toBeInViewport();
});

test('offline search finds cached titles', async ({ page }) => {
  await page.getByTestId('tab-Library').click();
  await expect(page.getByTestId('library-grid')).toBeVisible();
  await updateDevice(page, { isOffline: true });
  await page.getByTestId('library-search').click();

  await page.getByTestId('search-input').fill('urban');

  await expect(page.getByTestId('search-result-document')).toContainText('Urban Trees');
  await expect(page.getByTestId('search-titles-only')).toBeVisible();
});
