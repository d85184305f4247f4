import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STOCK_APPEARANCES } from '../../../components/inventory/StockBadge';
import { NoticeCard } from '../../../components/NoticeCard';
import type { Item } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';

/** Offers a requisition for an item that is low or out of stock. */
export function ReorderNotice({
  item: { itemnum, stockStatus },
}: {
  item: Item;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRequest = useHasGrant('requisitions.create');
  if (!canRequest || stockStatus === 'inStock') return null;
  return (
    <NoticeCard
      tone={STOCK_APPEARANCES[stockStatus].tone}
      icon={ShoppingCart}
      title={t('inventory.item.reorder.title')}
      message={t(`inventory.item.reorder.${stockStatus}`)}
      onPress={() => navigation.navigate('RequisitionForm', { itemnum })}
    />
  );
}
