import { randomUUID } from 'node:crypto';

import {
  purchaseOrderLines,
  purchaseOrders,
  requisitions,
} from '../src/database/schema/purchasing.js';
import { purchaseOrderSchema, requisitionSchema } from '../src/modules/purchasing/schemas.js';
import { testSite } from './factories.js';
import { createItem } from './inventory.js';
import { database, getJson, type TestClient } from './testServer.js';

export async function createRequisition(
  requester: { username: string; siteId: string },
  values: Partial<typeof requisitions.$inferInsert> = {},
) {
  const [requisition] = await database
    .insert(requisitions)
    .values({
      siteId: requester.siteId,
      requestedBy: requester.username,
      requestedAt: new Date().toISOString(),
      status: 'WAPPR',
      ...values,
    })
    .returning();
  return requisition!;
}

export async function createPurchaseOrder(
  values: Partial<typeof purchaseOrders.$inferInsert> = {},
) {
  const [order] = await database
    .insert(purchaseOrders)
    .values({
      siteId: testSite.siteId,
      ponum: `PO-${randomUUID().slice(0, 8)}`,
      vendor: 'Lakeland Bearing',
      ...values,
    })
    .returning();
  return order!;
}

export async function addOrderLine(
  order: { id: string },
  line: Record<'lineNum' | 'qty' | 'unitCost', number>,
) {
  const { siteId, itemnum } = await createItem();
  await database.insert(purchaseOrderLines).values({ poId: order.id, siteId, itemnum, ...line });
}

/** Reads a requisition through its route, and fails unless it matches the published schema. */
export async function getRequisition(client: TestClient, prId: unknown) {
  return requisitionSchema
    .strict()
    .parse((await getJson(client, `/requisitions/${String(prId)}`)).body);
}

export async function getPurchaseOrder(client: TestClient, order: { id: string }) {
  return purchaseOrderSchema
    .strict()
    .parse((await getJson(client, `/purchaseorders/${order.id}`)).body);
}
