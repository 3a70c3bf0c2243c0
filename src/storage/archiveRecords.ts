import { and, eq, isNull, sql } from 'drizzle-orm';

import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { Draft, HistoryEvent, Profile, Version, Word } from '@/domain/types';

import { insertRows, isAmong } from './database/bulk';
import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { selectUnreferencedMediaIds } from './mediaFiles';
import { NEWEST_VERSION_FIRST, versionColumns, wordColumns } from './records';
import { drafts, historyEvents, profiles, tombstones, versions, words } from './schema';

const BATCH_WORD_COUNT = 50;

/** A word with all its versions, newest first, and all its events, oldest first. */
export interface WordBundle {
  word: Word;
  versions: Version[];
  historyEvents: HistoryEvent[];
}

/** Returns the words in the order of `wordIds`, without those that the profile lacks. */
export async function selectWordBundles(
  session: Session,
  profileId: string,
  wordIds: string[],
): Promise<WordBundle[]> {
  const wordRows = await session.select(wordColumns).from(words).where(isAmong(words.id, wordIds));
  const bundles = new Map<string, WordBundle>(
    wordRows
      .filter((word) => word.profileId === profileId)
      .map((word) => [word.id, { word, versions: [], historyEvents: [] }]),
  );
  if (bundles.size === 0) return [];

  const versionRows = await session
    .select(versionColumns)
    .from(versions)
    .where(isAmong(versions.wordId, wordIds))
    .orderBy(NEWEST_VERSION_FIRST);
  const eventRows = await session
    .select()
    .from(historyEvents)
    .where(and(eq(historyEvents.profileId, profileId), isAmong(historyEvents.wordId, wordIds)))
    .orderBy(historyEvents.at, historyEvents.id);
  for (const version of versionRows) bundles.get(version.wordId)?.versions.push(version);
  for (const event of eventRows) bundles.get(event.wordId)?.historyEvents.push(event);
  return wordIds.flatMap((wordId) => bundles.get(wordId) ?? []);
}

/** Returns the ids of the profile's words from A to Z. */
export async function listWordIds(
  journal: Journal,
  profileId: string,
  { includesDeleted }: { includesDeleted: boolean },
): Promise<string[]> {
  const rows = await journal.database.read((session) =>
    session
      .select({ id: words.id })
      .from(words)
      .where(
        and(eq(words.profileId, profileId), includesDeleted ? undefined : isNull(words.deletedAt)),
      )
      .orderBy(words.normalizedKey, words.id),
  );
  return rows.map(({ id }) => id);
}

/** Reads `wordIds` in batches, so that memory stays flat and other queries run in between. */
export async function forEachWordBundle(
  journal: Journal,
  { profileId, wordIds }: { profileId: string; wordIds: string[] },
  visit: (bundle: WordBundle) => Promise<void>,
): Promise<void> {
  for (const batchIds of splitIntoBatches(wordIds, BATCH_WORD_COUNT)) {
    const bundles = await journal.database.read((session) =>
      selectWordBundles(session, profileId, batchIds),
    );
    for (const bundle of bundles) await visit(bundle);
  }
}

/** Maps each stored id among `ids` to the id of its parent record, or to null for a tombstone. */
export async function selectParentIds(
  session: Session,
  ids: string[],
): Promise<Map<string, string | null>> {
  const rows = await session.values<[string, string | null]>(sql`
    with candidates (id) as materialized (select value from json_each(${JSON.stringify(ids)}))
    select id, profile_id from ${words} where id in candidates
    union all select id, word_id from ${versions} where id in candidates
    union all select id, word_id from ${historyEvents} where id in candidates
    union all select id, null from ${tombstones} where id in candidates
  `);
  return new Map(rows);
}

/** Inserts or replaces the profile record. It checks no limit and queues nothing for sync. */
export function storeProfile(session: Session, profile: Profile): Promise<void> {
  return insertRows(session, profiles, [profile], 'update');
}

/** Inserts the drafts whose recording no record uses yet, and returns their count. */
export async function insertUnusedDrafts(session: Session, candidates: Draft[]): Promise<number> {
  if (candidates.length === 0) return 0;
  const mediaIds = candidates.map(({ id }) => id);
  const unusedIds = await selectUnreferencedMediaIds(session, mediaIds);
  const rows = candidates.filter(({ id }) => unusedIds.has(id));
  await insertRows(session, drafts, rows, 'skip');
  return rows.length;
}
