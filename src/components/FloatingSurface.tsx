import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, shadows, useTheme } from '@/theme';

/** A capsule above the content: Liquid Glass where the system has it, otherwise a raised card. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView {...viewProps} colorScheme={colorScheme} style={[styles.capsule, style]} />;
  }
  return <View {...viewProps} style={[styles.capsule, styles.raised, style]} />;
}

const useStyles = createStyles((colors) => ({
  capsule: { borderRadius: radii.round },
  raised: {
    backgroundColor: colors.floatingBackground,
    boxShadow: `0 0 0 1px ${colors.overlayEdgeColor}, ${shadows.floating}`,
  },
}));
