import type { Schemas } from '../../api/types';

export type Requisition = Schemas['Requisition'];
export type RequisitionLine = Schemas['RequisitionLine'];
export type RequisitionSummary = Schemas['RequisitionSummary'];
export type PurchaseOrderSummary = Schemas['PurchaseOrderSummary'];

/** Requisitions and purchase orders share their screens and their approval. */
export type DocumentType = 'requisition' | 'purchaseOrder';
export type PurchasingDocument = Requisition | Schemas['PurchaseOrder'];
export type DocumentSummary = RequisitionSummary | PurchaseOrderSummary;
export type DocumentStatus = DocumentSummary['status'];

export interface DocumentReference {
  type: DocumentType;
  id: string;
}
