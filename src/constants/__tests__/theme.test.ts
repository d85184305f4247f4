import { darkTheme, lightTheme, type ColorName, type Tone } from '../theme';

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES: Tone[] = ['accent', 'success', 'warning', 'danger', 'info', 'approved', 'neutral'];

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ...(['text', 'muted', ...TONES] as const).flatMap((color): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onHeaderMuted', 'header'],
  ['onHeaderAccent', 'header'],
  ['onHeaderAccent', 'headerControl'],
  ['header', 'onHeaderWarning'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(TEXT_COLOR_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
