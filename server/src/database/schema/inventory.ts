import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';

import { code, decimal, instant, createRecordColumns } from '../columns.js';
import { createSiteReference, users } from './security.js';
import { workOrders } from './workOrders.js';

export const STOCK_STATUSES = ['inStock', 'low', 'out'] as const;
export const COUNT_STATUSES = ['matches', 'differs', 'flagged', 'reconciled'] as const;

/** An `offset` cancels a late movement that a reconciled count already includes. */
export const movementType = pgEnum('movement_type', [
  'opening',
  'issue',
  'return',
  'transfer',
  'adjustment',
  'offset',
]);

type ColumnsOf<Name extends string> = Record<Name | 'siteId' | 'itemnum', AnyPgColumn>;

export const storerooms = pgTable(
  'storerooms',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    storeroom: code().notNull(),
    description: text().notNull(),
  },
  (table) => [
    unique('storerooms_site_storeroom').on(table.siteId, table.storeroom),
    check('storerooms_code_format', sql`${table.storeroom} ~ '^[^|]+$'`),
  ],
);

export const items = pgTable(
  'items',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    itemnum: code().notNull(),
    description: text().notNull(),
    barcode: code(),
    issueUnit: text().notNull().default('each'),
    unitCost: decimal(),
    /** The item is low on stock when `totalBal` is at or below this. */
    reorderPoint: decimal(),
    /** The sum of the item's balances. A trigger maintains it. */
    totalBal: decimal().notNull().default(0),
    stockStatus: text({ enum: STOCK_STATUSES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when total_bal <= 0 then 'out' when total_bal <= reorder_point then 'low' else 'inStock' end`,
      ),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`lower(itemnum collate "und-x-icu" || ' ' || description || ' ' || coalesce(barcode, ''))`,
      ),
  },
  (table) => [
    unique('items_site_itemnum').on(table.siteId, table.itemnum),
    index('items_by_stock_status').on(table.siteId, table.stockStatus, table.itemnum),
    index('items_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

function buildItemReference(name: string, table: ColumnsOf<never>): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.siteId, table.itemnum],
    foreignColumns: [items.siteId, items.itemnum],
  });
}

/** The foreign key to the item or the balance also checks `siteId`. */
const createBinColumns = () => ({
  siteId: code().notNull(),
  itemnum: code().notNull(),
  storeroom: code().notNull(),
  bin: code().notNull(),
});

/** The stock of one item in one bin, with its latest count. */
export const inventoryBalances = pgTable(
  'inventory_balances',
  {
    ...createRecordColumns(),
    ...createBinColumns(),
    /** The record's `id` in the API. */
    balanceKey: code()
      .notNull()
      .generatedAlwaysAs(sql`storeroom || '|' || bin || '|' || itemnum`),
    /** `bin` with its numbers padded, so that A-2 sorts before A-10. */
    shelfKey: code()
      .notNull()
      .generatedAlwaysAs(
        sql`regexp_replace(regexp_replace(bin, '([0-9]+)', '00000\\1', 'g'), '0*([0-9]{6,})', '\\1', 'g')`,
      ),
    /** The sum of the bin's movements. A new row's value is posted as one; only a movement changes it. */
    currentBal: decimal().notNull().default(0),
    countLocalId: uuid(),
    physicalCount: decimal(),
    countedAt: instant(),
    countedBy: code().references(() => users.username),
    /** `physicalCount` less the sum of the movements dated up to `countedAt`. */
    variance: decimal(),
    isReconciled: boolean().notNull().default(false),
    countStatus: text({ enum: COUNT_STATUSES }).generatedAlwaysAs(
      sql`case when is_reconciled then 'reconciled' when variance = 0 then 'matches' when abs(variance) > 0.1 * abs(physical_count - variance) then 'flagged' when variance <> 0 then 'differs' end`,
    ),
    /** The `countedAt` of the last reconciled count. */
    reconciledCountAt: instant(),
    /** A trigger maintains it. */
    searchText: text().notNull().default(''),
  },
  (table) => [
    unique('inventory_balances_bin').on(table.siteId, table.itemnum, table.storeroom, table.bin),
    unique('inventory_balances_key').on(table.siteId, table.balanceKey),
    buildItemReference('inventory_balances_item_fk', table),
    foreignKey({
      name: 'inventory_balances_storeroom_fk',
      columns: [table.siteId, table.storeroom],
      foreignColumns: [storerooms.siteId, storerooms.storeroom],
    }),
    check('inventory_balances_bin_format', sql`${table.bin} ~ '^[^|]+$'`),
    index('inventory_balances_by_shelf').on(
      table.siteId,
      table.storeroom,
      table.shelfKey,
      table.balanceKey,
    ),
    index('inventory_balances_count_status')
      .on(table.siteId, table.countStatus)
      .where(sql`${table.countStatus} is not null`),
    index('inventory_balances_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

function buildBalanceReference(
  name: string,
  table: ColumnsOf<'storeroom' | 'bin'>,
): ForeignKeyBuilder {
  const { siteId, itemnum, storeroom, bin } = inventoryBalances;
  return foreignKey({
    name,
    columns: [table.siteId, table.itemnum, table.storeroom, table.bin],
    foreignColumns: [siteId, itemnum, storeroom, bin],
  });
}

/** The append-only ledger. Inserting a row adds its `qty` to the balance. */
export const inventoryMovements = pgTable(
  'inventory_movements',
  {
    ...createRecordColumns(),
    ...createBinColumns(),
    /** Application order, which breaks ties in `occurredAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The transaction that wrote the row. One transaction can write several lines. */
    localId: uuid().notNull().defaultRandom(),
    lineIndex: smallint().notNull().default(0),
    /** The record's `id` in the API. */
    movementKey: code()
      .notNull()
      .generatedAlwaysAs(sql`local_id::text || ':' || line_index::text`),
    type: movementType().notNull(),
    /** Negative when stock leaves the bin. */
    qty: decimal().notNull(),
    occurredAt: instant()
      .notNull()
      .default(sql`now()`),
    /** `null` for an import. */
    enteredBy: code().references(() => users.username),
    woId: uuid().references(() => workOrders.id),
    /** The issue that a return refers to. */
    issueLocalId: uuid(),
  },
  (table) => [
    unique('inventory_movements_key').on(table.siteId, table.movementKey),
    buildBalanceReference('inventory_movements_balance_fk', table),
    check(
      'inventory_movements_type_rules',
      sql`case ${table.type}
        when 'issue' then ${table.qty} < 0 and ${table.woId} is not null
        when 'return' then ${table.qty} > 0 and ${table.woId} is not null and ${table.issueLocalId} is not null
        else ${table.woId} is null end`,
    ),
    index('inventory_movements_by_item').on(
      table.siteId,
      table.itemnum,
      table.occurredAt,
      table.movementKey,
    ),
    index('inventory_movements_by_time').on(table.siteId, table.occurredAt, table.movementKey),
    index('inventory_movements_work_order')
      .on(table.woId)
      .where(sql`${table.woId} is not null`),
    index('inventory_movements_issue')
      .on(table.issueLocalId)
      .where(sql`${table.issueLocalId} is not null`),
  ],
);

/** Every physical count, including those that a newer one has superseded. */
export const inventoryCounts = pgTable(
  'inventory_counts',
  {
    localId: uuid().primaryKey(),
    ...createBinColumns(),
    qty: decimal().notNull(),
    countedAt: instant().notNull(),
    countedBy: code()
      .notNull()
      .references(() => users.username),
  },
  (table) => [
    buildBalanceReference('inventory_counts_balance_fk', table),
    check('inventory_counts_qty_range', sql`${table.qty} >= 0`),
  ],
);

export const plannedMaterials = pgTable(
  'planned_materials',
  {
    woId: uuid()
      .notNull()
      .references(() => workOrders.id, { onDelete: 'cascade' }),
    siteId: createSiteReference(),
    itemnum: code().notNull(),
    qty: decimal().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.woId, table.itemnum] }),
    buildItemReference('planned_materials_item_fk', table),
    check('planned_materials_qty_range', sql`${table.qty} > 0`),
    index('planned_materials_item').on(table.siteId, table.itemnum),
  ],
);
