import { portletFetchers } from '../home/sources';
import { workOrderFetchers } from '../workOrders/sources';
import type { RecordFetchers } from './sourceTypes';

/** The detail route of each record type. */
export const RECORD_FETCHERS: RecordFetchers = {
  reference: (api) => api.fetchData((client) => client.GET('/reference')),
  ...portletFetchers,
  ...workOrderFetchers,
};
