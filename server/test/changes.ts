import { randomUUID } from 'node:crypto';

export interface TestChange {
  id: string;
  recordId: string;
  entity: string;
  operation: string;
  updatedAt: number;
  fields?: object;
}

export const APPLIED = { status: 'applied' };
export const SUPERSEDED = { status: 'superseded' };
export const createRejection = (code: string) => ({ status: 'rejected', code });

/** Records are created at this timestamp, so that tests can order edits with small numbers. */
const CREATED_AT = 1;

function createChange(entity: string, fields: object): TestChange {
  const ids = { id: randomUUID(), recordId: randomUUID() };
  return { ...ids, entity, operation: 'upsert', updatedAt: CREATED_AT, fields };
}

export function createProfile(fields: object = {}) {
  const defaults = { name: 'Mila', birthDate: null, color: 'teal', avatarMediaId: null };
  return createChange('profile', { ...defaults, createdAt: CREATED_AT, ...fields });
}

export function createWord(fields: object = {}) {
  const defaults = { correctWord: 'yellow', meaning: null, photoMediaId: null };
  return createChange('word', { ...defaults, createdAt: CREATED_AT, ...fields });
}

export function createWords(length: number) {
  return Array.from({ length }, () => createWord());
}

export function createVersion(word: TestChange, fields: object = {}) {
  const defaults = {
    wordId: word.recordId,
    childForm: 'lellow',
    heardOn: '2026-03-01',
    audio: null,
  };
  return createChange('version', { ...defaults, createdAt: CREATED_AT, ...fields });
}

export function createEvent(word: TestChange, fields: object = {}) {
  return createChange('historyEvent', {
    wordId: word.recordId,
    versionId: null,
    type: 'edited',
    field: null,
    oldValue: null,
    newValue: null,
    oldMediaId: null,
    newMediaId: null,
    at: CREATED_AT,
    ...fields,
  });
}

export function createAudio(mediaId: string = randomUUID(), fields: object = {}) {
  return {
    mediaId,
    durationMs: 900,
    levels: '09av',
    trimStartMs: null,
    trimEndMs: null,
    ...fields,
  };
}

function createOperation({ entity, recordId }: TestChange, operation: string, updatedAt: number) {
  return { id: randomUUID(), entity, recordId, operation, updatedAt };
}

export function createEdit(record: TestChange, fields: object, updatedAt = 100) {
  return { ...createOperation(record, 'upsert', updatedAt), fields };
}

export function createDelete(
  record: TestChange,
  seenVersions: TestChange[],
  seenMediaIds: string[] = [],
  updatedAt = 200,
) {
  const seenVersionIds = seenVersions.map(({ recordId }) => recordId);
  return { ...createOperation(record, 'delete', updatedAt), seenVersionIds, seenMediaIds };
}

export function createRestore(record: TestChange, updatedAt = 300) {
  return createOperation(record, 'restore', updatedAt);
}

export function createPurge(record: TestChange) {
  return createOperation(record, 'purge', 400);
}

export function createSnapshot(
  record: TestChange,
  fields: object = {},
  updatedAt = record.updatedAt,
) {
  return {
    ...createOperation(record, 'snapshot', updatedAt),
    fields: { ...record.fields, deletedAt: null, ...fields },
  };
}
