import type { Executor } from '../database/client.js';
import { applyChange, createRejection, type PushPolicy } from './applyChange.js';
import type { Change, ChangeResult } from './changeSchemas.js';
import { getWordId } from './recordFactory.js';
import { RecordSet } from './RecordSet.js';
import {
  insertReceipts,
  listReceipts,
  listRecordsByRoot,
  listRootIds,
  type Receipt,
} from './repository.js';
import { saveRecordSet } from './saveRecordSet.js';

/** `undefined` marks a change that failed validation. */
export type ParsedChanges = (Change | undefined)[];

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
export async function applyChanges(
  transaction: Executor,
  changes: ParsedChanges,
  policy: PushPolicy,
): Promise<{ results: ChangeResult[]; records: RecordSet }> {
  const { profileId, now } = policy;
  const validChanges = changes.filter((change) => change !== undefined);
  const changeIds = validChanges
    .filter(({ entity }) => entity !== 'historyEvent')
    .map(({ id }) => id);
  const [records, receipts] = await Promise.all([
    loadRecordSet(transaction, profileId, validChanges),
    listReceipts(transaction, profileId, changeIds),
  ]);
  // Repeating a create or an immutable event has no effect, so neither needs a receipt.
  const needsReceipt = ({ entity, recordId }: Change): boolean =>
    entity !== 'historyEvent' && records.findRecord(entity, recordId) !== undefined;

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
  return { results, records };
}
