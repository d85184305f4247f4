import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { zipWith } from 'es-toolkit';
import type { z } from 'zod';

import { assets, locations } from '../../database/schema/assets.js';
import { inventoryBalances, items } from '../../database/schema/inventory.js';
import { purchaseOrders, requisitions } from '../../database/schema/purchasing.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { buildAssetCondition } from '../assets/assetRecords.js';
import { buildLocationCondition } from '../assets/locationRecords.js';
import { assetQuerySchema, locationQuerySchema } from '../assets/schemas.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { buildBalanceCondition } from '../inventory/balances.js';
import { buildItemCondition } from '../inventory/items.js';
import { balanceQuerySchema, itemQuerySchema } from '../inventory/schemas.js';
import { buildPurchaseOrderCondition } from '../purchasing/purchaseOrders.js';
import { buildRequisitionCondition } from '../purchasing/requisitions.js';
import { purchaseOrderQuerySchema, requisitionQuerySchema } from '../purchasing/schemas.js';
import { buildWorkOrderCondition } from '../workOrders/list.js';
import { workOrderQuerySchema } from '../workOrders/schemas.js';
import type { PortletContent } from './portletSource.js';
import type { ListLink, PortletCount } from './schemas.js';

type CountDefinition = Pick<PortletCount, 'label' | 'tone'> & ListLink;

type CountBuilder = (user: SessionUser, filter: ListLink['filter']) => SQL;

function defineCountBuilder<Query>(
  table: PgTable,
  querySchema: z.ZodType<Query>,
  buildCondition: (user: SessionUser, query: Query) => SQL | undefined,
): CountBuilder {
  return (user, filter) =>
    sql`(select count(*) from ${table} where ${buildCondition(user, querySchema.parse(filter))})`;
}

const COUNT_BUILDERS: Record<ListLink['list'], CountBuilder> = {
  workorders: defineCountBuilder(workOrders, workOrderQuerySchema, buildWorkOrderCondition),
  assets: defineCountBuilder(assets, assetQuerySchema, buildAssetCondition),
  locations: defineCountBuilder(locations, locationQuerySchema, buildLocationCondition),
  items: defineCountBuilder(items, itemQuerySchema, buildItemCondition),
  balances: defineCountBuilder(inventoryBalances, balanceQuerySchema, buildBalanceCondition),
  requisitions: defineCountBuilder(requisitions, requisitionQuerySchema, buildRequisitionCondition),
  purchaseorders: defineCountBuilder(
    purchaseOrders,
    purchaseOrderQuerySchema,
    buildPurchaseOrderCondition,
  ),
};

/** Computes each count by parsing its own link, so the list always shows the same records. */
export async function computeCounts(
  { database, user }: UserContext,
  definitions: CountDefinition[],
): Promise<Extract<PortletContent, { type: 'counts' }>> {
  const subqueries = definitions.map(({ list, filter }) => COUNT_BUILDERS[list](user, filter));
  const { rows } = await database.execute<{ count: number }>(
    sql`select unnest(array[${sql.join(subqueries, sql`, `)}])::integer as count`,
  );
  const counts = zipWith(definitions, rows, ({ label, tone, ...link }, { count }) => ({
    label,
    tone,
    link,
    count,
  }));
  return { type: 'counts', payload: { counts } };
}
