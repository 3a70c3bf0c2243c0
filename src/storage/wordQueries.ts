import { and, asc, desc, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { normalizeWord } from '@/domain/normalizeWord';
import type { SyncState, Version } from '@/domain/types';
import type { WordDetails, WordSort, WordSummary } from '@/domain/views';

import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { NEWEST_VERSION_FIRST, versionColumns, wordColumns } from './records';
import { versions, words } from './schema';

const DEFAULT_PAGE_SIZE = 30;

/** The sort columns' values in the last row of the previous page. */
export type WordCursor = (string | number)[];

export interface WordQuery {
  profileId: string;
  sort: WordSort;
  search?: string;
  /** Keeps only the words whose current version has a recording. */
  hasAudio?: boolean;
  cursor?: WordCursor | null;
  pageSize?: number;
}

export interface WordPage {
  words: WordSummary[];
  nextCursor: WordCursor | null;
}

// Each entry matches an index, so a page costs the same in any journal.
const SORT_ORDERS: Record<WordSort, { columns: SQLiteColumn[]; isAscending: boolean }> = {
  newest: { columns: [words.firstHeardOn, words.createdAt, words.id], isAscending: false },
  alphabetical: { columns: [words.normalizedKey, words.id], isAscending: true },
  versionCount: { columns: [words.versionCount, words.firstHeardOn, words.id], isAscending: false },
};

const wordChanges = sql`outbox o where o.profile_id = words.profile_id and o.word_id = words.id`;

// Derived from the queues on each read, so that it cannot go stale.
const syncState = sql<SyncState>`coalesce((
  select case
    when words.has_conflict
      or exists (select 1 from ${wordChanges} and rejection_code is not null and not is_rejection_dismissed)
      then 'conflict'
    when words.id > s.uploaded_word_id
      or exists (select 1 from ${wordChanges})
      or exists (select 1 from media_transfers t where t.word_id = words.id and t.direction = 'upload')
      then 'pending'
    else 'synced'
  end
  from synced_profiles s where s.profile_id = words.profile_id
), 'local')`;

const wordSummaryColumns = {
  id: words.id,
  profileId: words.profileId,
  correctWord: words.correctWord,
  currentVersionId: versions.id,
  childForm: versions.childForm,
  audio: versions.audio,
  firstHeardOn: words.firstHeardOn,
  versionCount: words.versionCount,
  syncState,
};

async function selectWordSummaries(
  session: Session,
  conditions: (SQL | undefined)[],
  { sort, cursor, pageSize = DEFAULT_PAGE_SIZE }: Omit<WordQuery, 'profileId'>,
): Promise<WordPage> {
  const { columns, isAscending } = SORT_ORDERS[sort];
  const sortKey = sql.join(columns, sql`, `);
  const afterCursor = cursor
    ? sql`(${sortKey}) ${sql.raw(isAscending ? '>' : '<')} ${cursor}`
    : undefined;
  const rows = await session
    .select({ word: wordSummaryColumns, cursor: sql<string>`json_array(${sortKey})` })
    .from(words)
    .innerJoin(versions, eq(versions.id, words.currentVersionId))
    .where(and(isNull(words.deletedAt), afterCursor, ...conditions))
    .orderBy(...columns.map(isAscending ? asc : desc))
    .limit(pageSize + 1);
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    words: rows.slice(0, pageSize).map(({ word }) => word),
    nextCursor: lastRow ? (JSON.parse(lastRow.cursor) as WordCursor) : null,
  };
}

/**
 * Scans the compact search index instead of reading every row. The unary plus keeps the outer
 * query on its sort index, so that a search with many matches sorts nothing.
 */
function matchesSearch(profileId: string, searchKey: string): SQL {
  return sql`+words.rowid in (
    select rowid from words where profile_id = ${profileId} and instr(search_text, ${searchKey}) > 0
  )`;
}

export function selectWordPage(session: Session, query: WordQuery): Promise<WordPage> {
  const searchKey = normalizeWord(query.search ?? '');
  const conditions = [
    eq(words.profileId, query.profileId),
    searchKey ? matchesSearch(query.profileId, searchKey) : undefined,
    query.hasAudio ? isNotNull(versions.audio) : undefined,
  ];
  return selectWordSummaries(session, conditions, query);
}

export function listWords(journal: Journal, query: WordQuery): Promise<WordPage> {
  return journal.database.read((session) => selectWordPage(session, query));
}

/** Returns a live word of the profile with the same normalized key, other than `excludedWordId`. */
export function findDuplicateWord(
  journal: Journal,
  query: { profileId: string; correctWord: string; excludedWordId?: string },
): Promise<WordSummary | null> {
  const conditions = [
    eq(words.profileId, query.profileId),
    eq(words.normalizedKey, normalizeWord(query.correctWord)),
    query.excludedWordId ? ne(words.id, query.excludedWordId) : undefined,
  ];
  return journal.database.read(async (session) => {
    const page = await selectWordSummaries(session, conditions, {
      sort: 'alphabetical',
      pageSize: 1,
    });
    return page.words[0] ?? null;
  });
}

/** Returns the word's live versions, newest first. */
export function selectLiveVersions(session: Session, wordId: string): Promise<Version[]> {
  return session
    .select(versionColumns)
    .from(versions)
    .where(and(eq(versions.wordId, wordId), isNull(versions.deletedAt)))
    .orderBy(NEWEST_VERSION_FIRST);
}

/** Returns null for a word that is missing or deleted. */
export function getWordDetails(journal: Journal, wordId: string): Promise<WordDetails | null> {
  return journal.database.read(async (session) => {
    const word = await session
      .select({ ...wordColumns, syncState })
      .from(words)
      .where(and(eq(words.id, wordId), isNull(words.deletedAt)))
      .get();
    const liveVersions = await selectLiveVersions(session, wordId);
    const [currentVersion] = liveVersions;
    return word && currentVersion ? { ...word, currentVersion, versions: liveVersions } : null;
  });
}
