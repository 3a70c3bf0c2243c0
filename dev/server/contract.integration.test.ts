import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { DAY_MS } from '@/domain/calendarDate';
import {
  createApi,
  createInvite,
  createOwner,
  createSubscriptionReport,
  getData,
  joinProfile,
} from '../../test/server/apiClient';
import {
  createChange,
  createProfileChange,
  createVersionChange,
  createWordChange,
} from '../../test/server/changes';
import { startTestServer } from '../../test/server/startTestServer';
import { nodeCryptography } from '../../test/support/storageServices';
import { createMemoryServer } from './createMemoryServer';

const QUOTA_BYTES = 100_000;
const APPLIED = { status: 'applied' };
const SUPERSEDED = { status: 'superseded' };

async function startRealServer() {
  const server = await startTestServer({
    environment: { ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTES) },
  });
  function connectSocket(token, handlers) {
    const socket = io(server.url, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
    });
    socket.on('connect', () => handlers.onConnect?.());
    socket.on('profile:changed', (id) => handlers.onProfileChanged?.(id));
    socket.on('disconnect', () => handlers.onDisconnect?.());
    socket.on('connect_error', (error) => handlers.onError?.(error.data.code));
    return () => socket.close();
  }
  return { ...server, fetch, connectSocket };
}

async function startStandIn() {
  let offsetMs = 0;
  const getTime = () => Date.now() + offsetMs;
  return {
    ...createMemoryServer({ cryptography: nodeCryptography, getTime, quotaBytes: QUOTA_BYTES }),
    url: 'http://127.0.0.1',
    advanceClock: async (durationMs) => void (offsetMs += durationMs),
    stop: async () => undefined,
  };
}

const describeErrorResponse = ({ response, error }) => `${response.status} ${error?.error.code}`;
const findRecord = ({ records }, id) => records.find((record) => record.id === id);
const createJpeg = (size = 16) => new Uint8Array(size).fill(0xff).fill(0xd8, 1, 2);
const requestPull = ({ api, profileId }, since = '') =>
  api.GET('/sync/pull', { params: { query: { profileId, since } } });
const createDelete = (entity, recordId, seenVersionIds) =>
  createChange({ entity, operation: 'delete', seenVersionIds, seenMediaIds: [] }, recordId);

describe.each([
  ['the real server', startRealServer],
  ['the stand-in', startStandIn],
])('%s', (_name, start) => {
  let server, owner;
  const cleanups = [];

  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    owner = await createOwner(server);
  });
  afterEach(async () => {
    for (const cleanUp of cleanups.splice(0)) await cleanUp();
  });

  const addEditor = async () => joinProfile(server, (await createInvite(owner)).code);
  const removeMember = (caller, id) =>
    caller.api.DELETE('/members/{id}', { params: { path: { id } } });
  const recoverSession = (recoveryCode) =>
    createApi(server).POST('/sessions/recover', { body: { deviceName: 'Tablet', recoveryCode } });

  async function addWord() {
    const word = createWordChange();
    const version = createVersionChange(word.recordId);
    await owner.push(word, version);
    return { wordId: word.recordId, versionId: version.recordId };
  }

  async function advanceClock(durationMs) {
    await server.advanceClock(durationMs);
    cleanups.push(() => server.advanceClock(-durationMs));
  }

  /** Resolves once connected, with a promise for the first call of the named handler. */
  function openSocket(token, handlerName) {
    return new Promise((resolveConnect) => {
      const event = new Promise((resolveEvent) => {
        const handlers = {
          onConnect: () => resolveConnect({ event }),
          [handlerName]: resolveEvent,
        };
        cleanups.push(server.connectSocket(token, handlers));
      });
    });
  }

  async function uploadMedia(id, content, sha256 = undefined) {
    return owner.api.PUT('/media/{id}', {
      params: {
        path: { id },
        query: { profileId: owner.profileId },
        header: { 'x-content-sha256': sha256 ?? (await nodeCryptography.calculateSha256(content)) },
      },
      body: content,
      bodySerializer: (body) => body,
    });
  }

  describe('accounts', () => {
    it('is healthy', async () => {
      expect(getData(await createApi(server).GET('/health'))).toEqual({ status: 'ok' });
    });

    it('refuses an unknown token', async () => {
      expect(describeErrorResponse(await createApi(server, 'x').GET('/profiles'))).toBe(
        '401 unauthorized',
      );
    });

    it("lists the account's profiles on a recovered phone", async () => {
      const { token } = getData(await recoverSession(owner.recoveryCode.toLowerCase()));
      expect(getData(await createApi(server, token).GET('/profiles'))).toEqual({
        authorId: owner.authorId,
        profiles: [{ id: owner.profileId, name: 'Mila', role: 'owner', access: 'active' }],
      });
    });

    it('refuses a replaced recovery code', async () => {
      await owner.api.POST('/account/recovery-code');
      expect(describeErrorResponse(await recoverSession(owner.recoveryCode))).toBe(
        '401 invalid_recovery_code',
      );
    });

    it("lists the owner's phones without editors", async () => {
      await addEditor();
      await recoverSession(owner.recoveryCode);
      expect(getData(await owner.api.GET('/sessions')).sessions).toMatchObject([
        { deviceName: 'Phone', isCurrent: true },
        { deviceName: 'Tablet', isCurrent: false },
      ]);
    });

    it('refuses a disconnected phone', async () => {
      await owner.api.DELETE('/sessions/{id}', { params: { path: { id: owner.sessionId } } });
      expect(describeErrorResponse(await requestPull(owner))).toBe('401 unauthorized');
    });

    it("refuses an editor after the account's deletion", async () => {
      const editor = await addEditor();
      await owner.api.DELETE('/account');
      expect(describeErrorResponse(await requestPull(editor))).toBe('401 unauthorized');
    });

    it("answers 410 after the profile's deletion", async () => {
      const editor = await addEditor();
      await owner.api.DELETE('/profiles/{id}', { params: { path: { id: owner.profileId } } });
      expect(describeErrorResponse(await requestPull(editor))).toBe('410 profile_deleted');
    });

    it('stops sync on a reported lapse and resumes it on renewal', async () => {
      await owner.api.PUT('/subscription', {
        body: { ...createSubscriptionReport(), syncExpiresAt: null },
      });
      expect(describeErrorResponse(await requestPull(owner))).toBe('403 subscription_lapsed');
      await owner.api.PUT('/subscription', { body: createSubscriptionReport() });
      expect((await requestPull(owner)).response.status).toBe(200);
    });
  });

  describe('records', () => {
    it('returns a pushed version with its author', async () => {
      const editor = await addEditor();
      const version = createVersionChange((await addWord()).wordId);
      expect(await editor.push(version)).toEqual([APPLIED]);
      expect(findRecord(await owner.pull(), version.recordId)).toEqual({
        ...version.fields,
        entity: 'version',
        id: version.recordId,
        updatedAt: version.updatedAt,
        deletedAt: null,
        authorId: editor.authorId,
        authorName: 'Grandma',
      });
    });

    it('returns nothing after the cursor', async () => {
      await owner.pull();
      expect(await owner.pull()).toMatchObject({ records: [], hasMore: false });
    });

    it('refuses a cursor of another epoch', async () => {
      const { cursor } = await (await createOwner(server)).pull();
      expect(describeErrorResponse(await requestPull(owner, cursor))).toBe('409 cursor_invalid');
    });

    it("refuses a push to another account's profile", async () => {
      const { api } = await createOwner(server);
      const changes = [{ ...createProfileChange(), recordId: owner.profileId }];
      const result = await api.POST('/sync/push', {
        body: { profileId: owner.profileId, changes },
      });
      expect(describeErrorResponse(result)).toBe('409 profile_conflict');
    });

    it('supersedes an older edit, and answers its repetition alike', async () => {
      const { wordId } = await addWord();
      await owner.push(createChange({ entity: 'word', fields: { meaning: 'new' } }, wordId));
      const edit = createChange(
        { entity: 'word', updatedAt: 1, fields: { meaning: 'old' } },
        wordId,
      );
      expect(await owner.push(edit, edit)).toEqual([SUPERSEDED, SUPERSEDED]);
    });

    it('rejects a version without its word, alone', async () => {
      expect(await owner.push(createVersionChange(randomUUID()), createWordChange())).toEqual([
        { status: 'rejected', code: 'word_not_found' },
        APPLIED,
      ]);
    });

    it('restores a deleted word when an unseen version arrives', async () => {
      const { wordId, versionId } = await addWord();
      await owner.push(createDelete('word', wordId, [versionId]));
      expect(findRecord(await owner.pull(), wordId).deletedAt).not.toBeNull();
      await owner.push(createVersionChange(wordId));
      expect(findRecord(await owner.pull(), wordId).deletedAt).toBeNull();
    });

    it('supersedes the delete of the last version', async () => {
      const { versionId } = await addWord();
      expect(await owner.push(createDelete('version', versionId, [versionId]))).toEqual([
        SUPERSEDED,
      ]);
    });

    it('leaves tombstones of a purged word and its versions', async () => {
      const { wordId, versionId } = await addWord();
      const purge = createChange({ entity: 'word', operation: 'purge' }, wordId);
      await owner.push(createDelete('word', wordId, [versionId]), purge);
      expect((await owner.pull()).records).toEqual(
        expect.arrayContaining([
          { entity: 'tombstone', id: wordId, purgedEntity: 'word' },
          { entity: 'tombstone', id: versionId, purgedEntity: 'version' },
        ]),
      );
    });

    it("rejects an editor's sixth word without Unlimited words", async () => {
      const editor = await addEditor();
      await owner.api.PUT('/subscription', { body: createSubscriptionReport(false) });
      const results = await editor.push(...Array.from({ length: 6 }, () => createWordChange()));
      expect(results.slice(4)).toEqual([
        APPLIED,
        { status: 'rejected', code: 'word_limit_reached' },
      ]);
      expect((await editor.pull()).remainingWordCount).toBe(0);
    });
  });

  describe('media', () => {
    const id = randomUUID();
    const getOptions = () => ({
      params: { path: { id }, query: { profileId: owner.profileId } },
      parseAs: 'arrayBuffer',
    });

    it('returns the bytes with their checksum', async () => {
      const { sha256 } = getData(await uploadMedia(id, createJpeg()));
      const { data, response } = await owner.api.GET('/media/{id}', getOptions());
      expect([...new Uint8Array(data)]).toEqual([...createJpeg()]);
      expect(response.headers.get('x-content-sha256')).toBe(sha256);
    });

    it('returns the size on HEAD', async () => {
      await uploadMedia(id, createJpeg(20));
      const { response } = await owner.api.HEAD('/media/{id}', getOptions());
      expect(response.headers.get('content-length')).toBe('20');
    });

    it('announces a stored file in the pull', async () => {
      await uploadMedia(id, createJpeg());
      expect(findRecord(await owner.pull(), id)).toEqual({ entity: 'media', id });
    });

    it('answers 404 for a file that has not arrived', async () => {
      expect(describeErrorResponse(await owner.api.GET('/media/{id}', getOptions()))).toBe(
        '404 media_not_found',
      );
    });

    it('refuses a wrong checksum', async () => {
      expect(describeErrorResponse(await uploadMedia(id, createJpeg(), '0'.repeat(64)))).toBe(
        '400 checksum_mismatch',
      );
    });

    it('refuses a file beyond the quota', async () => {
      expect(describeErrorResponse(await uploadMedia(id, createJpeg(QUOTA_BYTES + 1)))).toBe(
        '413 storage_full',
      );
    });
  });

  describe('sharing', () => {
    it('lists the owner, editors and open invites as members', async () => {
      const editor = await addEditor();
      const { memberId, expiresAt } = await createInvite(owner);
      const page = await editor.pull();
      expect(
        [owner.authorId, editor.authorId, memberId].map((id) => findRecord(page, id)),
      ).toMatchObject([
        { role: 'owner', status: 'accepted', displayName: 'Ana' },
        { role: 'editor', status: 'accepted', displayName: 'Grandma' },
        { role: 'editor', status: 'invited', inviteExpiresAt: expiresAt },
      ]);
    });

    it('serves a page that opens the app', async () => {
      const { code } = await createInvite(owner);
      const result = await createApi(server).GET('/invites/{code}', {
        params: { path: { code } },
        parseAs: 'text',
      });
      expect(result.data).toContain(`lellow://join/${code}`);
    });

    it('accepts a code again only with the same client secret', async () => {
      const { code, memberId } = await createInvite(owner);
      await joinProfile(server, code, 'a'.repeat(32));
      expect((await joinProfile(server, code, 'a'.repeat(32))).authorId).toBe(memberId);
      await expect(joinProfile(server, code)).rejects.toThrow('invite_used');
    });

    it('refuses an expired invite', async () => {
      const { code } = await createInvite(owner);
      await advanceClock(7 * DAY_MS);
      await expect(joinProfile(server, code)).rejects.toThrow('invite_expired');
    });

    it('refuses a cancelled invite', async () => {
      const { code, memberId } = await createInvite(owner);
      await removeMember(owner, memberId);
      await expect(joinProfile(server, code)).rejects.toThrow('invite_not_found');
    });

    it("refuses an editor's invite", async () => {
      await expect(createInvite(await addEditor())).rejects.toThrow('forbidden');
    });

    it('refuses an editor who left', async () => {
      const editor = await addEditor();
      await removeMember(editor, editor.authorId);
      expect(describeErrorResponse(await requestPull(editor))).toBe('403 member_removed');
    });
  });

  describe('sockets', () => {
    it('emits profile:changed after a push', async () => {
      const editor = await addEditor();
      const { event } = await openSocket(editor.token, 'onProfileChanged');
      await addWord();
      expect(await event).toBe(owner.profileId);
    });

    it('disconnects a removed member', async () => {
      const editor = await addEditor();
      const { event } = await openSocket(editor.token, 'onDisconnect');
      await removeMember(owner, editor.authorId);
      await expect(event).resolves.toBeUndefined();
    });

    it('refuses an unknown token', async () => {
      const code = await new Promise((onError) =>
        cleanups.push(server.connectSocket('x', { onError })),
      );
      expect(code).toBe('unauthorized');
    });
  });
});
