import { expect, test } from './support';

test('acceptance check 11: Restore makes the account Pro and unlocks Video', async ({
  app,
  page,
  backend,
}) => {
  const account = await app.signIn();
  await expect(page.getByTestId('tool-video')).toContainText('Pro');

  await page.getByRole('button', { name: 'Get Pro' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByTestId('quota-video')).toHaveText('10');
  expect(await backend.callApi(account, 'GET', '/sync')).toMatchObject({ user: { isPro: true } });
  await page.getByTestId('tool-video').click();
  await page.getByTestId('create-prompt').fill('waves at dawn');
  await expect(page.getByTestId('generate')).toBeEnabled();
});

test('a purchase at a limit returns to the intact prompt', async ({ app, page }) => {
  await app.signIn({ usage: { image: 5 } });
  await page.getByTestId('tool-image').click();
  await page.getByTestId('create-prompt').fill('red kite over hills');
  await page.getByTestId('generate').click();
  await expect(page.getByText("You've used today's free images.")).toBeVisible();

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByTestId('paywall-screen')).toBeHidden();
  await expect(page.getByTestId('create-prompt')).toHaveValue('red kite over hills');
  await expect(page.getByTestId('create-quota')).toContainText('95');
});

for (const [billingOutcome, message] of [
  ['cancel', 'Purchase canceled'],
  ['failure', "The purchase didn't go through"],
] as const) {
  test(`a purchase that ends in ${billingOutcome} leaves the account free`, async ({
    app,
    page,
    backend,
  }) => {
    const account = await app.signIn();
    await page.getByRole('button', { name: 'Get Pro' }).click();
    await page.evaluate(update => window.octavoDev.updateControls(update), { billingOutcome });

    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByText(message)).toBeVisible();
    expect(await backend.callApi(account, 'GET', '/sync')).toMatchObject({
      user: { isPro: false },
    });
  });
}
