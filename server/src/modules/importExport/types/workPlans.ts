import {
  safetyItems,
  safetyItemType,
  workOrderTasks,
} from '../../../database/schema/workOrders.js';
import { defineTableType } from '../tableType.js';
import { createEnumType } from '../values/choices.js';
import { wholeNumberType } from '../values/numbers.js';
import { createDescriptionField, positionField, workOrderField } from './commonFields.js';
import { workOrderReference } from './references.js';
import { statusType } from './workOrders.js';

const wonum = { ...workOrderField, isKey: true };
const workOrderIdColumn = { fieldName: 'wonum', columnName: 'woId', reference: workOrderReference };

export const tasksType = defineTableType({
  name: 'tasks',
  description: 'The tasks of work orders',
  table: workOrderTasks,
  idColumns: [workOrderIdColumn],
  canDelete: true,
  fields: {
    wonum,
    taskId: { type: wholeNumberType, isKey: true, labels: ['Task', 'Sequence', 'Step'] },
    description: createDescriptionField('Task description', 'Summary'),
    status: { type: statusType, defaultValue: 'APPR' },
  },
});

export const safetyPlansType = defineTableType({
  name: 'safetyplans',
  description: 'The hazards, precautions and lockouts of work orders',
  table: safetyItems,
  idColumns: [workOrderIdColumn],
  canDelete: true,
  fields: {
    wonum,
    position: { ...positionField, isKey: true },
    type: {
      type: createEnumType(safetyItemType.enumValues, { lockout: ['Tag out', 'LOTO'] }),
      isRequired: true,
      labels: ['Kind'],
    },
    text: createDescriptionField('Description'),
  },
});
