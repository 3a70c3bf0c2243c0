import { getProfile } from '@/storage/profileQueries';

import { addTestProfile, addTestWord } from '../../test/support/journal';
import { addRecording, connectOwnerPhone, hashFile, syncInOrder } from '../../test/sync/family';
import { dropRequest } from '../../test/sync/faults';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner, openFamily } = setUpSyncTests();

async function isRecoverable(recoveryCode) {
  return (await openDevice()).sync.recover(recoveryCode).then(
    () => true,
    (error) => (error.code === 'invalid_recovery_code' ? false : Promise.reject(error)),
  );
}

/** An owner whose second phone has uploaded a profile that the first has not seen. */
async function openStaleOwner() {
  const { owner } = await openOwner();
  const phone = await openDevice();
  await connectOwnerPhone(owner, phone);
  const profileId = await addTestProfile(phone.journal);
  const audio = await addRecording(phone.journal);
  await addTestWord(phone.journal, profileId, { correctWord: 'apple', audio });
  await phone.sync.syncNow();
  const recording = { mediaId: audio.mediaId, kind: 'audio' };
  return { owner, phone, profileId, recording, recoveryCode: owner.status.recoveryCode };
}

describe('deleting cloud data', () => {
  test('first downloads the profiles, words and files that the phone lacks', async () => {
    const { owner, profileId, recording, recoveryCode } = await openStaleOwner();

    await owner.sync.deleteCloudData();

    expect(await listCorrectWords(owner, profileId)).toEqual(['apple']);
    expect(await hashFile(owner.journal, recording)).not.toBeNull();
    expect(await isRecoverable(recoveryCode)).toBe(false);
  });

  test.each(['/sync/pull', '/media'])('deletes nothing if %s fails', async (path) => {
    const { owner, recoveryCode } = await openStaleOwner();
    owner.network.interceptor = (request, forward) =>
      request.url.includes(path) ? dropRequest(request, forward) : forward(request);

    await expect(owner.sync.deleteCloudData()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await isRecoverable(recoveryCode)).toBe(true);
  });

  test('uploads no file', async () => {
    const { owner, profileId } = await openOwner();
    await addTestWord(owner.journal, profileId, { audio: await addRecording(owner.journal) });
    owner.network.requests.length = 0;

    await owner.sync.deleteCloudData();

    expect(owner.network.requests.filter((route) => route.startsWith('PUT /media'))).toEqual([]);
  });

  test('stops at a lapse that the phone did not know of, and works when repeated', async () => {
    const { owner, phone, recoveryCode } = await openStaleOwner();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();

    await expect(phone.sync.deleteCloudData()).rejects.toMatchObject({
      code: 'subscription_lapsed',
    });
    await phone.sync.deleteCloudData();

    expect(await isRecoverable(recoveryCode)).toBe(false);
  });
});

describe('recovering another account', () => {
  async function switchAccount(phone) {
    const previousCode = phone.status.recoveryCode;
    const { owner } = await openOwner();
    await connectOwnerPhone(owner, phone);
    return { owner, previousCode };
  }

  test('deletes the account that only this phone used, and its profile can move', async () => {
    const { owner: phone, profileId, recording } = await openOwner();

    const { owner, previousCode } = await switchAccount(phone);
    await phone.sync.setProfileConsent(profileId, true);
    await syncInOrder(phone, owner);

    expect(await isRecoverable(previousCode)).toBe(false);
    expect(await listCorrectWords(owner, profileId)).toEqual(['spaghetti']);
    expect(await hashFile(owner.journal, recording)).not.toBeNull();
  });

  test('first downloads what a disconnected phone left there', async () => {
    const { owner, phone, recording } = await openStaleOwner();
    const { id } = (await phone.sync.listPhones()).find(({ isCurrent }) => isCurrent);
    await phone.sync.disconnectPhone(id);

    await switchAccount(owner);

    expect(await hashFile(owner.journal, recording)).not.toBeNull();
  });

  test('keeps an account that another phone uses', async () => {
    const { owner, phone } = await openStaleOwner();

    await switchAccount(owner);
    await phone.sync.syncNow();

    expect(phone.status.phase).toBe('upToDate');
  });

  test('keeps an account that has a member', async () => {
    const { owner, member, profileId } = await openFamily();

    await switchAccount(owner);
    await member.sync.syncNow();

    expect(await getProfile(member.journal, profileId)).toMatchObject({ isReadOnly: false });
  });

  test('keeps a lapsed account, whose content cannot be downloaded', async () => {
    const { owner } = await openOwner();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();

    expect(await isRecoverable((await switchAccount(owner)).previousCode)).toBe(true);
  });

  test("keeps the account after a wrong code, and after the account's own code", async () => {
    const { owner } = await openOwner();
    const { recoveryCode } = owner.status;

    await expect(owner.sync.recover('A'.repeat(24))).rejects.toThrow();
    await owner.sync.recover(recoveryCode);

    expect(await isRecoverable(recoveryCode)).toBe(true);
  });
});
