import { plannedMaterials } from '../../../database/schema/inventory.js';
import {
  safetyItems,
  safetyItemType,
  workOrderTasks,
} from '../../../database/schema/workOrders.js';
import { defineTableType } from '../tableType.js';
import { createEnumType } from '../values/choices.js';
import { positiveQuantityType, wholeNumberType } from '../values/numbers.js';
import { createTextType } from '../values/text.js';
import {
  createDescriptionField,
  itemField,
  positionField,
  workOrderField,
  workOrderIdColumn,
} from './commonFields.js';
import { statusType } from './workOrderFields.js';

const wonum = { ...workOrderField, isKey: true };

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

export const plannedMaterialsType = defineTableType({
  name: 'plannedmaterials',
  description: 'The parts planned for work orders',
  table: plannedMaterials,
  idColumns: [workOrderIdColumn],
  canDelete: true,
  fields: {
    wonum,
    itemnum: { ...itemField, isKey: true },
    qty: { type: positiveQuantityType, isRequired: true, labels: ['ITEMQTY', 'Quantity'] },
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
    text: { type: createTextType(1000), isRequired: true, labels: ['Description'] },
  },
});
