import type { StopReason } from '@/domain/syncTypes';
import {
  applyRemoteProfileDeletion,
  beginServerRepair,
  stopProfile,
} from '@/storage/sync/enrollment';

import { disconnectAccount, pauseAccount } from './accountTasks';
import { pullRecords } from './pull';
import { pushOutbox, uploadAllRecords } from './push';
import type { SyncContext } from './SyncContext';
import { SyncError } from './SyncError';
import type { ProfileSession } from './syncState';

/** Ends a membership permanently. The copy becomes read-only until a new invite is accepted. */
export async function endMembership(
  { journal, credentials }: SyncContext,
  profileId: string,
  stopReason: StopReason,
): Promise<void> {
  await stopProfile(journal, profileId, stopReason);
  await credentials.setMemberToken(profileId, null);
}

/** Records what the server's refusal means for the profile. Rethrows any other error. */
async function handleRefusal(
  context: SyncContext,
  { profile }: ProfileSession,
  error: unknown,
): Promise<void> {
  const { journal } = context;
  const { profileId, cursor } = profile;
  const isOwner = profile.role === 'owner';
  switch (error instanceof SyncError ? error.code : null) {
    case 'unauthorized':
      return isOwner
        ? disconnectAccount(context)
        : endMembership(context, profileId, 'disconnected');
    case 'subscription_lapsed':
      if (isOwner) return pauseAccount(context);
      return profile.stopReason ? undefined : stopProfile(journal, profileId, 'lapsed');
    case 'member_removed':
    case 'forbidden':
    case 'profile_conflict':
      return isOwner
        ? stopProfile(journal, profileId, 'idConflict')
        : endMembership(context, profileId, 'removed');
    case 'profile_deleted':
      await applyRemoteProfileDeletion(journal, profileId);
      return context.credentials.setMemberToken(profileId, null);
    case 'cursor_invalid':
    case 'profile_not_found':
      await beginServerRepair(journal, profileId, isOwner && cursor !== null);
      // Without a cursor a repair may just have failed, so the next one waits for the backoff.
      if (cursor !== null) return;
  }
  throw error;
}

/**
 * Pushes and then pulls the profile's records. Returns false if the profile was already current: no
 * record arrived or left, and the server refused nothing.
 */
export async function syncRecords(context: SyncContext, session: ProfileSession): Promise<boolean> {
  const { profileId, uploadedWordId, hasSendableChanges } = session.profile;
  const { pulledProfileIds } = context.freshness;
  const hasOutgoingRecords = uploadedWordId !== null || hasSendableChanges;
  let { cursor } = session.profile;
  try {
    if (uploadedWordId !== null) cursor = await uploadAllRecords(context, session, uploadedWordId);
    // Pushing first tells this device which of its changes had arrived before it sees a tombstone.
    if (hasOutgoingRecords) cursor = await pushOutbox(context, session, cursor);
    // An event from here on removes the id again, which causes another pull.
    pulledProfileIds.add(profileId);
    return (await pullRecords(context, session, cursor)) > 0 || hasOutgoingRecords;
  } catch (error) {
    pulledProfileIds.delete(profileId);
    await handleRefusal(context, session, error);
    pulledProfileIds.add(profileId);
    return true;
  }
}
