import { meterReadings, meters } from '../src/database/schema/meters.js';
import { createAsset, testSite } from './factories.js';
import { buildTransaction } from './sync.js';
import { database } from './testServer.js';

type MeterRow = typeof meters.$inferSelect;

/** Creates a continuous meter, on a new asset unless `values` names one. */
export async function createMeter(values: Partial<typeof meters.$inferInsert> = {}) {
  const siteId = values.siteId ?? testSite.siteId;
  const assetnum = values.assetnum ?? (await createAsset({ siteId })).assetnum;
  const [meter] = await database
    .insert(meters)
    .values({
      siteId,
      assetnum,
      meterName: 'RUNHOURS',
      description: 'Run hours',
      type: 'continuous',
      unit: 'h',
      ...values,
    })
    .returning();
  return meter!;
}

export async function createReading(
  meter: MeterRow,
  values: Omit<typeof meterReadings.$inferInsert, 'meterId'>,
) {
  const [reading] = await database
    .insert(meterReadings)
    .values({ meterId: meter.id, ...values })
    .returning();
  return reading!;
}

export function buildReadingTransaction({ assetnum, meterName }: MeterRow, payload: object) {
  const readAt = new Date().toISOString();
  return buildTransaction('meterReading.create', { assetnum, meterName, readAt, ...payload });
}
