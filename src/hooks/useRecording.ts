import type { UseMutationResult } from '@tanstack/react-query';

import { attachAudioFile, type AttachmentResult } from '@/audio/attachAudioFile';
import {
  createRecordingController,
  type RecordingController,
  type RecordingTarget,
} from '@/audio/recordingController';
import type { MicrophonePermission } from '@/services/audio/Recorder';

import { useJournalMutation } from './journalQueries';
import { useApplication, useServices } from './useApplication';
import { usePermissionQuery } from './usePermissionQuery';

export function useRecordingControllerFactory(): (target: RecordingTarget) => RecordingController {
  const application = useApplication();
  return (target) => createRecordingController(application, target);
}

export function useMicrophonePermission(): {
  permission: MicrophonePermission | undefined;
  refreshPermission: () => void;
} {
  const { recorder } = useServices();
  const { data, refetch } = usePermissionQuery('microphone', () => recorder.getPermission());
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
