import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { PROFILE_COLORS, type ProfileColor } from '@/domain/types';
import { radii, spacing, useTheme } from '@/theme';

const COLOR_LABELS: Record<ProfileColor, string> = {
  teal: 'Teal',
  orange: 'Orange',
  pink: 'Pink',
  purple: 'Purple',
  green: 'Green',
  blue: 'Blue',
};

interface Props {
  value: ProfileColor;
  onChange: (color: ProfileColor) => void;
}

export function ColorField({ value, onChange }: Props): ReactNode {
  const { profilePalettes } = useTheme();
  return (
    <View>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        Colour
      </AppText>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {PROFILE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_LABELS[color]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: profilePalettes[color].accent }]}>
              {color === value && <Icon name="check" tintColor={profilePalettes[color].onAccent} />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.medium, paddingHorizontal: spacing.large },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.medium,
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
