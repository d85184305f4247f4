import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

export const DOCUMENT_ICONS = { requisition: ShoppingCart, purchaseOrder: ReceiptText };
