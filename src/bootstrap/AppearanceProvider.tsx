import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Device } from '@/services/device/Device';
import type { Preferences } from '@/storage/preferences';
import { ThemeContext, themes } from '@/theme';

interface Props {
  appearance: Preferences['appearance'];
  device: Device;
  children: ReactNode;
}

/** Applies `appearance` to the app's components, the navigators and the system's own UI. */
export function AppearanceProvider({ appearance, device, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const isDark = theme.colorScheme === 'dark';
  const background = theme.colors.groupedBackground;

  useLayoutEffect(() => device.setAppearance(appearance), [device, appearance]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
