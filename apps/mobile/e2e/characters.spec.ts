import type { Page } from '@playwright/test';

import type { Character } from '../src/api';
import { expect, test, type Account, type Backend } from './support';
import { openNewCharacter, saveCharacter } from './support/characters';
import { getConversationRow, sendMessage, waitForAnswer } from './support/chat';

async function listOwnCharacters(backend: Backend, account: Account) {
  const { characters } = await backend.callApi<{ characters: Character[] }>(
    account,
    'GET',
    '/sync'
  );
  return characters.filter(character => !character.isBuiltIn);
}

/** Creates a character, chats with it, and opens its editor through the chat's header. */
async function openEditorFromChat(page: Page, name: string): Promise<void> {
  await openNewCharacter(page);
  await saveCharacter(page, name);
  await page.getByTestId('character-card').click();
  await page.getByTestId('character-chat').click();
  await sendMessage(page, 'Where are we heading?');
  await waitForAnswer(page);
  await page.getByTestId('chat-screen').getByRole('heading', { name }).click();
  await page.getByTestId('character-edit').filter({ visible: true }).click();
}

test('acceptance check 9: an empty name shows an inline error and saves nothing', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn();
  await openNewCharacter(page);
  await page.getByTestId('character-save').click();

  await expect(page.getByText('Enter a name')).toBeVisible();
  expect(await listOwnCharacters(backend, account)).toEqual([]);
});

test('acceptance check 10: the chat of a deleted character keeps its name as the title', async ({
  app,
  page,
}) => {
  await app.signIn();
  await openEditorFromChat(page, 'Captain Orion');

  await page.getByTestId('character-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('chat-screen').getByTestId('header-back').click();
  await page.getByTestId('characters-screen').getByTestId('header-back').click();
  await page.getByTestId('tab-ChatList').click();
  await getConversationRow(page, 'Captain Orion').filter({ visible: true }).click();

  const chat = page.getByTestId('chat-screen');
  await expect(chat.getByRole('heading', { name: 'Captain Orion' })).toBeVisible();
  await expect(chat.getByTestId('question')).toContainText('Where are we heading?');
});

test('saving a character that was opened from a chat returns to that chat', async ({
  app,
  page,
}) => {
  await app.signIn();
  await openEditorFromChat(page, 'Captain Orion');

  await page.getByTestId('character-name').fill('Admiral Orion');
  await page.getByTestId('character-save').click();

  const chat = page.getByTestId('chat-screen');
  await expect(chat.getByRole('heading', { name: 'Admiral Orion' })).toBeVisible();
  await expect(chat.getByTestId('question')).toBeVisible();
});

test('a generated avatar is saved with the character and costs one image', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.signIn();
  await openNewCharacter(page);
  await page.getByTestId('avatar-generate').click();
  await page.getByTestId('dialog-input').fill('A fox in a space helmet');
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('avatar-photo').waitFor();
  await saveCharacter(page, 'Fox');

  expect(await backend.callApi(account, 'GET', '/sync')).toMatchObject({
    characters: expect.arrayContaining([
      expect.objectContaining({ name: 'Fox', avatarUrl: expect.any(String) }),
    ]),
    quota: { usage: { image: { used: 1 } } },
  });
});

test('a picked photo becomes the avatar', async ({ app, backend, page }) => {
  const account = await app.signIn();
  await openNewCharacter(page);
  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('avatar-choose').click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByTestId('avatar-photo').waitFor();
  await saveCharacter(page, 'Pixel');

  expect(await listOwnCharacters(backend, account)).toMatchObject([
    { avatarUrl: expect.any(String) },
  ]);
});

test('a voice preview plays to its end', async ({ app, page }) => {
  await app.signIn();
  await openNewCharacter(page);
  const previewButton = page.getByTestId('voice-preview-sage');
  await previewButton.click();

  await expect(previewButton).toHaveAccessibleName('Stop');
  await expect(previewButton).toHaveAccessibleName('Preview voice');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
