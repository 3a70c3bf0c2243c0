import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { MemberSummary } from '@/domain/syncTypes';
import type { ProfileSummary } from '@/domain/views';
import type { Journal } from '@/storage/Journal';
import { getProfile, listProfiles } from '@/storage/profileQueries';
import { listMembers } from '@/storage/sync/members';
import type { Invite } from '@/sync/SyncEngine';

import { useJournalQuery } from './journalQueries';
import { useApplication } from './useApplication';
import { useSyncMutation } from './useSync';

export interface Family {
  profile: ProfileSummary;
  members: MemberSummary[];
}

/** A read-only copy gets no updates, so its stored members may be out of date. */
async function readFamily(journal: Journal, profile: ProfileSummary): Promise<Family> {
  return { profile, members: profile.isReadOnly ? [] : await listMembers(journal, profile.id) };
}

export function useFamily(profileId: string): UseQueryResult<Family | null> {
  return useJournalQuery(['family', profileId], async (journal) => {
    const profile = await getProfile(journal, profileId);
    return profile && readFamily(journal, profile);
  });
}

export function useFamilies(): UseQueryResult<Family[]> {
  return useJournalQuery(['families'], async (journal) =>
    Promise.all((await listProfiles(journal)).map((profile) => readFamily(journal, profile))),
  );
}

export function useCreateInvite(
  profileId: string,
): UseMutationResult<Invite, Error, { authorName: string; inviteeName: string }> {
  const { preferences } = useApplication().journal;
  return useSyncMutation(async (sync, { authorName, inviteeName }) => {
    await preferences.update({ authorName });
    return sync.createInvite(profileId, inviteeName);
  });
}

/** The result is the joined profile's id. */
export function useJoinProfile(): UseMutationResult<
  string,
  Error,
  { authorName: string; code: string }
> {
  const { preferences } = useApplication().journal;
  return useSyncMutation(async (sync, { authorName, code }) => {
    await preferences.update({ authorName });
    return sync.join(code);
  });
}
