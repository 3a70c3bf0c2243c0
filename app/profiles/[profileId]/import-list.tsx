import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportListScreen } from '@/screens/importList/ImportListScreen';

export default function ImportListRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <ImportListScreen profileId={profileId} />;
}
