import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { expectAccessible } from './support/accessibility';
import { openConversation } from './support/chat';

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function pressControl(page: Page, testId: string): Promise<void> {
  return page.getByTestId(testId).filter({ visible: true }).last().click();
}

/** Opens a screen with the control `controlId`, checks it once `contentId` shows, and goes back. */
async function checkPushedScreen(page: Page, controlId: string, contentId: string): Promise<void> {
  await pressControl(page, controlId);
  await expectAccessible(page, contentId);
  await pressControl(page, 'header-back');
}

test('the first-launch screens are accessible', async ({ app, page }) => {
  await app.open();
  await expectAccessible(page, 'language-screen');
  await pressControl(page, 'language-continue');
  await expectAccessible(page, 'welcome-screen');
  await page.getByTestId('email-input').fill('accessibility@example.com');
  await pressControl(page, 'send-code');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expectAccessible(page, 'code-screen');
});

test('the tool and account screens are accessible', async ({ app, page }) => {
  await app.signIn();
  await checkPushedScreen(page, 'tool-recorder', 'recorder-start');
  await checkPushedScreen(page, 'tool-transcribe', 'transcribe-record');
  await pressControl(page, 'tool-characters');
  await expectAccessible(page, 'character-card');
  await checkPushedScreen(page, 'character-create', 'character-name');
  await pressControl(page, 'header-back');
  await pressControl(page, 'tab-Create');
  await expectAccessible(page, 'create-prompt');
  await pressControl(page, 'tab-Settings');
  await expectAccessible(page, 'settings-theme');
  await checkPushedScreen(page, 'settings-privacy', 'privacy-screen');
  await pressControl(page, 'tab-Home');
  await pressControl(page, 'home-get-pro');
  await expectAccessible(page, 'plan-year');
});

test('the screens that show content are accessible', async ({ app, page }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await expectAccessible(page, 'home-recent');
  await checkPushedScreen(page, 'tool-pdf', 'document-more');
  await pressControl(page, 'tab-Library');
  await expectAccessible(page, 'library-grid');
  await checkPushedScreen(page, 'tile-song', 'song-waveform');
  await checkPushedScreen(page, 'tile-transcript', 'segment');
  await pressControl(page, 'tab-ChatList');
  await expectAccessible(page, 'conversation-row');
  await openConversation(page, 'Python');
  await expectAccessible(page, 'answer-copy');
  await pressControl(page, 'header-back');
  await pressControl(page, 'tab-Home');
  await pressControl(page, 'home-search');
  await page.getByTestId('search-input').fill('water');
  await expectAccessible(page, 'search-group-document');
});

test('focus moves into a sheet and a dialog', async ({ app, page }) => {
  await app.signIn();
  await pressControl(page, 'tab-Settings');

  for (const controlId of ['settings-theme', 'settings-sign-out']) {
    await pressControl(page, controlId);
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
