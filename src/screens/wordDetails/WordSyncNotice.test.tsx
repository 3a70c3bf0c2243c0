import { act, screen, waitFor } from 'expo-router/testing-library';

import { getWordDetails } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { addTestWord } from '../../../test/support/journal';
import { pressButton } from '../../../test/support/screenTests';
import { renderMember } from '../../../test/support/syncScreens';
import { addPhoto, addRecording } from '../../../test/sync/family';

test('an offline edit is marked as pending until the phone reconnects', async () => {
  const { services, journal, wordId } = await renderMember();
  await act(async () => services.network.setOnline(false));
  await act(() => updateWord(journal, wordId, { meaning: 'Any noodle' }));
  await pressButton(/^pasketti, .*waiting to sync$/);
  await screen.findByText('Saved here, waiting to sync.');

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());
});

describe('an edit that lost to a later one', () => {
  async function openConflictingWord() {
    const { services, journal, owner, wordId } = await renderMember();
    await act(async () => {
      services.network.setOnline(false);
      await updateWord(journal, wordId, { meaning: 'Any noodle' });
      services.clock.setTime(services.clock.getTime() + 60_000);
      await updateWord(owner.journal, wordId, { meaning: 'A shoelace' });
      await owner.sync.syncNow();
      services.network.setOnline(true);
    });
    await pressButton(/^pasketti, .*needs a look$/);
    await screen.findByText('Changed on two phones');
  }

  test('points to History, which has both values', async () => {
    await openConflictingWord();
    await pressButton('See History');

    expect(await screen.findByText('Any noodle')).toBeOnTheScreen();
    expect(screen.getAllByText('A shoelace')).toHaveLength(2);
  });

  test('can be dismissed', async () => {
    await openConflictingWord();
    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('Changed on two phones')).toBeNull());
  });
});

test('a rejected change explains itself and syncs on a retry', async () => {
  const { services, journal, owner, wordId } = await renderMember();
  services.network.interceptor = async (request, forward) => {
    if (!request.url.endsWith('/sync/push')) return forward(request);
    const { changes } = await request.json();
    const results = changes.map(() => ({
      status: 'rejected',
      code: 'word_limit_reached',
    }));
    return new Response(JSON.stringify({ results }));
  };
  await act(() => updateWord(journal, wordId, { meaning: 'Any noodle' }));
  await pressButton(/^pasketti, .*needs a look$/);
  await screen.findByText(/has used its 5 free words/);

  services.network.interceptor = null;
  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText(/sync/i)).toBeNull());
  await owner.sync.syncNow();
  expect(await getWordDetails(owner.journal, wordId)).toMatchObject({ meaning: 'Any noodle' });
});

test('a recording and a photo are on their way until the other phone has uploaded them', async () => {
  const { owner, profileId } = await renderMember();
  owner.network.interceptor = (request, forward) =>
    request.url.includes('/media/') ? Promise.reject(new TypeError('Dropped')) : forward(request);
  await addTestWord(owner.journal, profileId, {
    correctWord: 'duck',
    childForm: 'guck',
    audio: await addRecording(owner.journal),
    photoMediaId: await addPhoto(owner.journal),
  });
  await act(() => owner.sync.syncNow());
  await screen.findByRole('button', { name: 'Play guck, on its way' });
  await pressButton(/^guck, duck/);
  await screen.findByText('The recording is on its way to this phone.');
  await pressButton(/photo/i);
  await screen.findByLabelText('This photo is on its way.');

  owner.network.interceptor = null;
  await act(() => owner.sync.syncNow());

  await waitFor(() => expect(screen.queryAllByLabelText(/on its way/)).toEqual([]));
  expect(screen.queryByText(/on its way/)).toBeNull();
});
