import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  /** For whatever the child said. */
  child: 'Nunito_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(weight: FontWeight, fontSize: number, lineHeight: number): TextStyle {
  // Inter is drawn for small sizes, and needs tighter tracking as it grows.
  const letterSpacing = weight === 'child' ? 0 : (13 - fontSize) * 0.04;
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  largeTitle: createTextStyle('bold', 34, 41),
  title: createTextStyle('bold', 22, 28),
  heading: createTextStyle('semibold', 20, 25),
  body: createTextStyle('regular', 17, 22),
  bodyStrong: createTextStyle('semibold', 17, 22),
  secondary: createTextStyle('regular', 15, 20),
  secondaryStrong: createTextStyle('semibold', 15, 20),
  caption: createTextStyle('regular', 13, 18),
  captionStrong: createTextStyle('semibold', 13, 18),
  tabLabel: createTextStyle('semibold', 11, 14),
  timer: { ...createTextStyle('regular', 48, 58), fontVariant: ['tabular-nums'] },
  childSmall: createTextStyle('child', 20, 26),
  childMedium: createTextStyle('child', 28, 36),
  childLarge: createTextStyle('child', 38, 48),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 52;

/** Like the system's own styles, large variants grow less than small ones. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / Number(typography[variant].fontSize));
}
