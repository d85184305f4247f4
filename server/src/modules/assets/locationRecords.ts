import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { assets, buildLocationSearchText, locations } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { loadAttachments } from '../attachments/loadAttachments.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadHistory } from '../records/history.js';
import type { RecordType } from '../records/recordType.js';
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

async function loadLocations(context: UserContext, codes: string[]): Promise<Location[]> {
  const { database, user } = context;
  const rows = await database
    .select({ ...summaryFields, ...selectVersionFields(locations, user), rowId: locations.id })
    .from(locations)
    .where(and(eq(locations.siteId, user.siteId), isAnyOf(locations.location, codes)));
  const rowIds = rows.map(({ rowId }) => rowId);
  const history = await loadHistory<AuditOutcome>(database, locationRecordType.name, rowIds);
  const attachments = await loadAttachments(context, 'location', codes);

  return rows.map(({ rowId, ...row }) => ({
    ...row,
    history: history.get(rowId) ?? [],
    attachments: attachments.get(row.location) ?? [],
  }));
}

export const locationRecordType: RecordType<Location> = {
  name: 'location',
  schema: locationSchema,
  grant: 'assets.read',
  loadRecords: loadLocations,
};
