import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { describeError } from '@/components/describeError';
import { useCloseRoute } from '@/components/navigation';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SheetHeadline } from '@/components/sheets/SheetHeadline';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { useTextActions } from '@/components/useTextActions';
import { useSyncMutation, useSyncStatus } from '@/hooks/useSync';
import { spacing } from '@/theme';

const TITLE = 'Recovery code';
const GROUPS_PER_LINE = 3;

function NewCode({ code }: { code: string }): ReactNode {
  const { copyText, shareText } = useTextActions();
  const closeRoute = useCloseRoute();
  const groups = code.split('-');
  const acknowledgement = useSyncMutation((sync) => sync.acknowledgeRecoveryCode());
  return (
    <FormSheet
      title={TITLE}
      isTitleHidden
      errorMessage={acknowledgement.error && describeError(acknowledgement.error)}
    >
      <SheetHeadline
        icon="key"
        title="Save your recovery code"
        message="If you lose this phone, this code brings every word back. Keep it somewhere else, like a password manager or on paper."
      />
      <Card accessible role="group" aria-label={`Recovery code: ${code}`} style={styles.code}>
        {[groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)].map((line, index) => (
          <AppText
            key={index}
            variant="title"
            weight="semibold"
            isCentered
            isTabular
            style={styles.line}
          >
            {line.join('-')}
          </AppText>
        ))}
      </Card>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon="copy"
          variant="card"
          style={styles.action}
          onPress={() => copyText(code, 'Code copied')}
        />
        <Button
          label="Save to…"
          icon="share"
          variant="card"
          style={styles.action}
          onPress={() => shareText(`Lellow recovery code: ${code}`)}
        />
      </View>
      <Button
        label="I’ve saved it"
        isBusy={acknowledgement.isPending}
        onPress={() => acknowledgement.mutate(undefined, { onSuccess: closeRoute })}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        Anyone with this code can open your journals. After you’ve saved it, Lellow can’t show it
        again.
      </AppText>
    </FormSheet>
  );
}

function CodeReplacement(): ReactNode {
  const confirm = useConfirmSheet();
  const replacement = useSyncMutation((sync) => sync.replaceRecoveryCode());

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace your recovery code?',
      message: 'The old code will stop working. Your connected phones stay connected.',
      confirmLabel: 'Replace code',
    });
    if (isConfirmed) replacement.mutate();
  }

  return (
    <FormSheet
      title={TITLE}
      isTitleHidden
      errorMessage={replacement.error && describeError(replacement.error)}
    >
      <SheetHeadline
        icon="key"
        title="Your recovery code"
        message="It’s shown only once, so that nobody can read it off this phone. If you’ve lost it, or someone else has seen it, get a new one."
      />
      <Button
        label="Get a new code"
        isBusy={replacement.isPending}
        onPress={() => void confirmReplacement()}
      />
    </FormSheet>
  );
}

export function RecoveryCodeScreen(): ReactNode {
  const recoveryCode = useSyncStatus((status) => status.recoveryCode);
  // An acknowledged code stays drawn while the sheet closes.
  const [shownCode, setShownCode] = useState(recoveryCode);
  if (recoveryCode && recoveryCode !== shownCode) setShownCode(recoveryCode);
  return shownCode ? <NewCode code={shownCode} /> : <CodeReplacement />;
}

const styles = StyleSheet.create({
  code: { gap: spacing.small, paddingVertical: spacing.extraLarge },
  line: { letterSpacing: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  action: { flexGrow: 1, minWidth: '45%' },
});
