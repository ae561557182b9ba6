import { ensureString } from 'ensure-string';
import { RosterError } from './errors';
import { assertRosterSize } from './limits';
import { readRosterText } from './readText';
import { readWorkbook } from './readWorkbook';
import type { RosterGrid } from './types';

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const PDF_SIGNATURE = '%PDF-';
/** The container of .xls and .doc files, and of an encrypted .xlsx file. */
const COMPOUND_FILE_SIGNATURE = '\u00d0\u00cf\u0011\u00e0';
const MARKUP_START = /^\s*(<(\?xml|!doctype|html|head|meta|table)|\{\\rtf|(\[\s*)?\{\s*")/i;

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

function createFormatError(fileName: string): RosterError {
  return new RosterError(
    /\.xls$/i.test(fileName) ? { code: 'legacyExcelFile' } : { code: 'unsupportedFile', fileName },
  );
}

/**
 * Returns one grid for a text file, and one for each non-empty worksheet of an XLSX file. The
 * content decides the format; `fileName` only selects the error. Rejects with a `RosterError`.
 */
export async function readRosterFile(bytes: Uint8Array, fileName: string): Promise<RosterGrid[]> {
  assertRosterSize(bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes, fileName);
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new RosterError({ code: 'pdfFile' });
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw /\.xlsx$/i.test(fileName)
      ? new RosterError({ code: 'passwordProtectedFile' })
      : createFormatError(fileName);
  }
  const text = ensureString(bytes);
  if (text.includes('\0') || MARKUP_START.test(text)) throw createFormatError(fileName);
  return [readRosterText(text)];
}
