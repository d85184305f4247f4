import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../../database/queries.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { selectRecordVersion, type RecordType } from '../records/recordType.js';
import { summaryFields } from '../workOrders/list.js';
import { workOrderSummarySchema } from '../workOrders/schemas.js';

const summaryRecordSchema = z
  .object({ ...workOrderSummarySchema.shape, recordVersion: z.string() })
  .openapi('WorkOrderSummaryRecord');

/** What a user who cannot read work orders may know of one, in order to issue parts to it. */
export const workOrderSummaryRecordType: RecordType<z.infer<typeof summaryRecordSchema>> = {
  name: 'workOrderSummary',
  schema: summaryRecordSchema,
  grant: 'inventory.findWorkOrder',
  loadRecords: async ({ database, user }, ids) =>
    database
      .select({ ...summaryFields, recordVersion: selectRecordVersion(workOrders, user) })
      .from(workOrders)
      .where(and(eq(workOrders.siteId, user.siteId), isAnyOf(workOrders.id, ids))),
};
