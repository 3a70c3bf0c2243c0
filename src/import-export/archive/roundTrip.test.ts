import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { deleteVersion, deleteWord } from '@/storage/deletion';
import { createDraft } from '@/storage/drafts';
import { updateVersion } from '@/storage/versions';
import { updateWord } from '@/storage/words';

import { dumpJournal, exportParts, importBytes } from '../../../test/support/archives';
import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { createTestStorageServices } from '../../../test/support/storageServices';

const text = fc.oneof(
  fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
    .map((value) => `a${value}`.slice(0, 40)),
  fc.constantFrom('CON', 'nana', 'Nana', '../up', '=1+1', '<script>', '"', 'まだ', 'ماما', '...'),
);
// Media can hold ZIP signatures, which mislead a reader that scans for them.
const content = fc.oneof(
  fc.uint8Array({ maxLength: 200 }),
  fc.constant(Buffer.from('PK\x07\x08PK\x03\x04PK\x05\x06')),
);
const optionalContent = fc.option(content);
const version = fc.record({
  childForm: text,
  heardOn: fc.constantFrom('2024-02-29', '2025-12-31', '2026-12-01'),
  audio: optionalContent,
  edit: fc.constantFrom('none', 'trim', 'replace', 'delete'),
});
const word = fc.record({
  correctWord: text,
  meaning: fc.oneof(fc.constant(''), text, fc.constant('two\nlines')),
  photos: fc.array(content, { maxLength: 2 }),
  versions: fc.array(version, { maxLength: 3 }),
  isDeleted: fc.boolean(),
});
const journalPlan = fc.record({
  name: text,
  birthDate: fc.option(fc.constant('2023-05-10')),
  avatar: optionalContent,
  words: fc.array(word, { maxLength: 6 }),
  drafts: fc.array(content, { maxLength: 2 }),
});

async function buildJournal(
  plan: typeof journalPlan extends fc.Arbitrary<infer Plan> ? Plan : never,
) {
  const services = createTestStorageServices();
  const journal = await openTestJournal(services);
  const avatarMediaId = plan.avatar && (await addTestMediaFile(journal, 'photo', plan.avatar));
  const profileId = await addTestProfile(journal, {
    name: plan.name,
    birthDate: plan.birthDate,
    avatarMediaId,
  });
  for (const { correctWord, meaning, photos, versions, isDeleted } of plan.words) {
    const wordId = await addTestWord(journal, profileId, { correctWord, meaning });
    for (const photo of photos) {
      await updateWord(journal, wordId, {
        photoMediaId: await addTestMediaFile(journal, 'photo', photo),
      });
    }
    for (const { edit, audio: bytes, ...input } of versions) {
      services.clock.advance(1000);
      const audio = bytes && (await addTestRecording(journal, bytes));
      const versionId = await addTestVersion(journal, wordId, { ...input, audio });
      if (edit === 'delete') await deleteVersion(journal, versionId);
      if (edit === 'replace')
        await updateVersion(journal, versionId, { audio: await addTestRecording(journal) });
      if (edit === 'trim' && audio) {
        await updateVersion(journal, versionId, {
          audio: { ...audio, trimStartMs: 500, trimEndMs: 2000 },
        });
      }
    }
    if (isDeleted) await deleteWord(journal, wordId);
  }
  for (const bytes of plan.drafts)
    await createDraft(journal, profileId, await addTestRecording(journal, bytes));
  return { journal, profileId };
}

test('export, then import on an empty device, gives equal records and file hashes', async () => {
  const maxEntryCount = fc.constantFrom(3, 1000);
  await fc.assert(
    fc.asyncProperty(journalPlan, maxEntryCount, async (plan, maxEntryCount) => {
      const { journal, profileId } = await buildJournal(plan);
      const parts = await exportParts(journal, profileId, { maxByteCount: 1e9, maxEntryCount });
      const emptyJournal = await openTestJournal();

      // In reverse order, and then all of them a second time.
      for (const part of [...parts].reverse().concat(parts)) await importBytes(emptyJournal, part);

      expect(await dumpJournal(emptyJournal)).toEqual(await dumpJournal(journal));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('opens an archive of format 1', async () => {
  const journal = await openTestJournal();

  await importBytes(journal, readFileSync('test/fixtures/archives/format-1.zip'));

  const expected = JSON.parse(readFileSync('test/fixtures/archives/format-1.json', 'utf8'));
  expect(await dumpJournal(journal)).toMatchObject(expected);
});
