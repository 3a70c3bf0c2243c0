import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinScreen } from '@/screens/sharing/JoinScreen';

export default function JoinLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  // A second link can replace the parameter while the screen is open.
  return <JoinScreen key={code} linkText={code} />;
}
