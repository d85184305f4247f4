import type { ReactElement } from 'react';

import { useHasGrant } from '../../../hooks/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { DocumentBrowser } from './DocumentBrowser';

export function RequisitionsScreen(): ReactElement {
  const isApprover = useHasGrant('requisitions.approve');
  return <DocumentBrowser type="requisition" initialFilter={{ mine: !isApprover }} />;
}

export function PurchaseOrdersScreen(): ReactElement {
  return <DocumentBrowser type="purchaseOrder" initialFilter={{}} />;
}

export function FilteredDocumentsScreen({
  route,
}: ScreenProps<'FilteredPurchasing'>): ReactElement {
  return <DocumentBrowser {...route.params} />;
}
