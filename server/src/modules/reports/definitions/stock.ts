import { and, eq, type SQL } from 'drizzle-orm';

import { inventoryBalances as balances, items } from '../../../database/schema/inventory.js';
import { binStockFields, SHELF_ORDER } from '../../inventory/balances.js';
import type { Balance } from '../../inventory/schemas.js';
import type { ReportContext } from '../reportDefinition.js';
import { assertRowLimit } from '../rows.js';

export type StockRow = Omit<Balance, 'id' | 'recordVersion' | 'barcode'> &
  Pick<typeof items.$inferSelect, 'unitCost' | 'stockStatus'>;

/** Returns the balances that match `condition`, with their items, in shelf order. */
export async function loadStock(
  { database }: ReportContext,
  condition: SQL | undefined,
  narrowingAdvice: string,
): Promise<StockRow[]> {
  const { itemnum, description, issueUnit, unitCost, stockStatus } = items;
  const rows = database
    .select({ ...binStockFields, itemnum, description, issueUnit, unitCost, stockStatus })
    .from(balances)
    .innerJoin(items, and(eq(items.siteId, balances.siteId), eq(itemnum, balances.itemnum)))
    .where(condition);
  await assertRowLimit(database, rows, narrowingAdvice);
  return rows.orderBy(...SHELF_ORDER);
}
