import { DAY_MS } from '@/domain/calendarDate';
import { createDraft } from '@/storage/drafts';
import { listHistory } from '@/storage/history';
import { getProfile } from '@/storage/profileQueries';
import { deleteProfile, updateProfile } from '@/storage/profiles';
import { listMembers } from '@/storage/sync/members';
import { updateWord } from '@/storage/words';

import { addTestProfile, addTestVersion, addTestWord } from '../../test/support/journal';
import {
  addRecording,
  connectOwnerPhone,
  hashFile,
  inviteMember,
  syncInOrder,
} from '../../test/sync/family';
import { dropResponse, interceptNext } from '../../test/sync/faults';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';
import { parseInviteCode } from './inviteCode';

const { openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

async function openNamedDevice(authorName = 'Grandma') {
  const device = await openDevice();
  await device.journal.preferences.update({ authorName });
  return device;
}

async function createInvite() {
  const family = await openOwner();
  await family.owner.journal.preferences.update({ authorName: 'Ana' });
  return { ...family, invite: await family.owner.sync.createInvite(family.profileId, 'Oma') };
}

async function removeMember({ owner, profileId }) {
  const [, editor] = await listMembers(owner.journal, profileId);
  await owner.sync.removeMember(profileId, editor.id);
}

describe('invites', () => {
  test('a member joins from the link and gets the words with their recordings', async () => {
    const { owner, profileId, recording, invite } = await createInvite();
    const member = await openNamedDevice();

    expect(await member.sync.join(parseInviteCode(invite.link))).toBe(profileId);
    await member.sync.syncNow();

    expect(await getProfile(member.journal, profileId)).toMatchObject({
      name: 'Mila',
      role: 'editor',
      isShared: true,
      wordCount: 1,
    });
    expect(await hashFile(member.journal, recording)).toBe(
      await hashFile(owner.journal, recording),
    );
  });

  test('the member list shows an invite, and then who accepted it', async () => {
    const { owner, profileId, invite } = await createInvite();
    expect((await listMembers(owner.journal, profileId))[1]).toMatchObject({
      displayName: 'Oma',
      status: 'invited',
    });

    await (await openNamedDevice()).sync.join(invite.code);
    await owner.sync.syncNow();

    expect(await listMembers(owner.journal, profileId)).toMatchObject([
      { displayName: 'Ana', role: 'owner', isSelf: true },
      { displayName: 'Grandma', status: 'accepted', isSelf: false },
    ]);
  });

  test('an invite right after subscribing uploads the profile first', async () => {
    const owner = await openNamedDevice('Ana');
    const profileId = await addTestProfile(owner.journal);
    owner.verifySubscription('active');
    const { code } = await owner.sync.createInvite(profileId);

    expect(await (await openNamedDevice()).sync.join(code)).toBe(profileId);
  });

  test('a used invite is refused', async () => {
    const { invite } = await createInvite();
    await (await openNamedDevice()).sync.join(invite.code);

    await expect((await openNamedDevice()).sync.join(invite.code)).rejects.toMatchObject({
      code: 'invite_used',
    });
  });

  test('an expired invite is refused', async () => {
    const { invite } = await createInvite();
    await advanceClocks(8 * DAY_MS);

    await expect((await openNamedDevice()).sync.join(invite.code)).rejects.toMatchObject({
      code: 'invite_expired',
    });
  });

  test('joining offline says so', async () => {
    const member = await openNamedDevice();
    member.network.setOnline(false);

    await expect(member.sync.join('0'.repeat(32))).rejects.toMatchObject({ code: 'offline' });
  });

  test('a join whose response was lost succeeds when repeated after a restart', async () => {
    const { profileId, invite } = await createInvite();
    const member = await openNamedDevice();
    interceptNext(member, 'POST /invites', dropResponse);
    await expect(member.sync.join(invite.code)).rejects.toMatchObject({ code: 'unreachable' });
    await member.restart();

    expect(await member.sync.join(invite.code)).toBe(profileId);
  });

  test('an owner who opens their own link does not use it up', async () => {
    const { owner, profileId, invite } = await createInvite();
    await expect(owner.sync.join(invite.code)).rejects.toMatchObject({ code: 'own_invite' });

    expect(await (await openNamedDevice()).sync.join(invite.code)).toBe(profileId);
  });

  test("the owner's other phone stays the owner when it opens the link", async () => {
    const { owner, profileId, invite } = await createInvite();
    const phone = await openNamedDevice();
    await connectOwnerPhone(owner, phone);

    await expect(phone.sync.join(invite.code)).rejects.toMatchObject({ code: 'own_invite' });
    expect(await getProfile(phone.journal, profileId)).toMatchObject({ role: 'owner' });
  });
});

describe('members', () => {
  test("a member's version reaches the owner's running app, with their name and recording", async () => {
    const { owner, member, wordId } = await openFamily();
    owner.sync.start();
    member.sync.start();
    const audio = await addRecording(member.journal);
    await addTestVersion(member.journal, wordId, { audio });

    await owner.waitUntil(
      async () =>
        (await hashFile(owner.journal, { mediaId: audio.mediaId, kind: 'audio' })) !== null,
    );

    expect(await listHistory(owner.journal, wordId)).toMatchObject([
      { type: 'versionAdded', authorName: 'Grandma', isOwn: false },
      { type: 'created', isOwn: true },
    ]);
  });

  test('a member cannot edit or delete the profile, or invite', async () => {
    const { member, profileId } = await openFamily();

    await expect(updateProfile(member.journal, profileId, { name: 'Mia' })).rejects.toMatchObject({
      code: 'ownerOnly',
    });
    await expect(deleteProfile(member.journal, profileId)).rejects.toMatchObject({
      code: 'ownerOnly',
    });
    await expect(member.sync.createInvite(profileId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a member removed while offline keeps a read-only copy with the pending changes', async () => {
    const family = await openFamily();
    const { owner, member, profileId } = family;
    member.network.setOnline(false);
    const wordId = await addTestWord(member.journal, profileId, { correctWord: 'yellow' });
    await removeMember(family);
    member.network.setOnline(true);
    await syncInOrder(member, owner);

    expect(member.getProfileStatus(profileId)).toMatchObject({ state: 'removed', waitingCount: 1 });
    expect(await listCorrectWords(member, profileId)).toEqual(['spaghetti', 'yellow']);
    expect(await listCorrectWords(owner, profileId)).toEqual(['spaghetti']);
    await expect(updateWord(member.journal, wordId, { meaning: 'x' })).rejects.toMatchObject({
      code: 'readOnly',
    });
  });

  test('a removed member who is invited again sends the pending changes', async () => {
    const family = await openFamily();
    const { owner, member, profileId } = family;
    await addTestWord(member.journal, profileId, { correctWord: 'yellow' });
    await removeMember(family);
    await member.sync.syncNow();

    await inviteMember(owner, member, profileId);

    expect(await listCorrectWords(owner, profileId)).toEqual(['spaghetti', 'yellow']);
  });

  test("a removal stops the member's running app at once, and its requests", async () => {
    const family = await openFamily();
    const { member, profileId } = family;
    member.sync.start();
    await removeMember(family);
    await member.waitUntil(() => member.getProfileStatus(profileId).state === 'removed');

    member.network.requests.length = 0;
    await member.sync.syncNow();
    expect(member.network).toMatchObject({ requests: [], openSocketCount: 0 });
  });

  test("a refusal stops only that profile, and a joined one is never uploaded as one's own", async () => {
    const family = await openFamily();
    const { member, profileId } = family;
    await removeMember(family);
    const ownProfileId = await addTestProfile(member.journal);
    member.verifySubscription('active');
    await member.sync.syncNow();

    expect(member.getProfileStatus(profileId).state).toBe('removed');
    expect(member.getProfileStatus(ownProfileId).state).toBe('active');
    expect(await (await openDevice()).sync.recover(member.status.recoveryCode)).toMatchObject({
      profileCount: 1,
    });
  });

  test('leaving sends what is waiting and keeps a read-only copy', async () => {
    const { owner, member, profileId } = await openFamily();
    const audio = await addRecording(member.journal);
    await addTestWord(member.journal, profileId, { audio });
    await member.sync.leave(profileId);
    await owner.sync.syncNow();

    expect(await hashFile(owner.journal, { mediaId: audio.mediaId, kind: 'audio' })).not.toBeNull();
    expect(await listMembers(owner.journal, profileId)).toHaveLength(1);
    expect(await getProfile(member.journal, profileId)).toMatchObject({
      isReadOnly: true,
      wordCount: 2,
    });
  });

  test('deleting a lapsed copy ends the membership', async () => {
    const { owner, member, profileId } = await openFamily();
    owner.verifySubscription('ended');
    await syncInOrder(owner, member);
    await deleteProfile(member.journal, profileId);
    owner.verifySubscription('active');
    await syncInOrder(member, owner);

    expect(await listMembers(owner.journal, profileId)).toHaveLength(1);
  });
});

describe("the owner's profile delete", () => {
  test('made offline, it reaches the server after a restart and clears the other phones', async () => {
    const { owner, member, profileId, recording } = await openFamily();
    owner.network.setOnline(false);
    await deleteProfile(owner.journal, profileId);
    await owner.restart();
    owner.network.setOnline(true);
    await syncInOrder(owner, member);

    expect(await getProfile(owner.journal, profileId)).toBeNull();
    expect(await getProfile(member.journal, profileId)).toBeNull();
    expect(await hashFile(member.journal, recording)).toBeNull();
  });

  test.each([
    ['an unsent change', (journal, profileId) => addTestWord(journal, profileId)],
    [
      'a draft',
      async (journal, profileId) => createDraft(journal, profileId, await addRecording(journal)),
    ],
  ])('a phone with %s keeps a stopped copy', async (_, addUnsentWork) => {
    const { owner, member, profileId, recording } = await openFamily();
    await addUnsentWork(member.journal, profileId);
    await deleteProfile(owner.journal, profileId);
    await syncInOrder(owner, member);

    expect(member.getProfileStatus(profileId).state).toBe('deleted');
    expect(await hashFile(member.journal, recording)).not.toBeNull();
  });
});
