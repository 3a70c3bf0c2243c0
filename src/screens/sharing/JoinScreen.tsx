import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SheetHeadline } from '@/components/sheets/SheetHeadline';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { useTextActions } from '@/components/useTextActions';
import { usePreference } from '@/hooks/usePreferences';
import { useJoinProfile } from '@/hooks/useSharing';
import { parseInviteCode } from '@/sync/inviteCode';
import { SyncError, type SyncErrorCode } from '@/sync/SyncError';

import { AuthorNameField, requiredAuthorNameSchema } from './AuthorNameField';

const TITLE = 'Join a family journal';

/** The refusals that trying the same invite again cannot change. */
const REFUSALS: Partial<Record<SyncErrorCode, ComponentProps<typeof SheetHeadline>>> = {
  invite_expired: {
    icon: 'clock',
    title: 'This invite has expired',
    message: 'An invite works for 7 days. Ask the person who sent it for a new one.',
  },
  invite_used: {
    icon: 'link',
    title: 'This invite has been used',
    message: 'Each invite works on one phone. Ask the person who sent it for a new one.',
  },
  invite_not_found: {
    icon: 'link',
    title: 'This invite doesn’t work',
    message: 'It may have been cancelled. Ask the person who sent it for a new one.',
  },
  profile_deleted: {
    icon: 'trash',
    title: 'This journal was deleted',
    message: 'Ask the person who sent the invite if there’s another one to join.',
  },
  own_invite: {
    icon: 'people',
    title: 'This is your own invite',
    message: 'You already have this journal. The link is for someone else’s phone.',
  },
};

const formSchema = z.object({
  authorName: requiredAuthorNameSchema,
  code: z
    .string()
    .overwrite((text) => parseInviteCode(text) ?? '')
    .min(1, 'That isn’t a whole invite. Copy the link you were sent, then paste it here.'),
});

/** `linkText` comes from an opened link. It only fills the form: joining takes a tap. */
export function JoinScreen({ linkText }: { linkText?: string }): ReactNode {
  const [linkCode, setLinkCode] = useState(parseInviteCode(linkText ?? ''));
  const { pasteText } = useTextActions();
  const joining = useJoinProfile();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { authorName: usePreference('authorName'), code: linkCode ?? '' },
  });
  const refusal = joining.error instanceof SyncError ? REFUSALS[joining.error.code] : undefined;
  const disableGuard = useDiscardGuard(formState.isDirty && !refusal, 'You haven’t joined yet.');

  const joinProfile = handleSubmit((values) =>
    joining.mutate(values, {
      onSuccess(profileId) {
        disableGuard();
        router.replace(`/profiles/${profileId}`);
        showToast('You’ve joined the journal');
      },
    }),
  );

  function clearInvite(): void {
    setLinkCode(null);
    setValue('code', '');
    joining.reset();
  }

  if (refusal) {
    return (
      <FormSheet title={TITLE} isTitleHidden>
        <SheetHeadline {...refusal} />
        <Button label="Enter another invite" onPress={clearInvite} />
      </FormSheet>
    );
  }
  const pasteMessage =
    linkText && !parseInviteCode(linkText)
      ? 'That link was cut short. Copy the whole message you were sent, then paste it here.'
      : 'Paste the link or the message you were sent. Joining is free.';
  return (
    <FormSheet
      title={TITLE}
      isTitleHidden
      errorMessage={joining.error && describeError(joining.error)}
    >
      <SheetHeadline
        title={linkCode ? 'You’re invited' : TITLE}
        message={
          linkCode
            ? 'Join to hear each new word, and add the ones you catch. It’s free, with no account.'
            : pasteMessage
        }
      />
      {!linkCode && (
        <ListGroup>
          <TextField
            control={control}
            name="code"
            label="Invite link or code"
            placeholder="https://…"
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="url"
          />
          <ListRow
            icon="paste"
            label="Paste"
            tone="action"
            onPress={() =>
              pasteText((text) =>
                setValue('code', parseInviteCode(text) ?? text, {
                  shouldDirty: true,
                  shouldValidate: true,
                }),
              )
            }
          />
        </ListGroup>
      )}
      <AuthorNameField control={control} placeholder="Grandma, Grandpa…" />
      <Button label="Join" isBusy={joining.isPending} onPress={joinProfile} />
    </FormSheet>
  );
}
