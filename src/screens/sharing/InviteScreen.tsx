import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { describeError } from '@/components/describeError';
import { ListGroup } from '@/components/ListGroup';
import { useCloseRoute } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SheetHeadline } from '@/components/sheets/SheetHeadline';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { useTextActions } from '@/components/useTextActions';
import { toCalendarDate } from '@/domain/calendarDate';
import { isolateText } from '@/domain/formatting';
import { authorNameSchema } from '@/domain/inputSchemas';
import type { ProfileSummary } from '@/domain/views';
import { usePreference } from '@/hooks/usePreferences';
import { useProfile } from '@/hooks/useProfiles';
import { useCreateInvite } from '@/hooks/useSharing';
import { useDateFormatter } from '@/hooks/useToday';
import type { Invite } from '@/sync/SyncEngine';

import { AuthorNameField, requiredAuthorNameSchema } from './AuthorNameField';

const TITLE = 'Invite someone';

const formSchema = z.object({
  authorName: requiredAuthorNameSchema,
  inviteeName: authorNameSchema,
});

function buildInviteMessage(profile: ProfileSummary, { link }: Invite): string {
  return [
    `Come and hear ${isolateText(profile.name)}’s words on Lellow. Open this link on your phone:`,
    link,
    'Or copy this message, open Lellow and choose “Join a family journal”.',
  ].join('\n\n');
}

/** The share sheet does not report whether anything was sent, so the link stays available. */
function CreatedInvite({
  profile,
  invite,
}: {
  profile: ProfileSummary;
  invite: Invite;
}): ReactNode {
  const { copyText, shareText } = useTextActions();
  const closeRoute = useCloseRoute();
  const expiryDate = useDateFormatter().formatShortDate(toCalendarDate(invite.expiresAt));
  return (
    <FormSheet title={TITLE} isTitleHidden>
      <SheetHeadline
        icon="link"
        title="Your invite is ready"
        message={`It works once, until ${expiryDate}. Whoever opens it first can join, so send it to one person.`}
      />
      <Card>
        <AppText variant="secondary" color="textMuted" isCentered selectable>
          {invite.link}
        </AppText>
      </Card>
      <Button
        label="Send the link"
        icon="share"
        variant="card"
        onPress={() => shareText(buildInviteMessage(profile, invite))}
      />
      <Button
        label="Copy link"
        icon="copy"
        variant="card"
        onPress={() => copyText(invite.link, 'Link copied')}
      />
      <Button label="Done" onPress={closeRoute} />
    </FormSheet>
  );
}

function InviteForm({ profile }: { profile: ProfileSummary }): ReactNode {
  const { shareText } = useTextActions();
  const creation = useCreateInvite(profile.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { authorName: usePreference('authorName'), inviteeName: '' },
  });
  useDiscardGuard(formState.isDirty && !creation.isSuccess, 'The invite hasn’t been sent.');

  const sendInvite = handleSubmit((values) => {
    if (creation.isPending) return;
    creation.mutate(values, {
      onSuccess: (invite) => shareText(buildInviteMessage(profile, invite)),
    });
  });

  if (creation.data) return <CreatedInvite profile={profile} invite={creation.data} />;
  return (
    <FormSheet
      title={TITLE}
      isTitleHidden
      errorMessage={creation.error && describeError(creation.error)}
    >
      <SheetHeadline
        icon="addMember"
        title={TITLE}
        message={`They’ll hear all of ${isolateText(profile.name)}’s words, and can add and edit them.`}
      />
      <AuthorNameField control={control} placeholder="Mum, Dad…" />
      <ListGroup>
        <TextField
          control={control}
          name="inviteeName"
          label="Who is it for?"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={sendInvite}
        />
      </ListGroup>
      <Button label="Send invite" icon="share" isBusy={creation.isPending} onPress={sendInvite} />
    </FormSheet>
  );
}

export function InviteScreen({ profileId }: { profileId: string }): ReactNode {
  const renderFrame = (content: ReactNode): ReactNode => (
    <FormSheet title={TITLE}>{content}</FormSheet>
  );
  return (
    <QueryState query={useProfile(profileId)} renderFrame={renderFrame}>
      {(profile) =>
        profile.role === 'owner' ? (
          <InviteForm profile={profile} />
        ) : (
          renderFrame(
            <Notice
              icon="lock"
              message="Only the person who started this journal can invite people."
            />,
          )
        )
      }
    </QueryState>
  );
}
