import { addHours, addMinutes } from 'date-fns';

import type { recordHistory } from '../../../src/database/schema/sync.js';
import type {
  laborEntries,
  safetyItems,
  workOrders,
  workOrderTasks,
} from '../../../src/database/schema/workOrders.js';
import type { WorkOrderStatus } from '../../../src/modules/workOrders/schemas.js';
import { getDemoDate, getDemoInstant, MAIN_SITE } from '../demoContext.js';
import { getDemoUserId } from '../people/seedPeople.js';
import { createDemoId, type Random } from '../random.js';
import type { ScheduledWorkOrder } from './assetJobPlans.js';

interface WorkOrderRows {
  workOrder: typeof workOrders.$inferInsert;
  tasks: (typeof workOrderTasks.$inferInsert)[];
  safetyPlan: (typeof safetyItems.$inferInsert)[];
  labor: (typeof laborEntries.$inferInsert)[];
  history: (typeof recordHistory.$inferInsert)[];
}

interface StatusChange {
  status: WorkOrderStatus;
  at: string;
  username: string;
  memo?: string;
}

function listStatusChanges(
  { asset, status, assignedTo, reportedDay, startedAt }: ScheduledWorkOrder,
  actualHours: number,
): StatusChange[] {
  if (status === 'WAPPR') return [];
  const supervisor = asset.siteId === MAIN_SITE.siteId ? 'sam' : 'morgan';
  const username = assignedTo ?? supervisor;
  const changes: StatusChange[] = [
    { status: 'APPR', at: getDemoInstant(reportedDay, 15), username: supervisor },
  ];
  if (status === 'WMATL') {
    changes.push({
      status,
      at: getDemoInstant(reportedDay + 1, 9),
      username,
      memo: 'Parts are on order.',
    });
  }
  if (!startedAt) return changes;

  changes.push({ status: 'INPRG', at: startedAt, username });
  const finishedAt = addMinutes(startedAt, actualHours * 60);
  if (status !== 'INPRG') changes.push({ status: 'COMP', at: finishedAt.toISOString(), username });
  if (status === 'CLOSE') {
    changes.push({ status, at: addHours(finishedAt, 48).toISOString(), username: supervisor });
  }
  return changes;
}

function buildSafetyPlan(
  woId: string,
  { plan, jobPlan }: ScheduledWorkOrder,
): WorkOrderRows['safetyPlan'] {
  // Predictive work measures running equipment.
  const lockouts = jobPlan.workType === 'PDM' && plan.craft === 'Mechanic' ? [] : plan.lockouts;
  return [
    ...plan.hazards.map((text) => ({ type: 'hazard' as const, text })),
    ...plan.precautions.map((text) => ({ type: 'precaution' as const, text })),
    ...lockouts.map((text) => ({ type: 'lockout' as const, text })),
  ].map((item, position) => ({ ...item, woId, position }));
}

export function buildRows(
  random: Random,
  wonum: string,
  scheduledWorkOrder: ScheduledWorkOrder,
): WorkOrderRows {
  const { asset, jobPlan, assignedTo, startedAt, completedTaskCount = 0 } = scheduledWorkOrder;
  const { tasks, ...jobPlanFields } = jobPlan;
  const woId = createDemoId(`workOrder/${wonum}`);
  const hours = jobPlan.estimatedHours + random.pickItem([-0.25, 0, 0, 0.25, 0.5]);
  const changes = listStatusChanges(scheduledWorkOrder, hours);
  const reportedAt = getDemoInstant(scheduledWorkOrder.reportedDay, 6 + 8 * random.getFraction());
  const finishedAt = changes.find(({ status }) => status === 'COMP')?.at;
  const dueDate = getDemoDate(scheduledWorkOrder.dueDay);

  return {
    workOrder: {
      ...jobPlanFields,
      id: woId,
      siteId: asset.siteId,
      wonum,
      status: scheduledWorkOrder.status,
      priority: scheduledWorkOrder.priority,
      assetnum: asset.assetnum,
      location: asset.location,
      lat: asset.lat,
      lon: asset.lon,
      assignedTo,
      reportedAt,
      dueDate,
      dueTime: scheduledWorkOrder.dueTime,
      scheduledDate: assignedTo ? dueDate : null,
      startedAt,
      finishedAt,
      changedBy: changes.at(-1)?.username,
      changedAt: changes.at(-1)?.at ?? reportedAt,
    },
    tasks: tasks.map((description, index) => ({
      woId,
      taskId: (index + 1) * 10,
      description,
      status: index < completedTaskCount ? 'COMP' : 'APPR',
    })),
    safetyPlan: buildSafetyPlan(woId, scheduledWorkOrder),
    labor:
      assignedTo && startedAt && finishedAt
        ? [
            {
              localId: createDemoId(`labor/${wonum}`),
              woId,
              laborCode: assignedTo,
              hours,
              startAt: startedAt,
            },
          ]
        : [],
    history: changes.map(({ username, ...change }) => ({
      ...change,
      recordType: 'workOrder',
      recordId: woId,
      localId: createDemoId(`history/${wonum}/${change.status}`),
      kind: 'workOrder.changeStatus',
      userId: getDemoUserId(username),
    })),
  };
}
