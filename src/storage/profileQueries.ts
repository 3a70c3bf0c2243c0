import { asc, eq, sql, type SQL } from 'drizzle-orm';

import { JournalError } from '@/domain/JournalError';
import type { ProfileCard, ProfileSummary } from '@/domain/views';

import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { profileColumns } from './records';
import { profiles } from './schema';
import { selectWordPage } from './wordQueries';

const profileSummaryColumns = {
  ...profileColumns,
  wordCount: profiles.wordCount,
  role: profiles.role,
  isShared: sql`profiles.role = 'editor' or exists (
    select 1 from members
    where profile_id = profiles.id and members.role = 'editor' and status = 'accepted'
  )`.mapWith(Boolean),
  isReadOnly: sql`profiles.role = 'editor' and not exists (
    select 1 from synced_profiles where profile_id = profiles.id and stop_reason is null
  )`.mapWith(Boolean),
};

function selectProfiles(session: Session, condition?: SQL): Promise<ProfileSummary[]> {
  return session
    .select(profileSummaryColumns)
    .from(profiles)
    .where(condition)
    .orderBy(asc(profiles.createdAt), asc(profiles.id));
}

export async function findProfile(
  session: Session,
  profileId: string,
): Promise<ProfileSummary | null> {
  const [profile] = await selectProfiles(session, eq(profiles.id, profileId));
  return profile ?? null;
}

export async function requireProfile(session: Session, profileId: string): Promise<ProfileSummary> {
  const profile = await findProfile(session, profileId);
  if (!profile) throw new JournalError('notFound', `Profile ${profileId} does not exist`);
  return profile;
}

export function getProfile(journal: Journal, profileId: string): Promise<ProfileSummary | null> {
  return journal.database.read((session) => findProfile(session, profileId));
}

export function listProfiles(journal: Journal): Promise<ProfileCard[]> {
  return journal.database.read(async (session) => {
    const cards: ProfileCard[] = [];
    for (const profile of await selectProfiles(session)) {
      const page = await selectWordPage(session, {
        profileId: profile.id,
        sort: 'newest',
        pageSize: 1,
      });
      cards.push({ ...profile, latestWord: page.words[0] ?? null });
    }
    return cards;
  });
}
