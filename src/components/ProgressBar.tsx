import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

interface Props {
  label: string;
  /** In the range 0–1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.dividerColor,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primaryColor },
}));
