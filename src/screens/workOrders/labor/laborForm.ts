import { tz, TZDate } from '@date-fns/tz';
import { addMinutes, format, parseISO, subMinutes } from 'date-fns';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../../../api/types';
import { parseHours } from '../../../domain/parseNumber';

const MAX_HOURS = 24;

/** The form asks when the work ended, because that is usually now. Both parts are site-local. */
interface LaborFormValues {
  hours: string;
  endDate: string;
  endTime: string;
}

export type LaborPeriod = Pick<Schemas['LaborEntry'], 'hours' | 'startAt'>;

const convertToMinutes = (hours: number): number => Math.round(hours * 60);

/** Returns the values that show `period`, or those of a new entry that ends at `now`. */
export function buildLaborFormValues(
  period: LaborPeriod | undefined,
  timeZone: string,
  now: Date,
): LaborFormValues {
  const endAt = new TZDate(
    period ? addMinutes(period.startAt, convertToMinutes(period.hours)) : now,
    timeZone,
  );
  return {
    hours: period ? String(period.hours) : '',
    endDate: format(endAt, 'yyyy-MM-dd'),
    endTime: format(endAt, 'HH:mm'),
  };
}

export function createLaborSchema(
  t: TFunction,
  timeZone: string,
  getCurrentTime: () => Date,
): z.ZodType<LaborPeriod, LaborFormValues> {
  const getEndTimestamp = ({ endDate, endTime }: Omit<LaborFormValues, 'hours'>): number =>
    parseISO(`${endDate}T${endTime}`, { in: tz(timeZone) }).getTime();
  const rangeMessage = t('workOrders.labor.hoursOutOfRange');
  const hoursSchema = z
    .number(t('workOrders.labor.hoursInvalid'))
    .positive(rangeMessage)
    .max(MAX_HOURS, rangeMessage);

  return z
    .object({
      hours: z.string().transform(parseHours).pipe(hoursSchema),
      endDate: z.string(),
      endTime: z.string(),
    })
    .refine((values) => getEndTimestamp(values) <= getCurrentTime().getTime(), {
      path: ['endTime'],
      message: t('workOrders.labor.endInFuture'),
    })
    .transform((values) => ({
      hours: values.hours,
      startAt: subMinutes(getEndTimestamp(values), convertToMinutes(values.hours)).toISOString(),
    }));
}
