import { eq, isNotNull, sql } from 'drizzle-orm';
import { isString, pick } from 'es-toolkit';

import { recordHistory } from '../../../database/schema/sync.js';
import { workOrders, workOrderStatus, workType } from '../../../database/schema/workOrders.js';
import { hasActuals } from '../../workOrders/record.js';
import { STATUS_LABELS } from '../../workOrders/workflow.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tableType.js';
import { createChoiceType, createEnumType } from '../values/choices.js';
import { dateType, instantType, timeOfDateType, timeType } from '../values/dates.js';
import { hoursType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import {
  assetField,
  checkCoordinates,
  coordinateFields,
  createDescriptionField,
  createKeyField,
  createParentField,
  locationField,
  workOrderField,
} from './commonFields.js';
import { userReference, workOrderReference } from './references.js';

type WorkOrderRow = typeof workOrders.$inferSelect & { hasActuals: boolean; hasAppStatus: boolean };

/** In the order in which work advances. */
const STATUSES = workOrderStatus.enumValues;

export const statusType = createEnumType(STATUSES, {
  WAPPR: [STATUS_LABELS.WAPPR, 'Waiting on approval', 'Awaiting approval', 'Requested'],
  APPR: [STATUS_LABELS.APPR, 'Open'],
  WMATL: [STATUS_LABELS.WMATL, 'Waiting on material', 'Waiting for material', 'Waiting for parts'],
  INPRG: [STATUS_LABELS.INPRG, 'Started'],
  COMP: [STATUS_LABELS.COMP, 'Complete', 'Done'],
  CLOSE: [STATUS_LABELS.CLOSE],
  CAN: [STATUS_LABELS.CAN, 'Canceled'],
});

const priorityType = createChoiceType(
  [
    [1, 'Emergency', 'Urgent', 'Critical', 'P1'],
    [2, 'High', 'P2'],
    [3, 'Medium', 'Normal', 'P3'],
    [4, 'Low', 'P4'],
    [5, 'Planned', 'P5'],
  ],
  '1 to 5, Emergency, High, Medium, Low, Planned',
);

const workTypeType = createEnumType(workType.enumValues, {
  CM: ['Corrective', 'Corrective maintenance', 'Repair'],
  PM: ['Preventive', 'Preventive maintenance', 'Preventative', 'Preventative maintenance'],
  EM: ['Emergency', 'Emergency maintenance'],
  PDM: ['Predictive', 'Predictive maintenance'],
  INSP: ['Inspection'],
});

const fields: Record<string, Field> = {
  wonum: createKeyField(workOrderField),
  description: createDescriptionField(
    'Work order description',
    'WO description',
    'Summary',
    'Title',
  ),
  longDescription: {
    type: createTextType(32_000),
    labels: ['DESCRIPTION_LONGDESCRIPTION', 'Details', 'Notes'],
  },
  status: {
    type: statusType,
    labels: ['Work order status', 'WO status'],
    defaultValue: ({ finishedAt }) => (finishedAt ? 'CLOSE' : 'WAPPR'),
  },
  priority: { type: priorityType, labels: ['WOPRIORITY', 'Work priority'], defaultValue: 3 },
  workType: { type: workTypeType, labels: ['Type'], defaultValue: 'CM' },
  assetnum: assetField,
  location: locationField,
  parentWonum: createParentField('Parent WO', 'Parent work order'),
  assignedTo: {
    type: createReferenceType(userReference),
    labels: ['LEAD', 'Assignee', 'Assigned', 'Technician', 'OWNER'],
  },
  reportedAt: {
    type: instantType,
    labels: ['REPORTDATE', 'Reported date', 'Date reported', 'Reported', 'Created', 'Created on'],
    // History would otherwise sort as the newest work, reported after it was finished.
    defaultValue: ({ startedAt, finishedAt }) =>
      [startedAt, finishedAt].find(isString) ?? new Date().toISOString(),
  },
  dueDate: { type: dateType, labels: ['TARGCOMPDATE', 'Target finish', 'Due'] },
  dueTime: { type: timeType, sharedColumn: { fieldName: 'dueDate', type: timeOfDateType } },
  scheduledDate: { type: dateType, labels: ['SCHEDSTART', 'Scheduled start', 'Scheduled'] },
  estimatedHours: {
    type: hoursType,
    labels: ['ESTLABHRS', 'Estimated labor hours', 'Est. hours', 'ESTDUR', 'Duration'],
  },
  startedAt: { type: instantType, labels: ['ACTSTART', 'Actual start', 'Started'] },
  finishedAt: {
    type: instantType,
    labels: ['ACTFINISH', 'Actual finish', 'Finished', 'Completed on', 'Completed date'],
  },
  ...coordinateFields,
};

export const workOrdersType = defineTableType<WorkOrderRow>({
  name: 'workorders',
  description: 'Open work orders and history',
  table: workOrders,
  fields,
  idColumns: [
    { fieldName: 'parentWonum', columnName: 'parentWoId', reference: workOrderReference },
  ],
  extraSelection: {
    hasActuals,
    hasAppStatus: sql`exists (
      select from ${recordHistory}
      where ${eq(recordHistory.recordId, workOrders.id)} and ${isNotNull(recordHistory.status)})`,
  },
  getExtraValues: () => ({ changedBy: null, changedAt: new Date().toISOString() }),

  adjustRow({ report }, { line, row, storedRow }) {
    // An old file must not reopen the work that the crew has done since.
    if (
      storedRow?.hasAppStatus &&
      STATUSES.indexOf(row.status) < STATUSES.indexOf(storedRow.status)
    ) {
      report.addNotice('The status stays, because the work has advanced in the app.', line);
      return { ...row, ...pick(storedRow, ['status', 'startedAt', 'finishedAt']) };
    }
    if (row.finishedAt && row.status !== 'COMP' && row.status !== 'CLOSE') {
      report.addNotice('finishedAt is left empty, because the status is not COMP or CLOSE.', line);
      return { ...row, finishedAt: null };
    }
    return row;
  },

  checkChanges(context, changes) {
    checkCoordinates(context, changes);
    for (const { line, row, changedFields } of changes) {
      if (row.status === 'CAN' && row.hasActuals && changedFields.includes('status')) {
        const message = `${row.wonum} has labor or materials, so it cannot be cancelled. Close it.`;
        context.report.addProblem(line, 'status', message);
      }
      if (row.startedAt && row.finishedAt && row.finishedAt < row.startedAt) {
        const message = `The finish, ${row.finishedAt}, is before the start, ${row.startedAt}.`;
        context.report.addProblem(line, 'finishedAt', message);
      }
      if (row.dueTime && !row.dueDate) {
        context.report.addProblem(line, 'dueTime', `"${row.dueTime}" needs a dueDate.`);
      }
    }
  },
});
