import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecorderScreen } from '@/screens/recorder/RecorderScreen';

export default function RecordRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <RecorderScreen key={profileId} profileId={profileId} />;
}
