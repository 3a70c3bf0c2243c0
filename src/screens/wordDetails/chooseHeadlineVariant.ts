import { getMaxFontScale, typography, type TextVariant } from '@/theme';

// Nunito ExtraBold's average lower-case advance, plus a margin.
const NARROW_CHARACTER_EM = 0.58;
// East Asian scripts and emoji, whose characters are one em wide, start here.
const FIRST_WIDE_CODE_POINT = 0x2e80;
const MAX_LINE_COUNT = 2;

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce(
    (widthEm, character) =>
      widthEm + (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_CHARACTER_EM),
    0,
  );
}

/** Returns the largest variant at which `text` fits two lines of `width` and no word breaks. */
export function chooseHeadlineVariant(text: string, width: number, fontScale: number): TextVariant {
  const lineWidthEm = Math.max(
    estimateWidthEm(text) / MAX_LINE_COUNT,
    ...text.split(/\s+/).map(estimateWidthEm),
  );
  const fittingVariant = (['childLarge', 'childMedium'] as const).find((variant) => {
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    return lineWidthEm * Number(typography[variant].fontSize) * scale <= width;
  });
  return fittingVariant ?? 'childSmall';
}
