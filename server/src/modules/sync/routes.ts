import { createRoute, z } from '@hono/zod-openapi';

import { limitArrayItems } from '../../http/limitArrayItems.js';
import { createRouter } from '../../http/router.js';
import { describeBody, describeResponse, describeResponses, idSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import {
  createTransactionSchema,
  syncRejectionSchema,
  syncRequestSchema,
  syncResolutionSchema,
  syncSuccessSchema,
} from './schemas.js';
import { resolveBatch, syncBatch } from './service.js';

const authorization = requireGrant(null);

const syncRoute = createRoute({
  method: 'post',
  path: '/sync',
  ...authorization,
  middleware: [authorization.middleware, limitArrayItems] as const,
  request: { body: describeBody(syncRequestSchema) },
  responses: {
    ...describeResponses(syncSuccessSchema, 'Every transaction is applied'),
    422: describeResponse(syncRejectionSchema, 'No transaction is applied'),
  },
});

const resolveRoute = createRoute({
  method: 'post',
  path: '/sync/resolve',
  ...authorization,
  request: { body: describeBody(z.object({ batchId: idSchema })) },
  responses: describeResponses(syncResolutionSchema, 'The batch was applied, or now never will be'),
});

export const syncRouter = createRouter()
  .openapi(syncRoute, async (context) => {
    const result = await syncBatch(context.var, context.req.valid('json'));
    return result.ok ? context.json(result, 200) : context.json(result, 422);
  })
  .openapi(resolveRoute, async (context) =>
    context.json(await resolveBatch(context.var, context.req.valid('json').batchId), 200),
  );

syncRouter.openAPIRegistry.register('Transaction', createTransactionSchema());
