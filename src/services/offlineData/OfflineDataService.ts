import { Mutex } from 'async-mutex';
import { uniq } from 'es-toolkit/array/uniq';

import { getErrorMessage } from '../../api/errors';
import type { DatasetName } from '../../api/types';
import {
  pauseIncompleteDatasets,
  replaceDatasets,
  selectDatasets,
  type PartitionChoices,
} from '../../database/datasetTable';
import type { ConnectionMonitor } from '../connection/ConnectionMonitor';
import type { UserContext } from '../context';
import { invalidateReads } from '../records/queryCache';
import type { RecordStorage } from '../records/RecordStorage';
import type { SyncService } from '../sync/SyncService';
import { DatasetDownloader } from './DatasetDownloader';

const LAST_DOWNLOAD_AT_KEY = 'offlineData.lastDownloadAt';

/** Keeps the user's choice of data sets, and runs one download at a time. */
export class OfflineDataService {
  private readonly mutex = new Mutex();
  private readonly downloader: DatasetDownloader;
  /** Aborts the running download and those that wait behind it. */
  private controller = new AbortController();
  private waitingRefresh: Promise<void> | null = null;

  constructor(
    private readonly context: UserContext,
    sync: SyncService,
    private readonly storage: RecordStorage,
    private readonly connection: ConnectionMonitor,
  ) {
    this.downloader = new DatasetDownloader(context, sync, storage);
  }

  async load(): Promise<void> {
    const { database, storedValues, offlineDataStore } = this.context;
    offlineDataStore.setState({
      datasets: await database.runQuery(selectDatasets),
      lastDownloadAt: storedValues.getValue<string>(LAST_DOWNLOAD_AT_KEY),
    });
  }

  /**
   * Makes `names` and the reference data the chosen data sets, and downloads or resumes them.
   * A failed download is reported through `offlineDataStore`.
   */
  async prepareDatasets(names: DatasetName[], partitionChoices?: PartitionChoices): Promise<void> {
    await this.stopDownload();
    const chosenNames = uniq<DatasetName>(['reference', ...names]);
    await this.mutex.runExclusive(async () => {
      await this.context.database.runTransaction((runner) =>
        replaceDatasets(runner, chosenNames, partitionChoices),
      );
      await this.load();
    });
    await this.refreshDatasets();
  }

  /** Brings the chosen data sets up to date. Calls during a download share one later refresh. */
  refreshDatasets(): Promise<void> {
    const { signal } = this.controller;
    this.waitingRefresh ??= this.mutex.runExclusive(() => {
      this.waitingRefresh = null;
      return this.runDownload(signal);
    });
    return this.waitingRefresh;
  }

  /** Stops the download and keeps its records. An incomplete data set waits for the user. */
  async cancelDownload(): Promise<void> {
    const { database, log, i18n } = this.context;
    // The query waits behind the chunks that are being stored, so the abort comes first.
    this.controller.abort();
    await database.runQuery(pauseIncompleteDatasets);
    await this.stopDownload();
    await this.load();
    log.addEntry('info', i18n.t('syncLog.downloadCancelled'));
  }

  /** Deletes the downloaded records. The queue and the copies that it refers to stay. */
  async removeDownloadedData(): Promise<void> {
    const { database, storedValues, queueStore, offlineDataStore, queryClient } = this.context;
    await this.stopDownload();
    await this.mutex.runExclusive(async () => {
      await storedValues.setValue(LAST_DOWNLOAD_AT_KEY, null);
      await database.runTransaction((runner) => replaceDatasets(runner, []));
      await this.storage.deleteUnusedRecords(queueStore.getState().appliedBatchCount);
      await this.load();
    });
    offlineDataStore.setState({ error: null });
    this.connection.dispatchEvent('offlineDataRemoved');
    await queryClient.resetQueries({ queryKey: ['local'] });
    this.context.log.addEntry('info', this.context.i18n.t('syncLog.downloadRemoved'));
  }

  async stopDownload(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    await this.mutex.waitForUnlock();
  }

  private async runDownload(signal: AbortSignal): Promise<void> {
    const { adapters, storedValues, offlineDataStore, queryClient, log, i18n } = this.context;
    const { datasets, lastDownloadAt } = offlineDataStore.getState();
    const activeDatasets = datasets.filter(({ isPaused }) => !isPaused);
    const isFirstDownloadPaused = !lastDownloadAt && activeDatasets.length < datasets.length;
    if (activeDatasets.length === 0 || isFirstDownloadPaused || signal.aborted) return;

    offlineDataStore.setState({ isDownloading: true, error: null });
    // The system suspends the app when the screen turns off.
    const releaseWakeLock = adapters.keepAwake.acquireLock();
    try {
      const count = await this.downloader.downloadDatasets(activeDatasets, signal);
      await storedValues.setValue(LAST_DOWNLOAD_AT_KEY, adapters.getCurrentTime().toISOString());
      log.addEntry('info', i18n.t('syncLog.downloaded', { count }));
    } catch (error) {
      if (signal.aborted) return;
      offlineDataStore.setState({ error });
      log.addEntry('warn', i18n.t('syncLog.downloadFailed', { reason: getErrorMessage(error) }));
    } finally {
      releaseWakeLock();
      await this.load();
      offlineDataStore.setState({ isDownloading: false, progress: null });
      invalidateReads(queryClient, 'local');
    }
  }
}
