import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditWordScreen } from '@/screens/wordForm/EditWordScreen';

export default function EditWordRoute(): ReactNode {
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  return <EditWordScreen wordId={wordId} />;
}
