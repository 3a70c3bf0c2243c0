import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileColor } from '@/domain/types';

import {
  darkColors,
  darkProfilePalettes,
  lightColors,
  lightProfilePalettes,
  type ProfilePalette,
  type ThemeColors,
} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  profilePalettes: Record<ProfileColor, ProfilePalette>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors, profilePalettes: lightProfilePalettes },
  dark: { colorScheme: 'dark', colors: darkColors, profilePalettes: darkProfilePalettes },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useProfilePalette(color: ProfileColor): ProfilePalette {
  return useTheme().profilePalettes[color];
}

/** Returns a hook for styles that depend on the theme. They are built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = ({ colorScheme, colors }: Theme): Styles =>
    (styleSheets[colorScheme] ??= StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
