import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/screens/archive/ExportScreen';

export default function DictionaryRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <ExportScreen profileId={profileId} format="dictionary" />;
}
