import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

export function Badge({ label, icon, color = 'textMuted' }: Props): ReactNode {
  return (
    <View style={useStyles().badge}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.inputBackground,
  },
}));
