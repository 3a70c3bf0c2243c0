import { getRecordedVersionId, type LocalChange } from './changes';
import type { PulledRecords } from './syncTypes';
import type { Timestamp } from './types';

interface EditableRecord {
  id: string;
  updatedAt: Timestamp;
  deletedAt?: Timestamp | null;
}

function applyChange(record: EditableRecord, { action, updatedAt }: LocalChange): void {
  record.updatedAt = Math.max(record.updatedAt, updatedAt);
  if ('fields' in action) Object.assign(record, action.fields);
  if (action.operation === 'delete') record.deletedAt ??= updatedAt;
  if (action.operation === 'restore') record.deletedAt = null;
}

/** Returns `page` as the server will hold it once it has applied `pendingChanges`, oldest first. */
export function rebasePage(page: PulledRecords, pendingChanges: LocalChange[]): PulledRecords {
  if (pendingChanges.length === 0) return page;
  const purgedIds = new Set(
    pendingChanges
      .filter(({ action }) => action.operation === 'purge')
      .map(({ recordId }) => recordId),
  );
  const copyUnpurged = <Item extends { id: string; wordId?: string; versionId?: string | null }>(
    items: Item[],
  ): Item[] =>
    items
      .filter(
        ({ id, wordId, versionId }) =>
          ![id, wordId, versionId].some((key) => key && purgedIds.has(key)),
      )
      .map((item) => ({ ...item }));

  const rebasedPage = {
    ...page,
    profiles: copyUnpurged(page.profiles),
    words: copyUnpurged(page.words),
    versions: copyUnpurged(page.versions),
    historyEvents: copyUnpurged(page.historyEvents),
  };
  const { profiles, words, versions } = rebasedPage;
  const recordsById = new Map<string | null, EditableRecord>(
    [...profiles, ...words, ...versions].map((record) => [record.id, record]),
  );
  for (const change of pendingChanges) {
    const record = recordsById.get(change.recordId);
    if (record) applyChange(record, change);

    // A new version or recording restores what another device has deleted.
    const versionId = getRecordedVersionId(change);
    if (versionId === null) continue;
    for (const restoredRecord of [recordsById.get(versionId), recordsById.get(change.wordId)]) {
      if (restoredRecord) restoredRecord.deletedAt = null;
    }
  }
  return rebasedPage;
}
