import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useNestedSelection } from '../../../components/layout/useNestedSelection';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWorkOrderList } from '../../../hooks/useWorkOrderList';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';

const MAX_ROW_COUNT = 5;

export function FollowUpsCard({ workOrder: { id } }: WorkOrderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = useMemo(() => ({ parentWoId: id, sort: 'newest' as const }), [id]);
  const followUps = useWorkOrderList(filter).data ?? [];
  const title = t('workOrders.main.followUps');
  const { onOpen } = useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('FilteredWorkOrders', { title, filter, initialSelectedId }),
    openDetail: (woId) => navigation.push('WorkOrderDetail', { woId }),
  });
  if (followUps.length === 0) return null;

  return (
    <ListCard title={title}>
      {followUps.slice(0, MAX_ROW_COUNT).map(({ id: woId, wonum, description, status }) => (
        <ListRow
          key={woId}
          {...STATUS_APPEARANCES[status]}
          title={description}
          subtitle={joinDetails(wonum, t(`workOrderStatus.${status}`))}
          onPress={() => onOpen(woId)}
        />
      ))}
      {followUps.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('workOrders.main.allFollowUps')}
          onPress={() => navigation.push('FilteredWorkOrders', { title, filter })}
        />
      )}
    </ListCard>
  );
}
