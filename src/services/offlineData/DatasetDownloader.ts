import { Semaphore } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { sum } from 'es-toolkit/math/sum';

import { hasStatus } from '../../api/errors';
import { CONCURRENT_CHUNK_COUNT, DOWNLOAD_CHUNK_SIZE } from '../../constants/config';
import { deleteDataset, updateDataset, type DatasetStatus } from '../../database/datasetTable';
import { estimateDatasetByteCount, updateEntries } from '../../database/manifestTable';
import { markUnchecked } from '../../database/uncheckedRecordTable';
import type { ManifestEntry } from '../../domain/records/manifests';
import type { UserContext } from '../context';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';
import { fetchChunk } from './fetchChunk';
import { planDownload, type DownloadPlan, type ServerReader } from './planDownload';
import { ProgressCounter } from './ProgressCounter';
import { waitForAllTasks } from './waitForAllTasks';

/** More chunks than requests, so that the network stays busy while chunks are being stored. */
const MAX_UNSTORED_CHUNK_COUNT = 8;

/** First download, resume and refresh: compare each manifest with the store and fetch what differs. */
export class DatasetDownloader {
  private readonly requestSemaphore = new Semaphore(CONCURRENT_CHUNK_COUNT);
  private readonly chunkSemaphore = new Semaphore(MAX_UNSTORED_CHUNK_COUNT);

  constructor(
    private readonly context: UserContext,
    private readonly sync: SyncService,
    private readonly storage: RecordStorage,
  ) {}

  /** Returns the number of records that it fetched. */
  async downloadDatasets(datasets: DatasetStatus[], signal: AbortSignal): Promise<number> {
    const { database, queueStore, offlineDataStore } = this.context;
    const { appliedBatchCount } = queueStore.getState();
    const progress = new ProgressCounter(offlineDataStore, datasets.length);
    const fetchedCounts = await waitForAllTasks(
      datasets.map(async (dataset) => {
        try {
          return await this.downloadDataset(dataset, progress, signal);
        } catch (error) {
          if (!hasStatus(error, 403) || error.code !== 'forbidden') throw error;
          // The user may no longer download this data set.
          await database.runQuery((runner) => deleteDataset(runner, dataset.name));
          progress.setDatasetProgress(dataset.name, { storedCount: 0, totalCount: 0 });
          return 0;
        }
      }),
    );
    await this.storage.deleteUnusedRecords(appliedBatchCount);
    return sum(fetchedCounts);
  }

  private readonly readFromServer: ServerReader = (read) =>
    this.requestSemaphore.runExclusive(() => this.sync.readFromServer(read));

  private async downloadDataset(
    storedDataset: DatasetStatus,
    progress: ProgressCounter,
    signal: AbortSignal,
  ): Promise<number> {
    const plan = await planDownload(
      this.context.database,
      this.readFromServer,
      storedDataset,
      signal,
    );
    const { name, recordCount: totalCount } = plan.dataset;
    let storedCount = totalCount - plan.outdatedEntries.length;
    progress.setDatasetProgress(name, { storedCount, totalCount });

    // SQLite stores the manifest while the first chunks are on their way.
    const storingManifest = this.storeManifest(plan);
    const downloadingChunks = this.runForEachChunk(plan.outdatedEntries, async (entries) => {
      const jsonBody = await this.readFromServer((api) => fetchChunk(api, name, entries, signal));
      await storingManifest;
      await this.storage.storeChunk(entries, jsonBody);
      storedCount += entries.length;
      progress.setDatasetProgress(name, { storedCount, totalCount });
    });
    await waitForAllTasks([storingManifest, downloadingChunks]);
    // The last chunks may have arrived before the abort, and a paused data set must stay incomplete.
    if (signal.aborted) throw new Error(`The download of "${name}" was aborted`);
    await this.markComplete(plan, storedDataset.recordCount);
    return plan.outdatedEntries.length;
  }

  private async storeManifest({ dataset, manifestChanges }: DownloadPlan): Promise<void> {
    if (!manifestChanges) return;
    const { name, manifestEtag, manifestChecksums, recordCount, completedAt } = dataset;
    await this.context.database.runCacheTransaction(async (runner) => {
      await updateEntries(runner, name, manifestChanges);
      await updateDataset(runner, name, { manifestEtag, manifestChecksums, recordCount });
      if (completedAt) await markUnchecked(runner, manifestChanges.changedEntries);
    });
  }

  /** A worker stops at its first failure, so a lost connection does not cost a timeout for each chunk. */
  private async runForEachChunk(
    entries: ManifestEntry[],
    downloadChunk: (chunkEntries: ManifestEntry[]) => Promise<void>,
  ): Promise<void> {
    // The workers share this iterator.
    const pendingChunks = chunk(entries, DOWNLOAD_CHUNK_SIZE).values();
    const runWorker = async (): Promise<void> => {
      for (const chunkEntries of pendingChunks) {
        await this.chunkSemaphore.runExclusive(() => downloadChunk(chunkEntries));
      }
    };
    await waitForAllTasks(Array.from({ length: MAX_UNSTORED_CHUNK_COUNT }, runWorker));
  }

  private async markComplete(
    { dataset, manifestChanges, outdatedEntries }: DownloadPlan,
    previousRecordCount: number,
  ): Promise<void> {
    const { database, adapters } = this.context;
    const isResumed = !manifestChanges && outdatedEntries.length > 0;
    // Records that only changed barely change the size.
    const isSizeKnown =
      dataset.completedAt && !isResumed && dataset.recordCount === previousRecordCount;
    await database.runQuery(async (runner) =>
      updateDataset(runner, dataset.name, {
        completedAt: adapters.getCurrentTime().toISOString(),
        completedPartitions: dataset.partitions,
        byteCount: isSizeKnown
          ? dataset.byteCount
          : await estimateDatasetByteCount(runner, dataset),
      }),
    );
  }
}
