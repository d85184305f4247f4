import { createRoute, z } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { createTextSchema, describeResponses, idParamsSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { balanceRecordType, listBalances } from './balances.js';
import { itemRecordType, listItems } from './items.js';
import { listMovements, movementRecordType } from './movements.js';
import {
  balanceQuerySchema,
  balanceSchema,
  itemQuerySchema,
  itemSchema,
  itemSummarySchema,
  movementQuerySchema,
  movementSchema,
  storeroomSchema,
} from './schemas.js';
import { loadStorerooms, storeroomRecordType } from './storerooms.js';
import { workOrderSummaryRecordType } from './workOrderSummaries.js';

const readOptions = { method: 'get', ...requireGrant('inventory.read') } as const;
const detailOptions = {
  ...readOptions,
  request: { params: z.object({ id: createTextSchema(500) }) },
};

const itemListRoute = createRoute({
  ...readOptions,
  path: '/items',
  request: { query: itemQuerySchema },
  responses: describeResponses(createPageSchema(itemSummarySchema), 'A page of items, by itemnum'),
});

const itemRoute = createRoute({
  ...detailOptions,
  path: '/items/{id}',
  responses: describeResponses(itemSchema, 'The item, with its balance in each bin'),
});

const balanceListRoute = createRoute({
  ...readOptions,
  path: '/balances',
  request: { query: balanceQuerySchema },
  responses: describeResponses(createPageSchema(balanceSchema), 'A page of bins, in shelf order'),
});

const balanceRoute = createRoute({
  ...detailOptions,
  path: '/balances/{id}',
  responses: describeResponses(balanceSchema, 'The balance of one item in one bin'),
});

const movementListRoute = createRoute({
  ...readOptions,
  path: '/movements',
  request: { query: movementQuerySchema },
  responses: describeResponses(createPageSchema(movementSchema), 'The ledger, newest first'),
});

const movementRoute = createRoute({
  ...detailOptions,
  path: '/movements/{id}',
  responses: describeResponses(movementSchema, 'One line of the ledger'),
});

const storeroomListRoute = createRoute({
  ...readOptions,
  path: '/storerooms',
  responses: describeResponses(z.object({ items: z.array(storeroomSchema) }), 'All storerooms'),
});

const storeroomRoute = createRoute({
  ...detailOptions,
  path: '/storerooms/{id}',
  responses: describeResponses(storeroomSchema, 'The storeroom'),
});

const workOrderSummaryRoute = createRoute({
  method: 'get',
  path: '/workorders/{id}/summary',
  ...requireGrant(workOrderSummaryRecordType.grant),
  request: { params: idParamsSchema },
  responses: describeResponses(workOrderSummaryRecordType.schema, 'The summary of the work order'),
});

export const inventoryRouter = createRouter()
  .openapi(itemListRoute, async (context) =>
    context.json(await listItems(context.var, context.req.valid('query')), 200),
  )
  .openapi(itemRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, itemRecordType, id), 200);
  })
  .openapi(balanceListRoute, async (context) =>
    context.json(await listBalances(context.var, context.req.valid('query')), 200),
  )
  .openapi(balanceRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, balanceRecordType, id), 200);
  })
  .openapi(movementListRoute, async (context) =>
    context.json(await listMovements(context.var, context.req.valid('query')), 200),
  )
  .openapi(movementRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, movementRecordType, id), 200);
  })
  .openapi(storeroomListRoute, async (context) =>
    context.json({ items: await loadStorerooms(context.var) }, 200),
  )
  .openapi(storeroomRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, storeroomRecordType, id), 200);
  })
  .openapi(workOrderSummaryRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, workOrderSummaryRecordType, id), 200);
  });
