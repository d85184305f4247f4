import { millisecondsInHour } from 'date-fns/constants';
import { isString, round } from 'es-toolkit';

import type { ImportContext } from '../context.js';
import type { Cell } from '../files/table.js';
import { DECIMAL_SEPARATORS } from '../importOptions.js';
import { createNotationParser } from './notation.js';
import { readNumber } from './numberText.js';
import { getCellText, InvalidValue, type CellParser, type ValueType } from './valueType.js';

const MAX_MAGNITUDE = 999_999_999;
/** The error that binary fractions leave in a spreadsheet's sums. */
const ROUNDING_TOLERANCE = 1e-6;
/** Day 0 of a workbook. A cell formatted as a duration is read as a date after it. */
const WORKBOOK_EPOCH_MS = Date.UTC(1899, 11, 30);

interface NumberRules {
  min?: number;
  max?: number;
  /** The most decimals that a value may have. */
  decimalCount?: number;
  /** Matches a unit beside the number that says nothing new, such as "$". */
  unitPattern?: RegExp;
  /** Whether no value reaches 1,000, so that the separator in "41.878" cannot group digits. */
  isBelowThousand?: boolean;
}

function checkNumber(
  value: number,
  { min = 0, max = MAX_MAGNITUDE, decimalCount }: NumberRules,
): number | InvalidValue {
  if (value < min) return new InvalidValue(`is less than ${min}.`);
  if (value > max) return new InvalidValue(`is more than ${max}.`);
  if (decimalCount === undefined) return value;
  const roundedValue = round(value, decimalCount);
  if (Math.abs(value - roundedValue) < ROUNDING_TOLERANCE) return roundedValue;
  return new InvalidValue(
    decimalCount === 0
      ? 'is not a whole number.'
      : `has more than ${decimalCount} decimals. Round it.`,
  );
}

function createNumberParser(
  { options }: ImportContext,
  getCells: () => Cell[],
  rules: NumberRules,
): CellParser<number> {
  const parseText = createNotationParser(
    {
      candidates: options.decimal ? [options.decimal] : DECIMAL_SEPARATORS,
      optionName: '--decimal',
      expectation: `a number such as ${options.decimal === 'comma' ? '1234,5' : '1234.5'}`,
      readText(text, separator) {
        const value = readNumber(text.replace(rules.unitPattern ?? '', ''), separator);
        return rules.isBelowThousand && Math.abs(value ?? 0) >= 1000 ? undefined : value;
      },
    },
    () => getCells().filter(isString),
  );
  return (cell) => {
    const value = typeof cell === 'number' ? cell : parseText(getCellText(cell));
    return value instanceof InvalidValue ? value : checkNumber(value, rules);
  };
}

export function createNumberType(description: string, rules: NumberRules): ValueType {
  return {
    description,
    createParser: (context, getCells) => createNumberParser(context, getCells, rules),
  };
}

export const wholeNumberType = createNumberType('whole number', { decimalCount: 0 });

export const quantityType = createNumberType('number, 0 or more', { decimalCount: 2 });

export const positiveQuantityType = createNumberType('number above 0', {
  min: 0.01,
  decimalCount: 2,
});

export const signedQuantityType = createNumberType('number', {
  min: -MAX_MAGNITUDE,
  decimalCount: 2,
});

export const moneyType: ValueType = {
  description: "amount in the site's currency",
  createParser(context, getCells) {
    const unitPattern = new RegExp(`\\p{Sc}|${context.getSite().currency}`, 'u');
    return createNumberParser(context, getCells, { decimalCount: 2, unitPattern });
  },
};

export const measurementType: ValueType = {
  ...createNumberType('number', { min: -MAX_MAGNITUDE, decimalCount: 4 }),
  // 1.234 could be read as 1234, and 1.2340 cannot.
  formatValue: (value: number) => (/\.\d{3}$/.test(`${value}`) ? value.toFixed(4) : value),
};

export function createDegreesType(max: number): ValueType {
  return createNumberType(`degrees, -${max} to ${max}`, {
    min: -max,
    max,
    unitPattern: /°$/,
    isBelowThousand: true,
  });
}

function readDuration(cell: Cell): number | undefined {
  if (cell instanceof Date) return (cell.getTime() - WORKBOOK_EPOCH_MS) / millisecondsInHour;
  const [, hours, minutes, seconds = 0] = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(`${cell}`) ?? [];
  return hours ? Number(hours) + Number(minutes) / 60 + Number(seconds) / 3600 : undefined;
}

export function createHoursType(range: Pick<NumberRules, 'min' | 'max'>): ValueType {
  const rules = { ...range, unitPattern: /(h|hrs?|hours?)$/i };
  return {
    description: 'hours, as 1.5 or 1:30',
    createParser(context, getCells) {
      const parseNumber = createNumberParser(context, getCells, rules);
      return (cell) => {
        const duration = readDuration(cell);
        const hours = duration === undefined ? parseNumber(cell) : checkNumber(duration, rules);
        return typeof hours === 'number' ? round(hours, 2) : hours;
      };
    },
  };
}
