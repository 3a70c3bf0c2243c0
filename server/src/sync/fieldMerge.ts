import { isDeepStrictEqual } from 'node:util';
import type { Change } from './changeSchemas.js';
import type { RecordOf } from './recordSchemas.js';
import type { DeletableRecord, FieldClock, MergeableRecord } from './storedRecord.js';

/** The clock that a change gives to the fields it wins. */
export interface Write extends FieldClock {
  isSnapshot: boolean;
}

export function createWrite(record: MergeableRecord, change: Change, now: number): Write {
  // The limit is never below a stored timestamp, so clamping keeps a device's changes in order.
  const nextUpdatedAt = record.data.updatedAt + 1;
  const timestamp = Math.min(change.updatedAt, Math.max(now, nextUpdatedAt));
  const isSnapshot = change.operation === 'snapshot';
  const recordUpdatedAt = isSnapshot ? timestamp : Math.max(timestamp, nextUpdatedAt);
  return { timestamp, recordUpdatedAt, isSnapshot };
}

function getFieldClock({ mergeState }: MergeableRecord, field: string): FieldClock {
  const { clocks, createTimestamp } = mergeState;
  return clocks?.[field] ?? { timestamp: createTimestamp, recordUpdatedAt: createTimestamp };
}

function getEditedField({ type, field }: RecordOf<'historyEvent'>): string | null {
  if (type === 'photoChanged') return 'photoMediaId';
  return type === 'recordingReplaced' || field === 'trim' ? 'audio' : field;
}

/**
 * A record that was edited before its upload is created with one timestamp for all its fields.
 * Gives each of `fields` that has no clock yet the time of its last history event, or `createdAt`.
 */
export function inferFieldClocks(
  { data, mergeState }: DeletableRecord,
  fields: string[],
  events: RecordOf<'historyEvent'>[],
): void {
  const { createTimestamp } = mergeState;
  const recordEvents = events.filter(({ versionId, wordId }) => (versionId ?? wordId) === data.id);
  for (const field of fields) {
    const editedAt = recordEvents
      .filter((event) => getEditedField(event) === field)
      .reduce((latest, { at }) => Math.max(latest, at), data.createdAt);
    (mergeState.clocks ??= {})[field] ??= {
      timestamp: Math.min(editedAt, createTimestamp),
      recordUpdatedAt: createTimestamp,
    };
  }
}

function hasValue(record: MergeableRecord, field: string, value: unknown): boolean {
  return isDeepStrictEqual(Reflect.get(record.data, field), value);
}

/**
 * A snapshot's timestamp is the record's `updatedAt` as its device last pulled it, so it wins only
 * if that pull came after the field's last write.
 */
export function isNewerWrite(record: MergeableRecord, field: string, write: Write): boolean {
  const clock = getFieldClock(record, field);
  return write.isSnapshot
    ? write.timestamp > clock.recordUpdatedAt
    : write.timestamp >= clock.timestamp;
}

export function writeField(
  record: MergeableRecord,
  field: string,
  value: unknown,
  write: Write,
): void {
  // A snapshot that repeats a value is no edit, and must not outrank edits that are still unsent.
  const isRepeated = write.isSnapshot && hasValue(record, field, value);
  const { timestamp } = isRepeated ? getFieldClock(record, field) : write;
  const { recordUpdatedAt } = write;
  record.mergeState.clocks = {
    ...record.mergeState.clocks,
    [field]: { timestamp, recordUpdatedAt },
  };
  const updatedAt = Math.max(record.data.updatedAt, recordUpdatedAt);
  Object.assign(record.data, { [field]: value, updatedAt });
}

/** Writes each value that is newer than its field. Returns whether the record holds all of them. */
export function mergeFields(record: MergeableRecord, values: object, write: Write): boolean {
  let hasAllValues = true;
  for (const [field, value] of Object.entries(values)) {
    if (isNewerWrite(record, field, write)) writeField(record, field, value, write);
    else if (!hasValue(record, field, value)) hasAllValues = false;
  }
  return hasAllValues;
}
