import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { SectionLabel } from '../../../components/SectionLabel';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { ItemCard } from './ItemCard';
import { ItemListLayout } from './ItemListLayout';
import { StockScanner } from './StockScanner';

export function BinDetailScreen({ route }: ScreenProps<'BinDetail'>): ReactElement {
  const { storeroom, bin } = route.params;
  const { t } = useTranslation();
  const address = useMemo(() => ({ storeroom, bin }), [storeroom, bin]);
  const list = useBalanceList(address);
  const storeroomName = useRecord('storeroom', storeroom).data?.description ?? storeroom;
  const title = t('inventory.binName', { bin });

  function renderList({ selectedId, onOpen }: ListSelection): ReactElement {
    return (
      <Screen title={title} layout="fill">
        <ListToolbar>
          <SectionLabel title={storeroomName} />
        </ListToolbar>
        <PagedList
          accessibilityLabel={title}
          list={list}
          renderRow={(balance) => (
            <ItemCard
              item={balance}
              quantity={balance.currentBal}
              isSelected={balance.itemnum === selectedId}
              onPress={() => onOpen(balance.itemnum)}
            />
          )}
          emptyState={{
            icon: PackageOpen,
            title: t('inventory.bin.emptyTitle'),
            advice: t('inventory.bin.emptyAdvice'),
          }}
        />
        <StockScanner source={address} />
      </Screen>
    );
  }

  return <ItemListLayout key={`${storeroom}|${bin}`} renderList={renderList} source={address} />;
}
