import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { DAY_MS } from '@/domain/calendarDate';

import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenTests';
import { createSyncSetup, seedJournal } from '../../../test/support/syncScreens';

async function createInvitedPhone() {
  const setup = createSyncSetup();
  const { owner, profileId } = await setup.openOtherOwner();
  return { ...setup, invite: await owner.sync.createInvite(profileId) };
}

async function joinAsGrandma() {
  await enterText('Your name', 'Grandma');
  await pressButton('Join');
}

const findSharedWord = () => screen.findByRole('button', { name: /^pasketti, spaghetti/ });

test('a link that starts the app makes no request until Join is tapped', async () => {
  const { services, invite } = await createInvitedPhone();
  const url = `lellow://join/${invite.code}`;
  // The router asks expo-linking on iOS and React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValueOnce(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  renderApp({ services, initialUrl: null });
  await screen.findByText('You’re invited');
  expect(services.network.requests).toEqual([]);

  await joinAsGrandma();

  expect(await findSharedWord()).toBeOnTheScreen();
});

test('a link that reaches the running app joins, and the profile gets its badge', async () => {
  const setup = await createInvitedPhone();
  await seedJournal(setup, 'Otto');
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  renderApp({ services: setup.services });
  await screen.findByText('Otto');

  const [, handleLink] = addEventListener.mock.lastCall as [string, (event: object) => void];
  await act(async () => handleLink({ url: `lellow://join/${setup.invite.code}` }));
  await joinAsGrandma();
  await findSharedWord();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Mila, Shared, 1 word' })).toBeOnTheScreen();
});

test('a pasted message joins from the first launch', async () => {
  const { services, invite } = await createInvitedPhone();
  await services.clipboard.writeText(`Come and hear Mila!\n\n${invite.link}\n\nSee you`);
  renderApp({ services });
  await pressButton('Join a family journal');
  await pressButton('Paste');
  await screen.findByDisplayValue(invite.code);

  await joinAsGrandma();

  expect(await findSharedWord()).toBeOnTheScreen();
});

test('a missing name and an incomplete invite are both refused without a request', async () => {
  const { services, invite } = await createInvitedPhone();
  renderApp({ services, initialUrl: '/join' });
  await enterText('Invite link or code', invite.link.slice(0, -1));
  await pressButton('Join');

  expect(await screen.findByText(/isn’t a whole invite/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter your name/)).toBeOnTheScreen();
  expect(services.network.requests).toEqual([]);
});

test('a truncated link asks for the whole message', async () => {
  renderApp({ initialUrl: '/join/0123abcd' });

  expect(await screen.findByText(/cut short/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite link or code')).toBeOnTheScreen();
});

test('an expired invite says so and accepts another', async () => {
  const { services, invite } = await createInvitedPhone();
  services.clock.setTime(services.clock.getTime() + 8 * DAY_MS);
  renderApp({ services, initialUrl: `/join/${invite.code}` });
  await joinAsGrandma();
  await screen.findByText('This invite has expired');

  await pressButton('Enter another invite');

  expect(await screen.findByLabelText('Invite link or code')).toHaveDisplayValue('');
});

test('a used invite says so', async () => {
  const { services, invite, openOtherDevice } = await createInvitedPhone();
  const firstInvitee = await openOtherDevice();
  await firstInvitee.journal.preferences.update({ authorName: 'Grandpa' });
  await firstInvitee.sync.join(invite.code);
  renderApp({ services, initialUrl: `/join/${invite.code}` });

  await joinAsGrandma();

  expect(await screen.findByText('This invite has been used')).toBeOnTheScreen();
});

test('offline, the invite is kept for another try', async () => {
  const { services, invite } = await createInvitedPhone();
  services.network.setOnline(false);
  renderApp({ services, initialUrl: `/join/${invite.code}` });
  await joinAsGrandma();
  await screen.findByText(/You’re offline/);

  await act(async () => services.network.setOnline(true));
  await pressButton('Join');

  expect(await findSharedWord()).toBeOnTheScreen();
});
