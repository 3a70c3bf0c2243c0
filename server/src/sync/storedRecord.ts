import type { SeenIds } from './changeSchemas.js';
import type { RecordOf, SyncRecord } from './recordSchemas.js';

/** A purged record keeps its entity in storage; only its `data` becomes a tombstone. */
export type StoredEntity = Exclude<SyncRecord['entity'], 'tombstone'>;

export interface FieldClock {
  /** The clamped timestamp of the change that wrote the field. Changes compete with it. */
  timestamp: number;
  /** The record's `updatedAt` after that write. Snapshots compete with it. */
  recordUpdatedAt: number;
}

export interface MergeState {
  /** Recognizes a repeated create, so that creating a record needs no receipt. */
  createChangeId: string;
  /** The clock of every field that is not in `clocks`. */
  createTimestamp: number;
  clocks?: Record<string, FieldClock>;
  /** What the authors of the current deletion had seen. */
  seen?: SeenIds;
  /** The profile's epoch when an edit of the version's audio last arrived. */
  audioEditEpoch?: string;
}

export interface StoredRecord<Data extends SyncRecord = SyncRecord> {
  entity: StoredEntity;
  /** The word's id for a word, its versions and its events. Otherwise the record's own id. */
  rootId: string;
  /** What a pull returns. */
  data: Data;
  mergeState: MergeState | null;
}

export type MutableRecord<Entity extends 'profile' | 'word' | 'version'> = StoredRecord<
  RecordOf<Entity>
> & { mergeState: MergeState };
export type MergeableRecord = MutableRecord<'profile' | 'word' | 'version'>;
export type DeletableRecord = MutableRecord<'word' | 'version'>;

/** Creates a record that belongs to no word and is never merged. */
export function createStandaloneRecord(entity: StoredEntity, data: SyncRecord): StoredRecord {
  return { entity, rootId: data.id, data, mergeState: null };
}

export function isPurged(record: StoredRecord | undefined): boolean {
  return record?.data.entity === 'tombstone';
}

export function isDeletable(record: StoredRecord): record is DeletableRecord {
  return record.data.entity === 'word' || record.data.entity === 'version';
}

export function isMergeable(record: StoredRecord): record is MergeableRecord {
  return record.data.entity === 'profile' || isDeletable(record);
}

export function listMediaIds(data: SyncRecord): string[] {
  switch (data.entity) {
    case 'word':
      return data.photoMediaId ? [data.photoMediaId] : [];
    case 'version':
      return data.audio ? [data.audio.mediaId] : [];
    case 'historyEvent':
      return [data.oldMediaId, data.newMediaId].filter((id) => id !== null);
    default:
      return [];
  }
}
