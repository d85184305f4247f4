import { mapValues } from 'es-toolkit/object/mapValues';

import {
  buildAssetQuery,
  buildLocationQuery,
  parseAssetFilter,
  parseLocationFilter,
} from '../../../src/domain/assets/listQuery';
import { buildAuditQuery } from '../../../src/domain/audits/listQuery';
import {
  mergePendingCells,
  mergePendingRecords,
  type MapLayer,
  type MapQuery,
} from '../../../src/domain/map/mapRecords';
import { createJsonResponse, createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule, FakeRequest } from '../types';

function parseMapQuery({ layers = '', south, north, west, east }: FakeRequest['query']): MapQuery {
  return {
    layers: layers.split(',') as MapLayer[],
    bounds: mapValues({ south, north, west, east }, Number),
  };
}

export const assetsModule: FakeModule = {
  routes: {
    'GET /assets': (request) =>
      createPageResponse(request, buildAssetQuery(parseAssetFilter(request.query))),
    'GET /assets/{assetnum}': (request) => createRecordResponse(request, 'asset'),
    'GET /locations': (request) =>
      createPageResponse(request, buildLocationQuery(parseLocationFilter(request.query))),
    'GET /locations/{location}': (request) => createRecordResponse(request, 'location'),
    'GET /classifications': (request) =>
      createPageResponse(request, {
        type: 'classification',
        conditions: [],
        search: request.query.search,
        orderBy: [],
      }),
    'GET /classifications/{id}': (request) => createRecordResponse(request, 'classification'),
    'GET /audits': (request) => createPageResponse(request, buildAuditQuery(request.query)),
    'GET /audits/{id}': (request) => createRecordResponse(request, 'audit'),
    'GET /map/cells': ({ records, query }) =>
      createJsonResponse({ items: mergePendingCells([], records.byKey, parseMapQuery(query)) }),
    'GET /map/nearest': ({ records, query }) =>
      createJsonResponse({ items: mergePendingRecords([], records.byKey, parseMapQuery(query)) }),
  },
  datasets: {
    assets: ({ type }) => ['asset', 'location', 'classification', 'audit'].includes(type),
  },
};
