import { differenceInHours } from 'date-fns';
import { round } from 'es-toolkit';

import type { meterReadings } from '../../../src/database/schema/meters.js';
import { isOutsideLimits } from '../../../src/modules/meters/measurements.js';
import { DEMO_ASSETS } from '../assets/equipment.js';
import { createDemoId, type Random } from '../random.js';
import { METER_PLANS, type MeterPlan } from './meterPlans.js';

type ReadingRow = typeof meterReadings.$inferInsert;

type ReadingEvent = Pick<ReadingRow, 'readAt' | 'readBy' | 'inspectionId' | 'seq'>;

export const DEMO_METERS = DEMO_ASSETS.flatMap((asset) =>
  (METER_PLANS[asset.equipmentType] ?? []).map((plan) => {
    const meterKey = `${asset.assetnum}:${plan.definition.meterName}`;
    return { ...plan, asset, meterKey, id: createDemoId(`meter/${meterKey}`) };
  }),
);
export type DemoMeter = (typeof DEMO_METERS)[number];

/** The latest values of the meters that other demo records and the tests refer to, newest first. */
const FIXED_VALUES: Record<string, number[]> = {
  'P-102:RUNHOURS': [500],
  'P-102:PRESSURE': [61],
  'B-201:BEARINGTEMP': [192, 176, 167, 158],
  'G-701:RUNHOURS': [312.4],
  'FT-101:TOTALIZER': [996_420],
};

/** Returns one value for each of `events`, which are ordered newest first. */
function generateValues(meter: DemoMeter, events: ReadingEvent[], random: Random): number[] {
  const { definition, typicalValue, meterKey } = meter;
  const values: number[] = [];
  for (const [index, { readAt }] of events.entries()) {
    const variedValue = typicalValue * (0.88 + 0.24 * random.getFraction());
    const laterValue = values.at(-1) ?? typicalValue * random.getInteger(60, 100);
    const dayCount = differenceInHours(events[index - 1]?.readAt ?? readAt, readAt) / 24;
    const value = definition.type === 'gauge' ? variedValue : laterValue - variedValue * dayCount;
    values.push(FIXED_VALUES[meterKey]?.[index] ?? value);
  }
  return values;
}

function formatValue({ definition, decimalCount }: MeterPlan, value: number): string {
  return definition.domainValues?.[0] ?? String(round(value, decimalCount));
}

/** Returns a plausible reading for each of `events`, which are ordered newest first. */
export function buildReadings(
  meter: DemoMeter,
  events: ReadingEvent[],
  random: Random,
): ReadingRow[] {
  const { min = null, max = null } = meter.definition;
  const values = generateValues(meter, events, random);
  return events.map((event, index) => {
    const value = values[index] ?? 0;
    return {
      ...event,
      localId: createDemoId(`reading/${meter.meterKey}/${index}`),
      meterId: meter.id,
      value: formatValue(meter, value),
      isOutOfRange: isOutsideLimits(value, { min, max }),
      lat: meter.asset.lat,
      lon: meter.asset.lon,
    };
  });
}
