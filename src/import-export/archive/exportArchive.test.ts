import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { getMediaPath } from '@/domain/media';
import { deleteWord } from '@/storage/deletion';
import { createDraft } from '@/storage/drafts';
import { updateVersion } from '@/storage/versions';

import {
  dumpJournal,
  exportBytes,
  exportParts,
  importBytes,
  readCacheFile,
  TEST_STYLE,
} from '../../../test/support/archives';
import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { CancelledError } from '../createYielder';
import { exportArchive } from './exportArchive';

async function setUpJournal(wordCount = 0) {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal, { birthDate: '2024-09-01' });
  for (let index = 0; index < wordCount; index += 1) {
    const audio = await addTestRecording(journal, journal.cryptography.getRandomBytes(1000));
    await addTestWord(journal, profileId, { correctWord: `word ${index}`, audio });
  }
  const readEntry = async (name: string) =>
    strFromU8(unzipSync(await exportBytes(journal, profileId))[name]!);
  return { journal, profileId, readEntry };
}

test('names the archive and its media after the child and the words', async () => {
  const { journal, profileId } = await setUpJournal();
  const photoMediaId = await addTestMediaFile(journal, 'photo');
  const wordId = await addTestWord(journal, profileId, {
    photoMediaId,
    audio: await addTestRecording(journal),
  });
  const versionId = await addTestVersion(journal, wordId, {
    audio: await addTestRecording(journal),
  });
  await updateVersion(journal, versionId, { audio: await addTestRecording(journal) });
  const deletedInput = {
    correctWord: 'dog',
    childForm: 'goggy',
    audio: await addTestRecording(journal),
  };
  await deleteWord(journal, await addTestWord(journal, profileId, deletedInput));
  await createDraft(journal, profileId, await addTestRecording(journal));

  const { files } = await exportArchive(journal, profileId, { style: TEST_STYLE });

  expect(files.map(({ name }) => name)).toEqual(['Mila’s words 2027-01-11.zip']);
  expect(Object.keys(unzipSync(await readCacheFile(journal, files[0]!.uri))).sort()).toEqual([
    'Photos/spaghetti.jpg',
    'Recently deleted/dog - 2026-12-01 - goggy.m4a',
    'Recordings/Replaced/spaghetti.m4a',
    'Recordings/To name/2027-01-11.m4a',
    'Recordings/spaghetti - 2026-12-01 - pasketti.m4a',
    'Recordings/spaghetti - 2026-12-20 - sketti.m4a',
    'index.html',
    'manifest.json',
    'manifest/page-0001.json',
    'words.csv',
  ]);
});

test('unzip -t accepts the archive', async () => {
  const { journal, profileId } = await setUpJournal(2);
  const audio = await addTestRecording(journal, journal.cryptography.getRandomBytes(200_000));
  await addTestWord(journal, profileId, { correctWord: 'собака 犬', audio });
  const directory = mkdtempSync(join(tmpdir(), 'lellow-archive-'));
  writeFileSync(join(directory, 'archive.zip'), await exportBytes(journal, profileId));

  try {
    const output = execFileSync('unzip', ['-t', 'archive.zip'], { cwd: directory }).toString();
    expect(output).toContain('No errors detected');
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('words.csv has a row for each version, oldest first', async () => {
  const { journal, profileId, readEntry } = await setUpJournal();
  const input = { meaning: 'Any "noodle",\nreally', audio: await addTestRecording(journal) };
  await addTestVersion(journal, await addTestWord(journal, profileId, input));

  const { data } = Papa.parse(await readEntry('words.csv'), { skipEmptyLines: true });

  expect(data).toEqual([
    ["Child's form", 'Correct word', 'Date heard', 'Age', 'Meaning', 'Recording', 'Photo'],
    [
      'pasketti',
      'spaghetti',
      '2026-12-01',
      '2 years 3 months',
      input.meaning,
      'Recordings/spaghetti - 2026-12-01 - pasketti.m4a',
      '',
    ],
    ['sketti', 'spaghetti', '2026-12-20', '2 years 3 months', input.meaning, '', ''],
  ]);
});

test.each(['=1+1', '+1', '-ing', '@SUM(A1)', '=1+1\n2'])(
  'words.csv keeps %j from being a formula',
  async (meaning) => {
    const { journal, profileId, readEntry } = await setUpJournal();
    await addTestWord(journal, profileId, { meaning });

    const { data } = Papa.parse<string[]>(await readEntry('words.csv'));

    expect(data[1]![4]).toBe(`'${meaning}`);
  },
);

test('index.html shows markup in a name, word, form or meaning as text', async () => {
  const journal = await openTestJournal();
  const text = '"></title><script>x</script>';
  const profileId = await addTestProfile(journal, { name: text });
  await addTestWord(journal, profileId, {
    correctWord: text,
    childForm: text,
    meaning: text,
    audio: await addTestRecording(journal),
    photoMediaId: await addTestMediaFile(journal, 'photo'),
  });

  const html = strFromU8(unzipSync(await exportBytes(journal, profileId))['index.html']!);

  expect(html.match(/<script>/g)).toHaveLength(1);
  expect(html).toContain('&quot;&gt;&lt;/title&gt;&lt;script&gt;x&lt;/script&gt;');
});

test('index.html and words.csv leave out a deleted word', async () => {
  const { journal, profileId, readEntry } = await setUpJournal();
  await deleteWord(journal, await addTestWord(journal, profileId));

  expect((await readEntry('index.html')) + (await readEntry('words.csv'))).not.toContain(
    'pasketti',
  );
});

test('reports a missing media file, and the archive still imports', async () => {
  const { journal, profileId } = await setUpJournal(1);
  const audio = await addTestRecording(journal);
  await addTestWord(journal, profileId, { audio });
  await journal.documents.deleteFile(getMediaPath({ ...audio, kind: 'audio' }));
  const otherJournal = await openTestJournal();

  const { files, missingFileCount } = await exportArchive(journal, profileId, {
    style: TEST_STYLE,
  });
  await importBytes(otherJournal, await readCacheFile(journal, files[0]!.uri));

  expect(missingFileCount).toBe(1);
  expect(await dumpJournal(otherJournal)).toEqual(await dumpJournal(journal));
});

test.each([
  ['size', { maxByteCount: 2500, maxEntryCount: 1000 }],
  ['entry', { maxByteCount: 1e9, maxEntryCount: 2 }],
])('past the %s limit it writes parts that each import alone', async (_, partLimits) => {
  const { journal, profileId } = await setUpJournal(5);

  const results = [];
  for (const part of await exportParts(journal, profileId, partLimits)) {
    results.push(await importBytes(await openTestJournal(), part));
  }

  expect(results).toMatchObject([
    { partNumber: 1, isLastPart: false, addedWordCount: 2, addedFileCount: 2 },
    { partNumber: 2, isLastPart: false, addedWordCount: 2, addedFileCount: 2 },
    { partNumber: 3, isLastPart: true, addedWordCount: 1, addedFileCount: 1 },
  ]);
});

test('reports progress for each word', async () => {
  const { journal, profileId } = await setUpJournal(4);
  const onProgress = jest.fn();

  await exportArchive(journal, profileId, { style: TEST_STYLE, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});

test('a cancelled export leaves no file behind', async () => {
  const { journal, profileId } = await setUpJournal(4);
  const controller = new AbortController();

  const exporting = exportArchive(journal, profileId, {
    style: TEST_STYLE,
    signal: controller.signal,
    onProgress: (fraction) => fraction >= 0.5 && controller.abort(),
  });

  await expect(exporting).rejects.toThrow(CancelledError);
  expect(await journal.cache.getDirectoryByteCount('transfers')).toBe(0);
});
