import { expect, test } from './support';
import { openConversation } from './support/chat';
import { addPdf, buildPdf, occupyWorkers, SURVEY_PDF } from './support/documents';

test('acceptance check 5: a 12-page PDF becomes ready and its summary cites a page', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn();
  await page.getByTestId('tool-pdf').click();
  const releaseWorkers = await occupyWorkers(backend);

  await addPdf(page, 'Survey.pdf', SURVEY_PDF);
  await expect(page.getByTestId('document-processing')).toBeVisible();
  await releaseWorkers();
  await page.getByTestId('intent-summarize').click();

  await expect(page.getByTestId('answer').getByTestId('citation-chip').last()).toHaveText(/12/);
  await page.getByTestId('header-back').last().click();
  await expect(page.getByTestId('document-ready')).toContainText('12 pages');
});

test("an answer's menu opens a cited page", async ({ app, page }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await openConversation(page, 'Urban Trees');
  await page.getByTestId('answer-more').click();
  const citationRow = page.getByTestId('action-open-citation').first();
  const pageLabel = await citationRow.innerText();

  await citationRow.click();

  await expect(page.getByTestId('document-page-screen')).toContainText(`${pageLabel} of`);
});

test('acceptance check 6: a 25 MB PDF is refused before any upload', async ({ app, page }) => {
  const uploadUrls: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/documents')) uploadUrls.push(request.url());
  });
  await app.signIn();
  await page.getByTestId('tool-pdf').click();

  await addPdf(page, 'Large.pdf', Buffer.concat([SURVEY_PDF], 25 * 1024 * 1024));

  await expect(page.getByTestId('document-pick-error')).toHaveText('Max 20 MB');
  expect(uploadUrls).toEqual([]);
});

const UNREADABLE_PDFS = {
  'This PDF has no readable text': buildPdf(['']),
  "Password-protected PDFs aren't supported": buildPdf(['Secret'], { isPasswordProtected: true }),
};

for (const [message, pdf] of Object.entries(UNREADABLE_PDFS)) {
  test(`a PDF fails with "${message}" and is refunded`, async ({ app, page }) => {
    await app.signIn();
    await page.getByTestId('tool-pdf').click();

    await addPdf(page, 'Unreadable.pdf', pdf);

    await expect(page.getByTestId('document-failed').getByRole('alert')).toHaveText(message);
    await expect(page.getByTestId('document-quota')).toHaveText('1 of 1 PDF left today');
  });
}

test('a citation opens its rendered page', async ({ app, page }) => {
  await app.signIn({ isPro: true, isSeeded: true });
  await page.getByTestId('tool-pdf').click();
  await page.getByTestId('document-ready-summary').click();

  await page.getByTestId('citation-chip').filter({ hasText: '5' }).last().click();
  await page.getByTestId('passage-open-page').click();

  await expect(page.getByTestId('page-position')).toHaveText('Page 5 of 6');
  await expect(page.getByRole('img', { name: 'Page 5' })).toHaveJSProperty('naturalHeight', 2200);
});
