import type { ReportBlock, ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { ReportSource } from '../types';
import { formatReportSubtitle } from './sessionLabel';

/** Builds a report around one table, which is also its CSV export. */
export function buildTableReport(
  source: Pick<ReportSource, 'classRow' | 'session' | 'locale'>,
  title: string,
  table: Omit<ReportTable, 'type'>,
  additionalBlocks: ReportBlock[] = [],
): ExportableReport {
  const csvTable: ReportTable = { type: 'table', ...table };
  return {
    title,
    subtitle: formatReportSubtitle(source),
    language: source.locale.language,
    sections: [{ blocks: [csvTable, ...additionalBlocks] }],
    csvTable,
  };
}
