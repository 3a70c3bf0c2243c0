import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { getRecordedVersionId, type LocalChange } from '@/domain/changes';
import { listMediaReferences, type MediaReference } from '@/domain/media';

import { insertRows, isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { hasMediaFile } from '../mediaFiles';
import { createRecordChanges, enqueueWork } from '../outbox';
import { purgeRecords } from '../purge';
import { storeRecords, versionColumns, wordColumns, type WordRecords } from '../records';
import { historyEvents, outbox, tombstones, versions, words } from '../schema';
import { copyUnderNewIds } from './reassignIds';

interface PurgedIds {
  wordIds: string[];
  versionIds: string[];
}

/**
 * A full upload queues the rejected snapshot of every recording of a purged record. Drops those of
 * `mediaIds`, files that the server holds or held, so that only unseen ones re-create the record.
 * The upload gave the record's tombstone a new revision, so it is never pulled ahead of these ids.
 */
export async function dropSeenRecordingSnapshots(
  session: Session,
  profileId: string,
  mediaIds: string[],
): Promise<void> {
  await session
    .delete(outbox)
    .where(
      and(
        eq(outbox.profileId, profileId),
        inArray(outbox.rejectionCode, ['word_purged', 'version_purged']),
        eq(sql`action ->> 'operation'`, 'snapshot'),
        isAmong(sql`action ->> '$.fields.newMediaId'`, mediaIds),
      ),
    );
}

/** Returns what the purge would take although this device has added or restored it since. */
async function selectUnsentRecords(
  session: Session,
  profileId: string,
  { wordIds, versionIds }: PurgedIds,
  pendingChanges: LocalChange[],
): Promise<WordRecords> {
  const unsentVersionIds = pendingChanges.flatMap((change) => getRecordedVersionId(change) ?? []);
  const restoredIds = pendingChanges
    .filter(({ action }) => action.operation === 'restore')
    .map(({ recordId }) => recordId);
  const unsentVersions = await session
    .select(versionColumns)
    .from(versions)
    .innerJoin(words, eq(words.id, versions.wordId))
    .where(
      and(
        or(
          isAmong(versions.id, [...unsentVersionIds, ...restoredIds]),
          isAmong(versions.wordId, restoredIds),
        ),
        or(isAmong(versions.id, versionIds), isAmong(versions.wordId, wordIds)),
        isNull(versions.deletedAt),
        isNull(words.deletedAt),
      ),
    );
  const parentIds = unsentVersions.map(({ wordId }) => wordId);
  const keptVersionIds = unsentVersions.map(({ id }) => id);
  const pendingIds = pendingChanges.map(({ recordId }) => recordId);
  return {
    versions: unsentVersions,
    words: await session
      .select(wordColumns)
      .from(words)
      .where(and(isAmong(words.id, parentIds), isAmong(words.id, wordIds))),
    historyEvents: await session
      .select()
      .from(historyEvents)
      .where(
        and(
          eq(historyEvents.profileId, profileId),
          isAmong(historyEvents.wordId, parentIds),
          or(
            isAmong(historyEvents.versionId, keptVersionIds),
            and(isNull(historyEvents.versionId), isAmong(historyEvents.wordId, wordIds)),
          ),
          // A restored record keeps its whole history, any other only the unsent events.
          or(
            isAmong(historyEvents.id, pendingIds),
            isAmong(historyEvents.versionId, restoredIds),
            isAmong(historyEvents.wordId, restoredIds),
          ),
        ),
      ),
  };
}

/** The server has deleted the purged files, so one that never reached this device is gone. */
async function dropMissingFiles(journal: Journal, records: WordRecords): Promise<WordRecords> {
  const missingIds = new Set<string | null>();
  for (const reference of listMediaReferences(records)) {
    if (!(await hasMediaFile(journal, reference))) missingIds.add(reference.mediaId);
  }
  const keepId = (mediaId: string | null): string | null =>
    missingIds.has(mediaId) ? null : mediaId;
  return {
    words: records.words.map((word) => ({ ...word, photoMediaId: keepId(word.photoMediaId) })),
    versions: records.versions.map((version) =>
      missingIds.has(version.audio?.mediaId ?? null) ? { ...version, audio: null } : version,
    ),
    historyEvents: records.historyEvents.map((event) => ({
      ...event,
      oldMediaId: keepId(event.oldMediaId),
      newMediaId: keepId(event.newMediaId),
    })),
  };
}

/**
 * Applies the server's tombstones and returns the files that the removed rows named. An unsent
 * version, recording or restore is re-created under a new id, with its word if that was purged too.
 */
export async function applyRemotePurge(
  journal: Journal,
  session: Session,
  profileId: string,
  purgedIds: PurgedIds,
  pendingChanges: LocalChange[],
): Promise<MediaReference[]> {
  const { wordIds, versionIds } = purgedIds;
  const unsentRecords = await selectUnsentRecords(session, profileId, purgedIds, pendingChanges);
  const releasedReferences = await purgeRecords(session, profileId, purgedIds);
  await session
    .delete(outbox)
    .where(
      and(
        eq(outbox.profileId, profileId),
        or(
          isAmong(outbox.wordId, wordIds),
          isAmong(outbox.recordId, versionIds),
          isAmong(sql`action ->> '$.fields.versionId'`, versionIds),
        ),
      ),
    );
  const tombstoneRows = [
    ...wordIds.map((id) => ({ id, profileId, entity: 'word' as const })),
    ...versionIds.map((id) => ({ id, profileId, entity: 'version' as const })),
  ];
  await insertRows(session, tombstones, tombstoneRows, 'update');

  if (unsentRecords.versions.length > 0) {
    const records = copyUnderNewIds(
      journal,
      await dropMissingFiles(journal, unsentRecords),
      profileId,
    );
    await storeRecords(session, records);
    await enqueueWork(journal, session, profileId, () => ({
      changes: createRecordChanges(records),
      media: listMediaReferences(records),
    }));
  }
  return releasedReferences;
}
