import { randomUUID } from 'node:crypto';

import { expect, test } from './support';

test('shows cached data while the server is unreachable, and recovers', async ({
  app,
  page,
  backend,
}) => {
  const { user } = await app.signIn({ usage: { image: 1 } });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(user.id);
  await page.route(`${backend.apiUrl}/**`, route => route.abort());

  await app.open();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByTestId('quota-image')).toHaveText('4');
  await page.unrouteAll();

  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test("receives another device's change over the socket while a job runs", async ({
  app,
  page,
  backend,
}) => {
  await backend.setFaults({ delayMs: 15_000, path: '/videos' });
  const account = await backend.createAccount({ isPro: true });
  const submitVideo = (prompt: string) =>
    backend.callApi(account, 'POST', '/jobs', {
      id: randomUUID(),
      type: 'video',
      input: { prompt, durationSec: 5, aspectRatio: '16:9' },
    });
  await submitVideo('waves at dawn');
  await app.open({ token: account.token });
  await expect(page.getByTestId('active-jobs')).toContainText('waves at dawn');

  await submitVideo('snow on pines');

  await expect(page.getByTestId('active-jobs')).toContainText('snow on pines');
});
