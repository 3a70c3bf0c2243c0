import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddWordScreen } from '@/screens/wordForm/AddWordScreen';

export default function AddWordRoute(): ReactNode {
  const { profileId, draftId } = useLocalSearchParams<{ profileId: string; draftId?: string }>();
  return <AddWordScreen profileId={profileId} draftId={draftId} />;
}
