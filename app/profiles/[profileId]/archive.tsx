import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/screens/archive/ExportScreen';

export default function ArchiveRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <ExportScreen profileId={profileId} format="archive" />;
}
