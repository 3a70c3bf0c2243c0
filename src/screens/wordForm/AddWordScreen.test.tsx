import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDraft, listDrafts } from '@/storage/drafts';

import { addTestProfile, addTestRecording, addTestWord } from '../../../test/support/journal';
import { enterText, findHeading, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild, failStatements } from '../../../test/support/seededDevices';
import { enterWord, listStoredWords, selectHeardOn } from '../../../test/support/wordScreens';

type Device = Awaited<ReturnType<typeof createDeviceWithChild>>;

const openForm = ({ openRoute }: Device, query = '') => openRoute(`/words/new${query}`);
const listWords = ({ journal, profileId }: Device) => listStoredWords(journal, profileId);

async function createDeviceWithWords(...correctWords: string[]) {
  const device = await createDeviceWithChild({ birthDate: '2024-09-01' });
  for (const correctWord of correctWords) {
    await addTestWord(device.journal, device.profileId, { correctWord });
  }
  return device;
}

const createDeviceAtLimit = () => createDeviceWithWords('spaghetti', 'b', 'c', 'd', 'e');

test('a word is saved with its note, heard today', async () => {
  const device = await createDeviceWithWords();
  openForm(device);
  await enterWord(' ambliance ', 'ambulance');
  await enterText('Meaning or note', 'Any van');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('The real word')).not.toBeOnTheScreen());
  expect(await listWords(device)).toMatchObject([
    {
      correctWord: 'ambulance',
      meaning: 'Any van',
      currentVersion: { childForm: 'ambliance', heardOn: '2027-01-11', audio: null },
    },
  ]);
});

test("the keyboard leaves the child's spelling alone", async () => {
  openForm(await createDeviceWithWords());

  expect((await screen.findByLabelText('How Mila says it')).props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoCapitalize: 'none',
  });
});

test('each invalid field shows its own error and nothing is saved', async () => {
  const device = await createDeviceWithWords();
  openForm(device);
  await enterText('Meaning or note', 'x'.repeat(501));
  await pressButton('Save');

  expect(await screen.findByText('Enter how they say it.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the real word.')).toBeOnTheScreen();
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(await listWords(device)).toEqual([]);
});

test.each([
  ['2027-01-12', 'Choose today or an earlier day.'],
  ['2024-08-31', 'That day is before their birth date.'],
])('the date %s is refused', async (date, expectedMessage) => {
  openForm(await createDeviceWithWords());
  await enterWord('nana', 'banana');
  await selectHeardOn(date);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a double tap on Save stores one word and asks about no duplicate', async () => {
  const device = await createDeviceWithWords();
  openForm(device);
  await enterWord('nana', 'banana');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText('Word saved');
  expect(await listWords(device)).toMatchObject([{ versions: [{ childForm: 'nana' }] }]);
  expect(screen.queryByText('Mila already has this word')).not.toBeOnTheScreen();
});

test.each([
  ['database or disk is full', /out of space/],
  ['disk I/O error', /couldn’t be saved/],
])('after "%s" the form keeps its content and saves on a retry', async (error, expectedMessage) => {
  const device = await createDeviceWithWords();
  const restoreWrites = failStatements(device.services, /insert into "?history_events/i, error);
  openForm(device);
  await enterWord('nana', 'banana');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('How Mila says it')).toHaveDisplayValue('nana');
  expect(await listWords(device)).toEqual([]);

  restoreWrites();
  await pressButton('Save');
  await screen.findByText('Word saved');
  expect(await listWords(device)).toHaveLength(1);
});

test('leaving an edited form asks first, and keeps the text when asked to', async () => {
  openForm(await createDeviceWithWords());
  await enterWord('nana', 'banana');
  await pressButton('Close');
  await pressButton('Keep editing');

  await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('The real word')).toHaveDisplayValue('banana');
});

describe('a duplicate', () => {
  async function saveDuplicate(device: Device) {
    openForm(device);
    await enterWord('spasketti', ' spaghetti ');
    await pressButton('Save');
    await findHeading('Mila already has this word');
  }

  test('acceptance 4: " spaghetti " matches "Spaghetti" and becomes its new version', async () => {
    const device = await createDeviceWithWords('Spaghetti');
    await saveDuplicate(device);
    await pressButton('Add as new version of Spaghetti');

    await screen.findByText('New version added');
    expect(await listWords(device)).toMatchObject([
      {
        correctWord: 'Spaghetti',
        versions: [{ childForm: 'spasketti' }, { childForm: 'pasketti' }],
      },
    ]);
  });

  test('is stored as a second word with "Save anyway"', async () => {
    const device = await createDeviceWithWords('Spaghetti');
    await saveDuplicate(device);
    await pressButton('Save anyway');

    await screen.findByText('Word saved');
    expect(await listWords(device)).toHaveLength(2);
  });

  test('returns to the intact form with "Cancel"', async () => {
    const device = await createDeviceWithWords('Spaghetti');
    await saveDuplicate(device);
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Save anyway')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('How Mila says it')).toHaveDisplayValue('spasketti');
    expect(await listWords(device)).toMatchObject([{ versions: [{ childForm: 'pasketti' }] }]);
  });

  test('can become a new version at the word limit', async () => {
    const device = await createDeviceAtLimit();
    await saveDuplicate(device);
    await pressButton('Add as new version of spaghetti');

    await screen.findByText('New version added');
    expect((await listWords(device)).at(-1)?.versions).toHaveLength(2);
  });
});

describe('at the word limit', () => {
  async function saveSixthWord() {
    const device = await createDeviceAtLimit();
    openForm(device);
    await enterWord('nana', 'banana');
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Buy Unlimited words/ });
    return device;
  }

  test('Save opens the Paywall and continues after a purchase', async () => {
    const device = await saveSixthWord();
    await pressButton(/^Buy Unlimited words/);

    await waitFor(async () => expect(await listWords(device)).toHaveLength(6));
    await waitFor(() => expect(screen.queryByLabelText('The real word')).not.toBeOnTheScreen());
  });

  test('closing the Paywall returns to the intact form', async () => {
    const device = await saveSixthWord();
    await pressButton('Close');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByLabelText('The real word')).toHaveDisplayValue('banana');
    expect(await listWords(device)).toHaveLength(5);
  });
});

describe('from a draft', () => {
  async function openDraftForm() {
    const device = await createDeviceWithWords();
    const audio = await addTestRecording(device.journal);
    const recordedAt = new Date('2027-01-03T23:30').getTime();
    await createDraft(device.journal, device.profileId, audio, recordedAt);
    openForm(device, `?draftId=${audio.mediaId}`);
    await enterWord('nana', 'banana');
    return { ...device, audio };
  }

  test('the word takes the recording and its day, and the draft is used up', async () => {
    const device = await openDraftForm();
    await pressButton('Save');

    await screen.findByText('Word saved');
    expect(await listWords(device)).toMatchObject([
      { currentVersion: { heardOn: '2027-01-03', audio: device.audio } },
    ]);
    expect(await listDrafts(device.journal, device.profileId)).toEqual([]);
  });

  test('discarding the form says that the recording is kept, and keeps it', async () => {
    const device = await openDraftForm();
    await pressButton('Close');
    expect(await screen.findByText(/The recording is kept/)).toBeOnTheScreen();
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('The real word')).not.toBeOnTheScreen());
    expect(await listDrafts(device.journal, device.profileId)).toHaveLength(1);
  });

  test("another child's draft is not attached", async () => {
    const device = await createDeviceWithWords();
    const siblingId = await addTestProfile(device.journal, { name: 'Otto' });
    const draft = await createDraft(
      device.journal,
      siblingId,
      await addTestRecording(device.journal),
    );
    openForm(device, `?draftId=${draft.id}`);

    expect(await screen.findByRole('button', { name: 'Record how it sounds' })).toBeOnTheScreen();
  });
});
