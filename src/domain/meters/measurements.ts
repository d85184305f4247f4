import { parseDecimal } from '../parseNumber';
import type { Limits } from './types';

export const MAX_INTEGER_DIGIT_COUNT = 11;

const MEASUREMENT_PATTERN = new RegExp(`^-?\\d{1,${MAX_INTEGER_DIGIT_COUNT}}(\\.\\d{1,4})?$`);

/** Parses typed `text`. Returns `null` unless it is a number of at most 11 digits and 4 decimals. */
export function parseMeasurement(text: string): number | null {
  const value = parseDecimal(text);
  return MEASUREMENT_PATTERN.test(String(value)) ? value : null;
}

export function isOutsideLimits(value: number, { min, max }: Limits): boolean {
  return (min !== null && value < min) || (max !== null && value > max);
}

/** Keeps every decimal and groups no digits, because a typed comma is a decimal separator. */
export function formatMeasurement(value: string | number, unit: string | null): string {
  return unit ? `${value} ${unit}` : String(value);
}
