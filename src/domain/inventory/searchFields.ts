import { WORK_ORDER_SEARCH_FIELDS } from '../workOrders/searchFields';

export const INVENTORY_SEARCH_FIELDS = {
  item: ['itemnum', 'description', 'barcode'],
  balance: ['bin', 'itemnum', 'description', 'barcode'],
  movement: [],
  storeroom: [],
  workOrderSummary: WORK_ORDER_SEARCH_FIELDS.workOrder,
} as const;
