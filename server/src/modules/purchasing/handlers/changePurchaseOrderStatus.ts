import { z } from '@hono/zod-openapi';

import { purchaseOrders } from '../../../database/schema/purchasing.js';
import { idSchema } from '../../../http/schemas.js';
import { defineHandler, rowstampSchema } from '../../sync/handler.js';
import type { RowLock } from '../../sync/LockedRows.js';
import { purchaseOrderRecordType as recordType } from '../purchaseOrders.js';
import { reasonSchema, validateDecision } from './decisions.js';

const purchaseOrderLock: RowLock<typeof purchaseOrders> = {
  table: purchaseOrders,
  key: purchaseOrders.id,
  describeMissingRow: () => 'This purchase order was not found.',
};

export const changePurchaseOrderStatusHandler = defineHandler({
  kind: 'purchaseOrder.changeStatus',
  grant: 'purchaseorders.approve',
  payloadSchema: z.object({
    poId: idSchema,
    rowstamp: rowstampSchema,
    status: z.enum(['APPR', 'CAN']),
    reason: reasonSchema,
  }),
  getLocks: ({ poId }) => [{ lock: purchaseOrderLock, key: poId }],
  async apply(context, { payload, occurredAt }) {
    const { poId, status } = payload;
    const order = await context.rows.get(purchaseOrderLock, poId);
    context.history.assertRowstamp(recordType, order, payload.rowstamp);
    const rejectionReason = await validateDecision(
      context,
      { ...order, app: 'purchaseorders', number: order.ponum },
      payload,
    );

    const newRowstamp = await context.rows.editFields(
      purchaseOrderLock,
      poId,
      { status, rejectionReason },
      occurredAt,
    );
    return [{ recordType, id: poId, rowstamp: newRowstamp, status, memo: rejectionReason }];
  },
});
