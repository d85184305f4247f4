import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { QueryRunner } from '../../database/Database';
import type { DatasetStatus } from '../../database/datasetTable';
import { selectEntries, selectOutdatedEntries } from '../../database/manifestTable';
import { selectStoredVersions } from '../../database/recordTable';
import {
  compareManifests,
  excludeVersions,
  type ManifestChanges,
  type ManifestEntry,
} from '../../domain/records/manifests';
import { getReferenceKey } from '../../domain/records/recordKeys';
import type { ManifestUpdate } from './fetchManifestUpdate';

export interface DownloadPlan {
  /** `null` if the stored manifest is current. */
  manifestChanges: ManifestChanges | null;
  /** The records to fetch. */
  outdatedEntries: ManifestEntry[];
}

/** Compares `update` with the stored manifest and records. It writes nothing. */
export async function planDownload(
  runner: QueryRunner,
  dataset: DatasetStatus,
  update: ManifestUpdate | null,
): Promise<DownloadPlan> {
  const previouslyOutdated = await selectOutdatedEntries(runner, dataset);
  if (!update) return { manifestChanges: null, outdatedEntries: previouslyOutdated };

  const storedEntries = await selectEntries(runner, dataset.name, update.buckets);
  const manifestChanges = compareManifests(storedEntries, update.entries);
  const { changedEntries, removedEntries } = manifestChanges;
  const replacedEntries =
    previouslyOutdated.length > 0 ? changedEntries.concat(removedEntries) : [];
  const stillOutdated = differenceBy(previouslyOutdated, replacedEntries, getReferenceKey);
  const storedVersions = await selectStoredVersions(runner, changedEntries);
  const newlyOutdated = excludeVersions(changedEntries, storedVersions);
  return { manifestChanges, outdatedEntries: stillOutdated.concat(newlyOutdated) };
}
