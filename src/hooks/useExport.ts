import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import type { Profile } from '@/domain/types';
import { exportArchive } from '@/import-export/archive/exportArchive';
import { exportDictionary } from '@/import-export/keepsakes/exportDictionary';
import { exportRecording, type RecordedVersion } from '@/import-export/keepsakes/exportRecording';
import type { ExportResult } from '@/import-export/temporaryFiles';
import type { SharedFile } from '@/services/sharing/Sharing';
import { themes } from '@/theme';

import { useApplication } from './useApplication';
import { useDateFormatter } from './useToday';
import { useTransferProgress } from './useTransferProgress';

export type JournalExportKind = 'archive' | 'dictionary';

/** Starts the export on mount and cancels it on unmount. */
export function useExport(
  profile: Profile,
  format: JournalExportKind,
): { query: UseQueryResult<ExportResult>; progress: number } {
  const { journal, services } = useApplication();
  const { formatFullDate } = useDateFormatter();
  const { progress, trackTransfer } = useTransferProgress();
  const style = {
    palette: themes.light.profilePalettes[profile.color],
    formatDate: formatFullDate,
  };
  const query = useQuery({
    queryKey: ['export', profile.id, format],
    queryFn: ({ signal }) =>
      trackTransfer((onProgress) => {
        const options = { style, signal, onProgress };
        if (format === 'archive') return exportArchive(journal, profile.id, options);
        const { regionCode } = getLocales()[0];
        return exportDictionary(journal, services, profile.id, { ...options, regionCode });
      }),
  });
  return { query, progress };
}

export function useShareFile(): UseMutationResult<void, Error, SharedFile> {
  const { services } = useApplication();
  return useMutation({ mutationFn: (file) => services.sharing.shareFile(file) });
}

/** Resolves with false when the recording is not on this device. */
export function useShareRecording(
  correctWord: string,
): UseMutationResult<boolean, Error, RecordedVersion> {
  const { journal, services, playback } = useApplication();
  return useMutation({
    async mutationFn(version) {
      playback.stop();
      const file = await exportRecording(journal, version, correctWord);
      if (file) await services.sharing.shareFile(file);
      return file !== null;
    },
  });
}
