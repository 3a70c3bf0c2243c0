import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Divider } from './Divider';

const ICON_ROW_DIVIDER_INSET = 52;

interface Props {
  title?: string;
  footer?: string;
  /** Starts the dividers after the rows' icons. */
  hasIcons?: boolean;
  children: ReactNode;
}

/** An inset card of rows or fields, with a divider between its direct children. */
export function ListGroup({ title, footer, hasIcons = false, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="caption" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset={hasIcons ? ICON_ROW_DIVIDER_INSET : spacing.large} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer && (
        <AppText variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: spacing.small },
  title: { marginTop: spacing.tiny, paddingHorizontal: spacing.large },
  card: { borderRadius: radii.card, backgroundColor: colors.cardBackground, overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.large },
}));
