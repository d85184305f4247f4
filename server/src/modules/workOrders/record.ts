import { eq, sql } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import {
  failureReports,
  laborEntries,
  safetyItems,
  workflowTransitions,
  workOrders,
  workOrderTasks,
} from '../../database/schema/workOrders.js';
import { selectAttachments } from '../attachments/selectAttachments.js';
import { selectDisplayName } from '../auth/displayName.js';
import { hasMaterials, issuedMaterialRows, plannedMaterialRows } from '../inventory/materials.js';
import { selectHistory } from '../records/history.js';
import { defineRecordLoader, USER_PARAMETERS } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import { summaryFields } from './list.js';
import {
  workOrderSchema,
  type Transitions,
  type WorkOrder,
  type WorkOrderStatus,
} from './schemas.js';
import { selectPermittedTransitions } from './workflow.js';

/** Whether costs were reported against the work order, which then cannot be cancelled. */
export const hasActuals = sql<boolean>`(${hasMaterials} or
  exists (select from ${laborEntries} where ${eq(laborEntries.woId, workOrders.id)}))`;

const tasks = selectChildRows({
  fields: {
    taskId: workOrderTasks.taskId,
    description: workOrderTasks.description,
    status: workOrderTasks.status,
  },
  from: workOrderTasks,
  where: eq(workOrderTasks.woId, workOrders.id),
  orderBy: [workOrderTasks.taskId],
});

const safetyPlan = selectChildRows({
  fields: { type: safetyItems.type, text: safetyItems.text },
  from: safetyItems,
  where: eq(safetyItems.woId, workOrders.id),
  orderBy: [safetyItems.position],
});

const labor = selectChildRows({
  fields: {
    localId: laborEntries.localId,
    laborCode: laborEntries.laborCode,
    hours: laborEntries.hours,
    startAt: laborEntries.startAt,
    laborName: sql<string>`${selectDisplayName(laborEntries.laborCode)}`,
  },
  from: laborEntries,
  where: eq(laborEntries.woId, workOrders.id),
  orderBy: [laborEntries.startAt, laborEntries.sequence],
});

const failureReport = sql<WorkOrder['failureReport']>`coalesce(
  (select json_build_object('problemCode', problem_code, 'causeCode', cause_code, 'remedyCode', remedy_code)
   from ${failureReports} where ${eq(failureReports.woId, workOrders.id)}),
  '{"problemCode": null, "causeCode": null, "remedyCode": null}')`;

const isNotCancellation = sql`${workflowTransitions.toStatus} <> 'CAN'`;

const transitions = sql<Transitions>`case when ${hasActuals}
  then ${selectPermittedTransitions(USER_PARAMETERS.grants, isNotCancellation)}
  else ${selectPermittedTransitions(USER_PARAMETERS.grants)} end`;

const loader = defineRecordLoader({
  table: workOrders,
  fields: {
    ...summaryFields,
    longDescription: workOrders.longDescription,
    startedAt: workOrders.startedAt,
    ...selectVersionFields(workOrders),
    failureReport,
    tasks,
    safetyItems: safetyPlan,
    labor,
    materials: issuedMaterialRows,
    plannedMaterials: plannedMaterialRows,
    attachments: selectAttachments('workorder'),
    history: selectHistory<WorkOrderStatus>('workOrder', workOrders.id),
    transitions,
  },
});

export const workOrderRecordType: TableRecordType<WorkOrder> = {
  name: 'workOrder',
  schema: workOrderSchema,
  grant: 'workorders.read',
  ...loader,
};
