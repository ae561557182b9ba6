import Papa from 'papaparse';
import { RosterError } from './errors';
import { findHeader } from './headers';
import { assertRosterSize, MAX_COLUMN_COUNT, MAX_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits';
import { isPersonName } from './names';
import { countFilledCells, normalizeCell } from './text';
import type { RosterGrid } from './types';
import { parseSex } from './values';

/** In order of preference. */
const DELIMITERS = ['\t', ';', '|', ','];
/** The ASCII unit separator, which no roster contains: each line is one cell. */
const NO_DELIMITER = '\u001f';
const LINE_BREAK = /\r\n|[\r\n\v\f\u2028\u2029]/;
const COLUMN_GAP = / {2,}/g;
const REPLACEMENT_CHARACTER = '\ufffd';

function splitLines(text: string): string[] {
  const lines = text.split(LINE_BREAK);
  if (/\p{L}/u.test(lines.slice(MAX_ROW_COUNT).join(''))) {
    throw new RosterError({ code: 'tableTooLarge' });
  }
  return lines.slice(0, MAX_ROW_COUNT);
}

function parseLines(
  lines: string[],
  delimiter: string,
): { rows: string[][]; errors: Papa.ParseError[] } {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  return { rows: data.map((row) => row.slice(0, MAX_COLUMN_COUNT + 1).map(normalizeCell)), errors };
}

/**
 * Papa Parse's own detection expects the same number of cells on each line, which title and footer
 * rows break. This prefers the delimiter that reveals a header, then one that splits most lines.
 */
function detectDelimiter(sampleLines: string[]): string {
  const sample = sampleLines.join('');
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map(
    (delimiter) => {
      const rows = parseLines(sampleLines, delimiter).rows.filter(countFilledCells);
      const header = findHeader(rows);
      const isSingleColumn = header !== null && rows[header.rowIndex]?.length === 1;
      return {
        delimiter,
        fieldCount: header?.fieldCount ?? 0,
        // Under a one-cell header, a comma is part of "Baker, Adam".
        splitRatio:
          isSingleColumn && delimiter === ','
            ? 0
            : rows.filter((row) => row.length > 1).length / rows.length,
      };
    },
  );
  const match =
    candidates.find((candidate) => candidate.fieldCount > 1) ??
    candidates.find((candidate) => candidate.splitRatio >= 0.5) ??
    candidates.find((candidate) => candidate.delimiter !== ',');
  return match?.delimiter ?? NO_DELIMITER;
}

/** Replaces runs of spaces by tabs if they separate the cells of a header, as in a printout. */
function convertAlignedColumns(lines: string[]): string[] {
  const sampleLines = lines.slice(0, SAMPLE_ROW_COUNT);
  const header = findHeader(
    sampleLines.map((line) => line.trim().split(COLUMN_GAP, MAX_COLUMN_COUNT).map(normalizeCell)),
  );
  const isAligned =
    header !== null && header.fieldCount > 1 && detectDelimiter(sampleLines) === NO_DELIMITER;
  return isAligned ? lines.map((line) => line.trim().replace(COLUMN_GAP, '\t')) : lines;
}

/** Returns the names of a list typed on one line ("Léa, Hugo, Emma"), or `null` for a table. */
function readInlineList(rows: string[][]): string[] | null {
  const [row, ...otherRows] = rows.filter(countFilledCells);
  if (!row || otherRows.length > 0 || findHeader([row])) return null;
  const cells = row.filter(Boolean);
  if (!cells.every((cell) => isPersonName(cell) && parseSex(cell) === null)) return null;
  const isList =
    cells.length > 2 || (cells.length === 2 && cells.every((cell) => cell.includes(' ')));
  return isList ? cells : null;
}

/** Splits delimited text or a pasted list into cells. Throws a `RosterError`. */
export function readRosterText(text: string): RosterGrid {
  assertRosterSize(text.length);
  const lines = convertAlignedColumns(splitLines(text));
  const invalidLineIndex = lines.findIndex((line) => line.includes(REPLACEMENT_CHARACTER));
  if (invalidLineIndex >= 0) {
    throw new RosterError({ code: 'invalidCharacters', lineNumber: invalidLineIndex + 1 });
  }
  const { rows, errors } = parseLines(lines, detectDelimiter(lines.slice(0, SAMPLE_ROW_COUNT)));
  // After a stray quotation mark, the following lines would be merged into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new RosterError({ code: 'unclosedQuote', lineNumber: (quoteError.row ?? 0) + 1 });
  }
  if (rows.some((row) => row[MAX_COLUMN_COUNT])) throw new RosterError({ code: 'tableTooLarge' });
  return { sheetName: null, rows: readInlineList(rows)?.map((name) => [name]) ?? rows };
}
