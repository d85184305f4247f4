import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { workOrders } from '../../../database/schema/workOrders.js';
import { createTextSchema, idSchema } from '../../../http/schemas.js';
import { hasGrant } from '../../auth/grants.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../../sync/handler.js';
import { hasActuals, workOrderRecordType } from '../record.js';
import { statusSchema, type WorkOrderStatus } from '../schemas.js';
import { loadWorkflow, STATUS_LABELS } from '../workflow.js';
import { workOrderLock, type WorkOrderRow } from './workOrderLock.js';

async function assertTransition(
  context: BatchContext,
  { id, wonum, status }: WorkOrderRow,
  newStatus: WorkOrderStatus,
): Promise<void> {
  const workflow = await context.loadOnce(loadWorkflow);
  const transition = workflow.find(
    ({ fromStatus, toStatus }) => fromStatus === status && toStatus === newStatus,
  );
  const change = `from ${STATUS_LABELS[status]} to ${STATUS_LABELS[newStatus]}`;
  if (!transition) {
    throw new BusinessRuleError('invalidTransition', `${wonum} cannot change ${change}.`);
  }
  if (!hasGrant(context.user, transition.grant)) {
    throw new BusinessRuleError(
      'forbidden',
      `You do not have permission to change ${wonum} ${change}.`,
    );
  }
  if (
    newStatus === 'CAN' &&
    (await context.database.$count(workOrders, and(eq(workOrders.id, id), hasActuals))) > 0
  ) {
    throw new BusinessRuleError(
      'invalidTransition',
      `${wonum} has labor or materials, so it cannot be cancelled.`,
    );
  }
}

function getFinishedAt(
  workOrder: WorkOrderRow,
  newStatus: WorkOrderStatus,
  occurredAt: string,
): string | null {
  return newStatus === 'COMP' || newStatus === 'CLOSE'
    ? (workOrder.finishedAt ?? occurredAt)
    : null;
}

export const changeStatusHandler = defineHandler({
  kind: 'workOrder.changeStatus',
  grant: 'workorders.read', // Each workflow transition names the grant that it requires.
  payloadSchema: z.object({
    woId: idSchema,
    rowstamp: rowstampSchema,
    status: statusSchema,
    memo: createTextSchema(2000).nullish(),
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload: { woId, rowstamp, status, memo }, occurredAt }) {
    const workOrder = await context.rows.get(workOrderLock, woId);
    context.history.assertRowstamp(workOrderRecordType, workOrder, rowstamp);
    await assertTransition(context, workOrder, status);

    const newRowstamp = await context.rows.editFields(
      workOrderLock,
      woId,
      {
        status,
        startedAt: workOrder.startedAt ?? (status === 'INPRG' ? occurredAt : null),
        finishedAt: getFinishedAt(workOrder, status, occurredAt),
      },
      occurredAt,
    );
    return [{ recordType: workOrderRecordType, id: woId, rowstamp: newRowstamp, status, memo }];
  },
});
