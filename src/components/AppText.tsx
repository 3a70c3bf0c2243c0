import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  getMaxFontScale,
  typography,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives digits equal widths, for text that counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        // An explicit alignment keeps a right-to-left word in line with the rest of its row.
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
