import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { Backend } from './backend';
import { isUnexpectedProblem } from './consoleMessages';
import { expectIntactLayout } from './layout';
import { Preview, type PreviewOptions } from './preview';

const SCREENSHOT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.resolve(__dirname, '../../../../screenshots');
const LONGEST_TRANSITION_MS = 450;

interface Fixtures {
  backend: Backend;
  app: Preview;
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<PreviewOptions & Fixtures>({
  language: [undefined, { option: true }],
  textScale: [1, { option: true }],

  backend: async ({ request }, use) => {
    const backend = new Backend(request);
    await use(backend);
    await backend.setFaults({});
  },

  app: async ({ page, backend, language, textScale }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    const consoleProblems: string[] = [];
    page.on('console', message => {
      if (isUnexpectedProblem(message)) consoleProblems.push(message.text());
    });
    await use(new Preview(page, backend, { language, textScale }));
    expect({ uncaughtErrors, consoleProblems }).toEqual({
      uncaughtErrors: [],
      consoleProblems: [],
    });
  },

  capture: async ({ page }, use, testInfo) => {
    const feature = path.basename(testInfo.file, '.shots.ts');
    const directory = path.join(SCREENSHOT_DIRECTORY, testInfo.project.name);
    await use(async name => {
      await page.waitForTimeout(LONGEST_TRANSITION_MS);
      await page.screenshot({ path: path.join(directory, `${feature}-${name}.png`) });
      await expectIntactLayout(page, `${feature}-${name}`);
    });
  },
});
