import { round } from 'es-toolkit/math/round';

import type { BinStock, CountStatus } from './types';

export const VARIANCE_THRESHOLD_PERCENT = 10;

/** The statuses of a count that reconciling would change the balance for. */
export const OPEN_COUNT_STATUSES: CountStatus[] = ['differs', 'flagged'];

export interface Variance {
  qty: number;
  /** With one decimal, and above the threshold when flagged. `null` against a balance of 0. */
  percent: number | null;
  status: Exclude<CountStatus, 'reconciled'>;
}

/** Returns `countedQty - currentBal`, flagged when it exceeds `VARIANCE_THRESHOLD_PERCENT`. */
export function calculateVariance(countedQty: number, currentBal: number): Variance {
  const qty = round(countedQty - currentBal, 2);
  if (qty === 0) return { qty: 0, percent: 0, status: 'matches' };
  if (currentBal === 0) return { qty, percent: null, status: 'flagged' };
  // Whole hundredths divide exactly at the threshold, where 0.07 / 0.7 does not.
  const exactPercent = Math.abs((100 * Math.round(qty * 100)) / Math.round(currentBal * 100));
  const percent = round(exactPercent, 1);
  if (exactPercent <= VARIANCE_THRESHOLD_PERCENT) return { qty, percent, status: 'differs' };
  return { qty, percent: Math.max(percent, VARIANCE_THRESHOLD_PERCENT + 0.1), status: 'flagged' };
}

/** Returns the balance that was on record at the time of a count. */
export function getBalanceAtCount(physicalCount: number, variance: number): number {
  return round(physicalCount - variance, 2);
}

/** Returns the variance of the last count of a bin, against the balance at that time. */
export function getLastCountVariance({ physicalCount, variance }: BinStock): Variance {
  const countedQty = physicalCount ?? 0;
  return calculateVariance(countedQty, getBalanceAtCount(countedQty, variance ?? 0));
}

export function hasOpenCount({ countStatus }: BinStock): boolean {
  return countStatus !== null && OPEN_COUNT_STATUSES.includes(countStatus);
}
