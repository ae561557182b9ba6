import { renderCsv, type Report, type ReportTable } from '@chalkline/reports';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { useLocale } from './useLocale';
import { useServices } from './useRuntime';

const PDF_MIME_TYPE = 'application/pdf';
const MAX_FILE_STEM_LENGTH = 80;

/** A report whose `csvTable`, when present, can be exported to a spreadsheet. */
export type ExportableReport = Report & { csvTable?: ReportTable };

interface ReportExport {
  /** Opens the print dialog, or offers to share the PDF when there is no print service. */
  printReport: (report: Report) => Promise<void>;
  /** Opens a menu with Print, Share PDF and, for a report with a `csvTable`, CSV. */
  openExportMenu: (report: ExportableReport, additionalItems?: MenuItem[]) => void;
}

function buildFileName(report: Report, extension: string): string {
  const words = `${report.title} ${report.subtitle ?? ''}`.match(/[\p{L}\p{N}]+/gu) ?? [
    'Chalkline',
  ];
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.${extension}`;
}

export function useReportExport(): ReportExport {
  const { t, language } = useLocale();
  const { printer, fileSharing } = useServices();
  const sheets = useSheets();
  const showToast = useToast();
  const showFailure = (): void => showToast(t('common.export.failed'), 'danger');
  const createPdf = (report: Report): Promise<string> =>
    printer.createPdf(report, buildFileName(report, 'pdf'));

  const offerToShare = async (uri: string): Promise<void> => {
    const isAccepted = await sheets.confirm({
      title: t('common.export.noPrinterTitle'),
      message: t('common.export.noPrinterMessage'),
      confirmLabel: t('common.export.sharePdf'),
    });
    if (isAccepted) await fileSharing.shareFile(uri, PDF_MIME_TYPE);
  };

  const printReport = (report: Report): Promise<void> =>
    createPdf(report)
      .then((uri) => printer.printPdf(uri, report.orientation).catch(() => offerToShare(uri)))
      .catch(showFailure);

  const shareFile = (uri: Promise<string>, mimeType: string): void => {
    uri.then((createdUri) => fileSharing.shareFile(createdUri, mimeType)).catch(showFailure);
  };

  const openExportMenu = (report: ExportableReport, additionalItems: MenuItem[] = []): void => {
    const { csvTable } = report;
    const items: MenuItem[] = [
      {
        label: t('common.print'),
        icon: 'printer-outline',
        onPress: () => void printReport(report),
      },
      {
        label: t('common.export.sharePdf'),
        icon: 'file-pdf-box',
        onPress: () => shareFile(createPdf(report), PDF_MIME_TYPE),
      },
    ];
    if (csvTable) {
      items.push({
        label: t('common.export.shareCsv'),
        icon: 'table-large',
        onPress: () =>
          shareFile(
            fileSharing.createTextFile(renderCsv(csvTable, language), buildFileName(report, 'csv')),
            'text/csv',
          ),
      });
    }
    sheets.openMenu({
      title: report.title,
      message: report.subtitle,
      items: [...items, ...additionalItems],
    });
  };

  return { printReport, openExportMenu };
}
