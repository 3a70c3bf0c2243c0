import type { SeenIds } from './changeSchemas.js';
import { isNewerWrite, writeField, type Write } from './fieldMerge.js';
import type { RecordSet } from './RecordSet.js';
import {
  isDeletable,
  listMediaIds,
  type DeletableRecord,
  type MutableRecord,
} from './storedRecord.js';

function listLiveVersions(records: RecordSet, wordId: string): MutableRecord<'version'>[] {
  return records.listVersions(wordId).filter(({ data }) => data.deletedAt === null);
}

/** Whether the record holds a version or recording that is not in `seen`. */
function hasUnseenContent(records: RecordSet, record: DeletableRecord, seen: SeenIds): boolean {
  const isWord = record.entity === 'word';
  const versions = isWord ? listLiveVersions(records, record.rootId) : [record];
  const versionIds = new Set(versions.map(({ data }) => data.id));
  if (isWord && !containsAll(seen.seenVersionIds, [...versionIds])) return true;

  // A replaced recording, or one that lost a merge, is referenced by its history event only.
  const recordingEvents = records
    .listEvents(record.rootId)
    .filter(({ data }) => data.type !== 'photoChanged' && versionIds.has(data.versionId ?? ''));
  const mediaIds = [...versions, ...recordingEvents].flatMap(({ data }) => listMediaIds(data));
  return !containsAll(seen.seenMediaIds, mediaIds);
}

function containsAll(ids: string[], requiredIds: string[]): boolean {
  const idSet = new Set(ids);
  return requiredIds.every((id) => idSet.has(id));
}

function isLastLiveVersion(records: RecordSet, record: DeletableRecord): boolean {
  return record.entity === 'version' && listLiveVersions(records, record.rootId).length === 1;
}

function clearDeletion(records: RecordSet, record: DeletableRecord, write: Write): void {
  writeField(record, 'deletedAt', null, write);
  delete record.mergeState.seen;
  // A device may have dropped the word's records from Recently deleted already.
  records.markWordChanged(record.rootId);
}

/** Returns whether the record is deleted afterwards. */
export function deleteRecord(
  records: RecordSet,
  record: DeletableRecord,
  { deletedAt, seen }: { deletedAt: number; seen: SeenIds },
  write: Write,
): boolean {
  const isNewer = isNewerWrite(record, 'deletedAt', write);
  const isRefused =
    record.data.deletedAt === null &&
    (!isNewer || hasUnseenContent(records, record, seen) || isLastLiveVersion(records, record));
  if (isRefused) {
    records.markWordChanged(record.rootId);
    return false;
  }

  if (isNewer) writeField(record, 'deletedAt', record.data.deletedAt ?? deletedAt, write);
  const { seenVersionIds = [], seenMediaIds = [] } = record.mergeState.seen ?? {};
  record.mergeState.seen = {
    seenVersionIds: [...new Set([...seenVersionIds, ...seen.seenVersionIds])],
    seenMediaIds: [...new Set([...seenMediaIds, ...seen.seenMediaIds])],
  };
  records.markChanged(record);
  return true;
}

/** Returns whether the record is live afterwards. */
export function restoreRecord(records: RecordSet, record: DeletableRecord, write: Write): boolean {
  if (isNewerWrite(record, 'deletedAt', write)) clearDeletion(records, record, write);
  else records.markChanged(record);
  return record.data.deletedAt === null;
}

/** Restores the given version, then its word, if they hold content that their deleters had not seen. */
export function restoreUnseenContent(records: RecordSet, wordId: string, versionId: string): void {
  const candidates = [records.findRecord('version', versionId), records.findRecord('word', wordId)];
  for (const record of candidates) {
    if (!record || !isDeletable(record) || !record.mergeState.seen) continue;
    if (!hasUnseenContent(records, record, record.mergeState.seen)) continue;
    // Timestamp 0 lets any delete that has seen the new content win, however old its timestamp.
    const write = { timestamp: 0, recordUpdatedAt: record.data.updatedAt + 1, isSnapshot: false };
    clearDeletion(records, record, write);
  }
}

/** Replaces a word or version with tombstones, and removes its history events. */
export function purgeRecord(records: RecordSet, record: DeletableRecord): void {
  const { entity, id } = record.data;
  for (const event of records.listEvents(record.rootId)) {
    if (entity === 'word' || event.data.versionId === id) records.removeEvent(event);
  }
  if (entity === 'word') {
    for (const version of records.listVersions(id))
      records.replaceWithTombstone(version, 'version');
  }
  records.replaceWithTombstone(record, entity);
}
