import { readFileSync } from 'node:fs';

import { addTestWord, openTestJournal } from '../../../test/support/journal';
import { createMemoryDatabase } from '../../../test/support/sqlJsConnection';
import { createTestStorageServices } from '../../../test/support/storageServices';
import { listDeletedItems } from '../deletion';
import { listDrafts } from '../drafts';
import { listHistory } from '../history';
import { getProfile, listProfiles } from '../profileQueries';
import { findDuplicateWord, getWordDetails, listWords } from '../wordQueries';

// The fixture stands for users' journals. Never regenerate it; add a migration instead.
describe('a schema-1 database', () => {
  let journal;
  let profileId;
  let wordId;

  beforeEach(async () => {
    const database = createMemoryDatabase(readFileSync('test/fixtures/schema-1.sqlite'));
    journal = await openTestJournal({
      ...createTestStorageServices(),
      openDatabase: database.open,
    });
    [{ id: profileId }] = await listProfiles(journal);
    ({ id: wordId } = await findDuplicateWord(journal, { profileId, correctWord: 'spaghetti' }));
  });

  test('has its profile', async () => {
    expect(await getProfile(journal, profileId)).toMatchObject({
      name: 'Mila',
      birthDate: '2024-09-02',
      wordCount: 2,
    });
  });

  test('has its word with each version and recording', async () => {
    expect(await getWordDetails(journal, wordId)).toMatchObject({
      meaning: 'Any noodle',
      photoMediaId: expect.any(String),
      versions: [
        {
          childForm: 'pasketti',
          heardOn: '2027-01-09',
          audio: { trimStartMs: 500, trimEndMs: 2500 },
        },
        { childForm: 'getty', heardOn: '2026-03-02', audio: { levels: '04cmvmc40' } },
      ],
    });
  });

  test('has its history', async () => {
    expect(await listHistory(journal, wordId)).toMatchObject([
      { type: 'edited', newValue: 'Any noodle', authorName: 'Mum' },
      { type: 'recordingReplaced', oldMediaId: expect.any(String) },
      { type: 'versionAdded' },
      { type: 'created' },
    ]);
  });

  test('has its draft', async () => {
    expect(await listDrafts(journal, profileId)).toMatchObject([{ audio: { durationMs: 3000 } }]);
  });

  test('has its recently deleted word', async () => {
    expect(await listDeletedItems(journal)).toMatchObject([{ childForm: 'wawa' }]);
  });

  test('is searchable', async () => {
    const { words } = await listWords(journal, { profileId, sort: 'newest', search: 'МОКО' });
    expect(words).toMatchObject([{ correctWord: 'молоко' }]);
  });

  test('accepts a new word', async () => {
    await addTestWord(journal, profileId, { correctWord: 'yellow' });
    expect(await getProfile(journal, profileId)).toMatchObject({ wordCount: 3 });
  });
});
