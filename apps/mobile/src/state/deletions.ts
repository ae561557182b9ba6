import type { TableName } from '@chalkline/api';
import type { RowChange, RowInput } from '@chalkline/sync';

/** Returns the changes that delete `rows` from `table`. */
export function buildDeletions<Table extends TableName>(
  table: Table,
  rows: readonly RowInput<Table>[],
): RowChange[] {
  return rows.map((row) => ({ table, row: { ...row, deleted: true } }) as RowChange);
}
