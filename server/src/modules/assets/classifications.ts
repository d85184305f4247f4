import { and, eq } from 'drizzle-orm';

import { buildSearchCondition } from '../../database/queries.js';
import { buildClassificationSearchText, classifications } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import type { SearchQuery } from '../../http/querySchemas.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import { selectRecordVersion, type TableRecordType } from '../records/recordType.js';
import { classificationSchema, type Classification } from './schemas.js';

const sortOrder: SortOrder = { keys: [classifications.classification], direction: 'asc' };

const classificationFields = {
  id: classifications.classification,
  description: classifications.description,
  attributes: classifications.attributes,
};

export function listClassifications(
  { database, user }: UserContext,
  query: SearchQuery,
): Promise<Page<Classification>> {
  const where = and(
    eq(classifications.siteId, user.siteId),
    buildSearchCondition(buildClassificationSearchText(classifications), query.search),
  );
  const fields = {
    ...classificationFields,
    recordVersion: selectRecordVersion(classifications, user),
  };
  return fetchPage(database, { table: classifications, fields, where, sortOrder }, query);
}

export const classificationRecordType: TableRecordType<Classification> = {
  name: 'classification',
  schema: classificationSchema,
  grant: 'assets.read',
  ...defineRecordLoader({ table: classifications, fields: classificationFields }),
};
