import type { SyncRecord } from '../../api/types';
import { deleteUnlistedRecords, upsertRecords } from '../../database/recordTable';
import {
  getRecordKey,
  getReferenceKey,
  type RecordReference,
} from '../../domain/records/recordKeys';
import { getReferences } from '../../domain/transactions/reducers';
import type { Unsubscribe } from '../../platform/coreAdapters';
import { selectChangedRecords } from '../../stores/queueStore';
import type { UserContext } from '../context';
import type { TransactionQueue } from '../sync/TransactionQueue';

/** Writes and deletes server copies, and keeps the pending records in step with them. */
export class RecordStorage {
  private readonly displayedReferences = new Set<RecordReference>();

  constructor(
    private readonly context: UserContext,
    private readonly queue: TransactionQueue,
  ) {}

  /** Returns whether any of `records` was new or different. */
  async storeRecords(records: SyncRecord[]): Promise<boolean> {
    const { database, queueStore } = this.context;
    const changedCount = await database.runCacheTransaction((runner) =>
      upsertRecords(runner, records),
    );
    if (changedCount === 0) return false;

    const storedKeys = new Set(records.map(getRecordKey));
    const queuedReferences = queueStore.getState().transactions.flatMap(getReferences);
    if (queuedReferences.some((reference) => storedKeys.has(getReferenceKey(reference)))) {
      await this.queue.load();
    }
    return true;
  }

  /** Protects a record that is on screen from deletion, until the returned function is called. */
  retainRecord(reference: RecordReference): Unsubscribe {
    this.displayedReferences.add(reference);
    return () => this.displayedReferences.delete(reference);
  }

  /**
   * Deletes the copies that no manifest lists and nothing refers to. The manifests were read at
   * `appliedBatchCount`, so the records of later batches stay as well.
   */
  async deleteUnusedRecords(appliedBatchCount: number): Promise<void> {
    await this.queue.runWithoutWrites((state) => {
      const changedRecords = [...selectChangedRecords(state, appliedBatchCount).values()];
      const retainedReferences = [
        ...this.displayedReferences,
        ...state.transactions.flatMap(getReferences),
        ...changedRecords.map(({ type, data }) => ({ type, id: data.id })),
      ];
      return this.context.database.runTransaction((runner) =>
        deleteUnlistedRecords(runner, retainedReferences),
      );
    });
  }
}
