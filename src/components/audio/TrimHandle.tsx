import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TRIM_STEP_MS, type TrimEdge } from '@/audio/trimRange';
import { formatPrecisePosition } from '@/domain/formatting';
import { radii, sizes, type ProfilePalette } from '@/theme';

import { createSliderProps } from '../sliderAccessibility';
import { TRIM_EDGE_LABELS } from './TrimStepper';

/** Most of a handle's touch target lies outside the range, so close handles stay separable. */
export const HANDLE_OUTSET = 28;
const GRIP_WIDTH = 16;
const MAX_STEP_COUNT = 120;

interface Props {
  edge: TrimEdge;
  positionMs: number;
  durationMs: number;
  trackWidth: number;
  palette: ProfilePalette;
  onMove: (positionMs: number) => void;
}

/** Positions itself in a parent that extends `HANDLE_OUTSET` past each end of the track. */
export function TrimHandle(props: Props): ReactNode {
  const { edge, positionMs, durationMs, trackWidth, palette, onMove } = props;
  const [dragOriginMs, setDragOriginMs] = useState<number | null>(null);
  const isStart = edge === 'start';
  const offset = ((isStart ? positionMs : durationMs - positionMs) / durationMs) * trackWidth;
  const stepMs = Math.max(TRIM_STEP_MS, durationMs / MAX_STEP_COUNT);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setDragOriginMs(positionMs))
    .onUpdate(({ translationX }) =>
      onMove((dragOriginMs ?? positionMs) + (translationX / trackWidth) * durationMs),
    )
    .onFinalize(() => setDragOriginMs(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createSliderProps({
          label: TRIM_EDGE_LABELS[edge],
          value: positionMs,
          maxValue: durationMs,
          valueText: formatPrecisePosition(positionMs),
          onStep: (direction) => onMove(positionMs + direction * stepMs),
        })}
        style={[styles.target, isStart ? { left: offset } : { right: offset }]}
      >
        <View
          style={[
            styles.grip,
            isStart ? styles.startGrip : styles.endGrip,
            { backgroundColor: dragOriginMs === null ? palette.accent : palette.text },
          ]}
        >
          <View style={[styles.notch, { backgroundColor: palette.onAccent }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: sizes.touchTarget },
  grip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startGrip: {
    left: HANDLE_OUTSET - GRIP_WIDTH,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
  },
  endGrip: {
    right: HANDLE_OUTSET - GRIP_WIDTH,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
  },
  notch: { width: 3, height: 24, borderRadius: radii.round },
});
