import { expect, test } from './support';
import { askThroughApi, attachPhoto, sendMessage, startChat, waitForAnswer } from './support/chat';
import { updateDevice } from './support/device';

test.beforeEach(({ backend }) => backend.setFaults({ tokenIntervalMs: 0 }));

test('an attached photo reaches the model and stays with its question', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await attachPhoto(page);

  await sendMessage(page, 'What is this?');

  await waitForAnswer(page);
  await expect(page.getByTestId('question-photo').getByRole('img')).toBeVisible();
  expect(JSON.stringify((await backend.listProviderRequests())[0])).toContain('image_url');
});

test('a sent photo shows offline after a restart', async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await attachPhoto(page);
  await sendMessage(page, 'What is this?');
  await waitForAnswer(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('photos/');
  await updateDevice(page, { isOffline: true });
  await app.open();

  await page.getByTestId('recent-conversation').click();

  const photo = page.getByTestId('question-photo').getByRole('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 320);
});

test('dictation appends editable text to the draft', async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await page.getByTestId('composer-input').fill('Note:');

  await page.getByTestId('composer-dictate').click();
  await expect(page.getByTestId('dictation-timer')).toHaveText('0:02');
  await page.getByTestId('dictation-done').click();

  await expect(page.getByTestId('composer-input')).toHaveValue(/^Note: \w+/);
});

test('Read aloud plays one segment after another', async ({ app, page }) => {
  await app.signIn();
  await startChat(page, 'Tell me a story');
  // A segment is requested when the one before it starts to play.
  const secondSegment = page.waitForRequest(request => request.postData() === '{"segmentIndex":1}');

  await page.getByTestId('answer-read-aloud').click();

  await secondSegment;
  await expect(page.getByTestId('answer-read-aloud')).toHaveAccessibleName('Stop');
});

test('a search result opens the thread at an old message', async ({ app, backend, page }) => {
  const account = await app.signIn({ isPro: true });
  const questions = Array.from({ length: 24 }, (_, index) =>
    index === 4 ? 'Quokka facts' : 'Plan a trip'
  );
  await askThroughApi(page, backend, account, questions);
  await page.getByTestId('home-search').click();
  await page.getByTestId('search-input').fill('quokka');

  await page.getByTestId('search-result-conversation').first().click();
  await expect(page.getByTestId('target-turn').getByTestId('question')).toBeInViewport();

  await page.getByTestId('scroll-to-end').click();
  await expect(page.getByTestId('answer-copy')).toBeInViewport();
});
