import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import { listSeenIds, type ChangeOperation } from '@/domain/changes';
import { JournalError } from '@/domain/JournalError';
import type { Version, Word } from '@/domain/types';
import type { DeletedItem } from '@/domain/views';

import type { Session } from './database/Database';
import { getNextUpdatedAt, type Journal } from './Journal';
import { versionColumns, wordColumns } from './records';
import { historyEvents, versions, words } from './schema';
import { requireVersion } from './versions';
import { applyWordChanges, requireWritableWord } from './wordChanges';
import { selectLiveVersions } from './wordQueries';
import { assertCanAddWords, requireWritableProfile } from './writeRules';

export async function requireWord(session: Session, wordId: string): Promise<Word> {
  const word = await session.select(wordColumns).from(words).where(eq(words.id, wordId)).get();
  if (!word) throw new JournalError('notFound', `Word ${wordId} does not exist`);
  return word;
}

async function buildDeleteOperation(session: Session, word: Word): Promise<ChangeOperation> {
  const seenVersions = await session
    .select(versionColumns)
    .from(versions)
    .where(eq(versions.wordId, word.id));
  const seenEvents = await session
    .select()
    .from(historyEvents)
    .where(and(eq(historyEvents.profileId, word.profileId), eq(historyEvents.wordId, word.id)));
  return { operation: 'delete', ...listSeenIds(seenVersions, seenEvents) };
}

function applyDeletionState(
  journal: Journal,
  session: Session,
  record: Word | Version,
  action: ChangeOperation,
): Promise<void> {
  const updatedAt = getNextUpdatedAt(journal, record);
  const deletedAt = action.operation === 'delete' ? journal.clock.getTime() : null;
  const updatedRecord = { ...record, updatedAt, deletedAt };
  const change = { recordId: record.id, updatedAt, action };
  return applyWordChanges(
    journal,
    session,
    record.profileId,
    'wordId' in updatedRecord
      ? {
          updated: { versions: [updatedRecord] },
          edits: [{ ...change, entity: 'version', wordId: updatedRecord.wordId }],
        }
      : {
          updated: { words: [updatedRecord] },
          edits: [{ ...change, entity: 'word', wordId: record.id }],
        },
  );
}

export async function applyWordDeletion(
  journal: Journal,
  session: Session,
  wordId: string,
): Promise<void> {
  const { word } = await requireWritableWord(session, wordId);
  await applyDeletionState(journal, session, word, await buildDeleteOperation(session, word));
}

/** Moves the word to Recently deleted. */
export function deleteWord(journal: Journal, wordId: string): Promise<void> {
  return journal.database.write((session) => applyWordDeletion(journal, session, wordId));
}

/** Moves the version to Recently deleted. A word's last version is refused. */
export function deleteVersion(journal: Journal, versionId: string): Promise<void> {
  return journal.database.write(async (session) => {
    const version = await requireVersion(session, versionId);
    if (version.deletedAt !== null) return;
    const { word } = await requireWritableWord(session, version.wordId);
    if ((await selectLiveVersions(session, word.id)).length === 1) {
      throw new JournalError('lastVersion', `Version ${versionId} is the last of word ${word.id}`);
    }
    await applyDeletionState(journal, session, version, await buildDeleteOperation(session, word));
  });
}

/** A restored word counts against the word limit. */
export function restoreWord(journal: Journal, wordId: string): Promise<void> {
  return journal.database.write(async (session) => {
    const word = await requireWord(session, wordId);
    if (word.deletedAt === null) return;
    const profile = await requireWritableProfile(session, word.profileId);
    await assertCanAddWords(journal, session, profile, 1);
    await applyDeletionState(journal, session, word, { operation: 'restore' });
  });
}

export function restoreVersion(journal: Journal, versionId: string): Promise<void> {
  return journal.database.write(async (session) => {
    const version = await requireVersion(session, versionId);
    if (version.deletedAt === null) return;
    await requireWritableWord(session, version.wordId);
    await applyDeletionState(journal, session, version, { operation: 'restore' });
  });
}

/** Returns Recently deleted, newest first. A deleted word hides its deleted versions. */
export function listDeletedItems(journal: Journal): Promise<DeletedItem[]> {
  const columns = {
    profileId: words.profileId,
    correctWord: words.correctWord,
    childForm: versions.childForm,
    audio: versions.audio,
  };
  return journal.database.read(async (session) => {
    const deletedWords = await session
      .select({ ...columns, id: words.id, deletedAt: words.deletedAt })
      .from(words)
      .innerJoin(versions, eq(versions.id, words.currentVersionId))
      .where(isNotNull(words.deletedAt))
      .orderBy(desc(words.deletedAt));
    const deletedVersions = await session
      .select({ ...columns, id: versions.id, deletedAt: versions.deletedAt })
      .from(versions)
      .innerJoin(words, eq(words.id, versions.wordId))
      .where(and(isNotNull(versions.deletedAt), isNull(words.deletedAt)))
      .orderBy(desc(versions.deletedAt));
    return [
      ...deletedWords.map((row) => ({ ...row, entity: 'word' as const })),
      ...deletedVersions.map((row) => ({ ...row, entity: 'version' as const })),
    ]
      .map((item) => ({ ...item, deletedAt: Number(item.deletedAt) }))
      .sort((first, second) => second.deletedAt - first.deletedAt);
  });
}
