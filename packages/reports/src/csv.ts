import Papa from 'papaparse';
import { formatCell } from './format';
import type { ReportLanguage, ReportTable } from './types';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS: Record<ReportLanguage, string> = { en: ',', fr: ';' };
/** Matches a cell that starts like a formula, unless the whole cell is a negative number. */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)\s*[=+\-@\t\r]/;

/** Returns the table as CSV, with the delimiter and decimal mark of `language`. */
export function renderCsv(
  table: Pick<ReportTable, 'columns' | 'rows'>,
  language: ReportLanguage,
): string {
  const header = table.columns.map((column) => column.label);
  const rows = table.rows.map((row) =>
    table.columns.map((column, index) => formatCell(row[index], language, column.fractionDigits)),
  );
  const csv = Papa.unparse([header, ...rows], {
    delimiter: DELIMITERS[language],
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
