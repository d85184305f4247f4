import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas, WorkOrderSummary } from '../../api/types';
import { Column } from '../../components/layout/Flex';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { WorkOrderCard } from '../../components/workOrders/WorkOrderCard';
import { createRecordLookup } from '../../domain/records/recordKeys';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserServices } from '../../hooks/useServices';
import { AssetRow, CountRow, ItemRow, LocationRow } from './ResultRows';
import { useOpenListLink } from './useOpenListLink';

/** The server chose the row, but it shows the changes that wait for Sync. */
function WorkOrderRow({ workOrder }: { workOrder: WorkOrderSummary }): ReactElement {
  const { id: woId, wonum } = workOrder;
  const navigation = useAppNavigation();
  const pendingWorkOrder = useStore(useUserServices().queueStore, ({ pendingRecords }) =>
    createRecordLookup(pendingRecords)('workOrder', woId),
  );
  return (
    <WorkOrderCard
      workOrder={pendingWorkOrder ?? workOrder}
      onPress={() => navigation.navigate('WorkOrderDetail', { woId, wonum })}
    />
  );
}

function ResultList({
  resultSet,
}: {
  resultSet: Schemas['ResultSetPortlet']['payload'];
}): ReactElement {
  const { recordType, items } = resultSet;
  if (recordType === 'workOrder') {
    return (
      <>
        {items.map((workOrder) => (
          <WorkOrderRow key={workOrder.id} workOrder={workOrder} />
        ))}
      </>
    );
  }
  return (
    <ListCard>
      {recordType === 'item' && items.map((item) => <ItemRow key={item.id} item={item} />)}
      {recordType === 'balance' &&
        items.map((balance) => <CountRow key={balance.id} balance={balance} />)}
      {recordType === 'asset' && items.map((asset) => <AssetRow key={asset.id} asset={asset} />)}
      {recordType === 'location' &&
        items.map((location) => <LocationRow key={location.id} location={location} />)}
    </ListCard>
  );
}

export function ResultSetPortlet({
  portlet,
}: {
  portlet: Schemas['ResultSetPortlet'];
}): ReactElement {
  const { t } = useTranslation();
  const openListLink = useOpenListLink();
  const { items, totalCount, link } = portlet.payload;
  const seeAll = {
    label: t('home.seeAll', { count: totalCount }),
    onPress: () => openListLink(link, portlet.title),
  };

  return (
    <Column>
      <SectionLabel title={portlet.title} action={totalCount > items.length ? seeAll : undefined} />
      {items.length > 0 ? (
        <ResultList resultSet={portlet.payload} />
      ) : (
        <ListCard>
          <ListRow icon={Check} tone="success" title={t('home.emptyResultSet')} />
        </ListCard>
      )}
    </Column>
  );
}
