import { deleteWord } from '@/storage/deletion';
import { deleteProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { getWordDetails } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { dumpJournal, exportBytes, importBytes } from '../../../test/support/archives';
import { addTestWord, openTestJournal } from '../../../test/support/journal';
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

const { openDevice, openOwner, openFamily } = setUpSyncTests();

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
