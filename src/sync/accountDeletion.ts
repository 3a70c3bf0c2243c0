import { turnOffAccount } from '@/storage/sync/account';
import { listMembers } from '@/storage/sync/members';

import { fetchPhoneList, fetchProfileList, markProfilesStale } from './accountTasks';
import { sendRequest } from './api';
import { runAccountTasks } from './planTasks';
import type { SyncContext } from './SyncContext';
import { hasErrorCode, SyncError } from './SyncError';
import { syncRecords } from './syncProfile';
import { requireOwner, type ProfileSession, type SyncState } from './syncState';
import { transferMedia } from './transferMedia';

/** Downloads the account's records and files until none is new. Returns the synced profiles. */
async function downloadAccount(context: SyncContext): Promise<ProfileSession[]> {
  for (;;) {
    markProfilesStale(context);
    const state = await runAccountTasks(context);
    requireOwner(state);
    if (state.account?.state === 'lapsed') {
      throw new SyncError('subscription_lapsed', 'A lapsed account cannot be downloaded');
    }
    const sessions = state.sessions.filter(({ profile }) => profile.role === 'owner');
    let isCurrent = true;
    for (const session of sessions) {
      if (await syncRecords(context, session)) isCurrent = false;
      else while ((await transferMedia(context, session, 'stored')) > 0) isCurrent = false;
    }
    if (isCurrent) return sessions;
  }
}

async function deleteAccount(context: SyncContext, token: string): Promise<void> {
  await sendRequest(context, token, (client) => client.DELETE('/account'));
  await turnOffAccount(context.journal);
  await context.credentials.setOwner(null);
}

/** Deletes nothing if the download fails. During a known lapse there is no download. */
export async function deleteCloudData(context: SyncContext, state: SyncState): Promise<void> {
  const { token } = requireOwner(state);
  if (state.account?.state === 'connected') await downloadAccount(context);
  await deleteAccount(context, token);
}

/** Whether no other phone or member uses the account, and this phone holds all its content. */
async function isAccountRedundant(context: SyncContext, token: string): Promise<boolean> {
  if ((await fetchPhoneList(context, token)).length > 1) return false;
  const sessions = await downloadAccount(context);
  for (const { id } of await fetchProfileList(context, token)) {
    if (!sessions.some(({ profile }) => profile.profileId === id)) return false;
    const members = await listMembers(context.journal, id);
    if (members.some(({ role }) => role === 'editor')) return false;
  }
  return true;
}

/** For a phone that switches accounts: without its token, the parent could not delete this one. */
export async function deleteAccountIfRedundant(context: SyncContext, token: string): Promise<void> {
  try {
    if (await isAccountRedundant(context, token)) await deleteAccount(context, token);
  } catch (error) {
    if (!hasErrorCode(error, 'subscription_lapsed', 'unauthorized', 'not_connected')) throw error;
  }
}
