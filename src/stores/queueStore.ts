import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncRecord } from '../api/types';
import type { RecordMap } from '../domain/records/recordKeys';
import type { PendingTransaction } from '../domain/transactions/types';

export interface QueueState {
  /** In creation order. */
  transactions: PendingTransaction[];
  byteCount: number;
  /** The stored copies of the records that `transactions` refer to. */
  serverCopies: RecordMap;
  /** The records that `transactions` change or create, with all of them applied. */
  pendingRecords: RecordMap;
  /** The number of items whose batch is being sent or resolved now. */
  sendingCount: number;
  /** The number of batches applied since the app started. */
  appliedBatchCount: number;
  /** The copies that those batches returned. They replace what an earlier read put in the cache. */
  syncedRecords: ReadonlyMap<string, { record: SyncRecord; batchNumber: number }>;
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(): QueueStore {
  return createStore<QueueState>(() => ({
    transactions: [],
    byteCount: 0,
    serverCopies: new Map(),
    pendingRecords: new Map(),
    sendingCount: 0,
    appliedBatchCount: 0,
    syncedRecords: new Map(),
  }));
}

/** Returns this device's changes that are missing from a read made at `appliedBatchCount`. */
export function selectChangedRecords(
  { pendingRecords, syncedRecords }: Pick<QueueState, 'pendingRecords' | 'syncedRecords'>,
  appliedBatchCount: number,
): RecordMap {
  const changedRecords = new Map(pendingRecords);
  for (const [key, { record, batchNumber }] of syncedRecords) {
    if (batchNumber > appliedBatchCount && !changedRecords.has(key)) {
      changedRecords.set(key, record);
    }
  }
  return changedRecords;
}
