import type { UseMutationResult } from '@tanstack/react-query';

import type { ProfileInput } from '@/domain/inputSchemas';
import { createProfile, deleteProfile, updateProfile } from '@/storage/profiles';

import { useJournalMutation } from './journalQueries';
import { useNewId } from './useNewId';

export function useCreateProfile(): UseMutationResult<void, Error, ProfileInput> {
  const profileId = useNewId();
  return useJournalMutation((journal, input) => createProfile(journal, profileId, input));
}

export function useUpdateProfile(
  profileId: string,
): UseMutationResult<void, Error, Partial<ProfileInput>> {
  return useJournalMutation((journal, changes) => updateProfile(journal, profileId, changes));
}

export function useDeleteProfile(): UseMutationResult<void, Error, string> {
  return useJournalMutation(deleteProfile);
}
