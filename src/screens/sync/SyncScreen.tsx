import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useProfiles } from '@/hooks/useProfiles';
import { useSyncMutation, useSyncStatus } from '@/hooks/useSync';
import { useDateFormatter } from '@/hooks/useToday';
import type { SyncStatus } from '@/sync/SyncStatus';

import { AccountNotices } from './AccountNotices';
import { BackupGroups } from './BackupGroups';
import { describeSyncStatus, type SyncStep } from './describeSyncStatus';
import { ProfileSyncNotice } from './ProfileSyncNotice';
import { ProfileSyncRow } from './ProfileSyncRow';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncSteps } from './useSyncSteps';

function RejectionNotice({ rejectedCount }: { rejectedCount: number }): ReactNode {
  const { mutate: retry } = useSyncMutation((sync) => sync.retryRejectedChanges(), showErrorToast);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(rejectedCount, 'word')} didn’t sync`}
      message="Nothing is lost. Open a marked word in your list to see why."
      action={{ label: 'Send again', onPress: () => retry() }}
    />
  );
}

/** The ways to start a backup that the status card does not already offer. */
function SetupGroup(props: { status: SyncStatus; offeredSteps: SyncStep[] }): ReactNode {
  const { status, offeredSteps } = props;
  const { syncActive } = useEntitlements();
  const stepControls = useSyncSteps();
  const startStep = syncActive ? 'turnOn' : 'subscribe';
  // While a joined profile syncs, the card describes that profile.
  const canStart =
    !offeredSteps.includes(startStep) &&
    (!syncActive || status.accountState === 'turnedOff') &&
    status.profiles.some(({ role }) => role === 'owner');
  const canRecover = !offeredSteps.includes('recover');
  if (!canStart && !canRecover) return null;
  return (
    <ListGroup hasIcons>
      {canStart && (
        <ListRow
          {...stepControls[startStep]}
          icon="cloud"
          description="Back up your own journals"
        />
      )}
      {canRecover && (
        <ListRow {...stepControls.recover} icon="key" description="If you already have a backup" />
      )}
    </ListGroup>
  );
}

export function SyncScreen(): ReactNode {
  const status = useSyncStatus((currentStatus) => currentStatus);
  const { subscriptionStatus } = useEntitlements();
  const summary = describeSyncStatus(status, subscriptionStatus, useDateFormatter());
  const profiles = useProfiles().data ?? [];
  const { phase, accountState, rejectedCount } = status;

  if (!summary) {
    return (
      <Screen title="Sync">
        <LoadingState />
      </Screen>
    );
  }
  const profileRows = profiles.flatMap((profile) => {
    const profileStatus = status.profiles.find(({ profileId }) => profileId === profile.id);
    return profileStatus
      ? [<ProfileSyncRow key={profile.id} profile={profile} status={profileStatus} />]
      : [];
  });
  const hasAccount = accountState === 'connected' || accountState === 'lapsed';
  return (
    <Screen title="Sync">
      <SyncStatusCard summary={summary} status={status} />
      <AccountNotices />
      {phase === 'upToDate' && rejectedCount > 0 && (
        <RejectionNotice rejectedCount={rejectedCount} />
      )}
      {profiles.map((profile) => (
        <ProfileSyncNotice key={profile.id} profile={profile} />
      ))}
      {profileRows.length > 0 && <ListGroup title="Journals">{profileRows}</ListGroup>}
      {hasAccount && <BackupGroups />}
      {!hasAccount && phase !== 'noServer' && phase !== 'disconnected' && (
        <SetupGroup status={status} offeredSteps={summary.steps} />
      )}
    </Screen>
  );
}
