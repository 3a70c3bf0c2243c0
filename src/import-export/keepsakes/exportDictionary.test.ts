import { strFromU8 } from 'fflate';

import { getMediaPath } from '@/domain/media';
import { deleteWord } from '@/storage/deletion';
import { words } from '@/storage/schema';

import { generateJournal } from '../../../dev/generateJournal';
import { readCacheFile, TEST_STYLE } from '../../../test/support/archives';
import { createTestPrinter } from '../../../test/support/documentServices';
import {
  addTestMediaFile,
  addTestProfile,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { createTestPhotoServices } from '../../../test/support/photoServices';
import { createTestStorageServices } from '../../../test/support/storageServices';
import { getSectionLetter } from './dictionary';
import {
  exportDictionary,
  MAX_VOLUME_PHOTO_COUNT,
  MAX_VOLUME_WORD_COUNT,
} from './exportDictionary';

async function setUpJournal() {
  const storage = createTestStorageServices();
  const journal = await openTestJournal(storage);
  const services = {
    printer: createTestPrinter(storage),
    ...createTestPhotoServices(storage.disk),
  };
  async function printDictionary(profileId: string, regionCode = 'GB') {
    const result = await exportDictionary(journal, services, profileId, {
      style: TEST_STYLE,
      regionCode,
    });
    const pages = await Promise.all(result.files.map(({ uri }) => readCacheFile(journal, uri)));
    return { ...result, volumes: pages.map((bytes) => strFromU8(bytes)) };
  }
  return { journal, services, printDictionary };
}

const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

test('prints a cover, then live words from A to Z with their forms and ages', async () => {
  const { journal, printDictionary } = await setUpJournal();
  const profileId = await addTestProfile(journal, { birthDate: '2024-09-10' });
  await addTestVersion(journal, await addTestWord(journal, profileId));
  await addTestWord(journal, profileId, {
    correctWord: 'Éclair',
    childForm: 'claire',
    meaning: '<b>Cake',
  });
  await deleteWord(journal, await addTestWord(journal, profileId, { correctWord: 'dog' }));

  const { files, volumes } = await printDictionary(profileId);

  expect(files).toMatchObject([{ name: 'Mila’s dictionary.pdf', type: 'pdf' }]);
  const text = volumes[0]!.split('<body>')[1]!.replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toMatch(/^ Mila ’s dictionary 2 words 2026-12-01 – 2026-12-20 /);
  expect(text).toContain(
    'E Éclair &lt;b&gt;Cake claire 2 years 2 months S spaghetti pasketti 2 years 2 months sketti 2 years 3 months',
  );
  expect(text).not.toContain('dog');
});

test('embeds a thumbnail of each photo and reports a missing one', async () => {
  const { journal, services, printDictionary } = await setUpJournal();
  const encodePhoto = jest.spyOn(services.photoEncoder, 'encodePhoto');
  const profileId = await addTestProfile(journal);
  const photoMediaId = await addTestMediaFile(journal, 'photo', Buffer.from('pasta'));
  await addTestWord(journal, profileId, { photoMediaId });
  await addTestWord(journal, profileId, { photoMediaId: journal.cryptography.createId() });

  const { volumes, missingFileCount } = await printDictionary(profileId);

  const photoUri = await journal.documents.getUri(
    getMediaPath({ mediaId: photoMediaId, kind: 'photo' }),
  );
  expect(encodePhoto.mock.calls).toEqual([[photoUri, 480]]);
  expect(volumes[0]).toContain(`data:image/jpeg;base64,${btoa('jpeg(pasta)')}`);
  expect(missingFileCount).toBe(1);
});

test.each([
  ['US', '612pt 792pt'],
  ['DE', '595pt 842pt'],
])('uses the paper size of region %s', async (regionCode, size) => {
  const { journal, printDictionary } = await setUpJournal();

  const { volumes } = await printDictionary(await addTestProfile(journal), regionCode);

  expect(volumes[0]).toContain(`size: ${size}`);
});

test('splits thousands of words into volumes', async () => {
  const { journal, printDictionary } = await setUpJournal();
  const { profileId } = await generateJournal(journal, MAX_VOLUME_WORD_COUNT + 1);

  const { files, volumes } = await printDictionary(profileId);

  expect(files[1]!.name).toBe('Mila’s dictionary (part 2 of 2).pdf');
  expect(volumes.map((html) => countMatches(html, /<h3>/g))).toEqual([MAX_VOLUME_WORD_COUNT, 1]);
});

test('splits hundreds of photos into volumes', async () => {
  const { journal, printDictionary } = await setUpJournal();
  const { profileId } = await generateJournal(journal, MAX_VOLUME_PHOTO_COUNT + 1);
  const photoMediaId = await addTestMediaFile(journal, 'photo');
  await journal.database.write((session) => session.update(words).set({ photoMediaId }));

  const { volumes } = await printDictionary(profileId);

  expect(volumes.map((html) => countMatches(html, /<img/g))).toEqual([MAX_VOLUME_PHOTO_COUNT, 1]);
});

test.each([
  ['Éclair', 'E'],
  ['¡hola!', 'H'],
  ['ёж', 'Е'],
  ['йод', 'Й'],
  ['がっこう', 'か'],
  ['犬', '字'],
  ['3 bears', '#'],
  ['🐶', '#'],
])('files %s under %s', (correctWord, letter) => {
  expect(getSectionLetter(correctWord)).toBe(letter);
});
