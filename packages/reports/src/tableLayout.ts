/** Text lengths of one column, in characters. */
export interface ColumnLengths {
  /** The length below which a word would break. */
  minimum: number;
  /** The length at which no cell wraps. */
  preferred: number;
}

/** The columns that are printed side by side, with their share of the page width. */
type ColumnGroup = { columnIndex: number; widthPercent: number }[];

export interface TableLayout {
  fontSize: number;
  columnGroups: ColumnGroup[];
}

export const CELL_PADDING = 4;
const NORMAL_FONT_SIZE = 9.5;
const COMPACT_FONT_SIZE = 8;
/** A generous average for the system sans-serif fonts, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const WIDE_SYMBOLS = /[★☆]/g;
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 18;
const MAX_PREFERRED_LENGTH = 45;
/** An empty column is filled in by hand, and gets the same width as its empty neighbors. */
const EMPTY_COLUMN_LENGTH = 18;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the length of `text`, in which each wide symbol counts as two characters. */
function measureText(text: string): number {
  return text.length + (text.match(WIDE_SYMBOLS)?.length ?? 0);
}

function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[ \n]/).map(measureText));
}

/** Measures a column. The label may wrap between words, so it adds nothing to `preferred`. */
export function measureColumn(label: string, texts: string[]): ColumnLengths {
  let wordLength = Math.max(MIN_WORD_LENGTH, getLongestWordLength(label));
  let textLength = 0;
  for (const text of texts) {
    const length = measureText(text);
    if (length > wordLength) wordLength = Math.max(wordLength, getLongestWordLength(text));
    if (length > textLength) textLength = length;
  }
  const minimum = Math.min(wordLength, MAX_WORD_LENGTH);
  if (textLength === 0) return { minimum, preferred: EMPTY_COLUMN_LENGTH };
  return { minimum, preferred: Math.max(minimum, Math.min(textLength, MAX_PREFERRED_LENGTH)) };
}

interface ColumnWidths {
  columnIndex: number;
  minimumWidth: number;
  preferredWidth: number;
}

function estimateWidths(columns: ColumnLengths[], fontSize: number): ColumnWidths[] {
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  return columns.map((column, columnIndex) => ({
    columnIndex,
    minimumWidth: column.minimum * characterWidth + 2 * CELL_PADDING,
    preferredWidth: column.preferred * characterWidth + 2 * CELL_PADDING,
  }));
}

function sumMinimumWidths(columns: ColumnWidths[]): number {
  return sumValues(columns.map((column) => column.minimumWidth));
}

/** Grows each column from its minimum towards its preferred width, then scales all to 100%. */
function distributeWidth(columns: ColumnWidths[], contentWidth: number): ColumnGroup {
  const minimumTotal = sumMinimumWidths(columns);
  const missingWidth = sumValues(columns.map((column) => column.preferredWidth)) - minimumTotal;
  const remainingWidth = Math.max(0, contentWidth - minimumTotal);
  const growthRatio = missingWidth > remainingWidth ? remainingWidth / missingWidth : 1;
  const totalWidth = minimumTotal + missingWidth * growthRatio;
  return columns.map(({ columnIndex, minimumWidth, preferredWidth }) => {
    const width = minimumWidth + (preferredWidth - minimumWidth) * growthRatio;
    return { columnIndex, widthPercent: (100 * width) / totalWidth };
  });
}

function splitColumns(
  columns: ColumnWidths[],
  keyColumnCount: number,
  contentWidth: number,
): ColumnWidths[][] {
  const keyColumns = columns.slice(0, keyColumnCount);
  let group = [...keyColumns];
  const groups = [group];
  for (const column of columns.slice(keyColumnCount)) {
    const isOverflowing = sumMinimumWidths(group) + column.minimumWidth > contentWidth;
    if (isOverflowing && group.length > keyColumnCount) {
      group = [...keyColumns];
      groups.push(group);
    }
    group.push(column);
  }
  return groups;
}

/**
 * Fits the columns to `contentWidth` (points). A table that is too wide gets a smaller font; if it
 * is still too wide, it is split into groups that each repeat the first `keyColumnCount` columns.
 */
export function calculateTableLayout(
  columns: ColumnLengths[],
  keyColumnCount: number,
  contentWidth: number,
): TableLayout {
  const isWide = sumMinimumWidths(estimateWidths(columns, NORMAL_FONT_SIZE)) > contentWidth;
  const fontSize = isWide ? COMPACT_FONT_SIZE : NORMAL_FONT_SIZE;
  const groups = splitColumns(estimateWidths(columns, fontSize), keyColumnCount, contentWidth);
  return { fontSize, columnGroups: groups.map((group) => distributeWidth(group, contentWidth)) };
}
