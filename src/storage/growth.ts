import { and, asc, desc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';

import {
  listGrowthMonths,
  type Growth,
  type GrowthPoint,
  type WordTimeline,
} from '@/domain/growth';
import type { Profile } from '@/domain/types';

import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { words } from './schema';
import { selectLiveVersions } from './wordQueries';

const MOST_CHANGED_WORD_COUNT = 5;

const hasSeveralForms = sql`(
  select count(distinct child_form) from versions where word_id = words.id and deleted_at is null
) > 1`;

async function selectTimelines(
  session: Session,
  condition: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<WordTimeline[]> {
  const rows = await session
    .select({ id: words.id, correctWord: words.correctWord })
    .from(words)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  const timelines: WordTimeline[] = [];
  for (const row of rows) {
    timelines.push({ ...row, versions: (await selectLiveVersions(session, row.id)).reverse() });
  }
  return timelines;
}

async function selectPoints(
  session: Session,
  isDatedWord: SQL | undefined,
  birthDate: Profile['birthDate'],
): Promise<GrowthPoint[]> {
  // Separate subqueries let SQLite read each bound from one end of the index.
  const [[firstDate, lastDate] = []] = await session.values<(string | null)[]>(sql`
    select (select min(first_heard_on) from words where ${isDatedWord}),
           (select max(first_heard_on) from words where ${isDatedWord})
  `);
  if (!firstDate || !lastDate) return [];
  const months = listGrowthMonths(birthDate, firstDate, lastDate);
  const ranges = months.map(({ startsOn, endsBefore }) => [startsOn, endsBefore]);
  const counts = await session.values<[number]>(sql`
    select (
      select count(*) from words
      where first_heard_on >= month.value ->> 0 and first_heard_on < month.value ->> 1
        and ${isDatedWord}
    )
    from json_each(${JSON.stringify(ranges)}) as month order by month.key
  `);
  let totalWordCount = 0;
  return months.map((month, index) => {
    const newWordCount = counts[index]?.[0] ?? 0;
    totalWordCount += newWordCount;
    return { ...month, newWordCount, totalWordCount };
  });
}

export function getGrowth(
  journal: Journal,
  { id, birthDate }: Pick<Profile, 'id' | 'birthDate'>,
): Promise<Growth> {
  const isLiveWord = and(eq(words.profileId, id), isNull(words.deletedAt));
  // A word that sync delivered before its versions has an empty date.
  const isDatedWord = and(isLiveWord, gt(words.firstHeardOn, ''));
  const oldestFirst = [words.firstHeardOn, words.createdAt, words.id].map(asc);
  const mostVersionsFirst = [words.versionCount, words.firstHeardOn, words.id].map(desc);
  return journal.database.read(async (session) => ({
    points: await selectPoints(session, isDatedWord, birthDate),
    firstWord: (await selectTimelines(session, isDatedWord, oldestFirst, 1))[0] ?? null,
    mostChangedWords: await selectTimelines(
      session,
      and(isLiveWord, gt(words.versionCount, 1), hasSeveralForms),
      mostVersionsFirst,
      MOST_CHANGED_WORD_COUNT,
    ),
  }));
}
