import { createRoute, z } from '@hono/zod-openapi';

import { createPageSchema } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { codeSchema, describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { getRecord } from '../records/recordType.js';
import { workOrderSummarySchema } from '../workOrders/schemas.js';
import { crewMemberRecordType, crewMemberSchema, loadCrew } from './crew.js';
import { assignmentQuerySchema, listAssignments } from './list.js';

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

export const assignmentsRouter = createRouter()
  .openapi(assignmentListRoute, async (context) =>
    context.json(await listAssignments(context.var, context.req.valid('query')), 200),
  )
  .openapi(crewRoute, async (context) => context.json({ items: await loadCrew(context.var) }, 200))
  .openapi(crewMemberRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getRecord(context.var, crewMemberRecordType, id), 200);
  });
