import { encodeFilter } from '../../api/encodeFilter';
import type { Schemas } from '../../api/types';
import {
  buildAssetQuery,
  buildLocationQuery,
  type AssetFilter,
  type LocationFilter,
} from '../../domain/assets/listQuery';
import type { AssetSummary, Classification, LocationSummary } from '../../domain/assets/types';
import { buildAuditQuery, type AuditFilter } from '../../domain/audits/listQuery';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const assetFetchers: RecordFetchers<'asset' | 'location' | 'classification' | 'audit'> = {
  asset: (api, assetnum) =>
    api.fetchData((client) => client.GET('/assets/{assetnum}', { params: { path: { assetnum } } })),
  location: (api, location) =>
    api.fetchData((client) =>
      client.GET('/locations/{location}', { params: { path: { location } } }),
    ),
  classification: (api, id) =>
    api.fetchData((client) => client.GET('/classifications/{id}', { params: { path: { id } } })),
  audit: (api, id) =>
    api.fetchData((client) => client.GET('/audits/{id}', { params: { path: { id } } })),
};

export function createAssetListSource(filter: AssetFilter): ListSource<AssetSummary> {
  return {
    query: buildAssetQuery(filter),
    datasets: ['assets'],
    fetchPage(api, page, signal) {
      const params = { query: { ...encodeFilter(filter), ...page } };
      return api.fetchData((client) => client.GET('/assets', { params }), { signal });
    },
  };
}

export function createLocationListSource(filter: LocationFilter): ListSource<LocationSummary> {
  return {
    query: buildLocationQuery(filter),
    datasets: ['assets', 'workorders'],
    fetchPage(api, page, signal) {
      const params = { query: { ...encodeFilter(filter), ...page } };
      return api.fetchData((client) => client.GET('/locations', { params }), { signal });
    },
  };
}

export function createClassificationListSource(search: string): ListSource<Classification> {
  return {
    query: { type: 'classification', conditions: [], search, orderBy: [] },
    datasets: ['assets', 'workorders'],
    fetchPage(api, page, signal) {
      const params = { query: { search, ...page } };
      return api.fetchData((client) => client.GET('/classifications', { params }), { signal });
    },
  };
}

export function createAuditListSource(filter: AuditFilter): ListSource<Schemas['AuditSummary']> {
  return {
    query: buildAuditQuery(filter),
    datasets: ['assets'],
    fetchPage(api, page, signal) {
      const params = { query: { ...encodeFilter(filter), ...page } };
      return api.fetchData((client) => client.GET('/audits', { params }), { signal });
    },
  };
}
