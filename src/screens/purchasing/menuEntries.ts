import type { AppModule } from '../modules';
import { DOCUMENT_ICONS } from './documentIcons';

export const purchasingMenuEntries: AppModule[] = [
  {
    app: 'requisitions',
    route: 'Requisitions',
    icon: DOCUMENT_ICONS.requisition,
    labelKey: 'purchasing.requisition.title',
  },
  {
    app: 'purchaseorders',
    route: 'PurchaseOrders',
    icon: DOCUMENT_ICONS.purchaseOrder,
    labelKey: 'purchasing.purchaseOrder.title',
  },
];
