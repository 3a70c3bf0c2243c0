import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

/** The height of a waveform that is the main content of a sheet. */
export const TALL_WAVEFORM_HEIGHT = 96;

/** The grey surface behind a full-width waveform. */
export function WaveformBand({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().band, style]} />;
}

const useStyles = createStyles((colors) => ({
  band: {
    padding: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
}));
