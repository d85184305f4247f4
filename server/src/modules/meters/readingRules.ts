import { and, asc, desc, eq, gt, isNull, lte } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { definePreparedQuery, type PreparedQuery } from '../../database/preparedQuery.js';
import { meterReadings, type meters } from '../../database/schema/meters.js';
import { BusinessRuleError } from '../sync/errors.js';
import { parseMeasurement } from './measurements.js';

type MeterRow = typeof meters.$inferSelect;
type Reading = Pick<typeof meterReadings.$inferSelect, 'value' | 'readAt' | 'isRollover'>;

function createReadingError(meter: MeterRow, requirement: string): BusinessRuleError {
  return new BusinessRuleError(
    'invalidReading',
    `${meter.description} on ${meter.assetnum} ${requirement}.`,
  );
}

function appendUnit(value: string | number, { unit }: MeterRow): string {
  return unit ? `${value} ${unit}` : String(value);
}

function defineNeighborQuery(
  compare: typeof gt,
  applyDirection: typeof asc,
): PreparedQuery<'meterId' | 'readAt', Omit<Reading, 'readAt'>[]> {
  return definePreparedQuery(['meterId', 'readAt'], (database, { meterId, readAt }) =>
    database
      .select({ value: meterReadings.value, isRollover: meterReadings.isRollover })
      .from(meterReadings)
      .where(
        and(
          eq(meterReadings.meterId, meterId),
          compare(meterReadings.readAt, readAt),
          isNull(meterReadings.voidedAt),
        ),
      )
      .orderBy(applyDirection(meterReadings.readAt), applyDirection(meterReadings.sequence))
      .limit(1),
  );
}

/** A stored reading with the same `readAt` counts as the previous one. */
const selectPreviousReading = defineNeighborQuery(lte, desc);
const selectNextReading = defineNeighborQuery(gt, asc);

async function assertBetweenNeighbors(
  database: Database,
  meter: MeterRow,
  { value, readAt, isRollover }: Reading,
): Promise<void> {
  const [previous] = await selectPreviousReading(database, { meterId: meter.id, readAt });
  const isBelowPrevious = previous !== undefined && Number(value) < Number(previous.value);
  if (isBelowPrevious && !isRollover) {
    throw createReadingError(meter, `must be ${appendUnit(previous.value, meter)} or more`);
  }

  const [next] = await selectNextReading(database, { meterId: meter.id, readAt });
  const isBeforeRollover = next?.isRollover && !isBelowPrevious;
  if (next && Number(value) > Number(next.value) && !isBeforeRollover) {
    throw createReadingError(
      meter,
      `must be ${appendUnit(next.value, meter)} or less, because that was read later`,
    );
  }
}

/** Rejects the transaction unless `meter` can have had the value of `reading` at its time. */
export async function assertValidReading(
  database: Database,
  meter: MeterRow,
  reading: Reading,
): Promise<void> {
  const { type, rolloverValue, domainValues } = meter;
  if (reading.isRollover && (type !== 'continuous' || rolloverValue === null)) {
    throw createReadingError(meter, 'does not roll over');
  }
  if (type === 'characteristic') {
    if (domainValues?.includes(reading.value)) return;
    throw createReadingError(meter, `must be one of: ${domainValues?.join(', ')}`);
  }

  const value = parseMeasurement(reading.value);
  if (value === null) {
    throw createReadingError(meter, 'must be a number with at most 11 digits and 4 decimals');
  }
  if (type === 'gauge') return;

  if (value < 0) throw createReadingError(meter, 'cannot be negative');
  if (rolloverValue !== null && value > rolloverValue) {
    throw createReadingError(meter, `counts no higher than ${appendUnit(rolloverValue, meter)}`);
  }
  await assertBetweenNeighbors(database, meter, reading);
}
