import type { Journal } from '@/storage/Journal';
import { readSyncOverview, type ProfileOverview, type SyncOverview } from '@/storage/sync/overview';

import type { Credentials, OwnerCredential } from './credentials';
import { SyncError } from './SyncError';

/** A profile with the token that reaches it. */
export interface ProfileSession {
  profile: ProfileOverview;
  token: string;
}

/** The stored state together with the secrets that belong to it. */
export interface SyncState extends SyncOverview {
  /** Null unless the database has an account that is connected or lapsed, with its token. */
  owner: OwnerCredential | null;
  /** A token that outlived its database: iOS keeps the keychain when the app is deleted. */
  orphanedOwner: OwnerCredential | null;
  /** The profiles that may use the network. */
  sessions: ProfileSession[];
}

/** A member's lapse ends without any action on this phone, so the profile keeps asking. */
export function isSyncingAsMember({ role, isEnrolled, stopReason }: ProfileOverview): boolean {
  return role === 'editor' && isEnrolled && (stopReason === null || stopReason === 'lapsed');
}

export async function readSyncState(
  journal: Journal,
  credentials: Credentials,
): Promise<SyncState> {
  const overview = await readSyncOverview(journal);
  const { account } = overview;
  const credential = await credentials.getOwner();
  const hasToken = account?.state === 'connected' || account?.state === 'lapsed';
  const owner = hasToken && credential?.authorId === account.authorId ? credential : null;

  const sessions: ProfileSession[] = [];
  for (const profile of overview.profiles) {
    const isOwnedAndActive =
      account?.state === 'connected' &&
      profile.authorId === account.authorId &&
      profile.stopReason === null;
    const token = isSyncingAsMember(profile)
      ? await credentials.getMemberToken(profile.profileId)
      : isOwnedAndActive && owner?.token;
    if (token) sessions.push({ profile, token });
  }
  return { ...overview, owner, orphanedOwner: account ? null : credential, sessions };
}

export function requireOwner({ owner }: SyncState): OwnerCredential {
  if (!owner) throw new SyncError('not_connected', 'This device has no owner token');
  return owner;
}

export function requireSession(state: SyncState, profileId: string): ProfileSession {
  const session = state.sessions.find(({ profile }) => profile.profileId === profileId);
  if (session) return session;
  const isOwned = state.profiles.some(
    (item) => item.profileId === profileId && item.role === 'owner',
  );
  const code =
    isOwned && state.account?.state === 'lapsed' ? 'subscription_lapsed' : 'not_connected';
  throw new SyncError(code, `Profile ${profileId} does not sync`);
}
