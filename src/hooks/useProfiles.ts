import type { UseQueryResult } from '@tanstack/react-query';

import type { ProfileCard, ProfileSummary } from '@/domain/views';
import { getProfile, listProfiles } from '@/storage/profileQueries';

import { useJournalQuery } from './journalQueries';

export function useProfiles(): UseQueryResult<ProfileCard[]> {
  return useJournalQuery(['profiles'], listProfiles);
}

export function useProfile(profileId: string): UseQueryResult<ProfileSummary | null> {
  return useJournalQuery(['profile', profileId], (journal) => getProfile(journal, profileId));
}
