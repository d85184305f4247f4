import { createRoute, z } from '@hono/zod-openapi';
import { and, eq, gte, inArray, isNotNull, ne, or } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import { createPageSchema, fetchPage, pageQuerySchema, type Page } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, dateSchema, describeResponses } from '../../http/schemas.js';
import { getSiteDate } from '../../siteDates.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineComputedScope, defineTableScope } from '../offline/datasetScope.js';
import { getRecord } from '../records/recordType.js';
import type { ServerModule } from '../serverModule.js';
import { summaryFields } from '../workOrders/list.js';
import { workOrderRecordType } from '../workOrders/record.js';
import { workOrderSummarySchema, type WorkOrderSummary } from '../workOrders/schemas.js';
import { OPEN_STATUSES } from '../workOrders/statusRules.js';
import { assignWorkOrderHandler } from './assignWorkOrder.js';
import { crewMemberRecordType, crewMemberSchema, loadCrew } from './crew.js';

const assignmentQuerySchema = pageQuerySchema.extend({ date: dateSchema });

/** Finished work has used its hours, so only cancelled work frees them. */
const usesCrewHours = and(isNotNull(workOrders.assignedTo), ne(workOrders.status, 'CAN'));

function listAssignments(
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

const assignmentListRoute = createRoute({
  method: 'get',
  path: '/assignments',
  ...requireGrant('assignments.read'),
  request: { query: assignmentQuerySchema },
  responses: describeResponses(
    createPageSchema(workOrderSummarySchema),
    'A page of the assigned work orders that are scheduled on the date',
  ),
});

const crewRoute = createRoute({
  method: 'get',
  path: '/crew',
  ...requireGrant(crewMemberRecordType.grant),
  responses: describeResponses(
    z.object({ items: z.array(crewMemberSchema) }),
    'The active users who have a craft or a shift',
  ),
});

const crewMemberRoute = createRoute({
  method: 'get',
  path: '/crew/{id}',
  ...requireGrant(crewMemberRecordType.grant),
  request: { params: z.object({ id: codeSchema }) },
  responses: describeResponses(crewMemberSchema, 'The crew member'),
});

const router = createRouter()
  .openapi(assignmentListRoute, async (context) =>
    context.json(await listAssignments(context.var, context.req.valid('query')), 200),
  )
  .openapi(crewRoute, async (context) => context.json({ items: await loadCrew(context.var) }, 200))
  .openapi(crewMemberRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, crewMemberRecordType, id), 200);
  });

const crewScope = defineComputedScope({
  dataset: 'assignments',
  grant: 'assignments.read',
  recordType: crewMemberRecordType,
  loadAllRecords: loadCrew,
});

const siteWorkScope = defineTableScope({
  dataset: 'assignments',
  grant: 'assignments.read',
  recordType: workOrderRecordType,
  table: workOrders,
  buildCondition: ({ site }) =>
    or(
      inArray(workOrders.status, OPEN_STATUSES),
      and(gte(workOrders.scheduledDate, getSiteDate(site)), usesCrewHours),
    ),
});

export const assignmentsModule: ServerModule = {
  router,
  recordTypes: [crewMemberRecordType],
  datasetScopes: [crewScope, siteWorkScope],
  transactionHandlers: [assignWorkOrderHandler],
};
