import { and, eq, sql } from 'drizzle-orm';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { auditResults, audits } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent, selectRecordVersion, type RecordType } from '../records/recordType.js';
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

async function loadAudits({ database, user }: UserContext, ids: string[]): Promise<Audit[]> {
  const { startedAt, unknownTags, note, lat, lon } = audits;
  const recordVersion = selectRecordVersion(audits, user);
  const rows = await database
    .select({ ...summaryFields, recordVersion, startedAt, unknownTags, note, lat, lon })
    .from(audits)
    .where(and(eq(audits.siteId, user.siteId), isAnyOf(audits.id, ids)));

  const { auditId, assetnum, description, outcome } = auditResults;
  const results = groupByParent(
    await database
      .select({ parentId: auditId, assetnum, description, outcome })
      .from(auditResults)
      .where(isAnyOf(auditId, ids))
      .orderBy(assetnum),
  );
  return rows.map((row) => ({ ...row, results: results.get(row.id) ?? [] }));
}

export const auditRecordType: RecordType<Audit> = {
  name: 'audit',
  schema: auditSchema,
  grant: 'audits.read',
  loadRecords: loadAudits,
};
