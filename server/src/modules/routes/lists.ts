import type { z } from '@hono/zod-openapi';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { buildSearchCondition } from '../../database/queries.js';
import { inspections, routes } from '../../database/schema/routes.js';
import { pageQuerySchema, type Page } from '../../http/paging.js';
import type { SearchQuery } from '../../http/querySchemas.js';
import { booleanParamSchema, codeSchema } from '../../http/schemas.js';
import type { UserContext } from '../auth/sessionUser.js';
import { fetchRecordPage } from '../records/recordPage.js';
import { inspectionRecordType } from './inspectionRecord.js';
import { routeRecordType } from './routeRecord.js';
import type { Inspection, Route } from './schemas.js';

export const inspectionQuerySchema = pageQuerySchema
  .extend({ routeId: codeSchema, performedBy: codeSchema, unfinished: booleanParamSchema })
  .partial();

const routeSearchText = sql`
  lower(${routes.routeId} collate "und-x-icu" || ' ' || ${routes.description})`;

export function listRoutes(context: UserContext, query: SearchQuery): Promise<Page<Route>> {
  return fetchRecordPage(
    context,
    {
      recordType: routeRecordType,
      table: routes,
      idColumn: routes.routeId,
      where: and(
        eq(routes.siteId, context.user.siteId),
        buildSearchCondition(routeSearchText, query.search),
      ),
      sortOrder: { keys: [routes.routeId], direction: 'asc' },
    },
    query,
  );
}

export function listInspections(
  context: UserContext,
  query: z.infer<typeof inspectionQuerySchema>,
): Promise<Page<Inspection>> {
  return fetchRecordPage(
    context,
    {
      recordType: inspectionRecordType,
      table: inspections,
      idColumn: inspections.id,
      where: and(
        eq(inspections.siteId, context.user.siteId),
        query.routeId ? eq(inspections.routeId, query.routeId) : undefined,
        query.performedBy ? eq(inspections.performedBy, query.performedBy) : undefined,
        query.unfinished ? isNull(inspections.finishedAt) : undefined,
      ),
      sortOrder: { keys: [inspections.startedAt, inspections.id], direction: 'desc' },
    },
    query,
  );
}
