import {
  buildInspectionQuery,
  buildRouteQuery,
  type InspectionFilter,
} from '../../domain/routes/listQuery';
import type { Inspection, Route } from '../../domain/routes/types';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const routeFetchers: RecordFetchers<'route' | 'inspection'> = {
  route: (api, routeId) =>
    api.fetchData((client) => client.GET('/routes/{routeId}', { params: { path: { routeId } } })),
  inspection: (api, id) =>
    api.fetchData((client) => client.GET('/inspections/{id}', { params: { path: { id } } })),
};

export function createRouteListSource(search: string): ListSource<Route> {
  return {
    query: buildRouteQuery(search),
    datasets: ['routes'],
    fetchPage: (api, page, signal) =>
      api.fetchData((client) => client.GET('/routes', { params: { query: { search, ...page } } }), {
        signal,
      }),
  };
}

export function createInspectionListSource(filter: InspectionFilter): ListSource<Inspection> {
  return {
    query: buildInspectionQuery(filter),
    datasets: ['routes'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) => client.GET('/inspections', { params: { query: { ...filter, ...page } } }),
        { signal },
      ),
  };
}
