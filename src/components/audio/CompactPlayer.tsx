import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatClipDuration } from '@/domain/formatting';
import { getPlaybackDurationMs } from '@/domain/recording';
import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { PlayButton } from './PlayButton';
import { Scrubber, type PlayerProps } from './Scrubber';

interface Props extends PlayerProps {
  /** `filled` is larger, for a screen's main recording. */
  variant?: 'tinted' | 'filled';
  style?: StyleProp<ViewStyle>;
}

/** A play button, a scrubbable waveform and the duration in one line. */
export function CompactPlayer({ variant = 'tinted', style, ...playerProps }: Props): ReactNode {
  const size = variant === 'filled' ? sizes.button : sizes.touchTarget;
  return (
    <View style={[styles.player, style]}>
      <PlayButton {...playerProps} variant={variant} size={size} />
      <Scrubber {...playerProps} height={size - spacing.small} style={styles.scrubber} />
      <AppText variant="caption" color="textMuted" isTabular>
        {formatClipDuration(getPlaybackDurationMs(playerProps.item.audio))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  scrubber: { flex: 1 },
});
