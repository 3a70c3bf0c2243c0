import { and, count, eq, gt, isNotNull, sql } from 'drizzle-orm';

import {
  listSeenIds,
  type ChangedFields,
  type IdentifiedChange,
  type LocalChange,
  type SeenIds,
  type SyncEntity,
} from '@/domain/changes';
import { listMediaReferences, type WordMediaReference } from '@/domain/media';
import type { Timestamp } from '@/domain/types';

import { insertRows, isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { enqueueTransfers } from '../outbox';
import { profileColumns, versionColumns, wordColumns } from '../records';
import {
  historyEvents,
  outbox,
  profiles,
  syncedProfiles,
  tombstones,
  versions,
  words,
} from '../schema';
import type { PushOutcome } from './pushQueue';

export interface UploadBatch {
  changes: IdentifiedChange[];
  media: WordMediaReference[];
  wordCount: number;
  /** Null when no word follows the requested position. */
  lastWordId: string | null;
}

interface SnapshotSource extends ChangedFields {
  id: string;
  profileId?: string;
  updatedAt: Timestamp;
  serverUpdatedAt?: Timestamp | null;
}

type CreateSnapshot = (
  entity: SyncEntity,
  record: SnapshotSource,
  wordId: string | null,
  seenIds?: SeenIds,
) => IdentifiedChange;

/**
 * A snapshot stamps all its fields alike. A record with queued changes is therefore sent with its
 * earlier timestamp and as live; the outbox follows with those changes and their own timestamps.
 */
async function prepareSnapshots(
  journal: Journal,
  session: Session,
  profileId: string,
): Promise<CreateSnapshot> {
  const queuedChanges = await session
    .select({ recordId: outbox.recordId, operation: sql<string>`action ->> 'operation'` })
    .from(outbox)
    .where(eq(outbox.profileId, profileId));
  const changedIds = new Set(queuedChanges.map(({ recordId }) => recordId));
  const deletedIds = new Set(
    queuedChanges.filter(({ operation }) => operation === 'delete').map(({ recordId }) => recordId),
  );
  return (entity, record, wordId, seenIds) => {
    const { id, profileId: _, updatedAt, serverUpdatedAt, ...fields } = record;
    if (deletedIds.has(id)) fields.deletedAt = null;
    return {
      id: journal.cryptography.createId(),
      entity,
      recordId: id,
      wordId,
      updatedAt: changedIds.has(id)
        ? (serverUpdatedAt ?? fields.createdAt ?? updatedAt)
        : updatedAt,
      action: { operation: 'snapshot', fields, ...seenIds },
    };
  };
}

function groupByWordId<Row extends { wordId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.wordId);
    if (group) group.push(row);
    else groups.set(row.wordId, [row]);
  }
  return groups;
}

/** Returns snapshots of the next words, each followed by its versions and history. */
export function readUploadBatch(
  journal: Journal,
  profileId: string,
  range: { afterWordId: string; maxWordCount: number; hasProfileRecord: boolean },
): Promise<UploadBatch> {
  return journal.database.read(async (session) => {
    const createSnapshot = await prepareSnapshots(journal, session, profileId);
    const profileRows = range.hasProfileRecord
      ? await session
          .select({ ...profileColumns, serverUpdatedAt: profiles.serverUpdatedAt })
          .from(profiles)
          .where(eq(profiles.id, profileId))
      : [];
    // The unary plus keeps SQLite on the primary key, which already has the order.
    const wordRows = await session
      .select({ ...wordColumns, serverUpdatedAt: words.serverUpdatedAt })
      .from(words)
      .where(and(eq(sql`+${words.profileId}`, profileId), gt(words.id, range.afterWordId)))
      .orderBy(words.id)
      .limit(range.maxWordCount);
    const wordIds = wordRows.map(({ id }) => id);
    const versionRows = await session
      .select({ ...versionColumns, serverUpdatedAt: versions.serverUpdatedAt })
      .from(versions)
      .where(isAmong(versions.wordId, wordIds));
    const eventRows = await session
      .select()
      .from(historyEvents)
      .where(and(eq(historyEvents.profileId, profileId), isAmong(historyEvents.wordId, wordIds)));

    const versionsByWord = groupByWordId(versionRows);
    const eventsByWord = groupByWordId(eventRows);
    const wordChanges = wordRows.flatMap((word) => {
      const wordVersions = versionsByWord.get(word.id) ?? [];
      const wordEvents = eventsByWord.get(word.id) ?? [];
      const hasDeletion = [word, ...wordVersions].some(({ deletedAt }) => deletedAt !== null);
      const seenIds = hasDeletion ? listSeenIds(wordVersions, wordEvents) : undefined;
      return [
        createSnapshot('word', word, word.id, seenIds),
        ...wordVersions.map((version) => createSnapshot('version', version, word.id, seenIds)),
        ...wordEvents.map((event) =>
          createSnapshot('historyEvent', { ...event, updatedAt: event.at }, word.id),
        ),
      ];
    });
    return {
      changes: [...profileRows.map((row) => createSnapshot('profile', row, null)), ...wordChanges],
      media: listMediaReferences({
        profiles: profileRows,
        words: wordRows,
        versions: versionRows,
        historyEvents: eventRows,
      }),
      wordCount: wordRows.length,
      lastWordId: wordIds.at(-1) ?? null,
    };
  });
}

/** Saves the position, and queues the batch's files and rejected snapshots. */
export function storeUploadOutcome(
  journal: Journal,
  profileId: string,
  { media, lastWordId }: UploadBatch,
  { changes, results, cursor }: PushOutcome,
): Promise<void> {
  const rejectedRows = changes.flatMap((change, index) => {
    const result = results[index];
    return result?.status === 'rejected'
      ? { ...change, profileId, rejectionCode: result.code }
      : [];
  });
  return journal.database.write(async (session) => {
    const updatedRows = await session
      .update(syncedProfiles)
      .set({ cursor, uploadedWordId: lastWordId ?? undefined })
      .where(eq(syncedProfiles.profileId, profileId))
      .returning({ profileId: syncedProfiles.profileId });
    // The profile was deleted during the request.
    if (updatedRows.length === 0) return;
    await insertRows(session, outbox, rejectedRows, 'skip');
    await enqueueTransfers(session, profileId, media, 'upload');
  });
}

/** Returns a purge for each deletion that a server has confirmed, versions before words. */
export async function listTombstoneChanges(
  journal: Journal,
  profileId: string,
): Promise<IdentifiedChange[]> {
  const rows = await journal.database.read((session) =>
    session
      .select({ recordId: tombstones.id, entity: sql<LocalChange['entity']>`entity` })
      .from(tombstones)
      .where(and(eq(tombstones.profileId, profileId), isNotNull(tombstones.entity)))
      .orderBy(tombstones.entity),
  );
  return rows.map((row) => ({
    ...row,
    id: journal.cryptography.createId(),
    wordId: null,
    updatedAt: journal.clock.getTime(),
    action: { operation: 'purge' },
  }));
}

/** Counts the profile's words, deleted ones included: all, and those up to `uploadedWordId`. */
export async function countUploadWords(
  journal: Journal,
  profileId: string,
  uploadedWordId: string,
): Promise<{ completedCount: number; totalCount: number }> {
  const counts = await journal.database.read((session) =>
    session
      .select({ completedCount: sql<number>`total(id <= ${uploadedWordId})`, totalCount: count() })
      .from(words)
      .where(eq(words.profileId, profileId))
      .get(),
  );
  return counts ?? { completedCount: 0, totalCount: 0 };
}

export async function finishFullUpload(journal: Journal, profileId: string): Promise<void> {
  await journal.database.write((session) =>
    session
      .update(syncedProfiles)
      .set({ uploadedWordId: null, isRestoring: false })
      .where(eq(syncedProfiles.profileId, profileId)),
  );
}
