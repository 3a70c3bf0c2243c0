import type { ReactNode } from 'react';

import type { ProfileSummary } from '@/domain/views';

import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useProfileDeletion } from './useProfileDeletion';

export function RemovableCopyNotice({ profile }: { profile: ProfileSummary }): ReactNode {
  const confirmDeletion = useProfileDeletion();
  return (
    <ReadOnlyNotice
      profileId={profile.id}
      action={{ label: 'Remove this copy', onPress: () => void confirmDeletion(profile) }}
    />
  );
}
