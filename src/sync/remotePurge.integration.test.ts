import { DAY_MS } from '@/domain/calendarDate';
import { deleteVersion, deleteWord } from '@/storage/deletion';
import { purgeDeletedItem } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { getWordDetails } from '@/storage/wordQueries';

import { exportBytes, importBytes } from '../../test/support/archives';
import { addTestVersion } from '../../test/support/journal';
import {
  addRecording,
  connectOwnerPhone,
  hashFile,
  readContent,
  syncInOrder,
} from '../../test/sync/family';
import { setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { getServer, openDevice, openOwner, advanceClocks } = setUpSyncTests();

async function replaceRecording({ journal }, wordId) {
  const audio = await addRecording(journal);
  await updateVersion(journal, (await getWordDetails(journal, wordId)).currentVersion.id, {
    audio,
  });
  return audio;
}

async function purgeWord(device, wordId) {
  await deleteWord(device.journal, wordId);
  await purgeDeletedItem(device.journal, { entity: 'word', id: wordId });
  await device.sync.syncNow();
}

async function openImportedCopy(owner, profileId) {
  const phone = await openDevice();
  await importBytes(phone.journal, await exportBytes(owner.journal, profileId));
  return phone;
}

async function mergeCopy(owner, phone, profileId) {
  await connectOwnerPhone(owner, phone);
  await phone.sync.setProfileConsent(profileId, true);
  await syncInOrder(phone, owner, phone);
}

async function expectLiveRecording(device, audio) {
  const { words } = await readContent(device);
  expect(words).toHaveLength(1);
  expect((await getWordDetails(device.journal, words[0].id)).versions).toContainEqual(
    expect.objectContaining({ audio }),
  );
  expect(await hashFile(device.journal, { mediaId: audio.mediaId, kind: 'audio' })).not.toBeNull();
}

describe('a recording that the server never saw', () => {
  test("survives its word's purge when an imported copy is merged", async () => {
    const { owner, profileId, wordId } = await openOwner();
    const phone = await openImportedCopy(owner, profileId);
    await purgeWord(owner, wordId);
    const audio = await replaceRecording(phone, wordId);

    await mergeCopy(owner, phone, profileId);

    await expectLiveRecording(owner, audio);
    expect(await readContent(phone)).toEqual(await readContent(owner));
  });

  test("survives its version's purge, and restores the deleted word", async () => {
    const { owner, profileId, wordId } = await openOwner();
    const phone = await openImportedCopy(owner, profileId);
    const { id } = (await getWordDetails(owner.journal, wordId)).currentVersion;
    await addTestVersion(owner.journal, wordId);
    await deleteVersion(owner.journal, id);
    await purgeDeletedItem(owner.journal, { entity: 'version', id });
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();
    const audio = await replaceRecording(phone, wordId);

    await mergeCopy(owner, phone, profileId);

    await expectLiveRecording(owner, audio);
    expect(await readContent(phone)).toEqual(await readContent(owner));
  });

  test('survives when a restored server purges the word before the phone returns', async () => {
    const { owner, wordId } = await openOwner();
    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();
    await getServer().createDump();
    const audio = await replaceRecording(phone, wordId);
    await phone.sync.syncNow();

    await getServer().restoreDump();
    await getServer().rotateEpoch();
    await advanceClocks(40 * DAY_MS);
    await syncInOrder(phone, owner);

    await expectLiveRecording(owner, audio);
  });

  test('survives a tombstone that another phone holds from a deleted account', async () => {
    const { owner, profileId, wordId } = await openOwner();
    const phone = await openImportedCopy(owner, profileId);
    await purgeWord(owner, wordId);
    await owner.sync.deleteCloudData();
    const audio = await replaceRecording(phone, wordId);
    phone.verifySubscription('active');
    await phone.sync.syncNow();

    await mergeCopy(phone, owner, profileId);

    await expectLiveRecording(phone, audio);
  });
});

test.each([
  ['one page', 0],
  ['several pages', 1],
])('a replaced recording that the server has purged stays purged, in %s', async (_, pageSize) => {
  const { owner, profileId, wordId } = await openOwner();
  await replaceRecording(owner, wordId);
  await owner.sync.syncNow();
  const phone = await openImportedCopy(owner, profileId);
  await purgeWord(owner, wordId);
  phone.network.interceptor = (request, forward) => {
    const isPaged = pageSize > 0 && request.url.includes('/sync/pull');
    return forward(isPaged ? new Request(`${request.url}&limit=${pageSize}`, request) : request);
  };

  await mergeCopy(owner, phone, profileId);

  expect((await readContent(phone)).words).toEqual([]);
  expect(phone.status.waitingCount).toBe(0);
});
