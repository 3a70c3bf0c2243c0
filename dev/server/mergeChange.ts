import {
  writeRecord,
  type Entry,
  type Profile,
  type Schemas,
  type SyncRecord,
} from './memoryState';

type Change = Schemas['Change'];
type ChangeResult = Schemas['ChangeResult'];

export interface Writer {
  authorId: string;
  authorName: string;
  isOwner: boolean;
  canAddWord: boolean;
  now: number;
}

const IMMUTABLE_FIELDS = ['createdAt', 'wordId', 'authorId', 'authorName'];

function createRejection(code: Schemas['RejectionCode']): ChangeResult {
  return { status: 'rejected', code };
}

function getWordId(data: SyncRecord): string {
  return 'wordId' in data ? data.wordId : data.id;
}

function listWordRecords(profile: Profile, wordId: string): SyncRecord[] {
  return [...profile.entries.values()]
    .map(({ data }) => data)
    .filter((data) => getWordId(data) === wordId);
}

function listLiveVersions(profile: Profile, wordId: string): Schemas['VersionRecord'][] {
  return listWordRecords(profile, wordId)
    .filter((data) => data.entity === 'version')
    .filter(({ deletedAt }) => deletedAt === null);
}

function hasUnseenContent(profile: Profile, data: SyncRecord, seenIds: string[]): boolean {
  const isUnseen = (id: string | undefined): boolean => id !== undefined && !seenIds.includes(id);
  if (data.entity === 'version') return isUnseen(data.audio?.mediaId);
  return listLiveVersions(profile, data.id).some(
    ({ id, audio }) => isUnseen(id) || isUnseen(audio?.mediaId),
  );
}

function getSeenIds(change: Change): string[] {
  return 'seenVersionIds' in change
    ? [...(change.seenVersionIds ?? []), ...(change.seenMediaIds ?? [])]
    : [];
}

function createRecord(profile: Profile, change: Change, writer: Writer): ChangeResult {
  if (!('fields' in change) || !('createdAt' in change.fields || 'at' in change.fields)) {
    return createRejection('record_not_found');
  }
  const { entity, recordId, fields } = change;
  const versionFields = fields as Partial<Schemas['VersionRecord']>;
  const word = profile.entries.get(versionFields.wordId ?? '')?.data;
  if (versionFields.wordId && word?.entity !== 'word')
    return createRejection(word ? 'word_purged' : 'word_not_found');
  if (entity === 'word' && !writer.canAddWord) return createRejection('word_limit_reached');

  const timestamp = Math.min(change.updatedAt, writer.now);
  const entry = writeRecord(profile, {
    entity,
    id: recordId,
    ...(entity !== 'historyEvent' && { updatedAt: timestamp }),
    ...((entity === 'word' || entity === 'version') && { deletedAt: null }),
    ...fields,
    ...(word && {
      authorId: (writer.isOwner && versionFields.authorId) || writer.authorId,
      authorName: (writer.isOwner && versionFields.authorName) || writer.authorName,
    }),
  } as SyncRecord);
  for (const field of Object.keys(entry.data)) entry.timestampByField[field] = timestamp;
  if (versionFields.deletedAt) entry.seenIds = getSeenIds(change);
  return { status: 'applied' };
}

function purgeRecord(profile: Profile, { entity, id }: SyncRecord, wordId: string): void {
  for (const data of listWordRecords(profile, wordId)) {
    const isPart =
      entity === 'word' || data.id === id || ('versionId' in data && data.versionId === id);
    if (isPart) profile.entries.delete(data.id);
    if (isPart && (data.entity === 'word' || data.entity === 'version')) {
      writeRecord(profile, { entity: 'tombstone', id: data.id, purgedEntity: data.entity });
    }
  }
}

/** Returns whether the record holds every value afterwards. */
function mergeValues(entry: Entry, values: object, updatedAt: number, now: number): boolean {
  const data = entry.data as Record<string, unknown> & { updatedAt: number };
  const timestamp = Math.min(updatedAt, Math.max(now, data.updatedAt + 1));
  const entries = Object.entries(values).filter(([field]) => !IMMUTABLE_FIELDS.includes(field));
  for (const [field, value] of entries) {
    if (timestamp < (entry.timestampByField[field] ?? 0)) continue;
    entry.timestampByField[field] = timestamp;
    Object.assign(data, { [field]: value, updatedAt: Math.max(timestamp, data.updatedAt) });
  }
  return entries.every(([field, value]) => JSON.stringify(data[field]) === JSON.stringify(value));
}

function updateRecord(profile: Profile, entry: Entry, change: Change, writer: Writer): boolean {
  const { data } = entry;
  const mergeIntoEntry = (values: object): boolean =>
    mergeValues(entry, values, change.updatedAt, writer.now);
  switch (change.operation) {
    case 'delete': {
      const isLastVersion =
        data.entity === 'version' &&
        listLiveVersions(profile, data.wordId).every(({ id }) => id === data.id);
      if (isLastVersion || hasUnseenContent(profile, data, getSeenIds(change))) return false;
      entry.seenIds = getSeenIds(change);
      return mergeIntoEntry({ deletedAt: writer.now });
    }
    case 'restore':
      return mergeIntoEntry({ deletedAt: null });
    case 'purge': {
      const isPurgeable = writer.isOwner && 'deletedAt' in data && data.deletedAt !== null;
      if (isPurgeable) purgeRecord(profile, data, getWordId(data));
      return isPurgeable;
    }
    default:
      return data.entity === 'historyEvent' || mergeIntoEntry(change.fields);
  }
}

/** Restores deleted records that hold unseen content, and has devices pull the word again. */
function republishWord(profile: Profile, wordId: string): void {
  for (const data of listWordRecords(profile, wordId).reverse()) {
    const { seenIds } = writeRecord(profile, data);
    if ('deletedAt' in data && seenIds && hasUnseenContent(profile, data, seenIds))
      data.deletedAt = null;
  }
}

export function mergeChange(profile: Profile, change: Change, writer: Writer): ChangeResult {
  if (change.entity === 'profile' && !writer.isOwner) return createRejection('forbidden');
  const entry = profile.entries.get(change.recordId);
  if (entry?.data.entity === 'tombstone') {
    if (change.operation === 'delete' || change.operation === 'purge') return { status: 'applied' };
    if (change.operation === 'snapshot') return { status: 'superseded' };
    return createRejection(`${entry.data.purgedEntity === 'word' ? 'word' : 'version'}_purged`);
  }
  if (change.entity === 'word' && change.operation === 'restore' && !writer.canAddWord) {
    return createRejection('word_limit_reached');
  }
  const result: ChangeResult = entry
    ? { status: updateRecord(profile, entry, change, writer) ? 'applied' : 'superseded' }
    : createRecord(profile, change, writer);
  const data = profile.entries.get(change.recordId)?.data;
  if (data) republishWord(profile, getWordId(data));
  return result;
}
