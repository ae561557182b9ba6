import type { SessionRow } from '@chalkline/api';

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
