import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import { hasStatus } from '../../api/errors';
import type { DatasetName } from '../../api/types';
import {
  CONCURRENT_CHUNK_COUNT,
  DOWNLOAD_CHUNK_SIZE,
  REQUEST_TIMEOUT_MS,
} from '../../constants/config';
import {
  deleteDataset,
  measureDatasetByteCount,
  replaceManifest,
  selectOutdatedReferences,
  updateDataset,
  type DatasetStatus,
} from '../../database/datasetTable';
import type { RecordReference } from '../../domain/records/recordKeys';
import type { UserContext } from '../context';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';

const TIMEOUT_MS_PER_RECORD = 100;
/** The size of a manifest is not known before it arrives. */
const MANIFEST_TIMEOUT_MS = 5 * 60_000;

interface DownloadPlan {
  name: DatasetName;
  partitions: string[] | null;
  recordCount: number;
  hasManifestChanged: boolean;
  outdatedReferences: RecordReference[];
}

/** First download, resume and refresh: compare each manifest with the store and fetch what differs. */
export class DatasetDownloader {
  constructor(
    private readonly context: UserContext,
    private readonly sync: SyncService,
    private readonly storage: RecordStorage,
  ) {}

  /** Returns the number of records that it fetched. */
  async downloadDatasets(datasets: DatasetStatus[], signal: AbortSignal): Promise<number> {
    const { queueStore, offlineDataStore } = this.context;
    const { appliedBatchCount } = queueStore.getState();
    const plans: DownloadPlan[] = [];
    for (const dataset of datasets) {
      try {
        plans.push(await this.planDownload(dataset, signal));
      } catch (error) {
        // The user lost the permission for this data set. The others still refresh.
        if (!hasStatus(error, 403) || error.code !== 'forbidden') throw error;
        await this.context.database.runQuery((runner) => deleteDataset(runner, dataset.name));
      }
    }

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

  private async planDownload(dataset: DatasetStatus, signal: AbortSignal): Promise<DownloadPlan> {
    const { name, partitions, manifestEtag } = dataset;
    const { data, response } = await this.sync.readFromServer((api) =>
      api.fetchResult(
        (client) =>
          client.GET('/offline/{dataset}', {
            params: { path: { dataset: name }, query: { partition: partitions ?? undefined } },
            headers: { 'If-None-Match': manifestEtag },
          }),
        { signal, timeoutMs: MANIFEST_TIMEOUT_MS, expectedStatuses: [304] },
      ),
    );
    const outdatedReferences = await this.context.database.runTransaction(async (runner) => {
      if (data) {
        const etag = response.headers.get('ETag');
        await replaceManifest(runner, name, { etag, entries: data.manifest });
      }
      return selectOutdatedReferences(runner, name);
    });
    const { recordCount } = data ?? dataset;
    return {
      name,
      partitions,
      recordCount,
      hasManifestChanged: data !== undefined,
      outdatedReferences,
    };
  }

  private async fetchOutdatedRecords(
    { name, outdatedReferences }: DownloadPlan,
    onStored: (recordCount: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const pendingChunks = chunk(outdatedReferences, DOWNLOAD_CHUNK_SIZE);
    const runWorker = async (): Promise<void> => {
      for (let references = pendingChunks.shift(); references; references = pendingChunks.shift()) {
        await this.fetchChunk(name, references, signal);
        onStored(references.length);
      }
    };
    const workers = Array.from({ length: CONCURRENT_CHUNK_COUNT }, runWorker);
    // Every worker ends before a failure is reported, so that none writes after the download.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  private async fetchChunk(
    dataset: DatasetName,
    references: RecordReference[],
    signal: AbortSignal,
  ): Promise<void> {
    const { records } = await this.sync.readFromServer((api) =>
      api.fetchData(
        (client) =>
          client.POST('/offline/{dataset}/records', {
            params: { path: { dataset } },
            body: { records: references },
          }),
        { signal, timeoutMs: REQUEST_TIMEOUT_MS + references.length * TIMEOUT_MS_PER_RECORD },
      ),
    );
    await this.storage.storeRecords(records);
  }

  private async markComplete({ name, ...plan }: DownloadPlan): Promise<void> {
    const { database, adapters } = this.context;
    await database.runTransaction(async (runner) => {
      await updateDataset(runner, name, {
        completedAt: adapters.getCurrentTime().toISOString(),
        completedPartitions: plan.partitions,
      });
      if (plan.hasManifestChanged || plan.outdatedReferences.length > 0) {
        await updateDataset(runner, name, {
          byteCount: await measureDatasetByteCount(runner, name),
        });
      }
    });
  }
}
