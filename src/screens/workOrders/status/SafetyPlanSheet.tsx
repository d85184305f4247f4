import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { joinDetails } from '../../../i18n/createFormatter';
import { SafetyTab } from '../detail/SafetyTab';
import type { WorkOrderProps } from '../detail/types';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface SafetyPlanSheetProps extends WorkOrderProps {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function SafetyPlanSheet({
  workOrder,
  onConfirm,
  onClose,
}: SafetyPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const isGuarded = useDoubleTapGuard();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('workOrders.safety.beforeStart')}
      subtitle={joinDetails(workOrder.wonum, t('workOrders.main.lockoutRequired'))}
      footer={
        <Button
          label={t('workOrders.safety.confirmStart')}
          isDisabled={isGuarded}
          onPress={onConfirm}
        />
      }
    >
      <SafetyTab workOrder={workOrder} />
    </Sheet>
  );
}
