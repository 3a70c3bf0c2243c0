import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseWordList } from '@/import-export/wordList/parseWordList';
import { readEntries, type ReadingOptions } from '@/import-export/wordList/readEntries';

export function readListFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures/word-lists', fileName), 'utf8');
}

/** Reads `text` with the guessed columns, on 2027-01-11 unless `options` say otherwise. */
export function readListText(text: string, options: Partial<ReadingOptions> = {}) {
  const { rows, columns } = parseWordList(text);
  return readEntries(rows, {
    columns,
    answers: {},
    today: '2027-01-11',
    birthDate: null,
    ...options,
  });
}
