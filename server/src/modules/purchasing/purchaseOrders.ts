import { and, eq, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { items } from '../../database/schema/inventory.js';
import { purchaseOrderLines, purchaseOrders } from '../../database/schema/purchasing.js';
import { fetchPage, type Page } from '../../http/paging.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadHistory } from '../records/history.js';
import { groupByParent, type RecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import {
  purchaseOrderSchema,
  type PurchaseOrder,
  type PurchaseOrderQuery,
  type PurchaseOrderSummary,
} from './schemas.js';

const summaryFields = pick(purchaseOrders, [
  'id',
  'ponum',
  'description',
  'vendor',
  'status',
  'total',
  'rejectionReason',
  'orderDate',
  'requiredDate',
]);

export function buildPurchaseOrderCondition(
  user: SessionUser,
  { status, search }: PurchaseOrderQuery = {},
): SQL | undefined {
  return and(
    eq(purchaseOrders.siteId, user.siteId),
    status && eq(purchaseOrders.status, status),
    buildSearchCondition(purchaseOrders.searchText, search),
  );
}

export function listPurchaseOrders(
  { database, user }: UserContext,
  query: PurchaseOrderQuery,
): Promise<Page<PurchaseOrderSummary>> {
  return fetchPage(
    database,
    {
      table: purchaseOrders,
      fields: summaryFields,
      where: buildPurchaseOrderCondition(user, query),
      sortOrder: { keys: [purchaseOrders.orderDate, purchaseOrders.ponum], direction: 'desc' },
    },
    query,
  );
}

async function loadPurchaseOrders(
  { database, user }: UserContext,
  ids: string[],
): Promise<PurchaseOrder[]> {
  const rows = await database
    .select({
      ...summaryFields,
      ...selectVersionFields(purchaseOrders, user),
    })
    .from(purchaseOrders)
    .where(and(buildPurchaseOrderCondition(user), isAnyOf(purchaseOrders.id, ids)));
  const lines = groupByParent(
    await database
      .select({
        parentId: purchaseOrderLines.poId,
        itemnum: items.itemnum,
        description: items.description,
        issueUnit: items.issueUnit,
        qty: purchaseOrderLines.qty,
        unitCost: purchaseOrderLines.unitCost,
      })
      .from(purchaseOrderLines)
      .innerJoin(
        items,
        and(
          eq(items.siteId, purchaseOrderLines.siteId),
          eq(items.itemnum, purchaseOrderLines.itemnum),
        ),
      )
      .where(isAnyOf(purchaseOrderLines.poId, ids))
      .orderBy(purchaseOrderLines.lineNum),
  );
  const history = await loadHistory<PurchaseOrder['status']>(
    database,
    purchaseOrderRecordType.name,
    ids,
  );
  return rows.map((row) => ({
    ...row,
    lines: lines.get(row.id) ?? [],
    history: history.get(row.id) ?? [],
  }));
}

export const purchaseOrderRecordType: RecordType<PurchaseOrder> = {
  name: 'purchaseOrder',
  schema: purchaseOrderSchema,
  grant: 'purchaseorders.read',
  loadRecords: loadPurchaseOrders,
};
