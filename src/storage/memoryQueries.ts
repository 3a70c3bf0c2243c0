import { and, eq, gt, inArray, isNull, min, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { addDays } from '@/domain/calendarDate';
import { getMemoryYearsAgo, isReminderDay, MEMORY_WINDOW_DAYS } from '@/domain/memories';
import type { Anniversary, Memory } from '@/domain/memoryViews';
import type { CalendarDate } from '@/domain/types';

import { isAmong } from './database/bulk';
import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { profileColumns } from './records';
import { profiles, versions, words } from './schema';

const DATE_BATCH_GROWTH = 6;
const ANNIVERSARY_SEARCH_DAYS = 420;
const ANNIVERSARY_BATCH_DAYS = 60;

export interface MemoryQuery {
  today: CalendarDate;
  /** Without it, the query covers every profile. */
  profileId?: string;
  /** The last memory of the previous page. */
  after?: Memory | null;
  limit: number;
}

type MemoryRow = Omit<Memory, 'yearsAgo'>;

const currentVersions = alias(versions, 'current_versions');

/** Orders the versions of one date: those with a recording first, then as they were stored. */
const versionRank = sql<number>`((${versions.audioMediaId} is null) << 40) + ${versions}.rowid`;

const getYear = (date: CalendarDate): number => Number(date.slice(0, 4));

async function selectEarliestYear(session: Session): Promise<number> {
  // One index lookup for each profile. A plain min() would scan every version.
  const earliestHeardOn = sql`(select min(heard_on) from versions where profile_id = profiles.id)`;
  const row = await session
    .select({ heardOn: min(earliestHeardOn) })
    .from(profiles)
    .get();
  return row?.heardOn ? getYear(row.heardOn) : Infinity;
}

/** Lists the earlier dates that may have `date` as an anniversary, latest first. */
function listCandidateDates(date: CalendarDate, earliestYear: number): CalendarDate[] {
  const monthDay = date.slice(5);
  const monthDays = monthDay === '02-28' ? [monthDay, '02-29'] : [monthDay];
  const candidates: CalendarDate[] = [];
  for (let year = getYear(date) - 1; year >= earliestYear; year -= 1) {
    candidates.push(...monthDays.map((candidate) => `${year}-${candidate}`));
  }
  return candidates;
}

function selectMemoryRows(
  session: Session,
  condition: SQL | undefined,
  dates: CalendarDate[],
  limit: number,
): Promise<MemoryRow[]> {
  return session
    .select({
      wordId: versions.wordId,
      correctWord: words.correctWord,
      heardOn: versions.heardOn,
      rank: versionRank,
      profile: profileColumns,
      version: { id: versions.id, childForm: versions.childForm, audio: versions.audio },
      currentVersion: {
        id: currentVersions.id,
        childForm: currentVersions.childForm,
        audio: currentVersions.audio,
      },
    })
    .from(versions)
    .innerJoin(words, eq(words.id, versions.wordId))
    .innerJoin(currentVersions, eq(currentVersions.id, words.currentVersionId))
    .innerJoin(profiles, eq(profiles.id, versions.profileId))
    .where(and(condition, isNull(versions.deletedAt), isNull(words.deletedAt)))
    .orderBy(sql`instr(${dates.join()}, ${versions.heardOn})`, versionRank)
    .limit(limit);
}

/** Lists the dates that are memories today: fewest years first, then nearest anniversary first. */
function listMemoryDates(today: CalendarDate, earliestYear: number): Map<CalendarDate, number> {
  const windowDates = [today];
  for (let dayCount = 1; dayCount <= MEMORY_WINDOW_DAYS; dayCount += 1) {
    windowDates.push(addDays(today, dayCount), addDays(today, -dayCount));
  }
  return new Map(
    windowDates
      .flatMap((date) => listCandidateDates(date, earliestYear))
      .map((heardOn) => [heardOn, getMemoryYearsAgo(heardOn, today) ?? 0] as const)
      .filter(([, yearsAgo]) => yearsAgo > 0)
      .sort((first, second) => first[1] - second[1]),
  );
}

/** Returns a page of today's memories, ordered by year and then by nearest anniversary. */
export function listMemories(journal: Journal, query: MemoryQuery): Promise<Memory[]> {
  const { today, profileId, after, limit } = query;
  return journal.database.read(async (session) => {
    const yearsAgoByDate = listMemoryDates(today, await selectEarliestYear(session));
    const dates = [...yearsAgoByDate.keys()];
    if (after) dates.splice(0, dates.indexOf(after.heardOn));
    // Without profile ids SQLite cannot use the index on (profile_id, heard_on).
    const profileIds = profileId ? [profileId] : session.select({ id: profiles.id }).from(profiles);
    const pageCondition = and(
      inArray(versions.profileId, profileIds),
      after ? or(ne(versions.heardOn, after.heardOn), gt(versionRank, after.rank)) : undefined,
    );

    // The batches grow, so a full journal sorts few dates and a small one needs few statements.
    const rows: MemoryRow[] = [];
    for (let size = 1; dates.length > 0 && rows.length < limit; size *= DATE_BATCH_GROWTH) {
      const batch = dates.splice(0, size);
      const condition = and(pageCondition, isAmong(versions.heardOn, batch));
      rows.push(...(await selectMemoryRows(session, condition, batch, limit - rows.length)));
    }
    return rows.map((row) => ({ ...row, yearsAgo: Number(yearsAgoByDate.get(row.heardOn)) }));
  });
}

/** Matches the version of each date with the lowest `versionRank`, without reading the others. */
function isFirstVersionOfDate(dates: CalendarDate[]): SQL {
  const selectFirstRowId = (condition: SQL): SQL => sql`(
    select v.rowid from versions v indexed by versions_by_heard_on join words w on w.id = v.word_id
    where v.profile_id in (select id from profiles) and v.heard_on = dates.value
      and v.deleted_at is null and w.deleted_at is null and ${condition}
    order by v.rowid limit 1
  )`;
  return sql`${versions}.rowid in (
    select coalesce(
      ${selectFirstRowId(sql`v.audio_media_id is not null`)},
      ${selectFirstRowId(sql`v.audio_media_id is null`)}
    ) from json_each(${JSON.stringify(dates)}) dates
  )`;
}

async function selectAnniversaries(
  session: Session,
  dates: CalendarDate[],
): Promise<Anniversary[]> {
  const earliestYear = await selectEarliestYear(session);
  const candidates = dates.flatMap((date) => listCandidateDates(date, earliestYear));
  const condition = isFirstVersionOfDate(candidates);
  const rows = await selectMemoryRows(session, condition, candidates, candidates.length);
  const rowByHeardOn = new Map(rows.map((row) => [row.heardOn, row]));

  return dates.flatMap((date) => {
    const row = listCandidateDates(date, earliestYear)
      .map((heardOn) => rowByHeardOn.get(heardOn))
      .find((candidate) => candidate && isReminderDay(candidate.heardOn, date));
    if (!row) return [];
    return { date, memory: { ...row, yearsAgo: getYear(date) - getYear(row.heardOn) } };
  });
}

/** Returns up to `limit` anniversaries on or after `firstDate`, looking over a year ahead. */
export async function listAnniversaries(
  journal: Journal,
  firstDate: CalendarDate,
  limit: number,
): Promise<Anniversary[]> {
  const anniversaries: Anniversary[] = [];
  // In batches, so that a full journal reads only the first one.
  for (let offset = 0; offset < ANNIVERSARY_SEARCH_DAYS; offset += ANNIVERSARY_BATCH_DAYS) {
    const dates = Array.from({ length: ANNIVERSARY_BATCH_DAYS }, (_, index) =>
      addDays(firstDate, offset + index),
    );
    anniversaries.push(
      ...(await journal.database.read((session) => selectAnniversaries(session, dates))),
    );
    if (anniversaries.length >= limit) break;
  }
  return anniversaries.slice(0, limit);
}
