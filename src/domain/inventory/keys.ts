import type { BinAddress } from './types';

const SHELF_NUMBER_LENGTH = 6;

export function buildBalanceId({ storeroom, bin }: BinAddress, itemnum: string): string {
  return [storeroom, bin, itemnum].join('|');
}

/** Only `itemnum` can contain the separator. */
export function parseBalanceId(balanceId: string): BinAddress & { itemnum: string } {
  const [storeroom = '', bin = '', ...itemnumParts] = balanceId.split('|');
  return { storeroom, bin, itemnum: itemnumParts.join('|') };
}

/** An issue is always line 0 of its transaction. */
export function buildMovementId(localId: string, lineIndex = 0): string {
  return `${localId}:${lineIndex}`;
}

/** Pads the numbers in `bin` as the server does, so that A-2 sorts before A-10. */
export function buildShelfKey(bin: string): string {
  return bin.replace(/\d+/g, (digits) =>
    digits.replace(/^0+/, '').padStart(SHELF_NUMBER_LENGTH, '0'),
  );
}
