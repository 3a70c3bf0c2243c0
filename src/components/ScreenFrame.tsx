import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStyles, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { BottomFade } from './BottomFade';
import { useCloseRoute } from './navigation';
import { RoundButton } from './RoundButton';

const TITLE_SCROLL_OFFSET = 28;
const FOOTER_FADE_HEIGHT = spacing.extraLarge;
// A longer title, such as a full name, would fill a small phone at the large size.
const MAX_LARGE_TITLE_LENGTH = 22;

export interface ScreenFrameProps {
  /** The large title. It moves into the header once it has scrolled away. */
  title?: string;
  subtitle?: string;
  background?: 'grouped' | 'plain';
  /** `RoundButton`s at the end of the header. */
  actions?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

interface ContentLayout {
  heading: ReactNode;
  /** The space that the content needs to clear the tab bar and the home indicator. */
  paddingBottom: number;
  scrollProps: Pick<
    ScrollViewProps,
    'keyboardShouldPersistTaps' | 'scrollEventThrottle' | 'onScroll'
  >;
}

interface Props extends ScreenFrameProps {
  renderContent: (layout: ContentLayout) => ReactNode;
}

/** The header, safe areas and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame(props: Props): ReactNode {
  const { title, subtitle, background = 'grouped', actions, footer, renderContent } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const closeRoute = useCloseRoute();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasHeader = !isTab || Boolean(title || actions);
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = Math.max(insets.bottom, spacing.large) + (isTab ? sizes.tabBar : 0);
  const backgroundToken = background === 'plain' ? 'screenBackground' : 'groupedBackground';

  const heading = title !== undefined && (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        { backgroundColor: colors[backgroundToken] },
      ]}
    >
      <View
        style={[styles.header, isScrolled && styles.scrolledHeader, !hasHeader && styles.hidden]}
      >
        <View style={styles.headerRow}>
          <View style={styles.headerSide}>
            {!isTab && (
              <RoundButton icon="back" label="Back" variant="neutral" onPress={closeRoute} />
            )}
          </View>
          {isScrolled && (
            <AppText
              aria-hidden
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.compactTitle}
            >
              {title}
            </AppText>
          )}
          <View style={[styles.headerSide, styles.actions]}>{actions}</View>
        </View>
      </View>
      {renderContent({
        heading,
        paddingBottom: footer ? FOOTER_FADE_HEIGHT : spacing.large + bottomInset,
        scrollProps: {
          keyboardShouldPersistTaps: 'handled',
          scrollEventThrottle: 16,
          onScroll: (event) =>
            setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET),
        },
      })}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <BottomFade
            background={backgroundToken}
            height={FOOTER_FADE_HEIGHT}
            style={styles.footerFade}
          />
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1 },
  header: { zIndex: 1, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: 'transparent' },
  hidden: { display: 'none' },
  scrolledHeader: { borderColor: colors.dividerColor },
  headerRow: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    height: sizes.touchTarget + spacing.medium,
    paddingHorizontal: spacing.large,
  },
  // Equal sides centre the title, and fit two buttons each.
  headerSide: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget * 2 + spacing.small },
  actions: { justifyContent: 'flex-end', gap: spacing.small },
  compactTitle: { flexShrink: 1 },
  heading: { gap: 2 },
  footer: {
    ...contentColumn,
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.large,
  },
  footerFade: { top: -FOOTER_FADE_HEIGHT, left: 0, right: 0 },
}));
