import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewVersionScreen } from '@/screens/wordForm/NewVersionScreen';

export default function NewVersionRoute(): ReactNode {
  const { wordId, draftId } = useLocalSearchParams<{ wordId: string; draftId?: string }>();
  return <NewVersionScreen wordId={wordId} draftId={draftId} />;
}
