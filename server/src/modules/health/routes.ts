import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import { unwrapQueryError } from '../../database/queries.js';
import { ApiError } from '../../http/errors.js';
import { createRouter } from '../../http/router.js';
import { describeResponses } from '../../http/schemas.js';
import { SERVER_VERSION } from '../../version.js';

const healthSchema = z.object({ name: z.literal('keyway'), version: z.string() }).openapi('Health');

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  responses: describeResponses(healthSchema, 'The server and its database are available'),
});

export const healthRouter = createRouter().openapi(healthRoute, async (context) => {
  try {
    await context.var.database.execute(sql`select 1`);
  } catch (error) {
    context.var.logger.error({ err: unwrapQueryError(error) }, 'Health check failed');
    throw new ApiError(503, 'databaseUnavailable', 'The server cannot reach its database.');
  }
  return context.json({ name: 'keyway' as const, version: SERVER_VERSION }, 200);
});
