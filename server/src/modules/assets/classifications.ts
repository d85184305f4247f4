import { and, eq } from 'drizzle-orm';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { buildClassificationSearchText, classifications } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import type { SearchQuery } from '../../http/querySchemas.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordType } from '../records/recordType.js';
import { classificationSchema, type Classification } from './schemas.js';

const sortOrder: SortOrder = { keys: [classifications.classification], direction: 'asc' };

const selectFields = (user: SessionUser) => ({
  id: classifications.classification,
  recordVersion: selectRecordVersion(classifications, user),
  description: classifications.description,
  attributes: classifications.attributes,
});

export function listClassifications(
  { database, user }: UserContext,
  query: SearchQuery,
): Promise<Page<Classification>> {
  const where = and(
    eq(classifications.siteId, user.siteId),
    buildSearchCondition(buildClassificationSearchText(classifications), query.search),
  );
  const fields = selectFields(user);
  return fetchPage(database, { table: classifications, fields, where, sortOrder }, query);
}

export const classificationRecordType: RecordType<Classification> = {
  name: 'classification',
  schema: classificationSchema,
  grant: 'assets.read',
  loadRecords: ({ database, user }, ids) =>
    database
      .select(selectFields(user))
      .from(classifications)
      .where(
        and(eq(classifications.siteId, user.siteId), isAnyOf(classifications.classification, ids)),
      ),
};
