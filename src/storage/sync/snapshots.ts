import { and, eq, isNull, or, sql } from 'drizzle-orm';

import {
  listSeenIds,
  type ChangedFields,
  type LocalChange,
  type SeenIds,
  type SyncEntity,
} from '@/domain/changes';
import {
  createEditTimeLookup,
  EDITABLE_VERSION_FIELDS,
  EDITABLE_WORD_FIELDS,
} from '@/domain/fieldEdits';
import type { Timestamp, Version, Word } from '@/domain/types';

import type { WordBundle } from '../archiveRecords';
import { isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import { createUpsertChange } from '../outbox';
import { outbox } from '../schema';

interface SnapshotSource extends ChangedFields {
  id: string;
  profileId?: string;
  updatedAt: Timestamp;
  serverUpdatedAt?: Timestamp | null;
}

/** The ids of records that have changes in the outbox. */
export interface QueuedIds {
  changedIds: Set<string>;
  deletedIds: Set<string>;
}

/** Covers the profile record and the records of `wordIds`. */
export async function selectQueuedIds(
  session: Session,
  profileId: string,
  wordIds: string[],
): Promise<QueuedIds> {
  const isInProfile = eq(outbox.profileId, profileId);
  const rows = await session
    .select({ recordId: outbox.recordId, operation: sql<string>`action ->> 'operation'` })
    .from(outbox)
    .where(
      or(
        and(isInProfile, isAmong(outbox.wordId, wordIds)),
        and(isInProfile, isNull(outbox.wordId)),
      ),
    );
  const deleteRows = rows.filter(({ operation }) => operation === 'delete');
  return {
    changedIds: new Set(rows.map(({ recordId }) => recordId)),
    deletedIds: new Set(deleteRows.map(({ recordId }) => recordId)),
  };
}

/**
 * A snapshot stamps all its fields alike. A record with queued changes is therefore sent with its
 * earlier timestamp and as live; the outbox follows with those changes and their own timestamps.
 */
export function createSnapshot(
  { changedIds, deletedIds }: QueuedIds,
  entity: SyncEntity,
  record: SnapshotSource,
  wordId: string | null,
  seenIds?: SeenIds,
): LocalChange {
  const { id, profileId: _, updatedAt, serverUpdatedAt, ...fields } = record;
  if (deletedIds.has(id)) fields.deletedAt = null;
  return {
    entity,
    recordId: id,
    wordId,
    updatedAt: changedIds.has(id) ? (serverUpdatedAt ?? fields.createdAt ?? updatedAt) : updatedAt,
    action: { operation: 'snapshot', fields, ...(fields.deletedAt ? seenIds : undefined) },
  };
}

/** The server refuses to delete a word's last live version, so the live ones go first. */
function sortLiveFirst(versions: Version[]): Version[] {
  return [...versions].sort((first, second) => (first.deletedAt ?? 0) - (second.deletedAt ?? 0));
}

/** Returns snapshots of the word, its versions and its history. */
export function createWordSnapshots(queuedIds: QueuedIds, bundle: WordBundle): LocalChange[] {
  const { word, versions, historyEvents } = bundle;
  const hasDeletion = [word, ...versions].some(({ deletedAt }) => deletedAt !== null);
  const seenIds = hasDeletion ? listSeenIds(versions, historyEvents) : undefined;
  return [
    createSnapshot(queuedIds, 'word', word, word.id, seenIds),
    ...sortLiveFirst(versions).map((version) =>
      createSnapshot(queuedIds, 'version', version, word.id, seenIds),
    ),
    ...historyEvents.map((event) =>
      createSnapshot(queuedIds, 'historyEvent', { ...event, updatedAt: event.at }, word.id),
    ),
  ];
}

/**
 * For a word that the server may hold with edits of its own. The snapshots are stamped with
 * `createdAt`, so they only add missing records. Each edited field follows with its own timestamp.
 */
export function createWordMergeChanges(queuedIds: QueuedIds, bundle: WordBundle): LocalChange[] {
  const { word, versions, historyEvents } = bundle;
  const { changedIds } = queuedIds;
  const getEditTime = createEditTimeLookup(historyEvents.filter(({ id }) => !changedIds.has(id)));

  function listEdits<Item extends Word | Version>(
    entity: 'word' | 'version',
    record: Item,
    fieldNames: readonly (keyof Item & string)[],
  ): LocalChange[] {
    const { id, createdAt, updatedAt, deletedAt } = record;
    const edits = fieldNames.flatMap((name) => {
      const editedAt = getEditTime(id, name);
      if (editedAt === undefined) return [];
      const fields = { [name]: record[name] };
      return createUpsertChange(entity, { id, updatedAt: editedAt }, word.id, fields);
    });
    if (updatedAt === createdAt || changedIds.has(id)) return edits;
    // History has no event for a delete or a restore, so `updatedAt` stands in for its time.
    const action: LocalChange['action'] =
      deletedAt === null
        ? { operation: 'restore' }
        : { operation: 'delete', ...listSeenIds(versions, historyEvents) };
    return [...edits, { entity, recordId: id, wordId: word.id, updatedAt, action }];
  }

  const snapshots = createWordSnapshots(queuedIds, bundle).map((change) => ({
    ...change,
    updatedAt: ('fields' in change.action && change.action.fields.createdAt) || change.updatedAt,
  }));
  return [
    ...snapshots,
    ...sortLiveFirst(versions).flatMap((version) =>
      listEdits('version', version, EDITABLE_VERSION_FIELDS),
    ),
    ...listEdits('word', word, EDITABLE_WORD_FIELDS),
  ];
}
