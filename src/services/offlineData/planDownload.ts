import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { ApiClient } from '../../api/ApiClient';
import type { Database, QueryRunner } from '../../database/Database';
import { updateDataset, type DatasetStatus } from '../../database/datasetTable';
import { selectEntries, selectOutdatedEntries } from '../../database/manifestTable';
import { selectStoredVersions } from '../../database/recordTable';
import { markUnchecked } from '../../database/uncheckedRecordTable';
import {
  compareManifests,
  excludeVersions,
  type ManifestChanges,
  type ManifestEntry,
} from '../../domain/records/manifests';
import { getReferenceKey } from '../../domain/records/recordKeys';
import { fetchChangedBuckets, fetchManifestUpdate } from './fetchManifestUpdate';
import { waitForAllTasks } from './waitForAllTasks';

export type ServerReader = <Result>(read: (api: ApiClient) => Promise<Result>) => Promise<Result>;

export interface DownloadPlan {
  /** With the state of the server's manifest. */
  dataset: DatasetStatus;
  /** `null` if the stored manifest is current. */
  manifestChanges: ManifestChanges | null;
  /** The records to fetch. */
  outdatedEntries: ManifestEntry[];
}

async function findOutdatedEntries(
  runner: QueryRunner,
  dataset: DatasetStatus,
): Promise<ManifestEntry[]> {
  const entries = await selectOutdatedEntries(runner, dataset);
  // A record can change or leave the data set between the first manifest and its chunk.
  if (dataset.completedAt && !dataset.isChecked) {
    await markUnchecked(runner, entries);
    await updateDataset(runner, dataset.name, { isChecked: true });
  }
  return entries;
}

/** Compares the server's manifest with the store, which is read while the server answers. */
export async function planDownload(
  database: Database,
  readFromServer: ServerReader,
  dataset: DatasetStatus,
  signal: AbortSignal,
): Promise<DownloadPlan> {
  const [buckets, previouslyOutdated] = await waitForAllTasks([
    readFromServer((api) => fetchChangedBuckets(api, dataset, signal)),
    database.runQuery((runner) => findOutdatedEntries(runner, dataset)),
  ]);
  const [update, storedEntries] = await waitForAllTasks([
    readFromServer((api) => fetchManifestUpdate(api, dataset, buckets, signal)),
    database.runQuery((runner) => selectEntries(runner, dataset.name, buckets)),
  ]);
  if (!update) return { dataset, manifestChanges: null, outdatedEntries: previouslyOutdated };

  const manifestChanges = compareManifests(storedEntries, update.entries);
  const { changedEntries, removedEntries } = manifestChanges;
  const storedVersions = await database.runQuery((runner) =>
    selectStoredVersions(runner, changedEntries),
  );
  const replacedEntries =
    previouslyOutdated.length > 0 ? changedEntries.concat(removedEntries) : [];
  const stillOutdated = differenceBy(previouslyOutdated, replacedEntries, getReferenceKey);
  return {
    dataset: { ...dataset, ...update.status },
    manifestChanges,
    outdatedEntries: stillOutdated.concat(excludeVersions(changedEntries, storedVersions)),
  };
}
