import { sortBy } from 'es-toolkit/array/sortBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SyncRecord } from '../../api/types';
import type { ReducerContext } from '../transactions/types';
import { findBin, isSameBin } from './bins';
import { buildBalanceId, buildMovementId, buildShelfKey } from './keys';
import type { BinAddress, BinStock, Item, Movement, StockStatus } from './types';
import { calculateVariance, getBalanceAtCount } from './variance';

type Line = Pick<Movement, 'type' | 'qty'> &
  Partial<Pick<Movement, 'woId' | 'wonum' | 'occurredAt'>>;

const EMPTY_BIN = {
  currentBal: 0,
  countLocalId: null,
  physicalCount: null,
  countedAt: null,
  countedByName: null,
  variance: null,
  countStatus: null,
  reconciledCountAt: null,
};

function getStockStatus(totalBal: number, reorderPoint: number | null): StockStatus {
  if (totalBal <= 0) return 'out';
  return reorderPoint !== null && totalBal <= reorderPoint ? 'low' : 'inStock';
}

/** Predicts what one transaction does to an item, its balances and the ledger. */
export class StockProjection {
  private readonly changedBins: BinStock[] = [];
  private readonly movements: Movement[] = [];

  constructor(
    private readonly context: ReducerContext,
    private readonly item: Item,
  ) {}

  /** Returns an empty bin if the item is new to `address`. */
  getBin({ storeroom, bin }: BinAddress): BinStock {
    const storeroomName = this.context.getRecord('storeroom', storeroom)?.description ?? storeroom;
    const newBin = { ...EMPTY_BIN, storeroom, storeroomName, bin, shelfKey: buildShelfKey(bin) };
    return findBin(this.item, newBin) ?? newBin;
  }

  /** Adds `line.qty`, which is negative when stock leaves, to the bin at `address`. */
  moveStock(address: BinAddress, line: Line): void {
    const stock = this.getBin(address);
    const { physicalCount, variance, countedAt, reconciledCountAt } = stock;
    const currentBal = round(stock.currentBal + line.qty, 2);
    this.addLine(stock, line);

    if (this.isDatedBefore(reconciledCountAt)) {
      this.addLine(stock, { type: 'offset', qty: -line.qty });
    } else if (physicalCount !== null && variance !== null && this.isDatedBefore(countedAt)) {
      const balanceAtCount = getBalanceAtCount(physicalCount, variance - line.qty);
      const { qty, status } = calculateVariance(physicalCount, balanceAtCount);
      this.setBin({ ...stock, currentBal, variance: qty, countStatus: status });
    } else {
      this.setBin({ ...stock, currentBal });
    }
  }

  addLine({ storeroom, storeroomName, bin }: BinStock, line: Line): void {
    const { localId, createdAt, author } = this.context;
    this.movements.push({
      id: buildMovementId(localId, this.movements.length),
      recordVersion: '',
      localId,
      itemnum: this.item.itemnum,
      storeroom,
      storeroomName,
      bin,
      returnableQty: line.type === 'issue' ? -line.qty : 0,
      occurredAt: createdAt,
      enteredByName: author.user.displayName,
      woId: null,
      wonum: null,
      ...line,
    });
  }

  setBin(stock: BinStock): void {
    this.changedBins.push(stock);
  }

  getRecords(): SyncRecord[] {
    const { item, changedBins } = this;
    const { itemnum, description, issueUnit, barcode } = item;
    const otherBins = item.balances.filter(
      (stock) => !changedBins.some((changed) => isSameBin(changed, stock)),
    );
    const balances = sortBy([...otherBins, ...changedBins], ['storeroom', 'shelfKey', 'bin']);
    const totalBal = round(
      sumBy(balances, ({ currentBal }) => currentBal),
      2,
    );
    const stockStatus = getStockStatus(totalBal, item.reorderPoint);
    const itemFields = { recordVersion: '', itemnum, description, issueUnit, barcode };
    return [
      { type: 'item', data: { ...item, balances, totalBal, stockStatus } },
      ...changedBins.map((stock): SyncRecord => ({
        type: 'balance',
        data: { id: buildBalanceId(stock, itemnum), ...itemFields, ...stock },
      })),
      ...this.movements.map((data): SyncRecord => ({ type: 'movement', data })),
    ];
  }

  private isDatedBefore(instant: string | null): boolean {
    return instant !== null && this.context.createdAt < instant;
  }
}
