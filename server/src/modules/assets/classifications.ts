import { and, eq } from 'drizzle-orm';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import {
  buildClassificationSearchText,
  classifications,
  type AttributeDefinition,
} from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordType } from '../records/recordType.js';
import { BusinessRuleError } from '../sync/errors.js';
import {
  classificationSchema,
  type Attribute,
  type Classification,
  type SearchQuery,
} from './schemas.js';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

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

function findViolation(
  { name, value }: Attribute,
  definition: AttributeDefinition | undefined,
): string | null {
  if (!definition) return `${name} is not an attribute of this classification.`;
  if (definition.type === 'number' && !DECIMAL_PATTERN.test(value))
    return `${name} must be a number.`;
  if (definition.type === 'list' && !definition.domainValues.includes(value)) {
    return `${name} must be one of: ${definition.domainValues.join(', ')}.`;
  }
  return null;
}

/** Rejects the transaction unless the classification exists and allows each of `attributes`. */
export async function assertClassified(
  context: UserContext,
  { classification: id, attributes }: { classification: string | null; attributes: Attribute[] },
): Promise<void> {
  const [classification] = id ? await classificationRecordType.loadRecords(context, [id]) : [];
  if (id && !classification) {
    throw new BusinessRuleError('notFound', `Classification ${id} was not found.`);
  }
  for (const attribute of attributes) {
    const definition = classification?.attributes.find(({ name }) => name === attribute.name);
    const violation = findViolation(attribute, definition);
    if (violation) throw new BusinessRuleError('invalidAttribute', violation);
  }
}
