import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { PurchasingDocument } from '../../../domain/purchasing/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import { joinDetails } from '../../../i18n/createFormatter';

function WorkOrderRow({ woId, wonum }: { woId: string; wonum: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useHasGrant('workorders.read');
  const workOrder = useRecord('workOrder', canOpen ? woId : null).data;
  return (
    <ListRow
      icon={ClipboardList}
      title={wonum}
      subtitle={workOrder?.description ?? t('purchasing.fields.workOrder')}
      onPress={canOpen ? () => navigation.push('WorkOrderDetail', { woId, wonum }) : undefined}
    />
  );
}

/** The vendor and dates of a purchase order, or who raised a requisition and for which job. */
export function DocumentOriginCard({ document }: { document: PurchasingDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useFormatter();

  if ('vendor' in document) {
    const { vendor, orderDate, requiredDate } = document;
    return (
      <ListCard>
        <ListRow icon={Store} title={vendor} subtitle={t('purchasing.fields.vendor')} />
        <DetailRow label={t('purchasing.fields.orderDate')} value={formatDay(orderDate)} />
        {requiredDate !== null && (
          <DetailRow label={t('purchasing.fields.requiredDate')} value={formatDay(requiredDate)} />
        )}
      </ListCard>
    );
  }

  const { woId, wonum, requestedAt } = document;
  const requesterName = document.requestedByName ?? document.requestedBy;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={requesterName} />}
        title={requesterName}
        subtitle={joinDetails(t('purchasing.fields.requester'), formatDateTime(requestedAt))}
      />
      {woId !== null && wonum !== null && <WorkOrderRow woId={woId} wonum={wonum} />}
    </ListCard>
  );
}
