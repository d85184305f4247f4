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

/**
 * Returns `qty * unitCost` rounded half away from zero to two decimals, so that printed lines add
 * up to their total. Multiplying hundredths keeps the product exact.
 */
export function calculateValue(qty: number, unitCost: number | null): number | null {
  if (unitCost === null) return null;
  const product = Math.round(qty * 100) * Math.round(unitCost * 100);
  return (Math.sign(product) * Math.round(Math.abs(product) / 100)) / 100;
}
