import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatCount, formatLongAge, formatShortAge, joinDetails } from '@/domain/formatting';
import type { GrowthPoint } from '@/domain/growth';
import type { ProfileColor } from '@/domain/types';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing, useProfilePalette } from '@/theme';

import { GrowthChart } from './GrowthChart';

interface Props {
  points: GrowthPoint[];
  color: ProfileColor;
}

export function WordCountCard({ points, color }: Props): ReactNode {
  const { formatMonth, formatMonthName } = useDateFormatter();
  const palette = useProfilePalette(color);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = Math.min(requestedIndex, points.length - 1);
  const point = points[selectedIndex];
  if (!point) return null;

  function formatLabel({ age, startsOn }: GrowthPoint): string {
    if (age) return formatShortAge(age);
    return startsOn.endsWith('-01-01') ? startsOn.slice(0, 4) : formatMonthName(startsOn);
  }

  const title = point.age ? 'Words by age' : 'Words over time';
  const total = formatCount(point.totalWordCount, 'word');
  const details = joinDetails(
    point.age ? formatLongAge(point.age) : formatMonth(point.startsOn),
    point.newWordCount > 0 && formatCount(point.newWordCount, 'new', 'new'),
  );
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="caption" color="textMuted">
        {title}
      </AppText>
      <AppText variant="childLarge" style={{ color: palette.text }}>
        {total}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {details}
      </AppText>
      <GrowthChart
        points={points}
        color={color}
        label={title}
        selectedIndex={selectedIndex}
        selectionText={joinDetails(total, details)}
        onSelect={setRequestedIndex}
        formatLabel={formatLabel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.medium, overflow: 'hidden' } });
