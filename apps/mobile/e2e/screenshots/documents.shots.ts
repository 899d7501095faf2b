import { expect, test } from '../support';
import { updateDevice } from '../support/device';
import { addPdf, buildPdf, occupyWorkers, SURVEY_PDF } from '../support/documents';

test('adding PDFs', async ({ app, backend, page, capture }) => {
  await app.signIn({ isPro: true });
  await page.getByTestId('tool-pdf').click();
  await expect(page.getByTestId('documents-empty')).toBeVisible();
  await capture('empty');

  await addPdf(page, 'Scanned contract.pdf', buildPdf(['']));
  await addPdf(page, 'Bank statement.pdf', buildPdf(['A'], { isPasswordProtected: true }));
  await expect(page.getByTestId('document-failed')).toHaveCount(2);
  await addPdf(page, 'Atlas.pdf', Buffer.concat([SURVEY_PDF], 21 * 1024 * 1024));
  await expect(page.getByTestId('document-pick-error')).toBeVisible();
  await capture('failed');

  const releaseWorkers = await occupyWorkers(backend);
  await addPdf(page, 'Seabird survey.pdf', SURVEY_PDF);
  await expect(page.getByTestId('document-processing')).toBeVisible();
  await page.route(/\/documents$/, route => route.fulfill({ status: 500 }));
  await addPdf(page, 'Lease agreement.pdf', SURVEY_PDF);
  await expect(page.getByTestId('upload-failed')).toBeVisible();
  await page.route(/\/documents$/, () => undefined);
  await addPdf(page, 'Introduction to marine ecology, second edition, chapter 4.pdf', SURVEY_PDF);
  await capture('in-progress');
  await releaseWorkers();
});

test('reading a PDF', async ({ app, page, capture }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('tool-pdf').click();
  await page.getByTestId('document-more').click();
  await capture('menu');
  await page.getByTestId('document-delete').click();
  await expect(page.getByTestId('dialog-cancel')).toBeVisible();
  await capture('delete');
  await page.getByTestId('dialog-cancel').click();

  await page.getByTestId('document-more').click();
  await page.getByTestId('document-pages').click();
  await page.waitForResponse(/page\.jpg/);
  await capture('page');
  await page.getByTestId('page-view-text').click();
  await capture('page-text');
  await page.getByTestId('page-position').click();
  await page.getByTestId('dialog-input').fill('2');
  await capture('page-number');
  await page.getByTestId('dialog-cancel').click();

  await page.route(/\/pages\/2$/, () => undefined);
  await page.getByTestId('page-next').click();
  await capture('page-loading');
  await page.route(/\/pages\/3$/, route => route.abort());
  await updateDevice(page, { isOffline: true });
  await page.getByTestId('page-next').click();
  await capture('page-offline');
  await page.getByTestId('header-back').last().click();
  await capture('offline');
});
