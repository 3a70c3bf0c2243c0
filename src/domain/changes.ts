import { listMediaReferences } from './media';
import type { HistoryEvent, Profile, Timestamp, Version, Word } from './types';

export type SyncEntity = 'profile' | 'word' | 'version' | 'historyEvent';

export type ChangedFields = Partial<
  Omit<Profile & Word & Version & HistoryEvent, 'id' | 'profileId' | 'updatedAt'>
>;

/** The server restores a deleted record if it has a version or recording outside these lists. */
export interface SeenIds {
  seenVersionIds: string[];
  seenMediaIds: string[];
}

export type ChangeOperation =
  /** `fields` holds every field of a new record, or the changed fields of an existing one. */
  | { operation: 'upsert'; fields: ChangedFields }
  /** A whole record with its `deletedAt`, in a full upload. */
  | ({ operation: 'snapshot'; fields: ChangedFields } & Partial<SeenIds>)
  | ({ operation: 'delete' } & SeenIds)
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

/** A change with the id that makes sending it twice harmless. */
export interface IdentifiedChange extends LocalChange {
  id: string;
}

export type ChangeResult =
  { status: 'applied' | 'superseded' } | { status: 'rejected'; code: string };

/** Lists what a device has seen of one word, so that its delete removes nothing else. */
export function listSeenIds(versions: Version[], historyEvents: HistoryEvent[]): SeenIds {
  return {
    seenVersionIds: versions.map(({ id }) => id),
    seenMediaIds: listMediaReferences({ versions, historyEvents }).map(({ mediaId }) => mediaId),
  };
}

/** Returns the id of the version that `change` adds or gives a new recording, if it does. */
export function getRecordedVersionId({ entity, recordId, action }: LocalChange): string | null {
  if (!('fields' in action)) return null;
  const { wordId, deletedAt, type, newMediaId, versionId } = action.fields;
  if (entity === 'version') return wordId && !deletedAt ? recordId : null;
  // The edit's own `audio` field looks the same for a trim, so its history event decides.
  return type === 'recordingReplaced' && newMediaId ? (versionId ?? null) : null;
}
