import { maxBy } from 'es-toolkit/array/maxBy';

import { matchesCode } from '../scan/codes';
import type { BinAddress, BinStock, Item } from './types';

export function getSource(payload: { fromStoreroom: string; fromBin: string }): BinAddress {
  return { storeroom: payload.fromStoreroom, bin: payload.fromBin };
}

export function getDestination(payload: { toStoreroom: string; toBin: string }): BinAddress {
  return { storeroom: payload.toStoreroom, bin: payload.toBin };
}

export function isSameBin(left: BinAddress, right: BinAddress): boolean {
  return left.storeroom === right.storeroom && left.bin === right.bin;
}

export function findBin(item: Item | undefined, address: BinAddress): BinStock | undefined {
  return item?.balances.find((stock) => isSameBin(stock, address));
}

/** Gives a typed bin the spelling of the item's bin with that code. A new bin is uppercase. */
export function resolveTypedBin(
  item: Item | undefined,
  { storeroom, bin }: BinAddress,
): BinAddress {
  const stock = item?.balances.find(
    (other) => other.storeroom === storeroom && matchesCode(bin, other.bin),
  );
  return { storeroom, bin: stock?.bin ?? bin.trim().toUpperCase() };
}

/** Returns the fullest bin of `preferredStoreroom` if it has stock, or else the fullest of all. */
export function chooseDefaultBin(
  { balances }: Item,
  preferredStoreroom: string | null,
): BinStock | undefined {
  const preferredBins = balances.filter(
    ({ storeroom, currentBal }) => storeroom === preferredStoreroom && currentBal > 0,
  );
  return maxBy(preferredBins.length > 0 ? preferredBins : balances, ({ currentBal }) => currentBal);
}
