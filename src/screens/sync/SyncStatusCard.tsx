import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import type { SyncStatus } from '@/sync/SyncStatus';
import { radii, sizes, spacing, useTheme, type ColorToken } from '@/theme';

import type { SyncSummary } from './describeSyncStatus';
import { useSyncSteps } from './useSyncSteps';

const TONE_COLORS: Record<SyncSummary['tone'], { icon: ColorToken; circle: ColorToken }> = {
  neutral: { icon: 'textMuted', circle: 'inputBackground' },
  active: { icon: 'primaryColor', circle: 'noticeBackground' },
  success: { icon: 'successColor', circle: 'successBackground' },
  warning: { icon: 'textPrimary', circle: 'memoryBackground' },
};

interface Props {
  summary: SyncSummary;
  status: SyncStatus;
}

export function SyncStatusCard({ summary, status: { phase, progress } }: Props): ReactNode {
  const { colors } = useTheme();
  const stepControls = useSyncSteps();
  const toneColors = TONE_COLORS[summary.tone];
  const mainVariant = summary.tone === 'success' ? 'secondary' : 'primary';
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.iconCircle, { backgroundColor: colors[toneColors.circle] }]}>
          <Icon name={summary.icon} size={32} color={toneColors.icon} />
        </View>
        <AppText role="heading" variant="title" isCentered style={styles.text}>
          {summary.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" isCentered style={styles.text}>
          {summary.message}
        </AppText>
      </View>
      {phase === 'syncing' && (
        <View style={styles.progress}>
          {progress?.totalCount ? (
            <ProgressBar label="Syncing" progress={progress.completedCount / progress.totalCount} />
          ) : (
            <ActivityIndicator aria-label="Syncing" color={colors.textMuted} />
          )}
        </View>
      )}
      {summary.steps.map((step, index) => (
        <Button key={step} {...stepControls[step]} variant={index === 0 ? mainVariant : 'plain'} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  summary: { alignItems: 'center', gap: spacing.tiny, padding: spacing.small },
  iconCircle: { marginBottom: spacing.small, padding: spacing.large, borderRadius: radii.round },
  text: { maxWidth: '100%' },
  // As tall as "Sync now", so that a short run does not move the rows below.
  progress: { justifyContent: 'center', height: sizes.button, paddingHorizontal: spacing.large },
});
