import { screen } from '@testing-library/react-native';

import { listWords } from '@/storage/wordQueries';

import { enterText, pressButton, pressControl } from '../../../test/support/screenTests';
import { createDeviceWithChild, failStatements } from '../../../test/support/seededDevices';
import { readListFixture } from '../../../test/support/wordLists';

const FIELD_LABEL = 'Your list, one word on each line';
const SEVEN_WORDS = 'a\nb\nc\nd\ne\nf\ng';

async function createDevice() {
  const { services, journal, profileId, openRoute } = await createDeviceWithChild();
  return {
    services,
    async openScreen() {
      openRoute();
      await pressButton('Import a list');
    },
    async listStoredSpellings() {
      const { words } = await listWords(journal, { profileId, sort: 'alphabetical' });
      return words.map((word) => `${word.childForm} = ${word.correctWord} ${word.firstHeardOn}`);
    },
  };
}

async function previewText(text: string) {
  await enterText(FIELD_LABEL, text);
  await pressButton('Preview the list');
}

async function openPreview(text: string) {
  const device = await createDevice();
  await device.openScreen();
  await previewText(text);
  return device;
}

async function chooseFile(name: string, content: string | Uint8Array) {
  const device = await createDevice();
  await device.services.documentPicker.setNextDocument(name, content);
  await device.openScreen();
  await pressButton(/^Choose a file/);
  return device;
}

async function finishImport(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText('List imported');
}

test('a file goes from its preview to the word list', async () => {
  await chooseFile('words.csv', readListFixture('clean.csv'));
  expect(await screen.findByRole('checkbox', { name: /^sketti.*New version$/ })).toBeChecked();
  expect(screen.queryByRole('radio')).toBeNull();
  await finishImport('Import 4 words');
  await pressButton('See the words');
  expect(await screen.findByRole('button', { name: /^sketti, spaghetti/ })).toBeVisible();
});

test('a pasted note is previewed at once, with its title reported', async () => {
  const { services, openScreen } = await createDevice();
  await services.clipboard.writeText(readListFixture('pasted-note.txt'));
  await openScreen();
  await pressButton('Paste a list');
  expect(await screen.findByText('Left out as a heading: “First words”.')).toBeVisible();
  expect(screen.getByText(/dated today/)).toBeVisible();
});

test('the two sides can be swapped', async () => {
  const { listStoredSpellings } = await openPreview('banana = nana');
  await pressButton('Swap the two words');
  await finishImport('Import 1 word');
  expect(await listStoredSpellings()).toEqual(['nana = banana 2027-01-11']);
});

test('without a real word’s column the import waits until one is chosen', async () => {
  await openPreview('Word,Date\nup,2025-01-11');
  await pressButton('Word, The real word');
  await pressControl('radio', 'Leave out');
  expect(await screen.findByRole('button', { name: /^Choose the real word/ })).toBeDisabled();
  await pressButton('Word, Leave out');
  await pressControl('radio', 'The real word');
  await finishImport('Import 1 word');
});

test('an unticked row is left out', async () => {
  const { listStoredSpellings } = await openPreview('nana = banana\nwawa = water');
  await pressControl('checkbox', /^nana/);
  await finishImport('Import 1 word');
  expect(await listStoredSpellings()).toEqual(['wawa = water 2027-01-11']);
});

test('ambiguous and missing dates must be answered first', async () => {
  const { listStoredSpellings } = await openPreview(readListFixture('ambiguous-dates.csv'));
  await pressControl('radio', /Month first$/);
  await screen.findByRole('checkbox', { name: /^ball.*Mar/ });
  expect(screen.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
  await pressControl('radio', /^Row above/);
  await finishImport('Import 3 words');
  expect(await listStoredSpellings()).toEqual([
    'ball = ball 2025-03-04',
    'cup = cup 2025-03-04',
    'shoe = shoe 2025-05-06',
  ]);
});

test('a row that cannot be imported is listed with its reason', async () => {
  await openPreview('Word,Date\nup,2025-01-11\nmoon,2125-01-11');
  await pressControl('tab', '1 problem');
  expect(await screen.findByText('Row 3 · moon')).toBeVisible();
  expect(screen.getByText('“2125-01-11” is in the future.')).toBeVisible();
});

test('a list that is already in the journal has nothing to import', async () => {
  await openPreview('nana = banana');
  await finishImport('Import 1 word');
  await pressButton('See the words');
  await pressButton('More');
  await pressButton('Import a list');
  await previewText('nana = banana');
  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('the free tier imports the words that fit and reports the rest', async () => {
  const { listStoredSpellings } = await openPreview(SEVEN_WORDS);
  expect(await screen.findByText('2 words won’t fit')).toBeVisible();
  await finishImport('Import 5 words');
  expect(screen.getByText('Over the free limit')).toBeVisible();
  expect(await listStoredSpellings()).toHaveLength(5);
});

test('buying Unlimited words from the preview admits the whole list', async () => {
  const { listStoredSpellings } = await openPreview(SEVEN_WORDS);
  await pressButton('Get Unlimited words');
  await pressButton(/^Buy Unlimited words/);
  await finishImport('Import 7 words');
  expect(await listStoredSpellings()).toHaveLength(7);
});

test.each([
  ['words.xlsx', 'PK', /save it as CSV/],
  ['words.csv', new Uint8Array([0x63, 0xe9]), /Save it again as “CSV UTF-8”/],
  ['empty.csv', '', /no words in that list/],
  ['quote.csv', 'Word,Says\n"up,ap', /^Row 2 has a quotation mark/],
])('%s is refused with its cause and fix', async (name, content, message) => {
  await chooseFile(name, content);
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('a failed import stores nothing, keeps the choices and can be retried', async () => {
  const { services, openScreen, listStoredSpellings } = await createDevice();
  const stopFailing = failStatements(services, /insert into "history_events"/);
  await openScreen();
  await previewText('nana = banana\nwawa = water');
  await pressControl('checkbox', /^nana/);
  await pressButton('Import 1 word');
  expect(await screen.findByRole('alert')).toHaveTextContent(/added nothing/);
  expect(await listStoredSpellings()).toEqual([]);
  stopFailing();
  await finishImport('Import 1 word');
});

test('going back from the preview keeps the text, and leaving asks first', async () => {
  await openPreview('nana = banana');
  await screen.findByRole('checkbox');
  await pressButton('Back');
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('nana = banana');
  await pressButton('Back');
  expect(await screen.findByText('This list hasn’t been imported.')).toBeVisible();
});
