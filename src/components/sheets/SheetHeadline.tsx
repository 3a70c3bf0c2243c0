import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Logo } from '../Logo';

/** On a shorter screen the image would push the first control out of view. */
const MIN_HEIGHT_FOR_IMAGE = 640;

interface Props {
  /** Without it the logo is shown. */
  icon?: IconName;
  title: string;
  message: string;
}

/** Opens a `FormSheet` whose own title is hidden. */
export function SheetHeadline({ icon, title, message }: Props): ReactNode {
  const styles = useStyles();
  const isImageVisible = useWindowDimensions().height >= MIN_HEIGHT_FOR_IMAGE;
  return (
    <View style={styles.headline}>
      {isImageVisible &&
        (icon ? (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={32} />
          </View>
        ) : (
          <Logo size={60} />
        ))}
      <AppText role="heading" variant="childMedium" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  headline: { alignItems: 'center', gap: spacing.tiny, paddingBottom: spacing.tiny },
  iconCircle: {
    marginBottom: spacing.tiny,
    padding: spacing.large,
    borderRadius: radii.round,
    backgroundColor: colors.memoryBackground,
  },
  text: { maxWidth: '100%' },
}));
