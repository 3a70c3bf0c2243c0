import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPLIED,
  createDelete,
  createRejection,
  createWord,
  createWords,
} from '../../test/changes.js';
import {
  createJpeg,
  createOwner,
  describeResponse,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { computeSha256 } from '../access/secrets.js';
import { MAX_MEDIA_BYTES, RECORD_QUOTA_BYTES } from '../limits.js';

const QUOTA_BYTES = MAX_MEDIA_BYTES + 10 * RECORD_QUOTA_BYTES;
const server = useTestInstance({ environment: { ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTES) } });
const id = randomUUID();
let owner: Owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

const readFixture = (name: string) =>
  readFileSync(new URL(`../../test/fixtures/${name}`, import.meta.url));

describe('an upload', () => {
  it('returns intact at the size limit, with its size and checksum', async () => {
    const content = createJpeg(MAX_MEDIA_BYTES);
    await owner
      .upload(id, content)
      .expect(200, { size: content.length, sha256: computeSha256(content) });
    const { body, headers } = await owner.download(id);
    expect(content.equals(body)).toBe(true);
    expect(headers).toMatchObject({
      'content-length': `${content.length}`,
      'x-content-sha256': computeSha256(content),
    });
  });

  it.each(['tone.m4a', 'tone-mp42.mp4', 'tone-fragmented.mp4'])(
    'of %s is served as audio',
    async (name) => {
      await owner.upload(id, readFixture(name)).set('content-type', 'text/html').expect(200);
      await owner.download(id).expect('content-type', 'audio/mp4');
    },
  );

  it.each(['3gp4', '3g2a', 'M4B ', 'M4V ', 'qt  ', 'dash'])(
    'of audio with the brand "%s" is served as audio',
    async (brand) => {
      const content = Buffer.from(readFixture('tone.m4a'));
      content.write(brand, 8, 'latin1');
      await owner.upload(id, content).expect(200);
      await owner.download(id).expect('content-type', 'audio/mp4');
    },
  );

  it.each([
    ['video', readFixture('video.mp4')],
    ['PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['HTML', Buffer.from('<html></html>')],
    ['nothing', Buffer.alloc(0)],
  ])('of %s is refused and not stored', async (_name, content) => {
    expect(describeResponse(await owner.upload(id, content))).toBe('415 unsupported_media_type');
    await owner.download(id).expect(404);
  });

  it('with another checksum is refused and not stored', async () => {
    expect(describeResponse(await owner.upload(id, createJpeg(), '0'.repeat(64)))).toBe(
      '400 checksum_mismatch',
    );
    await owner.download(id).expect(404);
  });

  it('can be repeated, also simultaneously', async () => {
    const content = createJpeg();
    await Promise.all([
      owner.upload(id, content).expect(200),
      owner.upload(id, content).expect(200),
    ]);
  });

  it('never replaces a stored file', async () => {
    const content = createJpeg();
    await owner.upload(id, content);
    expect(describeResponse(await owner.upload(id))).toBe('409 media_conflict');
    expect((await owner.download(id)).body).toEqual(content);
  });

  it('is reachable only through its own profile', async () => {
    await owner.upload(id);
    await (await createOwner(server)).download(id).expect(404);
    await (await (await owner.addProfile()).addEditor()).download(id).expect(404);
  });
});

describe('the quota', () => {
  it("holds for simultaneous uploads to an account's profiles", async () => {
    const devices = [owner, await owner.addProfile()];
    const responses = await Promise.all(
      devices.map((device) => device.upload(id, createJpeg(MAX_MEDIA_BYTES * 0.6))),
    );
    expect(responses.map(describeResponse).sort()).toEqual(['200', '413 storage_full']);
  });

  it('rejects new records when it is exhausted, and still applies deletes', async () => {
    const word = createWord();
    await owner.upload(id, createJpeg(MAX_MEDIA_BYTES));
    await owner.push(word, ...createWords(8));
    expect(await owner.push(createWord(), createDelete(word, []))).toEqual([
      createRejection('storage_full'),
      APPLIED,
    ]);
  });
});
