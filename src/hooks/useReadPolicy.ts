import { useStore } from 'zustand';

import { hasStatus } from '../api/errors';
import { useOfflineReadiness } from './useConnectionStatus';
import { useUserServices } from './useServices';

interface ReadStatus {
  data: unknown;
  error: unknown;
}

interface ReadPolicy {
  isServerEnabled: boolean;
  isLocalEnabled: (server: ReadStatus) => boolean;
  selectRead: <Read extends ReadStatus>(server: Read, local: Read, hasLocalData: boolean) => Read;
}

/**
 * The choice between the server and SQLite. Offline, a screen reads SQLite. Online, it reads the
 * server, and shows downloaded data while that read is pending or has failed.
 */
export function useReadPolicy(): ReadPolicy {
  const isOnline = useStore(useUserServices().connectionStore, ({ mode }) => mode === 'online');
  const isReady = useOfflineReadiness() === 'ready';

  function isLocalEnabled({ data, error }: ReadStatus): boolean {
    return !isOnline || (isReady && data === undefined && !hasStatus(error, 403, 404));
  }

  return {
    isServerEnabled: isOnline,
    isLocalEnabled,
    selectRead: (server, local, hasLocalData) =>
      !isOnline || (isLocalEnabled(server) && hasLocalData) ? local : server,
  };
}
