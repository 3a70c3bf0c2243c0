import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { createSliderProps } from '@/components/sliderAccessibility';
import { formatNumber } from '@/domain/formatting';
import type { GrowthPoint } from '@/domain/growth';
import type { ProfileColor } from '@/domain/types';
import { spacing, useProfilePalette, useTheme } from '@/theme';

import { buildMonotonicPath, listCountTicks, listLabelIndexes } from './chartScale';

const PLOT_HEIGHT = 200;
// Space for the count labels above their grid lines, and for the outermost month labels.
const PLOT_PADDING = { top: 36, horizontal: 20, bottom: 8 };
const MONTH_LABEL_SPACING = 68;
const MAX_LABEL_FONT_SCALE = 1.3;

interface Props {
  points: GrowthPoint[];
  color: ProfileColor;
  label: string;
  selectedIndex: number;
  /** What a screen reader says for the selected point. */
  selectionText: string;
  onSelect: (index: number) => void;
  formatLabel: (point: GrowthPoint) => string;
}

/** The running total of words. Touch, drag or a screen reader's adjust gesture selects a month. */
export function GrowthChart(props: Props): ReactNode {
  const { points, color, label, selectedIndex, selectionText, onSelect, formatLabel } = props;
  const { colors } = useTheme();
  const { accent } = useProfilePalette(color);
  const gradientId = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const labelSpacing =
    MONTH_LABEL_SPACING * Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);

  const ticks = listCountTicks(points.at(-1)?.totalWordCount ?? 0);
  const monthWidth = Math.max(1, width - PLOT_PADDING.horizontal * 2) / points.length;
  const baselineY = PLOT_HEIGHT - PLOT_PADDING.bottom;
  // The curve starts from zero, one month before the first point.
  const getX = (index: number): number => PLOT_PADDING.horizontal + (index + 1) * monthWidth;
  const getY = (count: number): number =>
    baselineY - (count / (ticks.at(-1) || 1)) * (baselineY - PLOT_PADDING.top);
  const coordinates = points.map((point, index) => ({
    x: getX(index),
    y: getY(point.totalWordCount),
  }));
  const curvePath = buildMonotonicPath([{ x: getX(-1), y: baselineY }, ...coordinates]);
  const marker = coordinates[selectedIndex];

  function selectIndex(index: number): void {
    onSelect(Math.min(points.length - 1, Math.max(0, index)));
  }

  function selectTouchedMonth({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round((nativeEvent.locationX - getX(0)) / monthWidth));
  }

  return (
    <View
      {...createSliderProps({
        label,
        value: selectedIndex,
        maxValue: points.length - 1,
        valueText: selectionText,
        onStep: (direction) => selectIndex(selectedIndex + direction),
      })}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedMonth}
      onResponderMove={selectTouchedMonth}
    >
      {/* Touches pass through, so that `locationX` is relative to the whole chart. */}
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={accent} stopOpacity={0.32} />
              <Stop offset="1" stopColor={accent} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.dividerColor}
              strokeDasharray={tick === 0 ? undefined : '2 4'}
            />
          ))}
          <Path d={`${curvePath}V${baselineY}Z`} fill={`url(#${gradientId})`} />
          <Path d={curvePath} fill="none" stroke={accent} strokeWidth={3} strokeLinejoin="round" />
          {marker && (
            <>
              <Line x1={marker.x} x2={marker.x} y1={marker.y} y2={baselineY} stroke={accent} />
              <Circle
                cx={marker.x}
                cy={marker.y}
                r={7}
                fill={accent}
                stroke={colors.cardBackground}
                strokeWidth={3}
              />
            </>
          )}
        </Svg>
        <View style={styles.countLabels}>
          {ticks.slice(1).map((tick) => (
            <AppText
              key={tick}
              variant="caption"
              color="textMuted"
              isTabular
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[styles.label, { bottom: PLOT_HEIGHT - getY(tick) + 2 }]}
            >
              {formatNumber(tick)}
            </AppText>
          ))}
        </View>
        <View style={styles.monthLabels}>
          {listLabelIndexes(points, labelSpacing / monthWidth).map((index) => (
            <AppText
              key={index}
              variant="caption"
              color="textMuted"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[
                styles.label,
                { width: labelSpacing * 1.5, left: getX(index) - labelSpacing * 0.75 },
              ]}
            >
              {points[index] && formatLabel(points[index])}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none', direction: 'ltr' },
  countLabels: { position: 'absolute', width: '100%', height: PLOT_HEIGHT },
  monthLabels: { height: spacing.extraLarge },
  label: { position: 'absolute' },
});
