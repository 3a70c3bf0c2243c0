import { cancelEnrollments } from '@/storage/sync/account';
import { requeueRejections } from '@/storage/sync/conflicts';
import { enrollProfile } from '@/storage/sync/enrollment';

import {
  buildSubscriptionReport,
  createAccount,
  disconnectAccount,
  discoverProfiles,
  pauseAccount,
  reportSubscription,
  resumeAccount,
  sendProfileRemoval,
} from './accountTasks';
import type { SyncContext } from './SyncContext';
import { hasErrorCode } from './SyncError';
import { endMembership, syncRecords } from './syncProfile';
import { isSyncingAsMember, readSyncState, type ProfileSession, type SyncState } from './syncState';
import { transferMedia } from './transferMedia';

export interface SyncTask {
  /** Tasks with the same key share a backoff, so one failing profile does not delay another. */
  key: string;
  kind: 'local' | 'account' | 'records' | 'media';
  run(): Promise<TaskResult | void>;
}

export interface TaskResult {
  /** The key of a task that is now worth trying before its backoff ends. */
  unblockedKey?: string;
  transferredFileCount?: number;
}

type Operation = () => Promise<void>;

/** Returns the next change to the stored state that needs no network. */
function planLocalOperation(context: SyncContext, state: SyncState): Operation | undefined {
  const { journal, freshness } = context;
  const { account, owner, profiles, sessions } = state;
  const isSubscribed = context.subscription.subscriptionStatus === 'active';
  const isConnected = account?.state === 'connected';
  const ownedProfiles = profiles.filter(({ role }) => role === 'owner');

  // A database without its token comes from a backup of another phone.
  if ((isConnected || account?.state === 'lapsed') && !owner)
    return () => disconnectAccount(context);
  const tokenlessProfile = profiles.find(
    (profile) => isSyncingAsMember(profile) && !sessions.some((item) => item.profile === profile),
  );
  if (tokenlessProfile)
    return () => endMembership(context, tokenlessProfile.profileId, 'disconnected');

  if (isConnected && account.reportedSubscription === 'active' && !isSubscribed) {
    return () => pauseAccount(context);
  }
  if (!account && !isSubscribed && ownedProfiles.some(({ isEnrolled }) => isEnrolled)) {
    return () => cancelEnrollments(journal);
  }
  const newProfile = ownedProfiles.find(({ isEnrolled, consent }) => !isEnrolled && !consent);
  if (newProfile && (account ? isConnected : isSubscribed)) {
    return () => enrollProfile(journal, newProfile.profileId, account?.authorId ?? null);
  }
  const fullProfiles = profiles.filter(({ isStorageFull }) => isStorageFull);
  if (fullProfiles.length > 0 && !freshness.isQuotaChecked) {
    return async () => {
      for (const { profileId } of fullProfiles) {
        await journal.database.write((session) => requeueRejections(session, { profileId }));
      }
      freshness.isQuotaChecked = true;
    };
  }
  return undefined;
}

function planAccountOperation(context: SyncContext, state: SyncState): Operation | undefined {
  const { subscription, freshness } = context;
  const { account, owner, orphanedOwner } = state;
  const isSubscribed = subscription.subscriptionStatus === 'active';
  if (!account && isSubscribed) {
    if (orphanedOwner) return () => resumeAccount(context, orphanedOwner);
    // A new phone restores its purchases before its journal. It must not get an empty account.
    const hasOwnedProfile = state.profiles.some(({ role }) => role === 'owner');
    return hasOwnedProfile ? () => createAccount(context) : undefined;
  }
  if (!account || !owner) return undefined;

  const isReportDue = isSubscribed
    ? freshness.sentReport !== JSON.stringify(buildSubscriptionReport(subscription))
    : subscription.subscriptionStatus === 'ended' && account.reportedSubscription === 'active';
  if (isReportDue) return () => reportSubscription(context, state);
  // A recovered phone without a purchase learns of a renewal only from the server.
  const canFetchProfileList =
    account.state === 'connected' || account.reportedSubscription === null;
  if (canFetchProfileList && !freshness.isProfileListCurrent)
    return () => discoverProfiles(context, state);
  return undefined;
}

function createAccountTask(context: SyncContext, key: string, operation: Operation): SyncTask {
  const runTask = (): Promise<void> =>
    operation().catch((error: unknown) => {
      if (hasErrorCode(error, 'unauthorized')) return disconnectAccount(context);
      throw error;
    });
  return { key, kind: 'account', run: runTask };
}

function planProfileTask(context: SyncContext, session: ProfileSession): SyncTask[] {
  const { profileId, stopReason, uploadedWordId, hasSendableChanges, hasReadyTransfers } =
    session.profile;
  const { pulledProfileIds } = context.freshness;
  const isActive = stopReason === null;
  const mediaKey = `media:${profileId}`;

  if (
    !pulledProfileIds.has(profileId) ||
    (isActive && (uploadedWordId !== null || hasSendableChanges))
  ) {
    const runTask = async (): Promise<TaskResult> =>
      (await syncRecords(context, session)) ? { unblockedKey: mediaKey } : {};
    return [{ key: `records:${profileId}`, kind: 'records', run: runTask }];
  }
  if (!isActive || !hasReadyTransfers) return [];
  async function runMediaTask(): Promise<TaskResult> {
    try {
      return { transferredFileCount: await transferMedia(context, session) };
    } catch (error) {
      // A download's failure has no error code. A pull shows whether access has ended.
      pulledProfileIds.delete(profileId);
      throw error;
    }
  }
  return [{ key: mediaKey, kind: 'media', run: runMediaTask }];
}

/** Returns what is left to do, most urgent first. The engine runs one task and plans again. */
export function planTasks(context: SyncContext, state: SyncState): SyncTask[] {
  const localOperation = planLocalOperation(context, state);
  if (localOperation) return [{ key: 'local', kind: 'local', run: localOperation }];

  const accountOperation = planAccountOperation(context, state);
  const removals = state.removals.filter(
    ({ role, authorId }) => role === 'editor' || authorId === state.owner?.authorId,
  );
  const profileTasks = state.sessions.flatMap((session) => planProfileTask(context, session));
  return [
    ...(accountOperation ? [createAccountTask(context, 'account', accountOperation)] : []),
    ...removals.map((removal) =>
      createAccountTask(context, `removal:${removal.profileId}`, () =>
        sendProfileRemoval(context, state, removal),
      ),
    ),
    ...profileTasks.filter(({ kind }) => kind === 'records'),
    ...profileTasks.filter(({ kind }) => kind === 'media'),
  ];
}

/** Runs the local and account tasks inside an action, and returns the resulting state. */
export async function runAccountTasks(context: SyncContext): Promise<SyncState> {
  for (;;) {
    const state = await readSyncState(context.journal, context.credentials);
    const [task] = planTasks(context, state);
    if (task?.kind !== 'local' && task?.kind !== 'account') return state;
    await task.run();
  }
}
