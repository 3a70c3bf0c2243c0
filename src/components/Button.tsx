import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, radii, sizes, spacing, useTheme, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'inputBackground', foreground: 'primaryColor' },
  /** The secondary button on a grouped background. */
  card: { background: 'cardBackground', foreground: 'primaryColor' },
  plain: { background: null, foreground: 'primaryColor' },
  destructive: { background: 'errorFill', foreground: 'onFill' },
  plainDestructive: { background: null, foreground: 'errorColor' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.capsule,
          isSmall && styles.small,
          background ? { backgroundColor: colors[background] } : styles.plain,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon name={icon} size={isSmall ? 16 : 22} color={foreground} />}
        <AppText
          variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
          weight={background ? 'semibold' : 'medium'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.button,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
  },
  small: {
    gap: spacing.tiny,
    minHeight: 36,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  label: { flexShrink: 1 },
});
