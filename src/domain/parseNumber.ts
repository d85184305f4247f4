import { round } from 'es-toolkit/math/round';

/** Parses typed `text` with a point or a comma as the decimal separator. Returns `null` if invalid. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Parses "1.5", "1,5" or "1:30" into hours with two decimals. Returns `null` if invalid. */
export function parseHours(text: string): number | null {
  const clockMatch = /^(\d*):([0-5]\d)$/.exec(text.trim());
  const hours = clockMatch
    ? Number(clockMatch[1]) + Number(clockMatch[2]) / 60
    : parseDecimal(text);
  return hours === null ? null : round(hours, 2);
}
