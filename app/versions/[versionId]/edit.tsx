import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditVersionScreen } from '@/screens/wordForm/EditVersionScreen';

export default function EditVersionRoute(): ReactNode {
  const { versionId } = useLocalSearchParams<{ versionId: string }>();
  return <EditVersionScreen versionId={versionId} />;
}
