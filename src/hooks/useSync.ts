import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isAwaitingDownload } from '@/storage/mediaDownloads';
import { dismissConflict, getRejectionCode } from '@/storage/sync/conflicts';
import type { ConnectedPhone, SyncEngine } from '@/sync/SyncEngine';
import type { ProfileSyncStatus, SyncStatus } from '@/sync/SyncStatus';

import { JOURNAL_QUERY_KEY, useJournalMutation, useJournalQuery } from './journalQueries';
import { useApplication } from './useApplication';

/** The status changes after every write, so select the narrowest value that a component needs. */
export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useApplication().sync.status, selectValue);
}

/** Returns `local` for a profile that the engine has not read yet. */
export function useProfileSyncState(profileId: string): ProfileSyncStatus['state'] {
  return useSyncStatus(
    ({ profiles }) => profiles.find((profile) => profile.profileId === profileId)?.state ?? 'local',
  );
}

/** Returns a function that reads the current status, for event handlers. */
export function useSyncStatusReader(): () => SyncStatus {
  return useApplication().sync.status.getState;
}

export function useSyncMutation<Variables = void, Result = void>(
  runAction: (sync: SyncEngine, variables: Variables) => Promise<Result>,
  onError?: (error: Error) => void,
): UseMutationResult<Result, Error, Variables> {
  const { sync } = useApplication();
  return useMutation({ mutationFn: (variables) => runAction(sync, variables), onError });
}

export function useConnectedPhones(): UseQueryResult<ConnectedPhone[]> {
  const { sync } = useApplication();
  return useQuery({ queryKey: ['connectedPhones'], queryFn: () => sync.listPhones() });
}

/** The data is null unless the server has rejected a change or file of the word. */
export function useRejectionCode(wordId: string): UseQueryResult<string | null> {
  return useJournalQuery(['rejectionCode', wordId], (journal) => getRejectionCode(journal, wordId));
}

export function useDismissConflict(): UseMutationResult<void, Error, string> {
  return useJournalMutation(dismissConflict);
}

/** Reads the database only while some file is incoming, since every list row calls this. */
export function useIsAwaitingDownload(mediaId: string): boolean {
  const { journal } = useApplication();
  const hasIncomingFiles = useSyncStatus((status) => status.incomingFileCount > 0);
  const { data } = useQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'isAwaitingDownload', mediaId],
    queryFn: () => isAwaitingDownload(journal, mediaId),
    enabled: hasIncomingFiles,
  });
  return hasIncomingFiles && data === true;
}
