import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftsScreen } from '@/screens/drafts/DraftsScreen';

export default function DraftsRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <DraftsScreen profileId={profileId} />;
}
