import { and, eq, sql } from 'drizzle-orm';

import type { LocalChange } from '@/domain/changes';
import { listMediaReferences, type MediaReference } from '@/domain/media';
import { rebasePage } from '@/domain/rebasePage';
import type { PulledRecords } from '@/domain/syncTypes';

import { insertRows, isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { writeAndReleaseMedia } from '../mediaFiles';
import { enqueueTransfers } from '../outbox';
import { storeRecords } from '../records';
import { members, outbox, profiles, serverMedia, tombstones } from '../schema';
import { requeueRejections } from './conflicts';
import { excludeForeignRecords } from './foreignRecords';
import { enqueueLostFiles } from './mediaQueue';
import { changeColumns } from './pushQueue';
import { applyRemotePurge, dropSeenRecordingSnapshots } from './remotePurge';

export interface PulledPage {
  records: PulledRecords;
  cursor: string;
  hasMore: boolean;
  /** How many words a member may still add, or null without a limit. */
  remainingWordCount: number | null;
}

/** Saves the cursor and returns what else the page needs, or null for a deleted profile. */
async function saveCursor(
  session: Session,
  profileId: string,
  cursor: string,
): Promise<{
  maxWordCount: number | null;
  hasChanges: boolean;
  hasOtherProfiles: boolean;
  hasTombstones: boolean;
} | null> {
  const [row] = await session.values<[number | null, number, number, number]>(sql`
    update synced_profiles set cursor = ${cursor}, stop_reason = null where profile_id = ${profileId}
    returning max_word_count,
      exists (select 1 from outbox where profile_id = ${profileId}),
      exists (select 1 from profiles where id != ${profileId}),
      exists (select 1 from tombstones)
  `);
  if (!row) return null;
  const [maxWordCount, hasChanges, hasOtherProfiles, hasTombstones] = row;
  return {
    maxWordCount,
    hasChanges: Boolean(hasChanges),
    hasOtherProfiles: Boolean(hasOtherProfiles),
    hasTombstones: Boolean(hasTombstones),
  };
}

/** Returns the previous avatar, which no history event keeps. */
async function updatePulledProfile(
  session: Session,
  profile: PulledRecords['profiles'][number],
): Promise<MediaReference[]> {
  const isProfile = eq(profiles.id, profile.id);
  const previousRows = await session
    .select({ avatarMediaId: profiles.avatarMediaId })
    .from(profiles)
    .where(isProfile);
  await session.update(profiles).set(profile).where(isProfile);
  return listMediaReferences({ profiles: previousRows });
}

async function storeServerMedia(
  session: Session,
  profileId: string,
  { mediaIds, purgedIds }: PulledRecords,
): Promise<void> {
  const rows = mediaIds.map((mediaId) => ({ profileId, mediaId }));
  await insertRows(session, serverMedia, rows, 'skip');
  if (purgedIds.media.length === 0) return;
  await session
    .delete(serverMedia)
    .where(
      and(eq(serverMedia.profileId, profileId), isAmong(serverMedia.mediaId, purgedIds.media)),
    );
  await enqueueLostFiles(session, profileId, purgedIds.media);
}

/** Words that were rejected for the limit are re-queued once the profile is below it. */
async function storeWordLimit(
  session: Session,
  profileId: string,
  remainingWordCount: number | null,
): Promise<void> {
  // The server's remainder does not count this device's unsent words.
  const [hasRejectedWord] = await session.get<[number]>(sql`
    update synced_profiles set max_word_count = ${remainingWordCount} + (
      select count(*) from words
      where profile_id = ${profileId} and deleted_at is null and id not in (
        select record_id from outbox where profile_id = ${profileId} and entity = 'word'
          and (action ->> 'operation' = 'restore' or action ->> '$.fields.createdAt' is not null)
      )
    ) where profile_id = ${profileId}
    returning exists (
      select 1 from outbox where profile_id = ${profileId} and rejection_code = 'word_limit_reached'
    )
  `);
  if (hasRejectedWord && remainingWordCount !== 0) {
    await requeueRejections(session, { profileId });
  }
}

/** Stores the page with this device's pending changes on top, and its cursor, in one transaction. */
export function storePulledPage(
  journal: Journal,
  profileId: string,
  page: PulledPage,
): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    const state = await saveCursor(session, profileId, page.cursor);
    if (!state) return [];
    if (state.hasChanges) {
      const { mediaIds, purgedIds } = page.records;
      await dropSeenRecordingSnapshots(session, profileId, [...mediaIds, ...purgedIds.media]);
    }
    const pendingChanges: LocalChange[] = state.hasChanges
      ? await session
          .select(changeColumns)
          .from(outbox)
          .where(eq(outbox.profileId, profileId))
          .orderBy(outbox.sequence)
      : [];
    const ownRecords = state.hasOtherProfiles
      ? await excludeForeignRecords(journal, session, profileId, page.records)
      : page.records;
    const records = rebasePage(ownRecords, pendingChanges);

    const [profile] = records.profiles;
    const avatars = profile ? await updatePulledProfile(session, profile) : [];
    await storeRecords(session, records);
    await insertRows(session, members, records.members, 'update');
    await enqueueTransfers(session, profileId, listMediaReferences(records), 'download');
    if (state.hasTombstones) {
      // The server has overruled this device's purge of these records.
      const ids = [...records.words, ...records.versions].map(({ id }) => id);
      await session.delete(tombstones).where(isAmong(tombstones.id, ids));
    }

    const { word: wordIds, version: versionIds } = records.purgedIds;
    const purgedFiles =
      wordIds.length + versionIds.length > 0
        ? await applyRemotePurge(
            journal,
            session,
            profileId,
            { wordIds, versionIds },
            pendingChanges,
          )
        : [];
    await storeServerMedia(session, profileId, records);
    if (!page.hasMore && (page.remainingWordCount ?? state.maxWordCount) !== null) {
      await storeWordLimit(session, profileId, page.remainingWordCount);
    }
    return [...avatars, ...purgedFiles];
  });
}
