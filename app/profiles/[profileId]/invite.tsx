import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteScreen } from '@/screens/sharing/InviteScreen';

export default function InviteRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <InviteScreen profileId={profileId} />;
}
