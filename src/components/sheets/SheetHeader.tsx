import type { ReactNode } from 'react';
import { View } from 'react-native';

import { contentColumn, createStyles, radii, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';

interface Props {
  title?: string;
  /** Without it the header is only the grabber. */
  onClose?: () => void;
  action?: ReactNode;
}

export function SheetHeader({ title, onClose, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      {onClose && (
        <View style={styles.row}>
          <RoundButton icon="close" label="Close" variant="neutral" onPress={onClose} />
          <View style={styles.title}>
            {title && (
              <AppText role="heading" variant="bodyStrong" isCentered numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { zIndex: 1, paddingBottom: spacing.large },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colors.inactiveColor,
  },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingTop: 6,
    paddingHorizontal: spacing.large,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
}));
