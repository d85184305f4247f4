import type { Cell } from '../files/table.js';
import { getCellText, InvalidValue, isBlankMarker, type ValueType } from './valueType.js';

const MAX_CODE_LENGTH = 100;

function parseText(cell: Cell, maxLength: number): string | InvalidValue {
  const text = getCellText(cell);
  if (text.includes('\0')) return new InvalidValue('contains a NUL character. Remove it.');
  if (text.length <= maxLength) return text;
  return new InvalidValue(`has ${text.length} characters. Shorten it to ${maxLength}.`);
}

export function createTextType(maxLength: number): ValueType {
  return {
    description: `text, up to ${maxLength} characters`,
    createParser: () => (cell) => parseText(cell, maxLength),
  };
}

function parseCode(cell: Cell): string | InvalidValue {
  if (cell instanceof Date || /^\d([.,]\d+)?e\+\d+$/i.test(`${cell}`)) {
    return new InvalidValue(
      'is a code that a spreadsheet turned into a date or number. Format the column as text and enter it again.',
    );
  }
  if (/\p{Cc}/u.test(`${cell}`))
    return new InvalidValue('contains a line break or tab. Remove it.');
  return parseText(cell, MAX_CODE_LENGTH);
}

export const codeType: ValueType = { description: 'code', createParser: () => parseCode };

export const barcodeType: ValueType = {
  description: 'code',
  createParser: () => (cell) => (isBlankMarker(cell) ? null : parseCode(cell)),
};

/** Codes match in any letter case and with any kind of space. */
export function normalizeCode(code: unknown): string {
  return String(code).trim().replace(/\s+/g, ' ').toLowerCase().normalize();
}

/** Returns the entry of `codes` that matches `text`. */
export function findSpelling(codes: string[], text: string): string | undefined {
  return codes.find((code) => normalizeCode(code) === normalizeCode(text));
}
