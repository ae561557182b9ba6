import type { SessionRow } from '@chalkline/api';
import { findOpenSession, toCalendarDate, toTimestamp } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns the function that gives the class's open session, starting one if there is none. */
export function useStartSession(classId: string): () => Omit<SessionRow, 'updatedAt' | 'deleted'> {
  const { services, store, syncEngine } = useRuntime();
  return () => {
    const nowMs = services.getNow();
    const date = toCalendarDate(nowMs);
    const openSession = findOpenSession(
      selectChildRows(store.getState(), 'session', classId),
      date,
    );
    if (openSession) return openSession;
    const row = {
      id: services.generateId(),
      classId,
      date,
      activity: '',
      startedAt: toTimestamp(nowMs),
    };
    syncEngine.writeRows([{ table: 'session', row }]);
    return row;
  };
}
