import type { SessionRow } from '@chalkline/api';
import { toCalendarDate, toTimestamp } from '../calendarDate';

/** A session left open on an earlier date counts as ended; no write is needed to end it. */
export function isSessionOpen(session: SessionRow, today: string): boolean {
  return !session.endedAt && session.date === today;
}

/** Returns a copy of `sessions`, newest first. */
export function sortSessions(sessions: readonly SessionRow[]): SessionRow[] {
  return [...sessions].sort(
    (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
  );
}

export function findOpenSession(
  sessions: readonly SessionRow[],
  today: string,
): SessionRow | undefined {
  return sortSessions(sessions.filter((session) => isSessionOpen(session, today)))[0];
}

/** Lists the distinct activities of `sessions`, latest first, then the unused `commonActivities`. */
export function suggestActivities(
  sessions: readonly SessionRow[],
  commonActivities: readonly string[],
): string[] {
  const activities = [...sortSessions(sessions).map((row) => row.activity), ...commonActivities];
  const keys = activities.map((activity) => activity.toLowerCase());
  return activities.filter(
    (activity, index) => activity !== '' && keys.indexOf(activity.toLowerCase()) === index,
  );
}

/** A Result entered after the lesson's day is dated from the lesson, to keep the timeline's order. */
export function getResultTimestamp(session: SessionRow, nowMs: number): string {
  return toCalendarDate(nowMs) === session.date ? toTimestamp(nowMs) : session.startedAt;
}
