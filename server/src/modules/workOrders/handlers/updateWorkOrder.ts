import { z } from '@hono/zod-openapi';

import { idSchema } from '../../../http/schemas.js';
import { defineHandler, rowstampSchema } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { editableFieldsSchema, loadAsset, loadLocation } from './editableFields.js';
import { assertEditable, workOrderLock } from './workOrderLock.js';

const changedFieldsSchema = editableFieldsSchema
  .extend({
    dueTime: z.iso.time({ precision: -1 }).nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
  })
  .partial()
  .refine(({ lat, lon }) => typeof lat === typeof lon, 'lat and lon must be set together.');

export const updateWorkOrderHandler = defineHandler({
  kind: 'workOrder.update',
  grant: 'workorders.update',
  payloadSchema: z.object({
    woId: idSchema,
    rowstamp: rowstampSchema,
    changedFields: changedFieldsSchema,
  }),
  getLocks: ({ woId }) => [{ lock: workOrderLock, key: woId }],
  async apply(context, { payload: { woId, rowstamp, changedFields }, occurredAt }) {
    const workOrder = await context.rows.get(workOrderLock, woId);
    context.history.assertRowstamp(workOrderRecordType, workOrder, rowstamp);
    assertEditable(workOrder);
    await loadAsset(context, changedFields.assetnum);
    await loadLocation(context, changedFields.location);

    const updated = await context.rows.update(workOrderLock, woId, {
      ...changedFields,
      changedBy: context.user.username,
      changedAt: occurredAt,
    });
    return [{ recordType: workOrderRecordType, id: woId, rowstamp: updated.newRowstamp }];
  },
});
