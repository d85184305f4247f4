import type { DecimalSeparator } from '../importOptions.js';

/** Digits are grouped in threes, or in India in twos before the last three. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

/** Reads a grouped or plain number. "(5)" and "5-" are negative, as accounting writes them. */
export function readNumber(text: string, separator: DecimalSeparator): number | undefined {
  const signedText = text
    .normalize('NFKC')
    .trim()
    .replace(/’/g, "'")
    .replace(/^[−–-]\s*/, '-')
    .replace(/^\(\s*(.+?)\s*\)$|^(.+)-$/, '-$1$2');
  const [, sign, whole, fraction = '', exponent = ''] =
    NUMBER_PATTERNS[separator].exec(signedText) ?? [];
  if (!whole && !fraction) return undefined;
  return Number(`${sign}${whole?.replace(/\D/g, '')}.${fraction}${exponent}`);
}
