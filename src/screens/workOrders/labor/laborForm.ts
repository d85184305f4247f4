import { tz, TZDate } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { parseHours } from '../../../domain/parseNumber';
import type { LaborPeriod } from '../../../domain/workOrders/laborTimers';

const MAX_HOURS = 24;

/** The form asks when the work ended, because that is usually now. Both parts are site-local. */
interface LaborFormValues {
  hours: string;
  endDate: string;
  endTime: string;
}

const convertToMinutes = (hours: number): number => Math.round(hours * 60);

/** Returns the values that show `period`, or those of a new entry that ends at `now`. */
export function buildLaborFormValues(
  period: LaborPeriod | undefined,
  timeZone: string,
  now: Date,
): LaborFormValues {
  // Rounding to minutes can move the end past `now`, which the form would refuse.
  const endAt = new TZDate(
    period ? min([addMinutes(period.startAt, convertToMinutes(period.hours)), now]) : now,
    timeZone,
  );
  return {
    hours: period ? String(period.hours) : '',
    endDate: format(endAt, 'yyyy-MM-dd'),
    endTime: format(endAt, 'HH:mm'),
  };
}

function createHoursSchema(
  t: TFunction,
  maxHours = MAX_HOURS,
): z.ZodType<number, z.ZodTypeDef, string> {
  const rangeMessage = t('workOrders.labor.hoursOutOfRange', { maxHours });
  const rangeSchema = z
    .number({ invalid_type_error: t('workOrders.labor.hoursInvalid') })
    .positive(rangeMessage)
    .max(maxHours, rangeMessage);
  return z.string().transform(parseHours).pipe(rangeSchema);
}

/** Parses an empty field as `null`. */
export function createOptionalHoursSchema(
  t: TFunction,
  maxHours?: number,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createHoursSchema(t, maxHours).nullable());
}

export function createLaborSchema(
  t: TFunction,
  timeZone: string,
  getCurrentTime: () => Date,
): z.ZodType<LaborPeriod, z.ZodTypeDef, LaborFormValues> {
  const getEndTimestamp = ({ endDate, endTime }: Omit<LaborFormValues, 'hours'>): number =>
    parseISO(`${endDate}T${endTime}`, { in: tz(timeZone) }).getTime();

  return z
    .object({
      hours: createHoursSchema(t),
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
