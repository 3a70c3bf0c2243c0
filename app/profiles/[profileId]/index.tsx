import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WordListScreen } from '@/screens/wordList/WordListScreen';

export default function WordListRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <WordListScreen key={profileId} profileId={profileId} />;
}
