import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPLIED,
  createAudio,
  createDelete,
  createEdit,
  createEvent,
  createProfile,
  createRejection,
  createRestore,
  createVersion,
  createWord,
  createWords,
  SUPERSEDED,
} from '../../test/changes.js';
import {
  createOwner,
  describeResponse,
  Device,
  useTestInstance,
  type Owner,
} from '../../test/client.js';
import { DAY_MS } from '../limits.js';

const server = useTestInstance();
let owner: Owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('last writer wins', () => {
  it('keeps concurrent edits of different fields', async () => {
    const { word } = await owner.addWord();
    await owner.push(createEdit(word, { correctWord: 'gold' }, 200));
    expect(await owner.push(createEdit(word, { meaning: 'sun' }, 100))).toEqual([APPLIED]);
    expect(await owner.findRecord(word)).toMatchObject({ correctWord: 'gold', meaning: 'sun' });
  });

  it('gives each field its newest edit, in any order of arrival', async () => {
    const editsArbitrary = fc.uniqueArray(
      fc.record({
        field: fc.constantFrom('correctWord', 'meaning'),
        at: fc.integer({ min: 2, max: 50 }),
      }),
      { selector: ({ at }) => at, minLength: 1, maxLength: 6 },
    );
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const { word } = await owner.addWord();
      for (const { field, at } of edits)
        await owner.push(createEdit(word, { [field]: `${at}` }, at));
      const newest = edits
        .toSorted((first, second) => first.at - second.at)
        .map(({ field, at }) => [field, `${at}`]);
      expect(await owner.findRecord(word)).toMatchObject(Object.fromEntries(newest));
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('returns the winner to the device that lost', async () => {
    const { word } = await owner.addWord();
    await owner.push(createEdit(word, { meaning: 'new' }, 200));
    const { cursor } = await owner.pull();
    expect(await owner.push(createEdit(word, { meaning: 'old' }, 100))).toEqual([SUPERSEDED]);
    expect(await owner.findRecord(word, cursor)).toMatchObject({ meaning: 'new' });
  });

  it('clamps a future timestamp, so that a later edit can win', async () => {
    const { word } = await owner.addWord();
    await owner.push(createEdit(word, { meaning: 'fast clock' }, server.getTime() + DAY_MS));
    server.advanceClock(1000);
    expect(await owner.push(createEdit(word, { meaning: 'later' }, server.getTime()))).toEqual([
      APPLIED,
    ]);
  });

  it("keeps the order of a device's clamped changes when the server clock steps back", async () => {
    const { word } = await owner.addWord();
    const future = server.getTime() + DAY_MS;
    await owner.push(
      createEdit(word, { meaning: 'first' }, future),
      createEdit(word, { meaning: 'second' }, future + 1),
    );
    server.advanceClock(-5000);
    await owner.push(createEdit(word, { meaning: 'third' }, future + 2));
    expect(await owner.findRecord(word)).toMatchObject({ meaning: 'third' });
  });

  it('merges audio as one field', async () => {
    const { version } = await owner.addWord({ audio: createAudio() });
    const replacement = createAudio();
    await owner.push(createEdit(version, { audio: replacement }, 200));
    await owner.push(
      createEdit(version, { audio: createAudio(randomUUID(), { trimEndMs: 500 }) }, 100),
    );
    expect((await owner.findRecord(version))?.audio).toEqual(replacement);
  });

  it('stores no derived or unknown field', async () => {
    const word = createWord({ normalizedKey: 'yellow', photoPath: '/photo.jpg' });
    await owner.push(word);
    expect(JSON.stringify(await owner.findRecord(word))).not.toMatch(/normalizedKey|photoPath/);
  });
});

describe('idempotency', () => {
  it('does not apply a repeated edit over a later one', async () => {
    const { word } = await owner.addWord();
    const edit = createEdit(word, { meaning: 'repeated' }, server.getTime() + DAY_MS);
    await owner.push(edit);
    server.advanceClock(1000);
    await owner.push(createEdit(word, { meaning: 'later' }, server.getTime()));
    expect(await owner.push(edit)).toEqual([APPLIED]);
    expect(await owner.findRecord(word)).toMatchObject({ meaning: 'later' });
  });

  it('writes nothing for a repeated push', async () => {
    const word = createWord();
    const changes = [
      word,
      createVersion(word),
      createEvent(word),
      createEdit(word, { meaning: 'sun' }),
    ];
    const results = await owner.push(...changes);
    const { cursor } = await owner.pull();
    expect(await owner.push(...changes)).toEqual(results);
    expect((await owner.pull(cursor)).records).toEqual([]);
  });

  it('applies simultaneous copies of a first push once', async () => {
    const profile = createProfile();
    const device = new Device(server, owner.token, profile.recordId);
    const word = createWord();
    await Promise.all([device.push(profile, word), device.push(profile, word)]);
    expect((await device.pull()).records.map(({ entity }) => entity)).toEqual([
      'member',
      'profile',
      'word',
    ]);
  });
});

describe('rejection', () => {
  it('affects only the bad change', async () => {
    expect(await owner.push(createWord(), createWord({ correctWord: '' }), createWord())).toEqual([
      APPLIED,
      createRejection('invalid_change'),
      APPLIED,
    ]);
  });

  it('can be retried under the same id', async () => {
    const word = createWord();
    const version = createVersion(word);
    expect(await owner.push(version)).toEqual([createRejection('word_not_found')]);
    expect(await owner.push(word, version)).toEqual([APPLIED, APPLIED]);
  });

  it('answers an edit of an unknown record', async () => {
    expect(await owner.push(createEdit(createWord(), { meaning: 'sun' }))).toEqual([
      createRejection('record_not_found'),
    ]);
  });

  it('keeps a version under its word', async () => {
    const { version } = await owner.addWord();
    const { word } = await owner.addWord();
    expect(await owner.push(createEdit(version, { wordId: word.recordId }))).toEqual([
      createRejection('immutable_field'),
    ]);
  });

  it("answers an event that names another word's version", async () => {
    const { version } = await owner.addWord();
    const { word } = await owner.addWord();
    expect(await owner.push(createEvent(word, { versionId: version.recordId }))).toEqual([
      createRejection('invalid_change'),
    ]);
  });

  it("answers an editor's change of the profile", async () => {
    const editor = await owner.addEditor();
    expect(await editor.push(createEdit(owner.profile, { name: 'Otto' }))).toEqual([
      createRejection('forbidden'),
    ]);
  });

  it('creates no profile from a push without the profile record', async () => {
    const response = await new Device(server, owner.token, randomUUID()).requestPush([
      createWord(),
    ]);
    expect(describeResponse(response)).toBe('404 profile_not_found');
  });
});

describe('isolation', () => {
  it("keeps another family's record with the same id apart", async () => {
    const { word } = await owner.addWord();
    const otherOwner = await createOwner(server);
    await otherOwner.push({
      ...createWord({ correctWord: 'other' }),
      recordId: word.recordId,
      updatedAt: 500,
    });
    expect(await owner.findRecord(word)).toMatchObject({ correctWord: 'yellow' });
  });

  it("does not attach a version to another profile's word", async () => {
    const { word } = await owner.addWord();
    const sibling = await owner.addProfile();
    expect(await sibling.push(createVersion(word))).toEqual([createRejection('word_not_found')]);
  });
});

describe('authors', () => {
  const claimedAuthor = { authorId: randomUUID(), authorName: 'Uncle' };

  it.each(['normal', 'restore'])("replaces an editor's stated author in %s mode", async (mode) => {
    const editor = await owner.addEditor();
    const version = createVersion((await owner.addWord()).word, claimedAuthor);
    await editor.requestPush([version], { mode });
    expect(await owner.findRecord(version)).toMatchObject({
      authorId: editor.authorId,
      authorName: 'Grandma',
    });
  });

  it("keeps the author of the owner's imported entry", async () => {
    const { version } = await owner.addWord(claimedAuthor);
    expect(await owner.findRecord(version)).toMatchObject(claimedAuthor);
  });

  it("stamps the owner's own entry with the account id and display name", async () => {
    await owner.requestPush([], { displayName: 'Ana' });
    const { version } = await owner.addWord({ authorName: '' });
    expect(await owner.findRecord(version)).toMatchObject({
      authorId: owner.authorId,
      authorName: 'Ana',
    });
  });

  it('keeps the author through an edit', async () => {
    const { version } = await owner.addWord();
    await owner.push(createEdit(version, claimedAuthor));
    expect(await owner.findRecord(version)).toMatchObject({ authorId: owner.authorId });
  });

  it("renames the caller's member record", async () => {
    const editor = await owner.addEditor();
    await editor.requestPush([], { displayName: 'Nana' });
    expect(await owner.findRecord(editor.authorId)).toMatchObject({ displayName: 'Nana' });
  });

  it('never changes a history event', async () => {
    const event = createEvent((await owner.addWord()).word, { newValue: 'first' });
    await owner.push(event, createEdit(event, { ...event.fields, newValue: 'second' }));
    expect(await owner.findRecord(event)).toMatchObject({ newValue: 'first' });
  });
});

describe('the word limit', () => {
  let editor: Device;
  beforeEach(async () => {
    await owner.reportSubscription({ unlimitedWords: false });
    editor = await owner.addEditor();
  });

  it("counts an editor's words across the owner's profiles", async () => {
    await (await owner.addProfile()).push(...createWords(4));
    expect(await editor.push(...createWords(2))).toEqual([
      APPLIED,
      createRejection('word_limit_reached'),
    ]);
  });

  it('counts restored words and no deleted ones', async () => {
    const word = createWord();
    await owner.push(word, ...createWords(4));
    expect(await editor.push(createDelete(word, []), createWord(), createRestore(word))).toEqual([
      APPLIED,
      APPLIED,
      createRejection('word_limit_reached'),
    ]);
  });

  it("blocks neither the owner's upload nor an editor's version", async () => {
    await owner.push(...createWords(5));
    const { word } = await owner.addWord();
    expect(await editor.push(createVersion(word))).toEqual([APPLIED]);
  });

  it('is reported in the pull', async () => {
    await owner.push(...createWords(3));
    expect((await editor.pull()).remainingWordCount).toBe(2);
  });
});
