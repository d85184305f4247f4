import type { SyncRecord } from '../../api/types';
import {
  serializeRecords,
  upsertRecords,
  upsertSerializedRecords,
} from '../../database/recordTable';
import {
  deleteUnlistedRecords,
  markUnchecked,
  unmarkMatchingRecords,
} from '../../database/uncheckedRecordTable';
import { excludeVersions, type ManifestEntry } from '../../domain/records/manifests';
import {
  getRecordKey,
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
  private readonly waitingChunks: string[] = [];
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
    if (changedCount > 0) await this.reloadQueuedRecords(records);
    return changedCount > 0;
  }

  /** Stores the server's answer to a request for `entries`, which a stored manifest lists. */
  async storeListedRecords(entries: ManifestEntry[], records: SyncRecord[]): Promise<void> {
    const { database } = this.context;
    const versions = records.map(({ type, data }) => ({
      type,
      id: data.id,
      recordVersion: data.recordVersion,
    }));
    const unmatchedEntries = excludeVersions(entries, versions);
    await this.storeChunk(serializeRecords(records));
    if (unmatchedEntries.length > 0) {
      await database.runQuery((runner) => markUnchecked(runner, unmatchedEntries));
    }
    await this.reloadQueuedRecords(records);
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

  /** Chunks that wait for SQLite share one commit, because each commit rewrites most index pages. */
  private storeChunk(json: string): Promise<void> {
    this.waitingChunks.push(json);
    this.waitingWrite ??= this.context.database.runQuery((runner) => {
      this.waitingWrite = null;
      return upsertSerializedRecords(runner, this.waitingChunks.splice(0));
    });
    return this.waitingWrite;
  }

  private async reloadQueuedRecords(storedRecords: SyncRecord[]): Promise<void> {
    const { transactions } = this.context.queueStore.getState();
    const queuedKeys = new Set(transactions.flatMap(getReferences).map(getReferenceKey));
    if (storedRecords.some((record) => queuedKeys.has(getRecordKey(record))))
      await this.queue.load();
  }
}
