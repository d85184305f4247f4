import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { code, createCoordinateColumns, instant } from '../columns.js';
import { assets, locations } from './assets.js';
import { createSiteReference, users } from './security.js';
import { workOrders } from './workOrders.js';

export const attachmentCategory = pgEnum('attachment_category', ['photo', 'signature', 'document']);

/** The content is in the media directory, under `contentHash`. */
export const attachments = pgTable(
  'attachments',
  {
    remoteId: uuid().primaryKey().defaultRandom(),
    localId: uuid().notNull().unique(),
    siteId: createSiteReference(),
    woId: uuid().references(() => workOrders.id),
    assetnum: code(),
    location: code(),
    category: attachmentCategory().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    byteCount: integer().notNull(),
    contentHash: code().notNull(),
    signerName: text(),
    ...createCoordinateColumns(),
    /** `null` for a document that no user uploaded. */
    createdBy: code().references(() => users.username),
    createdAt: instant().notNull(),
  },
  (table) => [
    check(
      'attachments_one_owner',
      sql`num_nonnulls(${table.woId}, ${table.assetnum}, ${table.location}) = 1`,
    ),
    foreignKey({
      name: 'attachments_asset_fk',
      columns: [table.siteId, table.assetnum],
      foreignColumns: [assets.siteId, assets.assetnum],
    }),
    foreignKey({
      name: 'attachments_location_fk',
      columns: [table.siteId, table.location],
      foreignColumns: [locations.siteId, locations.location],
    }),
    index('attachments_work_order').on(table.woId),
    index('attachments_asset').on(table.siteId, table.assetnum),
    index('attachments_location').on(table.siteId, table.location),
  ],
);
