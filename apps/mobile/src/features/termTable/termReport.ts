import type { ClassRow } from '@chalkline/api';
import type { TermFilter } from '@chalkline/domain';
import { preventWrapping, type ReportCell, type ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import type { TermColumn, TermRow } from './termModel';

export function formatPeriod(
  { fromDate, toDate }: TermFilter,
  { t, formatDate }: Locale,
  format: 'short' | 'medium',
): string {
  if (fromDate === null || toDate === null) return t('termTable.allDates');
  return `${formatDate(fromDate, format)} – ${formatDate(toDate, format)}`;
}

interface TermReportSource {
  classRow: ClassRow;
  filter: TermFilter;
  rows: readonly TermRow[];
  columns: readonly TermColumn[];
  locale: Locale;
}

/** The PDF has each value with its unit, and the CSV has plain numbers to calculate with. */
export function buildTermReport(source: TermReportSource): ExportableReport {
  const { classRow, filter, rows, columns, locale } = source;
  const buildTable = (
    getCaption: (column: TermColumn) => string,
    getCell: (column: TermColumn, row: TermRow) => ReportCell,
  ): ReportTable => ({
    type: 'table',
    columns: [
      { label: locale.t('common.student') },
      ...columns.map((column) => ({
        label: `${column.getTitle()} (${getCaption(column)})`,
        align: 'right' as const,
        fractionDigits: column.fractionDigits,
      })),
    ],
    rows: rows.map((row) => [row.name, ...columns.map((column) => getCell(column, row))]),
  });
  const period = filter.fromDate ? formatPeriod(filter, locale, 'medium') : classRow.schoolYear;
  return {
    title: locale.t('termTable.title'),
    subtitle: [classRow.name, filter.activity, period].filter(Boolean).join(' · '),
    language: locale.language,
    orientation: 'landscape',
    sections: [
      {
        blocks: [
          buildTable(
            (column) => column.getCaption(),
            (column, row) => preventWrapping(column.getText(row) ?? '–'),
          ),
        ],
      },
    ],
    csvTable: buildTable(
      (column) => [column.getCaption(), column.getUnit?.()].filter(Boolean).join(', '),
      (column, row) => column.getValue(row) ?? column.getText(row),
    ),
  };
}
