import { pick } from 'es-toolkit';

import { workOrders, workOrderStatus } from '../../../database/schema/workOrders.js';
import { hasActuals } from '../../workOrders/record.js';
import { FINAL_STATUSES } from '../../workOrders/statusRules.js';
import type { Change } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { checkCoordinates, getChangeStamp, selectHasAppStatus } from './commonRules.js';
import { workOrderReference } from './references.js';
import { workOrderFields } from './workOrderFields.js';
import { createLocationResolver } from './workOrderLocations.js';

type WorkOrderRow = typeof workOrders.$inferSelect & { hasActuals: boolean; hasAppStatus: boolean };

/** In the order in which work advances. */
const STATUSES = workOrderStatus.enumValues;

function applyStatusRules(
  row: WorkOrderRow,
  storedRow: WorkOrderRow | undefined,
  addNotice: (message: string) => void,
): WorkOrderRow {
  // An old file must not reopen the work that the crew has done since.
  if (
    storedRow?.hasAppStatus &&
    STATUSES.indexOf(row.status) < STATUSES.indexOf(storedRow.status)
  ) {
    addNotice('The status stays, because the work has advanced in the app.');
    return { ...row, ...pick(storedRow, ['status', 'startedAt', 'finishedAt']) };
  }
  if (row.finishedAt && row.status !== 'COMP' && row.status !== 'CLOSE') {
    addNotice('finishedAt is left empty, because the status is not COMP or CLOSE.');
    return { ...row, finishedAt: null };
  }
  return row;
}

/**
 * Whether the row describes another job than the one to which the app gave its `wonum`. An export,
 * edited or not, shows by its `reportedAt` that it is the same job.
 */
function isNumberCollision({ values, storedRow, changedFields }: Change<WorkOrderRow>): boolean {
  if (!storedRow?.reportedBy || values.reportedAt === storedRow.reportedAt) return false;
  return ['description', 'assetnum', 'reportedAt'].some((name) => changedFields.includes(name));
}

function isStillFinal({ row, storedRow }: Change): boolean {
  return FINAL_STATUSES.some((status) => status === storedRow?.status && status === row.status);
}

export const workOrdersType = defineTableType<WorkOrderRow>({
  name: 'workorders',
  description: 'Open work orders and history',
  table: workOrders,
  fields: workOrderFields,
  idColumns: [
    { fieldName: 'parentWonum', columnName: 'parentWoId', reference: workOrderReference },
  ],
  extraSelection: {
    reportedBy: workOrders.reportedBy,
    hasActuals,
    hasAppStatus: selectHasAppStatus(workOrders.id),
  },
  // The `changedAt` of a closed work order decides which notes and labor may still sync.
  getExtraValues: (change) => (isStillFinal(change) ? {} : getChangeStamp()),

  async createRowRules(context) {
    const resolveLocation = await createLocationResolver(context);
    return {
      adjustRow: ({ line, row, storedRow }) =>
        applyStatusRules({ ...row, ...resolveLocation(row, storedRow) }, storedRow, (message) =>
          context.report.addNotice(message, line),
        ),
    };
  },

  checkRow(change, addProblem) {
    const { row, storedRow, changedFields } = change;
    checkCoordinates(change, addProblem);
    if (isNumberCollision(change)) {
      addProblem(
        'wonum',
        `${row.wonum} was created in the app as "${storedRow?.description}". Give this row another number, or edit an export to change that work order.`,
      );
    }
    if (row.status === 'CAN' && row.hasActuals && changedFields.includes('status')) {
      addProblem(
        'status',
        `${row.wonum} has labor or materials, so it cannot be cancelled. Close it.`,
      );
    }
    if (row.startedAt && row.finishedAt && row.finishedAt < row.startedAt) {
      addProblem(
        'finishedAt',
        `${row.finishedAt} is before the start, ${row.startedAt}. Correct one.`,
      );
    }
    if (row.dueTime && !row.dueDate && changedFields.includes('dueTime')) {
      addProblem('dueTime', `"${row.dueTime}" needs a dueDate.`);
    }
  },
});
