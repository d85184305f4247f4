import { z } from '@hono/zod-openapi';

import { laborEntries } from '../../../database/schema/workOrders.js';
import { codeSchema, idSchema, instantSchema } from '../../../http/schemas.js';
import { loadPeople } from '../../reference/people.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type BatchContext } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { assertAcceptsActuals } from '../statusRules.js';
import { workOrderLock } from './workOrderLock.js';

const HOURS_RANGE_MESSAGE = 'Must be more than 0 and at most 24.';

export const hoursSchema = z
  .number()
  .positive(HOURS_RANGE_MESSAGE)
  .max(24, HOURS_RANGE_MESSAGE)
  .min(0.01, 'Must be at least 0.01.');

async function assertLaborCode(context: BatchContext, laborCode: string): Promise<void> {
  const people = await context.loadOnce(loadPeople);
  if (!people.some(({ username }) => username === laborCode)) {
    throw new BusinessRuleError('notFound', `Nobody at this site has the labor code ${laborCode}.`);
  }
}

export const createLaborHandler = defineHandler({
  kind: 'labor.create',
  grant: 'workorders.update',
  payloadSchema: z.object({
    woId: idSchema,
    laborCode: codeSchema.nullish().describe("Defaults to the user's username"),
    hours: hoursSchema,
    startAt: instantSchema,
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { localId, payload, occurredAt }) {
    const { woId, hours } = payload;
    assertAcceptsActuals(await context.rows.get(workOrderLock, woId), occurredAt);

    const laborCode = payload.laborCode ?? context.user.username;
    if (laborCode !== context.user.username) await assertLaborCode(context, laborCode);

    const startAt = context.clampTime(payload.startAt);
    await context.insertRow(laborEntries, { localId, woId, laborCode, hours, startAt });
    return [{ recordType: workOrderRecordType, id: woId }];
  },
});
