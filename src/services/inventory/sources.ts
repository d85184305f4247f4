import { encodeFilter } from '../../api/encodeFilter';
import type { WorkOrderSummary } from '../../api/types';
import {
  buildBalanceQuery,
  buildItemQuery,
  buildMovementQuery,
  STOREROOM_QUERY,
  type BalanceFilter,
  type ItemFilter,
  type MovementFilter,
} from '../../domain/inventory/listQueries';
import type { Balance, ItemSummary, Movement, Storeroom } from '../../domain/inventory/types';
import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';
import { createWorkOrderListSource } from '../workOrders/sources';

type InventoryRecordType = 'item' | 'balance' | 'movement' | 'storeroom' | 'workOrderSummary';

export const inventoryFetchers: RecordFetchers<InventoryRecordType> = {
  item: (api, id) =>
    api.fetchData((client) => client.GET('/items/{id}', { params: { path: { id } } })),
  balance: (api, id) =>
    api.fetchData((client) => client.GET('/balances/{id}', { params: { path: { id } } })),
  movement: (api, id) =>
    api.fetchData((client) => client.GET('/movements/{id}', { params: { path: { id } } })),
  storeroom: (api, id) =>
    api.fetchData((client) => client.GET('/storerooms/{id}', { params: { path: { id } } })),
  workOrderSummary: (api, id) =>
    api.fetchData((client) => client.GET('/workorders/{id}/summary', { params: { path: { id } } })),
};

export const STOREROOM_SOURCE: ListSource<Storeroom> = {
  query: STOREROOM_QUERY,
  datasets: ['reference'],
  async fetchPage(api, _page, signal) {
    const { items } = await api.fetchData((client) => client.GET('/storerooms'), { signal });
    return { items, totalCount: items.length, nextCursor: null, previousCursor: null };
  },
};

export function createItemListSource(filter: ItemFilter): ListSource<ItemSummary> {
  return {
    query: buildItemQuery(filter),
    datasets: ['storerooms'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) =>
          client.GET('/items', { params: { query: { ...encodeFilter(filter), ...page } } }),
        { signal },
      ),
  };
}

export function createBalanceListSource(filter: BalanceFilter): ListSource<Balance> {
  return {
    query: buildBalanceQuery(filter),
    datasets: ['storerooms'],
    partition: filter.storeroom,
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) =>
          client.GET('/balances', { params: { query: { ...encodeFilter(filter), ...page } } }),
        { signal },
      ),
  };
}

export function createMovementListSource(filter: MovementFilter): ListSource<Movement> {
  return {
    query: buildMovementQuery(filter),
    datasets: ['storerooms'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) =>
          client.GET('/movements', { params: { query: { ...encodeFilter(filter), ...page } } }),
        { signal },
      ),
  };
}

/** The same list as the work orders', read offline from the summaries that come with storerooms. */
export function createWorkOrderSummaryListSource(
  filter: WorkOrderFilter,
  username: string,
): ListSource<WorkOrderSummary> {
  const { query, fetchPage } = createWorkOrderListSource(filter, username);
  return { query: { ...query, type: 'workOrderSummary' }, datasets: ['storerooms'], fetchPage };
}
