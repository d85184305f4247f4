import { createRoute, z } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, describeResponses, idParamsSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { inspectionRecordType } from './inspectionRecord.js';
import { inspectionQuerySchema, listInspections, listRoutes } from './lists.js';
import { routeRecordType } from './routeRecord.js';
import { inspectionSchema, routeSchema } from './schemas.js';

const routeListRoute = createRoute({
  method: 'get',
  path: '/routes',
  ...requireGrant('routes.read'),
  request: { query: searchQuerySchema },
  responses: describeResponses(createPageSchema(routeSchema), 'A page of inspection routes'),
});

const routeDetailRoute = createRoute({
  method: 'get',
  path: '/routes/{routeId}',
  ...requireGrant('routes.read'),
  request: { params: z.object({ routeId: codeSchema }) },
  responses: describeResponses(routeSchema, 'The inspection route'),
});

const inspectionListRoute = createRoute({
  method: 'get',
  path: '/inspections',
  ...requireGrant('routes.read'),
  request: { query: inspectionQuerySchema },
  responses: describeResponses(
    createPageSchema(inspectionSchema),
    'A page of inspections, newest first',
  ),
});

const inspectionDetailRoute = createRoute({
  method: 'get',
  path: '/inspections/{id}',
  ...requireGrant('routes.read'),
  request: { params: idParamsSchema },
  responses: describeResponses(inspectionSchema, 'The inspection'),
});

export const routesRouter = createRouter()
  .openapi(routeListRoute, async (context) =>
    context.json(await listRoutes(context.var, context.req.valid('query')), 200),
  )
  .openapi(routeDetailRoute, async (context) => {
    const { routeId } = context.req.valid('param');
    return context.json(await getRecord(context.var, routeRecordType, routeId), 200);
  })
  .openapi(inspectionListRoute, async (context) =>
    context.json(await listInspections(context.var, context.req.valid('query')), 200),
  )
  .openapi(inspectionDetailRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, inspectionRecordType, id), 200);
  });
