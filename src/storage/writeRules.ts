import { eq, sql } from 'drizzle-orm';

import { JournalError } from '@/domain/JournalError';
import { FREE_PROFILE_COUNT, FREE_WORD_COUNT } from '@/domain/limits';
import type { ProfileSummary } from '@/domain/views';

import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { requireProfile } from './profileQueries';
import { profiles, syncedProfiles } from './schema';

/** Returns the profile, or throws when it is missing or a read-only copy. */
export async function requireWritableProfile(
  session: Session,
  profileId: string,
): Promise<ProfileSummary> {
  const profile = await requireProfile(session, profileId);
  if (profile.isReadOnly) throw new JournalError('readOnly', `Profile ${profileId} is read-only`);
  return profile;
}

async function countOwnedRecords(
  session: Session,
): Promise<{ profileCount: number; wordCount: number }> {
  const totals = await session
    .select({
      profileCount: sql<number>`count(*)`,
      wordCount: sql<number>`total(${profiles.wordCount})`,
    })
    .from(profiles)
    .where(eq(profiles.role, 'owner'))
    .get();
  return totals ?? { profileCount: 0, wordCount: 0 };
}

/** Returns how many more words `profile` accepts; Infinity when no limit applies. */
export async function getRemainingWordCount(
  journal: Journal,
  session: Session,
  profile: ProfileSummary,
): Promise<number> {
  if (profile.role === 'editor') {
    const syncedProfile = await session
      .select({ maxWordCount: syncedProfiles.maxWordCount })
      .from(syncedProfiles)
      .where(eq(syncedProfiles.profileId, profile.id))
      .get();
    return Math.max(0, (syncedProfile?.maxWordCount ?? Infinity) - profile.wordCount);
  }
  if (journal.getEntitlements().unlimitedWords) return Infinity;
  const { wordCount } = await countOwnedRecords(session);
  return Math.max(0, FREE_WORD_COUNT - wordCount);
}

export async function assertCanAddWords(
  journal: Journal,
  session: Session,
  profile: ProfileSummary,
  addedWordCount: number,
): Promise<void> {
  const remainingWordCount = await getRemainingWordCount(journal, session, profile);
  if (addedWordCount <= remainingWordCount) return;
  throw new JournalError(
    profile.role === 'owner' ? 'wordLimit' : 'ownerWordLimit',
    `addedWordCount ${addedWordCount} exceeds remainingWordCount ${remainingWordCount}`,
  );
}

export async function assertCanAddProfile(journal: Journal, session: Session): Promise<void> {
  if (journal.getEntitlements().extraProfiles) return;
  const { profileCount } = await countOwnedRecords(session);
  if (profileCount < FREE_PROFILE_COUNT) return;
  throw new JournalError('profileLimit', `profileCount ${profileCount} is at the free limit`);
}

/** Throws what `createWord` would throw for the profile, so that a screen can ask beforehand. */
export function checkCanAddWord(journal: Journal, profileId: string): Promise<void> {
  return journal.database.read(async (session) =>
    assertCanAddWords(journal, session, await requireWritableProfile(session, profileId), 1),
  );
}

/** Throws what `createProfile` would throw for the limit. */
export function checkCanAddProfile(journal: Journal): Promise<void> {
  return journal.database.read((session) => assertCanAddProfile(journal, session));
}
