import { calculateContrastRatio } from '../../../dev/testing/calculateContrastRatio';
import { darkTheme, lightTheme, type ColorName, type Tone } from '../theme';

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

const INDICATOR_COLOR_PAIRS: ColorPair[] = [
  ['fieldBorder', 'background'],
  ['fieldBorder', 'surface'],
  ['focusRing', 'background'],
  ['focusRing', 'surface'],
  ['focusRing', 'header'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(TEXT_COLOR_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  it.each(INDICATOR_COLOR_PAIRS)(
    'has AA non-text contrast for %s on %s',
    (foreground, background) => {
      const ratio = calculateContrastRatio(colors[foreground], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(3);
    },
  );
});
