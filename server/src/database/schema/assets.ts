import { foreignKey, index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { code, coordinateColumns, recordColumns, rowstamp } from '../columns.js';
import { siteReference } from './security.js';

const OPERATING_STATUSES = ['OPERATING', 'NOT READY', 'DECOMMISSIONED'] as const;

const sharedColumns = () => ({
  ...recordColumns(),
  siteId: siteReference(),
  description: text().notNull(),
  barcode: code(),
  status: text({ enum: OPERATING_STATUSES }).notNull().default('OPERATING'),
  ...coordinateColumns(),
  rowstamp: rowstamp(),
});

export const locations = pgTable(
  'locations',
  { ...sharedColumns(), location: code().notNull(), parentLocation: code() },
  (table) => [
    unique('locations_site_location').on(table.siteId, table.location),
    foreignKey({
      name: 'locations_parent_fk',
      columns: [table.siteId, table.parentLocation],
      foreignColumns: [table.siteId, table.location],
    }),
    index('locations_parent').on(table.siteId, table.parentLocation),
  ],
);

export const assets = pgTable(
  'assets',
  { ...sharedColumns(), assetnum: code().notNull(), location: code(), parentAssetnum: code() },
  (table) => [
    unique('assets_site_assetnum').on(table.siteId, table.assetnum),
    foreignKey({
      name: 'assets_location_fk',
      columns: [table.siteId, table.location],
      foreignColumns: [locations.siteId, locations.location],
    }),
    foreignKey({
      name: 'assets_parent_fk',
      columns: [table.siteId, table.parentAssetnum],
      foreignColumns: [table.siteId, table.assetnum],
    }),
    index('assets_location').on(table.siteId, table.location),
    index('assets_parent').on(table.siteId, table.parentAssetnum),
  ],
);
