import type { CalendarDate } from '@/domain/types';
import type { ImportTarget, ImportedWord } from '@/storage/wordImport';
import { mergeMeanings } from '@/storage/words';

import { forEachYielding } from './forEachYielding';
import type { RowProblem, WordListEntry } from './readEntries';

export type RowOutcome =
  | 'newWord'
  | 'newVersion'
  /** The version exists, and only the row's note is added. */
  | 'newNote'
  /** The journal or an earlier row already has everything in the row. */
  | 'duplicate'
  | 'overLimit'
  | 'excluded'
  | 'invalid';

export interface PlannedRow {
  entry: WordListEntry;
  outcome: RowOutcome;
  problem: RowProblem | null;
}

export interface ImportPlan {
  rows: PlannedRow[];
  rowCounts: Record<RowOutcome, number>;
  /** The distinct new words that the word limit leaves out. */
  overLimitWordCount: number;
  /** The words that the import creates or changes. */
  words: ImportedWord[];
}

interface WordState extends ImportedWord {
  datesByForm: Map<string, Set<CalendarDate | null>>;
}

function recordVersion(word: WordState, childForm: string, heardOn: CalendarDate | null): void {
  const key = childForm.toLowerCase();
  word.datesByForm.set(key, (word.datesByForm.get(key) ?? new Set()).add(heardOn));
}

/** An undated row matches its form on any date, so that a later import of it adds nothing. */
function hasVersion(word: WordState, { childForm, dateText, heardOn }: WordListEntry): boolean {
  const dates = word.datesByForm.get(childForm.toLowerCase());
  return dates !== undefined && (!dateText || (heardOn !== null && dates.has(heardOn)));
}

function createWordState(entry: WordListEntry, target: ImportTarget): WordState {
  const storedWord = target.wordsByKey.get(entry.normalizedKey);
  const word: WordState = {
    storedId: storedWord?.id ?? null,
    correctWord: entry.correctWord,
    meaning: storedWord?.meaning ?? '',
    versions: [],
    datesByForm: new Map(),
  };
  for (const [childForm, heardOn] of storedWord?.versions ?? []) {
    recordVersion(word, childForm, heardOn);
  }
  return word;
}

/** Decides what each entry adds to `target`. The word limit admits new words in list order. */
export async function planImport(
  entries: WordListEntry[],
  excludedRowNumbers: ReadonlySet<number>,
  target: ImportTarget,
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const rows: PlannedRow[] = [];
  const rowCounts = {
    newWord: 0,
    newVersion: 0,
    newNote: 0,
    duplicate: 0,
    overLimit: 0,
    excluded: 0,
    invalid: 0,
  };
  const wordsByKey = new Map<string, WordState>();
  const changedWords = new Set<WordState>();
  const overLimitKeys = new Set<string>();

  function planEntry(entry: WordListEntry): RowOutcome {
    if (entry.problem) return 'invalid';
    if (excludedRowNumbers.has(entry.rowNumber)) return 'excluded';
    const { normalizedKey, childForm, heardOn } = entry;
    const isNewWord = !wordsByKey.has(normalizedKey) && !target.wordsByKey.has(normalizedKey);
    if (isNewWord && rowCounts.newWord >= target.remainingWordCount) {
      overLimitKeys.add(normalizedKey);
      return 'overLimit';
    }
    const word = wordsByKey.get(normalizedKey) ?? createWordState(entry, target);
    wordsByKey.set(normalizedKey, word);

    const meaning = mergeMeanings(word.meaning, entry.meaning);
    // Notes that do not fit together would replace each other.
    if (!meaning.includes(word.meaning)) return 'invalid';
    const isNewVersion = !hasVersion(word, entry);
    if (!isNewVersion && meaning === word.meaning) return 'duplicate';

    word.meaning = meaning;
    changedWords.add(word);
    if (!isNewVersion) return 'newNote';
    recordVersion(word, childForm, heardOn);
    if (heardOn !== null) word.versions.push({ childForm, heardOn });
    return isNewWord ? 'newWord' : 'newVersion';
  }

  const addRow = (entry: WordListEntry): void => {
    const outcome = planEntry(entry);
    const problem = outcome === 'invalid' ? (entry.problem ?? 'noteTooLong') : null;
    rowCounts[outcome] += 1;
    rows.push({ entry, outcome, problem });
  };
  await forEachYielding(entries, addRow, signal);
  return { rows, rowCounts, overLimitWordCount: overLimitKeys.size, words: [...changedWords] };
}
