import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '../../api/errors';
import { selectWorkOrderDocuments } from '../../database/attachmentTables';
import type { Attachment } from '../../domain/attachments/types';
import type { Unsubscribe } from '../../platform/coreAdapters';
import type { UserContext } from '../context';
import type { DownloadedFiles } from './DownloadedFiles';

/** The stored value that holds the user's choice in Offline Prep. */
export const INCLUDES_DOCUMENTS_KEY = 'attachments.includesDocuments';

/** Downloads the documents of the user's work orders after each download of offline data. */
export class OfflineDocuments {
  /** `documents` are those of the downloaded work orders, whether or not the user includes them. */
  readonly store = createStore<{ documents: Attachment[]; isDownloading: boolean }>(() => ({
    documents: [],
    isDownloading: false,
  }));
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(
    private readonly context: UserContext,
    private readonly downloadedFiles: DownloadedFiles,
  ) {}

  start(): Unsubscribe {
    const { offlineDataStore, storedValues } = this.context;
    const subscriptions = [
      offlineDataStore.subscribe(({ lastDownloadAt }, previous) => {
        if (lastDownloadAt === previous.lastDownloadAt) return;
        if (lastDownloadAt === null) this.runTask(() => this.downloadedFiles.removeFiles());
        this.runTask(() => this.refreshDocuments());
      }),
      storedValues.store.subscribe((values, previous) => {
        const isTurnedOn = values[INCLUDES_DOCUMENTS_KEY] && !previous[INCLUDES_DOCUMENTS_KEY];
        if (isTurnedOn) this.runTask(() => this.refreshDocuments());
      }),
    ];
    this.runTask(() => this.refreshDocuments());
    return () => {
      this.isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  waitForTasks(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private runTask(task: () => Promise<void>): void {
    const { log, i18n } = this.context;
    this.mutex.runExclusive(task).catch((error: unknown) => {
      log.addEntry('warn', i18n.t('syncLog.downloadFailed', { reason: getErrorMessage(error) }));
    });
  }

  private canDownload(): boolean {
    const { storedValues, connectionStore, sessionStore, offlineDataStore } = this.context;
    const isIncluded = storedValues.getValue<boolean>(INCLUDES_DOCUMENTS_KEY) === true;
    const hasOfflineData = offlineDataStore.getState().lastDownloadAt !== null;
    const isConnected =
      connectionStore.getState().isReachable && !sessionStore.getState().isExpired;
    return !this.isStopped && isIncluded && hasOfflineData && isConnected;
  }

  private async refreshDocuments(): Promise<void> {
    const { database, log, i18n } = this.context;
    const documents = await database.runQuery(selectWorkOrderDocuments);
    const { files } = this.downloadedFiles.store.getState();
    this.store.setState({ documents });

    let downloadedCount = 0;
    for (const attachment of differenceBy(documents, files, ({ localId }) => localId)) {
      if (!this.canDownload()) break;
      this.store.setState({ isDownloading: true });
      try {
        await this.downloadedFiles.ensureFile(attachment);
        downloadedCount += 1;
      } catch (error) {
        const values = { name: attachment.fileName, reason: getErrorMessage(error) };
        log.addEntry('warn', i18n.t('attachments.log.downloadFailed', values));
      }
    }
    this.store.setState({ isDownloading: false });
    if (downloadedCount > 0) {
      log.addEntry('info', i18n.t('attachments.log.downloaded', { count: downloadedCount }));
    }
  }
}
