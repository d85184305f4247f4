import { pick, round } from 'es-toolkit';

import { insertRows } from '../../../database/queries.js';
import {
  inventoryBalances,
  inventoryMovements,
  items,
  storerooms,
} from '../../../database/schema/inventory.js';
import type { SiteContext } from '../context.js';
import type { Change, Field, ImportType, ProblemCollector } from '../importType.js';
import { saveInBatches } from '../saveInBatches.js';
import { defineTableType } from '../tableType.js';
import { moneyType, quantityType, signedQuantityType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { barcodeType } from '../values/text.js';
import { createDescriptionField, createKeyField, itemField, unitField } from './commonFields.js';
import { storeroomReference } from './references.js';

type BalanceRow = typeof inventoryBalances.$inferSelect;

const storeroomField: Field = {
  type: createReferenceType(storeroomReference),
  labels: ['STORELOC', 'Warehouse', 'Store', 'LOCATION'],
};

/** `|` separates the parts of a balance's key. */
function checkKeyPart(fieldName: string, code: string, addProblem: ProblemCollector): void {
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
    reorderPoint: { type: quantityType, labels: ['MINLEVEL', 'Reorder level', 'Minimum', 'Min'] },
    barcode: { type: barcodeType, labels: ['UPC', 'EAN', 'GTIN'] },
  },
});

const binsType = defineTableType<BalanceRow>({
  name: 'balances',
  description: 'The stock of each item in each bin, posted to the ledger',
  table: inventoryBalances,
  fields: {
    itemnum: { ...itemField, isKey: true },
    storeroom: { ...storeroomField, isKey: true },
    bin: createKeyField({ labels: ['BINNUM'] }),
    currentBal: {
      type: signedQuantityType,
      isRequired: true,
      labels: [
        'CURBAL',
        'Current balance',
        'Balance',
        'On hand',
        'Quantity on hand',
        'Quantity',
        'Qty',
      ],
    },
  },
  checkRow({ row }, addProblem, { getSite }) {
    checkKeyPart('bin', row.bin, addProblem);
    if (row.currentBal < 0 && !getSite().allowsNegativeBalances) {
      addProblem(
        'currentBal',
        `${row.currentBal} is negative. Correct it, or use "sites update --negative-balances allow".`,
      );
    }
  },
});

/** A balance is the sum of its movements, so a new bin starts empty and the difference is posted. */
async function postBalances(
  { database, getSite }: SiteContext,
  changes: Change<BalanceRow>[],
): Promise<void> {
  const newBins: (typeof inventoryBalances.$inferInsert)[] = [];
  const movements: (typeof inventoryMovements.$inferInsert)[] = [];
  for (const { row, storedRow } of changes) {
    const bin = { ...pick(row, ['itemnum', 'storeroom', 'bin']), siteId: getSite().siteId };
    const qty = round(row.currentBal - (storedRow?.currentBal ?? 0), 2);
    if (!storedRow) newBins.push(bin);
    if (qty !== 0) movements.push({ ...bin, qty, type: storedRow ? 'adjustment' : 'opening' });
  }
  await insertRows(database, inventoryBalances, newBins);
  await insertRows(database, inventoryMovements, movements);
}

export const balancesType: ImportType<BalanceRow> = {
  ...binsType,
  saveChanges: (context, changes) =>
    saveInBatches(context, inventoryBalances, changes, (batch) => postBalances(context, batch)),
};
