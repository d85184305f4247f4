import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { definePreparedQuery } from '../../../database/preparedQuery.js';
import { workOrderTasks } from '../../../database/schema/workOrders.js';
import { idSchema } from '../../../http/schemas.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type TransactionHandler } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import type { WorkOrderStatus } from '../schemas.js';
import { assertEditable } from '../statusRules.js';
import { workOrderLock } from './workOrderLock.js';

const updateTaskStatus = definePreparedQuery(
  ['woId', 'taskId', 'status'],
  (database, { woId, taskId, status }) =>
    database
      .update(workOrderTasks)
      .set({ status })
      .where(and(eq(workOrderTasks.woId, woId), eq(workOrderTasks.taskId, taskId)))
      .returning({ description: workOrderTasks.description }),
);

function defineTaskHandler(kind: string, status: WorkOrderStatus): TransactionHandler {
  return defineHandler({
    kind,
    grant: 'workorders.update',
    payloadSchema: z.object({ woId: idSchema, taskId: z.int32() }),
    getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
    async apply(context, { payload: { woId, taskId } }) {
      const workOrder = await context.rows.get(workOrderLock, woId);
      assertEditable(workOrder);

      const [task] = await updateTaskStatus(context.database, { woId, taskId, status });
      if (!task) {
        throw new BusinessRuleError('notFound', `${workOrder.wonum} does not have this task.`);
      }
      return [{ recordType: workOrderRecordType, id: woId, memo: task.description }];
    },
  });
}

export const completeTaskHandler = defineTaskHandler('task.complete', 'COMP');
export const reopenTaskHandler = defineTaskHandler('task.reopen', 'APPR');
