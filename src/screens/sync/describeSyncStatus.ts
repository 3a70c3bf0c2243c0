import type { EntitlementState } from '@/billing/entitlementRules';
import type { IconName } from '@/components/Icon';
import type { DateFormatter } from '@/domain/dateFormatter';
import { formatCount, formatNumber } from '@/domain/formatting';
import type { SyncPhase, SyncProgress, SyncStatus } from '@/sync/SyncStatus';

export type SyncStep =
  | 'subscribe'
  | 'renew'
  | 'turnOn'
  | 'startOver'
  | 'recover'
  | 'retry'
  | 'syncNow'
  | 'openPurchases'
  | 'openRecentlyDeleted';

export interface SyncSummary {
  icon: IconName;
  tone: 'neutral' | 'active' | 'success' | 'warning';
  title: string;
  message: string;
  /** The first one is the main step. */
  steps: SyncStep[];
}

const PHASE_LABELS: Record<SyncPhase, string> = {
  loading: '',
  noServer: 'Not available',
  disconnected: 'Not connected',
  lapsed: 'Paused',
  notSubscribed: 'Off',
  turnedOff: 'Off',
  offline: 'Offline',
  syncing: 'Syncing…',
  unreachable: 'Can’t connect',
  deviceError: 'Needs attention',
  storageFull: 'Storage full',
  upToDate: 'Up to date',
};

/** A subscriber's account is created with their first profile. */
function hasNothingToSync({ accountState, profiles }: SyncStatus): boolean {
  return accountState === null && profiles.every(({ state }) => state !== 'active');
}

/** True when a word or profile syncs only after the parent acts, whatever the phase. */
export function hasBlockedChanges(status: SyncStatus): boolean {
  return (
    status.rejectedCount > 0 ||
    status.profiles.some(
      ({ role, state }) =>
        role === 'owner' && ['awaitingConsent', 'idConflict', 'deleted'].includes(state),
    )
  );
}

/** The value of the Sync row in Settings. */
export function getSyncLabel(status: SyncStatus): string {
  if (status.phase === 'offline' && status.waitingCount > 0) {
    return `Offline, ${formatNumber(status.waitingCount)} waiting`;
  }
  if (status.phase !== 'upToDate') return PHASE_LABELS[status.phase];
  if (hasBlockedChanges(status) || status.isPhoneReviewNeeded) return 'Needs attention';
  if (status.recoveryCode) return 'Save your code';
  return hasNothingToSync(status) ? 'Ready' : PHASE_LABELS.upToDate;
}

export function describeWaitingWords(waitingCount: number): string {
  return `${formatCount(waitingCount, 'word is', 'words are')} waiting`;
}

function describeProgress(progress: SyncProgress | null): string {
  if (!progress) return 'Checking for new words.';
  const { step, completedCount, totalCount } = progress;
  if (totalCount === null) return 'Bringing your words to this phone.';
  const total =
    step === 'upload'
      ? formatCount(totalCount, 'word')
      : formatCount(totalCount, 'recording or photo', 'recordings and photos');
  return `${formatNumber(completedCount)} of ${total}`;
}

function describeUpToDate(status: SyncStatus, formatter: DateFormatter): SyncSummary {
  if (hasNothingToSync(status)) {
    return {
      icon: 'cloud',
      tone: 'active',
      title: 'Ready to sync',
      message:
        'Your backup starts when you add a child. If you already have one, enter its recovery code.',
      steps: ['recover'],
    };
  }
  const { lastSyncedAt, incomingFileCount } = status;
  const lines = [
    lastSyncedAt === null
      ? 'New words sync by themselves.'
      : `Last synced: ${formatter.formatTimestamp(lastSyncedAt)}`,
    incomingFileCount > 0 &&
      `Waiting for ${formatCount(incomingFileCount, 'recording or photo', 'recordings and photos')} from another phone.`,
  ];
  return {
    icon: 'cloudDone',
    tone: 'success',
    title: hasBlockedChanges(status) ? 'Almost up to date' : 'Up to date',
    message: lines.filter(Boolean).join('\n'),
    steps: ['syncNow'],
  };
}

export function describeSyncStatus(
  status: SyncStatus,
  subscriptionStatus: EntitlementState['subscriptionStatus'],
  formatter: DateFormatter,
): SyncSummary | null {
  const { waitingCount } = status;
  const localNote =
    waitingCount > 0
      ? `${describeWaitingWords(waitingCount)}, safe on this phone.`
      : 'Your words are safe on this phone.';

  switch (status.phase) {
    case 'loading':
      return null;
    case 'noServer':
      return {
        icon: 'cloudOff',
        tone: 'neutral',
        title: 'Sync isn’t available',
        message:
          'This version of Lellow can’t sync or share. To keep a copy of your words, export an archive from Settings.',
        steps: [],
      };
    case 'notSubscribed':
      return {
        icon: 'cloud',
        tone: 'active',
        title: 'Keep every word safe',
        message:
          'Sync & Sharing backs up your words, recordings and photos, and lets the family hear each new one.',
        steps: ['subscribe'],
      };
    case 'turnedOff':
      return {
        icon: 'cloudOff',
        tone: 'neutral',
        title: 'Sync is off',
        message: 'Your cloud data has been deleted. Your words stay on this phone, with no backup.',
        steps: ['turnOn'],
      };
    case 'disconnected':
      return {
        icon: 'cloudOff',
        tone: 'warning',
        title: 'This phone is no longer connected',
        message: `${localNote} Enter your recovery code to connect it to your backup again.`,
        steps: ['recover', 'startOver'],
      };
    case 'lapsed':
      return {
        icon: 'cloudOff',
        tone: 'warning',
        title: 'Sync is paused',
        ...(subscriptionStatus === 'unverified'
          ? {
              message: `The store hasn’t confirmed your subscription for a week. ${localNote}`,
              steps: ['openPurchases'],
            }
          : {
              message:
                'Your subscription has ended. Everything on this phone and in your backup is kept. Renew to sync and share again.',
              steps: ['renew'],
            }),
      };
    case 'offline':
      return {
        icon: 'cloudOff',
        tone: 'neutral',
        title: 'You’re offline',
        message: `${localNote} Sync carries on by itself when you’re back online.`,
        steps: [],
      };
    case 'syncing':
      return {
        icon: 'sync',
        tone: 'active',
        title: 'Syncing…',
        message: describeProgress(status.progress),
        steps: [],
      };
    case 'unreachable':
      return {
        icon: 'cloudOff',
        tone: 'warning',
        title: 'Can’t reach the server',
        message: `${localNote} Lellow keeps trying. If this lasts, check your connection.`,
        steps: ['retry'],
      };
    case 'deviceError':
      return {
        icon: 'warning',
        tone: 'warning',
        title: 'This phone can’t save what arrives',
        message: 'It may be out of space. Nothing has been lost. Free some up, then try again.',
        steps: ['retry'],
      };
    case 'storageFull': {
      const isOwner = status.profiles.some(
        ({ role, rejectedCount }) => role === 'owner' && rejectedCount > 0,
      );
      const advice = isOwner
        ? 'To make room, delete what you don’t need and empty Recently deleted.'
        : 'Ask the person who shared the journal to make room.';
      return {
        icon: 'storage',
        tone: 'warning',
        title: 'Cloud storage is full',
        message: `${localNote} ${advice}`,
        steps: isOwner ? ['openRecentlyDeleted', 'retry'] : ['retry'],
      };
    }
    case 'upToDate':
      return describeUpToDate(status, formatter);
  }
}
