import { isSameValue } from '../isSameValue';
import { getPartitionKey, isConflictCopy, type TableRow } from '../tables';
import type { DocumentStore } from './documentStore';

const CHECKPOINT_NAME = 'checkpoint';

export interface Checkpoint {
  /** Absent before the first page of the first pull. */
  cursor?: string;
  lastSyncedAt: string | null;
}

function getDocumentName(partitionKey: string): string {
  return `rows/${partitionKey}`;
}

function groupByPartition(tableRows: readonly TableRow[]): Map<string, TableRow[]> {
  const groups = new Map<string, TableRow[]>();
  for (const tableRow of tableRows) {
    const partitionKey = getPartitionKey(tableRow);
    const group = groups.get(partitionKey);
    if (group) group.push(tableRow);
    else groups.set(partitionKey, [tableRow]);
  }
  return groups;
}

/** A partition's rows by table. */
type StoredPartition = { [T in TableRow['table']]?: TableRow['row'][] };

/** Updates `partition` in place, and returns whether it changed. */
function mergeRows(partition: StoredPartition, tableRows: readonly TableRow[]): boolean {
  let hasChanged = false;
  for (const tableRow of tableRows) {
    const { table, row } = tableRow;
    const rows = (partition[table] ??= []);
    const index = rows.findIndex((storedRow) => storedRow.id === row.id);
    if (row.deleted && isConflictCopy(tableRow)) {
      // A resolved copy is never edited again, and its partition is read at every launch.
      if (index === -1) continue;
      rows.splice(index, 1);
    } else {
      if (isSameValue(rows[index], row)) continue;
      rows[index === -1 ? rows.length : index] = row;
    }
    hasChanged = true;
  }
  return hasChanged;
}

/** The device's replica of the server's rows. Edits reach it only once the server has answered. */
export class RowStore {
  private readonly documents: DocumentStore;

  constructor(documents: DocumentStore) {
    this.documents = documents;
  }

  /** Resolves to the rows of each partition, in the order of `partitionKeys`. */
  async readPartitions(partitionKeys: readonly string[]): Promise<TableRow[][]> {
    const partitions = await this.documents.read<StoredPartition>(
      partitionKeys.map(getDocumentName),
    );
    return partitions.map((partition = {}) =>
      Object.entries(partition).flatMap(([table, rows]) =>
        rows.map((row) => ({ table, row }) as TableRow),
      ),
    );
  }

  /** Calls must not overlap, because each reads, merges and rewrites whole partitions. */
  async writeRows(tableRows: readonly TableRow[]): Promise<void> {
    const groups = [...groupByPartition(tableRows)];
    const partitions = await this.documents.read<StoredPartition>(
      groups.map(([partitionKey]) => getDocumentName(partitionKey)),
    );
    await this.documents.write(
      groups.flatMap(([partitionKey, group], index) => {
        const partition = partitions[index] ?? {};
        return mergeRows(partition, group) ? [[getDocumentName(partitionKey), partition]] : [];
      }),
    );
  }

  async readCheckpoint(): Promise<Checkpoint> {
    const [checkpoint] = await this.documents.read<Checkpoint>([CHECKPOINT_NAME]);
    return checkpoint ?? { lastSyncedAt: null };
  }

  writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    return this.documents.write([[CHECKPOINT_NAME, checkpoint]]);
  }

  removeCheckpoint(): Promise<void> {
    return this.documents.remove([CHECKPOINT_NAME]);
  }
}
