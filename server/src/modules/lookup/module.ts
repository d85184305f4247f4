import { createRoute } from '@hono/zod-openapi';

import { createRouter } from '../../http/router.js';
import { describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { ServerModule } from '../serverModule.js';
import { lookupQuerySchema, lookupResultSchema } from './schemas.js';
import { lookupCode } from './service.js';

const lookupRoute = createRoute({
  method: 'get',
  path: '/lookup',
  ...requireGrant(['workorders.read', 'inventory.findWorkOrder', 'assets.read', 'inventory.read']),
  request: { query: lookupQuerySchema },
  responses: describeResponses(lookupResultSchema, 'The records and bins that have the code'),
});

export const lookupModule: ServerModule = {
  router: createRouter().openapi(lookupRoute, async (context) =>
    context.json({ matches: await lookupCode(context.var, context.req.valid('query')) }, 200),
  ),
};
