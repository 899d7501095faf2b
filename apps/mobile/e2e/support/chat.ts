import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Conversation, Message } from '../../src/api';
import type { Account, Backend } from './backend';

const LONG_PRESS_MS = 700;

export async function sendMessage(page: Page, content: string): Promise<void> {
  await page.getByTestId('composer-input').filter({ visible: true }).fill(content);
  await page.getByTestId('composer-send').filter({ visible: true }).click();
}

/** Opens a new chat from Home and sends `content`. */
export async function startChat(page: Page, content: string): Promise<void> {
  await page.getByTestId('tool-chat').click();
  await sendMessage(page, content);
}

/** Resolves when the last answer has ended and shows its actions. */
export async function waitForAnswer(page: Page): Promise<void> {
  await page.getByTestId('answer-copy').waitFor();
}

export async function waitForStreamedText(page: Page): Promise<void> {
  await expect(page.getByTestId('answer-streaming')).toContainText(/\w+ \w+ \w+/);
}

export function getConversationRow(page: Page, title: string): Locator {
  return page.getByTestId('conversation-row').filter({ hasText: title });
}

export async function openConversation(page: Page, title: string): Promise<void> {
  await page.getByTestId('tab-ChatList').click();
  await getConversationRow(page, title).click();
}

export function longPress(target: Locator): Promise<void> {
  return target.click({ delay: LONG_PRESS_MS, position: { x: 12, y: 12 } });
}

/** Drags `row` towards the start side, which reveals its Delete button. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeRow requires a visible row');
  const isRtl = await row.evaluate(element => getComputedStyle(element).direction === 'rtl');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(isRtl ? x + 130 : x - 130, y, { steps: 12 });
  await page.mouse.up();
}

/** Sends `questions` from another device, each after the previous answer has ended. */
export async function askThroughApi(
  page: Page,
  backend: Backend,
  account: Account,
  questions: string[],
  conversationId: string = randomUUID()
): Promise<string> {
  for (const content of questions) {
    await page.request.post(`${backend.apiUrl}/chat`, {
      data: { conversationId, messageId: randomUUID(), content },
      headers: { Authorization: `Bearer ${account.token}` },
      failOnStatusCode: true,
    });
  }
  return conversationId;
}

export async function listConversations(
  backend: Backend,
  account: Account
): Promise<Conversation[]> {
  return (await backend.callApi<{ conversations: Conversation[] }>(account, 'GET', '/sync'))
    .conversations;
}

/** Returns the stored messages of the account's only conversation, oldest first. */
export async function listMessages(backend: Backend, account: Account): Promise<Message[]> {
  const [conversation] = await listConversations(backend, account);
  const path = `/conversations/${conversation?.id}/messages`;
  return (await backend.callApi<{ items: Message[] }>(account, 'GET', path)).items.reverse();
}

/** Attaches a screenshot of the page as a photo from the gallery. */
export async function attachPhoto(page: Page): Promise<void> {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 320, height: 420 } });
  await page.getByTestId('composer-attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('photo-gallery').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByTestId('photo-tile').waitFor();
}

/** The Delete button that swiping the row of `title` reveals. */
export function getDeleteButton(page: Page, title: string): Locator {
  const deleteButton = page.getByTestId('conversation-swipe-delete');
  const swipeable = page.locator('div').filter({ has: deleteButton, hasText: title }).last();
  return swipeable.locator(deleteButton);
}
