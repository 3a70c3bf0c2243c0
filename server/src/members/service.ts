import type { Caller } from '../access/repository.js';
import { authorizeProfile, isOwner, lockProfileForCaller } from '../access/service.js';
import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import { updateProfile, type Profile } from '../profiles/repository.js';
import { writeRecords } from '../sync/repository.js';
import { createStandaloneRecord } from '../sync/storedRecord.js';
import { findMember, updateMemberRow, type Member } from './repository.js';

/** Adds a member's state to the profile's records. Requires the profile's lock. */
export async function publishMember(
  transaction: Executor,
  { id, profileId, displayName, status, inviteExpiresAt }: Member,
  now: number,
): Promise<void> {
  const record = createStandaloneRecord('member', {
    entity: 'member',
    id,
    displayName,
    role: 'editor',
    status,
    inviteExpiresAt: status === 'invited' ? inviteExpiresAt : null,
  });
  await writeRecords(transaction, profileId, [record], { now });
}

/** Stores the owner's name and member record. Requires the profile's lock. */
export async function publishOwner(
  transaction: Executor,
  profile: Profile,
  displayName: string,
  now: number,
): Promise<void> {
  await updateProfile(transaction, profile.id, { ownerName: displayName });
  const record = createStandaloneRecord('member', {
    entity: 'member',
    id: profile.accountId,
    displayName,
    role: 'owner',
    status: 'accepted',
    inviteExpiresAt: null,
  });
  await writeRecords(transaction, profile.id, [record], { now });
}

/** Requires the profile's lock. */
export async function updateMember(
  transaction: Executor,
  id: string,
  values: Parameters<typeof updateMemberRow>[2],
  now: number,
): Promise<void> {
  await publishMember(transaction, await updateMemberRow(transaction, id, values), now);
}

export async function removeMember(context: Context, caller: Caller, id: string): Promise<void> {
  if (!isOwner(caller) && id !== caller.memberId) {
    throw new ApiError('forbidden', 'An editor can remove only their own membership');
  }
  const profile = await runTransaction(context.database, async (transaction) => {
    const profileId = caller.memberProfileId ?? (await findMember(transaction, id))?.profileId;
    if (!profileId) throw new ApiError('not_found', 'No editor or invite has this id');
    const locked = await lockProfileForCaller(transaction, caller, profileId);
    const profile = authorizeProfile(locked.caller, profileId, locked.profile);
    await updateMember(transaction, id, { status: 'removed' }, context.getTime());
    return profile;
  });
  context.realtime.disconnectSockets('member', id);
  context.realtime.emitProfileChanged(profile);
}
