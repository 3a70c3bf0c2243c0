import dayjs from 'dayjs';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DAY_MS } from '@/domain/calendarDate';
import { loadPreferences } from '@/storage/preferences';

import { createTestServices } from '../../../test/support/createTestServices';
import {
  addTestProfile,
  addTestRecording,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/support/screenTests';

// Testing Library does not match Android's switch by role.
const findReminderSwitch = () => screen.findByLabelText('Reminder');

async function saveName(name: string) {
  await enterText('Name', name);
  await pressButton('Save');
}

test('a saved name is shown and stored', async () => {
  const { services } = renderApp({ initialUrl: '/settings' });
  await pressButton('Your name, Not set');

  await saveName(' Mum ');

  expect(await screen.findByRole('button', { name: 'Your name, Mum' })).toBeOnTheScreen();
  expect((await loadPreferences(services.keyValueStore)).getState().authorName).toBe('Mum');
});

test('a name over 40 characters is refused', async () => {
  renderApp({ initialUrl: '/settings/name' });

  await saveName('M'.repeat(41));

  expect(await screen.findByRole('alert')).toHaveTextContent(/40/);
});

test('the chosen appearance is checked and stored', async () => {
  const { services } = renderApp({ initialUrl: '/settings/appearance' });

  await pressControl('radio', 'Dark');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect((await loadPreferences(services.keyValueStore)).getState().appearance).toBe('dark');
});

test('denied permission turns the reminder off with a note that opens the system settings', async () => {
  const services = createTestServices();
  await services.notifications.configure({ promptAnswer: 'denied' });
  renderApp({ services, initialUrl: '/settings' });

  fireEvent(await findReminderSwitch(), 'valueChange', true);
  await pressButton('Open settings');

  await waitFor(async () =>
    expect(await findReminderSwitch()).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', false),
  );
  expect(services.device.openSettings).toHaveBeenCalled();
});

test('the permission note is hidden once notifications are allowed', async () => {
  const services = createTestServices();
  await services.notifications.configure({ promptAnswer: 'denied' });
  renderApp({ services, initialUrl: '/settings' });
  fireEvent(await findReminderSwitch(), 'valueChange', true);
  await screen.findByText('Notifications are off for Lellow');

  await services.notifications.configure({ permission: 'granted' });
  await act(async () => services.appLifecycle.setState('active'));

  await waitFor(() => expect(screen.queryByText('Notifications are off for Lellow')).toBeNull());
});

test('a new time moves the scheduled reminder', async () => {
  const services = createTestServices();
  const journal = await openTestJournal(services);
  await addTestWord(journal, await addTestProfile(journal), { heardOn: '2026-06-01' });
  renderApp({ services, initialUrl: '/settings' });
  fireEvent(await findReminderSwitch(), 'valueChange', true);

  await pressButton(/^Time/);
  fireEvent.changeText(screen.getByLabelText('Time picker'), '08:30');

  await waitFor(
    async () =>
      expect((await services.notifications.getState()).scheduled).toMatchObject([
        { deliverAt: dayjs('2027-06-01T08:30').valueOf() },
      ]),
    { timeout: 5000 },
  );
});

test('storage used includes recordings, and the app version is shown', async () => {
  const services = createTestServices();
  const journal = await openTestJournal(services);
  const audio = await addTestRecording(journal, new Uint8Array(12_000_000));
  await addTestWord(journal, await addTestProfile(journal), { audio });

  renderApp({ services, initialUrl: '/settings' });

  expect(await screen.findByText('12 MB')).toBeOnTheScreen();
  expect(screen.getByText('Lellow 1.0.0')).toBeOnTheScreen();
});

describe('Purchases', () => {
  test('Restore purchases unlocks a purchase from another phone', async () => {
    const services = createTestServices();
    await services.billing.configure({ restorableProductIds: ['extraProfiles'] });
    renderApp({ services, initialUrl: '/settings/purchases' });

    await pressButton('Restore purchases');

    expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
    expect(screen.getByText('Owned')).toBeOnTheScreen();
  });

  test('a product that is not owned opens the Paywall', async () => {
    renderApp({ initialUrl: '/settings/purchases' });

    await pressButton('Sync & Sharing, Not subscribed');

    await waitFor(() => expect(screen).toHavePathnameWithParams('/paywall?need=sync'));
  });

  test('failing verification says until when the purchases hold', async () => {
    const services = createTestServices();
    await services.billing.grantProducts('unlimitedWords');
    renderApp({ services, initialUrl: '/settings/purchases' });
    await screen.findByText('Owned');

    services.clock.advance(DAY_MS);
    await act(() => services.billing.configure({ storeStatus: 'failing' }));

    expect(await screen.findByText(/keep working until (18 Jan|Jan 18,) 2027/)).toBeOnTheScreen();
  });
});
