import { groupBy, range, sumBy, uniq } from 'es-toolkit';

import type { RecordKey } from '../../database/schema/sync.js';
import { hashText } from '../../hash.js';
import { ApiError } from '../../http/errors.js';
import { FORBIDDEN_MESSAGE, hasGrant } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadSyncRecords, readSnapshot, type SyncRecord } from '../records/recordType.js';
import { datasetScopes } from '../registry.js';
import {
  BUCKET_COUNT,
  type DatasetScope,
  type ManifestEntry,
  type ManifestFilter,
  type Partition,
} from './datasetScope.js';

interface DatasetSummary {
  dataset: string;
  recordCount: number;
  partitions?: Partition[];
}

interface Manifest {
  recordCount: number;
  checksums: number[];
  manifest: ManifestEntry[];
}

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

async function summarizeDataset(context: UserContext, dataset: string): Promise<DatasetSummary> {
  const summary: DatasetSummary = { dataset, recordCount: 0 };
  for (const scope of getDatasetScopes(context.user, dataset)) {
    summary.recordCount += await scope.countRecords(context);
    summary.partitions ??= await scope.listPartitions?.(context);
  }
  return summary;
}

export function listDatasets(context: UserContext): Promise<DatasetSummary[]> {
  const datasets = uniq(listPermittedScopes(context.user).map((scope) => scope.dataset));
  return Promise.all(datasets.map((dataset) => summarizeDataset(context, dataset)));
}

/** Returns the ETag of `dataset`, with a `null` body if that ETag equals `knownEtag`. */
export function getManifest(
  context: UserContext,
  dataset: string,
  filter: ManifestFilter,
  knownEtag: string | undefined,
): Promise<{ etag: string; body: Manifest | null }> {
  return readSnapshot(context, async (snapshot) => {
    const scopeManifests = [];
    for (const scope of getDatasetScopes(context.user, dataset)) {
      scopeManifests.push(await scope.readManifest(snapshot, filter));
    }
    const summaries = scopeManifests.flatMap(({ bucketSummaries }) => bucketSummaries);
    const summariesByBucket = groupBy(summaries, ({ bucket }) => bucket);
    const checksums = range(BUCKET_COUNT).map((bucket) =>
      sumBy(summariesByBucket[bucket] ?? [], ({ checksum }) => checksum),
    );
    const etag = `W/"${hashText(checksums.join())}"`;
    if (etag === knownEtag) return { etag, body: null };

    const entryLists: ManifestEntry[][] = [];
    if (filter.buckets?.length !== 0) {
      for (const { listEntries } of scopeManifests) entryLists.push(await listEntries());
    }
    const recordCount = sumBy(summaries, (summary) => summary.recordCount);
    return { etag, body: { recordCount, checksums, manifest: entryLists.flat() } };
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
