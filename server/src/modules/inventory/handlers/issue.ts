import { z } from '@hono/zod-openapi';

import { idSchema } from '../../../http/schemas.js';
import { defineHandler } from '../../sync/handler.js';
import { workOrderLock } from '../../workOrders/handlers/workOrderLock.js';
import { workOrderRecordType } from '../../workOrders/record.js';
import { assertAcceptsActuals } from '../../workOrders/statusRules.js';
import { getSourceBalance } from './bins.js';
import { LedgerEntry } from './LedgerEntry.js';
import { getBinLocks } from './locks.js';
import { movedItemShape, sourceShape } from './payloads.js';

export const issueHandler = defineHandler({
  kind: 'inventory.issue',
  grant: 'inventory.issue',
  payloadSchema: z.object({ ...movedItemShape, ...sourceShape, woId: idSchema }),
  getLocks: ({ itemnum, fromStoreroom, fromBin, woId }) => [
    ...getBinLocks(fromStoreroom, fromBin, itemnum),
    { lock: workOrderLock, key: woId },
  ],
  async apply(context, { localId, payload, occurredAt }) {
    const { qty, woId } = payload;
    assertAcceptsActuals(await context.rows.get(workOrderLock, woId), occurredAt);
    const source = await getSourceBalance(context, payload);

    const entry = new LedgerEntry(context, localId, occurredAt);
    await entry.moveStock(source, { type: 'issue', qty: -qty, woId });
    return [...entry.getChanges(), { recordType: workOrderRecordType, id: woId }];
  },
});
