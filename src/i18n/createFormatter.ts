import { tz, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { memoize } from 'es-toolkit/function/memoize';
import type { TFunction } from 'i18next';

/** An ISO 8601 timestamp, or a date without a time (`2027-01-15`), which no time zone shifts. */
type IsoString = string;

export interface Formatter {
  /** "14:00" */
  formatTime: (value: IsoString) => string;
  /** "Fri 15 Jan", or "15 Jan 2025" in another year. `pattern` is a date-fns format. */
  formatDate: (value: IsoString, pattern?: string) => string;
  /** "Yesterday", "Today", "Tomorrow", or the date. */
  formatDay: (value: IsoString) => string;
  /** "Today 14:00" */
  formatDateTime: (value: IsoString) => string;
  /** "2 days overdue", "Today 14:00", "Tomorrow", or the date. */
  formatDueDate: (value: IsoString) => string;
  /** True from the day after `value`. */
  isOverdue: (value: IsoString) => boolean;
  /** "just now", "2 min ago", "3 h ago", "4 days ago" */
  formatTimeAgo: (value: IsoString) => string;
  /** "1,250.5" */
  formatNumber: (value: number) => string;
  /** "1.5 h" */
  formatHours: (hours: number) => string;
  /** "10 each", "94%" */
  formatQuantity: (quantity: number, unit?: string | null) => string;
}

interface FormatterOptions {
  t: TFunction;
  /** The site's IANA time zone. */
  timeZone: string;
  getCurrentTime: () => Date;
}

const DATE_ONLY_LENGTH = 'yyyy-MM-dd'.length;
const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

/**
 * Returns the date of `instant` in `timeZone`, as a midnight of the device. List rows call this:
 * it makes one `Intl` call, where date arithmetic in a time zone makes dozens.
 */
function getSiteDay(instant: Date, timeZone: string): Date {
  const siteTime = addMinutes(instant, tzOffset(timeZone, instant));
  return parseISO(siteTime.toISOString().slice(0, DATE_ONLY_LENGTH));
}

export function createFormatter({ t, timeZone, getCurrentTime }: FormatterOptions): Formatter {
  const inSiteZone = { in: tz(timeZone) };
  const parseDate = (value: IsoString): Date => parseISO(value, inSiteZone);
  // A row asks for today several times, and on a phone each `Intl` call runs in a polyfill.
  const getDayAtMinute = memoize((minuteMs: number) => getSiteDay(new Date(minuteMs), timeZone));
  const getToday = (): Date => getDayAtMinute(startOfMinute(getCurrentTime()).getTime());
  const parseDay = (value: IsoString): Date =>
    value.endsWith('Z')
      ? getSiteDay(new Date(value), timeZone)
      : parseISO(value.slice(0, DATE_ONLY_LENGTH));
  const countDaysUntil = (value: IsoString): number =>
    differenceInCalendarDays(parseDay(value), getToday());
  const formatNumber = (value: number): string => numberFormat.format(value);
  const formatTime = (value: IsoString): string =>
    formatDate(value, t('common.format.timePattern'));

  function formatDate(value: IsoString, pattern?: string): string {
    const date = value.length > DATE_ONLY_LENGTH ? parseDate(value) : parseDay(value);
    const patternKey =
      date.getFullYear() === getToday().getFullYear() ? 'datePattern' : 'dateWithYearPattern';
    return format(date, pattern ?? t(`common.format.${patternKey}`));
  }

  function formatDay(value: IsoString): string {
    const dayCount = countDaysUntil(value);
    if (dayCount === -1) return t('common.format.yesterday');
    if (dayCount === 0) return t('common.format.today');
    if (dayCount === 1) return t('common.format.tomorrow');
    return formatDate(value);
  }

  function formatDateTime(value: IsoString): string {
    return `${formatDay(value)} ${formatTime(value)}`;
  }

  function formatDueDate(value: IsoString): string {
    const dayCount = countDaysUntil(value);
    if (dayCount < 0) return t('common.format.daysOverdue', { count: -dayCount });
    return dayCount === 0 && value.length > DATE_ONLY_LENGTH
      ? formatDateTime(value)
      : formatDay(value);
  }

  function formatTimeAgo(value: IsoString): string {
    const minutes = differenceInMinutes(getCurrentTime(), parseDate(value));
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('common.format.justNow');
    if (hours < 1) return t('common.format.minutesAgo', { minutes });
    if (hours < 24) return t('common.format.hoursAgo', { hours });
    return t('common.format.daysAgo', { count: Math.floor(hours / 24) });
  }

  function formatQuantity(quantity: number, unit?: string | null): string {
    return [formatNumber(quantity), unit].filter(Boolean).join(unit === '%' ? '' : ' ');
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatDueDate,
    isOverdue: (value) => countDaysUntil(value) < 0,
    formatTimeAgo,
    formatNumber,
    formatHours: (hours) => formatQuantity(hours, t('common.format.hourUnit')),
    formatQuantity,
  };
}

/** Joins the parts of a subtitle that are present: "WO-1042 · Raw water pump 2". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
