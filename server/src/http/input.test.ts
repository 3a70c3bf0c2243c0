import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  APPLIED,
  createAudio,
  createDelete,
  createEdit,
  createEvent,
  createRejection,
  createVersion,
  createWord,
  createWords,
  type TestChange,
} from '../../test/changes.js';
import {
  createOwner,
  createRandomHex,
  createReport,
  describeResponse,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { readAllTables } from '../../test/database.js';
import { MAX_MEDIA_BYTES, MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '../limits.js';

const server = useTestInstance();
let owner: Owner;
let word: TestChange;
beforeAll(async () => {
  owner = await createOwner(server);
  ({ word } = await owner.addWord());
});

async function expectNothingStored(run: () => Promise<void>) {
  const initialTables = await readAllTables(server);
  await run();
  expect(await readAllTables(server)).toBe(initialTables);
}

describe.each([
  ['post', '/sessions'],
  ['post', '/sessions/recover'],
  ['put', '/subscription'],
  ['post', '/sync/push'],
  ['post', '/invites'],
  ['post', `/invites/${'a'.repeat(32)}/accept`],
] as const)('%s %s', (method, path) => {
  it.each(['{"secret": ', '', 'null', '[]', '"secret"', '{}', '{"profileId":7,"deviceName":[]}'])(
    'answers the body %j with 400, without echoing it',
    (body) =>
      expectNothingStored(async () => {
        const response = await owner.sendRequest(method, path, body).type('json');
        expect(describeResponse(response)).toBe('400 invalid_request');
        expect(response.text).not.toContain('secret');
      }),
  );
});

describe('unstorable text', () => {
  describe.each([
    ['NUL', 'a\0b'],
    ['a lone high surrogate', 'a\ud83d'],
    ['a lone low surrogate', '\ude00a'],
  ])('with %s', (_name, text) => {
    it('is refused in names', async () => {
      const { code } = await owner.createInvite();
      await expectNothingStored(async () => {
        await owner
          .sendRequest('post', '/sessions', {
            deviceName: text,
            subscription: createReport(server),
          })
          .expect(400);
        await owner
          .sendRequest('post', '/invites', {
            profileId: owner.profileId,
            code: createRandomHex(),
            ownerName: text,
          })
          .expect(400);
        await owner
          .sendRequest('post', `/invites/${code}/accept`, {
            displayName: text,
            clientSecret: createRandomHex(),
          })
          .expect(400);
        await owner.requestPush([], { displayName: text }).expect(400);
      });
    });

    it('is rejected in every text field of a change', () =>
      expectNothingStored(async () => {
        const changes = [
          createEdit(owner.profile, { name: text }),
          ...['correctWord', 'meaning'].map((field) => createWord({ [field]: text })),
          ...['childForm', 'authorName'].map((field) => createVersion(word, { [field]: text })),
          ...['field', 'oldValue', 'newValue'].map((field) => createEvent(word, { [field]: text })),
        ];
        expect(await owner.push(...changes)).toEqual(
          changes.map(() => createRejection('invalid_change')),
        );
      }));
  });
});

describe('a change', () => {
  it.each([
    ['no object', () => null],
    ['an unknown entity', () => ({ ...createWord(), entity: 'member' })],
    ['an unknown operation', () => ({ ...createWord(), operation: 'merge' })],
    [
      'an uppercase id',
      () => ({ ...createWord(), recordId: 'A'.repeat(8) + randomUUID().slice(8) }),
    ],
    ['a fractional timestamp', () => ({ ...createWord(), updatedAt: 1.5 })],
    ['a timestamp beyond any date', () => createWord({ createdAt: 1e18 })],
    ['a number as text', () => createWord({ correctWord: 7 })],
    ['blank text', () => createWord({ correctWord: ' \n' })],
    ['101 code units', () => createWord({ correctWord: '😀'.repeat(50) + 'a' })],
    ['30 February', () => createVersion(word, { heardOn: '2024-02-30' })],
    ['29 February of a common year', () => createEdit(owner.profile, { birthDate: '2023-02-29' })],
    ['a path as a media id', () => createWord({ photoMediaId: '../photo.jpg' })],
    [
      'levels outside base 32',
      () => createVersion(word, { audio: createAudio(randomUUID(), { levels: 'xyz' }) }),
    ],
    ['a delete of the profile', () => createDelete(owner.profile, [])],
  ])('with %s is rejected', (_name, createChange) =>
    expectNothingStored(async () => {
      expect(await owner.push(createChange())).toEqual([createRejection('invalid_change')]);
    }),
  );

  it.each([
    '😀'.repeat(50),
    'まだ',
    'مرحبا',
    `'); drop table records; --`,
    '"\\u0000\\',
    '<b>{a,b}</b>',
  ])('keeps the text %j', async (correctWord) => {
    const change = createWord({ correctWord });
    await owner.push(change);
    expect(await owner.findRecord(change)).toMatchObject({ correctWord });
  });

  it('with an arbitrary value in any property gets a result', async () => {
    const version = createVersion(word, { audio: createAudio() });
    const keyArbitrary = fc.constantFrom(
      ...Object.keys(version),
      ...Object.keys(version.fields ?? {}),
    );
    const changeArbitrary = fc
      .tuple(keyArbitrary, fc.jsonValue({ stringUnit: 'binary' }))
      .map(([key, value]) => ({
        ...createVersion(word, { [key]: value }),
        [key]: value,
      }));
    const changes = fc.sample(changeArbitrary, { seed: 1, numRuns: 500 });
    expect(await (await owner.addProfile()).push(word, ...changes)).toHaveLength(501);
  });
});

describe('a URL', () => {
  it.each([
    ['/sync/pull', '400 invalid_request'],
    ['/sync/pull?profileId=%00', '400 invalid_request'],
    ['/sync/pull?profileId=ID&profileId=ID', '400 invalid_request'],
    ['/sync/pull?profileId=ID&limit=0', '400 invalid_request'],
    ['/sync/pull?profileId=ID&since=%00', '409 cursor_invalid'],
    ['/media/%E0%A4%A?profileId=ID', '400 invalid_request'],
    ['/media/photo.jpg?profileId=ID', '400 invalid_request'],
    ['/unknown', '404 not_found'],
  ])('%s answers %s', async (path, expected) => {
    expect(
      describeResponse(await owner.sendRequest('get', path.replaceAll('ID', owner.profileId))),
    ).toBe(expected);
  });
});

describe('size limits', () => {
  it('accept 2,000 changes', async () => {
    const results = await (await owner.addProfile()).push(...createWords(MAX_PUSH_CHANGE_COUNT));
    expect(results).toEqual(Array(MAX_PUSH_CHANGE_COUNT).fill(APPLIED));
  });

  it('refuse 2,001 changes', () =>
    expectNothingStored(async () => {
      expect(
        describeResponse(await owner.requestPush(createWords(MAX_PUSH_CHANGE_COUNT + 1))),
      ).toBe('413 too_many_changes');
    }));

  it.each([
    ['POST', '/sync/push', MAX_PUSH_BYTES],
    ['PUT', `/media/${randomUUID()}`, MAX_MEDIA_BYTES],
  ])('refuse an oversized %s before its body is sent', async (method, path, maxBytes) => {
    const request = createHttpRequest(`${server.url}${path}?profileId=${owner.profileId}`, {
      method,
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-length': maxBytes + 1,
        'x-content-sha256': '0'.repeat(64),
      },
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('apply to the decompressed body', async () => {
    const body = gzipSync(JSON.stringify({ padding: ' '.repeat(MAX_PUSH_BYTES) }));
    const response = await owner
      .sendRequest('post', '/sync/push', body)
      .set('content-encoding', 'gzip');
    expect(describeResponse(response)).toBe('413 payload_too_large');
  });
});
