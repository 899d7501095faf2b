import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { PreviewOptions } from './support';

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const language = process.env.SCREENSHOT_LANGUAGE;

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  testMatch: '*.shots.ts',
  timeout: 240_000,
  use: { ...baseConfig.use, viewport: { width, height: 844 }, deviceScaleFactor: 2, language },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
  ],
});
