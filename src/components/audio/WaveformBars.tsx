import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import {
  BAR_PITCH,
  BAR_STROKE_WIDTH,
  buildBarsPath,
  fitLevels,
  takeLatestLevels,
} from './waveformGeometry';

const PROGRESS_BAR_HEIGHT = 4;

interface Props {
  /** Null draws a progress bar. */
  levels: number[] | null;
  /** Draws the latest levels, one per bar, instead of fitting all of them. */
  isLive?: boolean;
  tintColor: string;
  /** The tinted part, as fractions of the width. */
  tintStart?: number;
  tintEnd?: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: its parent carries any accessibility label. */
export function WaveformBars(props: Props): ReactNode {
  const { levels, isLive = false, tintColor, tintStart = 0, tintEnd = 1, height, style } = props;
  const { inactiveColor } = useTheme().colors;
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_PITCH);

  function renderBars(allLevels: number[]): ReactNode {
    const barLevels = (isLive ? takeLatestLevels : fitLevels)(allLevels, barCount);
    const endIndex = isLive ? allLevels.length : tintEnd * barCount;
    const isTinted = (index: number): boolean =>
      index + 0.5 >= tintStart * barCount && index + 0.5 <= endIndex;
    const inactivePath = buildBarsPath(barLevels, height, (index) => !isTinted(index));
    return (
      <G strokeWidth={BAR_STROKE_WIDTH}>
        <Path d={inactivePath} stroke={inactiveColor} />
        <Path d={buildBarsPath(barLevels, height, isTinted)} stroke={tintColor} />
      </G>
    );
  }

  function renderProgressBar(): ReactNode {
    const getX = (fraction: number): number =>
      PROGRESS_BAR_HEIGHT / 2 + fraction * (width - PROGRESS_BAR_HEIGHT);
    const buildLine = (start: number, end: number): string =>
      `M${getX(start)} ${height / 2}H${getX(end)}`;
    return (
      <G strokeWidth={PROGRESS_BAR_HEIGHT}>
        <Path d={buildLine(0, 1)} stroke={inactiveColor} />
        {tintEnd > tintStart && <Path d={buildLine(tintStart, tintEnd)} stroke={tintColor} />}
      </G>
    );
  }

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height }, style]}
    >
      {barCount > 0 && (
        <Svg width={width} height={height} strokeLinecap="round" style={styles.drawing}>
          {levels ? renderBars(levels) : renderProgressBar()}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  // Out of the flow, so that the frame can shrink below the width that it was last drawn at.
  drawing: { position: 'absolute' },
});
