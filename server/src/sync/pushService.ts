import { z } from 'zod';
import type { Caller } from '../access/repository.js';
import {
  authorizeProfile,
  getAuthorId,
  isOwner,
  lockProfileForCaller,
  requireSubscription,
} from '../access/service.js';
import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import { MAX_PUSH_CHANGE_COUNT } from '../limits.js';
import { publishOwner, updateMember } from '../members/service.js';
import { insertProfileIfMissing, updateProfile, type Profile } from '../profiles/repository.js';
import { applyChanges, type ParsedChanges } from './applyChanges.js';
import { changeSchema } from './changeSchemas.js';
import { formatCursor, parseCursor } from './cursor.js';
import { areChangesStoredVerbatim } from './verbatimChanges.js';
import { isCompleteChange } from './recordFactory.js';
import type { PushEnvelope, PushResponse } from './schemas.js';
import { getRemainingWordCount, listDeletedWordIds } from './wordLimit.js';

const compiledChangeSchema = z.compile(changeSchema, { strict: true });

/** Locks the profile, which the owner's first push creates. */
async function authorizePush(
  transaction: Executor,
  initialCaller: Caller,
  { profileId, cursor }: PushEnvelope,
  changes: ParsedChanges,
  now: number,
): Promise<{ caller: Caller; profile: Profile }> {
  const hasProfileRecord = changes.some(
    (change) =>
      change?.entity === 'profile' && change.recordId === profileId && isCompleteChange(change),
  );
  if (isOwner(initialCaller) && !cursor && hasProfileRecord) {
    await insertProfileIfMissing(transaction, profileId, initialCaller.accountId);
  }
  const locked = await lockProfileForCaller(transaction, initialCaller, profileId);
  const { caller } = locked;
  if (isOwner(caller) && locked.profile && locked.profile.accountId !== caller.accountId) {
    throw new ApiError('profile_conflict', 'Another account owns this profileId');
  }
  const profile = authorizeProfile(caller, profileId, locked.profile);
  requireSubscription(caller, now);
  return { caller, profile };
}

async function writePush(
  { config, getTime }: Context,
  transaction: Executor,
  initialCaller: Caller,
  push: PushEnvelope,
  changes: ParsedChanges,
): Promise<PushResponse & { hasWrites: boolean }> {
  const now = getTime();
  const { caller, profile } = await authorizePush(transaction, initialCaller, push, changes, now);
  const wasAtHead =
    push.mode !== 'restore' && parseCursor(profile, push.cursor) === profile.revision;

  const storedName = caller.memberName ?? profile.ownerName;
  const displayName = push.displayName || storedName;
  const isMemberChanged = displayName !== storedName || profile.revision === 0;
  if (isMemberChanged) {
    await (caller.memberId
      ? updateMember(transaction, caller.memberId, { displayName }, now)
      : publishOwner(transaction, profile, displayName, now));
  }

  // Restore mode trusts stated authors, so an editor gets it only where a restore took place.
  const isRestore = push.mode === 'restore' && (isOwner(caller) || profile.wasRestored);
  if (isRestore && !profile.wasRestored) {
    await updateProfile(transaction, profile.id, { wasRestored: true });
  }

  const { results, records } = await applyChanges(transaction, changes, {
    profileId: profile.id,
    epoch: profile.epoch,
    now,
    author: { authorId: getAuthorId(caller), authorName: displayName },
    isOwner: isOwner(caller),
    isRestore,
    isStorageFull: caller.accountStorageBytes >= config.ACCOUNT_QUOTA_BYTES,
    remainingWordCount: isRestore ? Infinity : await getRemainingWordCount(transaction, caller),
    deletedWordIds: listDeletedWordIds(changes),
  });

  const writeCount = records.changedRecords.size + Number(isMemberChanged);
  const canSkipPull =
    wasAtHead && isOwner(caller) && areChangesStoredVerbatim(records, push.changes, changes);
  const cursor = canSkipPull ? formatCursor(profile, profile.revision + writeCount) : undefined;
  return { results, cursor, hasWrites: writeCount > 0 };
}

export async function pushChanges(
  context: Context,
  caller: Caller,
  push: PushEnvelope,
): Promise<PushResponse> {
  if (push.changes.length > MAX_PUSH_CHANGE_COUNT) {
    throw new ApiError('too_many_changes', `changes exceeds ${MAX_PUSH_CHANGE_COUNT} items`);
  }
  const changes = push.changes.map((change) => compiledChangeSchema.safeParse(change).data);
  const { hasWrites, ...response } = await runTransaction(context.database, (transaction) =>
    writePush(context, transaction, caller, push, changes),
  );
  if (hasWrites)
    context.realtime.emitProfileChanged({ id: push.profileId, accountId: caller.accountId });
  return response;
}
