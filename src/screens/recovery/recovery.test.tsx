import { act, screen, waitFor } from 'expo-router/testing-library';

import { listProfiles } from '@/storage/profileQueries';
import { updateAccount } from '@/storage/sync/account';

import { renderApp } from '../../../test/support/renderApp';
import { enterText, navigateTo, pressButton } from '../../../test/support/screenTests';
import { createSyncSetup, renderOwner, seedJournal } from '../../../test/support/syncScreens';

const CODE_HEADING = 'Save your recovery code';

describe('a new recovery code', () => {
  async function subscribeAt(getUrl: (profileId: string) => string, visibleText: string) {
    const setup = createSyncSetup();
    const { services } = setup;
    const { profileId } = await seedJournal(setup);
    const app = renderApp({ services, initialUrl: getUrl(profileId) });
    await screen.findByText(visibleText);
    await act(() => services.billing.grantProducts('syncMonthly'));
    const getCode = () => app.getApplication().sync.status.getState().recoveryCode;
    await waitFor(() => expect(getCode()).not.toBeNull());
    return { ...app, code: getCode()! };
  }

  test('can be copied and sent to another app', async () => {
    const { services, code } = await subscribeAt(() => '/', 'Mila');
    await pressButton('Copy');
    await pressButton('Save to…');

    await screen.findByText('Code copied');
    expect(await services.clipboard.readText()).toBe(code);
    expect(services.sharing.sharedTexts).toEqual([`Lellow recovery code: ${code}`]);
  });

  test('waits until an open form has closed', async () => {
    await subscribeAt((profileId) => `/profiles/${profileId}/words/new`, 'New word');
    expect(screen.queryByText(CODE_HEADING)).toBeNull();

    await pressButton('Close');

    expect(await screen.findByText(CODE_HEADING)).toBeOnTheScreen();
  });

  test('stays available from a notice when it is closed unsaved', async () => {
    const { code } = await subscribeAt(() => '/', 'Mila');
    await pressButton('Close');
    await pressButton('Show my code');

    expect(await screen.findByLabelText(`Recovery code: ${code}`)).toBeOnTheScreen();
  });

  test('does not interrupt a later launch', async () => {
    const { services, router: firstLaunch } = await subscribeAt(() => '/', 'Mila');
    await screen.findByText(CODE_HEADING);
    await act(async () => firstLaunch.unmount());

    renderApp({ services });

    expect(await screen.findByRole('button', { name: 'Show my code' })).toBeOnTheScreen();
    expect(screen.queryByText(CODE_HEADING)).toBeNull();
  });
});

test('replacing the code shows a new one and voids the old one', async () => {
  const { openOtherDevice, recoveryCode } = await renderOwner();
  await pressButton('Recovery code');
  await pressButton('Get a new code');
  await pressButton('Replace code');

  expect(await screen.findByText(CODE_HEADING)).toBeOnTheScreen();
  await expect((await openOtherDevice()).sync.recover(recoveryCode)).rejects.toMatchObject({
    code: 'invalid_recovery_code',
  });
});

describe('restoring a backup', () => {
  async function openForm(setup = createSyncSetup()) {
    const { owner } = await setup.openOtherOwner();
    const app = renderApp({ services: setup.services, initialUrl: '/restore' });
    await pressButton(/^Enter a recovery code/);
    return { ...app, owner, code: owner.status.recoveryCode! };
  }

  test('a pasted note with the code in it brings the journal back', async () => {
    const { services, code } = await openForm();
    await services.clipboard.writeText(`Lellow recovery code: ${code}`);
    await pressButton('Paste');
    await screen.findByDisplayValue(code);
    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Mila, 1 word' })).toBeOnTheScreen();
  });

  test('an incomplete code is refused without a request', async () => {
    const { services, code } = await openForm();
    await enterText('Recovery code', code.slice(1));
    await pressButton('Restore');

    expect(await screen.findByText(/has 24 letters and digits/)).toBeOnTheScreen();
    expect(services.network.requests).toEqual([]);
  });

  test('a wrong code is explained and stays in the field', async () => {
    await openForm();
    await enterText('Recovery code', 'z'.repeat(24));
    await pressButton('Restore');

    expect(await screen.findByText(/doesn’t match a backup/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('z'.repeat(24))).toBeOnTheScreen();
  });

  test('a lapsed backup asks for a renewal', async () => {
    const { owner, code } = await openForm();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await enterText('Recovery code', code);
    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Renew Sync & Sharing' })).toBeOnTheScreen();
  });

  test('a child who was already on the phone is uploaded only after consent', async () => {
    const setup = createSyncSetup();
    await seedJournal(setup, 'Otto');
    const { owner, code, getApplication } = await openForm(setup);
    async function countBackedUpProfiles() {
      await act(() => getApplication().sync.syncNow());
      await owner.sync.syncNow();
      return (await listProfiles(owner.journal)).length;
    }
    await enterText('Recovery code', code);
    await pressButton('Restore');

    await pressButton('Keep it on this phone');
    await screen.findByRole('button', { name: 'Back up Otto' });
    expect(await countBackedUpProfiles()).toBe(1);

    await pressButton('Back up Otto');
    await waitFor(() => expect(screen.getAllByText('Backed up')).toHaveLength(2));
    expect(await countBackedUpProfiles()).toBe(2);
  });
});

describe('connected phones', () => {
  test('another phone can be disconnected', async () => {
    const { openOtherDevice, recoveryCode } = await renderOwner();
    const phone = await openOtherDevice();
    await phone.sync.recover(recoveryCode);
    await pressButton('Connected phones');
    await pressButton('Disconnect Test phone');
    await pressButton('Disconnect phone');

    await screen.findByText('Test phone was disconnected');
    await phone.sync.syncNow();
    expect(phone.status.phase).toBe('disconnected');
    await waitFor(() => expect(screen.queryAllByText(/^Last used/)).toHaveLength(0));
  });

  test('a list that failed offline loads on a retry', async () => {
    const { services } = await renderOwner();
    await act(async () => services.network.setOnline(false));
    await navigateTo('/settings/phones');
    await screen.findByText('Your phones didn’t load');

    await act(async () => services.network.setOnline(true));
    await pressButton('Try again');

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });

  test('the review after a server restore ends with a new recovery code', async () => {
    const { journal, sync } = await renderOwner();
    await act(() => updateAccount(journal, { isPhoneReviewNeeded: true }));
    await pressButton('Review phones');
    await pressButton('Finish and get a new code');

    expect(await screen.findByText(CODE_HEADING)).toBeOnTheScreen();
    await waitFor(() => expect(sync.status.getState().isPhoneReviewNeeded).toBe(false));
  });
});

test('the recovery form warns of the current backup, also if that starts while it is open', async () => {
  const setup = createSyncSetup();
  await seedJournal(setup);
  renderApp({ services: setup.services, initialUrl: '/recover' });
  await screen.findByLabelText('Recovery code');
  await act(() => setup.services.billing.grantProducts('syncMonthly'));

  expect(await screen.findByText(/The current backup is deleted/)).toBeOnTheScreen();
});
