import type { z } from '@hono/zod-openapi';
import { and, eq, isNotNull, ne } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, pageQuerySchema, type Page } from '../../http/paging.js';
import { dateSchema } from '../../http/schemas.js';
import type { UserContext } from '../auth/sessionUser.js';
import { summaryFields } from '../workOrders/list.js';
import type { WorkOrderSummary } from '../workOrders/schemas.js';

export const assignmentQuerySchema = pageQuerySchema.extend({ date: dateSchema });

/** Finished work has used its hours, so only cancelled work frees them. */
export const usesCrewHours = and(isNotNull(workOrders.assignedTo), ne(workOrders.status, 'CAN'));

export function listAssignments(
  { database, user }: UserContext,
  query: z.infer<typeof assignmentQuerySchema>,
): Promise<Page<WorkOrderSummary>> {
  return fetchPage(
    database,
    {
      table: workOrders,
      fields: summaryFields,
      where: and(
        eq(workOrders.siteId, user.siteId),
        eq(workOrders.scheduledDate, query.date),
        usesCrewHours,
      ),
      sortOrder: { keys: [workOrders.priority, workOrders.wonum], direction: 'asc' },
    },
    query,
  );
}
