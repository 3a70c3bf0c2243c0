import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProfileInput } from '@/domain/inputSchemas';
import { createProfile, deleteProfile, updateProfile } from '@/storage/profiles';

import { useJournalMutation } from './journalQueries';
import { useServices } from './useApplication';

/** Every call from one component stores the same profile, so a double tap adds one. */
export function useCreateProfile(): UseMutationResult<void, Error, ProfileInput> {
  const { cryptography } = useServices();
  const [profileId] = useState(() => cryptography.createId());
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
