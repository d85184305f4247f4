import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';
import { round } from 'es-toolkit';

import { inventoryCounts } from '../../../database/schema/inventory.js';
import { createTextSchema, idSchema } from '../../../http/schemas.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type BatchContext } from '../../sync/handler.js';
import { LedgerEntry } from './LedgerEntry.js';
import { balanceLock, buildBalanceKey, type BalanceRow } from './locks.js';

async function getCountedBalance(
  { database, user, rows }: BatchContext,
  countLocalId: string,
): Promise<BalanceRow & { countedAt: string }> {
  const [count] = await database
    .select()
    .from(inventoryCounts)
    .where(and(eq(inventoryCounts.siteId, user.siteId), eq(inventoryCounts.localId, countLocalId)));
  if (!count) throw new BusinessRuleError('notFound', 'This count was not found.');

  const { storeroom, bin, itemnum, countedAt } = count;
  const balance = await rows.get(balanceLock, buildBalanceKey(storeroom, bin, itemnum));
  if (balance.countLocalId !== countLocalId) {
    throw new BusinessRuleError('countSuperseded', `Bin ${bin} has a newer count.`);
  }
  if (balance.isReconciled) {
    throw new BusinessRuleError(
      'alreadyReconciled',
      `The count of bin ${bin} is already reconciled.`,
    );
  }
  return { ...balance, countedAt };
}

/** Adding the variance makes the balance the count plus the net movements dated after it. */
export const reconcileHandler = defineHandler({
  kind: 'inventory.reconcile',
  grant: 'inventory.reconcile',
  payloadSchema: z.object({
    countLocalId: idSchema,
    balanceId: createTextSchema(500).optional().describe('Lets a device predict the result'),
  }),
  getLocks: ({ balanceId }) => (balanceId ? [{ lock: balanceLock, key: balanceId }] : []),
  async apply(context, { localId, payload }) {
    const balance = await getCountedBalance(context, payload.countLocalId);
    const qty = balance.variance ?? 0;
    const currentBal = round(balance.currentBal + qty, 2);
    if (currentBal < 0 && !context.user.site.allowsNegativeBalances) {
      throw new BusinessRuleError(
        'insufficientBalance',
        `More has left bin ${balance.bin} since the count than was counted. Count it again.`,
      );
    }

    // The adjustment is dated at the count, so that no newer count takes it for a later movement.
    const entry = new LedgerEntry(context, localId, balance.countedAt);
    if (qty !== 0) await entry.insertLine(balance, { type: 'adjustment', qty });
    await entry.updateBalance(balance, {
      currentBal,
      isReconciled: true,
      reconciledCountAt: balance.countedAt,
    });
    return entry.getChanges();
  },
});
