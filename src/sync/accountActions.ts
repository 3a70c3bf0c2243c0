import { connectAccount, updateAccount } from '@/storage/sync/account';
import { addOwnedProfiles, setProfileConsent } from '@/storage/sync/enrollment';
import { reassignProfileId } from '@/storage/sync/reassignIds';

import { deleteAccountIfRedundant, deleteCloudData } from './accountDeletion';
import { createAccount, fetchPhoneList, fetchProfileList } from './accountTasks';
import { sendRequest } from './api';
import type { RunAction, SyncContext } from './SyncContext';
import type { AccountActions, RecoveryResult } from './SyncEngine';
import { SyncError } from './SyncError';
import { requireOwner, type SyncState } from './syncState';

async function recoverAccount(
  context: SyncContext,
  { owner }: SyncState,
  recoveryCode: string,
): Promise<RecoveryResult> {
  const { journal, services, credentials, freshness } = context;
  const body = { deviceName: services.device.getName(), recoveryCode };
  const { data } = await sendRequest(context, null, (client) =>
    client.POST('/sessions/recover', { body }),
  );
  const { token, authorId } = data;
  const profiles = await fetchProfileList(context, token);
  const isLapsed = profiles.some((profile) => profile.isLapsed);
  if (owner && owner.authorId !== authorId) await deleteAccountIfRedundant(context, owner.token);

  await credentials.setOwner({ token, authorId, recoveryCode: null });
  const state = isLapsed ? 'lapsed' : 'connected';
  await connectAccount(journal, { authorId, state, reportedSubscription: null }, true);
  await addOwnedProfiles(journal, authorId, profiles);
  freshness.sentReport = null;
  return {
    profileCount: profiles.length,
    // A subscription that this phone holds is reported next.
    isLapsed: isLapsed && context.subscription.subscriptionStatus !== 'active',
  };
}

export function createAccountActions(runAction: RunAction, runQuery: RunAction): AccountActions {
  return {
    turnOn: () =>
      runAction(async (context, { owner }) => {
        if (context.subscription.subscriptionStatus !== 'active') {
          throw new SyncError('not_subscribed', 'turnOn requires an active subscription');
        }
        if (!owner) await createAccount(context);
      }),
    recover: (recoveryCode) =>
      runAction((context, state) => recoverAccount(context, state, recoveryCode)),
    setProfileConsent: (profileId, isUploadAllowed) =>
      runAction(({ journal }) => setProfileConsent(journal, profileId, isUploadAllowed)),
    syncUnderNewId: (profileId) =>
      runAction(async ({ journal }, { profiles }) => {
        const profile = profiles.find((item) => item.profileId === profileId);
        if (profile?.role !== 'owner' || profile.stopReason === null) {
          throw new SyncError('forbidden', `Profile ${profileId} is not an owned, stopped profile`);
        }
        return reassignProfileId(journal, profileId);
      }),
    replaceRecoveryCode: () =>
      runAction(async (context, state) => {
        const owner = requireOwner(state);
        const { data } = await sendRequest(context, owner.token, (client) =>
          client.POST('/account/recovery-code'),
        );
        await context.credentials.setOwner({ ...owner, recoveryCode: data.recoveryCode });
      }),
    acknowledgeRecoveryCode: () =>
      runAction(async ({ credentials }, { owner }) => {
        if (owner) await credentials.setOwner({ ...owner, recoveryCode: null });
      }),
    listPhones: () =>
      runQuery(async (context, state) => fetchPhoneList(context, requireOwner(state).token)),
    disconnectPhone: (id) =>
      runAction(async (context, state) => {
        await sendRequest(context, requireOwner(state).token, (client) =>
          client.DELETE('/sessions/{id}', { params: { path: { id } } }),
        );
      }),
    acknowledgePhoneReview: () =>
      runAction(({ journal }) => updateAccount(journal, { isPhoneReviewNeeded: false })),
    deleteCloudData: () => runAction(deleteCloudData),
  };
}
