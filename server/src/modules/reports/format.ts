import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import { memoize } from 'es-toolkit';

import { formatNumber } from '../../formatNumbers.js';
import type { SessionUser } from '../auth/sessionUser.js';
import type { Figure, Tone } from './content.js';

export interface SiteFormatter {
  /** Takes an instant, or a date without a time, which no time zone shifts. */
  formatDate: (value: string) => string;
  formatDateTime: (instant: string) => string;
  /** `null` is an unknown amount. */
  formatMoney: (amount: number | null) => string;
}

export const PRIORITY_NAMES = ['Emergency', 'High', 'Medium', 'Low', 'Planned'];

const hoursFormat = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function createSiteFormatter({ timeZone, currency }: SessionUser['site']): SiteFormatter {
  const inSiteZone = { in: tz(timeZone) };
  const moneyFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    signDisplay: 'negative',
  });
  return {
    formatDate: memoize((value: string) => format(parseISO(value, inSiteZone), 'd MMM yyyy')),
    formatDateTime: (instant) => format(instant, 'd MMM yyyy, HH:mm', inSiteZone),
    formatMoney: (amount) => (amount === null ? '–' : moneyFormat.format(amount)),
  };
}

/** Always has two decimals, so that a column aligns. */
export function formatHours(hours: number): string {
  return hoursFormat.format(hours);
}

export function formatPriority(priority: number): string {
  return `P${priority} ${PRIORITY_NAMES[priority - 1]}`;
}

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `tone` applies only to a `count` above 0. */
export function buildCountFigure(label: string, count: number, tone?: Tone): Figure {
  return { label, value: formatNumber(count), tone: count > 0 ? tone : undefined };
}
