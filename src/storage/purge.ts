import { and, eq, lte, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { DAY_MS } from '@/domain/calendarDate';
import type { LocalChange } from '@/domain/changes';
import { JournalError } from '@/domain/JournalError';
import { DELETED_RETENTION_DAYS } from '@/domain/limits';
import { listMediaReferences, type MediaReference } from '@/domain/media';
import type { Timestamp } from '@/domain/types';
import type { DeletedItem } from '@/domain/views';

import { insertRows, isAmong } from './database/bulk';
import type { Session } from './database/Database';
import { requireWord } from './deletion';
import { getNextUpdatedAt, type Journal } from './Journal';
import { writeAndReleaseMedia } from './mediaFiles';
import { enqueueWork } from './outbox';
import { requireProfile } from './profileQueries';
import { refreshWordSummaries } from './records';
import { historyEvents, outbox, profiles, tombstones, versions, words } from './schema';
import { requireVersion } from './versions';

/**
 * Permanently deletes words and versions of one profile with their history, leaves a tombstone
 * for each, and returns the files that they named. It checks no rule and queues nothing.
 */
export async function purgeRecords(
  session: Session,
  profileId: string,
  { wordIds, versionIds }: { wordIds: string[]; versionIds: string[] },
): Promise<MediaReference[]> {
  const purgedVersions = await session
    .delete(versions)
    .where(or(isAmong(versions.id, versionIds), isAmong(versions.wordId, wordIds)))
    .returning();
  const parentWordIds = purgedVersions.map(({ wordId }) => wordId);
  const purgedEvents = await session
    .delete(historyEvents)
    .where(
      and(
        eq(historyEvents.profileId, profileId),
        isAmong(historyEvents.wordId, [...wordIds, ...parentWordIds]),
        or(isAmong(historyEvents.wordId, wordIds), isAmong(historyEvents.versionId, versionIds)),
      ),
    )
    .returning();
  const purgedWords = await session.delete(words).where(isAmong(words.id, wordIds)).returning();

  const purgedIds = [...wordIds, ...versionIds, ...purgedVersions.map(({ id }) => id)];
  await insertRows(
    session,
    tombstones,
    purgedIds.map((id) => ({ id })),
    'skip',
  );
  await refreshWordSummaries(session, parentWordIds);
  return listMediaReferences({
    words: purgedWords,
    versions: purgedVersions,
    historyEvents: purgedEvents,
  });
}

function createPurgeChange(
  entity: LocalChange['entity'],
  recordId: string,
  updatedAt: Timestamp,
): LocalChange {
  return { entity, recordId, wordId: null, updatedAt, action: { operation: 'purge' } };
}

/** "Delete now": permanently deletes an entry of Recently deleted. */
export function purgeDeletedItem(
  journal: Journal,
  { entity, id }: Pick<DeletedItem, 'entity' | 'id'>,
): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    const record = await (entity === 'word' ? requireWord : requireVersion)(session, id);
    // Sync can restore a record while the confirmation is on screen.
    if (record.deletedAt === null) return [];
    const { role } = await requireProfile(session, record.profileId);
    if (role !== 'owner') {
      throw new JournalError('ownerOnly', `Role ${role} cannot purge ${entity} ${id}`);
    }
    const updatedAt = getNextUpdatedAt(journal, record);
    await enqueueWork(journal, session, record.profileId, () => ({
      changes: [createPurgeChange(entity, id, updatedAt)],
    }));
    return purgeRecords(session, record.profileId, {
      wordIds: entity === 'word' ? [id] : [],
      versionIds: entity === 'version' ? [id] : [],
    });
  });
}

/**
 * The device's clock may be wrong, so the server decides while a profile syncs. A member cannot
 * send a purge, so a read-only copy keeps a word that has unsent changes or files.
 */
function canExpireLocally(profileId: SQLiteColumn, wordId: SQLiteColumn): SQL {
  return sql`not exists (
      select 1 from synced_profiles s join profiles p on p.id = s.profile_id
      where s.profile_id = ${profileId} and s.stop_reason is null
        and (p.role = 'editor' or exists (select 1 from sync_account where state = 'connected'))
    )
    and (
      exists (select 1 from profiles p where p.id = ${profileId} and p.role = 'owner')
      or not exists (select 1 from outbox o where o.profile_id = ${profileId} and o.word_id = ${wordId})
        and not exists (select 1 from media_transfers t where t.word_id = ${wordId} and t.direction = 'upload')
    )`;
}

/** An unsent delete would give a record that has expired here another 30 days on the server. */
async function enqueuePurgesAfterDeletes(
  journal: Journal,
  session: Session,
  profileId: string,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  const deletes = await session
    .selectDistinct({ entity: outbox.entity, recordId: outbox.recordId })
    .from(outbox)
    .where(and(isAmong(outbox.recordId, recordIds), sql`action ->> 'operation' = 'delete'`));
  const now = journal.clock.getTime();
  await enqueueWork(journal, session, profileId, () => ({
    changes: deletes.map(({ entity, recordId }) => createPurgeChange(entity, recordId, now)),
  }));
}

async function selectExpiredRecords(
  session: Session,
  expiryTime: Timestamp,
): Promise<Record<'expiredWords' | 'expiredVersions', { id: string; profileId: string }[]>> {
  const selectRows = (
    table: typeof words | typeof versions,
    wordId: SQLiteColumn,
  ): Promise<{ id: string; profileId: string }[]> =>
    session
      .select({ id: table.id, profileId: table.profileId })
      .from(table)
      .where(and(lte(table.deletedAt, expiryTime), canExpireLocally(table.profileId, wordId)));
  return {
    expiredWords: await selectRows(words, words.id),
    expiredVersions: await selectRows(versions, versions.wordId),
  };
}

/** Permanently deletes what has been in Recently deleted for 30 days. */
export async function purgeExpiredItems(journal: Journal): Promise<void> {
  const expiryTime = journal.clock.getTime() - DELETED_RETENTION_DAYS * DAY_MS;
  // This runs at launch, where even an empty write would make every screen read again.
  const expired = await journal.database.read((session) =>
    selectExpiredRecords(session, expiryTime),
  );
  if (expired.expiredWords.length + expired.expiredVersions.length === 0) return;

  await writeAndReleaseMedia(journal, async (session) => {
    const { expiredWords, expiredVersions } = await selectExpiredRecords(session, expiryTime);
    const references: MediaReference[][] = [];
    for (const profile of await session.select({ id: profiles.id }).from(profiles)) {
      const listIds = (rows: typeof expiredWords): string[] =>
        rows.filter(({ profileId }) => profileId === profile.id).map(({ id }) => id);
      const ids = { wordIds: listIds(expiredWords), versionIds: listIds(expiredVersions) };
      await enqueuePurgesAfterDeletes(journal, session, profile.id, Object.values(ids).flat());
      references.push(await purgeRecords(session, profile.id, ids));
    }
    return references.flat();
  });
}
