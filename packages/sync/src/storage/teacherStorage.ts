import { DocumentStore } from './documentStore';
import type { KeyValueStorage } from './keyValueStorage';
import { OutboxStore } from './outboxStore';
import { RowStore } from './rowStore';

/** All that the device stores for one teacher, under a key prefix of that teacher's. */
export class TeacherStorage {
  readonly rows: RowStore;
  readonly outbox: OutboxStore;
  private readonly documents: DocumentStore;

  constructor(storage: KeyValueStorage, teacherId: string, generateId: () => string) {
    this.documents = new DocumentStore(storage, `sync/${teacherId}/`, generateId);
    this.rows = new RowStore(this.documents);
    this.outbox = new OutboxStore(this.documents, generateId());
  }

  /** The cursor goes first, so that an interrupted removal is followed by a complete pull. */
  async removeAll(): Promise<void> {
    await this.rows.removeCheckpoint();
    await this.outbox.remove();
    await this.documents.removeAll();
  }
}
