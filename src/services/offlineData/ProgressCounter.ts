import { sumBy } from 'es-toolkit/math/sumBy';

import type { DatasetName } from '../../api/types';
import type { DownloadProgress, OfflineDataStore } from '../../stores/offlineDataStore';

/** Sums the progress of data sets that download side by side, and reports it once all have a total. */
export class ProgressCounter {
  private readonly progressByDataset = new Map<DatasetName, DownloadProgress>();

  constructor(
    private readonly store: OfflineDataStore,
    private readonly datasetCount: number,
  ) {}

  setDatasetProgress(name: DatasetName, progress: DownloadProgress): void {
    this.progressByDataset.set(name, progress);
    if (this.progressByDataset.size < this.datasetCount) return;
    const parts = [...this.progressByDataset.values()];
    this.store.setState({
      progress: {
        storedCount: sumBy(parts, ({ storedCount }) => storedCount),
        totalCount: sumBy(parts, ({ totalCount }) => totalCount),
      },
    });
  }
}
