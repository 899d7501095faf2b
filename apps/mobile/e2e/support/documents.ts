import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Backend } from './backend';

/** The concurrency of the default queue in the test backend. */
const WORKER_COUNT = 2;

/** Encryption parameters that the empty password does not satisfy. */
const ENCRYPTION = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'1'.repeat(64)}> /U <${'2'.repeat(64)}> >> /ID [<01> <01>]`;

/** Builds a PDF with one line of Latin text on each page. */
export function buildPdf(pageTexts: string[], { isPasswordProtected = false } = {}): Buffer {
  const pageReferences = pageTexts.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageTexts.length} /Kids [${pageReferences}] /MediaBox [0 0 595 842] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageTexts.flatMap((text, index) => {
      const content = `BT /F1 16 Tf 60 760 Td (${text}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const encryption = isPasswordProtected ? ENCRYPTION : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${encryption} >>\n`;
  return Buffer.from(`${body}${table}${trailer}startxref\n${body.length}\n%%EOF\n`);
}

export const SURVEY_PDF = buildPdf(
  Array.from({ length: 12 }, (_, index) => `Station ${index + 1} counted ${index + 40} puffins.`)
);

/** Presses "Add PDF" on the Documents screen and chooses the file. */
export async function addPdf(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('add-pdf').click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

/**
 * Keeps the workers busy with another account's slow jobs until the returned function is called.
 * Processing a short PDF is otherwise too quick to observe.
 */
export async function occupyWorkers(backend: Backend): Promise<() => Promise<void>> {
  await backend.setFaults({ path: '/images', delayMs: 60_000 });
  const account = await backend.createAccount();
  const jobIds = Array.from({ length: WORKER_COUNT }, () => randomUUID());
  const input = { prompt: 'A hill', aspectRatio: '1:1' };
  for (const id of jobIds)
    await backend.callApi(account, 'POST', '/jobs', { id, type: 'image', input });
  return async () => {
    for (const id of jobIds) await backend.callApi(account, 'POST', `/jobs/${id}/cancel`);
  };
}
