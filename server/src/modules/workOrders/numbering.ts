import { eq, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../database/client.js';
import { defineRowWrite } from '../../database/rowWrites.js';
import { buildSerialNumber, workOrders } from '../../database/schema/workOrders.js';

const FIRST_SERIAL_NUMBER = 1001;

const insertWithNextNumber = defineRowWrite(workOrders, (database, parameters) => {
  const wonum = sql`(
    select 'WO-' || greatest(max(${buildSerialNumber(workOrders.wonum)}) + 1, ${FIRST_SERIAL_NUMBER})
    from ${workOrders} where ${eq(workOrders.siteId, sql`${parameters.siteId}`)})`;
  return database
    .insert<PgTable>(workOrders)
    .values({ ...parameters, wonum })
    .onConflictDoNothing({ target: [workOrders.siteId, workOrders.wonum] })
    .returning({ id: workOrders.id });
});

/** Inserts a work order whose `wonum` follows the site's highest, whether imported or created. */
export async function insertNumberedWorkOrder(
  database: Database,
  values: Omit<typeof workOrders.$inferInsert, 'wonum'>,
): Promise<void> {
  // If another transaction holds the number, the insert waits for its commit and inserts nothing.
  for (;;) {
    const insertedRows = await insertWithNextNumber(database, values);
    if (insertedRows.length > 0) return;
  }
}
