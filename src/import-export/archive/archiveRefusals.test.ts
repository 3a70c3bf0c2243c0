import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';

import {
  dumpJournal,
  editManifest,
  exportBytes,
  importBytes,
  repackArchive,
} from '../../../test/support/archives';
import {
  addTestProfile,
  addTestRecording,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { ArchiveError } from './ArchiveError';
import { calculateCrc32 } from './zipReader';

const PAGE_PATH = 'manifest/page-0001.json';
const RECORDING_PATH = 'Recordings/café - 2026-12-01 - pasketti.m4a';
const RECORDING = strToU8('the bytes of a recording');

let archive: Uint8Array;
let expectedDump: unknown;

beforeAll(async () => {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal);
  await addTestWord(journal, profileId, {
    correctWord: 'café',
    audio: await addTestRecording(journal, RECORDING),
  });
  archive = await exportBytes(journal, profileId);
  expectedDump = await dumpJournal(journal);
});

const addEntry = (name: string) =>
  repackArchive(archive, (files) => ({ ...files, [name]: RECORDING }));

function renameEntries(files: Unzipped, rename: (name: string) => string) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));
}

/** Changes the page's JSON text and updates its hashes in the manifest. */
function editPage(edit: (text: string) => string) {
  let pages: object[] = [];
  const editedArchive = repackArchive(archive, (files) => {
    const bytes = (files[PAGE_PATH] = strToU8(edit(strFromU8(files[PAGE_PATH]!))));
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    pages = [{ path: PAGE_PATH, byteCount: bytes.length, crc32: calculateCrc32(bytes), sha256 }];
  });
  return editManifest(editedArchive, { pages });
}

function overwriteBytes(searchText: string, replacement: number[], relativeOffset = 0) {
  const bytes = Buffer.from(archive);
  bytes.set(replacement, bytes.lastIndexOf(searchText, undefined, 'latin1') + relativeOffset);
  return bytes;
}

function createManyEntries(entryCount: number) {
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `${index}.txt`,
    new Uint8Array(),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'notZip', () => new Uint8Array()],
  ['a text file', 'notZip', () => strToU8('pasketti,spaghetti')],
  ['half an archive', 'truncated', () => archive.slice(0, archive.length / 2)],
  ['an archive without its last byte', 'truncated', () => archive.slice(0, -1)],
  ['an empty ZIP', 'foreignZip', () => zipSync({})],
  ['a ZIP without a manifest', 'foreignZip', () => zipSync({ 'notes.txt': RECORDING })],
  [
    'another app’s manifest',
    'foreignZip',
    () => zipSync({ 'manifest.json': strToU8('{"formatVersion":1}') }),
  ],
  [
    'a newer format',
    'newerFormat',
    () => editManifest(archive, { formatVersion: 2, pages: 'changed' }),
  ],
  ['a parent path', 'unsafePath', () => addEntry('Photos/../../up.jpg')],
  ['a Windows parent path', 'unsafePath', () => addEntry('..\\up.jpg')],
  ['an absolute path', 'unsafePath', () => addEntry('/tmp/up.jpg')],
  ['a drive path', 'unsafePath', () => addEntry('C:\\up.jpg')],
  [
    'a parent path in the manifest',
    'unsafePath',
    () => editPage((text) => text.replace('Recordings/', '../')),
  ],
  ['65,536 entries', 'tooLarge', () => createManyEntries(65_536)],
  [
    'an entry that declares 1 GB',
    'tooLarge',
    () => overwriteBytes('PK\x01\x02', [0, 0, 0, 64], 24),
  ],
  ['a password', 'unsupportedZip', () => overwriteBytes('PK\x01\x02', [1], 8)],
  ['an unknown compression method', 'unsupportedZip', () => overwriteBytes('PK\x01\x02', [12], 10)],
  [
    'two archives in one ZIP',
    'multipleArchives',
    () =>
      repackArchive(archive, (files) => ({
        ...files,
        ...renameEntries(files, (name) => `2/${name}`),
      })),
  ],
  ['a changed recording', 'damaged', () => overwriteBytes('of a recording', [0])],
  ['a changed word', 'damaged', () => overwriteBytes('"childForm":"p', [0x62], 13)],
  ['a changed profile', 'damaged', () => overwriteBytes('"name": "M', [0x4c], 9)],
  [
    'a removed recording',
    'damaged',
    () => repackArchive(archive, (files) => void delete files[RECORDING_PATH]),
  ],
  [
    'an impossible date',
    'damaged',
    () => editPage((text) => text.replace('"2026-12-01"', '"2026-02-30"')),
  ],
  [
    'a path as a media id',
    'damaged',
    () => editPage((text) => text.replaceAll('"mediaId":"', '"mediaId":"../')),
  ],
])('refuses %s as %s and stores nothing', async (_, code, createBytes) => {
  const journal = await openTestJournal();
  const emptyDump = await dumpJournal(journal);

  await expect(importBytes(journal, createBytes())).rejects.toMatchObject({ code });

  expect(await dumpJournal(journal)).toEqual(emptyDump);
  expect(await journal.cache.getDirectoryByteCount('transfers')).toBe(0);
});

test('refuses a file past 4 GB without reading it', async () => {
  const journal = await openTestJournal();
  const read = jest.fn();
  journal.cache.openForReading = async () => ({
    byteCount: 2 ** 32,
    read,
    close: async () => undefined,
  });

  await expect(importBytes(journal, archive)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(read).not.toHaveBeenCalled();
});

test('a changed byte anywhere is either refused or harmless', async () => {
  const compactArchive = repackArchive(archive, (files) => void delete files['index.html']);
  const journal = await openTestJournal();
  await importBytes(journal, archive);

  await fc.assert(
    fc.asyncProperty(
      fc.nat(compactArchive.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const bytes = compactArchive.map((byte, byteIndex) =>
          byteIndex === index ? byte ^ mask : byte,
        );
        await importBytes(journal, bytes).catch((error) =>
          expect(error).toBeInstanceOf(ArchiveError),
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  );

  expect(await dumpJournal(journal)).toEqual(expectedDump);
});

test.each<[string, (files: Unzipped) => Unzipped]>([
  [
    'Finder',
    (files) => ({
      ...renameEntries(files, (name) => `Mila’s words/${name}`.normalize('NFD')),
      '__MACOSX/Mila’s words/._manifest.json': RECORDING,
      'Mila’s words/.DS_Store': new Uint8Array(8),
    }),
  ],
  [
    'Windows',
    (files) =>
      renameEntries(files, (name) => `Mila\\${name}`.replace(/\//g, '\\').replace('é', '_')),
  ],
])('imports an archive that %s has packed again', async (_, repack) => {
  const journal = await openTestJournal();

  await importBytes(journal, repackArchive(archive, repack));

  expect(await dumpJournal(journal)).toEqual(expectedDump);
});
