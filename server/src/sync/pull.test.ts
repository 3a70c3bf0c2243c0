import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEdit,
  createEvent,
  createProfile,
  createSnapshot,
  createVersion,
  createWord,
  createWords,
} from '../../test/changes.js';
import {
  createOwner,
  describeResponse,
  Device,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { holdTransaction, waitForBlockedQueries } from '../../test/database.js';
import { recordSchema } from './recordSchemas.js';

const server = useTestInstance();
let owner: Owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

async function pullToEnd(since: string, limit?: number) {
  const ids: string[] = [];
  for (let cursor = since; ;) {
    const page = await owner.pull(cursor, limit);
    ids.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
    if (!page.hasMore) return { ids, cursor };
  }
}

describe('the cursor', () => {
  it('returns each record once across pages', async () => {
    const { cursor } = await owner.pull();
    const words = createWords(7);
    await owner.push(...words);
    expect((await pullToEnd(cursor, 3)).ids).toEqual(words.map(({ recordId }) => recordId));
  });

  it('does not skip a slow push that a later push overlaps', async () => {
    const { word } = await owner.addWord();
    const laterWord = createWord();
    const start = await owner.pull();
    // The first push stalls in the middle of its write, on the word's row.
    const commitTransaction = await holdTransaction(
      server,
      'select from records where id = $1 for update',
      [word.recordId],
    );
    const slowPush = owner.push(createEdit(word, { meaning: 'slow' }));
    await waitForBlockedQueries(server, 1);
    const laterPush = owner.push(laterWord);
    await waitForBlockedQueries(server, 2);

    const concurrentPull = await pullToEnd(start.cursor);
    await commitTransaction();
    await Promise.all([slowPush, laterPush]);
    const finalPull = await pullToEnd(concurrentPull.cursor);

    expect([...concurrentPull.ids, ...finalPull.ids]).toEqual([word.recordId, laterWord.recordId]);
  });

  it('gives a continuous puller every record of overlapping pushes', async () => {
    const batches = Array.from({ length: 40 }, (_, index) => createWords(index % 2 ? 1 : 50));
    let { cursor } = await owner.pull();
    let isPushing = true;
    const pushes = Promise.all(batches.map((words) => owner.push(...words))).finally(
      () => (isPushing = false),
    );

    const pulledIds = [];
    for (let isLastRound = false; !isLastRound;) {
      isLastRound = !isPushing;
      const round = await pullToEnd(cursor, 100);
      pulledIds.push(...round.ids);
      cursor = round.cursor;
    }
    await pushes;

    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map(({ recordId }) => recordId)
        .sort(),
    );
  });

  it('is refused beyond the head', async () => {
    const { cursor } = await owner.pull();
    expect(describeResponse(await owner.requestPull(`${cursor}0`))).toBe('409 cursor_invalid');
  });
});

describe('a page', () => {
  it("holds a word's records adjacently", async () => {
    const { cursor } = await owner.pull();
    const [first, second] = [createWord(), createWord()];
    const version = createVersion(first);
    await owner.push(first, second, version);
    expect((await pullToEnd(cursor)).ids).toEqual(
      [first, version, second].map(({ recordId }) => recordId),
    );
  });

  it('matches the published schema exactly', async () => {
    const { word, version } = await owner.addWord();
    await owner.push(createSnapshot(createEvent(word)), createEdit(version, { childForm: 'yeyo' }));
    await owner.addEditor();
    const { records } = await owner.pull();
    expect(records.map((record) => recordSchema.parse(record))).toEqual(records);
  });

  it('is compressed', async () => {
    await owner.push(...createWords(20));
    await owner.requestPull().set('accept-encoding', 'gzip').expect('content-encoding', 'gzip');
  });
});

describe("a push response's cursor", () => {
  it('continues after a first upload', async () => {
    const profile = createProfile();
    const device = new Device(server, owner.token, profile.recordId);
    const word = createWord();
    const first = await device.requestPush([createSnapshot(profile), createSnapshot(word)]);
    const second = await device.requestPush([createVersion(word), createEvent(word)], {
      cursor: first.body.cursor,
    });
    expect(second.body.cursor).toBe((await device.pull()).cursor);
  });

  it('is absent when the device is behind', async () => {
    const { cursor } = await owner.pull();
    await owner.addWord();
    expect((await owner.requestPush([createWord()], { cursor })).body).not.toHaveProperty('cursor');
  });

  it.each([
    ['trimmed', () => createWord({ correctWord: ' yellow ' })],
    ['clamped', () => ({ ...createWord(), updatedAt: server.getTime() + 60_000 })],
    ['rejected', () => createVersion(createWord())],
    ['an edit', () => createEdit(owner.profile, { name: 'Otto' })],
  ])('is absent when a change is %s', async (_name, createChange) => {
    const { cursor } = await owner.pull();
    expect((await owner.requestPush([createChange()], { cursor })).body).not.toHaveProperty(
      'cursor',
    );
  });
});
