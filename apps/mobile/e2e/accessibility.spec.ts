import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { expectAccessible, expectLegible } from './support/accessibility';
import { openConversation } from './support/chat';

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

type ScreenCheck = (page: Page, contentId: string) => Promise<void>;

function pressControl(page: Page, testId: string): Promise<void> {
  return page.getByTestId(testId).filter({ visible: true }).last().click();
}

/** Opens a screen with the control `controlId`, checks it once `contentId` shows, and goes back. */
async function checkPushedScreen(
  page: Page,
  checkScreen: ScreenCheck,
  controlId: string,
  contentId: string
): Promise<void> {
  await pressControl(page, controlId);
  await checkScreen(page, contentId);
  await pressControl(page, 'header-back');
}

async function checkToolScreens(page: Page, checkScreen: ScreenCheck): Promise<void> {
  await checkPushedScreen(page, checkScreen, 'tool-recorder', 'recorder-start');
  await checkPushedScreen(page, checkScreen, 'tool-transcribe', 'transcribe-record');
  await pressControl(page, 'tool-characters');
  await checkScreen(page, 'character-card');
  await checkPushedScreen(page, checkScreen, 'character-create', 'character-name');
  await pressControl(page, 'header-back');
  await pressControl(page, 'tab-Create');
  await checkScreen(page, 'create-prompt');
  await pressControl(page, 'tab-Settings');
  await checkScreen(page, 'settings-theme');
  await checkPushedScreen(page, checkScreen, 'settings-privacy', 'privacy-screen');
  await pressControl(page, 'tab-Home');
  await pressControl(page, 'home-get-pro');
  await checkScreen(page, 'plan-year');
}

async function checkContentScreens(page: Page, checkScreen: ScreenCheck): Promise<void> {
  await checkScreen(page, 'home-recent');
  await checkPushedScreen(page, checkScreen, 'tool-pdf', 'document-more');
  await pressControl(page, 'tab-Library');
  await checkScreen(page, 'library-grid');
  await checkPushedScreen(page, checkScreen, 'tile-song', 'song-waveform');
  await checkPushedScreen(page, checkScreen, 'tile-transcript', 'segment');
  await pressControl(page, 'tab-ChatList');
  await checkScreen(page, 'conversation-row');
  await openConversation(page, 'Python');
  await checkScreen(page, 'answer-copy');
  await pressControl(page, 'header-back');
  await pressControl(page, 'tab-Home');
  await pressControl(page, 'home-search');
  await page.getByTestId('search-input').fill('water');
  await checkScreen(page, 'search-group-document');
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
  await checkToolScreens(page, expectAccessible);
});

test('the screens that show content are accessible', async ({ app, page }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await checkContentScreens(page, expectAccessible);
});

test.describe('in German at 320 points and 200% text size', () => {
  test.use({ language: 'de', viewport: { width: 320, height: 568 }, textScale: 2 });

  test('the main screens clip nothing', async ({ app, page }) => {
    await app.open();
    await expectLegible(page, 'welcome-screen');
    await app.signIn();
    await checkToolScreens(page, expectLegible);
    await app.signIn({ isPro: true, isSeeded: true });
    await checkContentScreens(page, expectLegible);
  });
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
