import {
  buildBalanceQuery,
  buildItemQuery,
  buildMovementQuery,
  parseBalanceFilter,
  STOREROOM_QUERY,
} from '../../../src/domain/inventory/listQueries';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

export const inventoryModule: FakeModule = {
  routes: {
    'GET /storerooms': (request) => createPageResponse(request, STOREROOM_QUERY),
    'GET /storerooms/{id}': (request) => createRecordResponse(request, 'storeroom'),
    'GET /items': (request) => createPageResponse(request, buildItemQuery(request.query)),
    'GET /items/{id}': (request) => createRecordResponse(request, 'item'),
    'GET /balances': (request) =>
      createPageResponse(request, buildBalanceQuery(parseBalanceFilter(request.query))),
    'GET /balances/{id}': (request) => createRecordResponse(request, 'balance'),
    'GET /movements': (request) => {
      const { itemnum, returnable } = request.query;
      return createPageResponse(
        request,
        buildMovementQuery({ itemnum, returnable: returnable === 'true' }),
      );
    },
    'GET /movements/{id}': (request) => createRecordResponse(request, 'movement'),
    'GET /workorders/{id}/summary': (request) => createRecordResponse(request, 'workOrderSummary'),
  },
  datasets: {
    reference: ({ type }) => type === 'storeroom',
    storerooms: ({ type }) => ['item', 'balance', 'movement', 'workOrderSummary'].includes(type),
  },
};
