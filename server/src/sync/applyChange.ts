import type { Change, ChangeOf, ChangeResult, RejectionCode } from './changeSchemas.js';
import { deleteRecord, purgeRecord, restoreRecord, restoreUnseenContent } from './deletion.js';
import { createWrite, inferFieldClocks, mergeFields } from './fieldMerge.js';
import {
  createRecord,
  getDeletion,
  getWordId,
  isCompleteChange,
  type ContentChange,
} from './recordFactory.js';
import type { Author } from './recordSchemas.js';
import type { RecordSet } from './RecordSet.js';
import {
  createStandaloneRecord,
  isDeletable,
  isMergeable,
  isPurged,
  type MergeableRecord,
  type StoredRecord,
} from './storedRecord.js';

/** Who pushes, and what they may do. */
export interface PushPolicy {
  profileId: string;
  epoch: string;
  now: number;
  author: Author;
  isOwner: boolean;
  /** Whether the push returns records that a server restore lost. */
  isRestore: boolean;
  isStorageFull: boolean;
  /** Negative above the limit, and Infinity without one. */
  remainingWordCount: number;
  /** Words that the push ends by deleting. The limit does not apply to them. */
  deletedWordIds: Set<string>;
}

const APPLIED: ChangeResult = { status: 'applied' };
const SUPERSEDED: ChangeResult = { status: 'superseded' };
const UNMERGED_FIELDS = new Set(['createdAt', 'wordId', 'authorId', 'authorName', 'deletedAt']);

export function createRejection(code: RejectionCode): ChangeResult {
  return { status: 'rejected', code };
}

function exceedsWordLimit({ recordId }: Change, policy: PushPolicy): boolean {
  return policy.remainingWordCount <= 0 && !policy.deletedWordIds.has(recordId);
}

function resolveAuthor({ fields }: ContentChange, policy: PushPolicy): Author {
  if (!policy.isOwner && !policy.isRestore) return policy.author;
  const claimedAuthor = fields as Partial<Author>;
  const authorId = claimedAuthor.authorId ?? policy.author.authorId;
  const defaultName = authorId === policy.author.authorId ? policy.author.authorName : '';
  return { authorId, authorName: claimedAuthor.authorName || defaultName };
}

function getVersionId(change: Change): string | null {
  if (change.entity === 'historyEvent') return change.fields.versionId;
  return change.entity === 'version' ? change.recordId : null;
}

function validateParents(records: RecordSet, change: ContentChange): RejectionCode | undefined {
  const wordId = getWordId(change);
  if (wordId === undefined) return undefined;
  const word = records.findRecord('word', wordId);
  if (!word) return 'word_not_found';
  if (isPurged(word)) return 'word_purged';
  const version = records.findRecord('version', getVersionId(change) ?? '');
  if (isPurged(version)) return 'version_purged';
  return version && version.rootId !== wordId ? 'invalid_change' : undefined;
}

function applyToMissingRecord(
  records: RecordSet,
  change: Change,
  policy: PushPolicy,
): ChangeResult {
  if (change.operation === 'purge' && policy.isOwner && policy.isRestore) {
    const { entity, recordId: id } = change;
    records.addRecord(
      createStandaloneRecord(entity, { entity: 'tombstone', id, purgedEntity: entity }),
    );
    return APPLIED;
  }
  if (!('fields' in change) || !isCompleteChange(change)) {
    return createRejection('record_not_found');
  }
  const parentError = validateParents(records, change);
  if (parentError) return createRejection(parentError);
  if (policy.isStorageFull && change.entity !== 'profile') return createRejection('storage_full');
  if (change.entity === 'word' && exceedsWordLimit(change, policy)) {
    return createRejection('word_limit_reached');
  }
  records.addRecord(createRecord(change, resolveAuthor(change, policy), policy.now));
  return APPLIED;
}

function applyToTombstone(records: RecordSet, record: StoredRecord, change: Change): ChangeResult {
  // The device may have missed the tombstone.
  records.markChanged(record);
  if (change.operation === 'delete' || change.operation === 'purge') return APPLIED;
  if (change.operation === 'snapshot') return SUPERSEDED;
  const isWordPurged = isPurged(records.findRecord('word', record.rootId));
  return createRejection(isWordPurged ? 'word_purged' : 'version_purged');
}

/**
 * A restored dump may predate a deletion, so a restore purges live records too, except for content
 * that its device never saw. The device purges the versions that it knows before their word.
 */
function hasContentSinceRestore(
  records: RecordSet,
  record: MergeableRecord,
  epoch: string,
): boolean {
  return record.entity === 'word'
    ? records.listVersions(record.rootId).length > 0
    : record.mergeState.audioEditEpoch === epoch;
}

function applyPurge(records: RecordSet, record: MergeableRecord, policy: PushPolicy): boolean {
  if (!isDeletable(record)) return false;
  const isPurgeable = policy.isRestore
    ? !hasContentSinceRestore(records, record, policy.epoch)
    : record.data.deletedAt !== null;
  if (!policy.isOwner || !isPurgeable) {
    records.markWordChanged(record.rootId);
    return false;
  }
  purgeRecord(records, record);
  return true;
}

/** Returns whether the record holds every value of the change afterwards. */
function mergeChange(
  records: RecordSet,
  record: MergeableRecord,
  change: ChangeOf<'upsert' | 'snapshot' | 'delete' | 'restore'>,
  { now, epoch, isOwner }: PushPolicy,
): boolean {
  const write = createWrite(record, change, now);
  const entries = 'fields' in change ? Object.entries(change.fields) : [];
  const values = Object.fromEntries(entries.filter(([field]) => !UNMERGED_FIELDS.has(field)));
  if (change.operation === 'upsert' && isDeletable(record)) {
    const events = records.listEvents(record.rootId).map(({ data }) => data);
    inferFieldClocks(record, Object.keys(values), events);
  }
  const hasAllValues = mergeFields(record, values, write);
  if (change.operation === 'upsert' && 'audio' in values) record.mergeState.audioEditEpoch = epoch;
  // A losing change gets a new revision too, so that its device pulls the winner.
  records.markChanged(record);
  if (change.operation === 'upsert' || !isDeletable(record)) return hasAllValues;

  const deletion =
    change.operation === 'delete'
      ? { deletedAt: now, seen: change }
      : change.operation === 'snapshot' && getDeletion(change, now);
  // Only the owner may purge, and an early `deletedAt` would have the same effect.
  if (deletion && !isOwner) deletion.deletedAt = now;
  const hasDeletionState = deletion
    ? deleteRecord(records, record, deletion, write)
    : restoreRecord(records, record, write);
  return hasAllValues && hasDeletionState;
}

function isLiveWord(record: StoredRecord | undefined): boolean {
  return record?.data.entity === 'word' && record.data.deletedAt === null;
}

function applyToExistingRecord(
  records: RecordSet,
  record: StoredRecord,
  change: Change,
  policy: PushPolicy,
): ChangeResult {
  if (isPurged(record)) return applyToTombstone(records, record, change);
  if ('fields' in change && (getWordId(change) ?? record.rootId) !== record.rootId) {
    return createRejection('immutable_field');
  }
  // History events are immutable.
  if (!isMergeable(record)) return APPLIED;

  const isRestoringWord =
    record.entity === 'word' &&
    !isLiveWord(record) &&
    (change.operation === 'restore' ||
      (change.operation === 'snapshot' && !getDeletion(change, policy.now)));
  if (isRestoringWord && exceedsWordLimit(change, policy)) {
    return createRejection('word_limit_reached');
  }
  const isApplied =
    change.operation === 'purge'
      ? applyPurge(records, record, policy)
      : mergeChange(records, record, change, policy);
  return isApplied ? APPLIED : SUPERSEDED;
}

/** Applies one change to `records`, and keeps `policy.remainingWordCount` current. */
export function applyChange(records: RecordSet, change: Change, policy: PushPolicy): ChangeResult {
  if (change.entity === 'profile') {
    if (!policy.isOwner) return createRejection('forbidden');
    if (change.recordId !== policy.profileId) return createRejection('invalid_change');
  }
  const record = records.findRecord(change.entity, change.recordId);
  const wordId = record?.rootId ?? (('fields' in change && getWordId(change)) || change.recordId);
  const wasLiveWord = isLiveWord(records.findRecord('word', wordId));

  const result = record
    ? applyToExistingRecord(records, record, change, policy)
    : applyToMissingRecord(records, change, policy);

  const versionId = getVersionId(change);
  if (versionId) restoreUnseenContent(records, wordId, versionId);
  policy.remainingWordCount +=
    Number(wasLiveWord) - Number(isLiveWord(records.findRecord('word', wordId)));
  return result;
}
