import assert from 'node:assert/strict';
import type { ResultRow, Schemas } from '@chalkline/api';
import type { RowInput } from '../../src';

interface RecordedScore {
  value: number;
  resultId: string;
  ancestorIds: string[];
}

export function getScoreValue(row: RowInput<'result'> | undefined): number | undefined {
  return row?.tool === 'score' ? row.payload.value : undefined;
}

/**
 * What one teacher did, recorded without the engine's help. Each score that is written has a value
 * of its own, which identifies that version wherever it ends up.
 */
export class Ledger {
  /** The scores whose write the device confirmed. */
  readonly storedScores: RecordedScore[] = [];
  /** The values that were on screen when the teacher replaced or deleted them. */
  readonly replacedValues = new Set<number | undefined>();
  /** The parents that the teacher deleted, even if a kill then lost the delete. */
  readonly deletedIds = new Set<string>();
  readonly storedDeletedIds = new Set<string>();
  readonly createdClassIds = new Set<string>();

  /** Checks the server's final rows, and returns how many scores had to be among them. */
  verify(changes: readonly Schemas['Change'][]): number {
    const liveChanges = changes.filter(({ row }) => !row.deleted);
    for (const { table, row } of liveChanges) {
      assert(!this.storedDeletedIds.has(row.id), `Deleted ${table} ${row.id} is back`);
      assert(table !== 'class' || this.createdClassIds.has(row.id), `Class ${row.id} is foreign`);
    }

    const liveVersions = new Set(
      liveChanges
        .filter(({ table }) => table === 'result')
        .map(({ row }) => row as ResultRow)
        .map((row) => `${row.originalResultId ?? row.id}/${getScoreValue(row)}`),
    );
    const expectedScores = this.storedScores.filter(
      ({ value, ancestorIds }) =>
        !this.replacedValues.has(value) && !ancestorIds.some((id) => this.deletedIds.has(id)),
    );
    for (const { resultId, value } of expectedScores) {
      assert(liveVersions.has(`${resultId}/${value}`), `Score ${value} of ${resultId} is lost`);
    }
    return expectedScores.length;
  }
}
