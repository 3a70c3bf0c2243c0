import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createWord } from '../../test/changes.js';
import { createOwner, useTestInstance, type Device, type Owner } from '../../test/client.js';

const server = useTestInstance();
let owner: Owner;
let editor: Device;
beforeEach(async () => {
  owner = await createOwner(server);
  editor = await owner.addEditor();
});

describe('profile:changed', () => {
  it.each([
    ['a push', () => owner.addWord()],
    ['an upload', () => owner.upload(randomUUID())],
    ['an invite', () => owner.createInvite()],
    ['a lapse', () => owner.reportSubscription({ syncExpiresAt: null })],
    ["the profile's deletion", () => owner.sendRequest('delete', `/profiles/${owner.profileId}`)],
  ])('reaches the owner and editors after %s', async (_name, write) => {
    const connections = [await owner.openSocket(), await editor.openSocket()];
    await write();
    for (const { profileIds } of connections)
      await expect.poll(() => profileIds).toContain(owner.profileId);
  });

  it('follows the commit', async () => {
    const word = createWord();
    const { socket } = await editor.openSocket();
    const pulledWord = new Promise((resolve) =>
      socket.once('profile:changed', () => resolve(editor.findRecord(word))),
    );
    await owner.push(word);
    expect(await pulledWord).toBeDefined();
  });

  it('reaches the owner for a profile created after connecting', async () => {
    const { profileIds } = await owner.openSocket();
    const { profileId } = await owner.addProfile();
    await expect.poll(() => profileIds).toContain(profileId);
  });

  it('reaches neither another family nor an editor of another profile', async () => {
    const otherOwner = await createOwner(server);
    const sibling = await owner.addProfile();
    const unrelatedDevices = [otherOwner, await sibling.addEditor()];
    const connections = await Promise.all(unrelatedDevices.map((device) => device.openSocket()));
    await owner.addWord();

    // Each socket's own later event shows that the first one had its turn.
    for (const [index, device] of unrelatedDevices.entries()) {
      await device.addWord();
      await expect.poll(() => connections[index]?.profileIds).toContain(device.profileId);
      expect(connections[index]?.profileIds).not.toContain(owner.profileId);
    }
  });
});

describe('an open socket', () => {
  it.each([
    ['its member is removed', () => editor, () => owner.removeMember(editor.authorId)],
    [
      'its phone is disconnected',
      () => owner,
      () => owner.sendRequest('delete', `/sessions/${owner.sessionId}`),
    ],
    ['the account is deleted', () => editor, () => owner.sendRequest('delete', '/account')],
  ])('is closed when %s', async (_name, getDevice, revoke) => {
    const { disconnectReasons } = await getDevice().openSocket();
    await revoke();
    await expect.poll(() => disconnectReasons).toEqual(['io server disconnect']);
  });
});
