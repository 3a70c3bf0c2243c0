import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPLIED,
  createAudio,
  createDelete,
  createEdit,
  createProfile,
  createPurge,
  createSnapshot,
  createVersion,
  createWord,
  SUPERSEDED,
  type TestChange,
} from '../../test/changes.js';
import {
  acceptInvite,
  createOwner,
  describeResponse,
  useTestInstance,
  type Device,
  type Owner,
} from '../../test/client.js';

const server = useTestInstance();
let owner: Owner;
let word: TestChange;
let version: TestChange;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ word, version } = await owner.addWord());
});

async function restoreServer() {
  await server.restoreDump();
  await server.rotateEpoch();
}

async function pushRestore(device: Device, ...changes: unknown[]) {
  return (await device.requestPush(changes, { mode: 'restore' }).expect(200)).body.results;
}

describe('rotation', () => {
  it('refuses earlier cursors on pull and push', async () => {
    const { cursor } = await owner.pull();
    await server.rotateEpoch();
    expect(describeResponse(await owner.requestPull(cursor))).toBe('409 cursor_invalid');
    expect(describeResponse(await owner.requestPush([createWord()], { cursor }))).toBe(
      '409 cursor_invalid',
    );
  });

  it('rejects a member who was removed after the dump', async () => {
    const editor = await owner.addEditor();
    await server.createDump();
    await owner.removeMember(editor.authorId);
    await restoreServer();
    expect(describeResponse(await editor.requestPull())).toBe('401 unauthorized');
    expect(await owner.findRecord(editor.authorId)).toMatchObject({ status: 'removed' });
  });

  it('voids open invites and accept retries', async () => {
    const [open, accepted] = [await owner.createInvite(), await owner.createInvite()];
    await acceptInvite(server, accepted.code, 'a'.repeat(32));
    await server.rotateEpoch();
    await acceptInvite(server, open.code).expect(404);
    await acceptInvite(server, accepted.code, 'a'.repeat(32)).expect(409);
  });
});

describe('a restore push', () => {
  it('re-creates a profile that the dump lacks', async () => {
    await server.createDump();
    const profile = createProfile();
    const device = await owner.addProfile(profile);
    const { cursor } = await device.pull();
    await restoreServer();
    expect(describeResponse(await device.requestPush([profile], { cursor }))).toBe(
      '404 profile_not_found',
    );
    expect(await pushRestore(device, createSnapshot(profile))).toEqual([APPLIED]);
  });

  it.each(['owner', 'editor'])('keeps the authors that an %s states', async (role) => {
    await server.rotateEpoch();
    const author = { authorId: randomUUID(), authorName: 'Uncle' };
    const lostVersion = createVersion(word, author);
    await pushRestore(
      role === 'owner' ? owner : await owner.addEditor(),
      createSnapshot(lostVersion),
    );
    expect(await owner.findRecord(lostVersion)).toMatchObject(author);
  });

  it.each([[[100, 200]], [[200, 100]]])(
    'keeps the newest snapshot in the order %j',
    async (timestamps) => {
      await server.rotateEpoch();
      for (const at of timestamps)
        await pushRestore(owner, createSnapshot(word, { meaning: `${at}` }, at));
      expect(await owner.findRecord(word)).toMatchObject({ meaning: '200' });
    },
  );

  it('does not undo a delete that the dump holds and the device never pulled', async () => {
    await owner.push(createEdit(word, { meaning: 'sun' }, 500));
    const { updatedAt } = (await owner.findRecord(word)) as unknown as { updatedAt: number };
    await owner.push(createDelete(word, [version], [], 200));
    await server.rotateEpoch();
    await pushRestore(owner, createSnapshot(word, { meaning: 'sun' }, updatedAt));
    expect((await owner.findRecord(word))?.deletedAt).toEqual(expect.any(Number));
  });

  it('does not outrank an unsent edit of a field that it leaves unchanged', async () => {
    await server.rotateEpoch();
    await pushRestore(owner, createSnapshot(word, { correctWord: 'gold' }, 500));
    expect(await owner.push(createEdit(word, { meaning: 'sun' }, 100))).toEqual([APPLIED]);
  });

  it('deletes a word that was deleted after the dump', async () => {
    await server.rotateEpoch();
    await pushRestore(owner, {
      ...createSnapshot(word, { deletedAt: 150 }, 200),
      seenVersionIds: [version.recordId],
    });
    expect(await owner.findRecord(word)).toMatchObject({ deletedAt: 150 });
  });

  it('purges a word that was purged after the dump', async () => {
    await server.rotateEpoch();
    await pushRestore(owner, createPurge(version), createPurge(word));
    expect(await owner.findRecord(word)).toMatchObject({ entity: 'tombstone' });
  });

  it('keeps that word if another phone added a version meanwhile', async () => {
    await server.rotateEpoch();
    await owner.push(createVersion(word));
    expect(await pushRestore(owner, createPurge(version), createPurge(word))).toEqual([
      APPLIED,
      SUPERSEDED,
    ]);
  });

  it('keeps a purged version if another phone replaced its recording meanwhile', async () => {
    await server.rotateEpoch();
    await owner.push(createEdit(version, { audio: createAudio() }));
    expect(await pushRestore(owner, createPurge(version))).toEqual([SUPERSEDED]);
  });

  it('purges a version whose recording was replaced before the dump', async () => {
    await owner.push(createEdit(version, { audio: createAudio() }));
    await server.rotateEpoch();
    expect(await pushRestore(owner, createPurge(version))).toEqual([APPLIED]);
  });

  it('stores a tombstone that the dump lacks', async () => {
    const purgedWord = createWord();
    await server.rotateEpoch();
    await pushRestore(owner, createPurge(purgedWord));
    expect(await pushRestore(owner, createSnapshot(purgedWord))).toEqual([SUPERSEDED]);
  });

  it('lets no editor purge', async () => {
    await server.rotateEpoch();
    expect(await pushRestore(await owner.addEditor(), createPurge(version))).toEqual([SUPERSEDED]);
  });
});
