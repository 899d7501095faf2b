import { expect, test } from './support';
import {
  askThroughApi,
  listMessages,
  longPress,
  openConversation,
  sendMessage,
  startChat,
  waitForAnswer,
  waitForStreamedText,
} from './support/chat';
import { updateDevice } from './support/device';

const QUESTION = 'Tell me a story';
const SLOW_STREAM = { tokenIntervalMs: 40 };
const LONG_RUNNING_STREAM = { tokenIntervalMs: 400 };
const INSTANT_STREAM = { tokenIntervalMs: 0 };

test('an answer streams, is charged once and is there after a restart', async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('ask-input').fill(QUESTION);
  await page.getByTestId('ask-send').click();
  await waitForStreamedText(page);
  await waitForAnswer(page);
  const answerText = await page.getByTestId('answer').innerText();

  await app.open();

  await expect(page.getByTestId('quota-message')).toContainText('29');
  await openConversation(page, QUESTION);
  await expect(page.getByTestId('answer')).toHaveText(answerText, { useInnerText: true });
});

test('Stop followed at once by Send keeps the partial answer and the order', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn();
  await backend.setFaults(LONG_RUNNING_STREAM);
  await startChat(page, QUESTION);
  await waitForStreamedText(page);
  await backend.setFaults(INSTANT_STREAM);
  await page.getByTestId('composer-input').fill('Go on');

  await page.getByTestId('composer-stop').click();
  await page.getByTestId('composer-send').click();

  await expect(page.getByTestId('answer')).toHaveCount(2);
  expect(await listMessages(backend, account)).toMatchObject([
    { content: QUESTION },
    { status: 'stopped', content: expect.stringMatching(/\w/) },
    { content: 'Go on' },
    { status: 'done' },
  ]);
});

test('Retry replaces an answer that the provider failed', async ({ app, backend, page }) => {
  await app.signIn();
  await backend.setFaults({ ...INSTANT_STREAM, failureMode: 'error' });
  await startChat(page, QUESTION);
  await expect(page.getByTestId('answer-failure')).toContainText("You weren't charged");
  await backend.setFaults(INSTANT_STREAM);

  await page.getByTestId('answer-failure-action').click();

  await waitForAnswer(page);
  await expect(page.getByTestId('answer')).toHaveCount(1);
  await expect(page.getByTestId('answer-failure')).toBeHidden();
});

test('an answer continues after a restart', async ({ app, backend, page }) => {
  await app.signIn();
  await backend.setFaults(LONG_RUNNING_STREAM);
  await startChat(page, QUESTION);
  await waitForStreamedText(page);
  const textBeforeRestart = (await page.getByTestId('answer-streaming').innerText()).slice(0, -2);

  await app.open();
  await openConversation(page, QUESTION);

  const answer = page.getByTestId('answer-streaming');
  await expect(answer).toContainText(textBeforeRestart, { useInnerText: true });
  await expect(answer).not.toHaveText(await answer.innerText(), { useInnerText: true });
  await page.getByTestId('composer-stop').click();
});

test('an answer continues after network loss with no text missing or repeated', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn();
  await backend.setFaults(SLOW_STREAM);
  await startChat(page, QUESTION);
  await waitForStreamedText(page);
  await updateDevice(page, { isOffline: true });
  await expect(page.getByTestId('answer-status')).toContainText('back online');
  const answer = page.getByTestId('answer-streaming');
  const offlineLength = (await answer.innerText()).length;

  await updateDevice(page, { isOffline: false });

  await expect
    .poll(async () => (await answer.innerText()).length, { intervals: [50] })
    .toBeGreaterThan(offlineLength);
  const resumedText = (await answer.innerText()).replace('●', '').trim();
  await waitForAnswer(page);
  await expect(page.getByTestId('answer')).toContainText(resumedText, { useInnerText: true });
});

test('acceptance check 8: offline, Send is disabled and the banner is visible', async ({
  app,
  page,
}) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await updateDevice(page, { isOffline: true });

  await page.getByTestId('composer-input').fill('Hello');

  await expect(page.getByTestId('composer-send')).toBeDisabled();
  await expect(page.getByTestId('chat-screen').getByTestId('offline-banner')).toHaveText(
    "You're offline"
  );
});

test('Retry of a message whose response was lost does not duplicate it', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn();
  await backend.setFaults(INSTANT_STREAM);
  await page.route('**/chat', route => route.fetch().then(() => route.abort()), { times: 1 });
  // Loading the thread would show that the message was stored, and withdraw Retry.
  await page.route('**/conversations/*/messages*', route => route.fulfill({ status: 500 }));
  await startChat(page, QUESTION);

  await page.getByTestId('send-retry').click();

  await waitForAnswer(page);
  await expect(page.getByTestId('question')).toHaveCount(1);
  expect(await listMessages(backend, account)).toHaveLength(2);
});

test('editing the last question replaces it and its answer', async ({ app, backend, page }) => {
  const account = await app.signIn();
  await backend.setFaults(INSTANT_STREAM);
  await startChat(page, QUESTION);
  await waitForAnswer(page);

  await longPress(page.getByTestId('question'));
  await page.getByTestId('action-edit').click();
  await page.getByTestId('edit-composer').waitFor();
  await sendMessage(page, 'Compare tea and coffee');

  await expect(page.getByTestId('answer').getByRole('table')).toBeVisible();
  await expect(page.getByTestId('question')).toHaveText(['Compare tea and coffee']);
  expect(await listMessages(backend, account)).toHaveLength(2);
});

test('a long thread opens at its end, pages back, and scrolls a new question to the top', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn({ isPro: true });
  await backend.setFaults(INSTANT_STREAM);
  const questions = Array.from({ length: 18 }, (_, index) => `Plan trip ${index + 1}.`);
  await askThroughApi(page, backend, account, questions);
  const getQuestion = (text: string) => page.getByTestId('question').filter({ hasText: text });

  await openConversation(page, 'Plan trip 1.');
  await expect(page.getByTestId('answer-copy')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getQuestion('Plan trip 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await sendMessage(page, 'Compare tea and coffee');
  await expect
    .poll(async () => (await getQuestion('Compare tea').boundingBox())?.y)
    .toBeLessThan(100);
  await expect(getQuestion('Compare tea')).toBeInViewport();
});
