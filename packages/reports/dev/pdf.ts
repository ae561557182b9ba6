import { chromium } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import type { PageSize } from '../src';
import { findChromiumPath } from './chromium';

export interface PdfContent {
  /** Size of the first page, rounded to whole points. */
  pageSize: PageSize;
  pageCount: number;
  /** Text of each page, with every run of whitespace replaced by one space. */
  pageTexts: string[];
}

/** Prints `html` with the system's Chromium, offline, at the size of its `@page` rule. */
export async function renderPdf(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  // PDF.js rejects a Buffer and detaches the array that it receives, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes));
  try {
    const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
    const { totalPages, text } = await extractText(document);
    return {
      pageSize: { width: Math.round(width), height: Math.round(height) },
      pageCount: totalPages,
      pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    };
  } finally {
    await document.loadingTask.destroy();
  }
}
