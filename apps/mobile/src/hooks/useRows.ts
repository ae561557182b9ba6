import type { Row, TableName } from '@chalkline/api';
import { selectChildRows, selectClassRows, selectRow, type ChildTableName } from '@chalkline/sync';
import { useAppSelector } from './useAppStore';

export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  return useAppSelector((state) => (id ? selectRow(state, table, id) : undefined));
}

export function useChildRows<Table extends ChildTableName>(
  table: Table,
  parentId: string,
): readonly Row<Table>[] {
  return useAppSelector((state) => selectChildRows(state, table, parentId));
}

/** Re-renders on any write to `table` in the class, so it does not suit a screen that records taps. */
export function useClassRows<Table extends ChildTableName>(
  table: Table,
  classId: string,
): readonly Row<Table>[] {
  return useAppSelector((state) => selectClassRows(state, table, classId));
}
