import { z } from '@hono/zod-openapi';

import { failureCodeType, failureReports } from '../../../database/schema/workOrders.js';
import { codeSchema, idSchema } from '../../../http/schemas.js';
import { loadFailureCodes } from '../../reference/failureCodes.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { assertEditable } from '../statusRules.js';
import { workOrderLock } from './workOrderLock.js';

export const reportFailureHandler = defineHandler({
  kind: 'workOrder.reportFailure',
  grant: 'workorders.update',
  payloadSchema: z.object({
    woId: idSchema,
    problemCode: codeSchema.nullable(),
    causeCode: codeSchema.nullable(),
    remedyCode: codeSchema.nullable(),
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload }) {
    const { woId, ...report } = payload;
    assertEditable(await context.rows.get(workOrderLock, woId));

    const knownCodes = await context.loadOnce(loadFailureCodes);
    for (const type of failureCodeType.enumValues) {
      const code = report[`${type}Code`];
      if (code && !knownCodes.some((known) => known.type === type && known.code === code)) {
        throw new BusinessRuleError('notFound', `${code} is not a ${type} code.`);
      }
    }

    await context.database
      .insert(failureReports)
      .values(payload)
      .onConflictDoUpdate({ target: failureReports.woId, set: report });
    return [{ recordType: workOrderRecordType, id: woId }];
  },
});
