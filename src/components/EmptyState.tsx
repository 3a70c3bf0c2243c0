import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

const SHORT_WINDOW_HEIGHT = 700;

interface Props {
  /** Without it the logo is shown. */
  icon?: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} color="textPrimary" />
        </View>
      ) : (
        <Logo size={isShortWindow ? 72 : undefined} />
      )}
      <AppText role="heading" variant="childMedium" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.extraLarge,
  },
  iconCircle: {
    padding: 20,
    borderRadius: radii.round,
    backgroundColor: colors.memoryBackground,
  },
  title: { maxWidth: '100%', marginTop: spacing.extraLarge },
  message: { width: '100%', maxWidth: 340, marginTop: spacing.small },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.small, marginTop: spacing.extraLarge },
}));
