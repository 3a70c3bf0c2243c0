import fc from 'fast-check';

import { calculateAge } from '@/domain/age';
import { addDays } from '@/domain/calendarDate';
import { listGrowthMonths } from '@/domain/growth';

import {
  addTestProfile,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import { deleteWord } from './deletion';
import { getGrowth } from './growth';

async function openProfile(heardOnDates: string[]) {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal);
  const wordIds = [];
  for (const heardOn of heardOnDates) {
    wordIds.push(await addTestWord(journal, profileId, { correctWord: heardOn, heardOn }));
  }
  const readGrowth = (birthDate: string | null) => getGrowth(journal, { id: profileId, birthDate });
  return { journal, wordIds: wordIds as [string, string, string], readGrowth };
}

test('a profile without words has no growth', async () => {
  const { readGrowth } = await openProfile([]);
  expect(await readGrowth(null)).toEqual({ points: [], firstWord: null, mostChangedWords: [] });
});

test('counts words by month of age, including months without one', async () => {
  const { readGrowth } = await openProfile(['2025-08-15', '2025-09-14', '2025-10-15']);
  expect((await readGrowth('2024-09-15')).points).toMatchObject([
    { age: { years: 0, months: 11 }, newWordCount: 2, totalWordCount: 2 },
    { age: { years: 1, months: 0 }, newWordCount: 0, totalWordCount: 2 },
    { age: { years: 1, months: 1 }, newWordCount: 1, totalWordCount: 3 },
  ]);
});

test.each([null, '2025-09-01'])('counts by calendar month when birthDate is %s', async (date) => {
  const { readGrowth } = await openProfile(['2025-08-31', '2025-09-01', '2025-09-30']);
  expect((await readGrowth(date)).points).toMatchObject([
    { startsOn: '2025-08-01', age: null, totalWordCount: 1 },
    { startsOn: '2025-09-01', age: null, totalWordCount: 3 },
  ]);
});

test('leaves out deleted words and other children', async () => {
  const { journal, wordIds, readGrowth } = await openProfile(['2025-01-10', '2025-08-10']);
  await deleteWord(journal, wordIds[0]);
  await addTestWord(journal, await addTestProfile(journal), { heardOn: '2025-08-01' });
  expect(await readGrowth(null)).toMatchObject({
    points: [{ totalWordCount: 1 }],
    firstWord: { id: wordIds[1] },
  });
});

test('the first word is the one with the earliest version', async () => {
  const { journal, wordIds, readGrowth } = await openProfile(['2025-03-01', '2025-04-01']);
  await addTestVersion(journal, wordIds[1], { childForm: 'getty', heardOn: '2025-02-01' });
  expect((await readGrowth(null)).firstWord?.versions[0]?.childForm).toBe('getty');
});

test('ranks changed words by version count and skips a repeated form', async () => {
  const { journal, wordIds, readGrowth } = await openProfile(Array(3).fill('2025-03-01'));
  await addTestVersion(journal, wordIds[0], { childForm: 'getty' });
  await addTestVersion(journal, wordIds[1], { childForm: 'getty' });
  await addTestVersion(journal, wordIds[1], { childForm: 'sketti' });
  await addTestVersion(journal, wordIds[2], { childForm: 'pasketti' });
  const { mostChangedWords } = await readGrowth(null);
  expect(mostChangedWords.map(({ id }) => id)).toEqual([wordIds[1], wordIds[0]]);
});

test('each month has the age that word details show on its first and last day', () => {
  const dayCount = fc.integer({ min: 0, max: 400 });
  fc.assert(
    fc.property(fc.integer({ min: -3, max: 32 }), dayCount, (birthOffset, firstOffset) => {
      const birthDate = addDays('2024-01-31', birthOffset);
      const firstDate = addDays(birthDate, firstOffset);
      for (const month of listGrowthMonths(birthDate, firstDate, addDays(firstDate, 400))) {
        expect(calculateAge(birthDate, month.startsOn)).toEqual(month.age);
        expect(calculateAge(birthDate, addDays(month.endsBefore, -1))).toEqual(month.age);
      }
    }),
    { seed: 1 },
  );
});
