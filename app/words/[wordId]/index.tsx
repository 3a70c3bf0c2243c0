import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WordDetailsScreen } from '@/screens/wordDetails/WordDetailsScreen';

export default function WordDetailsRoute(): ReactNode {
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  return <WordDetailsScreen wordId={wordId} />;
}
