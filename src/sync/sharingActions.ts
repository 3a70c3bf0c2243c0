import { addRemoteProfile } from '@/storage/sync/enrollment';
import { saveMember } from '@/storage/sync/members';
import { reassignProfileId } from '@/storage/sync/reassignIds';

import { deleteMember, fetchProfileList } from './accountTasks';
import { requireServerUrl, sendRequest } from './api';
import { createSecret } from './credentials';
import { runAccountTasks } from './planTasks';
import type { RunAction, SyncContext } from './SyncContext';
import type { Invite, SharingActions } from './SyncEngine';
import { hasErrorCode, SyncError } from './SyncError';
import { endMembership, syncRecords } from './syncProfile';
import {
  readSyncState,
  requireOwner,
  requireSession,
  type ProfileSession,
  type SyncState,
} from './syncState';
import { transferMedia } from './transferMedia';

function requireAuthorName({ journal }: SyncContext): string {
  const { authorName } = journal.preferences.getState();
  if (!authorName) throw new SyncError('name_required', 'The authorName preference is empty');
  return authorName;
}

/** Marks an invite as this phone's own. The key holds a hash, since the store is not secure. */
async function getOwnInviteKey({ journal }: SyncContext, code: string): Promise<string> {
  const hash = await journal.cryptography.calculateSha256(new TextEncoder().encode(code));
  return `sync.ownInvite.${hash}`;
}

/** Runs the account's tasks and then the profile's records, so that the server has the profile. */
async function uploadProfile(context: SyncContext, profileId: string): Promise<ProfileSession> {
  for (;;) {
    const session = requireSession(await runAccountTasks(context), profileId);
    if (session.profile.uploadedWordId === null) return session;
    await syncRecords(context, session);
  }
}

async function createInvite(
  context: SyncContext,
  profileId: string,
  inviteeName = '',
): Promise<Invite> {
  const { journal } = context;
  const serverUrl = requireServerUrl(context);
  const ownerName = requireAuthorName(context);
  const { token } = await uploadProfile(context, profileId);
  const code = createSecret(journal.cryptography);
  const { data } = await sendRequest(context, token, (client) =>
    client.POST('/invites', { body: { profileId, code, ownerName, inviteeName } }),
  );
  await journal.keyValueStore.setItem(await getOwnInviteKey(context, code), profileId);
  await saveMember(journal, {
    id: data.memberId,
    profileId,
    displayName: inviteeName,
    role: 'editor',
    status: 'invited',
    inviteExpiresAt: data.expiresAt,
  });
  return { code, link: `${serverUrl}/invites/${code}`, expiresAt: data.expiresAt };
}

async function joinProfile(context: SyncContext, state: SyncState, code: string): Promise<string> {
  const { journal, credentials } = context;
  // An owner who tries their own link must not use it up.
  if (await journal.keyValueStore.getItem(await getOwnInviteKey(context, code))) {
    throw new SyncError('own_invite', 'This device created the invite');
  }
  const body = {
    displayName: requireAuthorName(context),
    clientSecret: await credentials.getClientSecret(),
  };
  const { data } = await sendRequest(context, null, (client) =>
    client.POST('/invites/{code}/accept', { params: { path: { code } }, body }),
  );
  const { token, profileId, memberId } = data;
  const localProfile = state.profiles.find((profile) => profile.profileId === profileId);
  if (localProfile?.role === 'owner' && localProfile.cursor !== null && state.owner) {
    await deleteMember(context, token, memberId);
    throw new SyncError('own_invite', `This device owns profile ${profileId}`);
  }
  const [remoteProfile] = await fetchProfileList(context, token);
  if (!remoteProfile) throw new SyncError('profile_deleted', `Profile ${profileId} is deleted`);

  // A copy from an archive stays this parent's own, apart from the shared one.
  if (localProfile?.role === 'owner') await reassignProfileId(journal, profileId);
  await credentials.setMemberToken(profileId, token);
  const profile = {
    id: profileId,
    name: remoteProfile.name,
    role: 'editor',
    authorId: memberId,
  } as const;
  await journal.database.write((session) => addRemoteProfile(journal, session, profile));
  return profileId;
}

/** Sends the profile's unsent changes and files, and returns its session if it still has one. */
async function flushPendingWork(
  context: SyncContext,
  profileId: string,
): Promise<ProfileSession | undefined> {
  for (;;) {
    const { sessions } = await readSyncState(context.journal, context.credentials);
    const session = sessions.find(({ profile }) => profile.profileId === profileId);
    if (!session) return undefined;
    const {
      stopReason,
      waitingCount,
      rejectedCount,
      hasSendableChanges,
      hasReadyTransfers,
      uploadedWordId,
    } = session.profile;
    if (stopReason !== null) return session;
    if (hasSendableChanges || uploadedWordId !== null) await syncRecords(context, session);
    else if (waitingCount > rejectedCount && hasReadyTransfers)
      await transferMedia(context, session);
    else return session;
  }
}

async function leaveProfile(
  context: SyncContext,
  state: SyncState,
  profileId: string,
): Promise<void> {
  if (requireSession(state, profileId).profile.role === 'owner') {
    throw new SyncError('forbidden', `The owner cannot leave profile ${profileId}`);
  }
  const session = await flushPendingWork(context, profileId);
  if (!session?.profile.authorId) return;
  await deleteMember(context, session.token, session.profile.authorId).catch((error: unknown) => {
    if (!hasErrorCode(error, 'member_removed', 'unauthorized', 'profile_deleted')) throw error;
  });
  await endMembership(context, profileId, 'left');
}

export function createSharingActions(runAction: RunAction): SharingActions {
  return {
    createInvite: (profileId, inviteeName) =>
      runAction((context) => createInvite(context, profileId, inviteeName)),
    join: (code) => runAction((context, state) => joinProfile(context, state, code)),
    removeMember: (profileId, id) =>
      runAction(async (context, state) => {
        await deleteMember(context, requireOwner(state).token, id);
        const member = {
          id,
          profileId,
          displayName: '',
          role: 'editor',
          status: 'removed',
        } as const;
        await saveMember(context.journal, member);
      }),
    leave: (profileId) => runAction((context, state) => leaveProfile(context, state, profileId)),
  };
}
