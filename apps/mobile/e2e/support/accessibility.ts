import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/design/tokens';

const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'switch',
  'slider',
  'textbox',
  'searchbox',
] as const;

async function listSeriousViolations(builder: AxeBuilder): Promise<string[]> {
  // The legacy mode skips the second page that axe opens to merge the results of frames.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map(role => page.getByRole(role)).reduce((a, b) => a.or(b));
  // A citation is inside a line of text. Its `hitSlop` has no size in a browser.
  return controls
    .and(page.locator(':not([data-testid="citation-chip"])'))
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.outerHTML.slice(0, 200)),
      MIN_TOUCH_SIZE
    );
}

/** Waits for `testId`, then checks the visible screen with axe in both themes, and its target sizes. */
export async function expectAccessible(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).filter({ visible: true }).first().waitFor();
  expect.soft(await listSmallTargets(page), `${testId}: small targets`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  const darkViolations = await listSeriousViolations(new AxeBuilder({ page }));
  expect.soft(darkViolations, `${testId}: dark theme`).toEqual([]);

  // Only colors differ between the themes.
  await page.emulateMedia({ colorScheme: 'light' });
  const colorRules = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect.soft(await listSeriousViolations(colorRules), `${testId}: light theme`).toEqual([]);
}
