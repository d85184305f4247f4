import type { Client } from 'pg';
import { expect } from 'vitest';

/** Counts, by `localId`, how often a transaction is in the history of one record. Omits those in none. */
export async function countApplications(
  database: Client,
  localIds: string[],
): Promise<Record<string, number>> {
  const { rows } = await database.query<{ local_id: string; entry_count: number }>(
    `SELECT DISTINCT ON (local_id) local_id, count(*)::integer AS entry_count
     FROM record_history WHERE local_id = ANY ($1)
     GROUP BY local_id, record_type, record_id ORDER BY local_id, entry_count DESC`,
    [localIds],
  );
  return Object.fromEntries(rows.map((row) => [row.local_id, row.entry_count]));
}

export async function assertBalancesEqualLedger(database: Client, siteId: string): Promise<void> {
  const { rows } = await database.query<Record<string, string>>(
    `SELECT balance_key, current_bal, total_bal,
       (SELECT sum(qty) FROM inventory_movements
        WHERE (site_id, itemnum, storeroom, bin) = ($1, stock.itemnum, stock.storeroom, stock.bin)
       ) AS bin_ledger,
       (SELECT sum(qty) FROM inventory_movements WHERE (site_id, itemnum) = ($1, stock.itemnum)
       ) AS item_ledger
     FROM inventory_balances stock JOIN items USING (site_id, itemnum) WHERE site_id = $1`,
    [siteId],
  );
  expect(rows).not.toHaveLength(0);
  for (const row of rows) {
    expect(row.current_bal, `current_bal of ${row.balance_key}`).toBe(row.bin_ledger);
    expect(row.total_bal, `total_bal of the item in ${row.balance_key}`).toBe(row.item_ledger);
    expect(Number(row.current_bal), `current_bal of ${row.balance_key}`).toBeGreaterThanOrEqual(0);
  }
}
