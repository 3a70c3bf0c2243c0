import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPLIED,
  createAudio,
  createDelete,
  createEdit,
  createEvent,
  createPurge,
  createRejection,
  createRestore,
  createSnapshot,
  createVersion,
  createWord,
  SUPERSEDED,
  type TestChange,
} from '../../test/changes.js';
import { createOwner, useTestInstance, type Owner } from '../../test/client.js';

const server = useTestInstance();
const mediaId = randomUUID();
let owner: Owner;
let word: TestChange;
let version: TestChange;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ word, version } = await owner.addWord({ audio: createAudio(mediaId) }));
});

const deleteWord = () => createDelete(word, [version], [mediaId]);
const getDeletedAt = async (record: TestChange) => (await owner.findRecord(record))?.deletedAt;

/** What a device pushes when it replaces the version's recording. */
function replaceRecording(updatedAt = 100, newMediaId: string = randomUUID()) {
  const fields = {
    type: 'recordingReplaced',
    versionId: version.recordId,
    oldMediaId: mediaId,
    newMediaId,
  };
  return [
    createEdit(version, { audio: createAudio(newMediaId) }, updatedAt),
    createEvent(word, fields),
  ];
}

describe('deleting a word', () => {
  it("sets only the word's deletedAt, from the server clock", async () => {
    const startTime = server.getTime();
    expect(await owner.push(deleteWord())).toEqual([APPLIED]);
    expect(await getDeletedAt(word)).toBeGreaterThanOrEqual(startTime);
    expect(await getDeletedAt(version)).toBeNull();
  });

  it.each([
    ['version', () => [createVersion(word)]],
    ['recording', () => replaceRecording()],
  ])('is superseded by an unseen %s that arrived earlier', async (_name, createChanges) => {
    await owner.push(...createChanges());
    expect(await owner.push(deleteWord())).toEqual([SUPERSEDED]);
    expect(await getDeletedAt(word)).toBeNull();
  });

  it.each([
    ['version', () => [createVersion(word)]],
    ['recording', () => replaceRecording()],
  ])('is undone by an unseen %s that arrives later', async (_name, createChanges) => {
    await owner.push(deleteWord());
    await owner.push(...createChanges());
    expect(await getDeletedAt(word)).toBeNull();
  });

  it('is undone by an unseen recording that loses its merge', async () => {
    const newerMediaId = randomUUID();
    await owner.push(
      ...replaceRecording(150, newerMediaId),
      createDelete(word, [version], [mediaId, newerMediaId]),
    );
    expect(await owner.push(...replaceRecording(100))).toEqual([SUPERSEDED, APPLIED]);
    expect(await getDeletedAt(word)).toBeNull();
  });

  it('is not undone by text edits or a trim', async () => {
    await owner.push(deleteWord());
    await owner.push(
      createEdit(word, { meaning: 'sun' }, 500),
      createEdit(
        version,
        { childForm: 'yeyo', audio: createAudio(mediaId, { trimEndMs: 5 }) },
        500,
      ),
      createEvent(word),
    );
    expect(await getDeletedAt(word)).toEqual(expect.any(Number));
  });

  it('applies after an undone delete, even with an older timestamp', async () => {
    const unseen = createVersion(word);
    await owner.push(deleteWord(), unseen);
    expect(await owner.push(createDelete(word, [version, unseen], [mediaId], 150))).toEqual([
      APPLIED,
    ]);
  });

  it('loses to a newer restore', async () => {
    await owner.push(deleteWord(), createRestore(word));
    expect(await owner.push(deleteWord())).toEqual([SUPERSEDED]);
  });

  it('survives a first upload of the word and its versions', async () => {
    const deletedWord = createWord();
    const seen = createVersion(deletedWord);
    await owner.push(
      { ...createSnapshot(deletedWord, { deletedAt: 50 }), seenVersionIds: [seen.recordId] },
      createSnapshot(seen),
    );
    expect(await getDeletedAt(deletedWord)).toBe(50);
  });
});

describe('restoring a word', () => {
  it('returns all of its records in the next pull', async () => {
    const event = createEvent(word);
    await owner.push(event, deleteWord());
    const { cursor } = await owner.pull();
    await owner.push(createRestore(word));
    const ids = (await owner.pull(cursor)).records.map(({ id }) => id);
    expect(ids.sort()).toEqual([word, version, event].map(({ recordId }) => recordId).sort());
  });
});

describe('deleting a version', () => {
  let sibling: TestChange;
  beforeEach(async () => {
    sibling = createVersion(word);
    await owner.push(sibling);
  });
  const deleteVersion = () => createDelete(version, [version], [mediaId]);

  it('is undone by an unseen recording', async () => {
    expect(await owner.push(deleteVersion())).toEqual([APPLIED]);
    await owner.push(...replaceRecording());
    expect(await getDeletedAt(version)).toBeNull();
  });

  it('supersedes the second of two concurrent deletes that would empty the word', async () => {
    const results = await Promise.all([
      owner.push(deleteVersion()),
      owner.push(createDelete(sibling, [sibling])),
    ]);
    expect(
      results
        .flat()
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['applied', 'superseded']);
  });

  it("purges only that version's events", async () => {
    const [ownEvent, wordEvent] = [
      createEvent(word, { versionId: version.recordId }),
      createEvent(word),
    ];
    await owner.push(ownEvent, wordEvent, deleteVersion(), createPurge(version));
    expect(await owner.findRecord(ownEvent)).toBeUndefined();
    expect(await owner.findRecord(wordEvent)).toBeDefined();
  });

  it('rejects a recording for a purged version', async () => {
    await owner.push(deleteVersion(), createPurge(version));
    expect(await owner.push(...replaceRecording())).toEqual([
      createRejection('version_purged'),
      createRejection('version_purged'),
    ]);
  });
});

describe('purging a word', () => {
  it('deletes its files at once', async () => {
    await owner.upload(mediaId).expect(200);
    await owner.push(deleteWord(), createPurge(word));
    await owner.download(mediaId).expect(404);
    expect(await owner.findRecord(mediaId)).toEqual({
      entity: 'tombstone',
      id: mediaId,
      purgedEntity: 'media',
    });
  });

  it('keeps a file that another word references', async () => {
    await owner.upload(mediaId);
    await owner.addWord({ audio: createAudio(mediaId) });
    await owner.push(deleteWord(), createPurge(word));
    await owner.download(mediaId).expect(200);
  });

  it('is superseded once a new version has restored the word', async () => {
    await owner.push(deleteWord(), createVersion(word));
    expect(await owner.push(createPurge(word))).toEqual([SUPERSEDED]);
  });

  it('is superseded for an editor', async () => {
    const editor = await owner.addEditor();
    expect(await editor.push(deleteWord(), createPurge(word))).toEqual([APPLIED, SUPERSEDED]);
  });

  it("is not brought forward by the deletedAt of an editor's snapshot", async () => {
    const editor = await owner.addEditor();
    const seenIds = { seenVersionIds: [version.recordId], seenMediaIds: [mediaId] };
    const startTime = server.getTime();
    await editor.push({ ...createSnapshot(word, { deletedAt: 2 }, 900), ...seenIds });

    expect(await getDeletedAt(word)).toBeGreaterThanOrEqual(startTime);
  });

  it.each([
    ['an edit', () => createEdit(word, { meaning: 'sun' }, 900), createRejection('word_purged')],
    ['a restore', () => createRestore(word, 900), createRejection('word_purged')],
    ['a new version', () => createVersion(word), createRejection('word_purged')],
    ['a snapshot', () => createSnapshot(word, {}, 900), SUPERSEDED],
    ['another delete', () => deleteWord(), APPLIED],
    ['a version that had already arrived', () => version, APPLIED],
  ])('is not undone by %s', async (_name, createChange, expected) => {
    await owner.push(deleteWord(), createPurge(word));
    expect(await owner.push(createChange())).toEqual([expected]);
    expect((await owner.pull()).records.map(({ entity }) => entity).sort()).toEqual([
      'member',
      'profile',
      'tombstone',
      'tombstone',
    ]);
  });
});
