import { darkColors, lightColors, type Colors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceMuted',
  'accentMuted',
  'dangerMuted',
] as const;
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'danger'] as const;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  function getContrast(foreground: keyof Colors, background: keyof Colors): number {
    const ratio =
      (getLuminance(colors[foreground]) + 0.05) / (getLuminance(colors[background]) + 0.05);
    return Math.max(ratio, 1 / ratio);
  }

  describe.each(BACKGROUNDS)('on %s', (background) => {
    it.each(TEXT_COLORS)('%s meets the contrast for text', (foreground) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it('onAccent meets the contrast for text on accent', () => {
    expect(getContrast('onAccent', 'accent')).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'] as const)(
    'borderStrong meets the contrast for controls on %s',
    (background) => {
      expect(getContrast('borderStrong', background)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
