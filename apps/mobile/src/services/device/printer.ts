import { getPageSize, PAGE_MARGINS, renderReportHtml } from '@chalkline/reports';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../types';
import { prepareExportFile } from './fileSharing';

// iOS rejects with this code when the print dialog is cancelled.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async createPdf(report, fileName) {
    const { uri } = await printToFileAsync({
      html: renderReportHtml(report),
      margins: PAGE_MARGINS,
      // Android's WebView applies the system font scale by default, which breaks the pagination.
      textZoom: 100,
      ...getPageSize(report),
    });
    const destination = prepareExportFile(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  },
  async printPdf(uri, orientation) {
    try {
      await printAsync({ uri, orientation });
    } catch (error) {
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE;
      if (!isCancelled) throw error;
    }
  },
};
