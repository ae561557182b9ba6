import { isSameValue } from '../isSameValue';
import type { Outbox, OutboxItem, OutboxSegment } from '../state/outbox';
import { coalesceTask } from '../tasks';
import type { DocumentStore } from './documentStore';
import { StorageError } from './keyValueStorage';

const FORMAT_VERSION = 1;
const MANIFEST_NAME = 'manifest';

interface Manifest {
  formatVersion: number;
  deviceId: string;
  segmentIds: number[];
  lastStampMs: number;
}

interface StoredSegment {
  items: OutboxItem[];
  lastStampMs: number;
}

function getSegmentName(segmentId: number): string {
  return `outbox/${segmentId}`;
}

/** The write-ahead log: the outbox's segments, and a manifest that lists them. */
export class OutboxStore {
  deviceId: string;
  private readonly documents: DocumentStore;
  /** The latest outbox, until it is stored. */
  private unstoredOutbox: Outbox | undefined;
  private storedSegments = new Map<number, OutboxSegment | undefined>();
  private storedSegmentIds: number[] | undefined;

  /** `deviceId` is used unless the stored manifest has one. */
  constructor(documents: DocumentStore, deviceId: string) {
    this.documents = documents;
    this.deviceId = deviceId;
  }

  /** Resolves once the outbox last passed to `save` is stored. */
  readonly flush: () => Promise<void> = coalesceTask(async () => {
    const outbox = this.unstoredOutbox;
    if (!outbox) return;
    await this.writeOutbox(outbox);
    if (this.unstoredOutbox === outbox) this.unstoredOutbox = undefined;
  });

  save(outbox: Outbox): Promise<void> {
    this.unstoredOutbox = outbox;
    return this.flush();
  }

  async load(): Promise<{ items: OutboxItem[]; lastStampMs: number }> {
    await this.flush();
    const [manifest] = await this.documents.read<Manifest>([MANIFEST_NAME]);
    if (!manifest) return { items: [], lastStampMs: 0 };
    const { formatVersion, segmentIds } = manifest;
    if (formatVersion !== FORMAT_VERSION) {
      throw new StorageError(`Stored formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`);
    }
    const documents = await this.documents.read<StoredSegment>(segmentIds.map(getSegmentName));
    const segments = documents.map((segment, index) => {
      if (!segment) throw new StorageError(`Outbox segment ${segmentIds[index]} is missing`);
      return segment;
    });
    this.deviceId = manifest.deviceId;
    this.storedSegmentIds = segmentIds;
    this.storedSegments = new Map(segmentIds.map((id) => [id, undefined]));
    return {
      items: segments.flatMap((segment) => segment.items),
      lastStampMs: Math.max(manifest.lastStampMs, ...segments.map((each) => each.lastStampMs)),
    };
  }

  /** Records that the segments of `outbox`, which was built from `load`, need no write. */
  markLoaded(outbox: Outbox): void {
    for (const segment of outbox.segments) this.storedSegments.set(segment.id, segment);
  }

  /** Drops the stored outbox, and any write that is still due. */
  async remove(): Promise<void> {
    this.unstoredOutbox = undefined;
    await this.flush();
    await this.documents.remove([MANIFEST_NAME]);
  }

  private async writeOutbox({ segments, lastStampMs }: Outbox): Promise<void> {
    // Oldest first and one at a time, so that an interruption never stores a child without its parent.
    for (const segment of segments) {
      if (this.storedSegments.get(segment.id) === segment) continue;
      await this.documents.write([
        [getSegmentName(segment.id), { items: segment.items, lastStampMs }],
      ]);
      this.storedSegments.set(segment.id, segment);
    }

    const segmentIds = segments.map((segment) => segment.id);
    if (isSameValue(segmentIds, this.storedSegmentIds)) return;
    const { deviceId } = this;
    const manifest: Manifest = { formatVersion: FORMAT_VERSION, deviceId, segmentIds, lastStampMs };
    this.storedSegmentIds = undefined;
    await this.documents.write([[MANIFEST_NAME, manifest]]);

    const listedIds = new Set(segmentIds);
    const unlistedIds = [...this.storedSegments.keys()].filter((id) => !listedIds.has(id));
    await this.documents.remove(unlistedIds.map(getSegmentName));
    for (const id of unlistedIds) this.storedSegments.delete(id);
    this.storedSegmentIds = segmentIds;
  }
}
