import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STOCK_APPEARANCES } from '../../../components/inventory/StockBadge';
import type { StockStatus } from '../../../domain/inventory/types';
import { useItemList } from '../../../hooks/useInventoryLists';
import { RowCountTile } from '../RowCountTile';

interface StockTileProps {
  /** `undefined` for all items. */
  stockStatus: StockStatus | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function StockTile({ stockStatus, ...tileProps }: StockTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCountTile
      rowCount={useItemList({ stockStatus }).totalCount}
      label={stockStatus ? t(`inventory.stockStatus.${stockStatus}`) : t('inventory.list.all')}
      tone={stockStatus && STOCK_APPEARANCES[stockStatus].tone}
      {...tileProps}
    />
  );
}
