import { isString } from 'es-toolkit';

import { workOrderStatus, workType } from '../../../database/schema/workOrders.js';
import { STATUS_LABELS } from '../../workOrders/workflow.js';
import type { Field } from '../importType.js';
import { createChoiceType, createEnumType } from '../values/choices.js';
import { dateType, instantType, timeOfDateType, timeType } from '../values/dates.js';
import { createHoursType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import {
  assetField,
  coordinateFields,
  createDescriptionField,
  createKeyField,
  createParentField,
  locationField,
  workOrderField,
} from './commonFields.js';
import { userReference } from './references.js';

export const STATUS_WORDS = {
  WAPPR: [STATUS_LABELS.WAPPR, 'Waiting on approval', 'Waiting for approval', 'Requested'],
  APPR: [STATUS_LABELS.APPR, 'Open'],
  WMATL: [STATUS_LABELS.WMATL, 'Waiting on material', 'Waiting for material', 'Waiting for parts'],
  INPRG: [STATUS_LABELS.INPRG, 'Started'],
  COMP: [STATUS_LABELS.COMP, 'Complete', 'Done'],
  CLOSE: [STATUS_LABELS.CLOSE],
  CAN: [STATUS_LABELS.CAN, 'Canceled'],
};

export const statusType = createEnumType(workOrderStatus.enumValues, STATUS_WORDS);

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

export const workOrderFields: Record<string, Field> = {
  wonum: createKeyField(workOrderField),
  description: createDescriptionField(
    'Work order description',
    'WO description',
    'Summary',
    'Title',
  ),
  longDescription: {
    type: createTextType(10_000),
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
    labels: [
      'REPORTDATE',
      'Reported date',
      'Date reported',
      'Reported',
      'Created',
      'Created on',
      'Date created',
      'Created date',
    ],
    // History would otherwise sort as the newest work, reported after it was finished.
    defaultValue: ({ startedAt, finishedAt }) =>
      [startedAt, finishedAt].find(isString) ?? new Date().toISOString(),
  },
  dueDate: { type: dateType, labels: ['TARGCOMPDATE', 'Target finish', 'Due'] },
  dueTime: { type: timeType, sharedColumn: { fieldName: 'dueDate', type: timeOfDateType } },
  scheduledDate: { type: dateType, labels: ['SCHEDSTART', 'Scheduled start', 'Scheduled'] },
  estimatedHours: {
    type: createHoursType({ max: 10_000 }),
    labels: ['ESTLABHRS', 'Estimated labor hours', 'Est. hours', 'ESTDUR', 'Duration'],
  },
  startedAt: { type: instantType, labels: ['ACTSTART', 'Actual start', 'Started'] },
  finishedAt: {
    type: instantType,
    labels: [
      'ACTFINISH',
      'Actual finish',
      'Finished',
      'Completed on',
      'Completed date',
      'Date completed',
      'Completion date',
    ],
  },
  ...coordinateFields,
};
