import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { code, createCoordinateColumns, instant, createRecordColumns } from '../columns.js';
import { assets } from './assets.js';
import { inspectionStops } from './routes.js';
import { createSiteReference, users } from './security.js';

export const meterType = pgEnum('meter_type', ['continuous', 'gauge', 'characteristic']);

export const meters = pgTable(
  'meters',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    assetnum: code().notNull(),
    meterName: code().notNull(),
    /** The `id` of the record on a device. */
    meterKey: code()
      .notNull()
      .generatedAlwaysAs(sql`assetnum || ':' || meter_name`),
    description: text().notNull(),
    type: meterType().notNull(),
    unit: text(),
    /** The normal range of a gauge. Either limit may be absent. */
    min: doublePrecision(),
    max: doublePrecision(),
    /** The value at which a continuous meter returns to 0. */
    rolloverValue: doublePrecision(),
    /** The values of a characteristic meter. */
    domainValues: text().array(),
  },
  (table) => [
    unique('meters_site_asset_name').on(table.siteId, table.assetnum, table.meterName),
    unique('meters_site_key').on(table.siteId, table.meterKey),
    foreignKey({
      name: 'meters_asset_fk',
      columns: [table.siteId, table.assetnum],
      foreignColumns: [assets.siteId, assets.assetnum],
    }),
    check('meters_range_order', sql`${table.min} <= ${table.max}`),
    check('meters_rollover_positive', sql`${table.rolloverValue} > 0`),
    check(
      'meters_domain_values',
      sql`${table.type} <> 'characteristic' or coalesce(cardinality(${table.domainValues}), 0) > 0`,
    ),
  ],
);

/** A meter's last reading is its row with the latest `readAt` that is not voided. */
export const meterReadings = pgTable(
  'meter_readings',
  {
    localId: uuid().primaryKey().defaultRandom(),
    /** Application order, which breaks ties in `readAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    meterId: uuid()
      .notNull()
      .references(() => meters.id, { onDelete: 'cascade' }),
    /** A decimal number with a point, or one of the meter's `domainValues`. */
    value: text().notNull(),
    readAt: instant().notNull(),
    /** `null` for an import. */
    readBy: code().references(() => users.username),
    isRollover: boolean().notNull().default(false),
    isOutOfRange: boolean().notNull().default(false),
    ...createCoordinateColumns(),
    inspectionId: uuid(),
    seq: integer(),
    voidedAt: instant(),
    voidedBy: code().references(() => users.username),
  },
  (table) => [
    foreignKey({
      name: 'meter_readings_stop_fk',
      columns: [table.inspectionId, table.seq],
      foreignColumns: [inspectionStops.inspectionId, inspectionStops.seq],
    }),
    index('meter_readings_by_time').on(table.meterId, table.readAt, table.sequence),
    index('meter_readings_inspection')
      .on(table.inspectionId)
      .where(sql`${table.inspectionId} is not null`),
  ],
);
