import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getMediaPath } from '@/domain/media';
import { createDraft } from '@/storage/drafts';
import type { Journal } from '@/storage/Journal';
import { profiles } from '@/storage/schema';

import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/screenTests';
import { seedServices } from '../../../test/support/seededDevices';

// The wrapper has no state, so it renders exactly when its row does.
const mockRenderedRows = new Set<string>();
jest.mock('@/components/audio/PlayButton', () => {
  const { PlayButton } = jest.requireActual('@/components/audio/PlayButton');
  return {
    PlayButton(props: { label: string }) {
      mockRenderedRows.add(props.label);
      return <PlayButton {...props} />;
    },
  };
});

async function addThreeWords(journal: Journal, profileId: string) {
  const addWord = async (childForm: string, correctWord: string, heardOn: string) =>
    addTestWord(journal, profileId, {
      childForm,
      correctWord,
      heardOn,
      audio: await addTestRecording(journal),
    });
  await addWord('nana', 'banana', '2026-05-01');
  await addWord('wawa', 'water', '2026-07-01');
  const wordId = await addWord('lellow', 'yellow', '2026-03-01');
  await addTestVersion(journal, wordId, { childForm: 'yeyo', heardOn: '2026-02-01' });
}

/** Adds `word 000`, `word 001`, … with recordings, and returns the recordings' paths. */
async function addNumberedWords(journal: Journal, profileId: string, wordCount: number) {
  await journal.preferences.update({ wordSort: 'alphabetical' });
  const paths = [];
  for (let index = 0; index < wordCount; index += 1) {
    const text = `word ${String(index).padStart(3, '0')}`;
    const audio = await addTestRecording(journal);
    await addTestWord(journal, profileId, { childForm: text, correctWord: text, audio });
    paths.push(getMediaPath({ mediaId: audio.mediaId, kind: 'audio' }));
  }
  return paths;
}

async function openWordList<Result>(seed: (journal: Journal, id: string) => Promise<Result>) {
  const { services, seeded } = await seedServices(async (journal) => {
    const profileId = await addTestProfile(journal);
    return { profileId, result: await seed(journal, profileId) };
  });
  renderApp({ services, initialUrl: `/profiles/${seeded.profileId}` });
  await findHeading('Mila');
  return { services, ...seeded };
}

const getListedWords = (): { childForm: string }[] => screen.UNSAFE_getByType(FlashList).props.data;

function expectChildForms(childForms: string[]) {
  return waitFor(() => expect(getListedWords().map((word) => word.childForm)).toEqual(childForms));
}

test('an empty list points to the record button', async () => {
  await openWordList(async () => undefined);

  expect(await screen.findByText(/Tap the red button/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play all' })).toBeDisabled();
});

test('a row shows both spellings, the first-heard date and the version count', async () => {
  await openWordList(addThreeWords);

  const name = 'lellow, yellow, Feb 1, 2026 · 2 versions';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test.each([
  ['Newest', ['wawa', 'nana', 'lellow']],
  ['A–Z', ['nana', 'wawa', 'lellow']],
  ['Most versions', ['lellow', 'wawa', 'nana']],
])('the %s sort orders the words', async (name, childForms) => {
  await openWordList(addThreeWords);
  await pressButton('Sort');
  await pressControl('radio', name);

  await expectChildForms(childForms);
});

test('search finds a word by an earlier version', async () => {
  await openWordList(addThreeWords);
  fireEvent.changeText(screen.getByLabelText('Search words'), 'YEYO');

  await expectChildForms(['lellow']);
});

test('clearing a search without results shows every word again', async () => {
  await openWordList(addThreeWords);
  fireEvent.changeText(screen.getByLabelText('Search words'), 'zebra');
  await screen.findByText('No words found');
  await pressButton('Clear search');

  await expectChildForms(['wawa', 'nana', 'lellow']);
});

test.each(['Add word', 'Record'])(
  '%s clears the search, which could hide the new word',
  async (name) => {
    await openWordList(addThreeWords);
    fireEvent.changeText(screen.getByLabelText('Search words'), 'nana');
    await expectChildForms(['nana']);
    await pressButton(name);
    await pressButton('Close');

    await expectChildForms(['wawa', 'nana', 'lellow']);
  },
);

test('reaching the end of the list loads the next page', async () => {
  await openWordList((journal, profileId) => addNumberedWords(journal, profileId, 60));
  await waitFor(() => expect(getListedWords()).toHaveLength(30));
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await waitFor(() => expect(getListedWords()).toHaveLength(60));
});

test('playback re-renders only the rows that become active or inactive', async () => {
  const { services } = await openWordList(addThreeWords);
  await screen.findByRole('button', { name: 'Play nana' });
  await advanceTime(1000);

  mockRenderedRows.clear();
  await pressButton('Play nana');
  await waitFor(() => expect(services.player.state.isPlaying).toBe(true));
  expect([...mockRenderedRows]).toEqual(['nana']);

  mockRenderedRows.clear();
  services.player.update({ positionMs: 2000 });
  await screen.findByText('0:02', { includeHiddenElements: true });
  expect([...mockRenderedRows]).toEqual([]);

  await pressButton('Play wawa');
  await screen.findByRole('button', { name: 'Pause wawa' });
  expect(mockRenderedRows).toEqual(new Set(['nana', 'wawa']));
});

test('Play all continues past the first page, in list order', async () => {
  const { services, result: paths } = await openWordList((journal, profileId) =>
    addNumberedWords(journal, profileId, 52),
  );
  await pressButton('Play all');

  for (const path of paths) {
    const uri = await services.documents.getUri(path);
    await waitFor(() => expect(services.player.state).toMatchObject({ uri, isPlaying: true }));
    services.player.update({ outcome: 'finished' });
  }
  expect(await screen.findByRole('button', { name: 'Play all' })).toBeVisible();
  expect(getListedWords()).toHaveLength(52);
});

test('Play all says so when no word has a recording', async () => {
  await openWordList(addTestWord);
  await pressButton('Play all');

  expect(await screen.findByText('None of these words has a recording yet.')).toBeOnTheScreen();
});

test('unnamed recordings are counted and lead to the drafts', async () => {
  const { profileId } = await openWordList(async (journal, id) => {
    await createDraft(journal, id, await addTestRecording(journal));
    await createDraft(journal, id, await addTestRecording(journal));
  });
  await pressButton('2 recordings to name');

  await waitFor(() => expect(screen).toHavePathname(`/profiles/${profileId}/drafts`));
});

test('at the word limit the red button still records', async () => {
  const { services } = await openWordList((journal, id) => addNumberedWords(journal, id, 5));
  await pressButton('Record');
  await waitFor(() => expect(services.recorder.state.isRecording).toBe(true));
  await advanceTime(2000);
  await pressButton('Stop recording');

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('a read-only copy can be played but not changed', async () => {
  await openWordList(async (journal, profileId) => {
    await addThreeWords(journal, profileId);
    await journal.database.write((session) => session.update(profiles).set({ role: 'editor' }));
  });
  expect(await screen.findByRole('button', { name: 'Play nana' })).toBeVisible();
  expect(screen.getByText('This is a read-only copy')).toBeVisible();
  await pressButton('More');
  await screen.findByRole('button', { name: 'Export an archive' });

  expect(screen.queryByRole('button', { name: /^(Record|Add word|Edit profile)$/ })).toBeNull();
});
