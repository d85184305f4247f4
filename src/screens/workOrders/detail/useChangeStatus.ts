import { delay } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { WorkOrder, WorkOrderStatus } from '../../../api/types';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that saves a status. It asks first if the user could not undo the change. */
export function useChangeStatus({
  id: woId,
  wonum,
  rowstamp,
}: WorkOrder): (status: WorkOrderStatus) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveChanges } = useSaveChanges();

  return async (status) => {
    if (status === 'COMP' || status === 'CLOSE' || status === 'CAN') {
      const isConfirmed = await confirm({
        title: t(`workOrders.statusChange.${status}.title`, { wonum }),
        message: t(`workOrders.statusChange.${status}.message`),
        confirmLabel: t(`workOrders.statusChange.${status}.confirm`),
        cancelLabel: t('common.notNow'),
        isDestructive: status === 'CAN',
      });
      if (!isConfirmed) return;
    }
    await saveChanges([{ kind: 'workOrder.changeStatus', payload: { woId, rowstamp, status } }], {
      successMessage: t('workOrders.statusChange.saved', {
        wonum,
        status: t(`workOrderStatus.${status}`),
      }),
      isOneTapAction: true,
    });
    // Approve turns into Start work. Staying busy keeps a double tap from starting the job.
    if (status === 'APPR') await delay(DOUBLE_TAP_INTERVAL_MS);
  };
}
