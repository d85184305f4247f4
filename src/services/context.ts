import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import type { Database } from '../database/Database';
import type { ServiceAdapters } from '../platform/serviceAdapters';
import type { ConnectionStore } from '../stores/connectionStore';
import type { OfflineDataStore } from '../stores/offlineDataStore';
import type { QueueStore } from '../stores/queueStore';
import type { SessionStore } from '../stores/sessionStore';
import type { TokenStorage } from './auth/TokenStorage';
import type { DeviceSettings } from './DeviceSettings';
import type { StoredValues } from './StoredValues';
import type { SyncLog } from './sync/SyncLog';

/** What exists from the start of the app. */
export interface AppContext {
  adapters: ServiceAdapters;
  i18n: i18n;
  settings: DeviceSettings;
  tokens: TokenStorage;
}

/** The state that the services of one signed-in user share. */
export interface UserContext extends AppContext {
  serverUrl: string;
  database: Database;
  queryClient: QueryClient;
  storedValues: StoredValues;
  log: SyncLog;
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
  queueStore: QueueStore;
  offlineDataStore: OfflineDataStore;
}
