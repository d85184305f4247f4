import { and, gte, inArray, or } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import { getSiteDate } from '../../siteDates.js';
import { defineComputedScope, defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { workOrderRecordType } from '../workOrders/record.js';
import { OPEN_STATUSES } from '../workOrders/statusRules.js';
import { assignWorkOrderHandler } from './assignWorkOrder.js';
import { crewMemberRecordType, loadCrew } from './crew.js';
import { usesCrewHours } from './list.js';
import { assignmentsRouter } from './routes.js';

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
  orderBy: workOrders.reportedAt,
  buildCondition: ({ site }) =>
    or(
      inArray(workOrders.status, OPEN_STATUSES),
      and(gte(workOrders.scheduledDate, getSiteDate(site)), usesCrewHours),
    ),
});

export const assignmentsModule: ServerModule = {
  router: assignmentsRouter,
  recordTypes: [crewMemberRecordType],
  datasetScopes: [crewScope, siteWorkScope],
  transactionHandlers: [assignWorkOrderHandler],
};
