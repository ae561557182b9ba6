import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useRoster } from '@/hooks/useRoster';
import { useRow } from '@/hooks/useRows';
import type { SessionContext } from '@/tools/types';

/** Returns the context of the route's `sessionId`, or undefined if the class has no such session. */
export function useSessionContext(): SessionContext | undefined {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const classRow = useCurrentClass();
  const session = useRow('session', sessionId);
  const today = useToday();
  const roster = useRoster(classRow.id, session?.date ?? today);
  return session?.classId === classRow.id ? { classRow, session, roster } : undefined;
}
