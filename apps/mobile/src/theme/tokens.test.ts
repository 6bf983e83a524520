import { palettes, type Tone } from './tokens';

const WCAG_AA_TEXT_RATIO = 4.5;
const WCAG_AA_GRAPHIC_RATIO = 3;
const TONES: Tone[] = ['accent', 'lighting', 'success', 'cool', 'danger', 'neutral'];

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  const ratios = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  const grounds = [colors.background, colors.surface];
  const tints = TONES.map((tone) => colors[tone].tint);

  test.each(['textPrimary', 'textSecondary'] as const)(
    '%s is legible on every ground and tint',
    (token) => {
      expect(getLowestContrast(colors[token], [...grounds, ...tints])).toBeGreaterThanOrEqual(
        WCAG_AA_TEXT_RATIO,
      );
    },
  );

  test.each(TONES)('%s text is legible on its tint and on every ground', (tone) => {
    const { onTint, tint } = colors[tone];
    expect(getLowestContrast(onTint, [tint, ...grounds])).toBeGreaterThanOrEqual(
      WCAG_AA_TEXT_RATIO,
    );
  });

  test.each(TONES)('text is legible on solid %s', (tone) => {
    const { onSolid, solid } = colors[tone];
    expect(getLowestContrast(onSolid, [solid])).toBeGreaterThanOrEqual(WCAG_AA_TEXT_RATIO);
  });

  test('the outline of an input is visible on every ground', () => {
    expect(getLowestContrast(colors.outline, grounds)).toBeGreaterThanOrEqual(
      WCAG_AA_GRAPHIC_RATIO,
    );
  });
});
