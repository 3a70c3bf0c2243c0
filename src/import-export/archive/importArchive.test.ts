import { getMediaPath } from '@/domain/media';
import { deleteVersion, deleteWord } from '@/storage/deletion';
import { createDraft, listDrafts } from '@/storage/drafts';
import type { Journal } from '@/storage/Journal';
import { cleanUpOrphanFiles } from '@/storage/orphanFiles';
import { getProfile, listProfiles } from '@/storage/profileQueries';
import { deleteProfile, updateProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { mediaTransfers, outbox, profiles, syncedProfiles } from '@/storage/schema';
import { updateVersion } from '@/storage/versions';
import { getWordDetails, listWords } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { dumpJournal, exportBytes, importBytes } from '../../../test/support/archives';
import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  FREE_TIER,
  openTestJournal,
} from '../../../test/support/journal';
import { createTestStorageServices } from '../../../test/support/storageServices';
import { CancelledError } from '../createYielder';

/** A word with two recorded versions, its archive, and a second, empty device on the same clock. */
async function setUpDevices() {
  const services = createTestStorageServices();
  const { clock } = services;
  const journal = await openTestJournal(services);
  const profileId = await addTestProfile(journal);
  const wordId = await addTestWord(journal, profileId, { audio: await addTestRecording(journal) });
  const audio = await addTestRecording(journal);
  const versionId = await addTestVersion(journal, wordId, { audio });
  const archive = await exportBytes(journal, profileId);
  const otherJournal = await openTestJournal({ ...createTestStorageServices(), clock });
  clock.advance(1000);
  return { journal, otherJournal, clock, profileId, wordId, versionId, audio, archive };
}

async function expectNoChange(journal: Journal, archive: Uint8Array) {
  const expected = await dumpJournal(journal);
  const result = await importBytes(journal, archive);
  expect(await dumpJournal(journal)).toEqual(expected);
  return result;
}

const startSyncing = (journal: Journal, profileId: string) =>
  journal.database.write((session) => session.insert(syncedProfiles).values({ profileId }));
const markAsJoined = (journal: Journal) =>
  journal.database.write((session) => session.update(profiles).set({ role: 'editor' }));
const listOutbox = (journal: Journal) =>
  journal.database.read((session) => session.select().from(outbox).orderBy(outbox.sequence));

async function purgeWord(journal: Journal, id: string) {
  await deleteWord(journal, id);
  await purgeDeletedItem(journal, { entity: 'word', id });
}

describe('merging', () => {
  test('importing twice adds nothing', async () => {
    const { otherJournal, archive } = await setUpDevices();
    await importBytes(otherJournal, archive);

    const result = await expectNoChange(otherJournal, archive);

    expect(result).toMatchObject({ addedWordCount: 0, updatedWordCount: 0, addedFileCount: 0 });
  });

  test('an older archive overwrites no newer edit', async () => {
    const { journal, profileId, wordId, versionId, archive } = await setUpDevices();
    await updateProfile(journal, profileId, { name: 'Milla' });
    await updateWord(journal, wordId, { meaning: 'Any noodle' });
    await updateVersion(journal, versionId, {
      childForm: 'getty',
      audio: await addTestRecording(journal),
    });

    await expectNoChange(journal, archive);
  });

  test('a newer archive brings its edits and versions', async () => {
    const { journal, otherJournal, profileId, wordId, versionId, audio, archive } =
      await setUpDevices();
    await importBytes(otherJournal, archive);
    await updateProfile(journal, profileId, { name: 'Milla' });
    await updateWord(journal, wordId, { meaning: 'Any noodle' });
    await updateVersion(journal, versionId, { audio: { ...audio, trimStartMs: 100 } });
    await addTestVersion(journal, wordId, { childForm: 'spasketti' });

    const result = await importBytes(otherJournal, await exportBytes(journal, profileId));

    expect(result).toMatchObject({ profileName: 'Milla', addedWordCount: 0, updatedWordCount: 1 });
    expect(await dumpJournal(otherJournal)).toEqual(await dumpJournal(journal));
  });

  test('edits to different fields on two devices both stay', async () => {
    const { journal, otherJournal, clock, profileId, wordId, archive } = await setUpDevices();
    await importBytes(otherJournal, archive);
    await updateWord(otherJournal, wordId, { correctWord: 'pasta' });
    clock.advance(1000);
    await updateWord(journal, wordId, { meaning: 'Any noodle' });

    await importBytes(otherJournal, await exportBytes(journal, profileId));

    expect(await getWordDetails(otherJournal, wordId)).toMatchObject({
      correctWord: 'pasta',
      meaning: 'Any noodle',
    });
  });

  test('an older archive does not undo a deletion', async () => {
    const { journal, wordId, versionId, archive } = await setUpDevices();
    await deleteVersion(journal, versionId);
    await deleteWord(journal, wordId);

    expect(await expectNoChange(journal, archive)).toMatchObject({ keptDeletedCount: 2 });
  });

  test('a newer archive deletes nothing', async () => {
    const { journal, otherJournal, profileId, wordId, archive } = await setUpDevices();
    await importBytes(otherJournal, archive);
    await deleteWord(journal, wordId);

    await expectNoChange(otherJournal, await exportBytes(journal, profileId));
  });

  test('a draft that has been named since is not re-created', async () => {
    const { journal, profileId } = await setUpDevices();
    const { audio } = await createDraft(journal, profileId, await addTestRecording(journal));
    const archive = await exportBytes(journal, profileId);
    await addTestWord(journal, profileId, { correctWord: 'dog', audio });

    await importBytes(journal, archive);

    expect(await listDrafts(journal, profileId)).toEqual([]);
  });

  test('restores a file that the device has lost', async () => {
    const { journal, audio, archive } = await setUpDevices();
    const expected = await dumpJournal(journal);
    await journal.documents.deleteFile(getMediaPath({ ...audio, kind: 'audio' }));

    await importBytes(journal, archive);

    expect(await dumpJournal(journal)).toEqual(expected);
  });

  test('the free limits do not block an import', async () => {
    const { journal, profileId } = await setUpDevices();
    for (const correctWord of 'abcdef') await addTestWord(journal, profileId, { correctWord });
    const freeJournal = await openTestJournal(undefined, FREE_TIER);
    await addTestProfile(freeJournal, { name: 'Otto' });

    await importBytes(freeJournal, await exportBytes(journal, profileId));

    expect(await getProfile(freeJournal, profileId)).toMatchObject({ wordCount: 7 });
  });
});

describe('permanently deleted records', () => {
  test('a word comes back under a new id, once', async () => {
    const { journal, profileId, wordId, archive } = await setUpDevices();
    await purgeWord(journal, wordId);

    await importBytes(journal, archive);

    const { words } = await listWords(journal, { profileId, sort: 'newest' });
    expect(words).toMatchObject([{ childForm: 'sketti', versionCount: 2 }]);
    expect(words[0]!.id).not.toBe(wordId);
    await expectNoChange(journal, archive);
  });

  test('a version comes back under a new id with its history, once', async () => {
    const { journal, wordId, versionId, archive } = await setUpDevices();
    await deleteVersion(journal, versionId);
    await purgeDeletedItem(journal, { entity: 'version', id: versionId });

    await importBytes(journal, archive);

    const { currentVersion } = (await getWordDetails(journal, wordId))!;
    expect(currentVersion.childForm).toBe('sketti');
    expect(currentVersion.id).not.toBe(versionId);
    expect((await dumpJournal(journal)).historyEvents).toContainEqual(
      expect.objectContaining({ type: 'versionAdded', versionId: currentVersion.id }),
    );
    await expectNoChange(journal, archive);
  });

  test('archives from before and after a word came back agree on its next id', async () => {
    const { journal, profileId, wordId, archive } = await setUpDevices();
    await purgeWord(journal, wordId);
    await importBytes(journal, archive);
    const laterArchive = await exportBytes(journal, profileId);
    await purgeWord(journal, (await dumpJournal(journal)).words[0]!.id);

    await importBytes(journal, archive);

    await expectNoChange(journal, laterArchive);
  });

  test('a word that the archive holds as deleted is not re-created', async () => {
    const { journal, profileId, wordId } = await setUpDevices();
    await deleteWord(journal, wordId);
    const archive = await exportBytes(journal, profileId);
    await purgeDeletedItem(journal, { entity: 'word', id: wordId });

    await expectNoChange(journal, archive);
  });

  test('a profile comes back with new ids throughout, once', async () => {
    const { journal, profileId, wordId, versionId, archive } = await setUpDevices();
    await deleteProfile(journal, profileId);

    const result = await importBytes(journal, archive);

    expect(result).toMatchObject({ addedWordCount: 1, addedFileCount: 2 });
    expect(JSON.stringify(await dumpJournal(journal))).not.toMatch(
      new RegExp(`${profileId}|${wordId}|${versionId}`),
    );
    await expectNoChange(journal, archive);
  });
});

describe('synced and joined profiles', () => {
  test('queues new records, edits and every file, with a word before its versions', async () => {
    const { journal, otherJournal, profileId, wordId, archive } = await setUpDevices();
    await importBytes(otherJournal, archive);
    await startSyncing(otherJournal, profileId);
    await updateWord(journal, wordId, { meaning: 'Any noodle' });
    const [firstTake, secondTake] = [
      await addTestRecording(journal),
      await addTestRecording(journal),
    ];
    const newWordId = await addTestWord(journal, profileId, { audio: firstTake });
    const { currentVersion } = (await getWordDetails(journal, newWordId))!;
    await updateVersion(journal, currentVersion.id, { audio: secondTake });

    await importBytes(otherJournal, await exportBytes(journal, profileId));

    expect(await listOutbox(otherJournal)).toMatchObject([
      { recordId: wordId, action: { fields: { meaning: 'Any noodle' } } },
      { recordId: newWordId },
      { recordId: currentVersion.id },
      ...Array(3).fill({ entity: 'historyEvent' }),
    ]);
    const transfers = await otherJournal.database.read((session) =>
      session.select().from(mediaTransfers),
    );
    expect(transfers.map(({ mediaId }) => mediaId).sort()).toEqual(
      [firstTake.mediaId, secondTake.mediaId].sort(),
    );
  });

  test('does not upload the archive’s deleted words as live ones', async () => {
    const { journal, otherJournal, profileId, archive } = await setUpDevices();
    await importBytes(otherJournal, archive);
    await startSyncing(otherJournal, profileId);
    await deleteWord(journal, await addTestWord(journal, profileId));

    await importBytes(otherJournal, await exportBytes(journal, profileId));

    expect(await listOutbox(otherJournal)).toEqual([]);
  });

  test('a member’s archive becomes an own profile with an id that no other device has', async () => {
    const { journal, otherJournal, profileId } = await setUpDevices();
    await markAsJoined(journal);
    const archive = await exportBytes(journal, profileId);

    const copy = await importBytes(otherJournal, archive);
    const otherCopy = await importBytes(await openTestJournal(), archive);

    expect(new Set([profileId, copy.profileId, otherCopy.profileId]).size).toBe(3);
    expect(await listProfiles(otherJournal)).toMatchObject([{ role: 'owner', wordCount: 1 }]);
    await expectNoChange(otherJournal, archive);
  });

  test('a member’s archive adds nothing to the joined profile', async () => {
    const { journal, profileId } = await setUpDevices();
    await markAsJoined(journal);
    await startSyncing(journal, profileId);

    await expectNoChange(journal, await exportBytes(journal, profileId));

    expect(await listOutbox(journal)).toEqual([]);
  });

  test('a read-only copy stays as it is beside the imported one', async () => {
    const { journal, profileId, archive } = await setUpDevices();
    await markAsJoined(journal);

    const copy = await importBytes(journal, archive);

    expect(await getProfile(journal, profileId)).toMatchObject({ isReadOnly: true, wordCount: 1 });
    expect(await getProfile(journal, copy.profileId)).toMatchObject({
      role: 'owner',
      wordCount: 1,
    });
    await expectNoChange(journal, archive);
  });
});

describe('all or nothing', () => {
  test.each([0, 1])('cancelling at progress %d stores nothing', async (cancelFraction) => {
    const { otherJournal, archive } = await setUpDevices();
    const expected = await dumpJournal(otherJournal);
    const controller = new AbortController();

    const importing = importBytes(otherJournal, archive, {
      signal: controller.signal,
      onProgress: (fraction) => fraction >= cancelFraction && controller.abort(),
    });

    await expect(importing).rejects.toThrow(CancelledError);
    expect(await dumpJournal(otherJournal)).toEqual(expected);
  });

  test('an app that ends before the commit starts again without files or drafts', async () => {
    const { archive } = await setUpDevices();
    const services = createTestStorageServices();
    const journal = await openTestJournal(services);
    await addTestProfile(journal, { name: 'Otto' });
    const expected = await dumpJournal(journal);
    await new Promise<void>((resolve) => {
      // The second file arrives, and the import never continues.
      const moveFromUri = jest.fn(async (sourceUri: string, path: string) => {
        await journal.documents.moveFromUri(sourceUri, path);
        if (moveFromUri.mock.calls.length === 2) await new Promise(() => resolve());
      });
      void importBytes({ ...journal, documents: { ...journal.documents, moveFromUri } }, archive);
    });

    const restartedJournal = await openTestJournal(services);
    await cleanUpOrphanFiles(restartedJournal, {
      launchedAt: services.clock.getTime() + 1000,
      recorderDirectory: 'recorder',
      readDurationMs: () => 3000,
    });

    expect(await dumpJournal(restartedJournal)).toEqual(expected);
  });
});
