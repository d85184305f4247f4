import type { Grant } from '../../api/types';
import type { RecordType } from '../../domain/records/recordKeys';
import { portletFetchers } from '../home/sources';
import { workOrderFetchers } from '../workOrders/sources';
import type { RecordFetchers } from './sourceTypes';
import { assetFetchers } from '../assets/sources';
import { inventoryFetchers } from '../inventory/sources';
import { meterFetchers } from '../meters/sources';
import { routeFetchers } from '../routes/sources';
import { purchasingFetchers } from '../purchasing/sources';
import { assignmentFetchers } from '../assignments/sources';

/** For the types that a user's change can refer to although that user may not read them. */
export const READ_GRANTS: Partial<Record<RecordType, Grant>> = { workOrder: 'workorders.read' };

/** The detail route of each record type. */
export const RECORD_FETCHERS: RecordFetchers = {
  reference: (api) => api.fetchData((client) => client.GET('/reference')),
  ...portletFetchers,
  ...assetFetchers,
  ...inventoryFetchers,
  ...meterFetchers,
  ...routeFetchers,
  ...purchasingFetchers,
  ...assignmentFetchers,
  ...workOrderFetchers,
};
