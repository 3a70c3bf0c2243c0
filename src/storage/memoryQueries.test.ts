/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { addDays } from '@/domain/calendarDate';
import { getMemoryYearsAgo, isReminderDay } from '@/domain/memories';

import rules from '../../test/fixtures/rules.json';
import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import { createTestStorageServices } from '../../test/support/storageServices';
import { deleteVersion, deleteWord } from './deletion';
import { listAnniversaries, listMemories } from './memoryQueries';

const TODAY = '2027-01-11';
const FIRST_PAGE = { today: TODAY, limit: 100 };

async function openJournalWithWords(...dates: string[]) {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal);
  for (const heardOn of dates) await addTestWord(journal, profileId, { heardOn });
  return { journal, profileId };
}

describe.each(rules.timeZones)('in %s', (timeZone) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test.each(rules.memories)(
    'heardOn $heardOn on $today has yearsAgo $yearsAgo and isReminderDay $isReminderDay',
    async ({ heardOn, today, yearsAgo, isReminderDay: isExpectedReminderDay }) => {
      const { journal } = await openJournalWithWords(heardOn);

      const [memory] = await listMemories(journal, { ...FIRST_PAGE, today });
      const [anniversary] = await listAnniversaries(journal, today, 1);

      expect(memory?.yearsAgo ?? null).toBe(yearsAgo);
      expect(anniversary?.date === today).toBe(isExpectedReminderDay);
    },
  );
});

test('the queries agree with the rules around New Year and 29 February', async () => {
  const listDates = (firstDate: string) =>
    Array.from({ length: 10 }, (_, index) => addDays(firstDate, index));
  const dates = ['2022-12-27', '2023-02-24', '2023-12-27', '2024-02-24'].flatMap(listDates);
  const { journal } = await openJournalWithWords(...dates);
  const todays = ['2023-12-27', '2024-02-24', '2024-12-27', '2025-02-24', '2028-02-24'];

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...todays.flatMap(listDates)), async (today) => {
      const memories = await listMemories(journal, { ...FIRST_PAGE, today });
      const [anniversary] = await listAnniversaries(journal, today, 1);

      expect(memories.map(({ heardOn }) => heardOn).sort()).toEqual(
        dates.filter((heardOn) => getMemoryYearsAgo(heardOn, today) !== null),
      );
      expect(anniversary?.date === today).toBe(dates.some((date) => isReminderDay(date, today)));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('memories are ordered by year and then by nearest anniversary', async () => {
  const expectedDates = ['2026-01-11', '2026-01-10', '2026-01-14', '2024-01-11'];
  const { journal } = await openJournalWithWords(...[...expectedDates].reverse());

  const memories = await listMemories(journal, FIRST_PAGE);

  expect(memories.map(({ heardOn }) => heardOn)).toEqual(expectedDates);
});

test('pages continue without a gap or a repeat', async () => {
  const { journal } = await openJournalWithWords(
    '2026-01-11',
    ...Array<string>(3).fill('2026-01-12'),
    '2025-01-11',
  );

  const firstPage = await listMemories(journal, { today: TODAY, limit: 3 });
  const secondPage = await listMemories(journal, {
    today: TODAY,
    after: firstPage.at(-1),
    limit: 3,
  });

  expect([...firstPage, ...secondPage]).toEqual(await listMemories(journal, FIRST_PAGE));
});

test('a memory carries its own version and the current one', async () => {
  const { journal, profileId } = await openJournalWithWords();
  const wordId = await addTestWord(journal, profileId, {
    childForm: 'getty',
    heardOn: '2026-01-11',
  });
  await addTestVersion(journal, wordId, { childForm: 'pasketti' });

  expect(await listMemories(journal, FIRST_PAGE)).toMatchObject([
    {
      wordId,
      profile: { name: 'Mila' },
      version: { childForm: 'getty' },
      currentVersion: { childForm: 'pasketti' },
    },
  ]);
});

test('profileId restricts memories to one child', async () => {
  const { journal } = await openJournalWithWords('2026-01-11');
  const profileId = await addTestProfile(journal, { name: 'Otto' });
  await addTestWord(journal, profileId, { heardOn: '2026-01-11' });

  expect(await listMemories(journal, FIRST_PAGE)).toHaveLength(2);
  expect(await listMemories(journal, { ...FIRST_PAGE, profileId })).toMatchObject([
    { profile: { name: 'Otto' } },
  ]);
});

test('deleted words and versions are neither memories nor anniversaries', async () => {
  const { journal, profileId } = await openJournalWithWords();
  await deleteWord(journal, await addTestWord(journal, profileId, { heardOn: '2026-01-11' }));
  const wordId = await addTestWord(journal, profileId, { heardOn: '2026-12-01' });
  await deleteVersion(journal, await addTestVersion(journal, wordId, { heardOn: '2026-01-11' }));

  expect(await listMemories(journal, FIRST_PAGE)).toEqual([]);
  expect(await listAnniversaries(journal, TODAY, 1)).toMatchObject([{ date: '2027-12-01' }]);
});

test('a version with a recording leads both the list and the anniversary', async () => {
  const { journal, profileId } = await openJournalWithWords('2026-01-11', '2026-01-11');
  const audio = await addTestRecording(journal);
  const wordId = await addTestWord(journal, profileId, { heardOn: '2026-01-11', audio });

  const [memory] = await listMemories(journal, FIRST_PAGE);

  expect(memory?.wordId).toBe(wordId);
  expect(await listAnniversaries(journal, TODAY, 1)).toEqual([{ date: TODAY, memory }]);
});

test('no statement scans the versions or words table', async () => {
  const services = createTestStorageServices();
  const connection = await services.openDatabase();
  const querySpy = jest.spyOn(connection, 'query');
  const journal = await openTestJournal({ ...services, openDatabase: async () => connection });
  await addTestWord(journal, await addTestProfile(journal), { heardOn: '2026-01-11' });
  querySpy.mockClear();

  await listMemories(journal, FIRST_PAGE);
  await listAnniversaries(journal, TODAY, 1);

  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([statement, parameters]) =>
      connection.query(`explain query plan ${statement}`, parameters),
    ),
  );
  expect(plans.join()).toContain('versions_by_heard_on (profile_id=? AND heard_on=?)');
  expect(plans.join()).not.toMatch(/SCAN (versions|words|current_versions|v|w)\b/);
});
