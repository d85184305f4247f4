import { and, eq, sql } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { buildSearchCondition } from '../../database/queries.js';
import { auditResults, audits } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { auditSchema, type Audit, type AuditQuery, type AuditSummary } from './schemas.js';

const sortOrder: SortOrder = { keys: [audits.finishedAt, audits.id], direction: 'desc' };

const searchText = sql`
  lower(concat_ws(' ', ${audits.location} collate "und-x-icu", ${audits.locationDescription}))`;

const summaryFields = {
  id: audits.id,
  location: audits.location,
  locationDescription: audits.locationDescription,
  auditorName: selectDisplayName(audits.auditedBy),
  finishedAt: audits.finishedAt,
  foundCount: audits.foundCount,
  movedCount: audits.movedCount,
  missingCount: audits.missingCount,
};

export function listAudits(
  { database, user }: UserContext,
  query: AuditQuery,
): Promise<Page<AuditSummary>> {
  const where = and(
    eq(audits.siteId, user.siteId),
    query.location ? eq(audits.location, query.location) : undefined,
    buildSearchCondition(searchText, query.search),
  );
  return fetchPage(database, { table: audits, fields: summaryFields, where, sortOrder }, query);
}

const results = selectChildRows({
  fields: {
    assetnum: auditResults.assetnum,
    description: auditResults.description,
    outcome: auditResults.outcome,
  },
  from: auditResults,
  where: eq(auditResults.auditId, audits.id),
  orderBy: [auditResults.assetnum],
});

export const auditRecordType: TableRecordType<Audit> = {
  name: 'audit',
  schema: auditSchema,
  grant: 'audits.read',
  ...defineRecordLoader({
    table: audits,
    fields: {
      ...summaryFields,
      startedAt: audits.startedAt,
      unknownTags: audits.unknownTags,
      note: audits.note,
      lat: audits.lat,
      lon: audits.lon,
      results,
    },
  }),
};
