import { beforeEach, describe, expect, it } from 'vitest';
import { createWord } from '../../test/changes.js';
import {
  acceptInvite,
  createOwner,
  createRandomHex,
  describeResponse,
  Device,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { holdProfileLock, waitForBlockedQueries } from '../../test/database.js';
import { DAY_MS } from '../limits.js';

const server = useTestInstance();
let owner: Owner;
let code: string;
let memberId: string;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ code, memberId } = await owner.createInvite());
});

describe('creating an invite', () => {
  it('is idempotent by code', async () => {
    expect((await owner.requestInvite(code)).body.memberId).toBe(memberId);
  });

  it("does not take over another profile's code", async () => {
    expect(describeResponse(await (await createOwner(server)).requestInvite(code))).toBe(
      '409 invite_used',
    );
  });
});

describe('accepting an invite', () => {
  it('admits one of two simultaneous accepts', async () => {
    const releaseLock = await holdProfileLock(owner);
    const accepts = Promise.all([acceptInvite(server, code), acceptInvite(server, code)]);
    await waitForBlockedQueries(server, 2);
    await releaseLock();
    expect((await accepts).map(describeResponse).sort()).toEqual(['200', '409 invite_used']);
  });

  it('can be retried with the same secret after the expiry, and both tokens work', async () => {
    const secret = createRandomHex();
    const first = await acceptInvite(server, code, secret);
    server.advanceClock(8 * DAY_MS);
    const second = await acceptInvite(server, code, secret).expect(200);
    for (const { body } of [first, second])
      await new Device(server, body.token, owner.profileId).requestPull().expect(200);
  });

  it('cannot be retried by a removed member', async () => {
    const secret = createRandomHex();
    await acceptInvite(server, code, secret);
    await owner.removeMember(memberId);
    expect(describeResponse(await acceptInvite(server, code, secret))).toBe('409 invite_used');
  });

  it.each([
    ['200', 'within 7 days', () => server.advanceClock(6.9 * DAY_MS)],
    ['410 invite_expired', 'after 7 days', () => server.advanceClock(7 * DAY_MS)],
    ['404 invite_not_found', 'after its cancellation', () => owner.removeMember(memberId)],
    [
      '404 invite_not_found',
      "after the profile's deletion",
      () => owner.sendRequest('delete', `/profiles/${owner.profileId}`),
    ],
    [
      '403 subscription_lapsed',
      'during a lapse',
      () => owner.reportSubscription({ syncExpiresAt: null }),
    ],
  ])('answers %s %s', async (expected, _name, prepare) => {
    await prepare();
    expect(describeResponse(await acceptInvite(server, code))).toBe(expected);
  });

  it("does not reach the owner's other profiles", async () => {
    const sibling = await owner.addProfile();
    const editor = await owner.addEditor();
    await new Device(server, editor.token, sibling.profileId).requestPull().expect(403);
    expect((await editor.sendRequest('get', '/profiles')).body.profiles).toMatchObject([
      { id: owner.profileId, role: 'editor' },
    ]);
  });
});

describe('the landing page', () => {
  const getPage = (pageCode: string) =>
    new Device(server).sendRequest('get', `/invites/${pageCode}`);

  it('links to the app and shows no name', async () => {
    const { text } = await getPage(code);
    expect(text).toContain(`href="lellow://join/${code}"`);
    expect(text).not.toMatch(/Mila|Ana/);
  });

  it('consumes nothing', async () => {
    await getPage(code);
    await acceptInvite(server, code).expect(200);
  });

  it('does not echo a malformed code', async () => {
    expect((await getPage('%3Cb%3Ebold').expect(404)).text).not.toContain('bold');
  });
});

describe('removing a member', () => {
  it('lets an editor leave', async () => {
    const editor = await owner.addEditor();
    await editor.removeMember(editor.authorId).expect(204);
    expect(await owner.findRecord(editor.authorId)).toMatchObject({ status: 'removed' });
  });

  it('keeps what the member added', async () => {
    const editor = await owner.addEditor();
    const { version } = await editor.addWord();
    await owner.removeMember(editor.authorId);
    expect(await owner.findRecord(version)).toMatchObject({ authorName: 'Grandma' });
  });

  it('refuses a push that was authenticated before the removal', async () => {
    const editor = await owner.addEditor();
    const releaseLock = await holdProfileLock(owner);
    const removal = owner.removeMember(editor.authorId).then();
    await waitForBlockedQueries(server, 1);
    const push = editor.requestPush([createWord()]).then(describeResponse);
    await waitForBlockedQueries(server, 2);
    await releaseLock();
    await removal;
    expect(await push).toBe('403 member_removed');
  });
});
