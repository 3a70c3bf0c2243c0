import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { VersionInput } from '@/domain/inputSchemas';
import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { CalendarDate, Timestamp, Word } from '@/domain/types';

import { isAmong } from './database/bulk';
import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { wordColumns, type WordRecords } from './records';
import { versions, words } from './schema';
import { applyWordChanges, buildVersionRecords, buildWord } from './wordChanges';
import { buildWordEdit, type WordEdit } from './words';
import { getRemainingWordCount, requireWritableProfile } from './writeRules';

// Each batch awaits the database, which lets the UI run between batches.
const READ_BATCH_WORD_COUNT = 2000;
const WRITE_BATCH_WORD_COUNT = 250;

interface StoredWord {
  id: string;
  meaning: string | null;
  versions: [childForm: string, heardOn: CalendarDate][];
}

/** What a profile holds and accepts, as far as the import of a word list depends on it. */
export interface ImportTarget {
  /** Live words by normalized key. Words that share a key are merged into one entry. */
  wordsByKey: Map<string, StoredWord>;
  remainingWordCount: number;
}

export interface ImportedWord {
  /** Null for a word that the import creates. */
  storedId: string | null;
  correctWord: string;
  /** The whole note after the import; empty for none. */
  meaning: string;
  /** The versions to add. */
  versions: Pick<VersionInput, 'childForm' | 'heardOn'>[];
}

export async function selectImportTarget(
  journal: Journal,
  session: Session,
  profileId: string,
): Promise<ImportTarget> {
  const profile = await requireWritableProfile(session, profileId);
  const wordsByKey = new Map<string, StoredWord>();
  let lastKey: string | undefined = '';
  while (lastKey !== undefined) {
    // With min(), SQLite takes the bare column `meaning` from the same row as the id.
    const rows: (Omit<StoredWord, 'versions'> & { key: string; versions: string })[] = await session
      .select({
        key: words.normalizedKey,
        id: sql<string>`min(words.id)`,
        meaning: words.meaning,
        versions: sql<string>`json_group_array(json_array(versions.child_form, versions.heard_on))`,
      })
      .from(words)
      .crossJoin(versions)
      .where(
        and(
          eq(words.profileId, profileId),
          gt(words.normalizedKey, lastKey),
          isNull(words.deletedAt),
          eq(versions.wordId, words.id),
          isNull(versions.deletedAt),
        ),
      )
      .groupBy(words.normalizedKey)
      .orderBy(words.normalizedKey)
      .limit(READ_BATCH_WORD_COUNT);
    for (const row of rows) wordsByKey.set(row.key, { ...row, versions: JSON.parse(row.versions) });
    lastKey = rows[READ_BATCH_WORD_COUNT - 1]?.key;
  }
  return { wordsByKey, remainingWordCount: await getRemainingWordCount(journal, session, profile) };
}

export function getImportTarget(journal: Journal, profileId: string): Promise<ImportTarget> {
  return journal.database.read((session) => selectImportTarget(journal, session, profileId));
}

async function storeBatch(
  journal: Journal,
  session: Session,
  profileId: string,
  batch: ImportedWord[],
  getNextCreatedAt: () => Timestamp,
): Promise<void> {
  const storedIds = batch.flatMap(({ storedId }) => storedId ?? []);
  const storedWords: Word[] = await session
    .select(wordColumns)
    .from(words)
    .where(isAmong(words.id, storedIds));
  const storedWordsById = new Map(storedWords.map((word) => [word.id, word]));
  const created: WordRecords = { words: [], versions: [], historyEvents: [] };
  const wordEdits: WordEdit[] = [];

  for (const { storedId, correctWord, meaning, versions: addedVersions } of batch) {
    const id = storedId ?? journal.cryptography.createId();
    const storedWord = storedWordsById.get(id);
    if (storedWord && meaning !== (storedWord.meaning ?? '')) {
      wordEdits.push(buildWordEdit(journal, storedWord, { meaning }));
    }
    addedVersions.forEach((version, index) => {
      const createdAt = getNextCreatedAt();
      const isFirstVersion = !storedWord && index === 0;
      if (isFirstVersion) {
        created.words.push(
          buildWord({ id, profileId, correctWord, meaning, photoMediaId: null, createdAt }),
        );
      }
      const records = buildVersionRecords(
        journal,
        { id, profileId },
        {
          ...version,
          id: journal.cryptography.createId(),
          audio: null,
          createdAt,
          type: isFirstVersion ? 'created' : 'versionAdded',
        },
      );
      created.versions.push(...records.versions);
      created.historyEvents.push(...records.historyEvents);
    });
  }
  created.historyEvents.push(...wordEdits.flatMap(({ historyEvents }) => historyEvents));
  await applyWordChanges(journal, session, profileId, {
    created,
    updated: { words: wordEdits.map(({ editedWord }) => editedWord) },
    edits: wordEdits.map(({ change }) => change),
  });
}

/** Stores validated words that were planned against `selectImportTarget` in this transaction. */
export async function storeImportedWords(
  journal: Journal,
  session: Session,
  profileId: string,
  importedWords: ImportedWord[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  // Rising times that end now keep the list's order among words and versions of the same date.
  const versionCount = importedWords.reduce((count, word) => count + word.versions.length, 0);
  let createdAt = journal.clock.getTime() - versionCount;
  let storedCount = 0;
  for (const batch of splitIntoBatches(importedWords, WRITE_BATCH_WORD_COUNT)) {
    await storeBatch(journal, session, profileId, batch, () => (createdAt += 1));
    storedCount += batch.length;
    onProgress?.(storedCount / importedWords.length);
  }
}
