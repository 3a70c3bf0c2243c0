import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ButtonRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/toast';
import type { ProfileSummary } from '@/domain/views';
import { useSyncMutation } from '@/hooks/useSync';
import type { ProfileSyncStatus } from '@/sync/SyncStatus';
import { sizes } from '@/theme';

import { describeWaitingWords } from './describeSyncStatus';

const JOINED_STOP_LABELS: Partial<Record<ProfileSyncStatus['state'], string>> = {
  lapsed: 'Read-only until its owner renews',
  removed: 'Read-only: you were removed',
  left: 'Read-only: you left',
  deleted: 'Read-only: its owner deleted it',
};

function describeProfileStatus(status: ProfileSyncStatus): string {
  const { role, state, waitingCount, incomingFileCount } = status;
  if (role === 'editor' && state !== 'active') {
    return JOINED_STOP_LABELS[state] ?? 'Read-only: ask for a new invite';
  }
  if (state !== 'active' && state !== 'lapsed' && state !== 'disconnected') {
    return 'Only on this phone';
  }
  if (waitingCount > 0) return describeWaitingWords(waitingCount);
  if (state !== 'active') return 'Not syncing';
  if (incomingFileCount > 0) return 'Recordings are on their way';
  return role === 'owner' ? 'Backed up' : 'Shared with you';
}

interface Props {
  profile: ProfileSummary;
  status: ProfileSyncStatus;
}

export function ProfileSyncRow({ profile, status }: Props): ReactNode {
  const consent = useSyncMutation(
    (sync) => sync.setProfileConsent(profile.id, true),
    showErrorToast,
  );
  const button = {
    label: 'Back up',
    accessibilityLabel: `Back up ${profile.name}`,
    isBusy: consent.isPending,
    onPress: () => consent.mutate(),
  };
  return (
    <ButtonRow
      leading={<Avatar profile={profile} size={sizes.rowAvatar} />}
      label={profile.name}
      description={describeProfileStatus(status)}
      button={status.state === 'keptLocal' ? button : undefined}
    />
  );
}
