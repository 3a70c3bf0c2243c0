import { darkColors, darkProfilePalettes, lightColors, lightProfilePalettes } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(foregrounds: string[], backgrounds: string[], minimumRatio = 4.5) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => {
      const luminances = pair.map((color) => calculateLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
    });
}

describe.each([
  ['light', lightColors, Object.values(lightProfilePalettes)],
  ['dark', darkColors, Object.values(darkProfilePalettes)],
])('%s colours', (_scheme, colors, palettes) => {
  const textColors = [colors.textPrimary, colors.textMuted, colors.primaryColor, colors.errorColor];
  const backgrounds = Object.entries(colors)
    .filter(([token]) => token.endsWith('Background') && token !== 'selectedBackground')
    .map(([, color]) => color);

  test('text has a contrast of 4.5 on every background', () => {
    const surfaces = palettes.map(({ surface }) => surface);
    expect(listLowContrastPairs(textColors, [...backgrounds, ...surfaces])).toEqual([]);
  });

  test('labels have a contrast of 4.5 on filled buttons', () => {
    expect(listLowContrastPairs([colors.onFill], [colors.primaryFill, colors.errorFill])).toEqual(
      [],
    );
  });

  test.each(palettes)('the palette of $accent is legible', (palette) => {
    const { text, tint, surface, accent, onAccent } = palette;
    expect(listLowContrastPairs([text], [tint, surface, ...backgrounds])).toEqual([]);
    expect(listLowContrastPairs([onAccent], [accent], 3)).toEqual([]);
  });
});
