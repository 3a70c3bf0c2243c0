import type { HistoryEvent, Profile, Timestamp, Version, Word } from './types';

export type SyncEntity = 'profile' | 'word' | 'version' | 'historyEvent';

export type ChangedFields = Partial<
  Omit<Profile & Word & Version & HistoryEvent, 'id' | 'profileId' | 'updatedAt' | 'deletedAt'>
>;

export type ChangeOperation =
  /** `fields` holds every field of a new record, or the changed fields of an existing one. */
  | { operation: 'upsert'; fields: ChangedFields }
  /** The server restores the record if it has a version or recording outside these lists. */
  | { operation: 'delete'; seenVersionIds: string[]; seenMediaIds: string[] }
  | { operation: 'restore' }
  | { operation: 'purge' };

/** A local write that the server has yet to store. */
export interface LocalChange {
  entity: SyncEntity;
  recordId: string;
  /** The word that shows as pending while the change is queued. */
  wordId: string | null;
  updatedAt: Timestamp;
  action: ChangeOperation;
}
