import type { ResultRow, Schemas } from '../src';

type Change = Schemas['Change'];
type PushItem = Schemas['PushItem'];
type PushResult = Schemas['PushResult'];

const DEFAULT_PAGE_SIZE = 2000;

interface Version extends Change {
  deviceId: string | null;
}

/** One teacher's rows: last `updatedAt` wins, a cursor, and a losing Result kept as a copy. */
export class FakeTableStore {
  /** In the order of `changeNumber`. */
  private readonly versions = new Map<string, Version & { changeNumber: number }>();
  private readonly copiedVersions = new Set<string>();
  private readonly generateId: () => string;
  private lastChangeNumber = 0;

  constructor(generateId: () => string) {
    this.generateId = generateId;
  }

  applyItem(item: PushItem, deviceId: string | null): PushResult {
    const { id, table } = item;
    const row = { ...item.row, deleted: item.op === 'delete' || item.row.deleted };
    const incoming: Version = { table, row, deviceId };
    const stored = this.versions.get(`${table}/${row.id}`);
    if (!stored) {
      this.storeVersion(incoming);
      return { id, status: 'applied' };
    }

    const storedMs = Date.parse(stored.row.updatedAt);
    const isSameDevice = stored.deviceId === deviceId;
    if (isSameDevice && storedMs === Date.parse(row.updatedAt)) {
      return { id, status: 'applied', row: stored.row };
    }

    const isNewer = Date.parse(row.updatedAt) > storedMs;
    const [winner, loser] = isNewer ? [incoming, stored] : [stored, incoming];
    if (isNewer) this.storeVersion(incoming);
    const isConcurrent = deviceId
      ? !isSameDevice && storedMs !== Date.parse(item.baseUpdatedAt ?? '')
      : !isNewer;
    const conflictRow = table === 'result' && isConcurrent && this.copyLoser(winner, loser);
    const result: PushResult = isNewer
      ? { id, status: 'applied' }
      : { id, status: 'superseded', row: stored.row };
    return conflictRow ? { ...result, status: 'conflict', conflictRow } : result;
  }

  getPage(since = '0', limit = DEFAULT_PAGE_SIZE): Schemas['PullResponse'] {
    const versions = [...this.versions.values()].filter(
      ({ changeNumber }) => changeNumber > Number(since),
    );
    const page = versions.slice(0, limit);
    return {
      changes: page.map(({ table, row }) => ({ table, row })),
      cursor: String(page.at(-1)?.changeNumber ?? since),
      hasMore: versions.length > limit,
    };
  }

  private copyLoser(winner: Version, loser: Version): ResultRow | undefined {
    const winningRow = winner.row as ResultRow;
    const losingRow = loser.row as ResultRow;
    const isSamePayload = JSON.stringify(winningRow.payload) === JSON.stringify(losingRow.payload);
    const versionKey = `${losingRow.id}/${loser.deviceId}/${losingRow.updatedAt}`;
    if (losingRow.deleted || (isSamePayload && !winningRow.deleted)) return undefined;
    if (this.copiedVersions.has(versionKey)) return undefined;
    this.copiedVersions.add(versionKey);
    const row: ResultRow = {
      ...losingRow,
      id: this.generateId(),
      originalResultId: losingRow.id,
      syncState: 'conflict',
    };
    this.storeVersion({ ...loser, row });
    return row;
  }

  private storeVersion(version: Version): void {
    const key = `${version.table}/${version.row.id}`;
    this.lastChangeNumber += 1;
    this.versions.delete(key);
    this.versions.set(key, { ...version, changeNumber: this.lastChangeNumber });
  }
}
