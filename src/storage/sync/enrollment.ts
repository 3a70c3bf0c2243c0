import { and, eq, sql } from 'drizzle-orm';

import type { StopReason } from '@/domain/syncTypes';
import type { MemberRole } from '@/domain/types';

import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { writeAndReleaseMedia } from '../mediaFiles';
import { findProfile } from '../profileQueries';
import { deleteProfileRows } from '../profiles';
import {
  historyEvents,
  mediaTransfers,
  members,
  outbox,
  profileRemovals,
  profiles,
  serverMedia,
  syncAccount,
  syncedProfiles,
  tombstones,
  versions,
} from '../schema';

/** Schedules a full upload and clears the known server state. The outbox stays. */
async function beginFullUpload(
  session: Session,
  profileId: string,
  isRestoring: boolean,
): Promise<void> {
  await session
    .update(syncedProfiles)
    .set({ cursor: null, uploadedWordId: '', isRestoring })
    .where(eq(syncedProfiles.profileId, profileId));
  await session.delete(serverMedia).where(eq(serverMedia.profileId, profileId));
  await session.delete(members).where(eq(members.profileId, profileId));
}

/** Starts syncing a local profile. `authorId` is null while the account has yet to be created. */
export function enrollProfile(
  journal: Journal,
  profileId: string,
  authorId: string | null,
): Promise<void> {
  return journal.database.write(async (session) => {
    if (!(await findProfile(session, profileId))) return;
    await session.insert(syncedProfiles).values({ profileId, authorId });
    await beginFullUpload(session, profileId, false);
    if (authorId === null) return;
    // A first upload is not pulled back, so the owner's member record would not arrive.
    const displayName = journal.preferences.getState().authorName;
    await session
      .insert(members)
      .values({ id: authorId, profileId, displayName, role: 'owner', status: 'accepted' });
  });
}

/** Makes the profile local again. Unsent edits live on in its records. */
export async function unenrollProfile(session: Session, profileId: string): Promise<void> {
  // The owner's entries must stay "You" under another account.
  const authorId = sql`(select author_id from synced_profiles where profile_id = ${profileId})`;
  for (const table of [versions, historyEvents]) {
    await session
      .update(table)
      .set({ authorId: null })
      .where(and(eq(table.profileId, profileId), eq(table.authorId, authorId)));
  }
  for (const table of [outbox, mediaTransfers, serverMedia, members, syncedProfiles]) {
    await session.delete(table).where(eq(table.profileId, profileId));
  }
}

export function beginServerRepair(
  journal: Journal,
  profileId: string,
  isPhoneReviewNeeded: boolean,
): Promise<void> {
  return journal.database.write(async (session) => {
    await beginFullUpload(session, profileId, true);
    if (isPhoneReviewNeeded) await session.update(syncAccount).set({ isPhoneReviewNeeded });
  });
}

/**
 * Adds a profile that the server holds, or gives an existing copy its new role and author. Until
 * its record is pulled, only the name is known.
 */
export async function addRemoteProfile(
  journal: Journal,
  session: Session,
  { id, name, role, authorId }: { id: string; name: string; role: MemberRole; authorId: string },
): Promise<void> {
  await session
    .insert(profiles)
    .values({ id, name, role, color: 'teal', createdAt: journal.clock.getTime(), updatedAt: 0 })
    .onConflictDoUpdate({ target: profiles.id, set: { role } });
  await session
    .insert(syncedProfiles)
    .values({ profileId: id, authorId })
    .onConflictDoUpdate({ target: syncedProfiles.profileId, set: { authorId, stopReason: null } });
  await session.delete(tombstones).where(eq(tombstones.id, id));
  await session
    .delete(profileRemovals)
    .where(and(eq(profileRemovals.profileId, id), eq(profileRemovals.role, 'editor')));
}

/** Adds the account's profiles that this phone lacks, and deletes again those it has deleted. */
export function addOwnedProfiles(
  journal: Journal,
  authorId: string,
  remoteProfiles: { id: string; name: string }[],
): Promise<void> {
  return journal.database.write(async (session) => {
    for (const { id, name } of remoteProfiles) {
      const removals = await session
        .update(profileRemovals)
        .set({ isConfirmed: false })
        .where(and(eq(profileRemovals.profileId, id), eq(profileRemovals.authorId, authorId)))
        .returning();
      if (removals.length > 0) continue;
      if ((await findProfile(session, id))?.role === 'owner') continue;
      await addRemoteProfile(journal, session, { id, name, role: 'owner', authorId });
    }
  });
}

export async function setProfileConsent(
  journal: Journal,
  profileId: string,
  isUploadAllowed: boolean,
): Promise<void> {
  await journal.database.write((session) =>
    session
      .update(profiles)
      .set({ syncConsent: isUploadAllowed ? null : 'keptLocal' })
      .where(and(eq(profiles.id, profileId), sql`${profiles.syncConsent} is not null`)),
  );
}

function setStopReason(
  session: Session,
  profileId: string,
  stopReason: StopReason,
): PromiseLike<unknown> {
  return session
    .update(syncedProfiles)
    .set({ stopReason })
    .where(eq(syncedProfiles.profileId, profileId));
}

export async function stopProfile(
  journal: Journal,
  profileId: string,
  stopReason: StopReason,
): Promise<void> {
  await journal.database.write((session) => setStopReason(session, profileId, stopReason));
}

/** The owner has deleted the profile. A copy that holds anything the server never had is kept. */
export function applyRemoteProfileDeletion(journal: Journal, profileId: string): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    const profile = await findProfile(session, profileId);
    if (!profile) return [];
    const [hasUnsentWork] = await session.get<[number]>(sql`select
      exists (select 1 from outbox where profile_id = ${profileId})
      or exists (select 1 from media_transfers where profile_id = ${profileId} and direction = 'upload')
      or exists (select 1 from drafts where profile_id = ${profileId})
      or exists (select 1 from synced_profiles where profile_id = ${profileId} and uploaded_word_id is not null)
    `);
    if (hasUnsentWork) {
      await setStopReason(session, profileId, 'deleted');
      return [];
    }
    return deleteProfileRows(session, profile);
  });
}
