import {
  buildAssetQuery,
  buildLocationQuery,
  parseAssetFilter,
  parseLocationFilter,
} from '../../../src/domain/assets/listQuery';
import { buildAuditQuery } from '../../../src/domain/audits/listQuery';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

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
  },
  datasets: {
    assets: ({ type }) => ['asset', 'location', 'classification', 'audit'].includes(type),
  },
};
