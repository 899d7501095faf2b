import { expect, Preview, test } from './support';
import {
  askThroughApi,
  getConversationRow,
  getDeleteButton,
  listConversations,
  longPress,
  openConversation,
  sendMessage,
  startChat,
  swipeRow,
  waitForAnswer,
} from './support/chat';

const TITLE = 'Plan a trip';

test.beforeEach(({ backend }) => backend.setFaults({ tokenIntervalMs: 0 }));

test('a swipe deletes a conversation unless Undo is pressed', async ({ app, backend, page }) => {
  const account = await app.signIn();
  await askThroughApi(page, backend, account, [TITLE]);
  await page.getByTestId('tab-ChatList').click();
  const row = getConversationRow(page, TITLE);
  async function deleteBySwipe() {
    await swipeRow(page, row);
    await getDeleteButton(page, TITLE).click();
    await expect(row).toBeHidden();
  }

  await deleteBySwipe();
  await page.getByTestId('toast-action').click();
  await expect(row).toBeVisible();

  await deleteBySwipe();
  await expect.poll(() => listConversations(backend, account)).toEqual([]);
});

test('two devices converge on messages and on a new title', async ({
  app,
  backend,
  browser,
  page,
}) => {
  const account = await app.signIn();
  await startChat(page, TITLE);
  await waitForAnswer(page);
  await page.getByTestId('header-back').click();

  const secondPage = await browser.newPage();
  await new Preview(secondPage, backend).open({ token: account.token });
  await openConversation(secondPage, TITLE);
  await sendMessage(secondPage, 'Make it cheaper');
  await expect(secondPage.getByTestId('answer')).toHaveCount(2);
  await secondPage.getByTestId('header-back').click();
  await longPress(getConversationRow(secondPage, TITLE));
  await secondPage.getByTestId('conversation-rename').click();
  await secondPage.getByTestId('dialog-input').fill('Lisbon');
  await secondPage.getByTestId('dialog-confirm').click();
  await expect(getConversationRow(secondPage, 'Lisbon')).toBeVisible();
  await secondPage.close();

  await openConversation(page, 'Lisbon');
  await expect(page.getByTestId('question').filter({ hasText: 'Make it cheaper' })).toBeVisible();
});
