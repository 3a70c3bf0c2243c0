import type { UseQueryResult } from '@tanstack/react-query';

import type { Growth } from '@/domain/growth';
import type { ProfileSummary } from '@/domain/views';
import { getGrowth } from '@/storage/growth';
import { getProfile } from '@/storage/profileQueries';

import { useJournalQuery } from './journalQueries';

export interface ProfileGrowth extends Growth {
  profile: ProfileSummary;
}

export function useGrowth(profileId: string): UseQueryResult<ProfileGrowth | null> {
  return useJournalQuery(['growth', profileId], async (journal) => {
    const profile = await getProfile(journal, profileId);
    return profile && { profile, ...(await getGrowth(journal, profile)) };
  });
}
