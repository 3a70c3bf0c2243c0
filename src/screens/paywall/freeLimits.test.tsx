import { screen, waitFor } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { loadEntitlementStore } from '@/billing/entitlementStore';
import { createDraft, listDrafts } from '@/storage/drafts';
import { getProfile } from '@/storage/profileQueries';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestRecording, addTestWord } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { findHeading, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { enterWord } from '../../../test/support/wordScreens';

/** One child with five words: the free tier is full. */
async function setUpFullJournal() {
  const { services, journal, profileId } = await createDeviceWithChild();
  const wordId = await addTestWord(journal, profileId);
  for (const correctWord of ['cat', 'dog', 'milk', 'moon']) {
    await addTestWord(journal, profileId, { correctWord, childForm: correctWord });
  }
  const getWordCount = async () => (await getProfile(journal, profileId))?.wordCount;
  return { services, journal, profileId, wordId, getWordCount };
}

async function saveWord(childForm: string, correctWord: string) {
  await enterWord(childForm, correctWord);
  await pressButton('Save');
}

test('acceptance 2: with one profile on the free tier, Add profile opens the Paywall', async () => {
  const { services } = await setUpFullJournal();
  renderApp({ services });

  await pressButton('Add profile');

  expect(await findHeading('Room for every child')).toBeOnTheScreen();
  expect(screen).toHavePathnameWithParams('/paywall?need=extraProfiles');
});

test('opening the Paywall dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { services } = await setUpFullJournal();
  renderApp({ services });
  dismissKeyboard.mockClear();

  await pressButton('Add profile');

  await findHeading('Room for every child');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('buying Extra profiles continues to the profile editor', async () => {
  const { services } = await setUpFullJournal();
  renderApp({ services });
  await pressButton('Add profile');

  await pressButton(/^Buy Extra profiles/);

  await waitFor(() => expect(screen).toHavePathname('/profiles/new'));
});

test('acceptance 3: at five words Add word opens the Paywall, and a sixth saves after buying', async () => {
  const { services, profileId, getWordCount } = await setUpFullJournal();
  renderApp({ services, initialUrl: `/profiles/${profileId}` });

  await pressButton('Add word');
  await findHeading('Keep every word');
  await pressButton(/^Buy Unlimited words/);
  await saveWord('lellow', 'yellow');

  expect(await screen.findByRole('button', { name: /^lellow, yellow/ })).toBeOnTheScreen();
  expect(await getWordCount()).toBe(6);
});

test('buying another product does not lift the word limit', async () => {
  const { services, profileId } = await setUpFullJournal();
  renderApp({ services, initialUrl: `/profiles/${profileId}` });
  await pressButton('Add word');

  await pressButton(/^Buy Extra profiles/);
  await screen.findByText('Thank you');
  await pressButton('Close');

  await waitFor(() => expect(screen).toHavePathname(`/profiles/${profileId}`));
});

test('a deep link to the form meets the limit on Save, which continues after buying', async () => {
  const { services, profileId, getWordCount } = await setUpFullJournal();
  renderApp({ services, initialUrl: `/profiles/${profileId}/words/new` });

  await saveWord('lellow', 'yellow');
  await findHeading('Keep every word');
  expect(await getWordCount()).toBe(5);
  await pressButton(/^Buy Unlimited words/);

  await screen.findByText('Word saved');
  expect(await getWordCount()).toBe(6);
});

test('a recording made at the limit survives the Paywall and becomes a version', async () => {
  const { services, journal, profileId, wordId } = await setUpFullJournal();
  const audio = await addTestRecording(journal);
  await createDraft(journal, profileId, audio);
  renderApp({ services, initialUrl: `/profiles/${profileId}/words/new?draftId=${audio.mediaId}` });

  await saveWord('sketti', 'noodle');
  await findHeading('Keep every word');
  await pressButton('Close');
  expect(await listDrafts(journal, profileId)).toHaveLength(1);
  await saveWord('sketti', 'spaghetti');
  await pressButton('Add as new version of spaghetti');

  await screen.findByText('New version added');
  expect((await getWordDetails(journal, wordId))?.currentVersion.audio).toEqual(audio);
});

test('the app opens and the cached purchase applies while the store never answers', async () => {
  const { services, profileId } = await setUpFullJournal();
  await services.billing.grantProducts('unlimitedWords');
  await (await loadEntitlementStore(services)).verify();
  await services.billing.configure({ storeStatus: 'notResponding' });
  renderApp({ services, initialUrl: `/profiles/${profileId}` });

  await pressButton('Add word');

  expect(await findHeading('New word')).toBeOnTheScreen();
});
