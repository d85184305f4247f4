import { createRoute } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { describeResponses, idParamsSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { listWorkOrders } from './list.js';
import { workOrderRecordType } from './record.js';
import { workOrderQuerySchema, workOrderSchema, workOrderSummarySchema } from './schemas.js';

const listRoute = createRoute({
  method: 'get',
  path: '/workorders',
  ...requireGrant(['workorders.read', 'inventory.findWorkOrder']),
  request: { query: workOrderQuerySchema },
  responses: describeResponses(
    createPageSchema(workOrderSummarySchema).openapi('WorkOrderPage'),
    'A page of work orders',
  ),
});

const detailRoute = createRoute({
  method: 'get',
  path: '/workorders/{id}',
  ...requireGrant(workOrderRecordType.grant),
  request: { params: idParamsSchema },
  responses: describeResponses(workOrderSchema, 'The work order'),
});

export const workOrdersRouter = createRouter()
  .openapi(listRoute, async (context) =>
    context.json(await listWorkOrders(context.var, context.req.valid('query')), 200),
  )
  .openapi(detailRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, workOrderRecordType, id), 200);
  });
