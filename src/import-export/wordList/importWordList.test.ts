import { strFromU8, unzipSync } from 'fflate';

import { DAY_MS } from '@/domain/calendarDate';
import { listHistory } from '@/storage/history';
import { getToday } from '@/storage/Journal';
import { outbox, syncedProfiles } from '@/storage/schema';
import { getWordDetails, listWords } from '@/storage/wordQueries';

import { exportBytes } from '../../../test/support/archives';
import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  FREE_TIER,
  NO_LIMITS,
  openTestJournal,
} from '../../../test/support/journal';
import { createTestStorageServices } from '../../../test/support/storageServices';
import { readListFixture, readListText } from '../../../test/support/wordLists';
import { importWordList, type WordListImport } from './importWordList';
import type { ImportAnswers } from './readEntries';

async function openProfile(entitlements = NO_LIMITS) {
  const services = createTestStorageServices();
  const journal = await openTestJournal(services, entitlements);
  const profileId = await addTestProfile(journal);

  async function importText(
    text: string,
    { answers = {}, ...options }: Partial<WordListImport> & { answers?: ImportAnswers } = {},
  ) {
    const reading = await readListText(text, { answers, today: getToday(journal) });
    return importWordList(journal, {
      profileId,
      reading,
      excludedRowNumbers: new Set(),
      ...options,
    });
  }

  /** Returns each word's note and versions, oldest first, by its correct word. */
  async function readJournal() {
    const { words } = await listWords(journal, { profileId, sort: 'alphabetical' });
    const details = await Promise.all(words.map(({ id }) => getWordDetails(journal, id)));
    return Object.fromEntries(
      details.map((word) => [
        word!.correctWord,
        [word!.meaning, ...word!.versions.map((v) => `${v.childForm} ${v.heardOn}`).reverse()],
      ]),
    );
  }
  return { services, journal, profileId, importText, readJournal };
}

const CLEAN_JOURNAL = {
  banana: [null, 'nana 2025-01-11'],
  water: ['Also milk, juice and rain', 'wawa 2025-02-14'],
  spaghetti: [null, 'getty 2025-03-02', 'sketti 2025-08-14'],
  café: [null, 'tafé 2025-04-20'],
};

describe.each([
  ['clean.csv', {}, CLEAN_JOURNAL],
  ['spreadsheet-semicolon.csv', {}, CLEAN_JOURNAL],
  [
    'form-export.csv',
    {},
    {
      ball: ['English', 'ball 2025-01-11'],
      'dog ("woof", any animal)': ['English', 'dog ("woof", any animal) 2025-02-14'],
      agua: ['Spanish', 'agua 2025-03-02'],
    },
  ],
  [
    'pasted-note.txt',
    {},
    {
      banana: [null, 'nana 2027-01-11'],
      water: [null, 'wawa 2027-01-11'],
      spaghetti: [null, 'getty 2027-01-11'],
      'uh-oh': [null, 'uh-oh 2027-01-11'],
    },
  ],
  [
    'ambiguous-dates.csv',
    { dateOrder: 'dayFirst', missingDate: 'rowAbove' },
    {
      ball: [null, 'ball 2025-04-03'],
      cup: [null, 'cup 2025-04-03'],
      shoe: [null, 'shoe 2025-06-05'],
    },
  ],
  [
    'ambiguous-dates.csv',
    { dateOrder: 'monthFirst', missingDate: 'today' },
    {
      ball: [null, 'ball 2025-03-04'],
      cup: [null, 'cup 2027-01-11'],
      shoe: [null, 'shoe 2025-05-06'],
    },
  ],
] as [string, ImportAnswers, object][])('%s with answers %j', (fileName, answers, expected) => {
  test('stores its words and versions', async () => {
    const { importText, readJournal } = await openProfile();
    await importText(readListFixture(fileName), { answers });
    expect(await readJournal()).toEqual(expected);
  });

  test('adds nothing when imported again on a later day', async () => {
    const { services, importText, readJournal } = await openProfile();
    await importText(readListFixture(fileName), { answers });
    services.clock.advance(3 * DAY_MS);
    const plan = await importText(readListFixture(fileName), { answers });
    expect(plan.rowCounts.duplicate).toBe(plan.rows.length);
    expect(await readJournal()).toEqual(expected);
  });
});

test('an archive’s words.csv gives the same words and versions', async () => {
  const source = await openProfile();
  const { journal, profileId } = source;
  const wordId = await addTestWord(journal, profileId, { meaning: 'Any "noodle",\nreally' });
  await addTestVersion(journal, wordId, { audio: await addTestRecording(journal) });
  await addTestWord(journal, profileId, {
    correctWord: '=1+1',
    childForm: '-oo',
    meaning: '@home',
  });
  const csvBytes = unzipSync(await exportBytes(journal, profileId))['words.csv']!;

  const { importText, readJournal } = await openProfile();
  await importText(strFromU8(csvBytes));
  expect(await readJournal()).toEqual(await source.readJournal());
});

test('refuses a list with an unanswered question', async () => {
  const { importText } = await openProfile();
  await expect(importText(readListFixture('ambiguous-dates.csv'))).rejects.toThrow('unanswered');
});

test('a repeated word becomes a version only with another form or date', async () => {
  const { importText } = await openProfile();
  const { rows } = await importText(
    'Word,Says,Date\nup,ap,2025-01-11\nUP!,Ap,2025-01-11\nup,ap,2025-01-12\nup,áp,2025-01-12',
  );
  expect(rows.map(({ outcome }) => outcome)).toEqual([
    'newWord',
    'duplicate',
    'newVersion',
    'newVersion',
  ]);
});

test('the later of two undated forms becomes the current version', async () => {
  const { importText, readJournal } = await openProfile();
  await importText('a = up\nap = up\nup = up');
  expect(await readJournal()).toEqual({
    up: [null, 'a 2027-01-11', 'ap 2027-01-11', 'up 2027-01-11'],
  });
});

test('a stored word gains the version and the note, with history', async () => {
  const { journal, profileId, importText, readJournal } = await openProfile();
  const wordId = await addTestWord(journal, profileId, { meaning: 'Any noodle' });
  await importText('Word,Says,Date,Note\nSpaghetti,getty,2025-03-02,Shoelaces too');
  expect(await readJournal()).toEqual({
    spaghetti: ['Any noodle\nShoelaces too', 'getty 2025-03-02', 'pasketti 2026-12-01'],
  });
  const events = await listHistory(journal, wordId);
  expect(events.map(({ type }) => type)).toEqual(['edited', 'versionAdded', 'created']);
});

test('a note that does not fit beside the stored one replaces nothing', async () => {
  const { journal, profileId, importText, readJournal } = await openProfile();
  const meaning = 'a'.repeat(300);
  await addTestWord(journal, profileId, { meaning });
  const { rows } = await importText(`Word,Note\nspaghetti,${'b'.repeat(300)}`);
  expect(rows[0]?.problem).toBe('noteTooLong');
  expect((await readJournal()).spaghetti[0]).toBe(meaning);
});

test('a version of either word with the same key is a duplicate', async () => {
  const { journal, profileId, importText } = await openProfile();
  await addTestWord(journal, profileId, { correctWord: 'bat', childForm: 'ba' });
  await addTestWord(journal, profileId, { correctWord: 'bat', childForm: 'dat' });
  expect((await importText('ba = bat\ndat = bat')).rowCounts.duplicate).toBe(2);
});

test('excluded and invalid rows are left out', async () => {
  const { importText, readJournal } = await openProfile();
  await importText('Word,Date\nup,2025-01-11\nno,2025-01-12\ngo,soon', {
    excludedRowNumbers: new Set([2]),
  });
  expect(Object.keys(await readJournal())).toEqual(['no']);
});

test('the word limit admits the first new words and every version', async () => {
  const { journal, profileId, importText, readJournal } = await openProfile(FREE_TIER);
  await addTestWord(journal, profileId);
  const plan = await importText('a\nb\nc\nd\ne\nee = e\nf\naa = a\ngetty = spaghetti');
  expect(plan).toMatchObject({ overLimitWordCount: 2, rowCounts: { newWord: 4, newVersion: 2 } });
  expect(Object.keys(await readJournal())).toEqual(['a', 'b', 'c', 'd', 'spaghetti']);
});

test('a synced profile queues each word before its version and event', async () => {
  const { journal, profileId, importText } = await openProfile();
  await journal.database.write((session) => session.insert(syncedProfiles).values({ profileId }));
  await importText('nana = banana');
  const changes = await journal.database.read((session) => session.select().from(outbox));
  expect(changes.map(({ entity }) => entity)).toEqual(['word', 'version', 'historyEvent']);
});

describe('a list of several batches', () => {
  const text = Array.from({ length: 2100 }, (_, index) => `form ${index} = word ${index}`).join(
    '\n',
  );

  test('is stored whole, so that a second import adds nothing', async () => {
    const { importText } = await openProfile();
    await importText(text);
    expect((await importText(text)).rowCounts.duplicate).toBe(2100);
  });

  test('stores nothing when it fails midway', async () => {
    const { importText, readJournal } = await openProfile();
    const onProgress = (fraction: number) => {
      if (fraction > 0.2) throw new Error('Simulated failure');
    };
    await expect(importText(text, { onProgress })).rejects.toThrow('Simulated failure');
    expect(await readJournal()).toEqual({});
  });
});
