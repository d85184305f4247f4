import type { ApiClient } from '../api/ApiClient';
import type { SessionProfile } from '../api/types';
import { Database } from '../database/Database';
import { createConnectionStore } from '../stores/connectionStore';
import { createOfflineDataStore } from '../stores/offlineDataStore';
import { createQueueStore } from '../stores/queueStore';
import { createSessionStore } from '../stores/sessionStore';
import { DownloadedFiles } from './attachments/DownloadedFiles';
import { OfflineDocuments } from './attachments/OfflineDocuments';
import { Uploader } from './attachments/Uploader';
import { UploadQueue } from './attachments/UploadQueue';
import { ConnectionMonitor } from './connection/ConnectionMonitor';
import { startAutomaticRefresh } from './connection/startAutomaticRefresh';
import type { AppContext, UserContext } from './context';
import { OfflineDataService } from './offlineData/OfflineDataService';
import { createQueryClient } from './records/queryCache';
import { RecordRepository } from './records/RecordRepository';
import { RecordStorage } from './records/RecordStorage';
import { StoredValues } from './StoredValues';
import { BatchSender } from './sync/BatchSender';
import { SyncLog } from './sync/SyncLog';
import { SyncService } from './sync/SyncService';
import { TransactionQueue } from './sync/TransactionQueue';

export interface UserServices extends UserContext {
  api: ApiClient;
  connection: ConnectionMonitor;
  queue: TransactionQueue;
  sync: SyncService;
  recordStorage: RecordStorage;
  records: RecordRepository;
  offlineData: OfflineDataService;
  uploads: UploadQueue;
  uploader: Uploader;
  downloadedFiles: DownloadedFiles;
  offlineDocuments: OfflineDocuments;
  /** Stops all timers and calls, and closes the database. */
  close(): Promise<void>;
}

/** Opens the database of `profile`'s user and starts the services that work on it. */
export async function createUserServices(
  appContext: AppContext,
  serverUrl: string,
  profile: SessionProfile,
): Promise<UserServices> {
  const { adapters, settings } = appContext;
  const database = await Database.open(adapters.sqlite, profile.user.id);
  const context: UserContext = {
    ...appContext,
    serverUrl,
    database,
    queryClient: createQueryClient(),
    storedValues: new StoredValues(database),
    log: new SyncLog(database, adapters.getCurrentTime),
    sessionStore: createSessionStore(profile),
    connectionStore: createConnectionStore(settings.store.getState().connection),
    queueStore: createQueueStore(),
    offlineDataStore: createOfflineDataStore(),
  };

  const connection = new ConnectionMonitor(context);
  const { api } = connection;
  const queue = new TransactionQueue(context);
  const sync = new SyncService(context, queue, new BatchSender(context, queue, api), connection);
  const recordStorage = new RecordStorage(context, queue);
  const records = new RecordRepository(context, sync, recordStorage);
  const offlineData = new OfflineDataService(context, sync, recordStorage, connection);
  const uploads = new UploadQueue(context);
  const uploader = new Uploader(context, uploads, queue, api);
  const downloadedFiles = new DownloadedFiles(context, api);
  const offlineDocuments = new OfflineDocuments(context, downloadedFiles);

  await context.storedValues.load();
  await context.log.load();
  await queue.load();
  await offlineData.load();
  await uploads.load();
  await downloadedFiles.load();

  const stopFunctions = [
    connection.start(),
    records.start(),
    startAutomaticRefresh(context, sync, offlineData),
    uploader.start(),
    offlineDocuments.start(),
  ];

  async function closeServices(): Promise<void> {
    for (const stop of stopFunctions) stop();
    await offlineData.stopDownload();
    await sync.waitForSends();
    await uploader.waitForAttempt();
    await offlineDocuments.waitForTasks();
    context.queryClient.clear();
    await database.close();
  }

  return {
    ...context,
    api,
    connection,
    queue,
    sync,
    recordStorage,
    records,
    offlineData,
    uploads,
    uploader,
    downloadedFiles,
    offlineDocuments,
    close: closeServices,
  };
}
