import type { Caller } from '../access/repository.js';
import {
  authorizeProfile,
  getAuthorId,
  isOwner,
  isSubscriptionActive,
  lockProfileForCaller,
} from '../access/service.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/client.js';
import { deleteProfileContent, insertProfileIfMissing, listAccountProfiles } from './repository.js';
import type { ProfileList } from './schemas.js';

export async function listProfiles(context: Context, caller: Caller): Promise<ProfileList> {
  const profiles = await listAccountProfiles(context.database, caller.accountId);
  const role = isOwner(caller) ? 'owner' : 'editor';
  const access = isSubscriptionActive(caller, context.getTime()) ? 'active' : 'lapsed';
  return {
    authorId: getAuthorId(caller),
    profiles: profiles
      .filter(({ id }) => isOwner(caller) || id === caller.memberProfileId)
      .map(({ id, name, isDeleted }) => ({
        id,
        name,
        role,
        access: isDeleted ? 'deleted' : access,
      })),
  };
}

export async function deleteProfile(context: Context, owner: Caller, id: string): Promise<void> {
  const { accountId } = owner;
  await runTransaction(context.database, async (transaction) => {
    // An unknown id gets a tombstone too: its first push may still be in transit.
    await insertProfileIfMissing(transaction, id, accountId);
    const { caller, profile } = await lockProfileForCaller(transaction, owner, id);
    if (profile?.isDeleted && profile.accountId === accountId) return;
    authorizeProfile(caller, id, profile);
    await deleteProfileContent(transaction, id);
  });
  context.realtime.emitProfileChanged({ id, accountId });
}
