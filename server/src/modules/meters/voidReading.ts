import { z } from '@hono/zod-openapi';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { meterReadings } from '../../database/schema/meters.js';
import { codeSchema, idSchema } from '../../http/schemas.js';
import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { BusinessRuleError } from '../sync/errors.js';
import { defineHandler } from '../sync/handler.js';
import { getMeterKey, meterLock } from './meterLock.js';
import { meterRecordType } from './record.js';

async function assertVoidable(
  { database, user }: UserContext,
  { meterId, readBy, readAt, sequence, isRollover }: typeof meterReadings.$inferSelect,
): Promise<void> {
  if (readBy !== user.username && !hasGrant(user, 'assets.update')) {
    throw new BusinessRuleError('forbidden', 'You can only void your own readings.');
  }
  if (!isRollover) return;

  // Without the rollover, the later readings would be below the earlier ones.
  const laterReadingCount = await database.$count(
    meterReadings,
    and(
      eq(meterReadings.meterId, meterId),
      isNull(meterReadings.voidedAt),
      sql`(${meterReadings.readAt}, ${meterReadings.sequence}) > (${readAt}, ${sequence})`,
    ),
  );
  if (laterReadingCount > 0) {
    throw new BusinessRuleError(
      'invalidReading',
      'The meter rolled over at this reading. Void the later readings first.',
    );
  }
}

export const voidReadingHandler = defineHandler({
  kind: 'meterReading.void',
  grant: 'assets.recordReading',
  payloadSchema: z.object({
    assetnum: codeSchema,
    meterName: codeSchema,
    readingLocalId: idSchema.describe('The localId of the reading'),
  }),
  getLocks: (payload) => [{ lock: meterLock, key: getMeterKey(payload) }],
  async apply(context, { payload, occurredAt }) {
    const { database, user } = context;
    const meter = await context.rows.get(meterLock, getMeterKey(payload));
    const readingCondition = and(
      eq(meterReadings.meterId, meter.id),
      eq(meterReadings.localId, payload.readingLocalId),
    );
    const [reading] = await database.select().from(meterReadings).where(readingCondition);
    if (!reading) throw new BusinessRuleError('notFound', 'This reading was not found.');

    // Two devices can void the same reading. The second must not block its batch.
    if (reading.voidedAt === null) {
      await assertVoidable(context, reading);
      await database
        .update(meterReadings)
        .set({ voidedAt: occurredAt, voidedBy: user.username })
        .where(readingCondition);
    }
    return [{ recordType: meterRecordType, id: meter.id, naturalKey: meter.meterKey }];
  },
});
