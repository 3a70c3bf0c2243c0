import type { ProfileOverview } from '@/storage/sync/overview';

import { SyncError } from './SyncError';
import type { SyncState } from './syncState';
import type { ProfileSyncStatus, SyncCounts, SyncPhase, SyncStatus } from './SyncStatus';

export const INITIAL_STATUS: SyncStatus = {
  phase: 'loading',
  progress: null,
  lastSyncedAt: null,
  accountState: null,
  recoveryCode: null,
  isPhoneReviewNeeded: false,
  profiles: [],
  waitingCount: 0,
  rejectedCount: 0,
  incomingFileCount: 0,
};

export interface Activity {
  isSubscribed: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** The errors of the tasks that are waiting for a retry. */
  errors: unknown[];
}

function getProfileState(
  profile: ProfileOverview,
  { account }: SyncState,
): ProfileSyncStatus['state'] {
  if (!profile.isEnrolled) return profile.consent && account ? profile.consent : 'local';
  if (profile.stopReason) return profile.stopReason;
  const accountState = profile.role === 'owner' ? account?.state : undefined;
  return accountState === 'lapsed' || accountState === 'disconnected' ? accountState : 'active';
}

function getPhase(state: SyncState, activity: Activity, hasActiveProfile: boolean): SyncPhase {
  const accountState = state.account?.state;
  if (accountState === 'disconnected' || accountState === 'lapsed') return accountState;
  if (accountState !== 'connected' && !hasActiveProfile) {
    if (!activity.isSubscribed) return 'notSubscribed';
    if (accountState === 'turnedOff') return 'turnedOff';
  }
  if (!activity.isOnline) return 'offline';
  if (activity.isSyncing) return 'syncing';
  if (activity.errors.some((error) => error instanceof SyncError)) return 'unreachable';
  if (activity.errors.length > 0) return 'deviceError';
  return state.profiles.some(({ isStorageFull }) => isStorageFull) ? 'storageFull' : 'upToDate';
}

export function deriveStatus(
  state: SyncState,
  activity: Activity,
): Omit<SyncStatus, 'progress' | 'lastSyncedAt'> {
  const profiles = state.profiles.map((profile): ProfileSyncStatus => {
    const { profileId, role, waitingCount, rejectedCount, incomingFileCount } = profile;
    const profileState = getProfileState(profile, state);
    return { profileId, role, state: profileState, waitingCount, rejectedCount, incomingFileCount };
  });
  // A profile with a stop reason has its own status, and would keep the totals above zero.
  const countedProfiles = state.profiles.filter(({ stopReason }) => stopReason === null);
  const sumCounts = (key: keyof SyncCounts): number =>
    countedProfiles.reduce((total, profile) => total + profile[key], 0);
  const hasActiveProfile = profiles.some((profile) => profile.state === 'active');
  return {
    phase: getPhase(state, activity, hasActiveProfile),
    accountState: state.account?.state ?? null,
    recoveryCode: state.owner?.recoveryCode ?? null,
    isPhoneReviewNeeded: state.account?.isPhoneReviewNeeded ?? false,
    profiles,
    waitingCount: sumCounts('waitingCount'),
    rejectedCount: sumCounts('rejectedCount'),
    incomingFileCount: sumCounts('incomingFileCount'),
  };
}
