const MAX_CELL_LENGTH = 200;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;
/** Quotation marks left by a space after the delimiter, or by Excel's `="text"` notation. */
const SURROUNDING_QUOTES = /^=?"([^"]*)"$/;

/** Normalizes whitespace and Unicode composition, and truncates to `MAX_CELL_LENGTH`. */
export function normalizeCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH).replace(SURROUNDING_QUOTES, '$1');
  const composed = NON_ASCII_CHARACTER.test(text)
    ? text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC')
    : text;
  return composed.replace(/\s+/g, ' ').trim();
}

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
}

export function countFilledCells(row: string[]): number {
  return row.filter(Boolean).length;
}
