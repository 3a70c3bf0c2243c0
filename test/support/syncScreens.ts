import { act, screen } from 'expo-router/testing-library';

import { createMemoryServer, type MemoryServerOptions } from '../../dev/server/createMemoryServer';
import { createMemoryEndpoint } from '../sync/endpoints';
import { addRecording } from '../sync/family';
import { TestDevice } from '../sync/TestDevice';
import { createTestServices } from './createTestServices';
import { addTestProfile, addTestWord, openTestJournal } from './journal';
import { renderApp } from './renderApp';
import { pressButton } from './screenTests';
import { nodeCryptography } from './storageServices';

const otherDevices: TestDevice[] = [];
afterEach(() => Promise.all(otherDevices.splice(0).map((device) => device.sync.stop())));

/** The stand-in server with the services of the phone that a test renders. They share a clock. */
export function createSyncSetup(options: Partial<MemoryServerOptions> = {}) {
  const endpoint = createMemoryEndpoint(
    createMemoryServer({
      cryptography: nodeCryptography,
      getTime: () => services.clock.getTime(),
      ...options,
    }),
  );
  const services: ReturnType<typeof createTestServices> = createTestServices(endpoint);

  async function openOtherDevice() {
    const device = await TestDevice.open(endpoint, { clock: services.clock });
    otherDevices.push(device);
    return device;
  }

  return {
    services,
    /** A phone without screens. It syncs only when a test tells it to. */
    openOtherDevice,
    /** Another phone, whose subscriber has backed up Mila with one recorded word. */
    async openOtherOwner() {
      const owner = await openOtherDevice();
      const profileId = await addTestProfile(owner.journal);
      const audio = await addRecording(owner.journal);
      const wordId = await addTestWord(owner.journal, profileId, { audio });
      owner.verifySubscription('active');
      await owner.sync.syncNow();
      await owner.journal.preferences.update({ authorName: 'Mum' });
      return { owner, profileId, wordId };
    },
  };
}

type SyncSetup = ReturnType<typeof createSyncSetup>;

/** Gives the rendered phone a child with one recorded word. */
export async function seedJournal({ services }: SyncSetup, name = 'Mila') {
  const journal = await openTestJournal(services);
  const profileId = await addTestProfile(journal, { name });
  const wordId = await addTestWord(journal, profileId, { audio: await addRecording(journal) });
  return { profileId, wordId };
}

/** Renders a subscriber's phone on the Sync screen, with the recovery code already saved. */
export async function renderOwner(setup = createSyncSetup()) {
  const ids = await seedJournal(setup);
  const { getApplication } = renderApp({ services: setup.services, initialUrl: '/settings/sync' });
  await screen.findByText('Keep every word safe');
  await act(() => setup.services.billing.grantProducts('syncYearly'));
  await screen.findByText('Save your recovery code');
  const { journal, sync } = getApplication();
  const recoveryCode = sync.status.getState().recoveryCode!;
  await pressButton('I’ve saved it');
  await screen.findByRole('heading', { name: 'Sync' });
  await act(() => sync.syncNow());
  return { ...setup, ...ids, journal, sync, recoveryCode };
}

/** Renders the phone of a member who has joined another phone's profile, on its word list. */
export async function renderMember() {
  const setup = createSyncSetup();
  const family = await setup.openOtherOwner();
  const { code } = await family.owner.sync.createInvite(family.profileId);
  await (await openTestJournal(setup.services)).preferences.update({ authorName: 'Grandma' });
  const { getApplication } = renderApp({ services: setup.services, initialUrl: `/join/${code}` });
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Play pasketti' });
  const { journal, sync } = getApplication();
  await act(() => sync.syncNow());
  return { ...setup, ...family, journal, sync };
}
