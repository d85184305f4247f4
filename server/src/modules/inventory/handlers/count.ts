import { z } from '@hono/zod-openapi';
import { and, eq, gt, sum } from 'drizzle-orm';
import { round } from 'es-toolkit';

import type { Database } from '../../../database/client.js';
import {
  inventoryCounts,
  inventoryMovements as movements,
} from '../../../database/schema/inventory.js';
import { codeSchema } from '../../../http/schemas.js';
import { defineHandler } from '../../sync/handler.js';
import { getBinChanges, getSourceBalance } from './bins.js';
import { balanceLock, getBinLocks } from './locks.js';
import { countedQuantitySchema, sourceShape } from './payloads.js';

/** Returns the net quantity of the bin's movements that are dated after `count`. */
async function sumLaterMovements(
  database: Database,
  count: typeof inventoryCounts.$inferSelect,
): Promise<number> {
  const [total] = await database
    .select({ qty: sum(movements.qty) })
    .from(movements)
    .where(
      and(
        eq(movements.siteId, count.siteId),
        eq(movements.itemnum, count.itemnum),
        eq(movements.storeroom, count.storeroom),
        eq(movements.bin, count.bin),
        gt(movements.occurredAt, count.countedAt),
      ),
    );
  return Number(total?.qty ?? 0);
}

export const countHandler = defineHandler({
  kind: 'inventory.count',
  grant: 'inventory.count',
  payloadSchema: z.object({ itemnum: codeSchema, qty: countedQuantitySchema, ...sourceShape }),
  getLocks: ({ itemnum, fromStoreroom, fromBin }) => getBinLocks(fromStoreroom, fromBin, itemnum),
  async apply(context, { localId, payload, occurredAt: countedAt }) {
    const { qty } = payload;
    const balance = await getSourceBalance(context, payload);
    const { siteId, itemnum, storeroom, bin } = balance;
    const countedBy = context.user.username;
    const count = { localId, siteId, itemnum, storeroom, bin, qty, countedAt, countedBy };
    await context.insertRow(inventoryCounts, count);

    const isLatest = balance.countedAt === null || countedAt >= balance.countedAt;
    if (isLatest) {
      const balanceAtCount =
        balance.currentBal - (await sumLaterMovements(context.database, count));
      await context.rows.update(balanceLock, balance.balanceKey, {
        countLocalId: localId,
        physicalCount: qty,
        countedAt,
        countedBy,
        variance: round(qty - balanceAtCount, 2),
        isReconciled: false,
      });
    }
    return getBinChanges(context, balance);
  },
});
