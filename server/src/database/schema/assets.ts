import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import {
  createChangeColumns,
  code,
  createCoordinateColumns,
  instant,
  createRecordColumns,
} from '../columns.js';
import { createSiteReference, users } from './security.js';

export const OPERATING_STATUSES = ['OPERATING', 'NOT READY', 'DECOMMISSIONED'] as const;
export const ATTRIBUTE_TYPES = ['text', 'number', 'list'] as const;

/** Sorts a location that was never audited before every other one. */
const NEVER_AUDITED_DUE_DATE = '1970-01-01';

export interface AttributeDefinition {
  name: string;
  type: (typeof ATTRIBUTE_TYPES)[number];
  unit: string | null;
  /** The allowed values of a `list` attribute. */
  domainValues: string[];
}

type Columns<Key extends string> = Record<Key, AnyPgColumn>;

/** The ICU collation lowercases as JavaScript does. `concat_ws` cannot be indexed. */
function joinLowercase(...columns: AnyPgColumn[]): SQL {
  const texts = columns.map((column) => sql`coalesce(${column} collate "und-x-icu", '')`);
  return sql`lower(${sql.join(texts, sql` || ' ' || `)})`;
}

export function buildAssetSearchText(
  table: Columns<'assetnum' | 'description' | 'barcode' | 'serialNumber' | 'location'>,
): SQL {
  const { assetnum, description, barcode, serialNumber, location } = table;
  return joinLowercase(assetnum, description, barcode, serialNumber, location);
}

export function buildLocationSearchText(
  table: Columns<'location' | 'description' | 'barcode'>,
): SQL {
  return joinLowercase(table.location, table.description, table.barcode);
}

export function buildClassificationSearchText(
  table: Columns<'classification' | 'description'>,
): SQL {
  return joinLowercase(table.classification, table.description);
}

const createSharedColumns = () => ({
  ...createRecordColumns(),
  siteId: createSiteReference(),
  description: text().notNull(),
  barcode: code(),
  status: text({ enum: OPERATING_STATUSES }).notNull().default('OPERATING'),
  ...createCoordinateColumns(),
  ...createChangeColumns(),
});

export const classifications = pgTable(
  'classifications',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    classification: code().notNull(),
    description: text().notNull(),
    attributes: jsonb().$type<AttributeDefinition[]>().notNull().default([]),
  },
  (table) => [unique('classifications_site_classification').on(table.siteId, table.classification)],
);

export const locations = pgTable(
  'locations',
  {
    ...createSharedColumns(),
    location: code().notNull(),
    parentLocation: code(),
    lastAuditedAt: instant(),
    auditDueDate: date().notNull().default(NEVER_AUDITED_DUE_DATE),
  },
  (table) => [
    unique('locations_site_location').on(table.siteId, table.location),
    foreignKey({
      name: 'locations_parent_fk',
      columns: [table.siteId, table.parentLocation],
      foreignColumns: [table.siteId, table.location],
    }),
    index('locations_parent').on(table.siteId, table.parentLocation, table.location),
    index('locations_by_audit_due').on(table.siteId, table.auditDueDate, table.location),
    index('locations_search').using('gin', sql`${buildLocationSearchText(table)} gin_trgm_ops`),
  ],
);

export const assets = pgTable(
  'assets',
  {
    ...createSharedColumns(),
    assetnum: code().notNull(),
    location: code(),
    parentAssetnum: code(),
    manufacturer: text(),
    model: text(),
    serialNumber: text(),
    classification: code(),
    attributes: jsonb().$type<{ name: string; value: string }[]>().notNull().default([]),
    /** Set by the first audit that misses the asset, and cleared when it is found or moved. */
    missingSince: instant(),
  },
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
    foreignKey({
      name: 'assets_classification_fk',
      columns: [table.siteId, table.classification],
      foreignColumns: [classifications.siteId, classifications.classification],
    }),
    index('assets_location').on(table.siteId, table.location, table.assetnum),
    index('assets_parent').on(table.siteId, table.parentAssetnum, table.assetnum),
    index('assets_status').on(table.siteId, table.status, table.assetnum),
    index('assets_missing')
      .on(table.siteId, table.assetnum)
      .where(sql`${table.missingSince} is not null`),
    index('assets_search').using('gin', sql`${buildAssetSearchText(table)} gin_trgm_ops`),
  ],
);

/** `record_history` has the user and time of each `localId`. Descriptions are as of the move. */
export const assetMoves = pgTable(
  'asset_moves',
  {
    assetId: uuid()
      .notNull()
      .references(() => assets.id, { onDelete: 'cascade' }),
    localId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    fromLocation: code(),
    fromDescription: text(),
    toLocation: code().notNull(),
    toDescription: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.assetId, table.localId] })],
);

/** A finished audit never changes. Its descriptions are as of `finishedAt`. */
export const audits = pgTable(
  'audits',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    location: code().notNull(),
    locationDescription: text().notNull(),
    auditedBy: code()
      .notNull()
      .references(() => users.username),
    startedAt: instant().notNull(),
    finishedAt: instant().notNull(),
    foundCount: integer().notNull(),
    movedCount: integer().notNull(),
    missingCount: integer().notNull(),
    unknownTags: jsonb().$type<string[]>().notNull().default([]),
    note: text(),
    ...createCoordinateColumns(),
  },
  (table) => [
    foreignKey({
      name: 'audits_location_fk',
      columns: [table.siteId, table.location],
      foreignColumns: [locations.siteId, locations.location],
    }),
    index('audits_by_newest').on(table.siteId, table.finishedAt, table.id),
    index('audits_location').on(table.siteId, table.location, table.finishedAt),
  ],
);

export const auditOutcome = pgEnum('audit_outcome', ['found', 'moved', 'missing']);

export const auditResults = pgTable(
  'audit_results',
  {
    auditId: uuid()
      .notNull()
      .references(() => audits.id, { onDelete: 'cascade' }),
    assetnum: code().notNull(),
    description: text().notNull(),
    outcome: auditOutcome().notNull(),
  },
  (table) => [primaryKey({ columns: [table.auditId, table.assetnum] })],
);
