import { workOrders } from '../../database/schema/workOrders.js';
import { defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { changeStatusHandler } from './handlers/changeStatus.js';
import { completeTaskHandler, reopenTaskHandler } from './handlers/changeTask.js';
import { deleteLaborHandler, updateLaborHandler } from './handlers/correctLabor.js';
import { createLaborHandler } from './handlers/createLabor.js';
import { createNoteHandler } from './handlers/createNote.js';
import { createWorkOrderHandler } from './handlers/createWorkOrder.js';
import { reportFailureHandler } from './handlers/reportFailure.js';
import { updateWorkOrderHandler } from './handlers/updateWorkOrder.js';
import { workOrderPortletSources } from './portlets.js';
import { workOrderRecordType } from './record.js';
import { workOrdersRouter } from './routes.js';
import { buildOwnWorkCondition } from './scope.js';

const ownWorkScope = defineTableScope({
  dataset: 'workorders',
  grant: 'workorders.read',
  recordType: workOrderRecordType,
  table: workOrders,
  orderBy: workOrders.reportedAt,
  buildCondition: buildOwnWorkCondition,
});

export const workOrdersModule: ServerModule = {
  router: workOrdersRouter,
  recordTypes: [workOrderRecordType],
  datasetScopes: [ownWorkScope],
  transactionHandlers: [
    createWorkOrderHandler,
    updateWorkOrderHandler,
    changeStatusHandler,
    reportFailureHandler,
    completeTaskHandler,
    reopenTaskHandler,
    createNoteHandler,
    createLaborHandler,
    updateLaborHandler,
    deleteLaborHandler,
  ],
  portletSources: workOrderPortletSources,
};
