import { createRoute, z } from '@hono/zod-openapi';

import { createRouter } from '../../http/router.js';
import { describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { ServerModule } from '../serverModule.js';
import {
  mapCellSchema,
  mapRecordSchema,
  nearestQuerySchema,
  viewportQuerySchema,
} from './schemas.js';
import { listMapCells, listNearestRecords } from './service.js';

const cellsRoute = createRoute({
  method: 'get',
  path: '/map/cells',
  ...requireGrant('map.read'),
  request: { query: viewportQuerySchema },
  responses: describeResponses(
    z.object({ items: z.array(mapCellSchema) }),
    'The open work orders, assets and locations of a viewport, grouped by a grid',
  ),
});

const nearestRoute = createRoute({
  method: 'get',
  path: '/map/nearest',
  ...requireGrant('map.read'),
  request: { query: nearestQuerySchema },
  responses: describeResponses(
    z.object({ items: z.array(mapRecordSchema) }),
    'For each layer, the 50 records of a viewport that are nearest to a point',
  ),
});

export const mapModule: ServerModule = {
  router: createRouter()
    .openapi(cellsRoute, async (context) => {
      const items = await listMapCells(context.var, context.req.valid('query'));
      return context.json({ items }, 200);
    })
    .openapi(nearestRoute, async (context) => {
      const items = await listNearestRecords(context.var, context.req.valid('query'));
      return context.json({ items }, 200);
    }),
};
