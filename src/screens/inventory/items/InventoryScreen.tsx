import Boxes from 'lucide-react-native/icons/boxes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '../../../components/layout/Grid';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { ScanSearchField } from '../../../components/scan/ScanSearchField';
import type { StockStatus } from '../../../domain/inventory/types';
import { useItemList } from '../../../hooks/useInventoryLists';
import type { ScreenProps } from '../../../navigation/types';
import { ItemCard } from './ItemCard';
import { ItemListLayout } from './ItemListLayout';
import { StockTile } from './StockTile';
import { useStockLookup } from './useStockLookup';

const TILE_STATUSES = [undefined, 'low', 'out'] as const;

interface ItemListProps extends ListSelection {
  initialStatus?: StockStatus;
}

function ItemList({ initialStatus, selectedId, onOpen }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [stockStatus, setStockStatus] = useState(initialStatus);
  const filter = { stockStatus, search };
  const list = useItemList(filter);
  const lookup = useStockLookup(onOpen);

  return (
    <Screen title={t('inventory.title')} layout="fill">
      <ListToolbar>
        <ScanSearchField
          placeholder={t('inventory.list.search')}
          scanHint={t('inventory.list.scanHint')}
          onSearch={setSearch}
          onScan={lookup.handleCode}
        />
        {!list.error && (
          <Grid columnCount={TILE_STATUSES.length}>
            {TILE_STATUSES.map((status) => (
              <StockTile
                key={status ?? 'all'}
                stockStatus={status}
                isSelected={status === stockStatus}
                onPress={() => setStockStatus(status)}
              />
            ))}
          </Grid>
        )}
      </ListToolbar>
      <PagedList
        accessibilityLabel={t('inventory.title')}
        list={list}
        filter={filter}
        renderRow={(item) => (
          <ItemCard
            item={item}
            quantity={item.totalBal}
            stockStatus={item.stockStatus}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        emptyState={{
          icon: Boxes,
          title: t(`inventory.list.empty.${stockStatus ?? 'all'}.title`),
          advice: t(`inventory.list.empty.${stockStatus ?? 'all'}.advice`),
        }}
      />
      {lookup.sheet}
    </Screen>
  );
}

export function InventoryScreen(): ReactElement {
  return <ItemListLayout renderList={(selection) => <ItemList {...selection} />} />;
}

export function FilteredItemsScreen({ route }: ScreenProps<'FilteredItems'>): ReactElement {
  const { stockStatus } = route.params;
  return (
    <ItemListLayout
      renderList={(selection) => <ItemList initialStatus={stockStatus} {...selection} />}
    />
  );
}
