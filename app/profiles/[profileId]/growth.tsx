import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GrowthScreen } from '@/screens/growth/GrowthScreen';

export default function GrowthRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <GrowthScreen profileId={profileId} />;
}
