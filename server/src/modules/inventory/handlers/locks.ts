import { inventoryBalances, items } from '../../../database/schema/inventory.js';
import type { LockRequest, RowLock } from '../../sync/LockedRows.js';

export type BalanceRow = typeof inventoryBalances.$inferSelect;

/** Every change to an item's stock takes this lock, which also covers the creation of a bin. */
export const itemLock: RowLock<typeof items> = {
  table: items,
  key: items.itemnum,
  describeMissingRow: (itemnum) => `Item ${itemnum} was not found.`,
};

export const balanceLock: RowLock<typeof inventoryBalances> = {
  table: inventoryBalances,
  key: inventoryBalances.balanceKey,
  describeMissingRow: (key) => `This item is not stocked in bin ${key.split('|')[1]}.`,
};

export function buildBalanceKey(storeroom: string, bin: string, itemnum: string): string {
  return [storeroom, bin, itemnum].join('|');
}

export function getBinLocks(storeroom: string, bin: string, itemnum: string): LockRequest[] {
  return [
    { lock: itemLock, key: itemnum },
    { lock: balanceLock, key: buildBalanceKey(storeroom, bin, itemnum) },
  ];
}
