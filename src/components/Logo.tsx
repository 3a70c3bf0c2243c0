import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const BAR_HEIGHTS = [14, 28, 43, 28, 14];

export function Logo({ size = 116 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Ellipse cx={50} cy={44} rx={50} ry={42} fill={colors.brandColor} />
        <Path d="M20 72 12.5 98 42 82z" fill={colors.brandColor} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={23.5 + index * 11.5}
            y={44 - height / 2}
            width={7}
            height={height}
            rx={3.5}
            fill={colors.onBrand}
          />
        ))}
      </Svg>
    </View>
  );
}
