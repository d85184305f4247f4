import { isEqual } from 'es-toolkit';

import { normalizeText } from '../files/table.js';

function normalizeValue(value: unknown): unknown {
  return typeof value === 'string' ? normalizeText(value) || null : (value ?? null);
}

/** Compares values as a file would hold them, since the app may store text that a file trims. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || isEqual(normalizeValue(first), normalizeValue(second));
}
