import type { UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Preferences } from '@/storage/preferences';

import { useJournalMutation } from './journalQueries';
import { useApplication } from './useApplication';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useApplication().journal.preferences, (preferences) => preferences[key]);
}

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  return useJournalMutation((journal, changes) => journal.preferences.update(changes));
}
