import { DAY_MS } from '@/domain/calendarDate';
import { getProfile } from '@/storage/profileQueries';
import { deleteProfile } from '@/storage/profiles';

import { addTestWord } from '../../test/support/journal';
import { connectOwnerPhone, readContent, syncInOrder } from '../../test/sync/family';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

describe('lapse and renewal', () => {
  test('a lapse stops sync at once: the owner keeps everything and members read', async () => {
    const { owner, member, profileId } = await openFamily();
    owner.verifySubscription('ended');
    await syncInOrder(owner, member);

    expect(owner.status.phase).toBe('lapsed');
    expect(await getProfile(owner.journal, profileId)).toMatchObject({
      isReadOnly: false,
      wordCount: 1,
    });
    expect(await getProfile(member.journal, profileId)).toMatchObject({
      isReadOnly: true,
      wordCount: 1,
    });
  });

  test('renewal resumes sync with everything queued', async () => {
    const { owner, member, profileId } = await openFamily();
    await addTestWord(member.journal, profileId, { correctWord: 'banana' });
    owner.verifySubscription('ended');
    await syncInOrder(owner, member);
    await addTestWord(owner.journal, profileId, { correctWord: 'apple' });

    owner.verifySubscription('active');
    await syncInOrder(owner, member, owner);

    expect(await listCorrectWords(owner, profileId)).toEqual(['apple', 'banana', 'spaghetti']);
    expect(await readContent(member)).toEqual(await readContent(owner));
    expect(member.getProfileStatus(profileId).state).toBe('active');
  });

  test('a lapse is reported once, and then the phone is silent, also after a restart', async () => {
    const { owner, profileId } = await openOwner();
    owner.network.requests.length = 0;
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await owner.restart();
    owner.sync.start();
    owner.verifySubscription('ended');
    await addTestWord(owner.journal, profileId);
    await owner.sync.syncNow();

    expect(owner.network).toMatchObject({ requests: ['PUT /subscription'], openSocketCount: 0 });
  });

  test('a subscription that cannot be verified pauses this phone and reports nothing', async () => {
    const { owner, member, profileId } = await openFamily();
    owner.network.requests.length = 0;
    owner.subscriptions.setState({ subscriptionStatus: 'unverified' });
    await syncInOrder(owner, member);

    expect(owner.status.phase).toBe('lapsed');
    expect(owner.network.requests).toEqual([]);
    expect(member.getProfileStatus(profileId).state).toBe('active');
  });

  test('a renewal reported after the grace period resumes a member', async () => {
    const { owner, member, profileId } = await openFamily();
    await advanceClocks(373 * DAY_MS);
    await member.sync.syncNow();
    expect(member.getProfileStatus(profileId).state).toBe('lapsed');

    owner.verifySubscription('active');
    await syncInOrder(owner, member);

    expect(member.getProfileStatus(profileId).state).toBe('active');
  });

  test("a recovered phone follows the other phone's subscription", async () => {
    const { owner } = await openOwner();
    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    const phases = [];
    for (const subscriptionStatus of ['ended', 'active']) {
      owner.verifySubscription(subscriptionStatus);
      await syncInOrder(owner, phone);
      phases.push(phone.status.phase);
    }

    expect(phases).toEqual(['lapsed', 'upToDate']);
  });

  test("an old, ended purchase on a recovered phone does not end the account's", async () => {
    const { owner } = await openOwner();
    const phone = await openDevice();
    phone.verifySubscription('ended');
    await connectOwnerPhone(owner, phone);

    expect(phone.status.phase).toBe('upToDate');
    expect(phone.network.requests).not.toContain('PUT /subscription');
  });

  test('a profile can be deleted from the server during a lapse', async () => {
    const { owner, profileId } = await openOwner();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await deleteProfile(owner.journal, profileId);
    await owner.sync.syncNow();

    expect(await (await openDevice()).sync.recover(owner.status.recoveryCode)).toMatchObject({
      profileCount: 0,
    });
  });
});
