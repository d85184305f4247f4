import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/layout/Flex';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { SectionLabel } from '../../../components/SectionLabel';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { IssueButton, ItemActions } from './ItemActions';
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
  const canIssue = useHasGrant('inventory.issue');
  // Most bins hold one item, whose actions then need no further tap.
  const onlyBalance = list.data?.length === 1 ? list.data[0] : undefined;
  const hasTwoPanes = useBreakpoint() === 'expanded';

  function renderList({ selectedId, onOpen }: ListSelection): ReactElement {
    // An open detail pane has the same actions.
    const formParams = selectedId === null &&
      onlyBalance && { itemnum: onlyBalance.itemnum, fromStoreroom: storeroom, fromBin: bin };
    return (
      <Screen
        title={title}
        layout="fill"
        actionBar={canIssue && formParams && <IssueButton formParams={formParams} />}
      >
        <ListToolbar>
          <SectionLabel title={storeroomName} />
        </ListToolbar>
        <PagedList
          accessibilityLabel={title}
          list={list}
          columnCount={1}
          renderRow={(balance) => (
            <Column>
              <ItemCard
                item={balance}
                quantity={balance.currentBal}
                isSelected={balance.itemnum === selectedId}
                onPress={() => onOpen(balance.itemnum)}
              />
              {formParams && <ItemActions formParams={formParams} />}
            </Column>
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

  return (
    <ItemListLayout
      key={JSON.stringify(address)}
      renderList={renderList}
      source={address}
      initialSelectedId={hasTwoPanes ? onlyBalance?.itemnum : undefined}
    />
  );
}
