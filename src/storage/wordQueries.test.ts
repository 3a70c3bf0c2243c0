import { WORD_SORTS } from '@/domain/views';

import { generateJournal } from '../../dev/generateJournal';
import {
  addTestProfile,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import { deleteWord } from './deletion';
import { findDuplicateWord, listWords } from './wordQueries';

let journal;
let profileId;
let cafeId;

async function listCorrectWords(query) {
  const { words } = await listWords(journal, { profileId, sort: 'newest', ...query });
  return words.map(({ correctWord }) => correctWord);
}

beforeEach(async () => {
  journal = await openTestJournal();
  profileId = await addTestProfile(journal);
  const addWord = (input) => addTestWord(journal, profileId, input);
  await addWord({ correctWord: 'Zebra', meaning: 'Any horse', heardOn: '2026-03-01' });
  await addWord({ correctWord: 'apple', heardOn: '2026-02-01' });
  cafeId = await addWord({ correctWord: 'Café', childForm: 'tafé', heardOn: '2026-01-01' });
  await addTestVersion(journal, cafeId, { childForm: 'caffy', heardOn: '2026-12-01' });
});

test.each([
  ['newest', ['Zebra', 'apple', 'Café']],
  ['alphabetical', ['apple', 'Café', 'Zebra']],
  ['versionCount', ['Café', 'Zebra', 'apple']],
])('sort %s orders the words', async (sort, expectedWords) => {
  expect(await listCorrectWords({ sort })).toEqual(expectedWords);
});

test.each([
  ['the correct word', 'CAFE', ['Café']],
  ['an earlier form', 'tafe', ['Café']],
  ['the meaning', 'horse', ['Zebra']],
  ['no wildcard', '%', []],
])('search matches %s', async (_, search, expectedWords) => {
  expect(await listCorrectWords({ search })).toEqual(expectedWords);
});

test.each(WORD_SORTS)('pages of sort %s hold each word once', async (sort) => {
  const generated = await generateJournal(journal, 45);
  const wordIds = [];
  let cursor = null;
  do {
    const page = await listWords(journal, {
      profileId: generated.profileId,
      sort,
      cursor,
      pageSize: 10,
    });
    wordIds.push(...page.words.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(wordIds.sort()).toEqual(generated.words.map(({ id }) => id).sort());
});

test('the duplicate check ignores case, spaces and diacritics', async () => {
  const duplicate = await findDuplicateWord(journal, { profileId, correctWord: ' cafe ' });
  expect(duplicate.id).toBe(cafeId);
});

test('the duplicate check ignores deleted words', async () => {
  await deleteWord(journal, cafeId);
  expect(await findDuplicateWord(journal, { profileId, correctWord: 'Café' })).toBeNull();
});

test('the duplicate check ignores other profiles', async () => {
  const query = { profileId: await addTestProfile(journal), correctWord: 'Café' };
  expect(await findDuplicateWord(journal, query)).toBeNull();
});

test('a renamed word is not its own duplicate', async () => {
  const query = { profileId, correctWord: 'cafe', excludedWordId: cafeId };
  expect(await findDuplicateWord(journal, query)).toBeNull();
});
