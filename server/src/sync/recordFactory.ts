import type { ChangeOf, SeenIds } from './changeSchemas.js';
import {
  profileFieldsSchema,
  versionFieldsSchema,
  wordFieldsSchema,
  type Author,
  type SyncRecord,
} from './recordSchemas.js';
import type { StoredRecord } from './storedRecord.js';

export type ContentChange = ChangeOf<'upsert' | 'snapshot'>;

const REQUIRED_FIELDS = {
  profile: Object.keys(profileFieldsSchema.shape),
  word: Object.keys(wordFieldsSchema.shape),
  version: Object.keys(versionFieldsSchema.shape),
  historyEvent: [],
};

/** Whether the change has every field of a new record. */
export function isCompleteChange({ entity, fields }: ContentChange): boolean {
  return REQUIRED_FIELDS[entity].every((field) => field in fields);
}

export function getWordId({ fields }: ContentChange): string | undefined {
  return 'wordId' in fields ? fields.wordId : undefined;
}

/** Returns the deletion that a snapshot states. */
export function getDeletion(
  change: ContentChange,
  now: number,
): { deletedAt: number; seen: SeenIds } | undefined {
  if (change.operation !== 'snapshot') return undefined;
  if (change.entity !== 'word' && change.entity !== 'version') return undefined;
  const { fields, seenVersionIds = [], seenMediaIds = [] } = change;
  if (fields.deletedAt === null) return undefined;
  return { deletedAt: Math.min(fields.deletedAt, now), seen: { seenVersionIds, seenMediaIds } };
}

/** Creates the record of a complete change. */
export function createRecord(change: ContentChange, author: Author, now: number): StoredRecord {
  const { entity, recordId: id } = change;
  const rootId = getWordId(change) ?? id;
  if (change.entity === 'historyEvent') {
    const data = { entity: change.entity, id, ...change.fields, ...author };
    return { entity, rootId, data, mergeState: null };
  }

  const updatedAt = Math.min(change.updatedAt, now);
  const deletion = getDeletion(change, now);
  const data = {
    entity,
    id,
    ...change.fields,
    updatedAt,
    ...(entity !== 'profile' && { deletedAt: deletion?.deletedAt ?? null }),
    ...(entity === 'version' && author),
  } as SyncRecord;
  const mergeState = {
    createChangeId: change.id,
    createTimestamp: updatedAt,
    seen: deletion?.seen,
  };
  return { entity, rootId, data, mergeState };
}
