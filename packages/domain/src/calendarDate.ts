import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the YYYY-MM-DD date of `instant` in the device's time zone. */
export function toCalendarDate(instant: number | Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Parses a YYYY-MM-DD date as local midnight, and an ISO timestamp as its instant. */
export function parseDate(isoText: string): Date {
  return parseISO(isoText);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseDate(calendarDate), dayCount));
}

/** Counts the days from `fromDate` to `toDate`, both included. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseDate(toDate), parseDate(fromDate)) + 1;
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

const SCHOOL_YEAR_START_MONTH = 8;

/** Returns the school year that contains `calendarDate`, as "2026–27". A year starts in August. */
export function getSchoolYear(calendarDate: string): string {
  const [year = 0, month = 0] = calendarDate.split('-').map(Number);
  const startYear = month >= SCHOOL_YEAR_START_MONTH ? year : year - 1;
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}

/** Returns the school year of `calendarDate`, between the previous one and the next. */
export function listAdjacentSchoolYears(calendarDate: string): string[] {
  return [-1, 0, 1].map((offset) =>
    getSchoolYear(toCalendarDate(addYears(parseDate(calendarDate), offset))),
  );
}
