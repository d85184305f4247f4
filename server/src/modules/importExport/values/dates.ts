import { TZDate } from '@date-fns/tz';

import type { ImportContext } from '../context.js';
import type { Cell } from '../files/table.js';
import { DATE_ORDERS, type DateOrder } from '../importOptions.js';
import { isSupportedYear, readDate, splitDateTime } from './dateText.js';
import { formatIsoTime } from './formatIsoTime.js';
import { createNotationParser } from './notation.js';
import { TimeZoneConverter, type DateTime } from './TimeZoneConverter.js';
import { getCellText, InvalidValue, type Value, type ValueType } from './valueType.js';

/** A workbook stores a time as a fraction of a day, which is exact only to about a second. */
function getRoundedTimeMs(cell: Date): number {
  return Math.round(cell.getTime() / 1000) * 1000;
}

function splitCell(cell: Cell): ReturnType<typeof splitDateTime> {
  return splitDateTime(getCellText(cell instanceof Date ? new Date(getRoundedTimeMs(cell)) : cell));
}

function* generateDateTexts(cells: Cell[]): Generator<string> {
  for (const cell of cells) yield splitCell(cell).dateText;
}

/** Returns the wall time of a workbook's date cell, which has no notation to settle. */
function readDateCell(cell: Cell): DateTime | undefined {
  const isDate = cell instanceof Date && isSupportedYear(cell.getUTCFullYear());
  return isDate ? { wallTimeMs: getRoundedTimeMs(cell) } : undefined;
}

/**
 * Reads a date whose order no option gives. A leading two-digit year makes "26/03/31" ambiguous, but
 * never settles a column, because the mistyped "31/04/26" would then turn every other date around.
 */
function readUnorderedDate(dateText: string, order: DateOrder): string | undefined {
  if (order === 'ymd' && readDate(dateText, 'dmy') === undefined) return undefined;
  return readDate(dateText, order);
}

function createDateTimeParser(
  { options, getSite }: ImportContext,
  getCells: () => Cell[],
  convert: (dateTime: DateTime, converter: TimeZoneConverter) => string,
): (cell: Cell) => string | InvalidValue {
  const converter = new TimeZoneConverter(getSite().timeZone);
  const parseDate = createNotationParser(
    {
      candidates: options.dateOrder ? [options.dateOrder] : DATE_ORDERS,
      optionName: '--date-order',
      expectation: `a date${options.dateOrder ? ` in the order ${options.dateOrder}` : ''}. Write it as 2026-03-31 or 2026-03-31 14:30`,
      readText: options.dateOrder ? readDate : readUnorderedDate,
    },
    () => generateDateTexts(getCells()),
  );
  return (cell) => {
    const dateTime = readDateCell(cell);
    if (dateTime) return convert(dateTime, converter);
    const { dateText, time } = splitCell(cell);
    const date = parseDate(dateText);
    if (date instanceof InvalidValue) return date;
    const wallTimeMs = Date.parse(date) + (time?.milliseconds ?? 0);
    return convert({ wallTimeMs, offsetMinutes: time?.offsetMinutes }, converter);
  };
}

export const dateType: ValueType = {
  description: 'date',
  createParser: (context, getCells) =>
    createDateTimeParser(context, getCells, (dateTime, converter) =>
      converter.formatWallTime(dateTime).slice(0, 10),
    ),
};

/** The time of day in a column of `dateType`, which reports the column's invalid cells. */
export const timeOfDateType: ValueType = {
  description: 'date and time',
  createParser(context, getCells) {
    const parseSiteTime = createDateTimeParser(context, getCells, (dateTime, converter) =>
      converter.formatWallTime(dateTime),
    );
    return (cell) => {
      const siteTime = parseSiteTime(cell);
      if (siteTime instanceof InvalidValue || siteTime.endsWith('T00:00')) return undefined;
      return siteTime.slice(11);
    };
  },
};

export const instantType: ValueType = {
  description: 'date and time',
  createParser: (context, getCells) =>
    createDateTimeParser(context, getCells, (dateTime, converter) =>
      formatIsoTime(converter.getInstantMs(dateTime)),
    ),
  formatValue: (instant: string, { getSite }) =>
    new TZDate(instant, getSite().timeZone).toISOString().replace('.000', ''),
};

function parseTime(cell: Cell): Value | InvalidValue {
  const { dateText, time } = splitCell(cell);
  const isTime = cell instanceof Date || (time && !dateText && time.offsetMinutes === undefined);
  if (!isTime) return new InvalidValue('is not a time of day. Write it as 14:30 or 2:30 PM.');
  return new Date(time?.milliseconds ?? 0).toISOString().slice(11, 16);
}

export const timeType: ValueType = { description: 'time of day', createParser: () => parseTime };
