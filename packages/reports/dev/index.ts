export { findChromiumPath } from './chromium';
export { readPdf, renderPdf, type PdfContent } from './pdf';
