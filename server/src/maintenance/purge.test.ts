import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  createAudio,
  createDelete,
  createEdit,
  createEvent,
  createRestore,
  createVersion,
  createWord,
} from '../../test/changes.js';
import { createOwner, useTestInstance, type Owner } from '../../test/client.js';
import { holdProfileLock, readAllTables, waitForBlockedQueries } from '../../test/database.js';
import { startTestInstance } from '../../test/testInstance.js';
import { DAY_MS } from '../limits.js';

const server = useTestInstance();
let owner: Owner;
beforeEach(async () => {
  await server.runSql('delete from accounts');
  owner = await createOwner(server);
});

async function addDeletedWord() {
  const mediaId = randomUUID();
  const { word, version } = await owner.addWord({ audio: createAudio(mediaId) });
  await owner.upload(mediaId);
  await owner.push(
    createEvent(word, { newValue: 'lellow' }),
    createDelete(word, [version], [mediaId]),
  );
  return { word, version, mediaId };
}

async function purgeAfterDays(dayCount: number) {
  server.advanceClock(dayCount * DAY_MS);
  await server.runPurge();
}

it('keeps a deleted word and its file for 30 days', async () => {
  const { word, mediaId } = await addDeletedWord();
  await purgeAfterDays(29.9);
  expect(await owner.findRecord(word)).toMatchObject({ correctWord: 'yellow' });
  await owner.download(mediaId).expect(200);
});

it('leaves only ids after 30 days', async () => {
  const { word, version, mediaId } = await addDeletedWord();
  const { cursor } = await owner.pull();
  await purgeAfterDays(30);
  expect((await owner.pull(cursor)).records).toEqual(
    expect.arrayContaining([
      { entity: 'tombstone', id: word.recordId, purgedEntity: 'word' },
      { entity: 'tombstone', id: version.recordId, purgedEntity: 'version' },
      { entity: 'tombstone', id: mediaId, purgedEntity: 'media' },
    ]),
  );
  expect(await readAllTables(server)).not.toMatch(/yellow|lellow|image\/jpeg/);
});

it('returns the purged bytes to the quota', async () => {
  const getStorageBytes = async () =>
    (await server.runSql('select storage_bytes from profiles')).rows;
  const initialBytes = await getStorageBytes();
  await addDeletedWord();
  await purgeAfterDays(30);
  expect(await getStorageBytes()).toEqual(initialBytes);
});

it('purges a deleted version and keeps its word', async () => {
  const { word, version } = await owner.addWord();
  await owner.push(createVersion(word), createDelete(version, [version]));
  await purgeAfterDays(30);
  expect(await owner.findRecord(version)).toMatchObject({ entity: 'tombstone' });
  expect(await owner.findRecord(word)).toMatchObject({ deletedAt: null });
});

it('keeps a word that is restored while the purge waits for the lock', async () => {
  const { word } = await addDeletedWord();
  const releaseLock = await holdProfileLock(owner);
  const restore = owner.push(createRestore(word));
  await waitForBlockedQueries(server, 1);
  const purge = purgeAfterDays(30);
  await waitForBlockedQueries(server, 2);
  await releaseLock();
  await Promise.all([restore, purge]);
  expect(await owner.findRecord(word)).toMatchObject({ deletedAt: null });
});

it('writes each tombstone once when two servers purge together', async () => {
  const secondServer = await startTestInstance({ databaseUrl: server.databaseUrl });
  onTestFinished(secondServer.stop);
  await addDeletedWord();
  const getRevision = async () =>
    Number((await server.runSql('select revision from profiles')).rows[0].revision);
  const initialRevision = await getRevision();
  secondServer.advanceClock(server.getTime() - secondServer.getTime() + 31 * DAY_MS);

  const releaseLock = await holdProfileLock(owner);
  const purges = Promise.all([purgeAfterDays(31), secondServer.runPurge()]);
  await waitForBlockedQueries(server, 2);
  await releaseLock();
  await purges;

  expect(await getRevision()).toBe(initialRevision + 3);
});

it('removes an unreferenced file only after a day', async () => {
  const mediaId = randomUUID();
  await owner.upload(mediaId);
  await purgeAfterDays(0.9);
  await owner.download(mediaId).expect(200);
  await purgeAfterDays(0.2);
  await owner.download(mediaId).expect(404);
});

it('keeps the files of avatars, photos, versions and history events', async () => {
  const ids = Array.from({ length: 5 }, () => randomUUID());
  const [avatarMediaId, photoMediaId, audioId, oldMediaId, newMediaId] = ids;
  const word = createWord({ photoMediaId });
  await owner.push(
    createEdit(owner.profile, { avatarMediaId }),
    word,
    createVersion(word, { audio: createAudio(audioId) }),
    createEvent(word, { oldMediaId, newMediaId }),
  );
  for (const id of ids) await owner.upload(id);
  await purgeAfterDays(40);
  for (const id of ids) await owner.download(id).expect(200);
});

it('accepts a purged file again', async () => {
  const { mediaId } = await addDeletedWord();
  await purgeAfterDays(30);
  await owner.upload(mediaId).expect(200);
  expect(await owner.findRecord(mediaId)).toEqual({ entity: 'media', id: mediaId });
});
