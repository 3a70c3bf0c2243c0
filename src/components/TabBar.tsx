import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { BottomFade } from './BottomFade';
import { FloatingSurface } from './FloatingSurface';
import { Touchable } from './Touchable';

const TAB_ICON_SIZE = 24;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomMargin = Math.max(insets.bottom - 8, spacing.large);
  return (
    <View style={[styles.container, { paddingBottom: bottomMargin }]}>
      <BottomFade
        background="groupedBackground"
        height={bottomMargin + sizes.tabBar + spacing.medium}
        opaqueOffset={0.35}
        style={styles.fade}
      />
      <FloatingSurface role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryColor' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: TAB_ICON_SIZE })}
              <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </FloatingSurface>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { left: 0, right: 0, bottom: 0 },
  bar: { flexDirection: 'row', height: sizes.tabBar, padding: spacing.tiny },
  tab: {
    width: 94,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.selectedTabBackground },
}));
