import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Job } from '../../src/api';
import type { Account, Backend } from './backend';

/** Opens the Create tab, and fills in the prompt of `tool`. */
export async function fillPrompt(page: Page, prompt: string, tool = 'image'): Promise<void> {
  await page.getByTestId('tab-Create').click();
  await page.getByTestId(`create-tool-${tool}`).click();
  await page.getByTestId('create-prompt').fill(prompt);
}

export async function submitPrompt(page: Page, prompt: string, tool = 'image'): Promise<void> {
  await fillPrompt(page, prompt, tool);
  await page.getByTestId('generate').click();
}

export async function listJobs(backend: Backend, account: Account): Promise<Job[]> {
  return (await backend.callApi<{ jobs: Job[] }>(account, 'GET', '/sync')).jobs;
}

/** Runs a job through the API, and resolves when it has ended. */
export async function runJob(
  backend: Backend,
  account: Account,
  type: Job['type'],
  input: object
): Promise<void> {
  const id = randomUUID();
  await backend.callApi(account, 'POST', '/jobs', { id, type, input });
  await expect
    .poll(async () => (await backend.callApi<Job>(account, 'GET', `/jobs/${id}`)).finishedAt)
    .not.toBeNull();
}

/** Chooses `buffer` as the source photo of the open Create form. */
export async function pickSourcePhoto(page: Page, buffer: Buffer): Promise<void> {
  await page.getByTestId('add-source').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('photo-gallery').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
