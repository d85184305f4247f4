import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { laborEntries } from '../../../database/schema/workOrders.js';
import { idSchema, instantSchema } from '../../../http/schemas.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type BatchContext } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { assertAcceptsActuals } from '../statusRules.js';
import { hoursSchema } from './createLabor.js';
import { workOrderLock } from './workOrderLock.js';

const entryKeySchema = z.object({
  woId: idSchema,
  laborLocalId: idSchema.describe('The localId of the labor entry'),
});

async function deleteOwnEntry(
  context: BatchContext,
  { woId, laborLocalId }: z.infer<typeof entryKeySchema>,
  occurredAt: string,
): Promise<void> {
  assertAcceptsActuals(await context.rows.get(workOrderLock, woId), occurredAt);
  const [entry] = await context.database
    .delete(laborEntries)
    .where(and(eq(laborEntries.woId, woId), eq(laborEntries.localId, laborLocalId)))
    .returning();
  if (!entry) throw new BusinessRuleError('notFound', 'This labor entry was not found.');
  // The rejection rolls the deletion back.
  if (entry.laborCode !== context.user.username) {
    throw new BusinessRuleError('forbidden', 'You can only correct your own labor.');
  }
}

export const updateLaborHandler = defineHandler({
  kind: 'labor.update',
  grant: 'workorders.update',
  payloadSchema: entryKeySchema.extend({ hours: hoursSchema, startAt: instantSchema }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload, occurredAt }) {
    const { woId, laborLocalId, hours, startAt } = payload;
    // Replacing the row renews its `sequence`, so a device can predict its position in the list.
    await deleteOwnEntry(context, payload, occurredAt);
    await context.insertRow(laborEntries, {
      localId: laborLocalId,
      woId,
      laborCode: context.user.username,
      hours,
      startAt: context.clampTime(startAt),
    });
    return [{ recordType: workOrderRecordType, id: woId }];
  },
});

export const deleteLaborHandler = defineHandler({
  kind: 'labor.delete',
  grant: 'workorders.update',
  payloadSchema: entryKeySchema,
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload, occurredAt }) {
    await deleteOwnEntry(context, payload, occurredAt);
    return [{ recordType: workOrderRecordType, id: payload.woId }];
  },
});
