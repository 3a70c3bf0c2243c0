import { and, eq, inArray, isNull, min, sql, type SQL } from 'drizzle-orm';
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

const ANNIVERSARY_SEARCH_DAYS = 420;
const ANNIVERSARY_BATCH_DAYS = 60;

export interface MemoryQuery {
  today: CalendarDate;
  /** Without it, the query covers every profile. */
  profileId?: string;
  offset: number;
  limit: number;
}

const currentVersions = alias(versions, 'current_versions');

/** Orders the versions of one date: those with a recording first, then by creation. */
const versionRank = sql`printf(
  '%d%015d%s', ${versions.audioMediaId} is null, ${versions.createdAt}, ${versions.id}
)`;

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

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the query type.
function selectVersionsHeardOn(session: Session, dates: CalendarDate[], rank: SQL, filter?: SQL) {
  return session
    .select({
      rank,
      memory: {
        wordId: versions.wordId,
        correctWord: words.correctWord,
        heardOn: versions.heardOn,
      },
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
    .where(
      and(
        // The profile ids let SQLite use the index on (profile_id, heard_on).
        inArray(
          versions.profileId,
          session.select({ id: profiles.id }).from(profiles).where(filter),
        ),
        isAmong(versions.heardOn, dates),
        isNull(versions.deletedAt),
        isNull(words.deletedAt),
      ),
    );
}

type MemoryRow = Awaited<ReturnType<typeof selectVersionsHeardOn>>[number];

function toMemory(
  { memory, profile, version, currentVersion }: MemoryRow,
  yearsAgo: number,
): Memory {
  return { ...memory, profile, version, currentVersion, yearsAgo };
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
  return journal.database.read(async (session) => {
    const yearsAgoByDate = listMemoryDates(query.today, await selectEarliestYear(session));
    const dates = [...yearsAgoByDate.keys()];
    const profileFilter = query.profileId ? eq(profiles.id, query.profileId) : undefined;
    const rows = await selectVersionsHeardOn(session, dates, versionRank, profileFilter)
      .orderBy(sql`instr(${dates.join()}, ${versions.heardOn})`, versionRank)
      .limit(query.limit)
      .offset(query.offset);
    return rows.map((row) => toMemory(row, Number(yearsAgoByDate.get(row.memory.heardOn))));
  });
}

async function selectAnniversaries(
  session: Session,
  dates: CalendarDate[],
): Promise<Anniversary[]> {
  const earliestYear = await selectEarliestYear(session);
  const candidates = dates.flatMap((date) => listCandidateDates(date, earliestYear));
  // With min(), SQLite takes a group's other columns from the row that has the minimum.
  const rows = await selectVersionsHeardOn(session, candidates, sql`min(${versionRank})`).groupBy(
    versions.heardOn,
  );
  const rowByHeardOn = new Map(rows.map((row) => [row.memory.heardOn, row]));

  return dates.flatMap((date) => {
    const row = listCandidateDates(date, earliestYear)
      .map((heardOn) => rowByHeardOn.get(heardOn))
      .find((candidate) => candidate && isReminderDay(candidate.memory.heardOn, date));
    return row
      ? [{ date, memory: toMemory(row, getYear(date) - getYear(row.memory.heardOn)) }]
      : [];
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
