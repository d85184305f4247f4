import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import { createChangeColumns, code, decimal, instant, createRecordColumns } from '../columns.js';
import { items } from './inventory.js';
import { createSiteReference, users } from './security.js';
import { workOrders } from './workOrders.js';

export const requisitionStatus = pgEnum('requisition_status', ['draft', 'WAPPR', 'APPR', 'CAN']);
export const purchaseOrderStatus = pgEnum('purchase_order_status', [
  'WAPPR',
  'APPR',
  'CLOSE',
  'CAN',
]);

const createDocumentColumns = () => ({
  ...createRecordColumns(),
  siteId: createSiteReference(),
  description: text().notNull().default(''),
  /** The sum of the line costs, each rounded to two decimals. */
  total: decimal().notNull().default(0),
  /** Distinguishes a rejected document from a cancelled one. Both have the status `CAN`. */
  rejectionReason: text(),
  ...createChangeColumns(),
});

const createLineColumns = () => ({
  lineNum: integer().notNull(),
  siteId: createSiteReference(),
  itemnum: code().notNull(),
  qty: decimal().notNull(),
});

function buildLineConstraints(
  tableName: string,
  parentId: ExtraConfigColumn,
  line: Record<keyof ReturnType<typeof createLineColumns>, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [parentId, line.lineNum] }),
    foreignKey({
      name: `${tableName}_item_fk`,
      columns: [line.siteId, line.itemnum],
      foreignColumns: [items.siteId, items.itemnum],
    }),
    check(`${tableName}_qty_range`, sql`${line.qty} > 0`),
    index(`${tableName}_item`).on(line.siteId, line.itemnum),
  ];
}

export const requisitions = pgTable(
  'requisitions',
  {
    ...createDocumentColumns(),
    serialNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    prnum: code()
      .notNull()
      .generatedAlwaysAs(sql`'PR-' || serial_number::text`),
    status: requisitionStatus().notNull(),
    woId: uuid().references(() => workOrders.id),
    requestedBy: code()
      .notNull()
      .references(() => users.username),
    requestedAt: instant().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`lower('PR-' || serial_number::text || ' ' || description collate "und-x-icu")`,
      ),
  },
  (table) => [
    index('requisitions_by_newest').on(table.siteId, table.requestedAt, table.id),
    index('requisitions_by_status').on(table.siteId, table.status, table.requestedAt, table.id),
    index('requisitions_requester').on(table.requestedBy),
    index('requisitions_work_order').on(table.woId),
    index('requisitions_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** A line keeps the description, unit and cost that its item had when the line was saved. */
export const requisitionLines = pgTable(
  'requisition_lines',
  {
    prId: uuid()
      .notNull()
      .references(() => requisitions.id, { onDelete: 'cascade' }),
    ...createLineColumns(),
    description: text().notNull(),
    issueUnit: text().notNull(),
    unitCost: decimal(),
    requiredDate: date().notNull(),
  },
  (table) => buildLineConstraints('requisition_lines', table.prId, table),
);

/** A trigger on `purchase_order_lines` maintains `total`. */
export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    ...createDocumentColumns(),
    ponum: code().notNull(),
    vendor: text().notNull(),
    status: purchaseOrderStatus().notNull().default('WAPPR'),
    orderDate: date().notNull().defaultNow(),
    requiredDate: date(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`lower(ponum collate "und-x-icu" || ' ' || description || ' ' || vendor)`,
      ),
  },
  (table) => [
    unique('purchase_orders_site_ponum').on(table.siteId, table.ponum),
    index('purchase_orders_by_newest').on(table.siteId, table.orderDate, table.ponum),
    index('purchase_orders_by_status').on(table.siteId, table.status, table.orderDate, table.ponum),
    index('purchase_orders_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const purchaseOrderLines = pgTable(
  'purchase_order_lines',
  {
    poId: uuid()
      .notNull()
      .references(() => purchaseOrders.id, { onDelete: 'cascade' }),
    ...createLineColumns(),
    unitCost: decimal().notNull(),
  },
  (table) => [
    ...buildLineConstraints('purchase_order_lines', table.poId, table),
    check('purchase_order_lines_unit_cost_range', sql`${table.unitCost} >= 0`),
  ],
);
