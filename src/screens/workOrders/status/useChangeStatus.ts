import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '../../../api/types';
import type { PayloadOf } from '../../../domain/transactions/types';
import { pauseTimer, startTimer } from '../../../domain/workOrders/laborTimers';
import { isFinalStatus } from '../../../domain/workOrders/statusRules';
import { useLaborTimer } from '../../../hooks/useLaborTimer';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

interface StatusChanger {
  /** Resolves to whether the status was saved. It asks first if nobody could undo the change. */
  changeStatus: (
    change: Omit<PayloadOf<'workOrder.changeStatus'>, 'woId'>,
    options: { isOneTapAction?: boolean; editedLocalId?: string },
  ) => Promise<boolean>;
  errorMessage: string | null;
}

/** Starting work starts its timer, and every other status pauses it. */
export function useChangeStatus({ id: woId, wonum }: WorkOrder): StatusChanger {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveChanges, errorMessage } = useSaveChanges();
  const { buildStoredValues } = useLaborTimer(woId);

  function confirmFinalStatus(status: 'CLOSE' | 'CAN'): Promise<boolean> {
    return confirm({
      title: t(`workOrders.statusChange.${status}.title`, { wonum }),
      message: t(`workOrders.statusChange.${status}.message`),
      confirmLabel: t(`workOrders.statusChange.${status}.confirm`),
      cancelLabel: t('common.notNow'),
      isDestructive: status === 'CAN',
    });
  }

  return {
    errorMessage,
    async changeStatus(change, options) {
      const { status } = change;
      if (isFinalStatus(status) && !(await confirmFinalStatus(status))) return false;
      return saveChanges([{ kind: 'workOrder.changeStatus', payload: { woId, ...change } }], {
        ...options,
        successMessage: t('workOrders.statusChange.saved', {
          wonum,
          status: t(`workOrderStatus.${status}`),
        }),
        storedValues: buildStoredValues(status === 'INPRG' ? startTimer : pauseTimer),
      });
    },
  };
}
