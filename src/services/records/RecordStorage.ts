import type { SyncRecord } from '../../api/types';
import { upsertRecordBodies, upsertRecords } from '../../database/recordWrites';
import { deleteUnlistedRecords, unmarkMatchingRecords } from '../../database/uncheckedRecordTable';
import {
  getRecordReference,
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
  private readonly waitingBodies: string[] = [];
  private waitingWrite: Promise<void> | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly queue: TransactionQueue,
  ) {}

  /** Returns whether any of `records` was new or different. */
  async storeRecords(records: SyncRecord[]): Promise<boolean> {
    const changedCount = await this.context.database.runCacheTransaction((runner) =>
      upsertRecords(runner, records),
    );
    if (changedCount > 0) await this.reloadQueuedRecords(records.map(getRecordReference));
    return changedCount > 0;
  }

  /**
   * Stores `jsonBody`, the server's answer to a request for `references`, which a stored manifest
   * lists. Bodies that wait for SQLite share one commit, because a commit rewrites most index pages.
   */
  async storeChunk(references: RecordReference[], jsonBody: string): Promise<void> {
    this.waitingBodies.push(jsonBody);
    this.waitingWrite ??= this.context.database.runQuery((runner) => {
      this.waitingWrite = null;
      return upsertRecordBodies(runner, this.waitingBodies.splice(0));
    });
    await this.waitingWrite;
    await this.reloadQueuedRecords(references);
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
        ...changedRecords.map(getRecordReference),
      ];
      return this.context.database.runTransaction(async (runner) => {
        await deleteUnlistedRecords(runner, retainedReferences);
        await unmarkMatchingRecords(runner);
      });
    });
  }

  private async reloadQueuedRecords(storedReferences: RecordReference[]): Promise<void> {
    const queuedReferences = this.context.queueStore.getState().transactions.flatMap(getReferences);
    if (queuedReferences.length === 0) return;
    const storedKeys = new Set(storedReferences.map(getReferenceKey));
    if (queuedReferences.some((reference) => storedKeys.has(getReferenceKey(reference)))) {
      await this.queue.load();
    }
  }
}
