import { and, eq, sql } from 'drizzle-orm';
import { mapValues, without } from 'es-toolkit';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { isAnyOf } from '../../database/queries.js';
import { users } from '../../database/schema/security.js';
import {
  failureReports,
  laborEntries,
  safetyItems,
  workOrders,
  workOrderTasks,
} from '../../database/schema/workOrders.js';
import { loadAttachments } from '../attachments/loadAttachments.js';
import type { UserContext } from '../auth/sessionUser.js';
import { hasMaterials, loadMaterials, loadPlannedMaterials } from '../inventory/materials.js';
import { loadHistory } from '../records/history.js';
import { defineChildLoader, type RecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import { summaryFields } from './list.js';
import { workOrderSchema, type WorkOrder, type WorkOrderStatus } from './schemas.js';
import { loadDefaultTransitions } from './workflow.js';

/** Whether costs were reported against the work order, which then cannot be cancelled. */
export const hasActuals = sql<boolean>`(${hasMaterials} or
  exists (select from ${laborEntries} where ${eq(laborEntries.woId, workOrders.id)}))`;

const loadTasks = defineChildLoader((database, woIds) =>
  database
    .select({
      parentId: workOrderTasks.woId,
      taskId: workOrderTasks.taskId,
      description: workOrderTasks.description,
      status: workOrderTasks.status,
    })
    .from(workOrderTasks)
    .where(isAnyOf(workOrderTasks.woId, woIds))
    .orderBy(workOrderTasks.taskId),
);

const loadSafetyItems = defineChildLoader((database, woIds) =>
  database
    .select({ parentId: safetyItems.woId, type: safetyItems.type, text: safetyItems.text })
    .from(safetyItems)
    .where(isAnyOf(safetyItems.woId, woIds))
    .orderBy(safetyItems.position),
);

const loadLabor = defineChildLoader((database, woIds) =>
  database
    .select({
      parentId: laborEntries.woId,
      localId: laborEntries.localId,
      laborCode: laborEntries.laborCode,
      hours: laborEntries.hours,
      startAt: laborEntries.startAt,
      laborName: users.displayName,
    })
    .from(laborEntries)
    .innerJoin(users, eq(users.username, laborEntries.laborCode))
    .where(isAnyOf(laborEntries.woId, woIds))
    .orderBy(laborEntries.startAt, laborEntries.sequence),
);

const selectWorkOrders = definePreparedQuery(
  ['siteId', 'versionSalt', 'ids'],
  (database, { siteId, versionSalt, ids }) =>
    database
      .select({
        workOrder: {
          ...summaryFields,
          longDescription: workOrders.longDescription,
          startedAt: workOrders.startedAt,
          ...selectVersionFields(workOrders, { versionSalt }),
        },
        // As expressions, because Drizzle turns an object of unmatched joined columns into `null`.
        failureReport: {
          problemCode: sql<string | null>`${failureReports.problemCode}`,
          causeCode: sql<string | null>`${failureReports.causeCode}`,
          remedyCode: sql<string | null>`${failureReports.remedyCode}`,
        },
        canCancel: sql<boolean>`not (${hasActuals})`,
      })
      .from(workOrders)
      .leftJoin(failureReports, eq(failureReports.woId, workOrders.id))
      .where(and(eq(workOrders.siteId, siteId), isAnyOf(workOrders.id, ids))),
);

async function loadWorkOrders(context: UserContext, ids: string[]): Promise<WorkOrder[]> {
  const { database, user } = context;
  const rows = await selectWorkOrders(database, { ...user, ids });
  const tasks = await loadTasks(database, ids);
  const safetyPlans = await loadSafetyItems(database, ids);
  const labor = await loadLabor(database, ids);
  const materials = await loadMaterials(database, ids);
  const plannedMaterials = await loadPlannedMaterials(database, ids);
  const attachments = await loadAttachments(context, 'workorder', ids);
  const history = await loadHistory<WorkOrderStatus>(database, workOrderRecordType.name, ids);
  const transitions = await loadDefaultTransitions(context);
  const transitionsWithoutCancel = mapValues(transitions, (statuses) => without(statuses, 'CAN'));

  // A download loads thousands of these wide rows, and copying them would take a third of its time.
  return rows.map(({ workOrder: row, failureReport, canCancel }) =>
    Object.assign(row, {
      failureReport,
      tasks: tasks.get(row.id) ?? [],
      safetyItems: safetyPlans.get(row.id) ?? [],
      labor: labor.get(row.id) ?? [],
      materials: materials.get(row.id) ?? [],
      plannedMaterials: plannedMaterials.get(row.id) ?? [],
      attachments: attachments.get(row.id) ?? [],
      history: history.get(row.id) ?? [],
      transitions: canCancel ? transitions : transitionsWithoutCancel,
    }),
  );
}

export const workOrderRecordType: RecordType<WorkOrder> = {
  name: 'workOrder',
  schema: workOrderSchema,
  grant: 'workorders.read',
  loadRecords: loadWorkOrders,
};
