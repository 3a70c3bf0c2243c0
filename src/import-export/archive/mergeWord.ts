import type { LocalChange } from '@/domain/changes';
import {
  createEditTimeLookup,
  EDITABLE_VERSION_FIELDS,
  EDITABLE_WORD_FIELDS,
} from '@/domain/fieldEdits';
import type { HistoryEvent, Version, Word } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';
import { createUpsertChange } from '@/storage/outbox';
import type { WordRecords } from '@/storage/records';

export interface WordMerge {
  created: WordRecords;
  updated: Omit<WordRecords, 'historyEvents'>;
  edits: LocalChange[];
  /** The word and versions that are live in the archive and in Recently deleted on this device. */
  keptDeletedCount: number;
}

function listUnsharedEvents(bundle: WordBundle, otherBundle: WordBundle): HistoryEvent[] {
  const otherIds = new Set(otherBundle.historyEvents.map(({ id }) => id));
  return bundle.historyEvents.filter(({ id }) => !otherIds.has(id));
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
  // An edit that both sides know decides nothing, even if a wrong clock has dated it last.
  merge.created.historyEvents = listUnsharedEvents(archived, stored);
  const getArchivedTime = createEditTimeLookup(merge.created.historyEvents);
  const getStoredTime = createEditTimeLookup(listUnsharedEvents(stored, archived));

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
      const { id } = storedRecord;
      const timeDifferenceMs =
        (getArchivedTime(id, name) ?? 0) - (getStoredTime(id, name) ?? 0) ||
        archivedRecord.updatedAt - storedRecord.updatedAt;
      return timeDifferenceMs > 0 && !isSameValue(archivedRecord[name], storedRecord[name]);
    });
    if (newerFieldNames.length === 0) return [];

    const fields = Object.fromEntries(newerFieldNames.map((name) => [name, archivedRecord[name]]));
    const updatedAt = Math.max(archivedRecord.updatedAt, storedRecord.updatedAt + 1);
    const record = { ...storedRecord, ...fields, updatedAt };
    merge.edits.push(createUpsertChange(entity, record, archived.word.id, fields));
    return [record];
  }

  merge.updated.words = mergeRecord('word', archived.word, stored.word, EDITABLE_WORD_FIELDS);
  const storedVersions = new Map(stored.versions.map((version) => [version.id, version]));
  for (const version of archived.versions) {
    const storedVersion = storedVersions.get(version.id);
    if (!storedVersion) merge.created.versions.push(version);
    else
      merge.updated.versions.push(
        ...mergeRecord('version', version, storedVersion, EDITABLE_VERSION_FIELDS),
      );
  }
  return merge;
}
