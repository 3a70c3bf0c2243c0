import { act, screen } from 'expo-router/testing-library';

import { listProfiles } from '@/storage/profileQueries';
import { deleteProfile } from '@/storage/profiles';

import { addTestWord } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, findHeading, navigateTo, pressButton } from '../../../test/support/screenTests';
import { createSyncSetup, renderOwner, seedJournal } from '../../../test/support/syncScreens';
import { addRecording } from '../../../test/sync/family';

test('a build without a server says so and offers no subscription', async () => {
  renderApp({ initialUrl: '/settings/sync' });

  expect(await findHeading('Sync isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sync & Sharing|recovery code/ })).toBeNull();
});

test('without a subscription, the screen makes no request', async () => {
  const setup = createSyncSetup();
  await seedJournal(setup);
  renderApp({ services: setup.services, initialUrl: '/settings/sync' });

  expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
  expect(setup.services.network.requests).toEqual([]);
});

test('subscribing shows the recovery code and backs up the journal', async () => {
  const setup = createSyncSetup();
  await seedJournal(setup);
  renderApp({ services: setup.services, initialUrl: '/settings/sync' });
  await pressButton('Get Sync & Sharing');
  await pressButton('Buy yearly');
  await pressButton('I’ve saved it');

  expect(await findHeading('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Backed up')).toBeOnTheScreen();
});

test('a subscriber with no child is offered the recovery code, not an empty backup', async () => {
  const { services } = createSyncSetup();
  await services.billing.grantProducts('syncYearly');
  renderApp({ services, initialUrl: '/settings/sync' });

  expect(await findHeading('Ready to sync')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a recovery code' })).toBeOnTheScreen();
});

test('offline, the screen and Settings count the waiting words', async () => {
  const { services, journal, profileId } = await renderOwner();
  await act(async () => services.network.setOnline(false));
  await act(() => addTestWord(journal, profileId, { correctWord: 'duck' }));

  expect(await screen.findByText(/^1 word is waiting, safe on this phone/)).toBeOnTheScreen();
  await navigateTo('/settings');
  expect(await screen.findByRole('button', { name: 'Sync, Offline, 1 waiting' })).toBeOnTheScreen();
});

test('a file transfer shows its progress', async () => {
  const { services, journal, profileId } = await renderOwner();
  services.network.interceptor = (request, forward) =>
    request.method === 'PUT'
      ? new Promise((_, reject) => request.signal.addEventListener('abort', reject))
      : forward(request);
  const audio = await addRecording(journal);
  await act(() => addTestWord(journal, profileId, { correctWord: 'duck', audio }));

  expect(await screen.findByText('0 of 1 recording or photo')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Syncing' })).toBeOnTheScreen();
});

test('Try again recovers from an unreachable server', async () => {
  const { services } = await renderOwner();
  services.network.interceptor = () => Promise.reject(new TypeError('Network request failed'));
  await pressButton('Sync now');
  await findHeading('Can’t reach the server');

  services.network.interceptor = null;
  await pressButton('Try again');

  expect(await findHeading('Up to date')).toBeOnTheScreen();
});

test('full storage leads to Recently deleted', async () => {
  await renderOwner(createSyncSetup({ quotaBytes: 1 }));
  await findHeading('Cloud storage is full');
  await pressButton('Open Recently deleted');

  expect(await findHeading('Recently deleted')).toBeOnTheScreen();
});

test('renewing a lapsed subscription resumes sync', async () => {
  const { services } = await renderOwner();
  await act(() => services.billing.expireSubscription());
  await findHeading('Sync is paused');
  services.clock.setTime(services.clock.getTime() + 1);

  await pressButton('Renew Sync & Sharing');
  await pressButton('Buy yearly');

  expect(await findHeading('Up to date')).toBeOnTheScreen();
});

describe('a disconnected phone', () => {
  async function renderDisconnectedOwner() {
    const { openOtherDevice, recoveryCode } = await renderOwner();
    const { sync } = await openOtherDevice();
    await act(async () => {
      await sync.recover(recoveryCode);
      const phones = await sync.listPhones();
      await sync.disconnectPhone(phones.find(({ isCurrent }) => !isCurrent)!.id);
    });
    await findHeading('This phone is no longer connected');
    return recoveryCode;
  }

  test('connects again with the recovery code', async () => {
    const recoveryCode = await renderDisconnectedOwner();
    await pressButton('Enter a recovery code');
    await enterText('Recovery code', recoveryCode);
    await pressButton('Restore');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });

  test('says so on the Children tab', async () => {
    await renderDisconnectedOwner();
    await pressButton('Back');
    await pressButton('Open Sync');

    expect(await findHeading('This phone is no longer connected')).toBeOnTheScreen();
  });

  test('can start a new backup, with a new code', async () => {
    const recoveryCode = await renderDisconnectedOwner();
    await pressButton('I don’t have my code');
    await pressButton('Start new backup');

    expect(await screen.findByLabelText(/^Recovery code: /)).toBeOnTheScreen();
    expect(screen.queryByLabelText(`Recovery code: ${recoveryCode}`)).toBeNull();
  });
});

test('deleting the cloud data keeps the local journal and turns sync off', async () => {
  const { journal, openOtherDevice, recoveryCode } = await renderOwner();
  await pressButton('Delete my cloud data');
  await pressButton('Delete cloud data');

  expect(await findHeading('Sync is off')).toBeOnTheScreen();
  expect(await listProfiles(journal)).toMatchObject([{ name: 'Mila', wordCount: 1 }]);
  await expect((await openOtherDevice()).sync.recover(recoveryCode)).rejects.toMatchObject({
    code: 'invalid_recovery_code',
  });
});

test('deleting the cloud data says that the backup is downloaded first', async () => {
  await renderOwner();
  await pressButton('Delete my cloud data');

  expect(await screen.findByText(/is saved to this phone first/)).toBeOnTheScreen();
});

test('deleting the cloud data while offline says that it did not happen', async () => {
  const { services, sync } = await renderOwner();
  await act(async () => services.network.setOnline(false));
  await pressButton('Delete my cloud data');
  await pressButton('Delete cloud data');

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  expect(sync.status.getState().accountState).toBe('connected');
});

test('deleting a synced profile says that it goes from every phone', async () => {
  const { profileId } = await renderOwner();
  await navigateTo(`/profiles/${profileId}/edit`);
  await pressButton(/^Delete/);

  expect(await screen.findByText(/from your backup and from every phone/)).toBeOnTheScreen();
});

test('a copy with unsent words that another phone deleted can sync as a new journal', async () => {
  const { services, journal, profileId, openOtherDevice, recoveryCode } = await renderOwner();
  const phone = await openOtherDevice();
  await act(async () => {
    services.network.setOnline(false);
    await addTestWord(journal, profileId, { correctWord: 'duck' });
    await phone.sync.recover(recoveryCode);
    await deleteProfile(phone.journal, profileId);
    await phone.sync.syncNow();
    services.network.setOnline(true);
  });
  await screen.findByText('Mila’s journal was deleted on another phone');

  await pressButton('Sync as a new journal');

  await screen.findByText('Backed up');
  await phone.sync.syncNow();
  expect(await listProfiles(phone.journal)).toMatchObject([{ name: 'Mila', wordCount: 2 }]);
});
