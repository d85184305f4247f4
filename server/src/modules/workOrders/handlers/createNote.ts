import { z } from '@hono/zod-openapi';

import { createTextSchema, idSchema } from '../../../http/schemas.js';
import { defineHandler } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { assertEditable, isFinalAt } from '../statusRules.js';
import { workOrderLock } from './workOrderLock.js';

/** A note is a history entry whose `memo` is the text. */
export const createNoteHandler = defineHandler({
  kind: 'note.create',
  grant: 'workorders.update',
  payloadSchema: z.object({
    woId: idSchema,
    text: createTextSchema(2000).regex(/\S/, 'Must not be blank.'),
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload: { woId, text }, occurredAt }) {
    const workOrder = await context.rows.get(workOrderLock, woId);
    // A note that was written before the work order was closed or cancelled may sync late.
    if (isFinalAt(workOrder, occurredAt)) assertEditable(workOrder);
    return [{ recordType: workOrderRecordType, id: woId, memo: text }];
  },
});
