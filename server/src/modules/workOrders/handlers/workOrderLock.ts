import { workOrders } from '../../../database/schema/workOrders.js';
import type { RowLock } from '../../sync/LockedRows.js';

export type WorkOrderRow = typeof workOrders.$inferSelect;

export const workOrderLock: RowLock<typeof workOrders> = {
  table: workOrders,
  key: workOrders.id,
  describeMissingRow: () => 'This work order was not found.',
};
