import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { APPLIED, createProfile, createWord, createWords } from '../../test/changes.js';
import {
  createOwner,
  describeResponse,
  Device,
  recoverSession,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { readAllTables } from '../../test/database.js';
import { DAY_MS } from '../limits.js';

const server = useTestInstance();
let owner: Owner;
beforeEach(async () => {
  await server.runSql('delete from accounts');
  owner = await createOwner(server);
});

const getPullOutcome = async (device: Device = owner) =>
  describeResponse(await device.requestPull());

describe('recovery', () => {
  it('gives a new phone the same profiles and author id', async () => {
    const { body } = await recoverSession(server, owner.recoveryCode).expect(201);
    const profiles = [{ id: owner.profileId, name: 'Mila', role: 'owner', access: 'active' }];
    await new Device(server, body.token)
      .sendRequest('get', '/profiles')
      .expect({ authorId: owner.authorId, profiles });
  });

  it('ignores case, separators and look-alike letters', async () => {
    const typedCode = owner.recoveryCode
      .toLowerCase()
      .replaceAll('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    await recoverSession(server, typedCode).expect(201);
  });

  it('accepts only the newest code', async () => {
    const { body } = await owner.sendRequest('post', '/account/recovery-code');
    expect(describeResponse(await recoverSession(server, owner.recoveryCode))).toBe(
      '401 invalid_recovery_code',
    );
    await recoverSession(server, body.recoveryCode).expect(201);
  });

  it('disconnects one phone and keeps the other', async () => {
    const { body } = await recoverSession(server, owner.recoveryCode);
    await owner.sendRequest('delete', `/sessions/${body.sessionId}`).expect(204);
    expect(await getPullOutcome(new Device(server, body.token, owner.profileId))).toBe(
      '401 unauthorized',
    );
    expect(await getPullOutcome()).toBe('200');
  });

  it('lists when a phone was last seen', async () => {
    server.advanceClock(DAY_MS);
    const [session] = (await owner.sendRequest('get', '/sessions')).body.sessions;
    expect(session.lastSeenAt).toBeGreaterThanOrEqual(session.createdAt + DAY_MS);
  });
});

describe('the subscription', () => {
  it('allows 7 days past an unreported expiry', async () => {
    await owner.reportSubscription({ syncExpiresAt: server.getTime() + DAY_MS });
    server.advanceClock(7.9 * DAY_MS);
    expect(await getPullOutcome()).toBe('200');
    server.advanceClock(0.1 * DAY_MS);
    expect(await getPullOutcome()).toBe('403 subscription_lapsed');
  });

  it('stops editors at once on a reported lapse', async () => {
    const editor = await owner.addEditor();
    await owner
      .reportSubscription({ syncExpiresAt: server.getTime() - 1 })
      .expect({ access: 'lapsed', unlimitedWords: true });
    expect(await getPullOutcome(editor)).toBe('403 subscription_lapsed');
  });

  it('resumes on renewal with everything stored', async () => {
    const { word } = await owner.addWord();
    const editor = await owner.addEditor();
    await owner.reportSubscription({ syncExpiresAt: null });
    await owner.reportSubscription();
    expect(await editor.push(createWord())).toEqual([APPLIED]);
    expect(await editor.findRecord(word)).toBeDefined();
  });

  it('ignores a report that was verified earlier', async () => {
    const { body } = await owner.reportSubscription({
      syncExpiresAt: null,
      verifiedAt: server.getTime() - DAY_MS,
    });
    expect(body.access).toBe('active');
  });

  it('does not let a fast clock outrank later reports', async () => {
    await owner.reportSubscription({ syncExpiresAt: null, verifiedAt: server.getTime() + DAY_MS });
    expect((await owner.reportSubscription()).body.access).toBe('active');
  });
});

describe('deletion', () => {
  const deleteProfile = (id = owner.profileId) =>
    owner.sendRequest('delete', `/profiles/${id}`).expect(204);
  let editor: Device;
  beforeEach(async () => {
    editor = await owner.addEditor();
    await editor.addWord();
    await editor.upload(randomUUID());
  });

  it('of a profile leaves none of its content', async () => {
    await deleteProfile();
    expect(await readAllTables(server)).not.toMatch(/Mila|yellow|lellow|Grandma|Ana<|image\/jpeg/);
  });

  it('of a profile answers its tokens with 410, and can be repeated', async () => {
    await deleteProfile();
    await deleteProfile();
    expect(await getPullOutcome(editor)).toBe('410 profile_deleted');
    expect(describeResponse(await owner.requestPush([owner.profile]))).toBe('410 profile_deleted');
  });

  it('of a profile refuses a first push that arrives afterwards', async () => {
    const profile = createProfile();
    await deleteProfile(profile.recordId);
    await new Device(server, owner.token, profile.recordId).requestPush([profile]).expect(410);
  });

  it('of the account leaves no row', async () => {
    await owner.sendRequest('delete', '/account').expect(204);
    expect(await readAllTables(server)).not.toContain('<row>');
    expect(await getPullOutcome(editor)).toBe('401 unauthorized');
  });

  it('of the account lets a new account sync the profile, under a new epoch', async () => {
    const { cursor } = await owner.pull();
    await owner.sendRequest('delete', '/account');
    const device = await (await createOwner(server)).addProfile(owner.profile);
    await device.push(...createWords(20));
    expect(describeResponse(await device.requestPull(cursor))).toBe('409 cursor_invalid');
  });
});
