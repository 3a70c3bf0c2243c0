import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClipDuration, formatPosition } from '@/domain/formatting';
import { getPlaybackDurationMs } from '@/domain/recording';
import { useItemPositionMs } from '@/hooks/usePlayback';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Scrubber, type PlayerProps } from './Scrubber';
import { WaveformBand } from './WaveformBand';

interface Props extends PlayerProps {
  height?: number;
}

/** A scrubbable waveform with the position and duration below it. It has no play button. */
export function InlinePlayer({ height = 44, ...playerProps }: Props): ReactNode {
  const { item } = playerProps;
  const positionMs = useItemPositionMs(item.id);
  return (
    <View style={styles.player}>
      <WaveformBand style={styles.band}>
        <Scrubber {...playerProps} height={height} style={styles.scrubber} />
      </WaveformBand>
      <View aria-hidden style={styles.times}>
        <AppText variant="caption" color="textMuted" isTabular>
          {formatPosition(positionMs)}
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {formatClipDuration(getPlaybackDurationMs(item.audio))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.tiny },
  // The scrubber takes the band's vertical padding, so that the whole band responds.
  band: { paddingVertical: 0 },
  scrubber: { paddingVertical: spacing.medium },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
