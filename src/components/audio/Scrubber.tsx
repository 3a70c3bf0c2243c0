import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PlaybackItem } from '@/audio/playbackController';
import { formatClipDuration, formatPosition } from '@/domain/formatting';
import { getPlaybackDurationMs, getPlaybackLevels } from '@/domain/recording';
import type { ProfileColor, Recording } from '@/domain/types';
import { useIsItemPlaying, useItemPositionMs, usePlayback } from '@/hooks/usePlayback';
import { sizes, useProfilePalette } from '@/theme';

import { createSliderProps } from '../sliderAccessibility';
import { WaveformBars } from './WaveformBars';

const DRAG_THRESHOLD = 6;
const STEP_COUNT = 10;

export interface PlayerProps {
  item: PlaybackItem & { audio: Recording };
  color: ProfileColor;
  /** What the recording is of, for screen readers. */
  label: string;
}

interface Props extends PlayerProps {
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A waveform that shows the position, and moves it on a tap, a drag or a screen reader's swipe. */
export function Scrubber({ item, color, label, height, style }: Props): ReactNode {
  const playback = usePlayback();
  const palette = useProfilePalette(color);
  const isPlaying = useIsItemPlaying(item.id);
  const positionMs = useItemPositionMs(item.id);
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const durationMs = getPlaybackDurationMs(item.audio);
  const fraction = Math.min(1, dragFraction ?? positionMs / durationMs);
  const isIdle = !isPlaying && positionMs === 0 && dragFraction === null;

  const seekTo = (targetFraction: number): void =>
    playback.seek(item, Math.round(Math.min(1, Math.max(0, targetFraction)) * durationMs));

  // The player seeks once, on release; seeking on every move would stutter.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD * 2, DRAG_THRESHOLD * 2])
      .onUpdate(({ x }) => setDragFraction(x / width))
      .onEnd(({ x }) => seekTo(x / width))
      .onFinalize(() => setDragFraction(null)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => seekTo(x / width)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createSliderProps({
          label: `Position in ${label}`,
          value: Math.floor(positionMs / 1000),
          maxValue: Math.ceil(durationMs / 1000),
          valueText: `${formatPosition(positionMs)} of ${formatClipDuration(durationMs)}`,
          onStep: (direction) => seekTo(fraction + direction / STEP_COUNT),
        })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.target, style]}
      >
        <WaveformBars
          levels={getPlaybackLevels(item.audio)}
          tintColor={palette.accent}
          tintEnd={isIdle && item.audio.levels !== null ? 1 : fraction}
          height={height}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
