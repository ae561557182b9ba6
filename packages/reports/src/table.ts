import { escapeHtml, formatCell } from './format';
import { BLOCK_GAP, estimateLineCount, hasSpace, type PageCursor } from './pagination';
import { calculateTableLayout, CELL_PADDING, measureColumn } from './tableLayout';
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

interface SizedColumn extends FormattedColumn {
  widthPercent: number;
}

interface RenderedRow {
  html: string;
  /** Estimated, in points. */
  height: number;
}

const LINE_HEIGHT_RATIO = 1.2;
const ROW_PADDING = 4;
const TALL_ROW_HEIGHT = 28.5;
/** A table starts on the next page if fewer rows than this fit below its header. */
const MIN_LEADING_ROW_COUNT = 3;

function renderRows(
  table: ReportTable,
  columns: SizedColumn[],
  fontSize: number,
  contentWidth: number,
): { header: RenderedRow; rows: RenderedRow[] } {
  const estimateHeight = (getText: (column: SizedColumn) => string): number => {
    const lineCounts = columns.map((column) => {
      const width = (contentWidth * column.widthPercent) / 100 - 2 * CELL_PADDING;
      return estimateLineCount(getText(column), fontSize, width);
    });
    return Math.max(1, ...lineCounts) * fontSize * LINE_HEIGHT_RATIO + ROW_PADDING;
  };
  const headerCells = columns.map(
    ({ align, widthPercent, label }) =>
      `<th class="${align}" style="width:${widthPercent.toFixed(2)}%">${escapeHtml(label)}</th>`,
  );
  const minimumHeight = table.rowHeight === 'tall' ? TALL_ROW_HEIGHT : 0;
  const rows = table.rows.map((_, rowIndex) => {
    const getText = (column: SizedColumn): string => column.texts[rowIndex] ?? '';
    const cells = columns.map(
      (column) => `<td class="${column.align}">${escapeHtml(getText(column))}</td>`,
    );
    return {
      html: `<tr>${cells.join('')}</tr>`,
      height: Math.max(minimumHeight, estimateHeight(getText)),
    };
  });
  const headerHeight = estimateHeight((column) => column.label);
  return {
    header: { html: `<thead><tr>${headerCells.join('')}</tr></thead>`, height: headerHeight },
    rows,
  };
}

/** Renders one `<table>` for each page. A `data-new-page` table moves to the next page whole. */
function renderPages(
  header: RenderedRow,
  rows: RenderedRow[],
  attributes: string,
  cursor: PageCursor,
): string {
  const openTable = (isNewPage: boolean): string => {
    cursor.offset = (isNewPage ? 0 : cursor.offset + BLOCK_GAP) + header.height;
    return `<table ${attributes}${isNewPage ? ' data-new-page' : ''}>${header.html}<tbody>`;
  };
  const leadingHeight = rows
    .slice(0, MIN_LEADING_ROW_COUNT)
    .reduce((height, row) => height + row.height, BLOCK_GAP + header.height);
  let html = openTable(!hasSpace(cursor, leadingHeight));
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex > 0 && !hasSpace(cursor, row.height)) html += `</tbody></table>${openTable(true)}`;
    html += row.html;
    cursor.offset += row.height;
  }
  return `${html}</tbody></table>`;
}

/** Returns the table, split to the width and height of a page, and moves `cursor` past it. */
export function renderTable(
  table: ReportTable,
  language: ReportLanguage,
  cursor: PageCursor,
): string {
  const columns = formatColumns(table, language);
  // A numeric first column is a rank, which identifies a row only with the name that follows it.
  const keyColumnCount = columns[0]?.isNumeric ? 2 : 1;
  const { fontSize, columnGroups } = calculateTableLayout(
    columns.map((column) => measureColumn(column.label, column.texts)),
    keyColumnCount,
    cursor.contentWidth,
  );
  const attributes = `class="${table.rowHeight ?? 'normal'}" style="font-size:${fontSize}pt"`;
  const groupsHtml = columnGroups.map((group) => {
    const sizedColumns = group.flatMap(({ columnIndex, widthPercent }) => {
      const column = columns[columnIndex];
      return column ? [{ ...column, widthPercent }] : [];
    });
    const { header, rows } = renderRows(table, sizedColumns, fontSize, cursor.contentWidth);
    return renderPages(header, rows, attributes, cursor);
  });
  return groupsHtml.join('');
}
