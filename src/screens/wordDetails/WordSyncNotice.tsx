import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/toast';
import { FREE_WORD_COUNT } from '@/domain/limits';
import type { WordDetails } from '@/domain/views';
import {
  useDismissConflict,
  useIsAwaitingDownload,
  useRejectionCode,
  useSyncMutation,
} from '@/hooks/useSync';
import { spacing } from '@/theme';

const REJECTION_REASONS: Record<string, string> = {
  word_limit_reached: `This journal has used its ${FREE_WORD_COUNT} free words. Ask the person who shared it to get Unlimited words.`,
  storage_full: 'The cloud storage is full. Sync in Settings says how to make room.',
};

function StatusLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function IncomingRecordingNote({ mediaId }: { mediaId: string }): ReactNode {
  if (!useIsAwaitingDownload(mediaId)) return null;
  return <StatusLine icon="cloudDownload" text="The recording is on its way to this phone." />;
}

interface Props {
  /** A word whose `syncState` is `pending` or `conflict`. */
  word: WordDetails;
  onShowHistory: () => void;
}

export function WordSyncNotice({ word, onShowHistory }: Props): ReactNode {
  const { data: rejectionCode } = useRejectionCode(word.id);
  const { mutate: dismissConflict } = useDismissConflict();
  const { mutate: retryChanges } = useSyncMutation(
    (sync) => sync.retryRejectedChanges(word.id),
    showErrorToast,
  );
  const isConflict = word.syncState === 'conflict';
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => dismissConflict(word.id, { onError: showErrorToast }),
  };

  if (rejectionCode === undefined) return null;
  if (rejectionCode !== null) {
    const reason = REJECTION_REASONS[rejectionCode] ?? 'The server didn’t accept it.';
    return (
      <Notice
        tone={isConflict ? 'warning' : 'info'}
        icon="cloudOff"
        title={isConflict ? 'This change didn’t sync' : undefined}
        message={isConflict ? `It’s safe on this phone. ${reason}` : `Not synced yet. ${reason}`}
        action={{ label: 'Try again', onPress: () => retryChanges() }}
        secondaryAction={isConflict ? dismissAction : undefined}
      />
    );
  }
  if (!isConflict) return <StatusLine icon="cloudUpload" text="Saved here, waiting to sync." />;
  return (
    <Notice
      tone="warning"
      title="Changed on two phones"
      message="This word was also changed on another phone, and the later change was kept. History has both."
      action={{ label: 'See History', onPress: onShowHistory }}
      secondaryAction={dismissAction}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
  },
  text: { flex: 1 },
});
