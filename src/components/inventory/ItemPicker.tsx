import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemSummary } from '../../domain/inventory/types';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { createItemListSource } from '../../services/inventory/sources';
import type { ListSource } from '../../services/records/sourceTypes';
import type { PickerProps } from '../assets/pickerProps';
import { RecordPicker } from '../lists/RecordPicker';
import { STOCK_APPEARANCES } from './StockBadge';

/** Offline and without a storeroom, the items that came with other data sets can still be chosen. */
function createSource(search: string): ListSource<ItemSummary> {
  return {
    ...createItemListSource({ search }),
    datasets: ['storerooms', 'purchasing', 'workorders'],
  };
}

export function ItemPicker(pickerProps: PickerProps<ItemSummary>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <RecordPicker
      {...pickerProps}
      title={t('inventory.form.chooseItem')}
      searchLabel={t('inventory.list.search')}
      scanType="item"
      createSource={createSource}
      describeRow={({ itemnum, description, totalBal, issueUnit, stockStatus }) => ({
        ...STOCK_APPEARANCES[stockStatus],
        title: description,
        subtitle: joinDetails(
          itemnum,
          stockStatus === 'out'
            ? t('inventory.stockStatus.out')
            : formatQuantity(totalBal, issueUnit),
        ),
      })}
      emptyState={{
        icon: Boxes,
        title: t('inventory.list.empty.all.title'),
        advice: t('inventory.list.empty.all.advice'),
      }}
    />
  );
}
