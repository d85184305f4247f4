import { groupBy, range, sumBy, uniq } from 'es-toolkit';

import { joinJsonLists } from '../../database/jsonRows.js';
import type { RecordKey } from '../../database/schema/sync.js';
import { hashText } from '../../hash.js';
import { ApiError } from '../../http/errors.js';
import { FORBIDDEN_MESSAGE, hasGrant } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { datasetScopes } from '../registry.js';
import {
  BUCKET_COUNT,
  type DatasetScope,
  type ManifestFilter,
  type Partition,
} from './datasetScope.js';

interface DatasetSummary {
  dataset: string;
  recordCount: number;
  partitions?: Partition[];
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

/** Returns the manifest of `dataset` as JSON text, with its ETag. */
export async function getManifest(
  context: UserContext,
  dataset: string,
  filter: ManifestFilter,
): Promise<{ etag: string; json: string }> {
  const scopeManifests = await Promise.all(
    getDatasetScopes(context.user, dataset).map((scope) => scope.readManifest(context, filter)),
  );
  const summaries = scopeManifests.flatMap(({ bucketSummaries }) => bucketSummaries);
  const summariesByBucket = groupBy(summaries, ({ bucket }) => bucket);
  const checksums = range(BUCKET_COUNT)
    .map((bucket) => sumBy(summariesByBucket[bucket] ?? [], ({ checksum }) => checksum))
    .join();
  const recordCount = sumBy(summaries, (summary) => summary.recordCount);
  const entries = joinJsonLists(scopeManifests.map(({ entryList }) => entryList));
  return {
    etag: `W/"${hashText(checksums)}"`,
    json: `{"recordCount":${recordCount},"checksums":[${checksums}],"manifest":${entries}}`,
  };
}

/** Returns the records among `recordKeys` that are in `dataset`, as the text of a JSON array. */
export async function loadDatasetRecords(
  context: UserContext,
  dataset: string,
  recordKeys: RecordKey[],
): Promise<string> {
  const keysByType = groupBy(recordKeys, ({ type }) => type);
  const lists = [];
  for (const scope of getDatasetScopes(context.user, dataset)) {
    const ids = keysByType[scope.recordType.name]?.map(({ id }) => id);
    if (ids) lists.push(await scope.loadSyncRecordList(context, ids));
  }
  return joinJsonLists(lists);
}
