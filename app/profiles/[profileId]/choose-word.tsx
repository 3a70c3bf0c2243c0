import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChooseWordScreen } from '@/screens/drafts/ChooseWordScreen';

export default function ChooseWordRoute(): ReactNode {
  const { profileId, draftId } = useLocalSearchParams<{ profileId: string; draftId: string }>();
  return <ChooseWordScreen profileId={profileId} draftId={draftId} />;
}
