import {
  buildWorkOrderQuery,
  parseWorkOrderFilter,
} from '../../../src/domain/workOrders/listQuery';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

export const workOrdersModule: FakeModule = {
  routes: {
    'GET /reference': (request) => createRecordResponse(request, 'reference'),
    'GET /workorders/{id}': (request) => createRecordResponse(request, 'workOrder'),
    'GET /workorders': (request) => {
      const filter = parseWorkOrderFilter(request.query);
      return createPageResponse(
        request,
        buildWorkOrderQuery(filter, request.profile.user.username),
      );
    },
  },
  datasets: {
    reference: ({ type }) => type === 'reference',
    workorders: ({ type, data }, { user }) =>
      type === 'workOrder' && data.assignedTo === user.username,
  },
};
