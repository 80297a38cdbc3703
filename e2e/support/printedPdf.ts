import type { FrameLocator, Page } from '@playwright/test';
import { inflateSync } from 'node:zlib';

export interface PrintedPdf {
  bytes: Buffer;
  /** Chromium draws an image that a page break splits once on each page. */
  pages: { widthPt: number; heightPt: number; imageCount: number; hasText: boolean }[];
}

function inflateStream(pdfText: string, objectNumber: string): string {
  const objectIndex = pdfText.indexOf(`\n${objectNumber} 0 obj`);
  const startIndex = pdfText.indexOf('stream\n', objectIndex) + 'stream\n'.length;
  const stream = pdfText.slice(startIndex, pdfText.indexOf('\nendstream', startIndex));
  return inflateSync(Buffer.from(stream, 'latin1')).toString('latin1');
}

/** Reads the page dictionaries as Chromium writes them: uncompressed, each with one content stream. */
function parsePages(bytes: Buffer): PrintedPdf['pages'] {
  const pdfText = bytes.toString('latin1');
  const pagePattern = /\/Type \/Page\n.*?\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\].*?\/Contents (\d+) 0 R/gs;
  return [...pdfText.matchAll(pagePattern)].map(([, width, height, objectNumber = '']) => {
    const operators = inflateStream(pdfText, objectNumber);
    return {
      widthPt: Math.round(Number(width)),
      heightPt: Math.round(Number(height)),
      imageCount: operators.match(/ Do$/gm)?.length ?? 0,
      hasText: /^BT$/m.test(operators),
    };
  });
}

/** Prints the report with Chromium's default of no backgrounds, which the report's own CSS must override. */
export async function printToPdf(page: Page, report: FrameLocator): Promise<PrintedPdf> {
  const html = await report.locator('html').evaluate(async () => (await fetch(location.href)).text());
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return { bytes, pages: parsePages(bytes) };
}
