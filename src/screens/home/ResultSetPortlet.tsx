import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Column } from '../../components/layout/Flex';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { WorkOrderCard } from '../../components/workOrders/WorkOrderCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenListLink } from './useOpenListLink';

export function ResultSetPortlet({
  portlet,
}: {
  portlet: Schemas['ResultSetPortlet'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openListLink = useOpenListLink();
  const { items, totalCount, link } = portlet.payload;
  const seeAll = {
    label: t('home.seeAll', { count: totalCount }),
    onPress: () => openListLink(link, portlet.title),
  };

  return (
    <Column>
      <SectionLabel title={portlet.title} action={totalCount > items.length ? seeAll : undefined} />
      {items.map((workOrder) => (
        <WorkOrderCard
          key={workOrder.id}
          workOrder={workOrder}
          onPress={() =>
            navigation.navigate('WorkOrderDetail', { woId: workOrder.id, wonum: workOrder.wonum })
          }
        />
      ))}
      {items.length === 0 && (
        <ListCard>
          <ListRow icon={Check} tone="success" title={t('home.emptyResultSet')} />
        </ListCard>
      )}
    </Column>
  );
}
