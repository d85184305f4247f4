import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile } from '../../../components/CountTile';
import { DetailRow } from '../../../components/DetailRow';
import { StockBadge } from '../../../components/inventory/StockBadge';
import { Grid } from '../../../components/layout/Grid';
import { RecordHeading } from '../../../components/layout/RecordHeading';
import { Screen } from '../../../components/layout/Screen';
import { ListCard } from '../../../components/ListCard';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { ReadFallback } from '../../../components/ReadFallback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMovementList } from '../../../hooks/useInventoryLists';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { IssueButton, ItemActions } from './ItemActions';
import { ItemBins } from './ItemBins';
import { RecentMovements } from './RecentMovements';
import { ReorderNotice } from './ReorderNotice';
import { StockScanner } from './StockScanner';

export function ItemDetail({ itemnum, source }: RootParamList['ItemDetail']): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatMoney = useMoneyFormatter();
  const canIssue = useHasGrant('inventory.issue');
  const read = useRecord('item', itemnum);
  const movementList = useMovementList({ itemnum });
  const item = read.data;

  if (!item) {
    return (
      <Screen title={itemnum}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const { barcode, unitCost, reorderPoint, issueUnit } = item;
  const hasBins = item.balances.length > 0;
  const formParams = { itemnum, fromStoreroom: source?.storeroom, fromBin: source?.bin };
  const heading = (
    <RecordHeading title={item.description}>
      <StockBadge status={item.stockStatus} />
      <NotSyncedBadge type="item" id={itemnum} />
    </RecordHeading>
  );

  return (
    <Screen
      title={itemnum}
      headerContent={heading}
      actionBar={canIssue && hasBins && <IssueButton formParams={formParams} />}
      onRefresh={() => Promise.all([read.refresh(), movementList.refresh()])}
    >
      <Grid columnCount={2}>
        <CountTile
          value={formatNumber(item.totalBal)}
          label={t('inventory.item.onHand', { unit: issueUnit })}
        />
        <CountTile
          value={
            reorderPoint === null ? t('inventory.item.noReorderPoint') : formatNumber(reorderPoint)
          }
          label={t('inventory.item.reorderPoint')}
          color="muted"
        />
      </Grid>
      <ReorderNotice item={item} />
      <ItemBins item={item} />
      {hasBins && <ItemActions formParams={formParams} />}
      <RecentMovements itemnum={itemnum} list={movementList} />
      <ListCard title={t('inventory.item.details')}>
        <DetailRow label={t('inventory.item.issueUnit')} value={issueUnit} />
        {unitCost !== null && (
          <DetailRow label={t('inventory.item.unitCost')} value={formatMoney(unitCost)} />
        )}
        {barcode !== null && <DetailRow label={t('inventory.item.barcode')} value={barcode} />}
      </ListCard>
    </Screen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  return (
    <>
      <ItemDetail key={route.params.itemnum} {...route.params} />
      <StockScanner />
    </>
  );
}
