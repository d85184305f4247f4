import { createRoute, z } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, describeResponses, idParamsSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { approvalLimitRecordType } from './approvalLimits.js';
import { listPurchaseOrders, purchaseOrderRecordType } from './purchaseOrders.js';
import { listRequisitions, requisitionRecordType } from './requisitions.js';
import {
  approvalLimitSchema,
  purchaseOrderQuerySchema,
  purchaseOrderSchema,
  purchaseOrderSummarySchema,
  requisitionQuerySchema,
  requisitionSchema,
  requisitionSummarySchema,
} from './schemas.js';

const requisitionListRoute = createRoute({
  method: 'get',
  path: '/requisitions',
  ...requireGrant(requisitionRecordType.grant),
  request: { query: requisitionQuerySchema },
  responses: describeResponses(
    createPageSchema(requisitionSummarySchema),
    "A page of requisitions, newest first, without other users' drafts",
  ),
});

const requisitionRoute = createRoute({
  method: 'get',
  path: '/requisitions/{id}',
  ...requireGrant(requisitionRecordType.grant),
  request: { params: idParamsSchema },
  responses: describeResponses(requisitionSchema, 'The requisition'),
});

const purchaseOrderListRoute = createRoute({
  method: 'get',
  path: '/purchaseorders',
  ...requireGrant(purchaseOrderRecordType.grant),
  request: { query: purchaseOrderQuerySchema },
  responses: describeResponses(
    createPageSchema(purchaseOrderSummarySchema),
    'A page of purchase orders, newest first',
  ),
});

const purchaseOrderRoute = createRoute({
  method: 'get',
  path: '/purchaseorders/{id}',
  ...requireGrant(purchaseOrderRecordType.grant),
  request: { params: idParamsSchema },
  responses: describeResponses(purchaseOrderSchema, 'The purchase order'),
});

const approvalLimitRoute = createRoute({
  method: 'get',
  path: '/approvallimits/{id}',
  ...requireGrant(approvalLimitRecordType.grant),
  request: { params: z.object({ id: codeSchema }) },
  responses: describeResponses(
    approvalLimitSchema,
    "The user's limit for requisitions or purchaseorders",
  ),
});

export const purchasingRouter = createRouter()
  .openapi(requisitionListRoute, async (context) =>
    context.json(await listRequisitions(context.var, context.req.valid('query')), 200),
  )
  .openapi(requisitionRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, requisitionRecordType, id), 200);
  })
  .openapi(purchaseOrderListRoute, async (context) =>
    context.json(await listPurchaseOrders(context.var, context.req.valid('query')), 200),
  )
  .openapi(purchaseOrderRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, purchaseOrderRecordType, id), 200);
  })
  .openapi(approvalLimitRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, approvalLimitRecordType, id), 200);
  });
