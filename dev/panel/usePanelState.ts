import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 500;

/** The stand-ins have no change events of their own, so the open panel polls them. */
export function usePanelState<State>(name: string, read: () => Promise<State>): State | undefined {
  return useQuery({ queryKey: ['dev', name], queryFn: read, refetchInterval: POLL_INTERVAL_MS })
    .data;
}
