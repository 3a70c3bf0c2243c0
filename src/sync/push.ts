import type { IdentifiedChange } from '@/domain/changes';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';
import {
  countUploadWords,
  finishFullUpload,
  listTombstoneChanges,
  readUploadBatch,
  storeUploadOutcome,
  type UploadBatch,
} from '@/storage/sync/fullUpload';
import { listSendableChanges, storePushOutcome, type PushOutcome } from '@/storage/sync/pushQueue';

import { fetchProfileList } from './accountTasks';
import { sendRequest, type Schemas } from './api';
import { markRejectionHandled } from './markRejectionHandled';
import type { SyncContext } from './SyncContext';
import type { ProfileSession } from './syncState';

const MAX_PUSH_CHANGE_COUNT = 2000;
/** The server takes 4 MiB, of which the rest of the request needs less than 1 KiB. */
const MAX_CHANGES_BYTE_COUNT = 4_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
const UPLOAD_BATCH_WORD_COUNT = 200;

interface PushTarget {
  /** A promise makes the request wait for the one before it, already serialized. */
  cursor: string | null | Promise<string | null>;
  mode: 'normal' | 'restore';
}

function toApiChange({
  id,
  entity,
  recordId,
  updatedAt,
  action,
}: IdentifiedChange): Schemas['Change'] {
  const change = { id, entity, recordId, updatedAt, ...action };
  // The server stamps an entry that names no author with the caller's id.
  if ('fields' in change && change.fields.authorId === null) {
    change.fields = { ...change.fields, authorId: undefined };
  }
  return change as Schemas['Change'];
}

/** Sends `changes` in order, in as many requests as the server's limits require. */
async function sendChanges(
  context: SyncContext,
  session: ProfileSession,
  changes: IdentifiedChange[],
  target: PushTarget,
): Promise<PushOutcome> {
  if (changes.length === 0) return { changes, results: [], cursor: await target.cursor };
  const apiChanges = changes.map(toApiChange);
  const changesJson = JSON.stringify(apiChanges);
  const isTooLarge =
    changes.length > MAX_PUSH_CHANGE_COUNT ||
    changesJson.length * MAX_BYTES_PER_CODE_UNIT > MAX_CHANGES_BYTE_COUNT;
  if (isTooLarge && changes.length > 1) {
    const splitIndex = Math.ceil(changes.length / 2);
    const head = await sendChanges(context, session, changes.slice(0, splitIndex), target);
    const tailTarget = { ...target, cursor: head.cursor };
    const tail = await sendChanges(context, session, changes.slice(splitIndex), tailTarget);
    return { changes, results: [...head.results, ...tail.results], cursor: tail.cursor };
  }

  const cursor = await target.cursor;
  const envelope = {
    profileId: session.profile.profileId,
    cursor: cursor ?? undefined,
    mode: target.mode,
    displayName: context.journal.preferences.getState().authorName || undefined,
  };
  const request = {
    body: { ...envelope, changes: apiChanges },
    bodySerializer: () => `{"changes":${changesJson},${JSON.stringify(envelope).slice(1)}`,
  };
  const { data } = await sendRequest(
    context,
    session.token,
    (client) => client.POST('/sync/push', request),
    changesJson.length,
  );
  return { changes, results: data.results, cursor: data.cursor ?? cursor };
}

/** Whether the server holds a copy of the profile that this device has never pulled. */
async function isMergeNeeded(context: SyncContext, session: ProfileSession): Promise<boolean> {
  const { profileId, isRestoring, cursor } = session.profile;
  if (isRestoring || cursor !== null) return false;
  return (await fetchProfileList(context, session.token)).some(({ id }) => id === profileId);
}

/**
 * Sends a snapshot of every record, resuming after `uploadedWordId`, and returns the cursor. It
 * bypasses the outbox, which would otherwise hold a second copy of the journal.
 */
export async function uploadAllRecords(
  context: SyncContext,
  session: ProfileSession,
  uploadedWordId: string,
): Promise<string | null> {
  const { journal } = context;
  const { profileId, role, isRestoring } = session.profile;
  const mode = isRestoring ? 'restore' : 'normal';
  const isMerging = await isMergeNeeded(context, session);
  const readBatch = (afterWordId: string): Promise<UploadBatch> =>
    readUploadBatch(journal, profileId, {
      afterWordId,
      maxWordCount: UPLOAD_BATCH_WORD_COUNT,
      hasProfileRecord: role === 'owner' && afterWordId === '',
      isMerging,
    });

  const counts = await countUploadWords(journal, profileId, uploadedWordId);
  let { cursor } = session.profile;
  let batch: UploadBatch | null = await readBatch(uploadedWordId);
  let request = markRejectionHandled(
    sendChanges(context, session, batch.changes, { cursor, mode }),
  );
  // The first request leaves before the second batch is read.
  if (batch.wordCount === UPLOAD_BATCH_WORD_COUNT) await yieldToEventLoop();
  while (batch) {
    context.reportProgress({ step: 'upload', ...counts });
    const nextBatch: UploadBatch | null =
      batch.lastWordId && batch.wordCount === UPLOAD_BATCH_WORD_COUNT
        ? await readBatch(batch.lastWordId)
        : null;
    const currentRequest = request;
    if (nextBatch) {
      const nextCursor = markRejectionHandled(currentRequest.then((outcome) => outcome.cursor));
      request = markRejectionHandled(
        sendChanges(context, session, nextBatch.changes, { cursor: nextCursor, mode }),
      );
    }
    const outcome = await currentRequest;
    cursor = outcome.cursor;
    // The server works on the next batch while this outcome is stored and another is read.
    if (nextBatch) await yieldToEventLoop();
    await storeUploadOutcome(journal, profileId, batch, outcome);
    counts.completedCount = Math.min(counts.completedCount + batch.wordCount, counts.totalCount);
    batch = nextBatch;
  }
  // Without the tombstones, a phone that has been offline could re-create purged words. In a merge
  // they would purge recordings of the server's copy that this device has never seen.
  if (role === 'owner' && !isMerging) {
    const purges = await listTombstoneChanges(journal, profileId);
    await sendChanges(context, session, purges, { cursor: null, mode: 'restore' });
  }
  await finishFullUpload(journal, profileId);
  return cursor;
}

/** Sends the outbox, oldest change first, and returns the cursor. */
export async function pushOutbox(
  context: SyncContext,
  session: ProfileSession,
  initialCursor: string | null,
): Promise<string | null> {
  const { journal } = context;
  const { profileId } = session.profile;
  let cursor = initialCursor;
  for (;;) {
    const changes = await listSendableChanges(journal, profileId, MAX_PUSH_CHANGE_COUNT);
    if (changes.length === 0) return cursor;
    const outcome = await sendChanges(context, session, changes, { cursor, mode: 'normal' });
    await storePushOutcome(journal, profileId, outcome);
    cursor = outcome.cursor;
    if (changes.length < MAX_PUSH_CHANGE_COUNT) return cursor;
  }
}
