import { Semaphore } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ApiClient } from '../../api/ApiClient';
import { hasStatus } from '../../api/errors';
import type { DatasetName, SyncRecord } from '../../api/types';
import {
  CONCURRENT_CHUNK_COUNT,
  DOWNLOAD_CHUNK_SIZE,
  REQUEST_TIMEOUT_MS,
} from '../../constants/config';
import {
  deleteDataset,
  estimateDatasetByteCount,
  selectOutdatedBuckets,
  selectOutdatedReferences,
  updateDataset,
  updateManifest,
  type DatasetStatus,
} from '../../database/datasetTable';
import type { RecordReference } from '../../domain/records/recordKeys';
import type { UserContext } from '../context';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';
import { fetchManifestUpdate } from './fetchManifestUpdate';

const TIMEOUT_MS_PER_RECORD = 100;
/** More workers than requests, so that the network stays busy while chunks are being stored. */
const WORKER_COUNT = 2 * CONCURRENT_CHUNK_COUNT;

interface DownloadPlan extends DatasetStatus {
  outdatedReferences: RecordReference[];
}

/** Like `Promise.all`, but reports a failure only when no task can write any more. */
async function waitForAllTasks<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

/** First download, resume and refresh: compare each manifest with the store and fetch what differs. */
export class DatasetDownloader {
  private readonly requestSemaphore = new Semaphore(CONCURRENT_CHUNK_COUNT);

  constructor(
    private readonly context: UserContext,
    private readonly sync: SyncService,
    private readonly storage: RecordStorage,
  ) {}

  /** Returns the number of records that it fetched. */
  async downloadDatasets(datasets: DatasetStatus[], signal: AbortSignal): Promise<number> {
    const { queueStore, offlineDataStore } = this.context;
    const { appliedBatchCount } = queueStore.getState();
    const plans = compact(
      await waitForAllTasks(datasets.map((dataset) => this.planDownload(dataset, signal))),
    );

    const totalCount = sumBy(plans, (plan) => plan.recordCount);
    const outdatedCount = sumBy(plans, (plan) => plan.outdatedReferences.length);
    let storedCount = totalCount - outdatedCount;
    for (const plan of plans) {
      const reportProgress = (addedCount: number): void => {
        storedCount += addedCount;
        offlineDataStore.setState({ progress: { dataset: plan.name, storedCount, totalCount } });
      };
      reportProgress(0);
      await this.fetchOutdatedRecords(plan, reportProgress, signal);
      // The last chunks may have arrived before the abort, and a paused data set must stay incomplete.
      if (signal.aborted) throw new Error(`The download of "${plan.name}" was aborted`);
      await this.markComplete(plan);
    }
    await this.storage.deleteUnusedRecords(appliedBatchCount);
    return outdatedCount;
  }

  private readFromServer<Result>(read: (api: ApiClient) => Promise<Result>): Promise<Result> {
    return this.requestSemaphore.runExclusive(() => this.sync.readFromServer(read));
  }

  /** Returns `null` for a data set that the user may no longer download, and removes it. */
  private async planDownload(
    dataset: DatasetStatus,
    signal: AbortSignal,
  ): Promise<DownloadPlan | null> {
    const { database } = this.context;
    try {
      // The stored manifest is compared with the records while the server answers.
      const [update, outdatedBuckets] = await Promise.all([
        this.readFromServer((api) => fetchManifestUpdate(api, dataset, signal)),
        database.runQuery((runner) => selectOutdatedBuckets(runner, dataset.name)),
      ]);
      const buckets = update ? update.buckets?.concat(outdatedBuckets) : outdatedBuckets;
      const outdatedReferences = await database.runCacheTransaction(async (runner) => {
        if (update) await updateManifest(runner, dataset.name, update);
        return selectOutdatedReferences(runner, dataset.name, buckets);
      });
      return { ...dataset, ...update?.status, outdatedReferences };
    } catch (error) {
      if (!hasStatus(error, 403) || error.code !== 'forbidden') throw error;
      await database.runQuery((runner) => deleteDataset(runner, dataset.name));
      return null;
    }
  }

  private async fetchOutdatedRecords(
    { name, outdatedReferences }: DownloadPlan,
    onStored: (recordCount: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const pendingChunks = chunk(outdatedReferences, DOWNLOAD_CHUNK_SIZE);
    const runWorker = async (): Promise<void> => {
      for (let references = pendingChunks.shift(); references; references = pendingChunks.shift()) {
        await this.storage.storeRecords(await this.fetchChunk(name, references, signal));
        onStored(references.length);
      }
    };
    await waitForAllTasks(Array.from({ length: WORKER_COUNT }, runWorker));
  }

  private async fetchChunk(
    dataset: DatasetName,
    references: RecordReference[],
    signal: AbortSignal,
  ): Promise<SyncRecord[]> {
    const { records } = await this.readFromServer((api) =>
      api.fetchData(
        (client) =>
          client.POST('/offline/{dataset}/records', {
            params: { path: { dataset } },
            body: { records: references },
          }),
        { signal, timeoutMs: REQUEST_TIMEOUT_MS + references.length * TIMEOUT_MS_PER_RECORD },
      ),
    );
    return records;
  }

  private async markComplete(dataset: DatasetStatus): Promise<void> {
    const { database, adapters } = this.context;
    await database.runTransaction(async (runner) =>
      updateDataset(runner, dataset.name, {
        completedAt: adapters.getCurrentTime().toISOString(),
        completedPartitions: dataset.partitions,
        byteCount: await estimateDatasetByteCount(runner, dataset),
      }),
    );
  }
}
