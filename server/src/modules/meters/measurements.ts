/** Returns the number in `value`, or `null` unless it has at most 11 digits and 4 decimals. */
export function parseMeasurement(value: string): number | null {
  return /^-?\d{1,11}(\.\d{1,4})?$/.test(value) ? Number(value) : null;
}

export function isOutsideLimits(
  value: number,
  { min, max }: { min: number | null; max: number | null },
): boolean {
  return value < (min ?? -Infinity) || value > (max ?? Infinity);
}
