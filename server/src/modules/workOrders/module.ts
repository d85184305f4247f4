import { and, eq, notInArray } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import { defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { changeStatusHandler } from './handlers/changeStatus.js';
import { createLaborHandler } from './handlers/createLabor.js';
import { workOrderPortletSources } from './portlets.js';
import { workOrderRecordType } from './record.js';
import { workOrdersRouter } from './routes.js';

const assignedWorkScope = defineTableScope({
  dataset: 'workorders',
  grant: 'workorders.read',
  recordType: workOrderRecordType,
  table: workOrders,
  buildCondition: (user) =>
    and(eq(workOrders.assignedTo, user.username), notInArray(workOrders.status, ['CLOSE', 'CAN'])),
});

export const workOrdersModule: ServerModule = {
  router: workOrdersRouter,
  recordTypes: [workOrderRecordType],
  datasetScopes: [assignedWorkScope],
  transactionHandlers: [changeStatusHandler, createLaborHandler],
  portletSources: workOrderPortletSources,
};
