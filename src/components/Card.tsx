import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

/** A padded surface on a grouped background. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
}));
