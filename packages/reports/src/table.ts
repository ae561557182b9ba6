import { escapeHtml, formatCell } from './format';
import { calculateTableLayout, measureColumn, type ColumnGroup } from './tableLayout';
import type { ReportLanguage, ReportTable } from './types';

interface FormattedColumn {
  label: string;
  align: string;
  isNumeric: boolean;
  texts: string[];
}

function formatColumns(table: ReportTable, language: ReportLanguage): FormattedColumn[] {
  return table.columns.map((column, index) => {
    const isNumeric = table.rows.some((row) => typeof row[index] === 'number');
    return {
      label: column.label,
      align: column.align ?? (isNumeric ? 'right' : 'left'),
      isNumeric,
      texts: table.rows.map((row) => formatCell(row[index], language, column.fractionDigits)),
    };
  });
}

function renderColumnGroup(group: ColumnGroup, columns: FormattedColumn[]): string {
  let header = '';
  const rows: string[] = [];
  for (const { columnIndex, widthPercent } of group) {
    const column = columns[columnIndex];
    if (!column) continue;
    const style = `width:${widthPercent.toFixed(2)}%`;
    header += `<th class="${column.align}" style="${style}">${escapeHtml(column.label)}</th>`;
    column.texts.forEach((text, rowIndex) => {
      rows[rowIndex] =
        `${rows[rowIndex] ?? ''}<td class="${column.align}">${escapeHtml(text)}</td>`;
    });
  }
  const body = rows.map((cells) => `<tr>${cells}</tr>`).join('');
  return `<thead><tr>${header}</tr></thead><tbody>${body}</tbody>`;
}

/** Returns one `<table>`, or several if the columns exceed `contentWidth` (points). */
export function renderTable(
  table: ReportTable,
  language: ReportLanguage,
  contentWidth: number,
): string {
  const columns = formatColumns(table, language);
  // A numeric first column is a rank, which identifies a row only with the name that follows it.
  const keyColumnCount = columns[0]?.isNumeric ? 2 : 1;
  const { fontSize, columnGroups } = calculateTableLayout(
    columns.map((column) => measureColumn(column.label, column.texts)),
    keyColumnCount,
    contentWidth,
  );
  const attributes = `class="${table.rowHeight ?? 'normal'}" style="font-size:${fontSize}pt"`;
  return columnGroups
    .map((group) => `<table ${attributes}>${renderColumnGroup(group, columns)}</table>`)
    .join('');
}
