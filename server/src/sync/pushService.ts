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
import { applyChange, createRejection, type PushPolicy } from './applyChange.js';
import { changeSchema, type Change, type ChangeResult } from './changeSchemas.js';
import { parseCursor } from './cursor.js';
import { getWordId, isCompleteChange } from './recordFactory.js';
import { RecordSet } from './RecordSet.js';
import {
  insertReceipts,
  listReceipts,
  listRecordsByRoot,
  listRootIds,
  type Receipt,
} from './repository.js';
import { saveRecordSet } from './saveRecordSet.js';
import type { PushEnvelope, PushResponse } from './schemas.js';
import { getRemainingWordCount } from './wordLimit.js';

/** `undefined` marks a change that failed validation. */
type ParsedChanges = (Change | undefined)[];

/** Locks the profile, which the owner's first push creates. */
async function authorizePush(
  transaction: Executor,
  initialCaller: Caller,
  { profileId, cursor, mode }: PushEnvelope,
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
  if (mode !== 'restore') parseCursor(profile, cursor);
  return { caller, profile };
}

/** Loads every record of the words that the changes name. */
async function loadRecordSet(
  transaction: Executor,
  profileId: string,
  changes: Change[],
): Promise<RecordSet> {
  const rootIds = new Set<string>();
  const childIds = new Set<string>();
  for (const change of changes) {
    const isRoot = change.entity === 'profile' || change.entity === 'word';
    if (isRoot) rootIds.add(change.recordId);
    else childIds.add(change.recordId);
    const wordId = 'fields' in change && getWordId(change);
    if (wordId) rootIds.add(wordId);
    if (change.entity === 'historyEvent' && change.fields.versionId) {
      childIds.add(change.fields.versionId);
    }
  }
  const [storedRecords, storedRootIds] = await Promise.all([
    listRecordsByRoot(transaction, profileId, [...rootIds]),
    listRootIds(transaction, profileId, [...childIds]),
  ]);
  // A change to an existing version does not name its word.
  const otherRootIds = storedRootIds.filter((id) => !rootIds.has(id));
  const otherRecords = await listRecordsByRoot(transaction, profileId, otherRootIds);
  return new RecordSet(storedRecords.concat(otherRecords));
}

/** Applies each change at most once, with a fixed number of statements. */
async function applyChanges(
  transaction: Executor,
  changes: ParsedChanges,
  policy: PushPolicy,
): Promise<{ results: ChangeResult[]; hasWrites: boolean }> {
  const { profileId, now } = policy;
  const validChanges = changes.filter((change) => change !== undefined);
  const records = await loadRecordSet(transaction, profileId, validChanges);
  // Repeating a create or an immutable event has no effect, so neither needs a receipt.
  const needsReceipt = ({ entity, recordId }: Change): boolean =>
    entity !== 'historyEvent' && records.findRecord(entity, recordId) !== undefined;

  const changeIds = validChanges.filter(needsReceipt).map(({ id }) => id);
  const receipts = await listReceipts(transaction, profileId, changeIds);
  const statusByChangeId = new Map(receipts.map(({ changeId, status }) => [changeId, status]));
  const newReceipts: Receipt[] = [];

  const results = changes.map((change): ChangeResult => {
    if (!change) return createRejection('invalid_change');
    const record = records.findRecord(change.entity, change.recordId);
    const status =
      record?.mergeState?.createChangeId === change.id
        ? 'applied'
        : statusByChangeId.get(change.id);
    if (status) return { status };

    const isReceiptNeeded = needsReceipt(change);
    const result = applyChange(records, change, policy);
    if (isReceiptNeeded && result.status !== 'rejected') {
      statusByChangeId.set(change.id, result.status);
      newReceipts.push({ changeId: change.id, status: result.status });
    }
    return result;
  });

  await Promise.all([
    insertReceipts(transaction, profileId, newReceipts),
    saveRecordSet(transaction, profileId, records, now),
  ]);
  return { results, hasWrites: records.changedRecords.size > 0 };
}

export async function pushChanges(
  context: Context,
  initialCaller: Caller,
  push: PushEnvelope,
): Promise<PushResponse> {
  if (push.changes.length > MAX_PUSH_CHANGE_COUNT) {
    throw new ApiError('too_many_changes', `changes exceeds ${MAX_PUSH_CHANGE_COUNT} items`);
  }
  const changes = push.changes.map((change) => changeSchema.safeParse(change).data);
  const { profileId } = push;
  const now = context.getTime();

  const { results, hasWrites } = await runTransaction(context.database, async (transaction) => {
    const { caller, profile } = await authorizePush(transaction, initialCaller, push, changes, now);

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
      await updateProfile(transaction, profileId, { wasRestored: true });
    }

    const outcome = await applyChanges(transaction, changes, {
      profileId,
      now,
      author: { authorId: getAuthorId(caller), authorName: displayName },
      isOwner: isOwner(caller),
      isRestore,
      isStorageFull: caller.accountStorageBytes >= context.config.ACCOUNT_QUOTA_BYTES,
      remainingWordCount: isRestore ? Infinity : await getRemainingWordCount(transaction, caller),
    });
    return { results: outcome.results, hasWrites: outcome.hasWrites || isMemberChanged };
  });

  if (hasWrites) {
    context.realtime.emitProfileChanged({ id: profileId, accountId: initialCaller.accountId });
  }
  return { results };
}
