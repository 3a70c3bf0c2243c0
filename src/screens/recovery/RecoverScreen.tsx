import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SheetHeadline } from '@/components/sheets/SheetHeadline';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { useTextActions } from '@/components/useTextActions';
import { formatCount } from '@/domain/formatting';
import { useSyncMutation, useSyncStatus, useSyncStatusReader } from '@/hooks/useSync';
import type { RecoveryResult } from '@/sync/SyncEngine';

const TITLE = 'Enter your recovery code';
const CODE_LENGTH = 24;
const CODE_IN_TEXT = /\b[0-9a-z]{4}(?:-[0-9a-z]{4}){5}\b/i;

/** A saved code may come with the text that was shared around it. */
const extractCode = (text: string): string => CODE_IN_TEXT.exec(text)?.[0] ?? text;

const formSchema = z.object({
  code: z
    .string()
    .overwrite((text) => extractCode(text).replace(/[^0-9a-z]/gi, ''))
    .length(CODE_LENGTH, `A recovery code has ${CODE_LENGTH} letters and digits. Check yours.`),
});

export function RecoverScreen(): ReactNode {
  const { pasteText } = useTextActions();
  const navigation = useNavigation();
  const readStatus = useSyncStatusReader();
  const hasBackup = useSyncStatus(
    ({ accountState }) => accountState === 'connected' || accountState === 'lapsed',
  );
  const recovery = useSyncMutation((sync, code: string) => sync.recover(code));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const disableGuard = useDiscardGuard(formState.isDirty, 'The code hasn’t been used yet.');

  function showResult({ profileCount, isLapsed }: RecoveryResult): void {
    const isConsentNeeded = readStatus().profiles.some(({ state }) => state === 'awaitingConsent');
    const isOverSyncScreen = navigation
      .getState()
      ?.routes.some(({ name }) => name === 'settings/sync');
    disableGuard();
    router.dismissTo(isOverSyncScreen ? '/settings/sync' : '/');
    if (!isOverSyncScreen && (isLapsed || isConsentNeeded)) router.push('/settings/sync');
    if (isLapsed) showToast('Backup found. Renew to bring it back.', { tone: 'info' });
    else if (profileCount === 0) showToast('Connected. This backup is empty.', { tone: 'info' });
    else showToast(`Bringing back ${formatCount(profileCount, 'journal')}`);
  }

  const restoreBackup = handleSubmit(({ code }) => {
    if (!recovery.isPending) recovery.mutate(code, { onSuccess: showResult });
  });

  return (
    <FormSheet
      title={TITLE}
      isTitleHidden
      errorMessage={recovery.error && describeError(recovery.error)}
    >
      <SheetHeadline
        icon="key"
        title={TITLE}
        message="You saved it when you started syncing. It brings your journals to this phone."
      />
      {hasBackup && (recovery.isIdle || recovery.isError) && (
        <Notice
          tone="warning"
          message="This phone already has a backup. Another code switches it to that one, and your journals stay on this phone. The current backup is deleted, unless someone else uses it or sync is paused. Then only its own code opens it, so make sure you’ve saved that."
        />
      )}
      <ListGroup footer="Lost it? Get a new one under Sync on a phone that’s still connected.">
        <TextField
          control={control}
          name="code"
          label="Recovery code"
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="go"
          onSubmitEditing={restoreBackup}
        />
        <ListRow
          icon="paste"
          label="Paste"
          tone="action"
          onPress={() =>
            pasteText((text) =>
              setValue('code', extractCode(text), { shouldDirty: true, shouldValidate: true }),
            )
          }
        />
      </ListGroup>
      <Button label="Restore" isBusy={recovery.isPending} onPress={restoreBackup} />
    </FormSheet>
  );
}
