import type { SessionRow, ToolInstanceRow } from '@chalkline/api';
import {
  selectChildRows,
  selectInstanceResults,
  selectSessionResults,
  type RowChange,
} from '@chalkline/sync';
import { buildDeletions } from '@/state/deletions';
import type { RootState } from '@/store';

// A Result's parent is its student and a tool's other rows have the session as parent, so the
// server's cascade reaches neither from a tool instance, and no Result from a session.

const INSTANCE_OWNED_TABLES = [
  'observationGrid',
  'team',
  'tournament',
  'orienteeringControl',
] as const;

export function buildInstanceDeletion(state: RootState, instance: ToolInstanceRow): RowChange[] {
  return [
    ...buildDeletions('result', selectInstanceResults(state, instance.id)),
    ...INSTANCE_OWNED_TABLES.flatMap((table) =>
      buildDeletions(
        table,
        selectChildRows(state, table, instance.sessionId).filter(
          (row) => row.toolInstanceId === instance.id,
        ),
      ),
    ),
    ...buildDeletions('toolInstance', [instance]),
  ];
}

export function buildSessionDeletion(state: RootState, session: SessionRow): RowChange[] {
  return [
    ...buildDeletions('result', selectSessionResults(state, session.id)),
    ...buildDeletions('session', [session]),
  ];
}
