import { partition, pick, round } from 'es-toolkit';

import { insertRows, isAnyOf } from '../../../database/queries.js';
import { inventoryBalances, inventoryMovements } from '../../../database/schema/inventory.js';
import type { SiteContext } from '../context.js';
import type { Change, ImportType } from '../importType.js';
import { ConcurrentChangeError } from '../tables/ConcurrentChangeError.js';
import { defineTableType } from '../tables/tableType.js';
import { signedQuantityType } from '../values/numbers.js';
import { createKeyField, itemField } from './commonFields.js';
import { checkKeyPart, storeroomField } from './inventory.js';

type BalanceRow = typeof inventoryBalances.$inferSelect;

const balanceTableType = defineTableType<BalanceRow>({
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

function getBin({ getSite }: SiteContext, row: BalanceRow): typeof inventoryBalances.$inferInsert {
  return { siteId: getSite().siteId, ...pick(row, ['itemnum', 'storeroom', 'bin']) };
}

/** A trigger posts the balance of a new bin to the ledger as its opening movement. */
async function createBins(context: SiteContext, changes: Change<BalanceRow>[]): Promise<void> {
  const bins = changes.map(({ row }) => ({ ...getBin(context, row), currentBal: row.currentBal }));
  await insertRows(context.database, inventoryBalances, bins);
}

async function postAdjustments(context: SiteContext, changes: Change<BalanceRow>[]): Promise<void> {
  const { id, currentBal } = inventoryBalances;
  const ids = changes.map(({ row }) => row.id);
  const lockedRows = await context.database
    .select({ id, currentBal })
    .from(inventoryBalances)
    .where(isAnyOf(id, ids))
    .orderBy(id)
    .for('no key update');
  const balancesById = new Map(lockedRows.map((row) => [row.id, row.currentBal]));

  const adjustments = changes.map(({ row, storedRow }) => {
    const storedBal = storedRow?.currentBal ?? 0;
    if (balancesById.get(row.id) !== storedBal) throw new ConcurrentChangeError();
    const qty = round(row.currentBal - storedBal, 2);
    return { ...getBin(context, row), type: 'adjustment' as const, qty };
  });
  await insertRows(context.database, inventoryMovements, adjustments);
}

export const balancesType: ImportType<BalanceRow> = {
  ...balanceTableType,
  async saveChanges(context, changes) {
    const [creations, updates] = partition(changes, ({ storedRow }) => !storedRow);
    await createBins(context, creations);
    await postAdjustments(context, updates);
  },
};
