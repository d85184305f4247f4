import { useState } from 'react';
import { useStore } from 'zustand';

import { getOfflineReadiness } from '../domain/connection/offlineReadiness';
import type { DownloadProgress } from '../stores/offlineDataStore';
import { useUserServices } from './useServices';

interface FullDownload {
  /** Resolves to whether the offline data is ready. */
  downloadAllDatasets: () => Promise<boolean>;
  progress: DownloadProgress | null;
  isDownloading: boolean;
  hasFailed: boolean;
}

/** Prepares offline data in one step, with every data set that the user may download. */
export function useFullDownload(): FullDownload {
  const { api, offlineData, offlineDataStore, adapters } = useUserServices();
  const { progress, isDownloading, error } = useStore(offlineDataStore);
  const [hasStartFailed, setHasStartFailed] = useState(false);

  async function downloadAllDatasets(): Promise<boolean> {
    setHasStartFailed(false);
    try {
      const { items } = await api.fetchData((client) => client.GET('/offline'));
      await offlineData.prepareDatasets(items.map(({ dataset }) => dataset));
    } catch {
      setHasStartFailed(true);
    }
    return getOfflineReadiness(offlineDataStore.getState(), adapters.getCurrentTime()) === 'ready';
  }

  return {
    downloadAllDatasets,
    progress,
    isDownloading,
    hasFailed: hasStartFailed || error !== null,
  };
}
