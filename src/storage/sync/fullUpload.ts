import { and, count, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { IdentifiedChange, LocalChange } from '@/domain/changes';
import { listMediaReferences, type WordMediaReference } from '@/domain/media';

import { insertRows, isAmong } from '../database/bulk';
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
import {
  createSnapshot,
  createWordMergeChanges,
  createWordSnapshots,
  selectQueuedIds,
} from './snapshots';

export interface UploadBatch {
  changes: IdentifiedChange[];
  media: WordMediaReference[];
  wordCount: number;
  /** Null when no word follows the requested position. */
  lastWordId: string | null;
}

interface UploadRange {
  afterWordId: string;
  maxWordCount: number;
  hasProfileRecord: boolean;
  /** The server already holds the profile, with edits that this device may lack. */
  isMerging: boolean;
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
  range: UploadRange,
): Promise<UploadBatch> {
  return journal.database.read(async (session) => {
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
    const queuedIds = await selectQueuedIds(session, profileId, wordIds);
    const createWordChanges = range.isMerging ? createWordMergeChanges : createWordSnapshots;
    const changes = [
      ...profileRows.map((row) => createSnapshot(queuedIds, 'profile', row, null)),
      ...wordRows.flatMap((word) =>
        createWordChanges(queuedIds, {
          word,
          versions: versionsByWord.get(word.id) ?? [],
          historyEvents: eventsByWord.get(word.id) ?? [],
        }),
      ),
    ];
    return {
      changes: changes.map((change) => ({ ...change, id: journal.cryptography.createId() })),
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
    // A snapshot holds the values of the edits that follow it.
    return result?.status === 'rejected' && change.action.operation === 'snapshot'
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
