import { buildInspectionQuery, buildRouteQuery } from '../../../src/domain/routes/listQuery';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

export const routesModule: FakeModule = {
  routes: {
    'GET /routes': (request) => createPageResponse(request, buildRouteQuery(request.query.search)),
    'GET /routes/{routeId}': (request) => createRecordResponse(request, 'route'),
    'GET /inspections': (request) => {
      const filter = { ...request.query, unfinished: request.query.unfinished === 'true' };
      return createPageResponse(request, buildInspectionQuery(filter));
    },
    'GET /inspections/{id}': (request) => createRecordResponse(request, 'inspection'),
  },
  datasets: { routes: ({ type }) => type === 'route' || type === 'inspection' },
};
