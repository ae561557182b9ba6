import type { ExemptionRow } from '@chalkline/api';
import { addCalendarDays } from '../calendarDate';
import { coversDate } from './attendance';

export type DateRange = Pick<ExemptionRow, 'fromDate' | 'toDate'>;

export type ExemptionPeriod = 'current' | 'upcoming' | 'past';

/** Returns the parts of `range` before and after `removed`: none, one or two ranges. */
export function subtractDateRange(range: DateRange, removed: DateRange): DateRange[] {
  const { fromDate, toDate } = range;
  if (toDate < removed.fromDate || removed.toDate < fromDate) return [{ fromDate, toDate }];
  return [
    { fromDate, toDate: addCalendarDays(removed.fromDate, -1) },
    { fromDate: addCalendarDays(removed.toDate, 1), toDate },
  ].filter((part) => part.fromDate <= part.toDate);
}

/** Groups the excusals around `today`, each group nearest first. Absences are left out. */
export function groupExcusals(
  exemptions: readonly ExemptionRow[],
  today: string,
): Record<ExemptionPeriod, ExemptionRow[]> {
  const excusals = exemptions.filter(({ kind }) => kind !== 'absent');
  return {
    current: excusals
      .filter((excusal) => coversDate(excusal, today))
      .sort((left, right) => left.toDate.localeCompare(right.toDate)),
    upcoming: excusals
      .filter(({ fromDate }) => fromDate > today)
      .sort((left, right) => left.fromDate.localeCompare(right.fromDate)),
    past: excusals
      .filter(({ toDate }) => toDate < today)
      .sort((left, right) => right.toDate.localeCompare(left.toDate)),
  };
}
