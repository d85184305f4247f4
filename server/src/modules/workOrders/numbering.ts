import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { buildSerialNumber, workOrders } from '../../database/schema/workOrders.js';

const FIRST_SERIAL_NUMBER = 1001;

/** Inserts a work order whose `wonum` follows the site's highest, whether imported or created. */
export async function insertNumberedWorkOrder(
  database: Database,
  values: Omit<typeof workOrders.$inferInsert, 'wonum'>,
): Promise<void> {
  const wonum = sql`(
    select 'WO-' || greatest(max(${buildSerialNumber(workOrders.wonum)}) + 1, ${FIRST_SERIAL_NUMBER})
    from ${workOrders} where ${eq(workOrders.siteId, values.siteId)})`;

  // If another transaction holds the number, the insert waits for its commit and inserts nothing.
  for (;;) {
    const insertedRows = await database
      .insert(workOrders)
      .values({ ...values, wonum })
      .onConflictDoNothing({ target: [workOrders.siteId, workOrders.wonum] })
      .returning({ id: workOrders.id });
    if (insertedRows.length > 0) return;
  }
}
