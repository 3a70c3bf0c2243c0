import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/toast';
import { useProfileDeletion } from '@/components/useProfileDeletion';
import { isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useProfileSyncState, useSyncMutation } from '@/hooks/useSync';

/** The question that keeps an owned profile from syncing, if there is one. */
export function ProfileSyncNotice({ profile }: { profile: ProfileSummary }): ReactNode {
  const state = useProfileSyncState(profile.id);
  const confirmDeletion = useProfileDeletion();
  const { mutate: setConsent } = useSyncMutation(
    (sync, isUploadAllowed: boolean) => sync.setProfileConsent(profile.id, isUploadAllowed),
    showErrorToast,
  );
  const newIdMutation = useSyncMutation((sync) => sync.syncUnderNewId(profile.id), showErrorToast);
  const syncAsCopy = {
    label: 'Sync as a new journal',
    isBusy: newIdMutation.isPending,
    onPress: () => newIdMutation.mutate(),
  };
  const journalName = `${isolateText(profile.name)}’s journal`;

  if (profile.role !== 'owner') return null;
  switch (state) {
    case 'awaitingConsent':
      return (
        <Notice
          tone="warning"
          icon="cloudUpload"
          title={`Back up ${journalName} too?`}
          message="It was on this phone before you connected to your backup. Every phone that uses this recovery code would get it."
          action={{ label: 'Back it up', onPress: () => setConsent(true) }}
          secondaryAction={{ label: 'Keep it on this phone', onPress: () => setConsent(false) }}
        />
      );
    case 'idConflict':
      return (
        <Notice
          tone="warning"
          title={`${journalName} is in another backup`}
          message="Enter that backup’s recovery code to join them up, or sync this one separately."
          action={{ label: 'Enter its recovery code', onPress: () => router.navigate('/recover') }}
          secondaryAction={syncAsCopy}
        />
      );
    case 'deleted':
      return (
        <Notice
          tone="warning"
          title={`${journalName} was deleted on another phone`}
          message="This copy stayed because it holds something that hadn’t synced."
          action={syncAsCopy}
          secondaryAction={{ label: 'Delete it', onPress: () => void confirmDeletion(profile) }}
        />
      );
    default:
      return null;
  }
}
