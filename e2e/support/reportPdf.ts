import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import type { AppPage } from './AppPage';

type PrintOptions = Parameters<Page['pdf']>[0] & {
  /** Appended to the report's own styles. */
  css?: string;
};

/** Presses Share PDF on the Reports screen, then closes the share sheet that it must open. */
export async function shareReport(app: AppPage) {
  await app.getButton('Share PDF').click();
  await expect(app.page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  await app.getButton('Close share sheet').click();
}

/**
 * Prints the last shared report, on A4 by default, and reads the PDF. Each run of whitespace becomes
 * one space, so a week's row reads "21 – 27 Dec 2026 9 260 19.2 Active".
 */
export async function readReportPdf(app: AppPage, { css, ...pdfOptions }: PrintOptions = {}) {
  const html = await app.controls.getSharedReportHtml();
  if (html === null) throw new Error('No report has been shared');
  const printPage = await app.page.context().newPage();
  try {
    await printPage.setContent(html);
    if (css) await printPage.addStyleTag({ content: css });
    const pdf = await printPage.pdf({ format: 'A4', ...pdfOptions });
    const { text, totalPages } = await extractText(new Uint8Array(pdf));
    const pageTexts = text.map((pageText) => pageText.replace(/\s+/g, ' '));
    return { text: pageTexts.join(' '), pageTexts, pageCount: totalPages };
  } finally {
    await printPage.close();
  }
}
