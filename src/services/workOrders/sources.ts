import { encodeFilter } from '../../api/encodeFilter';
import type { WorkOrderSummary } from '../../api/types';
import { buildWorkOrderQuery, type WorkOrderFilter } from '../../domain/workOrders/listQuery';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const workOrderFetchers: RecordFetchers<'workOrder'> = {
  workOrder: (api, id) =>
    api.fetchData((client) => client.GET('/workorders/{id}', { params: { path: { id } } })),
};

export function createWorkOrderListSource(
  filter: WorkOrderFilter,
  username: string,
): ListSource<WorkOrderSummary> {
  return {
    query: buildWorkOrderQuery(filter, username),
    datasets: ['workorders', 'assignments'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) =>
          client.GET('/workorders', { params: { query: { ...encodeFilter(filter), ...page } } }),
        { signal },
      ),
  };
}
