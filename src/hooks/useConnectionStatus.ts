import { compact } from 'es-toolkit/array/compact';
import { useStore } from 'zustand';

import { getOfflineReadiness, type OfflineReadiness } from '../domain/connection/offlineReadiness';
import { getBatchLimitStatus } from '../domain/transactions/batchLimits';
import { LAST_SYNC_AT_KEY } from '../services/sync/BatchSender';
import { useUserServices } from './useServices';
import { useStoredValue } from './useStoredValue';

interface Connection {
  mode: 'online' | 'offline';
  isReachable: boolean;
  isWorkingOffline: boolean;
}

export interface ConnectionStatus extends Connection {
  readiness: OfflineReadiness;
  queuedCount: number;
  sendingCount: number;
  hasRejectedChange: boolean;
  isQueueNearLimit: boolean;
  lastSyncAt: string | null;
}

export function useOfflineReadiness(): OfflineReadiness {
  const { offlineDataStore, adapters } = useUserServices();
  return useStore(offlineDataStore, (state) =>
    getOfflineReadiness(state, adapters.getCurrentTime()),
  );
}

export function useConnection(): Connection {
  const { connectionStore } = useUserServices();
  return {
    mode: useStore(connectionStore, (state) => state.mode),
    isReachable: useStore(connectionStore, (state) => state.isReachable),
    isWorkingOffline: useStore(connectionStore, (state) => state.isWorkingOffline),
  };
}

/** Counts all changes on the device, with those being sent. */
export function useQueuedCount(): number {
  return useStore(useUserServices().queueStore, (state) => state.transactions.length);
}

export function useSendingCount(): number {
  return useStore(useUserServices().queueStore, (state) => state.sendingCount);
}

/** Returns the later of the last applied batch and the last completed download. */
export function useLastSyncAt(): string | null {
  const { offlineDataStore } = useUserServices();
  const lastDownloadAt = useStore(offlineDataStore, (state) => state.lastDownloadAt);
  const [lastBatchAt] = useStoredValue<string>(LAST_SYNC_AT_KEY);
  return compact([lastBatchAt, lastDownloadAt]).sort().at(-1) ?? null;
}

/** Renders its component again after every save. A screen should use one of the hooks above. */
export function useConnectionStatus(): ConnectionStatus {
  const { queueStore } = useUserServices();
  const transactions = useStore(queueStore, (state) => state.transactions);
  const byteCount = useStore(queueStore, (state) => state.byteCount);

  return {
    ...useConnection(),
    readiness: useOfflineReadiness(),
    queuedCount: transactions.length,
    sendingCount: useSendingCount(),
    hasRejectedChange: transactions.some(({ state }) => state === 'rejected'),
    isQueueNearLimit:
      getBatchLimitStatus({ itemCount: transactions.length, byteCount }) !== 'under',
    lastSyncAt: useLastSyncAt(),
  };
}
