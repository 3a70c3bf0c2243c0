import { eq, sql } from 'drizzle-orm';

import { createProfileSchema, type ProfileInput } from '@/domain/inputSchemas';
import { JournalError } from '@/domain/JournalError';
import { listMediaReferences, type MediaReference } from '@/domain/media';
import { pickChangedFields } from '@/domain/pickChangedFields';
import type { Profile } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';

import type { Session } from './database/Database';
import { getNextUpdatedAt, getToday, type Journal } from './Journal';
import { writeAndReleaseMedia } from './mediaFiles';
import { enqueueProfileEdit } from './outbox';
import { findProfile, requireProfile } from './profileQueries';
import { drafts, historyEvents, profiles, tombstones, versions, words } from './schema';
import { assertCanAddProfile, requireWritableProfile } from './writeRules';

/** The form chooses `profileId` when it opens, so that saving twice stores one profile. */
export function createProfile(
  journal: Journal,
  profileId: string,
  input: ProfileInput,
): Promise<void> {
  return journal.database.write(async (session) => {
    if (await findProfile(session, profileId)) return;
    const values = createProfileSchema(getToday(journal)).parse(input);
    await assertCanAddProfile(journal, session);
    const createdAt = journal.clock.getTime();
    await session
      .insert(profiles)
      .values({ ...values, id: profileId, createdAt, updatedAt: createdAt });
  });
}

/** Pass only the fields that the user changed. */
export function updateProfile(
  journal: Journal,
  profileId: string,
  input: Partial<ProfileInput>,
): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    const profile = await requireWritableProfile(session, profileId);
    const values = createProfileSchema(getToday(journal)).partial().parse(input);
    const fields = pickChangedFields<Profile>(profile, values);
    if (Object.keys(fields).length === 0) return [];
    // The server accepts changes to the profile record only from its owner.
    if (profile.role !== 'owner') {
      throw new JournalError('ownerOnly', `Role ${profile.role} cannot edit profile ${profileId}`);
    }

    const updatedAt = getNextUpdatedAt(journal, profile);
    await session
      .update(profiles)
      .set({ ...fields, updatedAt })
      .where(eq(profiles.id, profileId));
    await enqueueProfileEdit(journal, session, { id: profileId, updatedAt }, fields);
    return 'avatarMediaId' in fields ? listMediaReferences({ profiles: [profile] }) : [];
  });
}

/**
 * Deletes the profile with all its rows, queues the removal for the server, and returns the files
 * that the rows named. It checks no rule.
 */
export async function deleteProfileRows(
  session: Session,
  profile: ProfileSummary,
): Promise<MediaReference[]> {
  const references = listMediaReferences({
    profiles: [profile],
    words: await session
      .select({ id: words.id, photoMediaId: words.photoMediaId })
      .from(words)
      .where(eq(words.profileId, profile.id)),
    versions: await session
      .select({ wordId: versions.wordId, audio: versions.audio })
      .from(versions)
      .where(eq(versions.profileId, profile.id)),
    historyEvents: await session
      .select()
      .from(historyEvents)
      .where(eq(historyEvents.profileId, profile.id)),
  });
  const draftRows = await session
    .select({ mediaId: drafts.id })
    .from(drafts)
    .where(eq(drafts.profileId, profile.id));
  if (profile.role === 'owner') {
    await session.insert(tombstones).values({ id: profile.id }).onConflictDoNothing();
  }
  await session.run(sql`
    insert or replace into profile_removals (profile_id, role, author_id)
    select profile_id, ${profile.role}, author_id from synced_profiles
    where profile_id = ${profile.id} and author_id is not null and stop_reason is not 'idConflict'
  `);
  await session.delete(profiles).where(eq(profiles.id, profile.id));
  return [...references, ...draftRows.map(({ mediaId }) => ({ mediaId, kind: 'audio' as const }))];
}

/** Removes the profile's rows and files at once. A member can remove only a read-only copy. */
export function deleteProfile(journal: Journal, profileId: string): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    const profile = await requireProfile(session, profileId);
    if (profile.role !== 'owner' && !profile.isReadOnly) {
      throw new JournalError(
        'ownerOnly',
        `Role ${profile.role} cannot delete profile ${profileId}`,
      );
    }
    return deleteProfileRows(session, profile);
  });
}
