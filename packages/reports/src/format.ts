import type { ReportCell, ReportLanguage } from './types';

const HTML_SPECIAL_CHARACTERS = /[&<>"]/g;
const NEGATIVE_ZERO_SIGN = /^-(?=[0.,]+$)/;

// Constructing an Intl.NumberFormat is a native call on Hermes, so instances are reused.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: ReportLanguage, fractionDigits?: number): Intl.NumberFormat {
  const key = `${language}:${fractionDigits}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, {
      useGrouping: false,
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 3,
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

/** Returns a cell as plain text. `null`, `NaN` and infinities give an empty string. */
export function formatCell(
  cell: ReportCell | undefined,
  language: ReportLanguage,
  fractionDigits?: number,
): string {
  if (typeof cell === 'string') return cell;
  if (cell == null || !Number.isFinite(cell)) return '';
  if (Number.isInteger(cell) && !fractionDigits) return String(cell);
  return getNumberFormat(language, fractionDigits).format(cell).replace(NEGATIVE_ZERO_SIGN, '');
}

/** Escapes text for an element's content or a double-quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(HTML_SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** Replaces spaces with no-break spaces, so that a figure stays on one line with its unit. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
