import { createRoute, z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { meters } from '../../database/schema/meters.js';
import { createPageSchema, pageQuerySchema, type Page } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, createTextSchema, describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { UserContext } from '../auth/sessionUser.js';
import { fetchRecordPage } from '../records/recordPage.js';
import { getRecord } from '../records/recordType.js';
import { meterRecordType } from './record.js';
import { meterSchema, type Meter } from './schemas.js';

const meterQuerySchema = pageQuerySchema.extend({ assetnum: codeSchema.optional() });

function listMeters(
  context: UserContext,
  query: z.infer<typeof meterQuerySchema>,
): Promise<Page<Meter>> {
  return fetchRecordPage(
    context,
    {
      recordType: meterRecordType,
      table: meters,
      idColumn: meters.meterKey,
      where: and(
        eq(meters.siteId, context.user.siteId),
        query.assetnum ? eq(meters.assetnum, query.assetnum) : undefined,
      ),
      sortOrder: { keys: [meters.assetnum, meters.meterName], direction: 'asc' },
    },
    query,
  );
}

const listRoute = createRoute({
  method: 'get',
  path: '/meters',
  ...requireGrant(meterRecordType.grant),
  request: { query: meterQuerySchema },
  responses: describeResponses(createPageSchema(meterSchema), 'A page of meters'),
});

const detailRoute = createRoute({
  method: 'get',
  path: '/meters/{id}',
  ...requireGrant(meterRecordType.grant),
  request: { params: z.object({ id: createTextSchema(201) }) },
  responses: describeResponses(meterSchema, 'The meter'),
});

export const metersRouter = createRouter()
  .openapi(listRoute, async (context) =>
    context.json(await listMeters(context.var, context.req.valid('query')), 200),
  )
  .openapi(detailRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, meterRecordType, id), 200);
  });
