import { z } from '@hono/zod-openapi';

import { idSchema, latitudeSchema, longitudeSchema } from '../../../http/schemas.js';
import { defineHandler, rowstampSchema } from '../../sync/handler.js';
import { workOrderRecordType } from '../record.js';
import { assertEditable } from '../statusRules.js';
import { editableFieldsSchema, getAssetLocks } from './editableFields.js';
import { workOrderLock } from './workOrderLock.js';

const changedFieldsSchema = editableFieldsSchema
  .extend({
    dueTime: z.iso.time({ precision: -1 }).nullable(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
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
  getLocks: ({ woId, changedFields }) => [
    { lock: workOrderLock, key: woId },
    ...getAssetLocks(changedFields),
  ],
  async apply(context, { payload: { woId, rowstamp, changedFields }, occurredAt }) {
    const workOrder = await context.rows.get(workOrderLock, woId);
    context.history.assertRowstamp(workOrderRecordType, workOrder, rowstamp);
    assertEditable(workOrder);
    // Rejects an asset or a location that the site does not have.
    for (const { lock, key } of getAssetLocks(changedFields)) await context.rows.get(lock, key);

    const newRowstamp = await context.rows.editFields(
      workOrderLock,
      woId,
      changedFields,
      occurredAt,
    );
    return [{ recordType: workOrderRecordType, id: woId, rowstamp: newRowstamp }];
  },
});
