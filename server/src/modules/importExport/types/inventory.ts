import { items, storerooms } from '../../../database/schema/inventory.js';
import type { Field, ProblemCollector } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { moneyType, quantityType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { barcodeType } from '../values/text.js';
import { createDescriptionField, createKeyField, itemField, unitField } from './commonFields.js';
import { storeroomReference } from './references.js';

export const storeroomField: Field = {
  type: createReferenceType(storeroomReference),
  labels: ['STORELOC', 'Warehouse', 'Store', 'LOCATION'],
};

/** `|` separates the parts of a balance's key. */
export function checkKeyPart(fieldName: string, code: string, addProblem: ProblemCollector): void {
  if (code.includes('|')) addProblem(fieldName, `"${code}" contains "|". Use another character.`);
}

export const storeroomsType = defineTableType<typeof storerooms.$inferSelect>({
  name: 'storerooms',
  description: 'Storerooms',
  table: storerooms,
  fields: {
    storeroom: createKeyField(storeroomField),
    description: createDescriptionField('Storeroom name'),
  },
  checkRow: ({ row }, addProblem) => checkKeyPart('storeroom', row.storeroom, addProblem),
});

export const itemsType = defineTableType({
  name: 'items',
  description: 'The parts catalog',
  table: items,
  fields: {
    itemnum: createKeyField(itemField),
    description: createDescriptionField(
      'Item description',
      'Item name',
      'Part description',
      'Part name',
    ),
    issueUnit: {
      type: unitField.type,
      labels: ['Unit', 'Unit of measure', 'UOM'],
      defaultValue: 'each',
    },
    unitCost: {
      type: moneyType,
      labels: [
        'AVGCOST',
        'Average cost',
        'STDCOST',
        'Standard cost',
        'Cost',
        'Unit price',
        'Price',
      ],
    },
    reorderPoint: {
      type: quantityType,
      labels: ['MINLEVEL', 'Reorder level', 'Minimum', 'Min', 'Min qty'],
    },
    barcode: { type: barcodeType, labels: ['UPC', 'EAN', 'GTIN'] },
  },
});
