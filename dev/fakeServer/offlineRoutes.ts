import { crc32 } from 'node:zlib';

import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';

import type { DatasetName, Schemas, SyncRecord } from '../../src/api/types';
import { getReferenceKey, type RecordReference } from '../../src/domain/records/recordKeys';
import { FAKE_MODULES } from './modules';
import { createJsonResponse } from './responses';
import type { FakeRequest, FakeRoutes } from './types';

const BUCKET_COUNT = 1024;

function findDatasetRecords({ records, profile }: FakeRequest, name: DatasetName): SyncRecord[] {
  const predicates = FAKE_MODULES.flatMap(({ datasets }) => datasets?.[name] ?? []);
  return [...records.byKey.values()].filter((record) =>
    predicates.some((isInDataset) => isInDataset(record, profile)),
  );
}

export const offlineRoutes: FakeRoutes = {
  'GET /offline': (request) => {
    const names = uniq(FAKE_MODULES.flatMap(({ datasets = {} }) => Object.keys(datasets)));
    const items = (names as DatasetName[]).map((dataset) => ({
      dataset,
      recordCount: findDatasetRecords(request, dataset).length,
    }));
    return createJsonResponse({ items });
  },

  'GET /offline/{dataset}': (request) => {
    const entries = findDatasetRecords(request, request.path.dataset as DatasetName).map(
      ({ type, data: { id, recordVersion } }) => ({
        type,
        id,
        recordVersion,
        bucket: crc32(id) % BUCKET_COUNT,
      }),
    );
    const entriesByBucket = groupBy(entries, ({ bucket }) => bucket);
    const checksums = range(BUCKET_COUNT).map((bucket) =>
      crc32(JSON.stringify(entriesByBucket[bucket] ?? [])),
    );
    const etag = `"${crc32(checksums.join())}"`;
    if (request.headers.get('If-None-Match') === etag) return new Response(null, { status: 304 });

    const buckets = request.query.buckets?.split(',');
    const manifest = entries.filter(({ bucket }) => buckets?.includes(String(bucket)) ?? true);
    const body: Schemas['Manifest'] = { recordCount: entries.length, checksums, manifest };
    return createJsonResponse(body, 200, { ETag: etag });
  },

  'POST /offline/{dataset}/records': ({ body, records }) => {
    const references = (body as { records: RecordReference[] }).records;
    return createJsonResponse({
      records: references.flatMap(
        (reference) => records.byKey.get(getReferenceKey(reference)) ?? [],
      ),
    });
  },
};
