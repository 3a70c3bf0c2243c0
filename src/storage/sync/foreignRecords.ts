import { and, eq, ne, sql } from 'drizzle-orm';

import type { PulledRecords } from '@/domain/syncTypes';

import { isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { historyEvents, syncedProfiles, versions, words } from '../schema';
import { reassignRecordIds } from './reassignIds';

/** Returns the rows of other profiles that have an id which `page` uses. */
async function selectForeignRows(
  session: Session,
  profileId: string,
  page: PulledRecords,
): Promise<{ id: string; profileId: string }[]> {
  const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id);
  const parentIds = [...page.versions, ...page.historyEvents].map(({ wordId }) => wordId);
  const searches = [
    [words, [...new Set([...listIds(page.words), ...parentIds, ...page.purgedIds.word])]],
    [versions, [...listIds(page.versions), ...page.purgedIds.version]],
    [historyEvents, listIds(page.historyEvents)],
  ] as const;
  const rows = [];
  for (const [table, ids] of searches) {
    if (ids.length === 0) continue;
    rows.push(
      ...(await session
        .select({ id: table.id, profileId: table.profileId })
        .from(table)
        .where(and(isAmong(table.id, ids), ne(table.profileId, profileId)))),
    );
  }
  return rows;
}

async function canSyncAgain(session: Session, profileId: string): Promise<boolean> {
  const row = await session
    .select({ profileId: syncedProfiles.profileId })
    .from(syncedProfiles)
    .where(
      and(
        eq(syncedProfiles.profileId, profileId),
        sql`coalesce(stop_reason, '') not in ('deleted', 'idConflict')`,
      ),
    )
    .get();
  return row !== undefined;
}

/**
 * The server scopes ids by profile, but this device does not. Another profile that holds one of
 * the page's ids moves to new ids if no server knows them; otherwise the pulled record is left out.
 */
export async function excludeForeignRecords(
  journal: Journal,
  session: Session,
  profileId: string,
  page: PulledRecords,
): Promise<PulledRecords> {
  const foreignRows = await selectForeignRows(session, profileId, page);
  if (foreignRows.length === 0) return page;

  const fixedProfileIds = new Set<string>();
  for (const foreignProfileId of new Set(foreignRows.map((row) => row.profileId))) {
    if (await canSyncAgain(session, foreignProfileId)) fixedProfileIds.add(foreignProfileId);
    else await reassignRecordIds(journal, session, foreignProfileId);
  }
  const foreignIds = new Set(
    foreignRows.filter((row) => fixedProfileIds.has(row.profileId)).map(({ id }) => id),
  );
  const isOwnId = (id: string): boolean => !foreignIds.has(id);
  const isOwn = ({ id, wordId = id }: { id: string; wordId?: string }): boolean =>
    isOwnId(id) && isOwnId(wordId);
  return {
    ...page,
    words: page.words.filter(isOwn),
    versions: page.versions.filter(isOwn),
    historyEvents: page.historyEvents.filter(isOwn),
    purgedIds: {
      ...page.purgedIds,
      word: page.purgedIds.word.filter(isOwnId),
      version: page.purgedIds.version.filter(isOwnId),
    },
  };
}
