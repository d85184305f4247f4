import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../../api/types';
import { WorkOrderPicker } from '../../../components/workOrders/WorkOrderPicker';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useUserServices } from '../../../hooks/useServices';

/** Moves the waiting change `localId` to the work order that the user picks. */
export function MoveSheet({
  localId,
  onClose,
}: {
  localId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { queue, records } = useUserServices();
  const runAction = useDeviceAction();

  async function moveChange({ id, wonum }: WorkOrderSummary): Promise<string> {
    await queue.moveChange(localId, id);
    // A row of an online list may have no stored copy. The change syncs without one.
    records.fetchRecord('workOrder', id).catch(noop);
    return t('sync.moved', { wonum });
  }

  return (
    <WorkOrderPicker
      isOpen
      onClose={onClose}
      onSelect={(workOrder) => void runAction(() => moveChange(workOrder))}
    />
  );
}
