import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ButtonRow } from '@/components/ListRow';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { toCalendarDate } from '@/domain/calendarDate';
import { isolateText } from '@/domain/formatting';
import type { MemberSummary } from '@/domain/syncTypes';
import type { ProfileSummary } from '@/domain/views';
import { useServices } from '@/hooks/useApplication';
import { usePreference } from '@/hooks/usePreferences';
import { useSyncMutation } from '@/hooks/useSync';
import { useDateFormatter } from '@/hooks/useToday';
import { createStyles, radii, sizes } from '@/theme';

import { getMemberName } from './memberNames';

interface Props {
  member: MemberSummary;
  profile: ProfileSummary;
}

function useRemoveButton({ member, profile }: Props): ComponentProps<typeof ButtonRow>['button'] {
  const confirm = useConfirmSheet();
  const name = isolateText(getMemberName(member));
  const texts =
    member.status === 'invited'
      ? {
          label: 'Cancel',
          accessibilityLabel: `Cancel invite${member.displayName ? ` for ${name}` : ''}`,
          title: 'Cancel this invite?',
          message: 'Its link will stop working. You can send a new one at any time.',
          confirmLabel: 'Cancel the invite',
          cancelLabel: 'Keep it',
          result: 'The invite was cancelled',
        }
      : {
          label: 'Remove',
          accessibilityLabel: `Remove ${name}`,
          title: `Remove ${name}?`,
          message:
            'They won’t get new words or be able to add any. What they added stays, and they keep a read-only copy of what they already have.',
          confirmLabel: 'Remove member',
          result: `${name} was removed`,
        };
  // The row unmounts with the member, so a callback of `mutate` would not run.
  const removal = useSyncMutation(async (sync) => {
    await sync.removeMember(profile.id, member.id);
    showToast(texts.result);
  }, showErrorToast);

  async function confirmRemoval(): Promise<void> {
    if (await confirm(texts)) removal.mutate();
  }

  return {
    label: texts.label,
    accessibilityLabel: texts.accessibilityLabel,
    isBusy: removal.isPending,
    onPress: () => void confirmRemoval(),
  };
}

export function MemberRow({ member, profile }: Props): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { formatShortDate } = useDateFormatter();
  const authorName = usePreference('authorName');
  const removeButton = useRemoveButton({ member, profile });
  const { role, status, isSelf, inviteExpiresAt } = member;
  const name = isSelf ? authorName : member.displayName;

  function describeMember(): string {
    if (role === 'owner') return 'Owner';
    if (status === 'accepted') return 'Joined';
    if (inviteExpiresAt === null || inviteExpiresAt <= clock.getTime()) return 'Invite expired';
    return `Invited · until ${formatShortDate(toCalendarDate(inviteExpiresAt))}`;
  }

  return (
    <ButtonRow
      leading={
        status === 'invited' ? (
          <View style={styles.inviteCircle}>
            <Icon name="clock" size={22} color="textMuted" />
          </View>
        ) : (
          <Avatar
            profile={{ name, color: profile.color, avatarMediaId: null }}
            size={sizes.rowAvatar}
          />
        )
      }
      label={isSelf ? 'You' : getMemberName(member)}
      description={describeMember()}
      button={profile.role === 'owner' && role === 'editor' ? removeButton : undefined}
    />
  );
}

const useStyles = createStyles((colors) => ({
  inviteCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.rowAvatar,
    height: sizes.rowAvatar,
    borderRadius: radii.round,
    backgroundColor: colors.inputBackground,
  },
}));
