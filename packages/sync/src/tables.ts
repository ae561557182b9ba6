import type { Row, TableName } from '@chalkline/api';

type DistributiveOmit<T, K extends PropertyKey> = T extends unknown ? Omit<T, K> : never;

/** A row as the app writes it. The engine stamps `updatedAt`; `deleted` defaults to false. */
export type RowInput<T extends TableName> = DistributiveOmit<Row<T>, 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};

export type RowChange = { [T in TableName]: { table: T; row: RowInput<T> } }[TableName];

/** A complete row with the name of its table. */
export type TableRow = { [T in TableName]: { table: T; row: Row<T> } }[TableName];

export const PARENT_BY_TABLE = {
  class: null,
  timerPreset: null,
  student: { table: 'class', field: 'classId' },
  session: { table: 'class', field: 'classId' },
  exemption: { table: 'student', field: 'studentId' },
  result: { table: 'student', field: 'studentId' },
  swimStep: { table: 'student', field: 'studentId' },
  toolInstance: { table: 'session', field: 'sessionId' },
  observationGrid: { table: 'session', field: 'sessionId' },
  team: { table: 'session', field: 'sessionId' },
  tournament: { table: 'session', field: 'sessionId' },
  orienteeringControl: { table: 'session', field: 'sessionId' },
  match: { table: 'tournament', field: 'tournamentId' },
  punch: { table: 'orienteeringControl', field: 'controlId' },
} as const satisfies { [T in TableName]: { table: TableName; field: keyof Row<T> } | null };

export type RootTableName = 'class' | 'timerPreset';
export type ChildTableName = Exclude<TableName, RootTableName>;

export const TABLE_NAMES = Object.keys(PARENT_BY_TABLE) as TableName[];

const PARENT_TABLES = new Set<TableName>(
  Object.values(PARENT_BY_TABLE).flatMap((parent) => (parent ? [parent.table] : [])),
);

/** Whether rows of `table` can have children. Deleting such a row is final. */
export function isParentTable(table: TableName): boolean {
  return PARENT_TABLES.has(table);
}

export function getTableDepth(table: TableName): number {
  const parent = PARENT_BY_TABLE[table];
  return parent ? getTableDepth(parent.table) + 1 : 0;
}

export function getRowKey(table: TableName, id: string): string {
  return `${table}/${id}`;
}

export function isConflictCopy({ table, row }: RowChange): boolean {
  return table === 'result' && row.originalResultId != null;
}

export const ROOT_PARTITION = 'root';
export const CONFLICTS_PARTITION = 'conflicts';

/**
 * A partition is the unit of storage and of loading: the direct children of one row, under that
 * row's key. Rows without a parent share one partition, and so do conflict copies.
 */
export function getPartitionKey(change: RowChange): string {
  const parent = PARENT_BY_TABLE[change.table];
  if (!parent) return ROOT_PARTITION;
  if (isConflictCopy(change)) return CONFLICTS_PARTITION;
  const fields: Record<string, unknown> = change.row;
  return getRowKey(parent.table, String(fields[parent.field]));
}
