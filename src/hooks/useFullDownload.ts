import { useState } from 'react';
import { useStore } from 'zustand';

import type { DatasetName } from '../api/types';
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

/** Prepares offline data in one step, with the user's chosen data sets or else all of them. */
export function useFullDownload(): FullDownload {
  const { api, offlineData, offlineDataStore, adapters } = useUserServices();
  const { datasets, progress, isDownloading, error } = useStore(offlineDataStore);
  const [hasStartFailed, setHasStartFailed] = useState(false);

  async function getDatasetNames(): Promise<DatasetName[]> {
    if (datasets.length > 0) return datasets.map(({ name }) => name);
    const { items } = await api.fetchData((client) => client.GET('/offline'));
    return items.map(({ dataset }) => dataset);
  }

  async function downloadAllDatasets(): Promise<boolean> {
    setHasStartFailed(false);
    try {
      await offlineData.prepareDatasets(await getDatasetNames());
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
