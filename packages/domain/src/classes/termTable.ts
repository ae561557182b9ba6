import type { ExemptionRow, ResultRow, SessionRow, SwimStepRow } from '@chalkline/api';
import { countValidatedSteps } from '../assessment/swimming';
import { addCalendarDays, parseDate } from '../calendarDate';
import { filterResults, type ResultTool } from '../results';
import { getLatestMas } from '../timing/mas';
import { getAttendance } from './attendance';
import { sortSessions } from './session';

/** Dates are inclusive. A null field does not filter. */
export interface TermFilter {
  fromDate: string | null;
  toDate: string | null;
  activity: string | null;
}

export interface TermStudentRows {
  results: readonly ResultRow[];
  swimSteps: readonly SwimStepRow[];
  exemptions: readonly ExemptionRow[];
}

export interface TermSummary {
  /** The latest MAS by the filter's last date, whatever its activity. */
  masKmh: number | null;
  /** The steps validated by the filter's last date. */
  swimStepCount: number;
  /** The mean feedback level, from 1 to 4. */
  engagement: number | null;
  absentCount: number;
  excusedCount: number;
}

/** The Results of one use of a tool. */
export interface TermResultGroup {
  key: string;
  session: SessionRow;
  tool: ResultTool;
  toolInstanceId: string | null;
  resultByStudentId: Map<string, ResultRow>;
}

export function filterSessions(
  sessions: readonly SessionRow[],
  { fromDate, toDate, activity }: TermFilter,
): SessionRow[] {
  return sessions.filter(
    (session) =>
      (fromDate === null || session.date >= fromDate) &&
      (toDate === null || session.date <= toDate) &&
      (activity === null || session.activity === activity),
  );
}

/** Summarizes one student over `sessions`, which end on `toDate` at the latest. */
export function summarizeTerm(
  { results, swimSteps, exemptions }: TermStudentRows,
  sessions: readonly SessionRow[],
  toDate: string | null,
): TermSummary {
  const sessionIds = new Set<string | null>(sessions.map(({ id }) => id));
  const endMs = toDate === null ? Infinity : parseDate(addCalendarDays(toDate, 1)).getTime();
  const levels = filterResults(results, 'summary')
    .filter(({ sessionId }) => sessionIds.has(sessionId))
    .map(({ payload }) => payload.level);
  const statuses = sessions.map(({ date }) => getAttendance(exemptions, date).status);
  return {
    masKmh: getLatestMas(
      filterResults(results, 'mas').filter(({ createdAt }) => Date.parse(createdAt) < endMs),
    ),
    swimStepCount: countValidatedSteps(
      swimSteps.filter(({ validatedAt }) => toDate === null || (validatedAt ?? '') <= toDate),
    ),
    engagement:
      levels.length === 0 ? null : levels.reduce((sum, level) => sum + level) / levels.length,
    absentCount: statuses.filter((status) => status === 'absent').length,
    excusedCount: statuses.filter((status) => status === 'excused').length,
  };
}

/** Groups the Results of `sessions`, newest session first. Feedback is left to `summarizeTerm`. */
export function groupTermResults(
  sessions: readonly SessionRow[],
  getSessionResults: (sessionId: string) => readonly ResultRow[],
): TermResultGroup[] {
  return sortSessions(sessions).flatMap((session) => {
    const groupByKey = new Map<string, TermResultGroup>();
    for (const result of getSessionResults(session.id)) {
      const { tool, toolInstanceId = null } = result;
      if (tool === 'summary') continue;
      const key = `${toolInstanceId ?? session.id}/${tool}`;
      const group = groupByKey.get(key) ?? {
        key,
        session,
        tool,
        toolInstanceId,
        resultByStudentId: new Map(),
      };
      group.resultByStudentId.set(result.studentId, result);
      groupByKey.set(key, group);
    }
    return [...groupByKey.values()].sort((left, right) => (left.key < right.key ? -1 : 1));
  });
}

/** Returns a stably sorted copy of `items`. Items without a value come last in both directions. */
export function sortByValue<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
  isDescending: boolean,
): Item[] {
  const entries = items.map((item) => ({ item, value: getValue(item) }));
  entries.sort((left, right) => {
    if (left.value === null || right.value === null) {
      return Number(left.value === null) - Number(right.value === null);
    }
    return isDescending ? right.value - left.value : left.value - right.value;
  });
  return entries.map(({ item }) => item);
}
