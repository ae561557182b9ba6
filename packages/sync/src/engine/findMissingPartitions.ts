import type { SyncRootState } from '../state/reducer';
import { isPartitionLoaded } from '../state/rowCache';
import { selectClassRows, selectRootRows } from '../state/rowSelectors';
import {
  selectClassStatus,
  selectConflictCopies,
  selectStoredCopies,
} from '../state/statusSelectors';
import { CONFLICTS_PARTITION, getRowKey, ROOT_PARTITION } from '../tables';

const NESTED_PARENT_TABLES = ['student', 'session', 'tournament', 'orienteeringControl'] as const;

/**
 * The partitions that belong in memory and are not there: the students and sessions of current
 * classes, and everything under open classes. Loading them can reveal those of the next level.
 */
export function findMissingPartitions(state: SyncRootState): string[] {
  // The class of a conflict copy is known only through its student, who may be in any class.
  const hasUnresolvedStudent =
    selectConflictCopies(state).length < selectStoredCopies(state).length;
  const partitionKeys = [ROOT_PARTITION, CONFLICTS_PARTITION];
  for (const { id, archivedAt } of selectRootRows(state, 'class')) {
    const isOpen = ['loading', 'ready'].includes(selectClassStatus(state, id));
    if (isOpen || !archivedAt || hasUnresolvedStudent) partitionKeys.push(getRowKey('class', id));
    if (!isOpen) continue;
    for (const table of NESTED_PARENT_TABLES) {
      partitionKeys.push(
        ...selectClassRows(state, table, id).map((row) => getRowKey(table, row.id)),
      );
    }
  }
  return partitionKeys.filter((key) => !isPartitionLoaded(state.sync.cache, key));
}
