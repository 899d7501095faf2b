import { expect, test } from '@playwright/test';

import { listLayoutDefects } from './support/layout';

/** The layout check passes silently, so each of its rules is shown one page that breaks it. */
const DEFECTIVE_PAGES = {
  'text outside its container': '<p style="height: 8px; overflow: hidden">Settings</p>',
  'control outside its container': '<button style="width: 500px; height: 44px"></button>',
  'broken word': '<p style="width: 40px; overflow-wrap: break-word">Transcription</p>',
  'truncated text':
    '<p style="width: 40px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis">Settings</p>',
  'overlapping text': '<div style="height: 0">Chats</div><div>Library</div>',
  'small target': '<button style="width: 44px; height: 43px"></button>',
  'cut placeholder': '<input style="width: 60px; height: 44px" placeholder="Email address">',
};

for (const [defect, html] of Object.entries(DEFECTIVE_PAGES)) {
  test(`the layout check reports: ${defect}`, async ({ page }) => {
    await page.setContent(
      `<!doctype html><html lang="en"><body style="margin: 0; height: 100vh">${html}`
    );

    expect(await listLayoutDefects(page)).toEqual([expect.stringContaining(defect)]);
  });
}
