import { inventoryBalances } from '../../../database/schema/inventory.js';
import type { RecordChange } from '../../sync/BatchHistory.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { BatchContext } from '../../sync/handler.js';
import { balanceRecordType } from '../balances.js';
import { itemRecordType } from '../items.js';
import { loadStorerooms } from '../storerooms.js';
import { balanceLock, buildBalanceKey, itemLock, type BalanceRow } from './locks.js';

type Source = Record<'itemnum' | 'fromStoreroom' | 'fromBin', string>;
type Destination = Record<'itemnum' | 'toStoreroom' | 'toBin', string>;

export async function getSourceBalance(
  { rows }: BatchContext,
  { itemnum, fromStoreroom, fromBin }: Source,
): Promise<BalanceRow> {
  await rows.get(itemLock, itemnum);
  return rows.get(balanceLock, buildBalanceKey(fromStoreroom, fromBin, itemnum));
}

/** Returns the destination's balance, after creating it if the item is new to that bin. */
export async function ensureDestinationBalance(
  context: BatchContext,
  { itemnum, toStoreroom: storeroom, toBin: bin }: Destination,
): Promise<BalanceRow> {
  const key = buildBalanceKey(storeroom, bin, itemnum);
  const balance = await context.rows.find(balanceLock, key);
  if (balance) return balance;

  if (!(await context.loadOnce(loadStorerooms)).some(({ id }) => id === storeroom)) {
    throw new BusinessRuleError('notFound', `Storeroom ${storeroom} was not found.`);
  }
  await context.insertRow(inventoryBalances, {
    siteId: context.user.siteId,
    itemnum,
    storeroom,
    bin,
  });
  return context.rows.get(balanceLock, key);
}

/** Returns the two records that show `balance`: itself and its item. */
export async function getBinChanges(
  { rows }: BatchContext,
  { id, balanceKey, itemnum }: BalanceRow,
): Promise<RecordChange[]> {
  const item = await rows.get(itemLock, itemnum);
  return [
    { recordType: itemRecordType, id: item.id, naturalKey: itemnum },
    { recordType: balanceRecordType, id, naturalKey: balanceKey },
  ];
}
