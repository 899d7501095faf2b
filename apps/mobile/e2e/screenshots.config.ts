import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { PreviewOptions } from './support';

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const height = Number(process.env.SCREENSHOT_HEIGHT ?? 844);
const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);
const language = process.env.SCREENSHOT_LANGUAGE;

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  testMatch: '*.shots.ts',
  timeout: 240_000,
  use: {
    ...baseConfig.use,
    viewport: { width, height },
    deviceScaleFactor: 2,
    language,
    textScale,
  },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
  ],
});
