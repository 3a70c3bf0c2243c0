import type { LocalChange } from '@/domain/changes';
import type { HistoryEvent, Timestamp, Version, Word } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';
import { createUpsertChange } from '@/storage/outbox';
import type { WordRecords } from '@/storage/records';

const WORD_FIELDS = ['correctWord', 'meaning', 'photoMediaId'] as const;
const VERSION_FIELDS = ['childForm', 'heardOn', 'audio'] as const;

export interface WordMerge {
  created: WordRecords;
  updated: Omit<WordRecords, 'historyEvents'>;
  edits: LocalChange[];
  /** The word and versions that are live in the archive and in Recently deleted on this device. */
  keptDeletedCount: number;
}

/** When each field was last edited, by `<record id>.<field>`. */
type EditTimes = Map<string, Timestamp>;

function getEditedField({ type, field }: HistoryEvent): string | null {
  if (type === 'photoChanged') return 'photoMediaId';
  return type === 'recordingReplaced' || field === 'trim' ? 'audio' : field;
}

function collectEditTimes({ historyEvents }: WordBundle): EditTimes {
  const editTimes: EditTimes = new Map();
  for (const event of historyEvents) {
    const key = `${event.versionId ?? event.wordId}.${getEditedField(event)}`;
    editTimes.set(key, Math.max(event.at, editTimes.get(key) ?? 0));
  }
  return editTimes;
}

function isSameValue(first: unknown, second: unknown): boolean {
  if (!first || !second || typeof first !== 'object') return first === second;
  // A recording: its keys may be in any order.
  const keys = Object.keys(first).sort();
  return JSON.stringify(first, keys) === JSON.stringify(second, keys);
}

/**
 * Returns what the archive adds to the stored word. Each field keeps its latest edit, which the
 * two histories tell. Nothing moves into or out of Recently deleted.
 */
export function mergeWord(archived: WordBundle, stored: WordBundle | undefined): WordMerge {
  const merge: WordMerge = {
    created: { words: [], versions: [], historyEvents: [] },
    updated: { words: [], versions: [] },
    edits: [],
    keptDeletedCount: 0,
  };
  if (!stored) {
    const { word, versions, historyEvents } = archived;
    return { ...merge, created: { words: [word], versions, historyEvents } };
  }
  const archivedTimes = collectEditTimes(archived);
  const storedTimes = collectEditTimes(stored);

  function mergeRecord<Item extends Word | Version>(
    entity: 'word' | 'version',
    archivedRecord: Item,
    storedRecord: Item,
    fieldNames: readonly (keyof Item & string)[],
  ): Item[] {
    if (storedRecord.deletedAt !== null && archivedRecord.deletedAt === null) {
      merge.keptDeletedCount += 1;
    }
    const newerFieldNames = fieldNames.filter((name) => {
      const key = `${storedRecord.id}.${name}`;
      const leadMs =
        (archivedTimes.get(key) ?? 0) - (storedTimes.get(key) ?? 0) ||
        archivedRecord.updatedAt - storedRecord.updatedAt;
      return leadMs > 0 && !isSameValue(archivedRecord[name], storedRecord[name]);
    });
    if (newerFieldNames.length === 0) return [];

    const fields = Object.fromEntries(newerFieldNames.map((name) => [name, archivedRecord[name]]));
    const updatedAt = Math.max(archivedRecord.updatedAt, storedRecord.updatedAt + 1);
    const record = { ...storedRecord, ...fields, updatedAt };
    merge.edits.push(createUpsertChange(entity, record, archived.word.id, fields));
    return [record];
  }

  merge.updated.words = mergeRecord('word', archived.word, stored.word, WORD_FIELDS);
  const storedVersions = new Map(stored.versions.map((version) => [version.id, version]));
  for (const version of archived.versions) {
    const storedVersion = storedVersions.get(version.id);
    if (!storedVersion) merge.created.versions.push(version);
    else
      merge.updated.versions.push(
        ...mergeRecord('version', version, storedVersion, VERSION_FIELDS),
      );
  }
  const storedEventIds = new Set(stored.historyEvents.map(({ id }) => id));
  merge.created.historyEvents = archived.historyEvents.filter(({ id }) => !storedEventIds.has(id));
  return merge;
}
