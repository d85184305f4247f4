import { z } from '@hono/zod-openapi';

import { codeSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { loadPeople } from '../reference/people.js';
import { BusinessRuleError } from '../sync/errors.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../sync/handler.js';
import { workOrderLock } from '../workOrders/handlers/workOrderLock.js';
import { workOrderRecordType } from '../workOrders/record.js';
import { assertEditable } from '../workOrders/statusRules.js';

async function getAssigneeName(context: BatchContext, username: string): Promise<string> {
  const assignee = (await context.loadOnce(loadPeople)).find(
    (person) => person.username === username,
  );
  if (!assignee)
    throw new BusinessRuleError('notFound', `${username} is not an active user of this site.`);
  return assignee.displayName;
}

export const assignWorkOrderHandler = defineHandler({
  kind: 'workOrder.assign',
  grant: 'assignments.assign',
  payloadSchema: z.object({
    woId: idSchema,
    rowstamp: rowstampSchema,
    assignedTo: codeSchema.nullable().describe('A username, or null to unassign'),
    scheduledDate: dateSchema.nullish().describe('Omit it to keep the current date'),
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload: { woId, rowstamp, assignedTo, scheduledDate }, occurredAt }) {
    const workOrder = await context.rows.get(workOrderLock, woId);
    context.history.assertRowstamp(workOrderRecordType, workOrder, rowstamp);
    assertEditable(workOrder);
    if (workOrder.status === 'COMP') {
      throw new BusinessRuleError(
        'invalidStatus',
        `${workOrder.wonum} is completed, so it cannot be assigned.`,
      );
    }
    const memo = assignedTo && (await getAssigneeName(context, assignedTo));

    const newRowstamp = await context.rows.editFields(
      workOrderLock,
      woId,
      { assignedTo, scheduledDate },
      occurredAt,
    );
    return [{ recordType: workOrderRecordType, id: woId, rowstamp: newRowstamp, memo }];
  },
});
