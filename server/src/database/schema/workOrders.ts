import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import type { Grant } from '../../modules/auth/grants.js';
import {
  createChangeColumns,
  code,
  createCoordinateColumns,
  decimal,
  instant,
  createRecordColumns,
} from '../columns.js';
import { assets, locations } from './assets.js';
import { createSiteReference, users } from './security.js';

export const workOrderStatus = pgEnum('work_order_status', [
  'WAPPR',
  'APPR',
  'WMATL',
  'INPRG',
  'COMP',
  'CLOSE',
  'CAN',
]);
export const workType = pgEnum('work_type', ['CM', 'PM', 'EM', 'PDM', 'INSP']);
export const safetyItemType = pgEnum('safety_item_type', ['hazard', 'precaution', 'lockout']);
export const failureCodeType = pgEnum('failure_code_type', ['problem', 'cause', 'remedy']);

/** Returns `dueDate` with `null` as the latest date, because a row comparison cannot order nulls. */
export function buildDueDateKey(dueDate: AnyPgColumn): SQL {
  return sql`coalesce(${dueDate}, 'infinity'::date)`;
}

/** Returns the number in a `wonum` such as WO-1042, or `null` for any other format. */
export function buildSerialNumber(wonum: AnyPgColumn): SQL {
  return sql`(substring(upper(${wonum}) from '^WO-([0-9]+)$')::numeric)`;
}

export const workOrders = pgTable(
  'work_orders',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    /** Set by a trigger. It comes early, because a scan decodes each row up to this column. */
    searchText: text().notNull().default(''),
    wonum: code().notNull(),
    description: text().notNull(),
    longDescription: text(),
    status: workOrderStatus().notNull().default('WAPPR'),
    priority: smallint().notNull().default(3),
    workType: workType().notNull().default('CM'),
    assetnum: code(),
    location: code(),
    parentWoId: uuid().references((): AnyPgColumn => workOrders.id),
    assignedTo: code(),
    /** The username of the creator; `null` for an import. */
    reportedBy: code(),
    reportedAt: instant()
      .notNull()
      .default(sql`now()`),
    dueDate: date(),
    /** Site-local `HH:mm`. */
    dueTime: text(),
    scheduledDate: date(),
    estimatedHours: decimal(),
    startedAt: instant(),
    finishedAt: instant(),
    ...createCoordinateColumns(),
    ...createChangeColumns(),
    // Triggers copy these two, so that `searchText` includes them.
    assetDescription: text(),
    locationDescription: text(),
  },
  (table) => {
    const dueDateKey = buildDueDateKey(table.dueDate);
    const priorityOrder = [table.priority, dueDateKey, table.wonum];
    const dueOrder = [dueDateKey, table.priority, table.wonum];
    const isCurrent = sql`${table.status} not in ('CLOSE', 'CAN')`;
    return [
      unique('work_orders_site_wonum').on(table.siteId, table.wonum),
      foreignKey({
        name: 'work_orders_asset_fk',
        columns: [table.siteId, table.assetnum],
        foreignColumns: [assets.siteId, assets.assetnum],
      }),
      foreignKey({
        name: 'work_orders_location_fk',
        columns: [table.siteId, table.location],
        foreignColumns: [locations.siteId, locations.location],
      }),
      foreignKey({
        name: 'work_orders_assignee_fk',
        columns: [table.siteId, table.assignedTo],
        foreignColumns: [users.siteId, users.username],
      }),
      check('work_orders_priority_range', sql`${table.priority} between 1 and 5`),
      check(
        'work_orders_due_time_format',
        sql`${table.dueTime} ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'`,
      ),
      index('work_orders_by_priority').on(table.siteId, ...priorityOrder),
      index('work_orders_by_due').on(table.siteId, ...dueOrder),
      // In these two orders, years of history would precede the first open work order.
      index('work_orders_current_by_priority')
        .on(table.siteId, ...priorityOrder)
        .where(isCurrent),
      index('work_orders_current_by_due')
        .on(table.siteId, ...dueOrder)
        .where(isCurrent),
      index('work_orders_by_newest').on(table.siteId, table.reportedAt, table.wonum),
      index('work_orders_assignee').on(table.siteId, table.assignedTo, table.status),
      index('work_orders_reporter')
        .on(table.siteId, table.reportedBy, table.status)
        .where(sql`${table.reportedBy} is not null`),
      index('work_orders_serial_number').on(table.siteId, buildSerialNumber(table.wonum)),
      // Counts any combination of the list's broad filters without reading the table.
      index('work_orders_status').on(
        table.siteId,
        table.status,
        table.priority,
        table.workType,
        table.dueDate,
      ),
      index('work_orders_asset').on(table.siteId, table.assetnum),
      index('work_orders_location').on(table.siteId, table.location),
      index('work_orders_parent')
        .on(table.parentWoId)
        .where(sql`${table.parentWoId} is not null`),
      index('work_orders_search').using('gin', table.searchText.op('gin_trgm_ops')),
    ];
  },
);

const createWorkOrderReference = () =>
  uuid()
    .notNull()
    .references(() => workOrders.id, { onDelete: 'cascade' });

export const workOrderTasks = pgTable(
  'work_order_tasks',
  {
    woId: createWorkOrderReference(),
    taskId: integer().notNull(),
    description: text().notNull(),
    /** `COMP` once the task is done. */
    status: workOrderStatus().notNull().default('APPR'),
  },
  (table) => [primaryKey({ columns: [table.woId, table.taskId] })],
);

export const safetyItems = pgTable(
  'safety_items',
  {
    woId: createWorkOrderReference(),
    position: integer().notNull(),
    type: safetyItemType().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.woId, table.position] })],
);

export const laborEntries = pgTable(
  'labor_entries',
  {
    localId: uuid().primaryKey(),
    /** Application order, which breaks ties in `startAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    woId: createWorkOrderReference(),
    laborCode: code()
      .notNull()
      .references(() => users.username),
    hours: decimal().notNull(),
    startAt: instant().notNull(),
  },
  (table) => [
    check('labor_entries_hours_range', sql`${table.hours} > 0 and ${table.hours} <= 24`),
    index('labor_entries_work_order').on(table.woId),
    index('labor_entries_by_time').on(table.startAt, table.laborCode),
  ],
);

export const failureCodes = pgTable(
  'failure_codes',
  { type: failureCodeType().notNull(), code: code().notNull(), description: text().notNull() },
  (table) => [primaryKey({ columns: [table.type, table.code] })],
);

export const failureReports = pgTable('failure_reports', {
  woId: createWorkOrderReference().primaryKey(),
  problemCode: code(),
  causeCode: code(),
  remedyCode: code(),
});

export const workflowTransitions = pgTable(
  'workflow_transitions',
  {
    fromStatus: workOrderStatus().notNull(),
    toStatus: workOrderStatus().notNull(),
    grant: code().$type<Grant>().notNull(),
    /** The order in which the transitions of `fromStatus` are offered. */
    position: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.fromStatus, table.toStatus] })],
);
