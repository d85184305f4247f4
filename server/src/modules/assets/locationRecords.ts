import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { buildSearchCondition } from '../../database/queries.js';
import { assets, buildLocationSearchText, locations } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { selectAttachments } from '../attachments/selectAttachments.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectHistory } from '../records/history.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import {
  locationSchema,
  type AuditOutcome,
  type Location,
  type LocationQuery,
  type LocationSummary,
} from './schemas.js';
import { selectLocationDescription, selectSummaryFields } from './sharedFields.js';

const SORT_ORDERS: Record<NonNullable<LocationQuery['sort']>, SortOrder> = {
  location: { keys: [locations.location], direction: 'asc' },
  auditDue: { keys: [locations.auditDueDate, locations.location], direction: 'asc' },
};

const child = alias(locations, 'child');

const fromChildren = sql`from ${locations} ${child}
  where ${and(eq(child.siteId, locations.siteId), eq(child.parentLocation, locations.location))}`;

const fromAssets = sql`from ${assets}
  where ${and(eq(assets.siteId, locations.siteId), eq(assets.location, locations.location))}`;

const summaryFields = {
  id: locations.location,
  location: locations.location,
  ...selectSummaryFields(locations),
  parentLocation: locations.parentLocation,
  parentDescription: selectLocationDescription(locations, locations.parentLocation),
  childCount: sql<number>`(select count(*)::int ${fromChildren})`,
  assetCount: sql<number>`(select count(*)::int ${fromAssets})`,
  lastAuditedAt: locations.lastAuditedAt,
  auditDueDate: locations.auditDueDate,
};

export function buildLocationCondition(user: SessionUser, query: LocationQuery): SQL | undefined {
  return and(
    eq(locations.siteId, user.siteId),
    query.status && inArray(locations.status, query.status),
    query.parentLocation ? eq(locations.parentLocation, query.parentLocation) : undefined,
    query.root ? isNull(locations.parentLocation) : undefined,
    query.hasAssets ? sql`exists (select ${fromAssets})` : undefined,
    query.auditDueBy ? lte(locations.auditDueDate, query.auditDueBy) : undefined,
    buildSearchCondition(buildLocationSearchText(locations), query.search),
  );
}

export function listLocations(
  { database, user }: UserContext,
  query: LocationQuery,
): Promise<Page<LocationSummary>> {
  const where = buildLocationCondition(user, query);
  const sortOrder = SORT_ORDERS[query.sort ?? 'location'];
  return fetchPage(database, { table: locations, fields: summaryFields, where, sortOrder }, query);
}

export const locationRecordType: TableRecordType<Location> = {
  name: 'location',
  schema: locationSchema,
  grant: 'assets.read',
  ...defineRecordLoader({
    table: locations,
    fields: {
      ...summaryFields,
      ...selectVersionFields(locations),
      history: selectHistory<AuditOutcome>('location', locations.id),
      attachments: selectAttachments('location'),
    },
  }),
};
