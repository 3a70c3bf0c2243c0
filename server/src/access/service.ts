import type { Context } from '../context.js';
import type { Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import { HOUR_MS } from '../limits.js';
import { findProfile, lockProfile, type Profile } from '../profiles/repository.js';
import { updateLastSeen } from '../sessions/repository.js';
import { findCaller, type Caller } from './repository.js';
import { computeSha256 } from './secrets.js';

export function isOwner(caller: Caller): boolean {
  return caller.memberId === null;
}

export function getAuthorId(caller: Caller): string {
  return caller.memberId ?? caller.accountId;
}

export function isSubscriptionActive(account: { syncAllowedUntil: number }, now: number): boolean {
  return now < account.syncAllowedUntil;
}

export function requireOwner(caller: Caller): void {
  if (!isOwner(caller)) throw new ApiError('forbidden', 'This route requires an owner token');
}

export function requireSubscription(account: { syncAllowedUntil: number }, now: number): void {
  if (!isSubscriptionActive(account, now)) {
    throw new ApiError('subscription_lapsed', "The owner's subscription has lapsed");
  }
}

async function loadCaller(executor: Executor, tokenHash: string): Promise<Caller> {
  const caller = await findCaller(executor, tokenHash);
  if (!caller) throw new ApiError('unauthorized', 'The token is unknown or revoked');
  if (caller.memberStatus === 'removed') {
    throw new ApiError('member_removed', 'The member was removed from the profile');
  }
  return caller;
}

export async function authenticateToken(
  { database, getTime }: Pick<Context, 'database' | 'getTime'>,
  token: unknown,
): Promise<Caller> {
  if (typeof token !== 'string') throw new ApiError('unauthorized', 'A token is required');
  const caller = await loadCaller(database, computeSha256(token));
  const now = getTime();
  if (now - caller.lastSeenAt > HOUR_MS) await updateLastSeen(database, caller.sessionId, now);
  return caller;
}

/** Returns the profile if the caller belongs to it and it is not deleted. */
export function authorizeProfile(
  caller: Caller,
  profileId: string,
  profile: Profile | undefined,
): Profile {
  const isForeign = isOwner(caller)
    ? profile !== undefined && profile.accountId !== caller.accountId
    : profileId !== caller.memberProfileId;
  if (isForeign) throw new ApiError('forbidden', 'The token does not reach this profile');
  if (!profile) throw new ApiError('profile_not_found', 'No profile has this id');
  if (profile.isDeleted) throw new ApiError('profile_deleted', 'The owner deleted this profile');
  return profile;
}

/** Authorizes reading a profile's records or files. */
export async function authorizeRead(
  context: Context,
  caller: Caller,
  profileId: string,
): Promise<Profile> {
  const profile = authorizeProfile(
    caller,
    profileId,
    await findProfile(context.database, profileId),
  );
  requireSubscription(caller, context.getTime());
  return profile;
}

/**
 * Takes the profile's row lock, which every writer holds until it commits. The caller is read
 * again, since its access may have ended while its request body arrived or it waited for the lock.
 */
export async function lockProfileForCaller(
  transaction: Executor,
  caller: Caller,
  profileId: string,
): Promise<{ caller: Caller; profile: Profile | undefined }> {
  const [profile, currentCaller] = await Promise.all([
    lockProfile(transaction, profileId),
    loadCaller(transaction, caller.tokenHash),
  ]);
  return { profile, caller: currentCaller };
}

/** Locks a profile and authorizes a write that requires an active subscription. */
export async function authorizeWrite(
  transaction: Executor,
  caller: Caller,
  profileId: string,
  now: number,
): Promise<{ caller: Caller; profile: Profile }> {
  const locked = await lockProfileForCaller(transaction, caller, profileId);
  const profile = authorizeProfile(locked.caller, profileId, locked.profile);
  requireSubscription(locked.caller, now);
  return { caller: locked.caller, profile };
}
