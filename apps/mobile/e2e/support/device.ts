import type { Page } from '@playwright/test';

import type { Controls } from '../../dev/browser/controls';
import type { DeviceLogEntry } from '../../dev/browser/deviceLog';
import type {} from '../../dev/browser/testHandle';

/** Changes how the simulated device behaves. The app must be open; the change survives a restart. */
export async function updateDevice(page: Page, controls: Partial<Controls>): Promise<void> {
  await page.waitForFunction(() => 'octavoDev' in window);
  await page.evaluate(update => window.octavoDev.updateControls(update), controls);
}

/** What the app has handed to the gallery, the share sheet or another system service. */
export async function listDeviceLog(
  page: Page,
  type: DeviceLogEntry['type']
): Promise<DeviceLogEntry[]> {
  const entries = await page.evaluate(() => window.octavoDev.getDeviceLog());
  return entries.filter(entry => entry.type === type);
}

export function stopFromNotification(page: Page): Promise<void> {
  return page.evaluate(() => window.octavoDev.stopFromNotification());
}
