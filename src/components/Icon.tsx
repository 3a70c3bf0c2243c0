import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorToken } from '@/theme';

import { iconPaths, iconSymbols } from './iconSymbols';

export type IconName = keyof typeof iconSymbols | keyof typeof iconPaths;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Overrides `color`, for a profile's palette. */
  tintColor?: string;
}

// An SF Symbol fills its frame, whereas a Material Symbol includes a margin.
const SF_SYMBOL_SCALE = 0.86;

function isPathIcon(name: IconName): name is keyof typeof iconPaths {
  return name in iconPaths;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'textPrimary', tintColor }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fill = tintColor ?? colors[color];

  function renderGlyph(): ReactNode {
    if (isPathIcon(name)) {
      return (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={iconPaths[name]} fill={fill} />
        </Svg>
      );
    }
    const [ios, android] = iconSymbols[name];
    const symbolProps = { name: { ios, android, web: android }, tintColor: fill };
    if (Platform.OS === 'ios') return <SymbolView {...symbolProps} size={size * SF_SYMBOL_SCALE} />;
    // A Material Symbol is text, which the system would scale beyond the icon's frame.
    const frame = { width: size, height: size };
    return <SymbolView {...symbolProps} size={size / fontScale} style={[styles.center, frame]} />;
  }

  return (
    <View aria-hidden style={[styles.center, { width: size, height: size }]}>
      {renderGlyph()}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
