import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import type { AppModule } from '../modules';

export const DOCUMENT_ICONS = { requisition: ShoppingCart, purchaseOrder: ReceiptText };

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
