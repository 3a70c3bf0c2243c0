import { act, screen, waitFor } from 'expo-router/testing-library';

import { deleteWord } from '@/storage/deletion';
import { createDraft } from '@/storage/drafts';
import { listMembers } from '@/storage/sync/members';
import { parseInviteCode } from '@/sync/inviteCode';

import { addTestRecording, addTestWord } from '../../../test/support/journal';
import { enterText, navigateTo, pressButton } from '../../../test/support/screenTests';
import { renderMember, renderOwner } from '../../../test/support/syncScreens';
import { openHistoryTab } from '../../../test/support/wordScreens';

describe('the owner', () => {
  async function sendInvite() {
    const owner = await renderOwner();
    await navigateTo(`/profiles/${owner.profileId}/members`);
    await pressButton('Invite someone');
    await enterText('Your name', 'Mum');
    await enterText('Who is it for?', 'Nan');
    await pressButton('Send invite');
    await pressButton('Done');
    const code = parseInviteCode(owner.services.sharing.sharedTexts[0] ?? '')!;
    const invitee = await owner.openOtherDevice();
    await invitee.journal.preferences.update({ authorName: 'Grandma' });
    return { ...owner, invitee, code };
  }

  test('sends an invite through the share sheet and sees it listed', async () => {
    const { services, code } = await sendInvite();

    expect(services.sharing.sharedTexts).toEqual([
      expect.stringContaining(`https://sync.example.test/invites/${code}`),
    ]);
    expect(await screen.findByText('Nan')).toBeOnTheScreen();
    expect(screen.getByText(/^Invited · until/)).toBeOnTheScreen();
  });

  test('is asked for a name only before the first invite', async () => {
    await sendInvite();
    await pressButton('Invite someone');
    await screen.findByLabelText('Who is it for?');

    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('cannot use up their own invite', async () => {
    const { code } = await sendInvite();
    await navigateTo(`/join/${code}`);
    await pressButton('Join');

    expect(await screen.findByText('This is your own invite')).toBeOnTheScreen();
  });

  test('cancels an invite, which then stops working', async () => {
    const { invitee, code } = await sendInvite();
    await pressButton('Cancel invite for Nan');
    await pressButton('Cancel the invite');

    await screen.findByText('The invite was cancelled');
    await expect(invitee.sync.join(code)).rejects.toMatchObject({ code: 'invite_not_found' });
  });

  test('sees an accepted member counted in Settings', async () => {
    const { invitee, code } = await sendInvite();
    await act(() => invitee.sync.join(code));
    await navigateTo('/settings');

    expect(await screen.findByRole('button', { name: 'Shared members, 1' })).toBeOnTheScreen();
  });

  test('removes a member, who loses access', async () => {
    const { invitee, code, profileId } = await sendInvite();
    await act(() => invitee.sync.join(code));
    await pressButton('Remove Grandma');
    await pressButton('Remove member');

    await screen.findByText('Grandma was removed');
    await invitee.sync.syncNow();
    expect(invitee.getProfileStatus(profileId)?.state).toBe('removed');
  });

  test('shares nothing when the invite cannot be created offline', async () => {
    const { services, profileId } = await renderOwner();
    await act(async () => services.network.setOnline(false));
    await navigateTo(`/profiles/${profileId}/invite`);
    await enterText('Your name', 'Mum');
    await pressButton('Send invite');

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(services.sharing.sharedTexts).toEqual([]);
  });
});

describe('a member', () => {
  test('sees the owner’s name on entries from before the owner chose one', async () => {
    await renderMember();
    await pressButton(/^pasketti, spaghetti/);
    await openHistoryTab();

    expect(await screen.findByText(/^Mum · /)).toBeOnTheScreen();
  });

  test('cannot edit the profile, invite or remove people', async () => {
    await renderMember();
    await pressButton('More');
    await screen.findByRole('button', { name: 'Shared members' });
    expect(screen.queryByRole('button', { name: /Edit profile|Delete|Remove/ })).toBeNull();

    await pressButton('Shared members');

    await screen.findByText('Mum');
    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });

  test('can restore a deleted word but not purge it', async () => {
    const { journal, wordId } = await renderMember();
    await act(() => deleteWord(journal, wordId));
    await navigateTo('/settings/recently-deleted');

    expect(await screen.findByRole('button', { name: 'Restore pasketti' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete now/ })).toBeNull();
  });

  test('leaves and keeps a read-only copy', async () => {
    const { owner, profileId } = await renderMember();
    await navigateTo(`/profiles/${profileId}/members`);
    await pressButton('Leave this journal');
    await pressButton('Leave');

    expect(await screen.findByText(/^You left this journal/)).toBeOnTheScreen();
    await owner.sync.syncNow();
    expect(await listMembers(owner.journal, profileId)).toMatchObject([{ role: 'owner' }]);
  });

  test('has a read-only copy during the owner’s lapse, and can edit after the renewal', async () => {
    const { owner } = await renderMember();
    owner.verifySubscription('ended');
    await act(() => owner.sync.syncNow());
    await screen.findByText(/The subscription of the person who shared it has ended/);
    expect(screen.queryByRole('button', { name: /^(Record|Add word)$/ })).toBeNull();

    owner.verifySubscription('active');
    await act(() => owner.sync.syncNow());

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  test('is told that removing a read-only copy loses its unnamed recordings', async () => {
    const { owner, journal, profileId } = await renderMember();
    await act(async () => {
      await createDraft(journal, profileId, await addTestRecording(journal));
      const [, member] = await listMembers(journal, profileId);
      await owner.sync.removeMember(profileId, member!.id);
    });

    await pressButton('Remove this copy');

    expect(await screen.findByText(/1 recording to name is only on this phone/)).toBeOnTheScreen();
  });

  test('who was removed is warned about unsent words before removing the copy', async () => {
    const { owner, services, journal, profileId } = await renderMember();
    await act(async () => {
      services.network.setOnline(false);
      await addTestWord(journal, profileId, { correctWord: 'duck' });
      const [, member] = await listMembers(journal, profileId);
      await owner.sync.removeMember(profileId, member!.id);
      services.network.setOnline(true);
    });
    await screen.findByText(/has removed you/);
    await pressButton('Remove this copy');
    expect(await screen.findByText(/Your changes to 1 word never reached them/)).toBeOnTheScreen();

    await pressButton('Remove copy');

    await waitFor(() => expect(screen.getByText('Add your first child')).toBeOnTheScreen());
  });
});
