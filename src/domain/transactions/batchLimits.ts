import type { Transaction } from '../../api/types';

const MAX_BATCH_ITEM_COUNT = 5_000;
/** The server's limit of 10 MB, less room for the request's envelope. */
const MAX_BATCH_BYTE_COUNT = 9_990_000;
const WARNING_RATIO = 0.8;

export interface BatchSize {
  itemCount: number;
  byteCount: number;
}

/** Returns the fields that the server receives. */
export function pickRequestFields({ localId, kind, payload, createdAt }: Transaction): Transaction {
  return { localId, kind, payload, createdAt } as Transaction;
}

export function measureByteCount(transactions: Transaction[]): number {
  return new TextEncoder().encode(JSON.stringify(transactions.map(pickRequestFields))).length;
}

/** A batch is never split, so the whole queue must fit in one. */
export function getBatchLimitStatus({
  itemCount,
  byteCount,
}: BatchSize): 'under' | 'near' | 'over' {
  const ratio = Math.max(itemCount / MAX_BATCH_ITEM_COUNT, byteCount / MAX_BATCH_BYTE_COUNT);
  if (ratio > 1) return 'over';
  return ratio >= WARNING_RATIO ? 'near' : 'under';
}
