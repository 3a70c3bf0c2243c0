import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getMediaByteCount } from '@/storage/mediaFiles';
import { getProfile, listProfiles } from '@/storage/profileQueries';
import { updateProfile } from '@/storage/profiles';
import { profiles, words } from '@/storage/schema';

import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestWord,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenTests';
import { failStatements, seedServices } from '../../../test/support/seededDevices';

const createEmptyDevice = () => seedServices(async () => undefined);

async function enterName(name: string) {
  await enterText('Name', name);
}

async function enterBirthDate(date: string) {
  await pressButton(/^Birth date/);
  await enterText('Date picker', date);
}

describe('profile list', () => {
  test('acceptance 1: a fresh install shows an empty list with Create and no sign-in', async () => {
    renderApp();

    expect(await screen.findByRole('heading', { name: 'Add your first child' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
    expect(screen.queryByText(/sign.?in|log.?in|password/i)).toBeNull();
  });

  test('a card shows the age, the word count and the latest word', async () => {
    const { services } = await seedServices(async (journal) => {
      const profileId = await addTestProfile(journal, { birthDate: '2024-09-01' });
      await addTestWord(journal, profileId, { childForm: 'nana', heardOn: '2026-01-01' });
      await addTestWord(journal, profileId, { childForm: 'lellow', heardOn: '2026-12-01' });
    });
    renderApp({ services });

    const card = await screen.findByRole('button', { name: 'Mila, 2 years 4 months · 2 words' });
    expect(card).toHaveTextContent(/lellow/);
  });

  test('a failed read offers a retry', async () => {
    const { services } = await seedServices(addTestProfile);
    const stopFailing = failStatements(services, /from "profiles" order by/);
    renderApp({ services });
    await screen.findByText('This didn’t load');

    stopFailing();
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Mila/ })).toBeVisible();
  });
});

describe('new profile', () => {
  test('Save stores every field and returns to the list', async () => {
    const { services, journal } = await createEmptyDevice();
    renderApp({ services });
    await pressButton('Create');
    await enterName('  Otto ');
    await enterBirthDate('2025-11-02');
    fireEvent.press(screen.getByRole('radio', { name: 'Purple' }));
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Otto, 1 year 2 months/ })).toBeVisible();
    expect(await listProfiles(journal)).toMatchObject([
      { name: 'Otto', birthDate: '2025-11-02', color: 'purple' },
    ]);
  });

  test('a double tap on Save stores one profile', async () => {
    const { services, journal } = await createEmptyDevice();
    await services.billing.grantProducts('extraProfiles');
    renderApp({ services, initialUrl: '/profiles/new' });
    await enterName('Otto');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByRole('button', { name: /^Otto/ });
    expect(await listProfiles(journal)).toHaveLength(1);
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('the name %j is refused', async (name, message) => {
    renderApp({ initialUrl: '/profiles/new' });
    await enterName(name);
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('a sibling starts with a colour of their own', async () => {
    const { services } = await seedServices(addTestProfile);
    renderApp({ services, initialUrl: '/profiles/new' });

    expect(await screen.findByRole('radio', { name: 'Orange' })).toBeChecked();
  });

  test('a full disk keeps the form, which saves once there is space', async () => {
    const { services } = await createEmptyDevice();
    const stopFailing = failStatements(services, /^insert/, 'database or disk is full');
    renderApp({ services, initialUrl: '/profiles/new' });
    await enterName('Otto');
    await pressButton('Save');

    expect(await screen.findByText(/This phone is out of space/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Otto');

    stopFailing();
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /^Otto/ })).toBeVisible();
  });
});

describe('leaving the editor', () => {
  test('an untouched form closes without a question', async () => {
    renderApp({ initialUrl: '/profiles/new' });
    await screen.findByLabelText('Name');
    await pressButton('Close');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('the system back action asks first, and Keep editing keeps the text', async () => {
    renderApp({ initialUrl: '/profiles/new' });
    await enterName('Otto');
    await act(async () => router.back());
    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Otto');
  });

  test('Discard closes the form and stores nothing', async () => {
    renderApp({ initialUrl: '/profiles/new' });
    await enterName('Otto');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Add your first child' })).toBeVisible();
  });
});

describe('edit profile', () => {
  test('Save keeps a field that changed elsewhere while the form was open', async () => {
    const { services, journal, seeded: profileId } = await seedServices(addTestProfile);
    renderApp({ services, initialUrl: `/profiles/${profileId}/edit` });
    await enterName('Milena');
    await updateProfile(journal, profileId, { color: 'pink' });
    await pressButton('Save');

    await screen.findByRole('button', { name: /^Milena/ });
    expect(await getProfile(journal, profileId)).toMatchObject({ name: 'Milena', color: 'pink' });
  });

  test('a member of a shared journal gets no form', async () => {
    const { services, journal, seeded: profileId } = await seedServices(addTestProfile);
    await journal.database.write((session) => session.update(profiles).set({ role: 'editor' }));
    renderApp({ services, initialUrl: `/profiles/${profileId}/edit` });

    expect(await screen.findByText(/Only the person who started this journal/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Save|Delete this journal)$/ })).toBeNull();
  });

  test('acceptance 12: deleting a profile removes its words and files', async () => {
    const { services, journal } = await seedServices(async (journal) => {
      const profileId = await addTestProfile(journal);
      for (const correctWord of ['banana', 'water', 'yellow']) {
        await addTestWord(journal, profileId, {
          correctWord,
          audio: await addTestRecording(journal),
          photoMediaId: await addTestMediaFile(journal, 'photo'),
        });
      }
    });
    expect(await getMediaByteCount(journal)).toBeGreaterThan(0);
    renderApp({ services });

    await pressButton(/^Mila/);
    await pressButton('More');
    await pressButton('Edit profile');
    await pressButton('Delete this journal');
    expect(await screen.findByText(/deletes 3 words/)).toBeVisible();
    await pressButton('Delete journal');

    expect(await screen.findByRole('heading', { name: 'Add your first child' })).toBeVisible();
    expect(await journal.database.read((session) => session.select().from(words))).toEqual([]);
    expect(await getMediaByteCount(journal)).toBe(0);
  });

  test('cancelling the confirmation keeps the profile', async () => {
    const { services, journal, seeded: profileId } = await seedServices(addTestProfile);
    renderApp({ services, initialUrl: `/profiles/${profileId}/edit` });
    await pressButton('Delete this journal');
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete Mila’s journal?')).toBeNull());
    expect(await listProfiles(journal)).toHaveLength(1);
  });

  test('a failed deletion is reported', async () => {
    const { services, seeded: profileId } = await seedServices(addTestProfile);
    failStatements(services, /^delete from "profiles"/);
    renderApp({ services, initialUrl: `/profiles/${profileId}/edit` });
    await pressButton('Delete this journal');
    await pressButton('Delete journal');

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});
