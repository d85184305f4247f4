import { Semaphore } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { sum } from 'es-toolkit/math/sum';

import type { ApiClient } from '../../api/ApiClient';
import { hasStatus } from '../../api/errors';
import { CONCURRENT_CHUNK_COUNT, DOWNLOAD_CHUNK_SIZE } from '../../constants/config';
import { deleteDataset, updateDataset, type DatasetStatus } from '../../database/datasetTable';
import {
  estimateDatasetByteCount,
  selectOutdatedEntries,
  updateEntries,
} from '../../database/manifestTable';
import { markUnchecked } from '../../database/uncheckedRecordTable';
import type { ManifestChanges, ManifestEntry } from '../../domain/records/manifests';
import type { UserContext } from '../context';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';
import { fetchChunk } from './fetchChunk';
import { fetchManifestUpdate } from './fetchManifestUpdate';
import { planDownload } from './planDownload';
import { ProgressCounter } from './ProgressCounter';

/** More chunks than requests, so that the network stays busy while chunks are being stored. */
const MAX_UNSTORED_CHUNK_COUNT = 2 * CONCURRENT_CHUNK_COUNT;

/** Like `Promise.all`, but reports a failure only when no task can write any more. */
async function waitForAllTasks<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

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
      datasets.map((dataset) =>
        this.downloadDataset(dataset, progress, signal).catch(async (error: unknown) => {
          if (!hasStatus(error, 403) || error.code !== 'forbidden') throw error;
          // The user may no longer download this data set.
          await database.runQuery((runner) => deleteDataset(runner, dataset.name));
          progress.setDatasetProgress(dataset.name, { storedCount: 0, totalCount: 0 });
          return 0;
        }),
      ),
    );
    await this.storage.deleteUnusedRecords(appliedBatchCount);
    return sum(fetchedCounts);
  }

  private async downloadDataset(
    dataset: DatasetStatus,
    progress: ProgressCounter,
    signal: AbortSignal,
  ): Promise<number> {
    const { name } = dataset;
    const update = await this.readFromServer((api) => fetchManifestUpdate(api, dataset, signal));
    const { manifestChanges, outdatedEntries } = await this.context.database.runQuery((runner) =>
      planDownload(runner, dataset, update),
    );
    const updatedDataset = { ...dataset, ...update?.status };
    const totalCount = updatedDataset.recordCount;
    let storedCount = totalCount - outdatedEntries.length;
    progress.setDatasetProgress(name, { storedCount, totalCount });

    // SQLite stores the manifest while the first chunks are on their way.
    const storingManifest = this.storeManifest(updatedDataset, manifestChanges);
    const downloadingChunks = this.runForEachChunk(outdatedEntries, async (entries) => {
      const jsonBody = await this.readFromServer((api) => fetchChunk(api, name, entries, signal));
      await storingManifest;
      await this.storage.storeChunk(entries, jsonBody);
      storedCount += entries.length;
      progress.setDatasetProgress(name, { storedCount, totalCount });
    });
    await waitForAllTasks([storingManifest, downloadingChunks]);
    // The last chunks may have arrived before the abort, and a paused data set must stay incomplete.
    if (signal.aborted) throw new Error(`The download of "${name}" was aborted`);
    // Changed records barely change the size. Added ones do, also those of an interrupted refresh.
    const isSizeKnown =
      dataset.completedAt !== null &&
      totalCount === dataset.recordCount &&
      (update !== null || outdatedEntries.length === 0);
    await this.markComplete(updatedDataset, isSizeKnown);
    return outdatedEntries.length;
  }

  private readFromServer<Result>(read: (api: ApiClient) => Promise<Result>): Promise<Result> {
    return this.requestSemaphore.runExclusive(() => this.sync.readFromServer(read));
  }

  private async storeManifest(
    dataset: DatasetStatus,
    changes: ManifestChanges | null,
  ): Promise<void> {
    if (!changes) return;
    const { name, manifestEtag, manifestChecksums, recordCount, completedAt } = dataset;
    await this.context.database.runCacheTransaction(async (runner) => {
      await updateEntries(runner, name, changes);
      await updateDataset(runner, name, { manifestEtag, manifestChecksums, recordCount });
      if (completedAt) await markUnchecked(runner, changes.changedEntries);
    });
  }

  /** A worker stops at its first failure, so a lost connection does not cost a timeout for each chunk. */
  private async runForEachChunk(
    entries: ManifestEntry[],
    downloadChunk: (chunkEntries: ManifestEntry[]) => Promise<void>,
  ): Promise<void> {
    const pendingChunks = chunk(entries, DOWNLOAD_CHUNK_SIZE);
    const runWorker = async (): Promise<void> => {
      for (let next = pendingChunks.shift(); next; next = pendingChunks.shift()) {
        await this.chunkSemaphore.runExclusive(downloadChunk.bind(null, next));
      }
    };
    await waitForAllTasks(Array.from({ length: MAX_UNSTORED_CHUNK_COUNT }, runWorker));
  }

  private async markComplete(dataset: DatasetStatus, isSizeKnown: boolean): Promise<void> {
    const { database, adapters } = this.context;
    await database.runTransaction(async (runner) => {
      // A record can change or leave the data set between the manifest and its chunk.
      if (!dataset.completedAt)
        await markUnchecked(runner, await selectOutdatedEntries(runner, dataset));
      await updateDataset(runner, dataset.name, {
        completedAt: adapters.getCurrentTime().toISOString(),
        completedPartitions: dataset.partitions,
        byteCount: isSizeKnown
          ? dataset.byteCount
          : await estimateDatasetByteCount(runner, dataset),
      });
    });
  }
}
