import type { components } from './generated';

/** The server's named schemas, for example `Schemas['WorkOrder']`. */
export type Schemas = components['schemas'];

export type SessionProfile = Schemas['SessionProfile'];
export type Grant = Schemas['Grant'];
export type SecurityApp = Schemas['SecurityApp'];
export type DatasetName = Schemas['DatasetName'];
export type SyncRecord = Schemas['SyncRecord'];
export type Transaction = Schemas['Transaction'];
export type Portlet = Schemas['Portlet'];
export type WorkOrder = Schemas['WorkOrder'];
export type WorkOrderSummary = Schemas['WorkOrderSummary'];
export type WorkOrderStatus = WorkOrder['status'];

export interface Page<Row> {
  items: Row[];
  /** Present on the first page only. */
  totalCount?: number | null;
  nextCursor: string | null;
  previousCursor: string | null;
}
