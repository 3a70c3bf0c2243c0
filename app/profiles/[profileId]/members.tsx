import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersScreen } from '@/screens/sharing/MembersScreen';

export default function MembersRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <MembersScreen profileId={profileId} />;
}
