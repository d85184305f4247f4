import { z } from '@hono/zod-openapi';

import { workOrders } from '../../database/schema/workOrders.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { summaryFields } from '../workOrders/list.js';
import { workOrderSummarySchema } from '../workOrders/schemas.js';

const summaryRecordSchema = z
  .object({ ...workOrderSummarySchema.shape, recordVersion: z.string() })
  .openapi('WorkOrderSummaryRecord');

/** What a user who cannot read work orders may know of one, in order to issue parts to it. */
export const workOrderSummaryRecordType: TableRecordType<z.infer<typeof summaryRecordSchema>> = {
  name: 'workOrderSummary',
  schema: summaryRecordSchema,
  grant: 'inventory.findWorkOrder',
  ...defineRecordLoader({ table: workOrders, fields: summaryFields }),
};
