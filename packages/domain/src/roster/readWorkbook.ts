import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { RosterError } from './errors';
import { findHeader } from './headers';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits';
import { countFilledCells, normalizeCell } from './text';
import type { RosterGrid } from './types';

const MAX_INFLATED_BYTES = 16 * 1024 * 1024;
/** DEFLATE expands by at most 1,032 times, so one chunk overshoots the limit by at most 4 MB. */
const CHUNK_BYTES = 4096;
const MAX_CELL_COUNT = 1_000_000;
const WORKBOOK_PATH = 'xl/workbook.xml';
const XML_PART_PATH = /^xl\/.*\.(xml|rels)$/;
/** The address in the opening tag of a cell that has content. */
const CELL_ADDRESS = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
/** Excel's last row is 1,048,576. */
const INVALID_ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br=["']\d{8}/;

type XmlParts = Record<string, Uint8Array>;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Counts bytes as they are inflated, because the sizes that an archive declares can be false. */
function inflateXmlParts(archive: Uint8Array): XmlParts {
  const parts: XmlParts = {};
  let inflatedByteCount = 0;
  const unzip = new Unzip((file) => {
    if (!XML_PART_PATH.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts[file.name] = concatenateChunks(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (inflatedByteCount > MAX_INFLATED_BYTES) throw new RosterError({ code: 'tableTooLarge' });
  }
  return parts;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The parser allocates every cell up to the last one, so one distant cell could exhaust memory. */
function assertSheetDimensions(parts: XmlParts): void {
  let cellCount = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    let rowCount = 0;
    let columnCount = 0;
    for (const [, letters = '', digits] of xml.matchAll(CELL_ADDRESS)) {
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
    cellCount += rowCount * columnCount;
    const isTooLarge =
      rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT || cellCount > MAX_CELL_COUNT;
    if (isTooLarge || INVALID_ROW_NUMBER.test(xml))
      throw new RosterError({ code: 'tableTooLarge' });
  }
}

function formatWorkbookCell(value: unknown): string {
  // The parser gives dates in UTC. toJSON returns null for an invalid date.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return value == null ? '' : normalizeCell(String(value));
}

async function parseWorkbook(archive: Uint8Array, fileName: string): Promise<RosterGrid[]> {
  const parts = inflateXmlParts(archive);
  if (!parts[WORKBOOK_PATH]) throw new RosterError({ code: 'unsupportedFile', fileName });
  assertSheetDimensions(parts);
  // read-excel-file inflates large entries in a Worker, which Hermes lacks. An archive without
  // compression is read on the calling thread.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: data.map((row) => row.map(formatWorkbookCell)),
  }));
}

/** Returns the non-empty worksheets, those with a header first. Rejects with a `RosterError`. */
export async function readWorkbook(archive: Uint8Array, fileName: string): Promise<RosterGrid[]> {
  const grids = await parseWorkbook(archive, fileName).catch((cause: unknown) => {
    throw cause instanceof RosterError
      ? cause
      : new RosterError({ code: 'damagedFile' }, { cause });
  });
  const filledGrids = grids.filter((grid) => grid.rows.some(countFilledCells));
  if (filledGrids.length === 0) throw new RosterError({ code: 'noNamesFound' });
  const gridsWithHeader = filledGrids.filter((grid) => findHeader(grid.rows));
  return [...gridsWithHeader, ...filledGrids.filter((grid) => !gridsWithHeader.includes(grid))];
}
