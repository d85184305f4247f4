import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ApiClient } from '../../api/ApiClient';
import type { Schemas } from '../../api/types';
import type { DatasetStatus } from '../../database/datasetTable';
import type { ManifestEntry } from '../../domain/records/manifests';

/** The size of a manifest is not known before it arrives. */
const MANIFEST_TIMEOUT_MS = 5 * 60_000;

export interface ManifestUpdate {
  status: Pick<DatasetStatus, 'manifestEtag' | 'manifestChecksums' | 'recordCount'>;
  /** The buckets whose entries are replaced; `undefined` for all of them. */
  buckets: number[] | undefined;
  entries: ManifestEntry[];
}

type Manifest = Schemas['Manifest'] & { etag: string | null };

/** Lists the entries of `buckets`, or all entries. Returns `null` if the stored ETag is current. */
async function fetchManifest(
  api: ApiClient,
  { name, partitions, manifestEtag }: DatasetStatus,
  buckets: number[] | undefined,
  signal: AbortSignal,
): Promise<Manifest | null> {
  const query = { partition: partitions ?? undefined, buckets: buckets?.join() };
  const { data, response } = await api.fetchResult(
    (client) =>
      client.GET('/offline/{dataset}', {
        params: { path: { dataset: name }, query },
        headers: { 'If-None-Match': manifestEtag },
      }),
    { signal, timeoutMs: MANIFEST_TIMEOUT_MS, expectedStatuses: [304] },
  );
  return data ? { ...data, etag: response.headers.get('ETag') } : null;
}

/** Fetches the buckets in which the stored manifest is outdated. Returns `null` if there are none. */
export async function fetchManifestUpdate(
  api: ApiClient,
  dataset: DatasetStatus,
  signal: AbortSignal,
): Promise<ManifestUpdate | null> {
  const storedChecksums = dataset.manifestChecksums;
  let buckets: number[] | undefined;
  if (storedChecksums.length > 0) {
    const summary = await fetchManifest(api, dataset, [], signal);
    if (!summary) return null;
    buckets = findChangedBuckets(storedChecksums, summary.checksums);
  }
  const manifest = await fetchManifest(api, dataset, buckets, signal);
  if (!manifest) return null;

  // Another bucket may have changed between the two requests. It keeps its old checksum, and the
  // ETag is dropped, so that the next refresh fetches it.
  const checksums = manifest.checksums.map((checksum, bucket) =>
    !buckets || buckets.includes(bucket) ? checksum : Number(storedChecksums[bucket]),
  );
  return {
    status: {
      manifestEtag: isEqual(checksums, manifest.checksums) ? manifest.etag : null,
      manifestChecksums: checksums,
      recordCount: manifest.recordCount,
    },
    buckets,
    entries: manifest.manifest,
  };
}

/** Returns `undefined` if most buckets changed, because listing them would make the URL too long. */
function findChangedBuckets(storedChecksums: number[], checksums: number[]): number[] | undefined {
  const buckets = [...checksums.keys()].filter(
    (index) => checksums[index] !== storedChecksums[index],
  );
  return buckets.length < checksums.length / 2 ? buckets : undefined;
}
