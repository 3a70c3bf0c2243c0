import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { attachAudioFile, type AttachmentResult } from '@/audio/attachAudioFile';
import {
  createRecordingController,
  type RecordingController,
  type RecordingTarget,
} from '@/audio/recordingController';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { MicrophonePermission } from '@/services/audio/Recorder';

import { useJournalMutation } from './journalQueries';
import { useApplication, useServices } from './useApplication';

export function useRecordingControllerFactory(): (target: RecordingTarget) => RecordingController {
  const application = useApplication();
  return (target) => createRecordingController(application, target);
}

/** Reads the permission without a prompt, and again on returning from the system settings. */
export function useMicrophonePermission(): {
  permission: MicrophonePermission | undefined;
  refreshPermission: () => void;
} {
  const { recorder, appLifecycle } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => recorder.getPermission(),
    staleTime: 0,
  });
  useEffect(
    () => subscribeToForeground(appLifecycle, () => void refetch()),
    [appLifecycle, refetch],
  );
  return { permission: data, refreshPermission: () => void refetch() };
}

/** Opens the document picker. The result is null when it is cancelled. */
export function useAttachAudioFile(
  profileId: string,
): UseMutationResult<AttachmentResult | null, Error, void> {
  const { documentPicker } = useServices();
  return useJournalMutation(async (journal) => {
    const document = await documentPicker.pickDocument();
    return document && attachAudioFile(journal, profileId, document.uri);
  });
}
