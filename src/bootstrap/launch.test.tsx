import * as SplashScreen from 'expo-splash-screen';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { darkColors } from '@/theme/colors';

import { addTestProfile } from '../../test/support/journal';
import { renderApp } from '../../test/support/renderApp';
import { advanceTime, findHeading, pressButton } from '../../test/support/screenTests';
import { failStatements, seedServices } from '../../test/support/seededDevices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockReset());

const seedLastProfile = () =>
  seedServices(async (journal) => {
    const lastProfileId = await addTestProfile(journal);
    await journal.preferences.update({ lastProfileId });
    return lastProfileId;
  });

describe('first screen', () => {
  test('the next launch opens the last-used child, above the Children tab', async () => {
    const { services } = await seedServices(async (journal) => {
      await addTestProfile(journal);
      await addTestProfile(journal, { name: 'Otto' });
    });
    renderApp({ services });
    await pressButton(/^Otto/);
    await findHeading('Otto');
    screen.unmount();

    renderApp({ services });
    expect(await findHeading('Otto')).toBeVisible();
    await pressButton('Back');
    expect(await findHeading('Children')).toBeVisible();
  });

  test('the splash screen stays until the word list is the current route', async () => {
    const { services, seeded: profileId } = await seedLastProfile();
    const { router } = renderApp({ services });
    const pathnames: string[] = [];
    jest.mocked(SplashScreen.hide).mockImplementation(() => pathnames.push(router.getPathname()));

    await waitFor(() => expect(pathnames).toEqual([`/profiles/${profileId}`]));
  });

  test('the media directory is listed only after the splash screen is hidden', async () => {
    const { services } = await seedLastProfile();
    const listFileNames = jest.spyOn(services.documents, 'listFileNames');
    renderApp({ services });

    await waitFor(() => expect(listFileNames).toHaveBeenCalledWith('media'));
    expect(jest.mocked(SplashScreen.hide).mock.invocationCallOrder[0]).toBeLessThan(
      listFileNames.mock.invocationCallOrder[0],
    );
  });

  test('a last-used child that was deleted is skipped', async () => {
    const { services } = await seedServices((journal) =>
      journal.preferences.update({ lastProfileId: 'deleted' }),
    );
    renderApp({ services });

    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
    expect(screen).toHavePathname('/');
  });

  test('a deep link replaces the last-used child and allows back navigation', async () => {
    const { services } = await seedLastProfile();
    renderApp({ services, initialUrl: '/profiles/new' });
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
    expect(screen).toHavePathname('/profiles/new');

    await pressButton('Close');
    expect(await findHeading('Children')).toBeVisible();
  });

  test('an unknown link leads back to the journal', async () => {
    renderApp({ initialUrl: '/unknown' });
    await pressButton('Open your journal');

    expect(await findHeading('Add your first child')).toBeVisible();
  });
});

describe('failures', () => {
  test('a database that does not open is explained, and a retry finds the data', async () => {
    const { services } = await seedServices(addTestProfile);
    const stopFailing = failStatements(services, /user_version/);
    renderApp({ services });
    expect(await findHeading('Your journal won’t open')).toBeVisible();
    expect(SplashScreen.hide).toHaveBeenCalled();

    stopFailing();
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /^Mila/ })).toBeVisible();
  });

  test('a database from a newer release asks for an update and is left as it is', async () => {
    const { services } = await seedServices(addTestProfile);
    const connection = await services.openDatabase();
    await connection.execute('PRAGMA user_version = 999');
    renderApp({ services });

    expect(await findHeading('Lellow needs an update')).toBeVisible();
    expect(await connection.query('select name from profiles', [])).toEqual([['Mila']]);
  });

  test('a rendering error shows a retry that restores the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { services } = await seedServices(addTestProfile);
    const connection = await services.openDatabase();
    await connection.execute("update profiles set color = 'unknown'");
    renderApp({ services });
    await findHeading('Something went wrong');
    await act(() => jest.runOnlyPendingTimersAsync());

    await connection.execute("update profiles set color = 'teal'");
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /^Mila/ })).toBeVisible();
    consoleError.mockRestore();
  });
});

test('the Dark preference applies to the app and to the system UI', async () => {
  const { services } = await seedServices((journal) =>
    journal.preferences.update({ appearance: 'dark' }),
  );
  renderApp({ services });

  expect(await screen.findByText('Add your first child')).toHaveStyle({
    color: darkColors.textPrimary,
  });
  expect(services.device.setAppearance).toHaveBeenLastCalledWith('dark');
});

describe('today', () => {
  async function renderDayBeforeBirthday() {
    const { services } = await seedServices((journal) =>
      addTestProfile(journal, { birthDate: '2025-01-12' }),
    );
    services.clock.setTime('2027-01-11T23:59');
    renderApp({ services });
    await screen.findByText(/^1 year 11 months/);
    return services;
  }

  test('ages change at midnight', async () => {
    const { clock } = await renderDayBeforeBirthday();
    clock.advance(60_000);
    await advanceTime(60_000);

    expect(screen.getByText(/^2 years/)).toBeVisible();
  });

  test('ages change when the app returns to the foreground on a later day', async () => {
    const { clock, appLifecycle } = await renderDayBeforeBirthday();
    await act(async () => appLifecycle.setState('background'));
    clock.setTime('2027-02-12T08:00');
    await act(async () => appLifecycle.setState('active'));

    expect(screen.getByText(/^2 years 1 month/)).toBeVisible();
  });
});
