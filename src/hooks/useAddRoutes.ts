import { router } from 'expo-router';

import { checkCanAddProfile, checkCanAddWord } from '@/storage/writeRules';

import { useApplication } from './useApplication';
import { usePaywall } from './usePaywall';

interface AddRoutes {
  openNewProfile(): Promise<void>;
  openNewWord(profileId: string): Promise<void>;
}

/** Opens a form that adds a record, by way of the Paywall when a free limit is reached. */
export function useAddRoutes(): AddRoutes {
  const { journal } = useApplication();
  const { runWithinLimits } = usePaywall();
  return {
    async openNewProfile() {
      if (await runWithinLimits(() => checkCanAddProfile(journal))) {
        router.navigate('/profiles/new');
      }
    },
    async openNewWord(profileId) {
      if (await runWithinLimits(() => checkCanAddWord(journal, profileId))) {
        router.navigate(`/profiles/${profileId}/words/new`);
      }
    },
  };
}
