import { deleteVersion, deleteWord } from '@/storage/deletion';
import { listHistory } from '@/storage/history';
import { deleteProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { getWordDetails } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { addTestProfile, addTestVersion, addTestWord } from '../../test/support/journal';
import {
  addRecording,
  connectOwnerPhone,
  hashFile,
  inviteMember,
  readContent,
  syncInOrder,
} from '../../test/sync/family';
import { dropRequest, interceptNext } from '../../test/sync/faults';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { getServer, openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

async function restoreServer() {
  await getServer().restoreDump();
  await getServer().rotateEpoch();
}

/** Returns a new phone of the owner, which shows what the server holds. */
async function openRecoveredPhone(owner) {
  const phone = await openDevice();
  await connectOwnerPhone(owner, phone);
  return phone;
}

test("the owner's phone returns what the dump lacks, with its authors and files", async () => {
  const { owner, member, profileId, wordId } = await openFamily();
  await getServer().createDump();
  const audio = await addRecording(member.journal);
  await addTestVersion(member.journal, wordId, { audio });
  await updateWord(owner.journal, wordId, { meaning: 'dinner' });
  await addTestWord(owner.journal, profileId, { correctWord: 'apple' });
  await syncInOrder(member, owner);
  const expected = await readContent(owner);

  await restoreServer();
  await owner.sync.syncNow();

  const recoveredPhone = await openRecoveredPhone(owner);
  const content = await readContent(recoveredPhone);
  expect(content.versions).toHaveLength(expected.versions.length);
  expect(content.historyEvents).toEqual(expected.historyEvents);
  expect(content).toEqual(await readContent(owner));
  expect(await getWordDetails(recoveredPhone.journal, wordId)).toMatchObject({ meaning: 'dinner' });
  expect(await listHistory(recoveredPhone.journal, wordId)).toContainEqual(
    expect.objectContaining({ authorName: 'Grandma', isOwn: false }),
  );
  expect(
    await hashFile(recoveredPhone.journal, { mediaId: audio.mediaId, kind: 'audio' }),
  ).not.toBeNull();
});

test('a profile that is newer than the dump is uploaded again', async () => {
  const { owner } = await openOwner();
  await getServer().createDump();
  const profileId = await addTestProfile(owner.journal);
  await addTestWord(owner.journal, profileId, { correctWord: 'apple' });
  await owner.sync.syncNow();

  await restoreServer();
  await owner.sync.syncNow();

  expect(await listCorrectWords(await openRecoveredPhone(owner), profileId)).toEqual(['apple']);
});

test('words that were deleted or purged after the dump stay so', async () => {
  const { owner, profileId, wordId } = await openOwner();
  const deletedId = await addTestWord(owner.journal, profileId);
  await owner.sync.syncNow();
  await getServer().createDump();
  await deleteWord(owner.journal, deletedId);
  await deleteWord(owner.journal, wordId);
  await purgeDeletedItem(owner.journal, { entity: 'word', id: wordId });
  await owner.sync.syncNow();

  await restoreServer();
  await owner.sync.syncNow();

  const { words } = await readContent(await openRecoveredPhone(owner));
  expect(words).toMatchObject([{ id: deletedId, deletedAt: expect.any(Number) }]);
});

test("the dump's only version stays deleted when a later one has replaced it", async () => {
  const { owner, wordId } = await openOwner();
  const { currentVersion } = await getWordDetails(owner.journal, wordId);
  await getServer().createDump();
  const versionId = await addTestVersion(owner.journal, wordId);
  await deleteVersion(owner.journal, currentVersion.id);
  await owner.sync.syncNow();

  await restoreServer();
  await owner.sync.syncNow();

  expect((await getWordDetails(owner.journal, wordId)).versions).toMatchObject([{ id: versionId }]);
});

test('a profile that was deleted after the dump stays deleted', async () => {
  const { owner, profileId } = await openOwner();
  await getServer().createDump();
  await deleteProfile(owner.journal, profileId);
  await owner.sync.syncNow();

  await restoreServer();
  await owner.sync.syncNow();

  expect(owner.status.profiles).toEqual([]);
  expect((await openRecoveredPhone(owner)).status.profiles).toEqual([]);
});

test("a stale phone's pending edit does not undo another phone's edit of another field", async () => {
  const { owner, wordId } = await openOwner();
  const stalePhone = await openRecoveredPhone(owner);
  await getServer().createDump();
  await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
  await owner.sync.syncNow();
  await advanceClocks(1000);
  await updateWord(stalePhone.journal, wordId, { meaning: 'dinner' });

  await restoreServer();
  await syncInOrder(owner, stalePhone, owner);

  expect(await getWordDetails(owner.journal, wordId)).toMatchObject({
    correctWord: 'pasta',
    meaning: 'dinner',
  });
});

test('an edit that was sent but never pulled back survives, next to a pending one', async () => {
  const { owner, wordId } = await openOwner();
  await getServer().createDump();
  await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
  interceptNext(owner, 'GET /sync/pull', dropRequest);
  await owner.sync.syncNow();
  await owner.restart();
  await updateWord(owner.journal, wordId, { meaning: 'dinner' });

  await restoreServer();
  await owner.sync.syncNow();

  expect(await getWordDetails(owner.journal, wordId)).toMatchObject({
    correctWord: 'pasta',
    meaning: 'dinner',
  });
});

test('a member needs a new invite, and then returns what only they hold', async () => {
  const { owner, member, profileId } = await openFamily();
  await getServer().createDump();
  await addTestWord(member.journal, profileId, { correctWord: 'apple' });
  await member.sync.syncNow();

  await restoreServer();
  await syncInOrder(member, owner);
  expect(member.getProfileStatus(profileId).state).toBe('disconnected');
  await inviteMember(owner, member, profileId);

  expect(await listCorrectWords(owner, profileId)).toEqual(['apple', 'spaghetti']);
});

test('a dump from a lapse does not stop a phone that has renewed since', async () => {
  const { owner } = await openOwner();
  owner.verifySubscription('ended');
  await owner.sync.syncNow();
  await getServer().createDump();
  owner.verifySubscription('active');
  await owner.sync.syncNow();

  await restoreServer();
  await owner.sync.syncNow();

  expect(owner.status.phase).toBe('upToDate');
});

test('the owner is asked to review the phones until they have', async () => {
  const { owner } = await openOwner();
  await getServer().createDump();
  await restoreServer();
  await owner.sync.syncNow();
  expect(owner.status.isPhoneReviewNeeded).toBe(true);

  await owner.sync.acknowledgePhoneReview();

  expect(owner.status.isPhoneReviewNeeded).toBe(false);
});
