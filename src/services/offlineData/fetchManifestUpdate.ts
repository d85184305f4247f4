import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ApiClient } from '../../api/ApiClient';
import type { Schemas } from '../../api/types';
import type { DatasetStatus } from '../../database/datasetTable';
import type { ManifestEntry } from '../../domain/records/manifests';

/** The size of a manifest is not known before it arrives. */
const MANIFEST_TIMEOUT_MS = 5 * 60_000;

interface ManifestUpdate {
  status: Pick<DatasetStatus, 'manifestEtag' | 'manifestChecksums' | 'recordCount'>;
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

/**
 * Returns the buckets in which the stored manifest is outdated, or `undefined` for all of them: when
 * none is stored, or when listing them would make the URL too long.
 */
export async function fetchChangedBuckets(
  api: ApiClient,
  dataset: DatasetStatus,
  signal: AbortSignal,
): Promise<number[] | undefined> {
  const storedChecksums = dataset.manifestChecksums;
  if (storedChecksums.length === 0) return undefined;
  const checksums = (await fetchManifest(api, dataset, [], signal))?.checksums ?? storedChecksums;
  const buckets = [...checksums.keys()].filter(
    (index) => checksums[index] !== storedChecksums[index],
  );
  return buckets.length < checksums.length / 2 ? buckets : undefined;
}

/** Fetches the entries of `buckets`, or all entries. Returns `null` if the stored ones are current. */
export async function fetchManifestUpdate(
  api: ApiClient,
  dataset: DatasetStatus,
  buckets: number[] | undefined,
  signal: AbortSignal,
): Promise<ManifestUpdate | null> {
  if (buckets?.length === 0 && dataset.manifestEtag) return null;
  const manifest = await fetchManifest(api, dataset, buckets, signal);
  if (!manifest) return null;

  // Another bucket may have changed between the two requests. It keeps its old checksum, and the
  // ETag is dropped, so that the next refresh fetches it.
  const checksums = manifest.checksums.map((checksum, bucket) =>
    !buckets || buckets.includes(bucket) ? checksum : Number(dataset.manifestChecksums[bucket]),
  );
  return {
    status: {
      manifestEtag: isEqual(checksums, manifest.checksums) ? manifest.etag : null,
      manifestChecksums: checksums,
      recordCount: manifest.recordCount,
    },
    entries: manifest.manifest,
  };
}
