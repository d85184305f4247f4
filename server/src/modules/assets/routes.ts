import { createRoute, z } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { assetRecordType, listAssets } from './assetRecords.js';
import { classificationRecordType, listClassifications } from './classifications.js';
import { listLocations, locationRecordType } from './locationRecords.js';
import {
  assetQuerySchema,
  assetSchema,
  assetSummarySchema,
  classificationSchema,
  locationQuerySchema,
  locationSchema,
  locationSummarySchema,
} from './schemas.js';

const readAccess = { method: 'get', ...requireGrant('assets.read') } as const;

const assetListRoute = createRoute({
  ...readAccess,
  path: '/assets',
  request: { query: assetQuerySchema },
  responses: describeResponses(createPageSchema(assetSummarySchema), 'A page of assets'),
});

const assetRoute = createRoute({
  ...readAccess,
  path: '/assets/{assetnum}',
  request: { params: z.object({ assetnum: codeSchema }) },
  responses: describeResponses(assetSchema, 'The asset'),
});

const locationListRoute = createRoute({
  ...readAccess,
  path: '/locations',
  request: { query: locationQuerySchema },
  responses: describeResponses(createPageSchema(locationSummarySchema), 'A page of locations'),
});

const locationRoute = createRoute({
  ...readAccess,
  path: '/locations/{location}',
  request: { params: z.object({ location: codeSchema }) },
  responses: describeResponses(locationSchema, 'The location'),
});

const classificationListRoute = createRoute({
  ...readAccess,
  path: '/classifications',
  request: { query: searchQuerySchema },
  responses: describeResponses(createPageSchema(classificationSchema), 'A page of classifications'),
});

const classificationRoute = createRoute({
  ...readAccess,
  path: '/classifications/{id}',
  request: { params: z.object({ id: codeSchema }) },
  responses: describeResponses(classificationSchema, 'The classification'),
});

export const assetsRouter = createRouter()
  .openapi(assetListRoute, async (context) =>
    context.json(await listAssets(context.var, context.req.valid('query')), 200),
  )
  .openapi(assetRoute, async (context) => {
    const { assetnum } = context.req.valid('param');
    return context.json(await getRecord(context.var, assetRecordType, assetnum), 200);
  })
  .openapi(locationListRoute, async (context) =>
    context.json(await listLocations(context.var, context.req.valid('query')), 200),
  )
  .openapi(locationRoute, async (context) => {
    const { location } = context.req.valid('param');
    return context.json(await getRecord(context.var, locationRecordType, location), 200);
  })
  .openapi(classificationListRoute, async (context) =>
    context.json(await listClassifications(context.var, context.req.valid('query')), 200),
  )
  .openapi(classificationRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, classificationRecordType, id), 200);
  });
