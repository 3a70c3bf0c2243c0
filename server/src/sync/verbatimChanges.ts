import type { ParsedChanges } from './applyChanges.js';
import type { Change } from './changeSchemas.js';
import type { RecordSet } from './RecordSet.js';

function isStoredVerbatim(records: RecordSet, sentChange: unknown, change: Change): boolean {
  const record = records.findRecord(change.entity, change.recordId);
  if (!record || !records.createdRecords.has(record) || !('fields' in change)) return false;
  const { data } = record;
  if ('updatedAt' in data && data.updatedAt !== change.updatedAt) return false;
  // Validation trims text, and merging can clamp or clear `deletedAt`. Neither alters `audio`.
  const sentFields = (sentChange as { fields: Record<string, unknown> }).fields;
  return Object.keys(change.fields).every(
    (field) =>
      field === 'audio' ||
      field === 'authorId' ||
      field === 'authorName' ||
      sentFields[field] === Reflect.get(data, field),
  );
}

/** Whether each change created one record exactly as it was sent, and nothing else changed. */
export function areChangesStoredVerbatim(
  records: RecordSet,
  sentChanges: unknown[],
  changes: ParsedChanges,
): boolean {
  return (
    records.createdRecords.size === changes.length &&
    records.changedRecords.size === changes.length &&
    changes.every(
      (change, index) => change && isStoredVerbatim(records, sentChanges[index], change),
    )
  );
}
