import { CODE_COLORS, COLOR_SCHEMES, getReferenceTone } from '../../src/components/ui/theme';

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(textColors: string[], backgroundColors: string[]) {
  const pairs = textColors.flatMap((text) => backgroundColors.map((color) => [text, color]));

  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
  });
}

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_name, colors) => {
  const tones = Object.keys(colors).filter((name) => `${name}Soft` in colors);

  test('has readable text on every surface', () => {
    const textColors = [colors.text, colors.textSecondary, ...tones.map((tone) => colors[tone])];
    const surfaces = [colors.background, colors.surface, colors.surfaceMuted];

    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  test.each(tones)('has readable text on the soft %s', (tone) => {
    expect(findLowContrastPairs([colors[tone], colors.text], [colors[`${tone}Soft`]])).toEqual([]);
  });

  test.each([
    ['onAccent', 'accent'],
    ['onDangerFill', 'dangerFill'],
    ['text', 'surfaceRaised'],
    ['onInverseSurface', 'inverseSurface'],
    ['inverseAccent', 'inverseSurface'],
  ])('has readable %s on %s', (textName, backgroundName) => {
    expect(findLowContrastPairs([colors[textName]], [colors[backgroundName]])).toEqual([]);
  });

  test('has a readable formula, highlighted or not', () => {
    const { highlight, ...syntaxColors } = CODE_COLORS;
    const referenceColors = [0, 1, 2, 3, 4].map(
      (index) => COLOR_SCHEMES.dark[getReferenceTone(index)],
    );
    const textColors = [...Object.values(syntaxColors), ...referenceColors];

    expect(findLowContrastPairs(textColors, [colors.codeSurface, highlight])).toEqual([]);
  });
});
