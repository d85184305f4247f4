import { createHash } from 'node:crypto';

import { uniq } from 'es-toolkit/array/uniq';

import type { DatasetName, Schemas, SyncRecord } from '../../src/api/types';
import { getReferenceKey, type RecordReference } from '../../src/domain/records/recordKeys';
import { FAKE_MODULES } from './modules';
import { createJsonResponse } from './responses';
import type { FakeRequest, FakeRoutes } from './types';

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
    const manifest = findDatasetRecords(request, request.path.dataset as DatasetName).map(
      ({ type, data }) => ({ type, id: data.id, recordVersion: data.recordVersion }),
    );
    const etag = `"${createHash('sha1').update(JSON.stringify(manifest)).digest('hex')}"`;
    if (request.headers.get('If-None-Match') === etag) return new Response(null, { status: 304 });
    const body: Schemas['Manifest'] = { recordCount: manifest.length, manifest };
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
