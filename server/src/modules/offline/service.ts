import { sumBy, uniq } from 'es-toolkit';

import type { RecordKey } from '../../database/schema/sync.js';
import { hashJson } from '../../hash.js';
import { ApiError } from '../../http/errors.js';
import { FORBIDDEN_MESSAGE, hasGrant } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadSyncRecords, readSnapshot, type SyncRecord } from '../records/recordType.js';
import { datasetScopes } from '../registry.js';
import type { DatasetScope, Partition, ScopeSummary } from './datasetScope.js';

type ManifestEntry = RecordKey & { recordVersion: string };

function listPermittedScopes(user: SessionUser): DatasetScope[] {
  return datasetScopes.filter(
    ({ grant, recordType }) => hasGrant(user, grant) && hasGrant(user, recordType.grant),
  );
}

function getDatasetScopes(user: SessionUser, dataset: string): DatasetScope[] {
  const scopes = listPermittedScopes(user).filter((scope) => scope.dataset === dataset);
  if (scopes.length === 0) throw new ApiError(403, 'forbidden', FORBIDDEN_MESSAGE);
  return scopes;
}

async function summarizeDataset(
  context: UserContext,
  dataset: string,
  partitionKeys?: string[],
): Promise<{ recordCount: number; etag: string; summaries: (ScopeSummary & { type: string })[] }> {
  const summaries = [];
  for (const scope of getDatasetScopes(context.user, dataset)) {
    const summary = await scope.summarizeRecords(context, partitionKeys);
    summaries.push({ ...summary, type: scope.recordType.name });
  }
  const checksums = summaries.map(({ recordCount, checksum }) => [recordCount, checksum]);
  return {
    recordCount: sumBy(summaries, (summary) => summary.recordCount),
    etag: `W/"${hashJson([context.user.versionSalt, checksums])}"`,
    summaries,
  };
}

export async function listDatasets(
  context: UserContext,
): Promise<{ dataset: string; recordCount: number; partitions?: Partition[] }[]> {
  const items = [];
  for (const dataset of uniq(listPermittedScopes(context.user).map((scope) => scope.dataset))) {
    const { recordCount } = await summarizeDataset(context, dataset);
    const scope = getDatasetScopes(context.user, dataset).find(
      ({ listPartitions }) => listPartitions,
    );
    items.push({ dataset, recordCount, partitions: await scope?.listPartitions?.(context) });
  }
  return items;
}

/** Returns the ETag of `dataset`, with a `null` manifest if that ETag equals `knownEtag`. */
export function getManifest(
  context: UserContext,
  dataset: string,
  knownEtag: string | undefined,
  partitionKeys?: string[],
): Promise<{ etag: string; manifest: ManifestEntry[] | null }> {
  return readSnapshot(context, async (snapshot) => {
    const { etag, summaries } = await summarizeDataset(snapshot, dataset, partitionKeys);
    if (etag === knownEtag) return { etag, manifest: null };

    const manifest: ManifestEntry[] = [];
    for (const { type, listVersions } of summaries) {
      for (const { id, recordVersion } of await listVersions()) {
        manifest.push({ type, id, recordVersion });
      }
    }
    return { etag, manifest };
  });
}

/** Returns the records among `recordKeys` that are in `dataset`. */
export function loadDatasetRecords(
  context: UserContext,
  dataset: string,
  recordKeys: RecordKey[],
): Promise<SyncRecord[]> {
  const loaders = getDatasetScopes(context.user, dataset).map((scope) => ({
    name: scope.recordType.name,
    loadRecords: scope.loadRecords,
  }));
  return readSnapshot(context, (snapshot) => loadSyncRecords(snapshot, loaders, recordKeys));
}
