import { DAY_MS } from '@/domain/calendarDate';
import { getMediaPath } from '@/domain/media';
import { deleteVersion, deleteWord } from '@/storage/deletion';
import { deleteProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { getWordDetails } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { dumpJournal, exportBytes, importBytes } from '../../../test/support/archives';
import {
  addTestProfile,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { createTestStorageServices } from '../../../test/support/storageServices';
import {
  addPhoto,
  addRecording,
  connectOwnerPhone,
  readContent,
  syncInOrder,
} from '../../../test/sync/family';
import { listCorrectWords, setUpSyncTests } from '../../../test/sync/setUpSyncTests';
import type { TestDevice } from '../../../test/sync/TestDevice';

const { openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

async function expectSameJournal(first: TestDevice, second: TestDevice) {
  expect(await readContent(second)).toEqual(await readContent(first));
  expect((await dumpJournal(second.journal)).fileHashes).toEqual(
    (await dumpJournal(first.journal)).fileHashes,
  );
}

test('imported words, edits and files reach the family', async () => {
  const { owner, member, profileId, wordId } = await openFamily();
  const offlineJournal = await openTestJournal({
    ...createTestStorageServices(),
    clock: owner.journal.clock,
  });
  await importBytes(offlineJournal, await exportBytes(owner.journal, profileId));
  await updateWord(offlineJournal, wordId, {
    correctWord: 'pasta',
    photoMediaId: await addPhoto(offlineJournal),
  });
  const input = { correctWord: 'dog', audio: await addRecording(offlineJournal) };
  const newWord = await getWordDetails(
    offlineJournal,
    await addTestWord(offlineJournal, profileId, input),
  );
  await updateVersion(offlineJournal, newWord!.currentVersion.id, {
    audio: await addRecording(offlineJournal),
  });

  await importBytes(owner.journal, await exportBytes(offlineJournal, profileId));
  await syncInOrder(owner, member, owner);

  expect(await listCorrectWords(member, profileId)).toEqual(['dog', 'pasta']);
  await expectSameJournal(owner, member);
});

test('a purged word comes back once, even when two phones import it', async () => {
  const { owner, member, profileId, wordId } = await openFamily();
  const archive = await exportBytes(owner.journal, profileId);
  await deleteWord(owner.journal, wordId);
  await purgeDeletedItem(owner.journal, { entity: 'word', id: wordId });
  await syncInOrder(owner, member);

  await importBytes(owner.journal, archive);
  await importBytes(member.journal, archive);
  await syncInOrder(owner, member, owner);

  expect(await listCorrectWords(member, profileId)).toEqual(['spaghetti']);
  await expectSameJournal(owner, member);
});

test('a deleted profile syncs again after its archive is imported', async () => {
  const { owner, profileId } = await openOwner();
  const archive = await exportBytes(owner.journal, profileId);
  await deleteProfile(owner.journal, profileId);
  await owner.sync.syncNow();

  await importBytes(owner.journal, archive);
  await owner.sync.syncNow();

  const phone = await openDevice();
  await connectOwnerPhone(owner, phone);
  await expectSameJournal(owner, phone);
});

test('sync keeps a restored profile that was deleted from the server', async () => {
  const { owner, profileId } = await openOwner();
  const archive = await exportBytes(owner.journal, profileId);
  await deleteProfile(owner.journal, profileId);
  await owner.sync.syncNow();
  const phone = await openDevice();

  await importBytes(phone.journal, archive);
  await connectOwnerPhone(owner, phone);
  await phone.sync.setProfileConsent(profileId, true);
  await syncInOrder(phone, phone);

  expect(await listCorrectWords(phone, profileId)).toEqual(['spaghetti']);
});

test('recovery brings a phone that restored an older archive up to date', async () => {
  const { owner, profileId, wordId } = await openOwner();
  const phone = await openDevice();
  await importBytes(phone.journal, await exportBytes(owner.journal, profileId));
  await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
  await owner.sync.syncNow();

  await connectOwnerPhone(owner, phone);
  await phone.sync.setProfileConsent(profileId, true);
  await syncInOrder(phone, owner, phone);

  expect(await listCorrectWords(phone, profileId)).toEqual(['pasta']);
  await expectSameJournal(owner, phone);
});

describe('recovery on a phone that has edited an imported archive', () => {
  async function openPhonesWithConcurrentEdits() {
    const { owner, profileId, wordId } = await openOwner();
    const phone = await openDevice();
    await importBytes(phone.journal, await exportBytes(owner.journal, profileId));
    async function mergePhones() {
      await owner.sync.syncNow();
      await connectOwnerPhone(owner, phone);
      await phone.sync.setProfileConsent(profileId, true);
      await syncInOrder(phone, owner, phone);
    }
    const { currentVersion } = (await getWordDetails(owner.journal, wordId))!;
    return { owner, phone, wordId, versionId: currentVersion.id, mergePhones };
  }

  test('keeps the edits that both phones made to different fields', async () => {
    const { owner, phone, wordId, versionId, mergePhones } = await openPhonesWithConcurrentEdits();
    const audio = await addRecording(owner.journal);
    await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
    await updateWord(phone.journal, wordId, { meaning: 'dinner' });
    await updateVersion(phone.journal, versionId, { childForm: 'basketti' });
    await updateVersion(owner.journal, versionId, { audio });

    await mergePhones();

    expect(await getWordDetails(phone.journal, wordId)).toMatchObject({
      correctWord: 'pasta',
      meaning: 'dinner',
      currentVersion: { childForm: 'basketti', audio },
      syncState: 'synced',
    });
    await expectSameJournal(owner, phone);
  });

  test('sends its deletions', async () => {
    const { owner, phone, wordId, versionId, mergePhones } = await openPhonesWithConcurrentEdits();
    const id = await addTestVersion(phone.journal, wordId);
    await deleteVersion(phone.journal, versionId);

    await mergePhones();

    expect(await getWordDetails(owner.journal, wordId)).toMatchObject({ versions: [{ id }] });
  });

  test('does not bring back a purged word for an edit', async () => {
    const { owner, phone, wordId, mergePhones } = await openPhonesWithConcurrentEdits();
    await deleteWord(owner.journal, wordId);
    await purgeDeletedItem(owner.journal, { entity: 'word', id: wordId });
    await updateWord(phone.journal, wordId, { meaning: 'dinner' });

    await mergePhones();

    expect((await readContent(phone)).words).toEqual([]);
    expect(phone.status.waitingCount).toBe(0);
  });
});

test('copies that diverged before either synced keep the latest edit of each field', async () => {
  const [owner, phone] = [await openDevice(), await openDevice()];
  const profileId = await addTestProfile(owner.journal);
  const wordId = await addTestWord(owner.journal, profileId);
  const versionId = (await getWordDetails(owner.journal, wordId))!.currentVersion.id;
  await importBytes(phone.journal, await exportBytes(owner.journal, profileId));
  const audio = await addRecording(phone.journal);
  await updateWord(phone.journal, wordId, { correctWord: 'noodle', meaning: 'dinner' });
  await updateVersion(phone.journal, versionId, { audio });
  await advanceClocks(1000);
  await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
  await updateVersion(owner.journal, versionId, { childForm: 'basketti' });

  owner.verifySubscription('active');
  await owner.sync.syncNow();
  await connectOwnerPhone(owner, phone);
  await phone.sync.setProfileConsent(profileId, true);
  await syncInOrder(phone, owner);

  expect(await getWordDetails(owner.journal, wordId)).toMatchObject({
    correctWord: 'pasta',
    meaning: 'dinner',
    currentVersion: { childForm: 'basketti', audio },
  });
  await expectSameJournal(owner, phone);
});

test('a file that only an archive still has reaches the family', async () => {
  const { owner, member, profileId } = await openFamily();
  const audio = await addRecording(owner.journal);
  await addTestWord(owner.journal, profileId, { correctWord: 'dog', audio });
  const archive = await exportBytes(owner.journal, profileId);
  // The record reaches the server, and its file never does.
  await owner.journal.documents.deleteFile(getMediaPath({ mediaId: audio.mediaId, kind: 'audio' }));
  await owner.sync.syncNow();
  const phone = await openDevice();
  await connectOwnerPhone(owner, phone);

  await importBytes(phone.journal, archive);
  await syncInOrder(phone, member);

  expect(phone.status.incomingFileCount).toBe(0);
  await expectSameJournal(phone, member);
});

test('an archive from a phone whose clock was ahead undoes no later edit', async () => {
  let clockOffsetMs = 0;
  const clock = { getTime: () => Date.now() + clockOffsetMs };
  const { owner, member, profileId, wordId } = await openFamily({ clock });
  clockOffsetMs = DAY_MS;
  await updateWord(member.journal, wordId, { meaning: 'lunch' });
  const archive = await exportBytes(member.journal, profileId);
  await syncInOrder(member, owner);
  await updateWord(owner.journal, wordId, { meaning: 'dinner' });

  await importBytes(owner.journal, archive);

  expect(await getWordDetails(owner.journal, wordId)).toMatchObject({ meaning: 'dinner' });
});

test('a member’s copy uploads to their own account without a conflict', async () => {
  const { member, profileId } = await openFamily();
  const phone = await openDevice();

  const copy = await importBytes(phone.journal, await exportBytes(member.journal, profileId));
  phone.verifySubscription('active');
  await phone.sync.syncNow();

  const { words } = await readContent(phone);
  expect(copy.profileId).not.toBe(profileId);
  expect(await getWordDetails(phone.journal, words[0]!.id)).toMatchObject({ syncState: 'synced' });
});
