import { Semaphore } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { sum } from 'es-toolkit/math/sum';

import type { ApiClient } from '../../api/ApiClient';
import { hasStatus } from '../../api/errors';
import type { DatasetName, SyncRecord } from '../../api/types';
import {
  CONCURRENT_CHUNK_COUNT,
  DOWNLOAD_CHUNK_SIZE,
  REQUEST_TIMEOUT_MS,
} from '../../constants/config';
import { deleteDataset, updateDataset, type DatasetStatus } from '../../database/datasetTable';
import { estimateDatasetByteCount, updateEntries } from '../../database/manifestTable';
import type { ManifestChanges, ManifestEntry } from '../../domain/records/manifests';
import type { UserContext } from '../context';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';
import { fetchManifestUpdate } from './fetchManifestUpdate';
import { planDownload } from './planDownload';
import { ProgressCounter } from './ProgressCounter';

const TIMEOUT_MS_PER_RECORD = 100;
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
      const records = await this.fetchChunk(name, entries, signal);
      await storingManifest;
      await this.storage.storeListedRecords(entries, records);
      storedCount += entries.length;
      progress.setDatasetProgress(name, { storedCount, totalCount });
    });
    await waitForAllTasks([storingManifest, downloadingChunks]);
    // The last chunks may have arrived before the abort, and a paused data set must stay incomplete.
    if (signal.aborted) throw new Error(`The download of "${name}" was aborted`);
    await this.markComplete(updatedDataset, dataset);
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
    const { name, manifestEtag, manifestChecksums, recordCount } = dataset;
    await this.context.database.runCacheTransaction(async (runner) => {
      await updateEntries(runner, name, changes);
      await updateDataset(runner, name, {
        manifestEtag,
        manifestChecksums,
        recordCount,
        hasPendingRecords: true,
      });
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

  private async fetchChunk(
    dataset: DatasetName,
    entries: ManifestEntry[],
    signal: AbortSignal,
  ): Promise<SyncRecord[]> {
    const { records } = await this.readFromServer((api) =>
      api.fetchData(
        (client) =>
          client.POST('/offline/{dataset}/records', {
            params: { path: { dataset } },
            body: { records: entries.map(({ type, id }) => ({ type, id })) },
          }),
        { signal, timeoutMs: REQUEST_TIMEOUT_MS + entries.length * TIMEOUT_MS_PER_RECORD },
      ),
    );
    return records;
  }

  private async markComplete(dataset: DatasetStatus, previous: DatasetStatus): Promise<void> {
    const { database, adapters } = this.context;
    const isSizeKnown = !previous.hasPendingRecords && dataset.recordCount === previous.recordCount;
    await database.runQuery(async (runner) =>
      updateDataset(runner, dataset.name, {
        completedAt: adapters.getCurrentTime().toISOString(),
        completedPartitions: dataset.partitions,
        hasPendingRecords: false,
        byteCount: isSizeKnown
          ? dataset.byteCount
          : await estimateDatasetByteCount(runner, dataset),
      }),
    );
  }
}
