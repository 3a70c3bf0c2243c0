import type { RecordOf } from './recordSchemas.js';
import {
  listMediaIds,
  type MutableRecord,
  type StoredEntity,
  type StoredRecord,
} from './storedRecord.js';

/**
 * The records that one transaction works on, with the writes to store at its end. It holds either
 * all records of a word or none.
 */
export class RecordSet {
  readonly changedRecords = new Set<StoredRecord>();
  readonly createdRecords = new Set<StoredRecord>();
  readonly removedEventIds: string[] = [];
  /** Files that purged records referenced. */
  readonly releasedMediaIds: string[] = [];
  /** The net change in the number of records that have content. */
  addedRecordCount = 0;

  private readonly recordByKey = new Map<string, StoredRecord>();
  private readonly recordsByRootId = new Map<string, Set<StoredRecord>>();

  constructor(records: StoredRecord[]) {
    for (const record of records) this.indexRecord(record);
  }

  findRecord(entity: StoredEntity, id: string): StoredRecord | undefined {
    return this.recordByKey.get(entity + id);
  }

  /** Returns a word's versions, deleted ones included and purged ones excluded. */
  listVersions(wordId: string): MutableRecord<'version'>[] {
    return this.listRecords(wordId).filter(
      (record): record is MutableRecord<'version'> => record.data.entity === 'version',
    );
  }

  listEvents(wordId: string): StoredRecord<RecordOf<'historyEvent'>>[] {
    return this.listRecords(wordId).filter(
      (record): record is StoredRecord<RecordOf<'historyEvent'>> =>
        record.entity === 'historyEvent',
    );
  }

  addRecord(record: StoredRecord): void {
    this.indexRecord(record);
    this.createdRecords.add(record);
    this.changedRecords.add(record);
    if (record.data.entity !== 'tombstone') this.addedRecordCount += 1;
  }

  /** Gives the record a new revision, so that every device pulls it again. */
  markChanged(record: StoredRecord): void {
    this.changedRecords.add(record);
  }

  markWordChanged(wordId: string): void {
    for (const record of this.listRecords(wordId)) this.changedRecords.add(record);
  }

  replaceWithTombstone(record: StoredRecord, purgedEntity: 'word' | 'version'): void {
    this.releaseContent(record);
    record.data = { entity: 'tombstone', id: record.data.id, purgedEntity };
    record.mergeState &&= { createChangeId: record.mergeState.createChangeId, createTimestamp: 0 };
    this.changedRecords.add(record);
  }

  removeEvent(record: StoredRecord): void {
    this.releaseContent(record);
    this.recordByKey.delete(record.entity + record.data.id);
    this.recordsByRootId.get(record.rootId)?.delete(record);
    this.changedRecords.delete(record);
    this.removedEventIds.push(record.data.id);
  }

  private listRecords(rootId: string): StoredRecord[] {
    return [...(this.recordsByRootId.get(rootId) ?? [])];
  }

  private indexRecord(record: StoredRecord): void {
    this.recordByKey.set(record.entity + record.data.id, record);
    const siblings = this.recordsByRootId.get(record.rootId) ?? new Set();
    this.recordsByRootId.set(record.rootId, siblings.add(record));
  }

  private releaseContent(record: StoredRecord): void {
    this.releasedMediaIds.push(...listMediaIds(record.data));
    this.addedRecordCount -= 1;
  }
}
