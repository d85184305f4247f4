import { and, eq, type SQL } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { buildSearchCondition } from '../../database/queries.js';
import { inventoryBalances as balances, items } from '../../database/schema/inventory.js';
import { fetchPage, type Page } from '../../http/paging.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { binStockFields, SHELF_ORDER } from './balances.js';
import { itemSchema, type Item, type ItemQuery, type ItemSummary } from './schemas.js';

const summaryFields = {
  id: items.itemnum,
  itemnum: items.itemnum,
  description: items.description,
  issueUnit: items.issueUnit,
  barcode: items.barcode,
  unitCost: items.unitCost,
  reorderPoint: items.reorderPoint,
  totalBal: items.totalBal,
  stockStatus: items.stockStatus,
};

export function buildItemCondition(user: SessionUser, query: ItemQuery): SQL | undefined {
  return and(
    eq(items.siteId, user.siteId),
    query.stockStatus && eq(items.stockStatus, query.stockStatus),
    buildSearchCondition(items.searchText, query.search),
  );
}

export function listItems(
  { database, user }: UserContext,
  query: ItemQuery,
): Promise<Page<ItemSummary>> {
  return fetchPage(
    database,
    {
      table: items,
      fields: summaryFields,
      where: buildItemCondition(user, query),
      sortOrder: { keys: [items.itemnum], direction: 'asc' },
    },
    query,
  );
}

const itemBalances = selectChildRows({
  fields: binStockFields,
  from: balances,
  where: and(eq(balances.siteId, items.siteId), eq(balances.itemnum, items.itemnum)),
  orderBy: SHELF_ORDER,
});

export const itemRecordType: TableRecordType<Item> = {
  name: 'item',
  schema: itemSchema,
  grant: 'inventory.read',
  ...defineRecordLoader({
    table: items,
    fields: { ...summaryFields, balances: itemBalances },
  }),
};
