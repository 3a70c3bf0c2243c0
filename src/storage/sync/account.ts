import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { profileRemovals, profiles, syncAccount, syncedProfiles } from '../schema';
import { unenrollProfile } from './enrollment';
import type { SyncAccount } from './overview';

export async function updateAccount(journal: Journal, values: Partial<SyncAccount>): Promise<void> {
  await journal.database.write((session) => session.update(syncAccount).set(values));
}

/** Makes every owned profile local, except those that already sync with `keptAuthorId`. */
async function unenrollOwnedProfiles(session: Session, keptAuthorId?: string): Promise<void> {
  const rows = await session
    .select({ profileId: syncedProfiles.profileId, authorId: syncedProfiles.authorId })
    .from(syncedProfiles)
    .innerJoin(profiles, eq(profiles.id, syncedProfiles.profileId))
    .where(eq(profiles.role, 'owner'));
  for (const { profileId, authorId } of rows) {
    if (authorId !== keptAuthorId) await unenrollProfile(session, profileId);
  }
}

/** For a subscription that ended before an account was ever created. */
export function cancelEnrollments(journal: Journal): Promise<void> {
  return journal.database.write((session) => unenrollOwnedProfiles(session));
}

/**
 * Makes `account` this phone's account. Profiles that do not sync with it yet start over as local
 * ones; with `isConsentNeeded` they wait for the parent's answer before they upload.
 */
export function connectAccount(
  journal: Journal,
  account: Omit<SyncAccount, 'isPhoneReviewNeeded'>,
  isConsentNeeded: boolean,
): Promise<void> {
  return journal.database.write(async (session) => {
    await session.delete(syncAccount);
    await session.insert(syncAccount).values(account);
    await unenrollOwnedProfiles(session, account.authorId);
    if (!isConsentNeeded) return;
    const isLocal = sql`${profiles.id} not in (select profile_id from synced_profiles)`;
    await session
      .update(profiles)
      .set({ syncConsent: 'awaitingConsent' })
      .where(and(eq(profiles.role, 'owner'), isNull(profiles.syncConsent), isLocal));
  });
}

/** Clears the deleted account's sync state. The journal stays. */
export function turnOffAccount(journal: Journal): Promise<void> {
  return journal.database.write(async (session) => {
    await unenrollOwnedProfiles(session);
    const authorIds = session.select({ authorId: syncAccount.authorId }).from(syncAccount);
    await session.delete(profileRemovals).where(inArray(profileRemovals.authorId, authorIds));
    await session
      .update(syncAccount)
      .set({ state: 'turnedOff', reportedSubscription: null, isPhoneReviewNeeded: false });
  });
}

export async function completeProfileRemoval(journal: Journal, profileId: string): Promise<void> {
  await journal.database.write((session) =>
    session
      .update(profileRemovals)
      .set({ isConfirmed: true })
      .where(eq(profileRemovals.profileId, profileId)),
  );
}
