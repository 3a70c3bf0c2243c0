import { and, eq, isNull } from 'drizzle-orm';

import type { LocalChange } from '@/domain/changes';
import type { VersionInput, WordInput } from '@/domain/inputSchemas';
import { JournalError } from '@/domain/JournalError';
import { listMediaReferences } from '@/domain/media';
import type { Authored, Timestamp, Version, Word } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';

import { isAmong } from './database/bulk';
import type { Session } from './database/Database';
import { buildHistoryEvent } from './history';
import { getAuthor, type Journal } from './Journal';
import { createRecordChanges, enqueueWork } from './outbox';
import { storeRecords, wordColumns, type WordRecords } from './records';
import { drafts, words } from './schema';
import { requireWritableProfile } from './writeRules';

/** The outcome of one user action on a profile's words. */
export interface WordChanges {
  created?: Partial<WordRecords>;
  /** Existing records with their new values. `edits` says which fields differ. */
  updated?: Partial<WordRecords>;
  edits?: LocalChange[];
}

export async function requireWritableWord(
  session: Session,
  wordId: string,
): Promise<{ word: Word; profile: ProfileSummary }> {
  const word = await session
    .select(wordColumns)
    .from(words)
    .where(and(eq(words.id, wordId), isNull(words.deletedAt)))
    .get();
  if (!word) throw new JournalError('notFound', `Word ${wordId} is missing or deleted`);
  return { word, profile: await requireWritableProfile(session, word.profileId) };
}

/** Returns a new version with its history event. `type` is `created` for a word's first one. */
export function buildVersionRecords(
  journal: Journal,
  word: Pick<Word, 'id' | 'profileId'>,
  input: VersionInput & { id: string; createdAt: Timestamp; type: 'created' | 'versionAdded' },
  { authorId, authorName }: Authored = getAuthor(journal),
): Omit<WordRecords, 'words'> {
  const { id, childForm, heardOn, audio, createdAt, type } = input;
  const version: Version = {
    id,
    profileId: word.profileId,
    wordId: word.id,
    childForm,
    heardOn,
    audio,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    authorId,
    authorName,
  };
  const event = buildHistoryEvent(journal, word, {
    type,
    at: createdAt,
    versionId: id,
    newValue: childForm,
  });
  return { versions: [version], historyEvents: [{ ...event, authorId, authorName }] };
}

export function buildWord(input: WordInput & Pick<Word, 'id' | 'profileId' | 'createdAt'>): Word {
  const { id, profileId, correctWord, meaning, photoMediaId, createdAt } = input;
  return {
    id,
    profileId,
    correctWord,
    meaning: meaning || null,
    photoMediaId,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

/** Stores `changes`, consumes the drafts that they use and queues them for sync. */
export async function applyWordChanges(
  journal: Journal,
  session: Session,
  profileId: string,
  { created = {}, updated = {}, edits = [] }: WordChanges,
): Promise<void> {
  await storeRecords(session, created);
  await storeRecords(session, updated);

  // An edit's new file is named by its history event, which is among the created records.
  const media = listMediaReferences({
    ...created,
    historyEvents: created.historyEvents?.map((event) => ({ ...event, oldMediaId: null })),
  });
  if (media.length > 0) {
    const mediaIds = media.map(({ mediaId }) => mediaId);
    await session.delete(drafts).where(isAmong(drafts.id, mediaIds));
  }
  await enqueueWork(journal, session, profileId, () => ({
    changes: [...edits, ...createRecordChanges(created)],
    media,
  }));
}
