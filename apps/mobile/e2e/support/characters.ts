import type { Page } from '@playwright/test';

export async function openNewCharacter(page: Page): Promise<void> {
  await page.getByTestId('tool-characters').click();
  await page.getByTestId('character-create').click();
}

/** Saves the open editor under `name`, and returns on the Mine tab. */
export async function saveCharacter(page: Page, name: string): Promise<void> {
  await page.getByTestId('character-name').fill(name);
  await page.getByTestId('character-save').click();
  await page.getByTestId('character-card').filter({ hasText: name }).waitFor();
}
