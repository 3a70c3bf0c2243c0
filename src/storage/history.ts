import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { HistoryEvent, Word } from '@/domain/types';
import type { HistoryEntry } from '@/domain/views';

import { getAuthor, type Journal } from './Journal';
import { historyEvents, members, syncedProfiles, words } from './schema';

export type HistoryEventContent = Pick<HistoryEvent, 'type' | 'at'> &
  Partial<
    Pick<
      HistoryEvent,
      'versionId' | 'field' | 'oldValue' | 'newValue' | 'oldMediaId' | 'newMediaId'
    >
  >;

export function buildHistoryEvent(
  journal: Journal,
  word: Pick<Word, 'id' | 'profileId'>,
  content: HistoryEventContent,
): HistoryEvent {
  return {
    id: journal.cryptography.createId(),
    profileId: word.profileId,
    wordId: word.id,
    versionId: null,
    field: null,
    oldValue: null,
    newValue: null,
    oldMediaId: null,
    newMediaId: null,
    ...getAuthor(journal),
    ...content,
  };
}

/** Returns the word's events, newest first. */
export function listHistory(journal: Journal, wordId: string): Promise<HistoryEntry[]> {
  const isOwn = sql`${historyEvents.authorId} is null or ${historyEvents.authorId} is ${syncedProfiles.authorId}`;
  // An entry from before its author chose a name has none of its own.
  const authorName = sql<string>`coalesce(nullif(${historyEvents.authorName}, ''), ${members.displayName}, '')`;
  return journal.database.read((session) =>
    session
      .select({ ...getTableColumns(historyEvents), authorName, isOwn: isOwn.mapWith(Boolean) })
      .from(words)
      .innerJoin(
        historyEvents,
        and(eq(historyEvents.profileId, words.profileId), eq(historyEvents.wordId, words.id)),
      )
      .leftJoin(syncedProfiles, eq(syncedProfiles.profileId, words.profileId))
      .leftJoin(
        members,
        and(eq(members.profileId, words.profileId), eq(members.id, historyEvents.authorId)),
      )
      .where(eq(words.id, wordId))
      .orderBy(
        sql`${historyEvents.type} = 'created'`,
        desc(historyEvents.at),
        desc(historyEvents.id),
      ),
  );
}
