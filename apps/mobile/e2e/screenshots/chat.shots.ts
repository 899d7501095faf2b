import type { Page, Route } from '@playwright/test';

import type { Message, MessagePage } from '../../src/api';
import { test } from '../support';
import {
  attachPhoto,
  getConversationRow,
  getDeleteButton,
  listConversations,
  longPress,
  openConversation,
  sendMessage,
  swipeRow,
  waitForAnswer,
  waitForStreamedText,
} from '../support/chat';
import { updateDevice } from '../support/device';

const MARKDOWN_SAMPLE = String.raw`# Heading
**Bold**, *italic*, ~~struck~~, ${'`code`'}, [a link](https://example.com), $3 or $8, $\frac{a}{b}+x_i^2$ and **注意：**正文.

> A quotation

1. First
   - Nested
- [x] Done
- [ ] Open

\[\int_0^1 x^2\,dx=\frac13\]

| Colour | Wavelength | Scattering |
| --- | --- | --: |
| Blue | 450 nm | 5.9× |

مرحبا بكم في **أوكتافو**.

- البند الأول`;

const MESSAGES_URL = '**/conversations/*/messages*';

/** Shows states that the stand-in's answers do not produce. */
async function overrideLastAnswer(page: Page, overrides: Partial<Message>): Promise<void> {
  await page.route(MESSAGES_URL, async route => {
    const response = await route.fetch();
    const messagePage: MessagePage = await response.json();
    const [answer, ...olderItems] = messagePage.items;
    await route.fulfill({
      response,
      json: { ...messagePage, items: [{ ...answer, ...overrides }, ...olderItems] },
    });
  });
}

test('Chat list', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tab-ChatList').click();
  await page.getByTestId('chat-list-empty').waitFor();
  await capture('list-empty');

  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('tab-ChatList').click();
  await swipeRow(page, getConversationRow(page, 'Dinner'));
  await capture('list');
  await getDeleteButton(page, 'Dinner').click();
  await capture('list-undo');
  await page.getByTestId('toast-action').click();
  await longPress(getConversationRow(page, 'Lisbon'));
  await capture('list-menu');
  await page.getByTestId('conversation-rename').click();
  await page.getByTestId('dialog-input').waitFor();
  await capture('list-rename');
});

test('a new chat', async ({ app, backend, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await page.getByTestId('suggestion').first().waitFor();
  await capture('empty');
  await backend.setFaults({ delayMs: 1500, tokenIntervalMs: 60 });
  await sendMessage(page, 'Count words in Python');
  await capture('pending');
  await waitForStreamedText(page);
  await page.getByTestId('code-block').waitFor();
  await capture('streaming');
  await page.getByTestId('composer-stop').click();
  await waitForAnswer(page);
  await capture('stopped');

  await backend.setFaults({ failureMode: 'error' });
  await sendMessage(page, 'Plan a weekend trip');
  await page.getByTestId('answer-failure').waitFor();
  await capture('failed');
  await page.route('**/chat', route => route.abort());
  await sendMessage(page, 'And on a budget?');
  await page.getByTestId('send-failure').waitFor();
  await updateDevice(page, { isOffline: true });
  await capture('offline');
});

test('the composer', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByTestId('tool-chat').click();
  await page.getByTestId('composer-attach').click();
  await capture('attach');
  await page.keyboard.press('Escape');
  await page.getByTestId('photo-gallery').waitFor({ state: 'hidden' });
  await attachPhoto(page);
  await page.getByTestId('composer-input').fill('A line of a long question\n'.repeat(12));
  await capture('photo-draft');
  await sendMessage(page, 'What is this?');
  await waitForAnswer(page);
  await page.getByTestId('composer-dictate').click();
  await page.getByTestId('dictation-bar').waitFor();
  await page.waitForTimeout(1500);
  await capture('dictation');
  await page.getByTestId('dictation-cancel').click();
  await updateDevice(page, { microphone: 'blocked' });
  await page.getByTestId('composer-dictate').click();
  await capture('microphone-denied');
});

test('loading a thread', async ({ app, page, capture }) => {
  const pendingRoute = new Promise<Route>(resolve => void page.route(MESSAGES_URL, resolve));
  await app.signIn({ isPro: true, isSeeded: true });
  await openConversation(page, 'Lisbon');
  await capture('loading');
  await (await pendingRoute).fulfill({ status: 500 });
  await page.getByTestId('error-state').waitFor();
  await capture('load-error');
});

test('messages', async ({ app, page, capture }) => {
  await overrideLastAnswer(page, { content: MARKDOWN_SAMPLE });
  await app.signIn({ isPro: true, isSeeded: true });
  await openConversation(page, 'Lisbon');
  await waitForAnswer(page);
  await capture('markdown');
  await page.getByTestId('answer-more').click();
  await capture('answer-menu');
  await page.getByTestId('action-select-text').click();
  await page.getByTestId('select-text-sheet').waitFor();
  await capture('select-text');
  await page.getByTestId('sheet-close').click();
  await longPress(page.getByTestId('question').filter({ hasText: 'Compare' }));
  await page.getByTestId('action-edit').click();
  await page.getByTestId('edit-composer').waitFor();
  await capture('editing');
  await page.getByTestId('chat-menu').click();
  await capture('chat-menu');
});

test('a PDF and a transcript', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await openConversation(page, 'Urban Trees');
  await waitForAnswer(page);
  await page.getByTestId('citation-chip').last().click();
  await page.getByTestId('passage-card').scrollIntoViewIfNeeded();
  await capture('document');

  await app.open();
  await page.getByTestId('tab-Library').click();
  await page.getByTestId('library-grid').getByTestId('tile-transcript').first().click();
  await page.getByTestId('transcript-ask').click();
  await capture('transcript-empty');
  await page.getByTestId('intent-key_points').click();
  await waitForAnswer(page);
  await capture('transcript');
});

test('a long summary', async ({ app, backend, page, capture }) => {
  const account = await app.signIn({ isPro: true, isSeeded: true });
  const conversation = (await listConversations(backend, account)).find(
    ({ documentId }) => documentId
  );
  const events = [
    {
      type: 'start',
      messageId: 'summary',
      position: 3,
      replacesId: null,
      question: null,
      conversation,
    },
    { type: 'progress', completedCount: 3, totalCount: 8 },
  ];
  const body = events.map(event => `data: ${JSON.stringify(event)}\n\n`).join('');
  await page.route('**/messages/summary/stream*', route => route.fulfill({ body }));
  await overrideLastAnswer(page, { id: 'summary', status: 'streaming', content: '' });
  await openConversation(page, 'Urban Trees');
  await page.getByTestId('summary-progress').waitFor();
  await capture('summary-progress');
});

test('a sampled answer', async ({ app, page, capture }) => {
  await overrideLastAnswer(page, { isSampled: true });
  await app.signIn({ isPro: true, isSeeded: true });
  await openConversation(page, 'Urban Trees');
  await waitForAnswer(page);
  await capture('sampled');
});
