import { and, eq, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { selectChildRows } from '../../database/jsonRows.js';
import { buildSearchCondition } from '../../database/queries.js';
import { purchaseOrderLines, purchaseOrders } from '../../database/schema/purchasing.js';
import { fetchPage, type Page } from '../../http/paging.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectItemLabel } from '../inventory/labelFields.js';
import { selectHistory } from '../records/history.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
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

const lines = selectChildRows({
  fields: {
    ...selectItemLabel(purchaseOrderLines),
    qty: purchaseOrderLines.qty,
    unitCost: purchaseOrderLines.unitCost,
  },
  from: purchaseOrderLines,
  where: eq(purchaseOrderLines.poId, purchaseOrders.id),
  orderBy: [purchaseOrderLines.lineNum],
});

export const purchaseOrderRecordType: TableRecordType<PurchaseOrder> = {
  name: 'purchaseOrder',
  schema: purchaseOrderSchema,
  grant: 'purchaseorders.read',
  ...defineRecordLoader({
    table: purchaseOrders,
    fields: {
      ...summaryFields,
      ...selectVersionFields(purchaseOrders),
      lines,
      history: selectHistory<PurchaseOrder['status']>('purchaseOrder', purchaseOrders.id),
    },
  }),
};
