import { readListText } from '../../../test/support/wordLists';

function readDates(dateTexts: string[], options = {}) {
  const lines = dateTexts.map((dateText, index) => `word ${index}\t${dateText}`);
  return readListText(['Word\tDate', ...lines].join('\n'), options);
}

async function resolveDates(dateTexts: string[], options = {}) {
  const { entries } = await readDates(dateTexts, options);
  return entries.map(({ heardOn, problem }) => problem ?? heardOn);
}

test.each([
  '2025-02-14',
  '2025/2/14',
  '2025. 2. 14.',
  '20250214',
  '2025年2月14日',
  '2025-02-14T23:30:00Z',
  '2025/02/14 9:29:40 PM EST',
  '14/02/2025',
  '2/14/2025 8:05',
  '14.2.25',
  'Fri 14/02/2025',
  '14 Feb 2025',
  '14-FEB-25',
  '14th of February, 2025',
  'Friday, February 14, 2025 at 8:05 AM',
  '14. Februar 2025',
  '14 févr. 2025',
  '14 de febrero de 2025',
  '45702',
  '45702.75',
])('reads %j as 14 February 2025', async (dateText) => {
  expect(await resolveDates([dateText], { birthDate: '2023-09-01' })).toEqual(['2025-02-14']);
});

test.each([
  ['2025-02-30', 'unreadableDate'],
  ['31/31/2025', 'unreadableDate'],
  ['March 2025', 'unreadableDate'],
  ['March 3', 'unreadableDate'],
  ['3-5 March 2025', 'unreadableDate'],
  ['1 y 2 mo 10 d', 'unreadableDate'],
  ['last summer', 'unreadableDate'],
  ['2027-01-12', 'futureDate'],
  ['2023-08-31', 'dateBeforeBirth'],
])('gives %j the problem %s', async (dateText, problem) => {
  expect(await resolveDates([dateText], { birthDate: '2023-09-01' })).toEqual([problem]);
});

describe('the order of day and month', () => {
  test.each([
    ['13/04/2025', '2025-04-03'],
    ['04/13/2025', '2025-03-04'],
  ])('is proved by %s', async (unambiguousDate, date) => {
    expect((await resolveDates(['03/04/2025', unambiguousDate]))[0]).toBe(date);
  });

  test('is not asked when it changes no date', async () => {
    expect((await readDates(['03/03/2025', '2025-04-05'])).hasUnansweredQuestion).toBe(false);
  });

  test.each([
    ['nothing proves it', ['03.04.2025']],
    ['other dates are ISO dates', ['03/04/2025', '2025-04-13']],
    ['the list mixes both orders', ['03/04/2025', '13/04/2025', '04/13/2025']],
  ])('is asked when %s', async (_, dateTexts) => {
    const { questions, entries } = await readDates(dateTexts);
    expect(questions.dateOrder?.example).toBe(dateTexts[0]);
    expect(entries[0]).toMatchObject({ heardOn: null, problem: null });
  });

  test('does not change a date that has only one reading', async () => {
    const answers = { dateOrder: 'monthFirst' };
    expect(await resolveDates(['03/04/2025', '13/04/2025', '04/14/2025'], { answers })).toEqual([
      '2025-03-04',
      '2025-04-13',
      '2025-04-14',
    ]);
  });

  test('includes year first when a two-digit year makes that possible', async () => {
    const { questions } = await readDates(['25/02/24'], { birthDate: '2023-09-01' });
    expect(questions.dateOrder?.choices).toEqual([
      { order: 'dayFirst', date: '2024-02-25' },
      { order: 'yearFirst', date: '2025-02-24' },
    ]);
  });
});

describe('a row without a date', () => {
  test('is dated today, unasked, when no row has a date', async () => {
    expect(await resolveDates(['', 'n/a'])).toEqual(['2027-01-11', '2027-01-11']);
  });

  test('cannot take its date from a missing or unreadable one above', async () => {
    const answers = { missingDate: 'rowAbove' };
    expect(await resolveDates(['', '2025-02-14', '', 'spring', ''], { answers })).toEqual([
      'noDateAbove',
      '2025-02-14',
      '2025-02-14',
      'unreadableDate',
      'noDateAbove',
    ]);
  });
});

test.each([
  ['no real word', ',nana,', 'missingWord'],
  ['an invisible word', '\u200b,nana,', 'missingWord'],
  ['a word of 101 characters', `${'a'.repeat(101)},nana,`, 'wordTooLong'],
  ['a form of 101 characters', `banana,${'a'.repeat(101)},`, 'wordTooLong'],
  ['a note of 501 characters', `banana,nana,${'a'.repeat(501)}`, 'noteTooLong'],
])('a row with %s has a problem', async (_, row, problem) => {
  const { entries } = await readListText(`Word,Says,Note\nup,up,\n${row}`);
  expect(entries.map((entry) => entry.problem)).toEqual([null, problem]);
});
