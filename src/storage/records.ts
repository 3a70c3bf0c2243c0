import { getTableColumns, sql } from 'drizzle-orm';

import { normalizeWord } from '@/domain/normalizeWord';
import type { HistoryEvent, Version, Word } from '@/domain/types';

import { insertRows, isAmong } from './database/bulk';
import type { Session } from './database/Database';
import { historyEvents, profiles, versions, words } from './schema';

/** Selections that return the domain's records, without the derived columns. */
export const profileColumns = {
  id: profiles.id,
  name: profiles.name,
  birthDate: profiles.birthDate,
  color: profiles.color,
  avatarMediaId: profiles.avatarMediaId,
  createdAt: profiles.createdAt,
  updatedAt: profiles.updatedAt,
};

export const wordColumns = {
  id: words.id,
  profileId: words.profileId,
  correctWord: words.correctWord,
  meaning: words.meaning,
  photoMediaId: words.photoMediaId,
  createdAt: words.createdAt,
  updatedAt: words.updatedAt,
  deletedAt: words.deletedAt,
};

const { childFormKey, audioMediaId, serverUpdatedAt, ...storedVersionColumns } =
  getTableColumns(versions);
export const versionColumns = storedVersionColumns;

export interface WordRecords {
  words: Word[];
  versions: Version[];
  historyEvents: HistoryEvent[];
}

/** The first row in this order is the current version. The id makes every device agree. */
export const NEWEST_VERSION_FIRST = sql`versions.heard_on desc, versions.created_at desc, versions.id desc`;

/** Recomputes the columns of `words` that depend on its live versions. */
export async function refreshWordSummaries(session: Session, wordIds: string[]): Promise<void> {
  const liveVersions = sql`versions where versions.word_id = words.id and versions.deleted_at is null`;
  await session.run(sql`
    update words set
      current_version_id = (select id from ${liveVersions} order by ${NEWEST_VERSION_FIRST} limit 1),
      (first_heard_on, version_count, search_text) = (
        select
          coalesce(min(heard_on), ''),
          count(*),
          concat_ws(char(10), normalized_key, meaning_key, group_concat(child_form_key, char(10)))
        from ${liveVersions}
      )
    where ${isAmong(words.id, wordIds)}
  `);
}

/**
 * Inserts or replaces whole records and updates every derived column. All writes of words,
 * versions and history go through here. It checks no rule and queues nothing for sync.
 */
export async function storeRecords(session: Session, records: Partial<WordRecords>): Promise<void> {
  const wordRows = (records.words ?? []).map((word) => ({
    ...word,
    normalizedKey: normalizeWord(word.correctWord),
    meaningKey: word.meaning === null ? '' : normalizeWord(word.meaning),
  }));
  const versionRows = (records.versions ?? []).map((version) => ({
    ...version,
    childFormKey: normalizeWord(version.childForm),
    audioMediaId: version.audio?.mediaId ?? null,
  }));
  await insertRows(session, words, wordRows, 'update');
  await insertRows(session, versions, versionRows, 'update');
  await insertRows(session, historyEvents, records.historyEvents ?? [], 'update');

  const wordIds = [...wordRows.map(({ id }) => id), ...versionRows.map(({ wordId }) => wordId)];
  if (wordIds.length > 0) await refreshWordSummaries(session, [...new Set(wordIds)]);
}
