import type { SessionRow } from '@chalkline/api';
import { hasTimeLeft, useActiveClocks } from '@/features/runningClocks/useActiveClocks';
import { useClockValue } from '@/hooks/useClockValue';

const POLL_INTERVAL_MS = 1_000;

/** Returns the ids of the session's tool instances whose clock runs or is paused, with time left. */
export function useActiveInstanceIds(session: SessionRow): string[] {
  // The Timer tab's clock, which has no class, is not part of the session.
  const clocks = useActiveClocks([session]).filter(({ classId }) => classId !== null);
  const joinedIds = useClockValue(
    (nowMs) =>
      clocks
        .filter((clock) => hasTimeLeft(clock, nowMs))
        .map(({ clockId }) => clockId)
        .join(),
    clocks.length > 0 ? POLL_INTERVAL_MS : null,
  );
  return joinedIds === '' ? [] : joinedIds.split(',');
}
