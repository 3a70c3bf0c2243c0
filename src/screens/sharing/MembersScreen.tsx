import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { RemovableCopyNotice } from '@/components/RemovableCopyNotice';
import { Screen } from '@/components/Screen';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { describeSyncError } from '@/components/syncErrorMessages';
import { showErrorToast, showToast } from '@/components/toast';
import { isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useFamily, type Family } from '@/hooks/useSharing';
import { useProfileSyncState, useSyncMutation, useSyncStatus } from '@/hooks/useSync';

import { useSyncSteps } from '../sync/useSyncSteps';
import { MemberRow } from './MemberRow';

const TITLE = 'Shared members';

function MemberGroups({ profile, members }: Family): ReactNode {
  const groups = [
    {
      title: 'Members',
      footer:
        'Members can listen, and add and edit words. Only the owner can invite people, edit the profile or delete the journal.',
      rows: members.filter(({ status }) => status === 'accepted'),
    },
    { title: 'Invites', rows: members.filter(({ status }) => status === 'invited') },
  ];
  return groups.map(
    ({ title, footer, rows }) =>
      rows.length > 0 && (
        <ListGroup key={title} title={title} footer={footer}>
          {rows.map((member) => (
            <MemberRow key={member.id} member={member} profile={profile} />
          ))}
        </ListGroup>
      ),
  );
}

function LeaveGroup({ profile }: { profile: ProfileSummary }): ReactNode {
  const confirm = useConfirmSheet();
  const journalName = `${isolateText(profile.name)}’s journal`;
  const leaving = useSyncMutation(async (sync) => {
    await sync.leave(profile.id);
    showToast(`You left ${journalName}`);
  }, showErrorToast);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${journalName}?`,
      message:
        'You won’t get new words. What you added stays in the journal, and you keep a read-only copy. To come back, you’ll need a new invite.',
      confirmLabel: 'Leave',
    });
    if (isConfirmed) leaving.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        icon="leave"
        label="Leave this journal"
        tone="destructive"
        isBusy={leaving.isPending}
        onPress={() => void confirmLeaving()}
      />
    </ListGroup>
  );
}

function OwnerContent({ profile, members }: Family): ReactNode {
  const state = useProfileSyncState(profile.id);
  const hasServer = useSyncStatus(({ phase }) => phase !== 'noServer');
  const { syncActive } = useEntitlements();
  const { subscribe, renew } = useSyncSteps();
  const name = isolateText(profile.name);
  const hasEditors = members.some(({ role }) => role === 'editor');
  const invitation = {
    icon: 'people',
    title: 'Better with family',
    message: `The people you invite hear ${name}’s new words as you save them, and can add their own. It’s free for them.`,
  } as const;

  if (!hasServer) {
    const message = describeSyncError('no_server');
    return <EmptyState icon="cloudOff" title="Sharing isn’t available" message={message} />;
  }
  if (state === 'active') {
    const inviteButton = (
      <Button
        label="Invite someone"
        icon="addMember"
        onPress={() => router.navigate(`/profiles/${profile.id}/invite`)}
      />
    );
    if (!hasEditors) return <EmptyState {...invitation}>{inviteButton}</EmptyState>;
    return (
      <>
        <MemberGroups profile={profile} members={members} />
        {inviteButton}
      </>
    );
  }
  if (state === 'lapsed') {
    return (
      <>
        <Notice
          tone="warning"
          title="Sharing is paused"
          message="Your subscription has ended. Your family can listen to what they already have until you renew."
          action={renew}
        />
        <MemberGroups profile={profile} members={members} />
      </>
    );
  }
  if (state === 'local' && !syncActive) {
    return (
      <EmptyState {...invitation}>
        <Button {...subscribe} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloudOff"
      title="This journal isn’t syncing"
      message={`To share ${name}’s words, the journal has to sync first.`}
    >
      <Button label="Open Sync" onPress={() => router.navigate('/settings/sync')} />
    </EmptyState>
  );
}

function EditorContent({ profile, members }: Family): ReactNode {
  if (profile.isReadOnly) return <RemovableCopyNotice profile={profile} />;
  return (
    <>
      <MemberGroups profile={profile} members={members} />
      <LeaveGroup profile={profile} />
    </>
  );
}

export function MembersScreen({ profileId }: { profileId: string }): ReactNode {
  return (
    <QueryState
      query={useFamily(profileId)}
      notFoundTitle="This journal isn’t here any more"
      renderFrame={(state) => <Screen title={TITLE}>{state}</Screen>}
    >
      {(family) => (
        <Screen title={TITLE} subtitle={`${isolateText(family.profile.name)}’s journal`}>
          {family.profile.role === 'owner' ? (
            <OwnerContent {...family} />
          ) : (
            <EditorContent {...family} />
          )}
        </Screen>
      )}
    </QueryState>
  );
}
