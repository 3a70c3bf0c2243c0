import type { ProfileColor } from '@/domain/types';

export const lightColors = {
  screenBackground: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  /** Behind a form's cards. In the dark it is lifted off the screen beneath it. */
  formBackground: '#F2F2F7',
  cardBackground: '#FFFFFF',
  inputBackground: '#EFEFF2',
  floatingBackground: '#FFFFFF',
  selectedTabBackground: '#EFEFF2',
  /** The selected segment, on top of `inputBackground`. */
  selectedBackground: '#FFFFFF',
  memoryBackground: '#FFF4CC',
  noticeBackground: '#E6EFFB',
  errorBackground: '#FDEEEF',
  successBackground: '#E1F4E6',
  backdrop: 'rgba(0, 0, 0, 0.34)',
  textPrimary: '#111114',
  textMuted: '#66666C',
  dividerColor: '#DADADF',
  /** Outlines sheets, toasts and floating controls where a shadow or backdrop is invisible. */
  overlayEdgeColor: 'transparent',
  /** Unplayed bars and chevrons. Its contrast is too low for text. */
  inactiveColor: '#C4C4CA',
  primaryColor: '#0066D6',
  primaryFill: '#0066D6',
  errorColor: '#D70015',
  errorFill: '#D70015',
  /** Text and icons on `primaryFill`, `errorFill` and `recordingColor`. */
  onFill: '#FFFFFF',
  successColor: '#1B7A36',
  recordingColor: '#FF3B30',
  switchColor: '#34C759',
  brandColor: '#FFD23F',
  onBrand: '#2B2100',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  screenBackground: '#000000',
  groupedBackground: '#000000',
  formBackground: '#0E0E10',
  cardBackground: '#1C1C1E',
  inputBackground: '#28282B',
  floatingBackground: '#28282B',
  selectedTabBackground: '#111113',
  selectedBackground: '#48484D',
  memoryBackground: '#332A08',
  noticeBackground: '#13253A',
  errorBackground: '#3A1513',
  successBackground: '#14301C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  textPrimary: '#FFFFFF',
  textMuted: '#A1A1A8',
  dividerColor: '#38383B',
  overlayEdgeColor: '#48484D',
  inactiveColor: '#5C5C61',
  primaryColor: '#4DA3FF',
  errorColor: '#FF6961',
  successColor: '#4CD471',
  recordingColor: '#FF453A',
  switchColor: '#30D158',
};

export interface ProfilePalette {
  /** Waveforms and the active play button. Not for text. */
  accent: string;
  /** Icons on `accent`. */
  onAccent: string;
  /** Text and icons on `tint`, `surface` and the screen backgrounds. */
  text: string;
  /** Avatars and idle play buttons. */
  tint: string;
  /** Large cards. */
  surface: string;
}

type ProfilePalettes = Record<ProfileColor, ProfilePalette>;

function createLightPalette(
  accent: string,
  text: string,
  tint: string,
  surface: string,
): ProfilePalette {
  return { accent, onAccent: '#FFFFFF', text, tint, surface };
}

function createDarkPalette(accent: string, tint: string, surface: string): ProfilePalette {
  return { accent, onAccent: '#111114', text: accent, tint, surface };
}

export const lightProfilePalettes: ProfilePalettes = {
  teal: createLightPalette('#009A93', '#00706B', '#D4EEED', '#E5F5F4'),
  orange: createLightPalette('#D97400', '#985100', '#F9E7D3', '#FBF1E5'),
  pink: createLightPalette('#E8447C', '#B31F55', '#FBDFE9', '#FDECF2'),
  purple: createLightPalette('#8E5BE8', '#6B38C7', '#ECE3FB', '#F4EFFD'),
  green: createLightPalette('#2A9D4A', '#1A7033', '#DBEEE0', '#EAF5ED'),
  blue: createLightPalette('#2B86E8', '#125FB5', '#DBEAFB', '#EAF3FD'),
};

export const darkProfilePalettes: ProfilePalettes = {
  teal: createDarkPalette('#3DD0C7', '#123836', '#0B2422'),
  orange: createDarkPalette('#FFA845', '#432D13', '#2B1D0C'),
  pink: createDarkPalette('#FF85AE', '#46222F', '#2D161E'),
  purple: createDarkPalette('#BB98FF', '#352A4C', '#211A30'),
  green: createDarkPalette('#5BD47C', '#183921', '#0F2415'),
  blue: createDarkPalette('#6DB3FF', '#1C3149', '#121F2E'),
};
