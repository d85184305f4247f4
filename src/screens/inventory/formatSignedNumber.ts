import type { Formatter } from '../../i18n/createFormatter';

/** "+2", "−2" (with a true minus sign) or "0". */
export function formatSignedNumber(value: number, { formatNumber }: Formatter): string {
  if (value === 0) return formatNumber(0);
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}
