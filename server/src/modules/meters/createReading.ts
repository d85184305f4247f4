import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';
import { isNil } from 'es-toolkit';

import { meterReadings } from '../../database/schema/meters.js';
import { inspectionStops } from '../../database/schema/routes.js';
import { codeSchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { getOwnInspection, inspectionLock } from '../routes/handlers/inspectionLock.js';
import { inspectionRecordType } from '../routes/inspectionRecord.js';
import { positionStampShape, seqSchema } from '../routes/schemas.js';
import { defineHandler, type BatchContext } from '../sync/handler.js';
import { isOutsideLimits } from './measurements.js';
import { getMeterKey, meterLock } from './meterLock.js';
import { assertValidReading } from './readingRules.js';
import { meterRecordType } from './record.js';

const payloadSchema = z
  .object({
    assetnum: codeSchema,
    meterName: codeSchema,
    value: createTextSchema(200),
    readAt: instantSchema,
    isRollover: z.boolean().optional().describe('The meter returned to 0 since its last reading'),
    ...positionStampShape,
    inspectionId: idSchema.nullish().describe('With seq, the stop at which the meter was read'),
    seq: seqSchema.nullish(),
  })
  .refine(
    ({ inspectionId, seq }) => isNil(inspectionId) === isNil(seq),
    'inspectionId and seq must be given together.',
  );

type Payload = z.infer<typeof payloadSchema>;

/** A stop can leave its route while a device is offline. The reading is then stored without it. */
async function findStop(
  context: BatchContext,
  { inspectionId, seq }: Payload,
): Promise<{ inspectionId: string; seq: number } | undefined> {
  if (isNil(inspectionId) || isNil(seq)) return undefined;
  await getOwnInspection(context, inspectionId);
  const [stop] = await context.database
    .select({ inspectionId: inspectionStops.inspectionId, seq: inspectionStops.seq })
    .from(inspectionStops)
    .where(and(eq(inspectionStops.inspectionId, inspectionId), eq(inspectionStops.seq, seq)));
  return stop;
}

export const createReadingHandler = defineHandler({
  kind: 'meterReading.create',
  grant: 'assets.recordReading',
  payloadSchema,
  getLocks: (payload) => [
    { lock: meterLock, key: getMeterKey(payload) },
    ...(payload.inspectionId ? [{ lock: inspectionLock, key: payload.inspectionId }] : []),
  ],
  async apply(context, { localId, payload }) {
    const { value, isRollover = false, lat, lon } = payload;
    const meter = await context.rows.get(meterLock, getMeterKey(payload));
    const stop = await findStop(context, payload);
    const reading = { value, isRollover, readAt: context.clampTime(payload.readAt) };
    await assertValidReading(context.database, meter, reading);

    await context.insertRow(meterReadings, {
      ...reading,
      ...stop,
      localId,
      meterId: meter.id,
      readBy: context.user.username,
      isOutOfRange: meter.type === 'gauge' && isOutsideLimits(Number(value), meter),
      lat,
      lon,
    });
    return [
      { recordType: meterRecordType, id: meter.id, naturalKey: meter.meterKey },
      ...(stop ? [{ recordType: inspectionRecordType, id: stop.inspectionId }] : []),
    ];
  },
});
