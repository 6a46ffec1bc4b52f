import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/tokens';

// The formulas are those of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(pair) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s theme', (name, colors) => {
  const { gold, brand, ...statusTones } = colors.tones;

  test('every text colour has a contrast of 4.5 on each surface that it is used on', () => {
    const pairs = [
      ...combineColors(
        [colors.text, ...Object.values(statusTones).map(({ text }) => text)],
        [colors.page, colors.card],
      ),
      ...combineColors(
        [colors.onBrand, colors.onBrandSecondary, colors.accent],
        [colors.brand, colors.backdrop],
      ),
      ...Object.values(colors.tones).map(({ text, fill }) => [text, fill]),
      [colors.textSecondary, colors.page],
      [colors.onPrimary, colors.primary],
      [colors.page, colors.tones.danger.text],
    ];
    expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
  });

  test('every control outline has a contrast of 3', () => {
    const pairs = [
      ...combineColors([colors.inputBorder, colors.switchOn], [colors.page, colors.card]),
      [colors.brandBorder, colors.backdrop],
    ];
    expect(pairs.filter((pair) => getContrastRatio(pair) < 3)).toEqual([]);
  });
});
