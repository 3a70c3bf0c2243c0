import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

interface Props {
  background: 'screenBackground' | 'groupedBackground';
  height: number;
  /** The share of `height` after which the content is fully hidden. */
  opaqueOffset?: number;
  /** Positions the fade, which is absolute. */
  style: StyleProp<ViewStyle>;
}

/** Fades out the content that scrolls beneath a footer or the tab bar. */
export function BottomFade({ background, height, opaqueOffset = 1, style }: Props): ReactNode {
  const color = useTheme().colors[background];
  // Ids are global in a browser, where several fades can be mounted at once.
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={opaqueOffset} stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', pointerEvents: 'none' } });
