import { foldText } from './text';
import type { RosterStudent } from './types';

const MIN_BIRTH_YEAR = 1900;
const MAX_BIRTH_YEAR = 2099;
/** A two-digit year below this value is in the 2000s. */
const CENTURY_PIVOT = 70;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

// 1 and 2 are the codes of ISO 5218 and of French school systems.
const FEMALE_VALUE =
  /^(f|fille|fem|feminin|feminine|femme|female|girl|woman|mme|mlle|madame|miss|ms|2)$/;
const MALE_VALUE = /^(m|g|h|b|garcon|masc|masculin|masculine|homme|male|boy|man|mr|monsieur|1)$/;
const OTHER_VALUE = /^(x|o|other|autre|nb|non ?binary|non ?binaire|neutre|divers)$/;
const STAFF_ROLE =
  /\b(teacher|aide|admin(istrator)?|staff|parent|guardian|relative|proctor|enseignante?|professeure?|personnel|responsable)\b/;
/** "Classe : 5e B", "Class 7A", or a French class name anywhere in a title. */
const CLASS_HEADINGS = [
  /^classe?\s*(?::|de )?\s*(\S*\d\S*(?: \w\b)?)/i,
  /\b([3-6] ?(?:[eè]me|e|°) ?[A-Z\d])\b/,
];

/** "G" means "garçon" unless `isGGirl` is set. Returns `null` for an unknown value. */
export function parseSex(value: string, isGGirl = false): RosterStudent['sex'] {
  const key = foldText(value);
  if (FEMALE_VALUE.test(key) || (isGGirl && key === 'g')) return 'F';
  if (MALE_VALUE.test(key)) return 'M';
  return OTHER_VALUE.test(key) ? 'other' : null;
}

/** Tells whether a sex column uses the English B/G notation rather than the French F/G. */
export function usesBoyGirlNotation(header: string, values: string[]): boolean {
  const keys = new Set(values.map((value) => value.toLowerCase()));
  return keys.has('b') || (!keys.has('f') && /\b(sex|gender|girl)\b/i.test(header));
}

function findYear(value: string): number | null {
  const fullYear =
    /(?:^|\D)((?:19|20)\d\d)(?!\d)/.exec(value) ??
    /^((?:19|20)\d\d)(?:0\d|1[0-2])[0-3]\d$/.exec(value) ??
    /^[0-3]?\d[0-3]\d((?:19|20)\d\d)$/.exec(value);
  if (fullYear) return Number(fullYear[1]);

  const shortYear = /^[\p{L}\d]+[ ./-]+[\p{L}\d]+[ ,./-]+(\d\d)(?: |$)/u.exec(value);
  if (shortYear) {
    const year = Number(shortYear[1]);
    return year + (year < CENTURY_PIVOT ? 2000 : 1900);
  }

  const serialDay = /^(\d{5})(?:[.,]\d+)?$/.exec(value);
  if (serialDay)
    return new Date(SPREADSHEET_EPOCH_MS + Number(serialDay[1]) * DAY_MS).getUTCFullYear();

  return /^\d[ ,]\d{3}$/.test(value) ? Number(value.replace(/\D/, '')) : null;
}

/** Reads a year, or a date in any order of day and month. Returns `null` for anything else. */
export function parseBirthYear(value: string): number | null {
  const year = findYear(value);
  return year !== null && year >= MIN_BIRTH_YEAR && year <= MAX_BIRTH_YEAR ? year : null;
}

export function isStaffRole(value: string): boolean {
  return value !== '' && STAFF_ROLE.test(foldText(value));
}

/** Returns the class that a title row names, or `null`. */
export function parseClassHeading(text: string): string | null {
  return CLASS_HEADINGS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? null;
}
