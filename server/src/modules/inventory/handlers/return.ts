import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { inventoryMovements as movements } from '../../../database/schema/inventory.js';
import { idSchema } from '../../../http/schemas.js';
import type { UserContext } from '../../auth/sessionUser.js';
import type { RecordChange } from '../../sync/BatchHistory.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler } from '../../sync/handler.js';
import { workOrderLock } from '../../workOrders/handlers/workOrderLock.js';
import { workOrderRecordType } from '../../workOrders/record.js';
import { assertAcceptsActuals } from '../../workOrders/statusRules.js';
import { movementRecordType, returnableQty } from '../movements.js';
import { ensureDestinationBalance } from './bins.js';
import { LedgerEntry } from './LedgerEntry.js';
import { getBinLocks } from './locks.js';
import { destinationShape, movedItemShape } from './payloads.js';

const payloadSchema = z.object({
  issueLocalId: idSchema,
  ...movedItemShape,
  ...destinationShape,
  woId: idSchema,
});

/** Returns the issue as a changed record, or rejects a return that exceeds what is left of it. */
async function getReturnedIssue(
  { database, user }: UserContext,
  { issueLocalId, itemnum, woId, qty }: z.infer<typeof payloadSchema>,
): Promise<RecordChange> {
  const [issue] = await database
    .select({ id: movements.id, movementKey: movements.movementKey, returnableQty })
    .from(movements)
    .where(
      and(
        eq(movements.siteId, user.siteId),
        eq(movements.movementKey, `${issueLocalId}:0`),
        eq(movements.type, 'issue'),
        eq(movements.itemnum, itemnum),
        eq(movements.woId, woId),
      ),
    );
  if (!issue) {
    throw new BusinessRuleError('notFound', 'The issue that this return refers to was not found.');
  }
  if (qty > issue.returnableQty) {
    throw new BusinessRuleError(
      'returnExceedsIssue',
      issue.returnableQty > 0
        ? `Only ${issue.returnableQty} of this issue can still be returned.`
        : 'All of this issue has already been returned.',
    );
  }
  return { recordType: movementRecordType, id: issue.id, naturalKey: issue.movementKey };
}

export const returnHandler = defineHandler({
  kind: 'inventory.return',
  grant: 'inventory.return',
  payloadSchema,
  getLocks: ({ itemnum, toStoreroom, toBin, woId }) => [
    ...getBinLocks(toStoreroom, toBin, itemnum),
    { lock: workOrderLock, key: woId },
  ],
  async apply(context, { localId, payload, occurredAt }) {
    const { issueLocalId, qty, woId } = payload;
    assertAcceptsActuals(await context.rows.get(workOrderLock, woId), occurredAt);
    const issue = await getReturnedIssue(context, payload);
    const destination = await ensureDestinationBalance(context, payload);

    const entry = new LedgerEntry(context, localId, occurredAt);
    await entry.moveStock(destination, { type: 'return', qty, woId, issueLocalId });
    return [...entry.getChanges(), issue, { recordType: workOrderRecordType, id: woId }];
  },
});
