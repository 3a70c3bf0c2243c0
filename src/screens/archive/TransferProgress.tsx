import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  progress: number;
  onCancel: () => void;
}

export function TransferProgress({ icon, title, progress, onCancel }: Props): ReactNode {
  return (
    <EmptyState icon={icon} title={title} message="Keep Lellow open until it’s done.">
      <View style={styles.progress}>
        <ProgressBar label={title} progress={progress} />
        <AppText aria-hidden variant="secondary" color="textMuted" isCentered isTabular>
          {Math.round(progress * 100)}%
        </AppText>
      </View>
      <Button label="Cancel" variant="card" onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small, marginBottom: spacing.large },
});
