import { test } from '../support';
import { saveCharacter } from '../support/characters';

test('characters', async ({ app, capture, page }) => {
  const goBack = () => page.getByTestId('header-back').filter({ visible: true }).last().click();
  await app.signIn();
  await page.getByTestId('tool-characters').click();
  await page.getByTestId('character-card').first().waitFor();
  await capture('library');
  await page.getByTestId('character-card').first().click();
  await capture('detail');
  await goBack();
  await page.getByTestId('characters-tab-mine').click();
  await capture('mine-empty');

  await page.getByTestId('character-create').click();
  await page.getByTestId('character-save').click();
  await capture('editor-error');
  await page.getByTestId('character-name').fill('Captain Orion');
  await page
    .getByTestId('character-persona')
    .fill('A dry-witted starship captain. Ends each reply with a choice for me to make.');
  await page.getByTestId('character-greeting').fill('Ensign, we have a signal. Your call.');
  await page.getByTestId('voice-field').click();
  await capture('voices');
  await page.getByTestId('voice-sage').click();
  await goBack();
  await capture('discard');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('avatar-generate').click();
  await capture('avatar-prompt');
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('avatar-photo').waitFor();
  await capture('editor');

  await saveCharacter(page, 'Captain Orion');
  await capture('mine');
  await page.getByTestId('character-card').click();
  await capture('own-detail');
});
