import { compact } from 'es-toolkit/array/compact';
import { useStore } from 'zustand';

import { getOfflineReadiness, type OfflineReadiness } from '../domain/connection/offlineReadiness';
import { getBatchLimitStatus } from '../domain/transactions/batchLimits';
import { LAST_SYNC_AT_KEY } from '../services/sync/BatchSender';
import { useUserServices } from './useServices';
import { useStoredValue } from './useStoredValue';

export interface ConnectionStatus {
  mode: 'online' | 'offline';
  isReachable: boolean;
  isWorkingOffline: boolean;
  readiness: OfflineReadiness;
  /** All changes on the device, with those being sent. */
  queuedCount: number;
  sendingCount: number;
  hasRejectedChange: boolean;
  isQueueNearLimit: boolean;
  /** The later of the last applied batch and the last completed download. */
  lastSyncAt: string | null;
}

export function useOfflineReadiness(): OfflineReadiness {
  const { offlineDataStore, adapters } = useUserServices();
  return useStore(offlineDataStore, (state) =>
    getOfflineReadiness(state, adapters.getCurrentTime()),
  );
}

export function useConnectionStatus(): ConnectionStatus {
  const { connectionStore, queueStore, offlineDataStore } = useUserServices();
  const transactions = useStore(queueStore, (state) => state.transactions);
  const byteCount = useStore(queueStore, (state) => state.byteCount);
  const lastDownloadAt = useStore(offlineDataStore, (state) => state.lastDownloadAt);
  const [lastBatchAt] = useStoredValue<string>(LAST_SYNC_AT_KEY);

  return {
    mode: useStore(connectionStore, (state) => state.mode),
    isReachable: useStore(connectionStore, (state) => state.isReachable),
    isWorkingOffline: useStore(connectionStore, (state) => state.isWorkingOffline),
    readiness: useOfflineReadiness(),
    queuedCount: transactions.length,
    sendingCount: useStore(queueStore, (state) => state.sendingCount),
    hasRejectedChange: transactions.some(({ state }) => state === 'rejected'),
    isQueueNearLimit:
      getBatchLimitStatus({ itemCount: transactions.length, byteCount }) !== 'under',
    lastSyncAt: compact([lastBatchAt, lastDownloadAt]).sort().at(-1) ?? null,
  };
}
