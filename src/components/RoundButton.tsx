import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { createStyles, radii, sizes, useTheme, type ColorToken } from '@/theme';

import { FloatingSurface } from './FloatingSurface';
import { Icon, type IconName } from './Icon';

const ICON_COLORS = {
  tinted: 'primaryColor',
  neutral: 'textPrimary',
  filled: 'onFill',
} satisfies Record<string, ColorToken>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** A floating icon button, for headers and toolbars. */
export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  size = sizes.touchTarget,
  isBusy = false,
  isDisabled = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFilled = variant === 'filled' && !isDisabled;
  const Surface = isFilled ? View : FloatingSurface;
  const iconColor = isDisabled ? 'inactiveColor' : ICON_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      // It shrinks instead of dimming, because glass does not render under a translucent parent.
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Surface style={[styles.circle, isFilled && styles.filled, { width: size, height: size }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={icon} color={iconColor} size={icon === 'back' ? 20 : 24} />
        )}
      </Surface>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  filled: { backgroundColor: colors.primaryFill },
  pressed: { transform: [{ scale: 0.88 }] },
}));
