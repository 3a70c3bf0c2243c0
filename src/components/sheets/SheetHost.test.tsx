import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { addTestProfile } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { advanceTime, pressButton } from '../../../test/support/screenTests';
import { seedServices } from '../../../test/support/seededDevices';

// This Modal never calls `onDismiss`, like one that the iOS navigator has already dismissed.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: ({ visible, children }) => (visible ? children : null),
}));

test('a sheet opens again after a link has closed the previous one', async () => {
  const { services, seeded: profileId } = await seedServices(addTestProfile);
  renderApp({ services, initialUrl: `/profiles/${profileId}` });
  await pressButton('More');
  await screen.findByRole('button', { name: 'Growth' });
  act(() => router.push('/join'));
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Growth' })).toBeNull());
  await advanceTime(1000);

  await pressButton('More');

  expect(await screen.findByRole('button', { name: 'Growth' })).toBeOnTheScreen();
});
