import { plannedMaterials } from '../../../database/schema/inventory.js';
import {
  safetyItems,
  safetyItemType,
  workOrderTasks,
} from '../../../database/schema/workOrders.js';
import { defineTableType } from '../tables/tableType.js';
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

const workOrderKeyField = { ...workOrderField, isKey: true };

export const tasksType = defineTableType({
  name: 'tasks',
  description: 'The tasks of work orders',
  table: workOrderTasks,
  idColumns: [workOrderIdColumn],
  canDelete: true,
  fields: {
    wonum: workOrderKeyField,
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
    wonum: workOrderKeyField,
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
    wonum: workOrderKeyField,
    position: { ...positionField, isKey: true },
    type: {
      type: createEnumType(safetyItemType.enumValues, { lockout: ['Tag out', 'LOTO'] }),
      isRequired: true,
      labels: ['Kind'],
    },
    text: { type: createTextType(1000), isRequired: true, labels: ['Description'] },
  },
});
