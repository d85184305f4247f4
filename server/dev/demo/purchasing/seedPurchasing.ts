import { eq } from 'drizzle-orm';
import { invariant, pick, round, sumBy } from 'es-toolkit';

import type { Database } from '../../../src/database/client.js';
import { insertRows } from '../../../src/database/queries.js';
import {
  purchaseOrderLines,
  purchaseOrders,
  requisitionLines,
  requisitions,
} from '../../../src/database/schema/purchasing.js';
import { securityGroups } from '../../../src/database/schema/security.js';
import { recordHistory } from '../../../src/database/schema/sync.js';
import { getDemoDate, getDemoInstant, MAIN_SITE, type DemoContext } from '../demoContext.js';
import { DEMO_ITEMS } from '../inventory/catalog.js';
import { getDemoUserId } from '../people/seedPeople.js';
import { createDemoId } from '../random.js';
import {
  DEMO_PURCHASE_ORDERS,
  DEMO_REQUISITIONS,
  type DemoDocument,
  type DemoPurchaseOrder,
  type DemoRequisition,
} from './documents.js';

const APPROVER = 'sam';
const APPROVAL_LIMIT = 10_000;
const LEAD_TIME_DAY_COUNT = 9;
const FIRST_ORDER_NUMBER = 2001;
const { siteId } = MAIN_SITE;

type Line = Omit<typeof requisitionLines.$inferInsert, 'prId'> & { unitCost: number };
type HistoryRow = typeof recordHistory.$inferInsert;

function buildLines({ quantities, day }: DemoDocument): Line[] {
  return Object.entries(quantities).map(([itemnum, qty], index) => {
    const item = DEMO_ITEMS.find((candidate) => candidate.itemnum === itemnum);
    invariant(item, `DEMO_ITEMS has no itemnum "${itemnum}"`);
    return {
      ...pick(item, ['itemnum', 'description', 'issueUnit', 'unitCost']),
      siteId,
      lineNum: index + 1,
      qty,
      requiredDate: getDemoDate(day + LEAD_TIME_DAY_COUNT),
    };
  });
}

function buildDecisions(
  recordType: string,
  recordId: string,
  { status, day, rejectionReason }: DemoRequisition | DemoPurchaseOrder,
): HistoryRow[] {
  if (status === 'draft' || status === 'WAPPR') return [];
  return [
    {
      recordType,
      recordId,
      localId: createDemoId(`decision/${recordId}`),
      kind: `${recordType}.changeStatus`,
      at: getDemoInstant(day + 1, 8.25),
      userId: getDemoUserId(APPROVER),
      status: status === 'CAN' ? 'CAN' : 'APPR',
      memo: rejectionReason,
    },
  ];
}

async function insertRequisition(database: Database, requisition: DemoRequisition): Promise<void> {
  const { description, status, requestedBy, rejectionReason, wonum, day } = requisition;
  const prId = createDemoId(`requisition/${description}`);
  const requestedAt = getDemoInstant(day, 10.5);
  const lines = buildLines(requisition).map((line) => ({ ...line, prId }));
  const decisions = buildDecisions('requisition', prId, requisition);
  await database.insert(requisitions).values({
    id: prId,
    siteId,
    description,
    status,
    rejectionReason,
    woId: wonum && createDemoId(`workOrder/${wonum}`),
    total: round(
      sumBy(lines, ({ qty, unitCost }) => qty * unitCost),
      2,
    ),
    requestedBy,
    requestedAt,
    changedBy: decisions[0] ? APPROVER : requestedBy,
    changedAt: decisions[0]?.at ?? requestedAt,
  });
  await insertRows(database, requisitionLines, lines);
  const creation: HistoryRow = {
    recordType: 'requisition',
    recordId: prId,
    localId: createDemoId(`creation/${prId}`),
    kind: 'requisition.create',
    at: requestedAt,
    userId: getDemoUserId(requestedBy),
    status: status === 'draft' ? 'draft' : 'WAPPR',
  };
  await insertRows(database, recordHistory, [creation, ...decisions]);
}

async function insertPurchaseOrder(
  database: Database,
  ponum: string,
  order: DemoPurchaseOrder,
): Promise<void> {
  const poId = createDemoId(`purchaseOrder/${ponum}`);
  await database.insert(purchaseOrders).values({
    ...pick(order, ['description', 'vendor', 'status', 'rejectionReason']),
    id: poId,
    siteId,
    ponum,
    orderDate: getDemoDate(order.day),
    requiredDate: getDemoDate(order.day + LEAD_TIME_DAY_COUNT),
  });
  const lines = buildLines(order).map((line) => ({ ...line, poId }));
  await insertRows(database, purchaseOrderLines, lines);
  await insertRows(database, recordHistory, buildDecisions('purchaseOrder', poId, order));
}

export async function seedPurchasing({ database }: DemoContext): Promise<void> {
  await database
    .update(securityGroups)
    .set({ approvalLimit: APPROVAL_LIMIT })
    .where(eq(securityGroups.groupId, 'supervisor'));
  for (const requisition of DEMO_REQUISITIONS) await insertRequisition(database, requisition);
  for (const [index, order] of DEMO_PURCHASE_ORDERS.entries()) {
    await insertPurchaseOrder(database, `PO-${FIRST_ORDER_NUMBER + index}`, order);
  }
}
