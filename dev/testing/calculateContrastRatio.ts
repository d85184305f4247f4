import { sum } from 'es-toolkit/math/sum';

/** The weights of red, green and blue in WCAG's relative luminance. */
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function calculateLuminance(hexColor: string): number {
  return sum(
    CHANNEL_WEIGHTS.map((weight, index) => {
      const channel = parseInt(hexColor.slice(2 * index + 1, 2 * index + 3), 16) / 255;
      return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }),
  );
}

/** Returns WCAG's contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function calculateContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
