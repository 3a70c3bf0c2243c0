import fc from 'fast-check';

import { readListFixture, readListText } from '../../../test/support/wordLists';
import { reassignColumn } from './columns';
import { MAX_LIST_BYTE_COUNT, MAX_LIST_ROW_COUNT } from './limits';
import { parseWordList } from './parseWordList';
import { WordListError } from './WordListError';

const TODAY = '2027-01-11';
const CLEAN_LIST = readListFixture('clean.csv');
const CLEAN_VALUES = [
  ['nana', 'banana', '2025-01-11', ''],
  ['wawa', 'water', '2025-02-14', 'Also milk, juice and rain'],
  ['getty', 'spaghetti', '2025-03-02', ''],
  ['tafé', 'café', '2025-04-20', ''],
  ['sketti', 'Spaghetti', '2025-08-14', ''],
];

async function readValues(text: string, options = {}) {
  const { entries } = await readListText(text, options);
  return entries.map((entry) => [
    entry.childForm,
    entry.correctWord,
    entry.problem ?? entry.heardOn,
    entry.meaning,
  ]);
}

function getError(text: string) {
  try {
    parseWordList(text);
  } catch (error) {
    return error;
  }
  return null;
}

const replaceDelimiter = (delimiter: string) => CLEAN_LIST.replace(/,(?! juice)/g, delimiter);

describe('a table', () => {
  test.each([
    ['tabs', replaceDelimiter('\t')],
    ['semicolons', replaceDelimiter(';')],
    ['a space after each comma', replaceDelimiter(', ')],
    ['Windows line ends', CLEAN_LIST.replace(/\n/g, '\r\n')],
    ['old Mac line ends', CLEAN_LIST.replace(/\n/g, '\r')],
    ['mixed line ends', CLEAN_LIST.replace('\n', '\r\n')],
    ['an uppercase header', CLEAN_LIST.replace(/.*/, (header) => header.toUpperCase())],
    ['a header in code style', CLEAN_LIST.replace(/.*/, 'correct_word,childForm,heard-on,notes')],
    ['a German header', CLEAN_LIST.replace(/.*/, 'Wort,Aussprache,Datum,Notiz')],
    ['a title', `Mila's words, 2025\n\n${CLEAN_LIST}`],
    ['export details', `Exported,2025-09-14\n# Source: Sheets\n${CLEAN_LIST}`],
    ['a separator line', `sep=,\n${CLEAN_LIST}`],
    ['a code fence', `\`\`\`csv\n${CLEAN_LIST}\`\`\`\n`],
    ['empty rows', CLEAN_LIST.replace(/\n/g, '\n,,,\n  \n')],
    ['a repeated header', CLEAN_LIST.replace('café', 'Word,Says,Date,Note\ncafé')],
    ['a trailing delimiter', CLEAN_LIST.replace(/\n/g, ',\n')],
    ['a numbering column', CLEAN_LIST.replace(/^(?=.)/gm, (_, index) => `${index || '#'},`)],
    ['decomposed accents', CLEAN_LIST.normalize('NFD')],
    ['no-break spaces', CLEAN_LIST.replace(/ /g, '\u00a0')],
    ['NUL padding', CLEAN_LIST.replace('nana,2025', 'nana\0,2025')],
    ['unquoted commas in the note', CLEAN_LIST.replace(/"/g, '')],
    [
      'Markdown syntax',
      replaceDelimiter(' | ')
        .replace(/"/g, '')
        .replace(/^.+$/gm, '| $& |')
        .replace('\n', '\n|---|:---:|---|---|\n'),
    ],
  ])('reads the same with %s', async (_, text) => {
    expect(await readValues(text)).toEqual(CLEAN_VALUES);
  });

  test.each([
    ['Word,Meaning\nnana,banana', ['nana', 'banana', TODAY, '']],
    ['She says;It means\nnana;banana', ['nana', 'banana', TODAY, '']],
    ['Word,Real word\nnana,banana', ['nana', 'banana', TODAY, '']],
    ['Real word,Word\nbanana,nana', ['nana', 'banana', TODAY, '']],
    ['Word,Meaning\nup,Wants to be carried now', ['up', 'up', TODAY, 'Wants to be carried now']],
    ['Real word,Meaning\nagua,Any drink', ['agua', 'agua', TODAY, 'Any drink']],
    ['Word\tSays\nbanana\t"nana" or "ba"', ['"nana" or "ba"', 'banana', TODAY, '']],
    ['Word, Note\nup, "Stairs, too"', ['up', 'up', TODAY, 'Stairs, too']],
    ['Child,Adult word\nnana,banana', ['nana', 'banana', TODAY, '']],
    ['Child name,Word\nMila,up', ['up', 'up', TODAY, '']],
    ['Word,First said\nup,spring', ['up', 'up', 'unreadableDate', '']],
    ['Word,Age,Category\nball,14,toys', ['ball', 'ball', TODAY, '']],
    ['Word,Category\nball,toys', ['ball', 'ball', TODAY, '']],
    ['Word,Date of birth,Date\nup,2024-01-01,2025-01-11', ['up', 'up', '2025-01-11', '']],
    ['Word,Note,Remarks\nup,Stairs,Loud', ['up', 'up', TODAY, 'Stairs, Loud']],
    ['Mila,Suomeksi,Päivä\nnana,banaani,2025-01-11', ['nana', 'banaani', '2025-01-11', '']],
    ['2025-01-11,nana,banana', ['nana', 'banana', '2025-01-11', '']],
    ['nana\tbanana', ['nana', 'banana', TODAY, '']],
    ['First words\nnana,banana,2025-01-11', ['nana', 'banana', '2025-01-11', '']],
    [
      'ba,ball,2025-01-11,her first word,said twice',
      ['ba', 'ball', '2025-01-11', 'her first word, said twice'],
    ],
    ['Word\nball', ['ball', 'ball', TODAY, '']],
    ['Word,Says\n"ice\ncream",-', ['ice cream', 'ice cream', TODAY, '']],
    ['Word,Note\nup,"One\nTwo"', ['up', 'up', TODAY, 'One\nTwo']],
  ])('guesses the columns of %j', async (text, values) => {
    expect(await readValues(text)).toEqual([values]);
  });

  test('keeps a first row that only mentions column names', async () => {
    const values = await readValues('ba,ball,her first word,said twice\nwawa,water');
    expect(values.map(([childForm]) => childForm)).toEqual(['ba', 'wawa']);
  });

  test('leaves out a column that repeats the child’s name', async () => {
    const values = await readValues('Child,Word\nMila,up\nMila,no');
    expect(values.map(([childForm]) => childForm)).toEqual(['up', 'no']);
  });

  test('numbers rows as a spreadsheet does and reports the title', () => {
    const list = parseWordList(readListFixture('spreadsheet-semicolon.csv'));
    expect(list.rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5, 7, 8, 9]);
    expect(list.titles).toEqual(['Our word list']);
  });

  test('assigns no word column to a list of dates', () => {
    const { columns } = parseWordList('Word,Date\n,2025-01-11');
    expect(columns.map(({ role }) => role)).toEqual(['heardOn']);
  });
});

describe('a note', () => {
  test.each([
    'nana = banana',
    'nana=banana',
    'nana - banana',
    'nana—banana',
    'nana: banana',
    'nana -> banana',
    'nana → banana',
    'nana    banana',
    'Says = Word\nnana = banana',
    'Word - How she says it\nbanana - nana',
    'nana means banana',
    'nana (banana)',
    '“nana” for banana',
    '"nana" = banana',
    '* nana, banana',
    '12)\tnana\tbanana\n13)\twawa = water',
    '- [x] nana = banana',
    '☑ nana / banana',
  ])('splits %j into the form and the word', async (text) => {
    expect((await readValues(text))[0]).toEqual(['nana', 'banana', TODAY, '']);
  });

  test.each([
    '14/2/2025 nana = banana',
    'nana = banana 2025-02-14 10:30',
    '- 2025-02-14: nana = banana',
    'nana = banana (14 Feb 2025)',
    'nana = banana 14 February 2025',
    '3. nana - banana - Feb 14th, 2025',
    '14.02.2025\n- nana = banana',
    '## February 14, 2025\nnana = banana',
  ])('finds the date in %j', async (text) => {
    expect(await readValues(text)).toEqual([['nana', 'banana', '2025-02-14', '']]);
  });

  test.each(['March 3: nana = banana', '3 March - nana = banana', '3/14 nana = banana'])(
    'never takes the incomplete date in %j for a word',
    async (text) => {
      expect(await readValues(text)).toEqual([['nana', 'banana', 'unreadableDate', '']]);
    },
  );

  test.each([
    ['nana = banana (any fruit - even peas)', 'any fruit - even peas'],
    ['nana = banana - at breakfast', 'at breakfast'],
    ['nana = banana, at breakfast', 'at breakfast'],
  ])('keeps the remark in %j as the note', async (text, meaning) => {
    expect(await readValues(text)).toEqual([['nana', 'banana', TODAY, meaning]]);
  });

  test.each([
    ['mama\n\ndada\n\nuh-oh', ['mama', 'dada', 'uh-oh']],
    ['mama\nnana = banana', ['mama', 'banana']],
    ['mama, dada, all gone', ['mama', 'dada', 'all gone']],
    ['First words:\nmama, dada, ball', ['mama', 'dada', 'ball']],
    [
      'mama, dada, ball, cup\nup, dog, moon\nshoe, hat, no, more, bye',
      ['mama', 'dada', 'ball', 'cup', 'up', 'dog', 'moon', 'shoe', 'hat', 'no', 'more', 'bye'],
    ],
    ['12 months\nmama\n\n2 years old\ndada', ['mama', 'dada']],
    ['"dog (""woof"", any)"\ncat', ['dog ("woof", any)', 'cat']],
    ['Mila\n- mama\n- dada', ['mama', 'dada']],
    ['Animals:\ndog\n---\nFood:\npea', ['dog', 'pea']],
    ['1. may\n2. march\n3. 2 more', ['may', 'march', '2 more']],
    ['ママ\nнет\nماء', ['ママ', 'нет', 'ماء']],
  ])('finds the words of %j', async (text, correctWords) => {
    expect((await readValues(text)).map(([, correctWord]) => correctWord)).toEqual(correctWords);
  });

  test('swapping the sides keeps a single word', async () => {
    const text = readListFixture('pasted-note.txt');
    const columns = reassignColumn(parseWordList(text).columns, 0, 'correctWord');
    expect((await readValues(text, { columns })).map((values) => values.slice(0, 2))).toEqual([
      ['banana', 'nana'],
      ['water', 'wawa'],
      ['spaghetti', 'getty'],
      ['uh-oh', 'uh-oh'],
    ]);
  });
});

describe('a list that cannot be read', () => {
  const createRows = (rowCount: number) => 'banana,nana\n'.repeat(rowCount);

  test.each([
    ['no text', ' \n', 'empty'],
    ['only a header', 'Word,Says,Date\n', 'empty'],
    ['one row too many', `Word,Says\n${createRows(MAX_LIST_ROW_COUNT + 1)}`, 'tooManyRows'],
    ['far too many lines', 'up\n'.repeat(1_000_000), 'tooManyRows'],
    ['too many characters', 'a'.repeat(MAX_LIST_BYTE_COUNT + 1), 'tooLarge'],
    ['too many columns', `Word,Says\n${'a,'.repeat(101)}`, 'tooManyColumns'],
  ])('is refused for %s', (_, text, code) => {
    expect(getError(text)).toMatchObject({ code });
  });

  test('an unclosed quote is reported with its row', () => {
    expect(getError('Word,Says\nup,up\n"dog,woof\ncat,tat')).toMatchObject({
      code: 'unclosedQuote',
      rowNumber: 3,
    });
  });

  test('the header does not count toward the row limit', () => {
    const { rows } = parseWordList(`Word,Says\n${createRows(MAX_LIST_ROW_COUNT)}`);
    expect(rows).toHaveLength(MAX_LIST_ROW_COUNT);
  });

  test('any text gives rows or a WordListError', () => {
    const token = fc.constantFrom(
      ...'\n\n,;\t|"()-=: 1'.split(''),
      'Word',
      'Says',
      'May',
      '3/4/25',
      'up',
    );
    fc.assert(
      fc.property(fc.string({ unit: token, maxLength: 40 }), (text) => {
        const error = getError(text);
        return error === null || error instanceof WordListError;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
