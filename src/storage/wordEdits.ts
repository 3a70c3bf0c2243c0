import { and, eq, isNotNull } from 'drizzle-orm';

import type { WordWithVersionInput } from '@/domain/inputSchemas';
import type { HistoryEvent, Word } from '@/domain/types';

import type { Session } from './database/Database';
import { applyWordDeletion } from './deletion';
import type { Journal } from './Journal';
import { historyEvents } from './schema';
import { editVersion } from './versions';
import { applyWordChanges, buildVersionRecords, requireWritableWord } from './wordChanges';
import { selectLiveVersions } from './wordQueries';
import { mergeWordDetails, editWord } from './words';

/** The changed fields of a word and of the version that its form showed. */
export interface WordFormEdit {
  wordId: string;
  versionId: string;
  fields: Partial<WordWithVersionInput>;
}

async function applyWordEdit(
  journal: Journal,
  session: Session,
  edit: WordFormEdit,
): Promise<void> {
  const { correctWord, meaning, photoMediaId, ...versionFields } = edit.fields;
  const { word } = await requireWritableWord(session, edit.wordId);
  await editWord(journal, session, word, { correctWord, meaning, photoMediaId });
  // A family member may have deleted the version, which must not block an edit of the word.
  if (Object.keys(versionFields).length > 0) {
    await editVersion(journal, session, edit.versionId, versionFields);
  }
}

export function saveWordEdit(journal: Journal, edit: WordFormEdit): Promise<void> {
  return journal.database.write((session) => applyWordEdit(journal, session, edit));
}

/** Copies the events that hold replaced files, so that those outlive the purge of `source`. */
async function copyReplacementEvents(
  journal: Journal,
  session: Session,
  source: Word,
  target: Word,
): Promise<HistoryEvent[]> {
  const events = await session
    .select()
    .from(historyEvents)
    .where(
      and(
        eq(historyEvents.profileId, source.profileId),
        eq(historyEvents.wordId, source.id),
        isNotNull(historyEvents.oldMediaId),
      ),
    );
  return events.map((event) => ({
    ...event,
    id: journal.cryptography.createId(),
    wordId: target.id,
    versionId: null,
  }));
}

/**
 * Saves `edit`, copies the word's versions, note and photo to its duplicate `targetWordId`, and
 * moves it to Recently deleted. They are copied because a version never changes its word.
 */
export function mergeEditedWord(
  journal: Journal,
  edit: WordFormEdit,
  targetWordId: string,
): Promise<void> {
  return journal.database.write(async (session) => {
    await applyWordEdit(journal, session, edit);
    const { word: source } = await requireWritableWord(session, edit.wordId);
    const { word: target } = await requireWritableWord(session, targetWordId);
    const sourceVersions = await selectLiveVersions(session, source.id);
    // `createdAt` breaks ties between versions of one day, so the copies keep their order.
    const copies = sourceVersions.reverse().map((version, index) =>
      buildVersionRecords(
        journal,
        target,
        {
          ...version,
          id: journal.cryptography.createId(),
          createdAt: journal.clock.getTime() + index,
          type: 'versionAdded',
        },
        version,
      ),
    );
    await applyWordChanges(journal, session, target.profileId, {
      created: {
        versions: copies.flatMap((copy) => copy.versions),
        historyEvents: [
          ...copies.flatMap((copy) => copy.historyEvents),
          ...(await copyReplacementEvents(journal, session, source, target)),
        ],
      },
    });
    await mergeWordDetails(journal, session, target, source);
    await applyWordDeletion(journal, session, source.id);
  });
}
