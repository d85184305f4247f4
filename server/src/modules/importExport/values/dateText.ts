import { format, parse } from 'date-fns';
import { memoize } from 'es-toolkit';

import type { DateOrder } from '../importOptions.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

/** date-fns formats, for a text whose separators have become spaces. */
const UNAMBIGUOUS_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy', 'yyyy MMMM d'];
const NUMERIC_FORMATS: Record<DateOrder, string[]> = {
  dmy: ['d M yy', 'd M yyyy'],
  mdy: ['M d yy', 'M d yyyy'],
  ymd: ['yy M d'],
};

const TIME_PATTERN =
  /(?:^|T|,?\s+(?:at\s+)?)(?<hours>\d{1,2})(?::(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d(?:[.,]\d+)?))?|(?=\s*[ap]))\s*(?:(?<period>[ap])\.?\s?m\.?)?\s*(?<zone>Z|UTC|GMT)?(?<offset>[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

interface TimeOfDay {
  /** Since midnight. */
  milliseconds: number;
  /** The offset from UTC, if the text names one. */
  offsetMinutes?: number;
}

function readOffset(offset: string): number {
  const digits = offset.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return offset.startsWith('-') ? -minutes : minutes;
}

/** Splits the time of day from the end of `text`. An invalid time stays in `dateText`. */
export function splitDateTime(text: string): { dateText: string; time?: TimeOfDay } {
  const match = TIME_PATTERN.exec(text);
  if (!match?.groups) return { dateText: text };
  const { minutes = '0', seconds = '0', period, zone, offset = zone && '+00' } = match.groups;
  const clockHours = Number(match.groups.hours);
  if (clockHours > (period ? 12 : 23)) return { dateText: text };

  const hours = period ? (clockHours % 12) + (/p/i.test(period) ? 12 : 0) : clockHours;
  const totalSeconds = hours * 3600 + Number(minutes) * 60 + Number(seconds.replace(',', '.'));
  return {
    dateText: text.slice(0, match.index),
    time: {
      milliseconds: Math.round(totalSeconds * 1000),
      offsetMinutes: offset ? readOffset(offset) : undefined,
    },
  };
}

function getFormats(text: string, order: DateOrder): string[] {
  if (/^\d{8}$/.test(text)) return ['yyyyMMdd'];
  if (/^\d{4} \d/.test(text)) return ['yyyy M d'];
  if (/\p{L}/u.test(text)) return UNAMBIGUOUS_FORMATS;
  // date-fns would take the single digit of "3/3/26" for a year.
  return order === 'ymd' && /^\d /.test(text) ? [] : NUMERIC_FORMATS[order];
}

export function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function parseDate(dateText: string, order: DateOrder): string | undefined {
  const text = dateText
    .normalize('NFKC')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = getFormats(text, order)
    .map((dateFormat) => parse(text, dateFormat, new Date()))
    .find((date) => isSupportedYear(date.getFullYear()));
  return date && format(date, 'yyyy-MM-dd');
}

// A large file repeats a few thousand dates, and date-fns takes long to parse each.
const getDateReader = memoize((dateText: string) =>
  memoize((order: DateOrder) => parseDate(dateText, order)),
);

/** Returns the date as `yyyy-MM-dd`. `order` matters only if the text does not show its own. */
export function readDate(dateText: string, order: DateOrder): string | undefined {
  return getDateReader(dateText)(order);
}
