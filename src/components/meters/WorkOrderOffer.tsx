import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasGrant } from '../../hooks/useProfile';
import { useWorkOrderList } from '../../hooks/useWorkOrderList';
import { NoticeCard } from '../NoticeCard';

/** The values with which the form of a new work order opens. */
export interface WorkRequest {
  assetnum?: string;
  location?: string;
  description: string;
  /** What the user saw. It ends the description, and is ignored when matching open work. */
  note?: string | null;
}

function PermittedOffer({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { assetnum, location, description, note } = request;
  const filter = useMemo(
    () => ({ assetnum, location, search: description, status: OPEN_STATUSES }),
    [assetnum, location, description],
  );
  const [workOrder] = useWorkOrderList(filter).data ?? [];

  if (!workOrder) {
    const params = {
      assetnum,
      location,
      description: note ? `${description} (${note})` : description,
    };
    return (
      <NoticeCard
        tone="accent"
        icon={Wrench}
        title={t('meters.createWorkOrder')}
        onPress={() => navigation.navigate('WorkOrderForm', params)}
      />
    );
  }
  const { id: woId, wonum, status } = workOrder;
  return (
    <NoticeCard
      tone="info"
      icon={ClipboardCheck}
      title={t('meters.openWorkOrder', { wonum })}
      message={t(`workOrderStatus.${status}`)}
      onPress={() => navigation.push('WorkOrderDetail', { woId, wonum })}
    />
  );
}

/** Offers a work order for a problem, or links to the open one that already reports it. */
export function WorkOrderOffer({ request }: { request: WorkRequest }): ReactElement | null {
  return useHasGrant('workorders.create') ? <PermittedOffer request={request} /> : null;
}
