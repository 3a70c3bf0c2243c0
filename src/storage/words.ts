import { eq } from 'drizzle-orm';

import type { LocalChange } from '@/domain/changes';
import {
  createWordWithVersionSchema,
  wordInputSchema,
  type WordInput,
  type WordWithVersionInput,
} from '@/domain/inputSchemas';
import { MAX_MEANING_LENGTH } from '@/domain/limits';
import { pickChangedFields } from '@/domain/pickChangedFields';
import type { HistoryEvent, Word } from '@/domain/types';

import type { Session } from './database/Database';
import { buildHistoryEvent, type HistoryEventContent } from './history';
import { getNextUpdatedAt, getToday, type Journal } from './Journal';
import { createUpsertChange } from './outbox';
import { words } from './schema';
import { insertVersion } from './versions';
import {
  applyWordChanges,
  buildVersionRecords,
  buildWord,
  requireWritableWord,
} from './wordChanges';
import { assertCanAddWords, requireWritableProfile } from './writeRules';

const wordEditSchema = wordInputSchema.partial();

/** The form chooses `wordId` when it opens, so that saving twice stores one word. */
export function createWord(
  journal: Journal,
  { profileId, wordId }: { profileId: string; wordId: string },
  input: WordWithVersionInput,
): Promise<void> {
  return journal.database.write(async (session) => {
    if (await session.select({ id: words.id }).from(words).where(eq(words.id, wordId)).get())
      return;
    const profile = await requireWritableProfile(session, profileId);
    const bounds = { today: getToday(journal), birthDate: profile.birthDate };
    const values = createWordWithVersionSchema(bounds).parse(input);
    await assertCanAddWords(journal, session, profile, 1);

    const createdAt = journal.clock.getTime();
    const word = buildWord({ ...values, id: wordId, profileId, createdAt });
    const versionRecords = buildVersionRecords(journal, word, {
      ...values,
      id: journal.cryptography.createId(),
      createdAt,
      type: 'created',
    });
    await applyWordChanges(journal, session, profileId, {
      created: { words: [word], ...versionRecords },
    });
  });
}

function describeWordEdit(word: Word, editedWord: Word): HistoryEventContent[] {
  const at = editedWord.updatedAt;
  const contents = (['correctWord', 'meaning'] as const)
    .filter((field) => editedWord[field] !== word[field])
    .map((field): HistoryEventContent => ({
      type: 'edited',
      at,
      field,
      oldValue: word[field],
      newValue: editedWord[field],
    }));
  if (editedWord.photoMediaId !== word.photoMediaId) {
    contents.push({
      type: 'photoChanged',
      at,
      oldMediaId: word.photoMediaId,
      newMediaId: editedWord.photoMediaId,
    });
  }
  return contents;
}

export interface WordEdit {
  editedWord: Word;
  historyEvents: HistoryEvent[];
  change: LocalChange;
}

/** Returns the records of an edit. `fields` holds only validated values that differ. */
export function buildWordEdit(
  journal: Journal,
  word: Word,
  fields: Partial<Pick<Word, keyof WordInput>>,
): WordEdit {
  const editedWord = { ...word, ...fields, updatedAt: getNextUpdatedAt(journal, word) };
  const historyEvents = describeWordEdit(word, editedWord).map((content) =>
    buildHistoryEvent(journal, word, content),
  );
  const change = createUpsertChange('word', editedWord, word.id, fields);
  return { editedWord, historyEvents, change };
}

export async function editWord(
  journal: Journal,
  session: Session,
  word: Word,
  input: Partial<WordInput>,
): Promise<void> {
  const { meaning, ...values } = wordEditSchema.parse(input);
  const fields = pickChangedFields(word, { ...values, meaning: meaning === '' ? null : meaning });
  if (Object.keys(fields).length === 0) return;

  const { editedWord, historyEvents, change } = buildWordEdit(journal, word, fields);
  await applyWordChanges(journal, session, word.profileId, {
    created: { historyEvents },
    updated: { words: [editedWord] },
    edits: [change],
  });
}

/** Pass only the fields that the user changed, so that a family member's edit to another stays. */
export function updateWord(
  journal: Journal,
  wordId: string,
  input: Partial<WordInput>,
): Promise<void> {
  return journal.database.write(async (session) => {
    const { word } = await requireWritableWord(session, wordId);
    await editWord(journal, session, word, input);
  });
}

/** Appends `addedMeaning`. When both do not fit it replaces the old text, which History keeps. */
export function mergeMeanings(meaning: string | null, addedMeaning: string): string {
  if (!meaning) return addedMeaning;
  if (meaning.includes(addedMeaning)) return meaning;
  const mergedMeaning = `${meaning}\n${addedMeaning}`;
  return mergedMeaning.length <= MAX_MEANING_LENGTH ? mergedMeaning : addedMeaning;
}

/** Adds a duplicate's note and photo to `word`. History keeps the photo that is replaced. */
export function mergeWordDetails(
  journal: Journal,
  session: Session,
  word: Word,
  duplicate: Pick<Word, 'meaning' | 'photoMediaId'>,
): Promise<void> {
  return editWord(journal, session, word, {
    meaning: mergeMeanings(word.meaning, duplicate.meaning?.trim() ?? ''),
    photoMediaId: duplicate.photoMediaId ?? undefined,
  });
}

/** Saves a new-word form as a version of the duplicate `wordId`, with its note and photo. */
export function addDuplicateAsVersion(
  journal: Journal,
  { wordId, versionId }: { wordId: string; versionId: string },
  input: WordWithVersionInput,
): Promise<void> {
  return journal.database.write(async (session) => {
    const { word, profile } = await requireWritableWord(session, wordId);
    await insertVersion(journal, session, { word, profile, versionId }, input);
    await mergeWordDetails(journal, session, word, input);
  });
}
