import { createDraft, listDrafts } from '@/storage/drafts';
import { listHistory } from '@/storage/history';
import { getProfile } from '@/storage/profileQueries';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestProfile, addTestWord } from '../../test/support/journal';
import {
  addRecording,
  connectOwnerPhone,
  hashFile,
  readContent,
  syncInOrder,
} from '../../test/sync/family';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner, openFamily } = setUpSyncTests();

/** A new phone with the old one's backup, which has the journal but not the keychain. */
async function restorePhoneBackup(oldPhone) {
  await oldPhone.close();
  const { openDatabase, documents } = oldPhone.services;
  const phone = await openDevice({ openDatabase, documents });
  phone.subscriptions.setState(oldPhone.subscriptions.getState());
  await phone.sync.syncNow();
  return phone;
}

describe('recovery', () => {
  test('an empty phone gets the whole journal back, with its files and authorship', async () => {
    const { owner, wordId, recording } = await openOwner();
    const phone = await openDevice();

    expect(await phone.sync.recover(owner.status.recoveryCode)).toEqual({
      profileCount: 1,
      isLapsed: false,
    });
    await phone.sync.syncNow();

    expect(await readContent(phone)).toEqual(await readContent(owner));
    expect(await hashFile(phone.journal, recording)).toBe(await hashFile(owner.journal, recording));
    expect(await listHistory(phone.journal, wordId)).toMatchObject([{ isOwn: true }]);
  });

  test("an empty phone gets the owner's name back", async () => {
    const { owner, profileId } = await openOwner();
    await owner.journal.preferences.update({ authorName: 'Mama' });
    await addTestWord(owner.journal, profileId, { correctWord: 'apple' });
    await owner.sync.syncNow();
    const phone = await openDevice();
    await phone.journal.preferences.update({ authorName: '' });

    await connectOwnerPhone(owner, phone);

    expect(phone.journal.preferences.getState().authorName).toBe('Mama');
  });

  test('a new phone with a restored purchase and no journal creates no account', async () => {
    const phone = await openDevice();
    phone.verifySubscription('active');
    await phone.sync.syncNow();

    expect(phone.network.requests).toEqual([]);
  });

  test('the code is shown until acknowledged, also after a restart', async () => {
    const { owner } = await openOwner();
    await owner.restart();
    await owner.sync.syncNow();
    expect(owner.status.recoveryCode).toEqual(expect.any(String));

    await owner.sync.acknowledgeRecoveryCode();

    expect(owner.status.recoveryCode).toBeNull();
  });

  test('a replaced code stops working, and the new one works', async () => {
    const { owner } = await openOwner();
    const oldCode = owner.status.recoveryCode;
    await owner.sync.replaceRecoveryCode();
    const phone = await openDevice();

    await expect(phone.sync.recover(oldCode)).rejects.toMatchObject({
      code: 'invalid_recovery_code',
    });
    expect(await phone.sync.recover(owner.status.recoveryCode)).toMatchObject({ profileCount: 1 });
  });

  test('a local profile uploads only with consent', async () => {
    const { owner } = await openOwner();
    const phone = await openDevice();
    const profileId = await addTestProfile(phone.journal, { name: 'Otto' });
    await connectOwnerPhone(owner, phone);
    expect(phone.getProfileStatus(profileId).state).toBe('awaitingConsent');
    await phone.sync.setProfileConsent(profileId, false);
    await syncInOrder(phone, owner);
    expect(await getProfile(owner.journal, profileId)).toBeNull();

    await phone.sync.setProfileConsent(profileId, true);
    await syncInOrder(phone, owner);

    expect(await getProfile(owner.journal, profileId)).toMatchObject({ name: 'Otto' });
  });

  test("a profile created on one phone appears on the owner's other running phone", async () => {
    const { owner } = await openOwner();
    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    owner.sync.start();
    phone.sync.start();
    const profileId = await addTestProfile(phone.journal, { color: 'pink' });

    await owner.waitUntil(
      async () => (await getProfile(owner.journal, profileId))?.color === 'pink',
    );

    expect(owner.getProfileStatus(profileId).state).toBe('active');
  });

  test('a disconnected phone keeps its journal and outbox until the code reconnects it', async () => {
    const { owner, profileId } = await openOwner();
    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    const otherPhone = (await owner.sync.listPhones()).find(({ isCurrent }) => !isCurrent);
    await owner.sync.disconnectPhone(otherPhone.id);
    await addTestWord(phone.journal, profileId, { correctWord: 'apple' });
    await phone.sync.syncNow();
    expect(phone.status).toMatchObject({ phase: 'disconnected', waitingCount: 1 });

    await connectOwnerPhone(owner, phone);
    await owner.sync.syncNow();

    expect(await listCorrectWords(owner, profileId)).toEqual(['apple', 'spaghetti']);
  });
});

describe('a database without its token', () => {
  test('is disconnected, and makes no request', async () => {
    const phone = await restorePhoneBackup((await openOwner()).owner);

    expect(phone.status.phase).toBe('disconnected');
    expect(phone.network.requests).toEqual([]);
  });

  test("makes a member's copy read-only", async () => {
    const { member, profileId } = await openFamily();
    const phone = await restorePhoneBackup(member);

    expect(phone.getProfileStatus(profileId).state).toBe('disconnected');
    expect(await getProfile(phone.journal, profileId)).toMatchObject({ isReadOnly: true });
  });

  async function causeIdConflict() {
    const family = await openOwner();
    const { recoveryCode } = family.owner.status;
    const phone = await restorePhoneBackup(family.owner);
    await phone.sync.turnOn();
    await addTestWord(phone.journal, family.profileId, { correctWord: 'apple' });
    await phone.sync.syncNow();
    expect(phone.getProfileStatus(family.profileId).state).toBe('idConflict');
    return { ...family, phone, recoveryCode };
  }

  test('after an id conflict, the recovery code and consent merge both copies', async () => {
    const { phone, profileId, recoveryCode } = await causeIdConflict();
    await phone.sync.recover(recoveryCode);
    await phone.sync.setProfileConsent(profileId, true);
    await phone.sync.syncNow();

    const newPhone = await openDevice();
    await newPhone.sync.recover(recoveryCode);
    await newPhone.sync.syncNow();
    expect(await listCorrectWords(newPhone, profileId)).toEqual(['apple', 'spaghetti']);
  });

  test('after an id conflict, a new id syncs the words and keeps the drafts', async () => {
    const { phone, profileId, recording } = await causeIdConflict();
    await createDraft(phone.journal, profileId, await addRecording(phone.journal));
    const newId = await phone.sync.syncUnderNewId(profileId);
    await phone.sync.syncNow();

    const newPhone = await openDevice();
    await connectOwnerPhone(phone, newPhone);
    expect(await listCorrectWords(newPhone, newId)).toEqual(['apple', 'spaghetti']);
    expect(await hashFile(newPhone.journal, recording)).not.toBeNull();
    expect(await listDrafts(phone.journal, newId)).toHaveLength(1);
  });
});

describe('a token without its database', () => {
  async function reinstallApp() {
    const { owner, profileId } = await openOwner();
    return {
      owner,
      profileId,
      phone: await openDevice({ secureStore: owner.services.secureStore }),
    };
  }

  test('is not used without a subscription', async () => {
    const { phone } = await reinstallApp();
    await phone.sync.syncNow();

    expect(phone.status.phase).toBe('notSubscribed');
    expect(phone.network.requests).toEqual([]);
  });

  test('brings the journal back once the subscription is restored', async () => {
    const { phone, profileId } = await reinstallApp();
    phone.verifySubscription('active');
    await phone.sync.syncNow();

    expect(await listCorrectWords(phone, profileId)).toEqual(['spaghetti']);
  });

  test('is replaced by a new account when it was revoked', async () => {
    const { owner, phone } = await reinstallApp();
    await owner.sync.disconnectPhone((await owner.sync.listPhones())[0].id);
    const wordId = await addTestWord(phone.journal, await addTestProfile(phone.journal));
    phone.verifySubscription('active');
    await phone.sync.syncNow();

    expect(await getWordDetails(phone.journal, wordId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('deleting cloud data', () => {
  test('keeps every local copy, and nothing uploads afterwards', async () => {
    const { owner, member, profileId, wordId } = await openFamily();
    await owner.sync.deleteCloudData();
    await owner.restart();
    owner.network.requests.length = 0;
    await addTestWord(owner.journal, profileId);
    await syncInOrder(owner, member);

    expect(owner.status.phase).toBe('turnedOff');
    expect(owner.network.requests).toEqual([]);
    expect(await getWordDetails(owner.journal, wordId)).toMatchObject({ syncState: 'local' });
    expect(await getProfile(member.journal, profileId)).toMatchObject({
      isReadOnly: true,
      wordCount: 1,
    });
  });

  test("turning sync on again uploads everything, still as the owner's", async () => {
    const { owner: firstPhone, wordId, recording } = await openOwner();
    const owner = await openDevice();
    await connectOwnerPhone(firstPhone, owner);
    owner.verifySubscription('active');
    await owner.sync.deleteCloudData();
    await owner.sync.turnOn();
    await owner.sync.syncNow();

    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    expect(await listHistory(phone.journal, wordId)).toMatchObject([{ isOwn: true }]);
    expect(await hashFile(phone.journal, recording)).not.toBeNull();
  });
});
