import { getMediaPath } from '@/domain/media';
import { isAwaitingDownload } from '@/storage/mediaDownloads';
import { deleteProfile, updateProfile } from '@/storage/profiles';
import { getRejectionCode } from '@/storage/sync/conflicts';
import { mergeEditedWord } from '@/storage/wordEdits';

import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
} from '../../test/support/journal';
import {
  addPhoto,
  addRecording,
  connectOwnerPhone,
  hashFile,
  syncInOrder,
} from '../../test/sync/family';
import { dropRequest, interceptNext } from '../../test/sync/faults';
import { getSyncState, setUpSyncTests } from '../../test/sync/setUpSyncTests';
import { MEDIA_CONCURRENCY } from './transferMedia';

const QUOTA_BYTE_COUNT = 300_000;

const { openDevice, openOwner, openFamily } = setUpSyncTests({
  environment: { ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTE_COUNT) },
});

async function addRecordedWord({ journal }, profileId, byteCount?) {
  const audio = await addRecording(journal, byteCount);
  const wordId = await addTestWord(journal, profileId, { audio });
  return { wordId, file: { mediaId: audio.mediaId, kind: 'audio' } };
}

test('a word is pending until its file is stored too', async () => {
  const { owner, member, profileId } = await openFamily();
  const { wordId, file } = await addRecordedWord(owner, profileId);
  interceptNext(owner, 'PUT /media', dropRequest);
  await syncInOrder(owner, member);
  expect(await getSyncState(owner, wordId)).toBe('pending');
  expect(await isAwaitingDownload(member.journal, file.mediaId)).toBe(true);

  await syncInOrder(owner, member);

  expect(await getSyncState(owner, wordId)).toBe('synced');
  expect(await hashFile(member.journal, file)).toBe(await hashFile(owner.journal, file));
  expect(member.status.incomingFileCount).toBe(0);
});

test('a corrupted download never reaches the journal, and is fetched again', async () => {
  const { owner, member, profileId } = await openFamily();
  const { file } = await addRecordedWord(owner, profileId);
  interceptNext(member, 'GET /media', async (request, forward) => {
    const bytes = await (await forward(request)).arrayBuffer();
    return new Response(bytes.slice(1));
  });
  await syncInOrder(owner, member);
  expect(await hashFile(member.journal, file)).toBeNull();
  expect(await member.journal.cache.listFileNames('downloads')).toEqual([]);

  await member.sync.syncNow();

  expect(await hashFile(member.journal, file)).toBe(await hashFile(owner.journal, file));
});

test('transfers run concurrently, up to the bound', async () => {
  const { owner, profileId } = await openOwner();
  for (let index = 0; index < 20; index += 1) await addRecordedWord(owner, profileId);
  let activeCount = 0;
  let peakCount = 0;
  owner.network.interceptor = (request, forward) => {
    peakCount = Math.max(peakCount, ++activeCount);
    return forward(request).finally(() => (activeCount -= 1));
  };
  await owner.sync.syncNow();

  expect(peakCount).toBe(MEDIA_CONCURRENCY);
  expect(owner.status.waitingCount).toBe(0);
});

test('a file that keeps failing does not block the others', async () => {
  const { owner, profileId } = await openOwner();
  for (let index = 0; index < 20; index += 1) await addRecordedWord(owner, profileId);
  const { file } = await addRecordedWord(owner, profileId);
  owner.network.interceptor = (request, forward) =>
    request.url.includes(file.mediaId) ? dropRequest(request, forward) : forward(request);
  await owner.sync.syncNow();

  expect(owner.status).toMatchObject({ phase: 'unreachable', waitingCount: 1 });
});

test('a file that the server refuses stays on the phone with its reason', async () => {
  const { owner, profileId } = await openOwner();
  const audio = await addTestRecording(owner.journal, new TextEncoder().encode('not audio'));
  const wordId = await addTestWord(owner.journal, profileId, { audio });
  await owner.sync.syncNow();

  expect(await getRejectionCode(owner.journal, wordId)).toBe('unsupported_media_type');
  expect(await hashFile(owner.journal, { mediaId: audio.mediaId, kind: 'audio' })).not.toBeNull();
  expect(owner.status).toMatchObject({ phase: 'upToDate', rejectedCount: 1 });
});

test('a full account says so, and uploads once it is under its quota', async () => {
  const { owner, profileId: firstProfileId } = await openOwner();
  await addRecordedWord(owner, firstProfileId, QUOTA_BYTE_COUNT * 0.6);
  await owner.sync.syncNow();
  const profileId = await addTestProfile(owner.journal);
  const { wordId } = await addRecordedWord(owner, profileId, QUOTA_BYTE_COUNT * 0.6);
  await owner.sync.syncNow();
  expect(owner.status.phase).toBe('storageFull');

  await deleteProfile(owner.journal, firstProfileId);
  await owner.sync.syncNow();

  expect(await getSyncState(owner, wordId)).toBe('synced');
  expect(owner.status.phase).toBe('upToDate');
});

test('a full account does not block files that it already stores', async () => {
  const { owner, profileId, wordId: targetId } = await openOwner();
  const { wordId } = await addRecordedWord(owner, profileId);
  for (let index = 0; index < 50; index += 1) {
    await addTestVersion(owner.journal, wordId, { audio: await addRecording(owner.journal) });
  }
  await syncInOrder(owner, owner);

  await mergeEditedWord(owner.journal, { wordId, versionId: '', fields: {} }, targetId);
  await addRecordedWord(owner, profileId, QUOTA_BYTE_COUNT);
  await owner.sync.syncNow();

  expect(await getSyncState(owner, targetId)).toBe('synced');
});

test('a record whose file no phone holds does not stay pending', async () => {
  const { owner, profileId } = await openOwner();
  const { wordId, file } = await addRecordedWord(owner, profileId);
  await owner.journal.documents.deleteFile(getMediaPath(file));
  await owner.sync.syncNow();

  expect(await getSyncState(owner, wordId)).toBe('synced');
});

test('a replaced avatar is deleted on the other phones', async () => {
  const { owner, member, profileId } = await openFamily();
  const hashes = [];
  const avatars = [await addPhoto(owner.journal), await addPhoto(owner.journal)];
  for (const avatarMediaId of avatars) {
    await updateProfile(owner.journal, profileId, { avatarMediaId });
    await syncInOrder(owner, member);
  }
  for (const mediaId of avatars)
    hashes.push(await hashFile(member.journal, { mediaId, kind: 'photo' }));

  expect(hashes).toEqual([null, expect.any(String)]);
});

test('a download that ends after its profile was deleted leaves no file', async () => {
  const { owner, profileId } = await openOwner();
  const phone = await openDevice();
  interceptNext(phone, 'GET /media', async (request, forward) => {
    await deleteProfile(phone.journal, profileId);
    return forward(request);
  });
  await connectOwnerPhone(owner, phone);

  expect(await phone.journal.documents.listFileNames('media')).toEqual([]);
});
