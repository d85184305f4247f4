import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DatasetStatus } from '../database/datasetTable';

export interface DownloadProgress {
  /** Across all data sets of the download, with the records that were already current. */
  storedCount: number;
  totalCount: number;
}

export interface OfflineDataState {
  /** The chosen data sets. */
  datasets: DatasetStatus[];
  lastDownloadAt: string | null;
  isDownloading: boolean;
  /** `null` until the manifests are compared with the store. */
  progress: DownloadProgress | null;
  /** The reason that the last download stopped early, unless the user cancelled it. */
  error: unknown;
}

export type OfflineDataStore = StoreApi<OfflineDataState>;

export function createOfflineDataStore(): OfflineDataStore {
  return createStore<OfflineDataState>(() => ({
    datasets: [],
    lastDownloadAt: null,
    isDownloading: false,
    progress: null,
    error: null,
  }));
}
