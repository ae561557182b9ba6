import { renderReportHtml } from '@chalkline/reports';
import type { FileSharing, Printer } from '@/services/types';

const fileNameByUrl = new Map<string, string>();

function createFileUrl(text: string, fileName: string, type: string): string {
  const url = URL.createObjectURL(new Blob([text], { type }));
  fileNameByUrl.set(url, fileName);
  return url;
}

/** Opens the report's HTML in a new tab, where the browser can print it. */
export const browserPrinter: Printer = {
  createPdf: async (report, fileName) =>
    createFileUrl(renderReportHtml(report), `${fileName}.html`, 'text/html'),
  printPdf: async (url) => void window.open(url),
};

/** Downloads the file. */
export const browserFileSharing: FileSharing = {
  createTextFile: async (text, fileName) => createFileUrl(text, fileName, 'text/plain'),
  async shareFile(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileNameByUrl.get(url) ?? '';
    link.click();
  },
};
