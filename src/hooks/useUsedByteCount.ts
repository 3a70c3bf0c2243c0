import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getUsedByteCount } from '@/storage/storageUsage';

import { useApplication } from './useApplication';

/** Measuring visits every file, so it runs when the screen gains focus, not after each write. */
export function useUsedByteCount(): number | undefined {
  const { journal } = useApplication();
  return useQuery({
    queryKey: ['usedByteCount'],
    queryFn: () => getUsedByteCount(journal),
    enabled: useIsFocused(),
    staleTime: 0,
  }).data;
}
