import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

export const PERIOD_PRESETS = [
  'last7Days',
  'last30Days',
  'today',
  'thisMonth',
  'lastMonth',
] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_RANGES: Record<PeriodPreset, (today: Date) => [Date, Date]> = {
  last7Days: (today) => [subDays(today, 6), today],
  last30Days: (today) => [subDays(today, 29), today],
  today: (today) => [today, today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
};

/** A period is its first and last day: `2027-01-01/2027-01-31`. */
export function buildPeriod(from: string, to: string): string {
  return `${from}/${to}`;
}

export function parsePeriod(period: string): { from: string; to: string } {
  const [from = '', to = ''] = period.split('/');
  return { from, to };
}

export function isReversedPeriod(period: string): boolean {
  const { from, to } = parsePeriod(period);
  return from > to;
}

export function getPresetPeriod(preset: PeriodPreset, today: string): string {
  const [from, to] = PRESET_RANGES[preset](parseISO(today));
  return buildPeriod(format(from, 'yyyy-MM-dd'), format(to, 'yyyy-MM-dd'));
}
