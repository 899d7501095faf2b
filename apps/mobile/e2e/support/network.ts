import type { Page } from '@playwright/test';

/** Delays the requests that match `url` until the returned function is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.continue()));
  return releaseRequests;
}
