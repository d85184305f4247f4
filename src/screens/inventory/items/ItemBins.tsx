import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { buildBalanceId } from '../../../domain/inventory/keys';
import type { BinStock, Item } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';

export function ItemBins({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatQuantity } = useFormatter();

  function describeLastCount({ physicalCount, countedAt }: BinStock): string | null {
    return (
      countedAt &&
      joinDetails(t('counts.counted', { qty: physicalCount ?? 0 }), formatDay(countedAt))
    );
  }

  return (
    <ListCard title={t('inventory.item.bins')}>
      {item.balances.length === 0 && <ListRow icon={Archive} title={t('inventory.item.noBins')} />}
      {item.balances.map((stock) => (
        <ListRow
          key={buildBalanceId(stock, item.itemnum)}
          icon={Archive}
          title={t('inventory.binName', { bin: stock.bin })}
          subtitle={joinDetails(stock.storeroomName, describeLastCount(stock))}
          trailing={
            <AppText variant="cardTitle" color={stock.currentBal > 0 ? 'text' : 'danger'}>
              {formatQuantity(stock.currentBal, item.issueUnit)}
            </AppText>
          }
          onPress={() =>
            navigation.navigate('BinDetail', { storeroom: stock.storeroom, bin: stock.bin })
          }
        />
      ))}
    </ListCard>
  );
}
