import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { expectIntactLayout } from './layout';

async function listSeriousViolations(builder: AxeBuilder): Promise<string[]> {
  // The legacy mode skips the second page that axe opens to merge the results of frames.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Waits for `testId`, then checks the layout of the visible screen. */
export async function expectLegible(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).filter({ visible: true }).first().waitFor();
  await expectIntactLayout(page, testId);
}

/** Does what `expectLegible` does, and runs axe in both themes. */
export async function expectAccessible(page: Page, testId: string): Promise<void> {
  await expectLegible(page, testId);

  await page.emulateMedia({ colorScheme: 'dark' });
  const darkViolations = await listSeriousViolations(new AxeBuilder({ page }));
  expect.soft(darkViolations, `${testId}: dark theme`).toEqual([]);

  // Only colors differ between the themes.
  await page.emulateMedia({ colorScheme: 'light' });
  const colorRules = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect.soft(await listSeriousViolations(colorRules), `${testId}: light theme`).toEqual([]);
}
