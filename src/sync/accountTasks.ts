import { completeProfileRemoval, connectAccount, updateAccount } from '@/storage/sync/account';
import { addOwnedProfiles } from '@/storage/sync/enrollment';
import type { ProfileRemoval } from '@/storage/sync/overview';

import { sendRequest, type Schemas } from './api';
import type { OwnerCredential } from './credentials';
import type { Subscription, SyncContext } from './SyncContext';
import { hasErrorCode } from './SyncError';
import { requireOwner, type SyncState } from './syncState';

export function buildSubscriptionReport(subscription: Subscription): Schemas['SubscriptionReport'] {
  const { subscriptionStatus, syncExpiresAt, unlimitedWords, lastVerifiedAt } = subscription;
  return {
    // Null states a lapse whatever this phone's clock says.
    syncExpiresAt: subscriptionStatus === 'active' ? syncExpiresAt : null,
    unlimitedWords,
    verifiedAt: lastVerifiedAt ?? 0,
  };
}

export async function disconnectAccount({ journal, credentials }: SyncContext): Promise<void> {
  await updateAccount(journal, { state: 'disconnected' });
  await credentials.setOwner(null);
}

/** A subscription that this phone holds is reported again, in case the server's is out of date. */
export async function pauseAccount({ journal, freshness }: SyncContext): Promise<void> {
  await updateAccount(journal, { state: 'lapsed' });
  freshness.sentReport = null;
}

export function markProfilesStale({ freshness }: Pick<SyncContext, 'freshness'>): void {
  freshness.pulledProfileIds.clear();
  freshness.isProfileListCurrent = false;
}

export async function fetchProfileList(
  context: SyncContext,
  token: string,
): Promise<{ id: string; name: string; isLapsed: boolean }[]> {
  const { data } = await sendRequest(context, token, (client) => client.GET('/profiles'));
  return data.profiles.flatMap(({ id, name, access }) =>
    name === null ? [] : { id, name, isLapsed: access === 'lapsed' },
  );
}

export async function fetchPhoneList(
  context: SyncContext,
  token: string,
): Promise<Schemas['SessionSummary'][]> {
  return (await sendRequest(context, token, (client) => client.GET('/sessions'))).data.sessions;
}

export async function createAccount(context: SyncContext): Promise<void> {
  const body = {
    deviceName: context.services.device.getName(),
    subscription: buildSubscriptionReport(context.subscription),
  };
  const { data } = await sendRequest(context, null, (client) => client.POST('/sessions', { body }));
  const { token, authorId, recoveryCode } = data;
  // If the app ends between these writes, the next launch finds an orphaned token and uses it.
  await context.credentials.setOwner({ token, authorId, recoveryCode });
  const account = { authorId, state: 'connected', reportedSubscription: 'active' } as const;
  await connectAccount(context.journal, account, false);
  context.freshness.sentReport = JSON.stringify(body.subscription);
}

/** Reconnects a reinstalled app to its account, or drops the token if it no longer works. */
export async function resumeAccount(context: SyncContext, owner: OwnerCredential): Promise<void> {
  try {
    const profiles = await fetchProfileList(context, owner.token);
    const account = {
      authorId: owner.authorId,
      state: 'connected',
      reportedSubscription: null,
    } as const;
    await connectAccount(context.journal, account, profiles.length > 0);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    await context.credentials.setOwner(null);
  }
}

export async function reportSubscription(context: SyncContext, state: SyncState): Promise<void> {
  const body = buildSubscriptionReport(context.subscription);
  const { data } = await sendRequest(context, requireOwner(state).token, (client) =>
    client.PUT('/subscription', { body }),
  );
  const reportedSubscription = body.syncExpiresAt === null ? 'ended' : 'active';
  const isActive = reportedSubscription === 'active' && data.access === 'active';
  const accountState = isActive ? 'connected' : 'lapsed';
  if (accountState !== state.account?.state) markProfilesStale(context);
  await updateAccount(context.journal, { state: accountState, reportedSubscription });
  context.freshness.sentReport = JSON.stringify(body);
}

/** Adds the profiles that the owner's other phones have uploaded, and notices their renewal. */
export async function discoverProfiles(context: SyncContext, state: SyncState): Promise<void> {
  const { journal, freshness } = context;
  const { token, authorId } = requireOwner(state);
  freshness.isProfileListCurrent = true;
  try {
    const remoteProfiles = await fetchProfileList(context, token);
    const isOwned = (id: string): boolean =>
      state.profiles.some(({ profileId, role }) => profileId === id && role === 'owner');
    const newProfiles = remoteProfiles.filter(({ id }) => !isOwned(id));
    if (newProfiles.length > 0) await addOwnedProfiles(journal, authorId, newProfiles);
    if (state.account?.state === 'lapsed' && remoteProfiles.some(({ isLapsed }) => !isLapsed)) {
      freshness.pulledProfileIds.clear();
      await updateAccount(journal, { state: 'connected' });
    }
  } catch (error) {
    freshness.isProfileListCurrent = false;
    throw error;
  }
}

export function deleteMember(context: SyncContext, token: string, id: string): Promise<unknown> {
  return sendRequest(context, token, (client) =>
    client.DELETE('/members/{id}', { params: { path: { id } } }),
  );
}

/** Reports to the server that the owner deleted a profile, or that a member deleted their copy. */
export async function sendProfileRemoval(
  context: SyncContext,
  state: SyncState,
  { profileId, role, authorId }: ProfileRemoval,
): Promise<void> {
  const memberToken = await context.credentials.getMemberToken(profileId);
  try {
    if (role === 'owner') {
      await sendRequest(context, requireOwner(state).token, (client) =>
        client.DELETE('/profiles/{id}', { params: { path: { id: profileId } } }),
      );
    } else if (memberToken) {
      await deleteMember(context, memberToken, authorId);
    }
  } catch (error) {
    const isAlreadyRemoved =
      hasErrorCode(
        error,
        'forbidden',
        'not_found',
        'profile_not_found',
        'profile_conflict',
        'profile_deleted',
        'member_removed',
      ) ||
      (role === 'editor' && hasErrorCode(error, 'unauthorized'));
    if (!isAlreadyRemoved) throw error;
  }
  await context.credentials.setMemberToken(profileId, null);
  await completeProfileRemoval(context.journal, profileId);
}
