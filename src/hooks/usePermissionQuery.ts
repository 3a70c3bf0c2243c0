import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import { useServices } from './useApplication';

/** Reads a permission without a prompt: on mount, and on returning from the system settings. */
export function usePermissionQuery<Permission>(
  name: string,
  getPermission: () => Promise<Permission>,
): UseQueryResult<Permission> {
  const { appLifecycle } = useServices();
  const query = useQuery({ queryKey: ['permission', name], queryFn: getPermission, staleTime: 0 });
  const { refetch } = query;
  useEffect(
    () => subscribeToForeground(appLifecycle, () => void refetch()),
    [appLifecycle, refetch],
  );
  return query;
}
