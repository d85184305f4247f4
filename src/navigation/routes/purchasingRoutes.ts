import type { DocumentFilter } from '../../domain/purchasing/listQuery';
import type { DocumentReference, DocumentType } from '../../domain/purchasing/types';
import { DocumentDetailScreen } from '../../screens/purchasing/detail/DocumentDetailScreen';
import { RejectionFormScreen } from '../../screens/purchasing/form/RejectionFormScreen';
import { RequisitionFormScreen } from '../../screens/purchasing/form/RequisitionFormScreen';
import {
  FilteredDocumentsScreen,
  PurchaseOrdersScreen,
  RequisitionsScreen,
} from '../../screens/purchasing/list/listScreens';
import type { RouteScreens } from '../types';

export type PurchasingParamList = {
  Requisitions: undefined;
  PurchaseOrders: undefined;
  FilteredPurchasing: { type: DocumentType; initialFilter: DocumentFilter };
  PurchasingDetail: DocumentReference;
  /** Starts from `itemnum` or `woId`, or edits the draft `prId` or the queued change `localId`. */
  RequisitionForm: { itemnum?: string; woId?: string; prId?: string; localId?: string };
  RejectionForm: DocumentReference & { localId?: string };
};

export const purchasingRoutes: RouteScreens<PurchasingParamList> = {
  Requisitions: RequisitionsScreen,
  PurchaseOrders: PurchaseOrdersScreen,
  FilteredPurchasing: FilteredDocumentsScreen,
  PurchasingDetail: DocumentDetailScreen,
  RequisitionForm: RequisitionFormScreen,
  RejectionForm: RejectionFormScreen,
};
