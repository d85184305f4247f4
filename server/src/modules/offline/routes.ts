import { createRoute, z } from '@hono/zod-openapi';
import { uniq } from 'es-toolkit';
import type { Context, TypedResponse } from 'hono';

import { limitArrayItems } from '../../http/limitArrayItems.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, describeBody, describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { datasetScopes, recordTypes, syncRecordSchema } from '../registry.js';
import { BUCKET_COUNT } from './datasetScope.js';
import { getManifest, listDatasets, loadDatasetRecords } from './service.js';

const MAX_RECORD_COUNT = 1000;

const datasetNameSchema = z
  .enum(uniq(datasetScopes.map((scope) => scope.dataset)))
  .openapi('DatasetName');
const datasetParamsSchema = z.object({ dataset: datasetNameSchema });

const recordKeyShape = {
  type: z.enum(recordTypes.map(({ name }) => name)).openapi('RecordType'),
  id: z.string(),
};

const partitionSchema = z.object({ key: z.string(), label: z.string() }).openapi('Partition');

const bucketSchema = z.int().min(0).lt(BUCKET_COUNT);

const manifestQuerySchema = z.object({
  partition: z
    .preprocess((keys) => [keys].flat(), z.array(codeSchema))
    .optional()
    .describe('The key of a partition to include. Repeatable. Default: all partitions'),
  buckets: z
    .string()
    .transform((text) => (text === '' ? [] : text.split(',').map(Number)))
    .pipe(z.array(bucketSchema))
    .optional()
    .describe('The buckets to list, separated by commas; empty for none. Default: all buckets'),
});

const datasetSummarySchema = z
  .object({
    dataset: datasetNameSchema,
    recordCount: z.int(),
    partitions: z.array(partitionSchema).optional(),
  })
  .openapi('DatasetSummary');

const manifestSchema = z
  .object({
    recordCount: z.int().describe('The number of records in all buckets'),
    checksums: z
      .array(z.int())
      .describe('For each bucket, a number that changes whenever its entries do'),
    manifest: z.array(
      z
        .object({ ...recordKeyShape, recordVersion: z.string(), bucket: bucketSchema })
        .openapi('ManifestEntry'),
    ),
  })
  .openapi('Manifest');

const recordsRequestSchema = z.object({
  records: z.array(z.object(recordKeyShape).openapi('RecordKey')).max(MAX_RECORD_COUNT),
});

const recordsSchema = z.object({ records: z.array(syncRecordSchema) });

const authorization = requireGrant(null);

const listRoute = createRoute({
  method: 'get',
  path: '/offline',
  ...authorization,
  responses: describeResponses(
    z.object({ items: z.array(datasetSummarySchema) }),
    'The data sets that the user may download',
  ),
});

const manifestRoute = createRoute({
  method: 'get',
  path: '/offline/{dataset}',
  ...authorization,
  request: { params: datasetParamsSchema, query: manifestQuerySchema },
  responses: {
    ...describeResponses(manifestSchema, 'The version of every record in scope, under an ETag'),
    304: { description: 'The ETag in If-None-Match is current' },
  },
});

const recordsRoute = createRoute({
  method: 'post',
  path: '/offline/{dataset}/records',
  ...authorization,
  middleware: [authorization.middleware, limitArrayItems] as const,
  request: { params: datasetParamsSchema, body: describeBody(recordsRequestSchema) },
  responses: describeResponses(recordsSchema, 'The requested records that are in scope'),
});

type JsonResponse<Body> = Response & TypedResponse<Body, 200, 'json'>;

/** Like `context.json`, for a `Body` that is already serialized. */
function sendJsonText<Body>(context: Context, json: string): JsonResponse<Body> {
  const response: unknown = context.body(json, 200, { 'Content-Type': 'application/json' });
  return response as JsonResponse<Body>;
}

export const offlineRouter = createRouter()
  .openapi(listRoute, async (context) =>
    context.json({ items: await listDatasets(context.var) }, 200),
  )
  .openapi(manifestRoute, async (context) => {
    const { dataset } = context.req.valid('param');
    const { partition, buckets } = context.req.valid('query');
    const filter = { partitionKeys: partition, buckets };
    const { etag, json } = await getManifest(context.var, dataset, filter);
    context.header('ETag', etag);
    if (etag === context.req.header('If-None-Match')) return context.body(null, 304);
    return sendJsonText<z.infer<typeof manifestSchema>>(context, json);
  })
  .openapi(recordsRoute, async (context) => {
    const { dataset } = context.req.valid('param');
    const recordKeys = context.req.valid('json').records;
    const records = await loadDatasetRecords(context.var, dataset, recordKeys);
    return sendJsonText<z.infer<typeof recordsSchema>>(context, `{"records":${records}}`);
  });
