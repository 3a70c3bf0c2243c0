import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useProfiles } from '@/hooks/useProfiles';

export default function HomeRoute(): ReactNode {
  return <Text>Children: {useProfiles().data?.length}</Text>;
}
