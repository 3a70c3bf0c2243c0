import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getPlaybackDurationMs, getPlaybackLevels } from '@/domain/recording';
import type { ProfileColor, Recording } from '@/domain/types';
import { useItemPositionMs } from '@/hooks/usePlayback';
import { useProfilePalette } from '@/theme';

import { WaveformBars } from './WaveformBars';

interface Props {
  audio: Recording;
  color: ProfileColor;
  /** Tints only the played part of this playback item. Without it, every bar is tinted. */
  itemId?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative graph of the recording's trim range. */
export function Waveform({ audio, color, itemId, height = 28, style }: Props): ReactNode {
  const positionMs = useItemPositionMs(itemId);
  return (
    <WaveformBars
      levels={getPlaybackLevels(audio)}
      tintColor={useProfilePalette(color).accent}
      tintEnd={itemId === undefined ? 1 : Math.min(1, positionMs / getPlaybackDurationMs(audio))}
      height={height}
      style={style}
    />
  );
}
