import type { Caller } from '../access/repository.js';
import { computeSha256 } from '../access/secrets.js';
import { authorizeWrite, requireSubscription } from '../access/service.js';
import { getAccount } from '../accounts/repository.js';
import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import { INVITE_LIFETIME_MS } from '../limits.js';
import type { Member } from '../members/repository.js';
import { publishMember, publishOwner, updateMember } from '../members/service.js';
import { lockProfile, type Profile } from '../profiles/repository.js';
import { issueSession } from '../sessions/service.js';
import { findInvite, insertInviteIfMissing } from './repository.js';
import type { AcceptInviteRequest, CreateInviteRequest, Invite, MemberSession } from './schemas.js';

export async function createInvite(
  context: Context,
  caller: Caller,
  { profileId, code, ownerName, inviteeName = '' }: CreateInviteRequest,
): Promise<Invite> {
  const now = context.getTime();
  const inviteCodeHash = computeSha256(code);
  const invite = await runTransaction(context.database, async (transaction) => {
    const { profile } = await authorizeWrite(transaction, caller, profileId, now);
    await insertInviteIfMissing(transaction, {
      profileId,
      inviteCodeHash,
      displayName: inviteeName,
      inviteExpiresAt: now + INVITE_LIFETIME_MS,
    });
    const member = await findInvite(transaction, inviteCodeHash);
    if (member?.profileId !== profileId || member.status !== 'invited') {
      throw new ApiError('invite_used', 'The code was already used');
    }
    await publishOwner(transaction, profile, ownerName, now);
    await publishMember(transaction, member, now);
    return { memberId: member.id, expiresAt: member.inviteExpiresAt };
  });
  context.realtime.emitProfileChanged({ id: profileId, accountId: caller.accountId });
  return invite;
}

/** Reads the invite again under its profile's lock, which serializes simultaneous accepts. */
async function lockInvite(
  transaction: Executor,
  code: string,
): Promise<{ member: Member; profile: Profile }> {
  const inviteCodeHash = computeSha256(code);
  const unlockedMember = await findInvite(transaction, inviteCodeHash);
  const profile = unlockedMember && (await lockProfile(transaction, unlockedMember.profileId));
  const member = profile && (await findInvite(transaction, inviteCodeHash));
  const isCancelled = member?.status === 'removed' && member.clientSecretHash === null;
  if (!profile || !member || isCancelled) {
    throw new ApiError('invite_not_found', 'The code is unknown or the invite was cancelled');
  }
  return { member, profile };
}

export async function acceptInvite(
  context: Context,
  code: string,
  { displayName, clientSecret }: AcceptInviteRequest,
): Promise<MemberSession> {
  const now = context.getTime();
  const clientSecretHash = computeSha256(clientSecret);
  const { profile, session } = await runTransaction(context.database, async (transaction) => {
    const { member, profile } = await lockInvite(transaction, code);
    const isRetry = member.status === 'accepted' && member.clientSecretHash === clientSecretHash;
    if (!isRetry) {
      if (member.status !== 'invited')
        throw new ApiError('invite_used', 'The code was already used');
      if (now >= member.inviteExpiresAt) throw new ApiError('invite_expired', 'The code expired');
      requireSubscription(await getAccount(transaction, profile.accountId), now);
      const values = { status: 'accepted', displayName, clientSecretHash } as const;
      await updateMember(transaction, member.id, values, now);
    }
    const ids = { memberId: member.id, profileId: profile.id };
    const { token } = await issueSession(
      transaction,
      { ...ids, accountId: profile.accountId },
      now,
    );
    return { profile, session: { ...ids, token } };
  });
  context.realtime.emitProfileChanged(profile);
  return session;
}
