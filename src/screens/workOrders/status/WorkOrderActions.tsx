import { delay } from 'es-toolkit/promise/delay';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus } from '../../../api/types';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { hasLockout, isAwaitingAssignment } from '../../../domain/workOrders/selectors';
import { getNextStatus, getOtherStatuses } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { WorkOrderProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';
import { TimerButton } from '../labor/TimerButton';
import { SafetyPlanSheet } from './SafetyPlanSheet';
import { StatusSheet } from './StatusSheet';
import { useChangeStatus } from './useChangeStatus';
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

/** The next status as the primary button, with the timer before it and the other statuses after it. */
export function WorkOrderActions({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canReport, canAssign } = useWorkOrderPermissions(workOrder);
  const { changeStatus } = useChangeStatus(workOrder);
  const statusSheet = useDisclosure();
  const safetySheet = useDisclosure();
  const [isChanging, setIsChanging] = useState(false);
  const { id: woId, rowstamp } = workOrder;
  const nextStatus = getNextStatus(workOrder);
  const hasTimerButton = canReport && workOrder.status === 'INPRG';
  const hasAssignButton = canAssign && isAwaitingAssignment(workOrder);

  async function saveStatus(status: WorkOrderStatus): Promise<void> {
    safetySheet.close();
    setIsChanging(true);
    const isSaved = await changeStatus({ rowstamp, status }, { isOneTapAction: true });
    // The primary button now sets the following status. Staying disabled ignores a double tap.
    if (isSaved) await delay(DOUBLE_TAP_INTERVAL_MS);
    setIsChanging(false);
  }

  function requestStatus(status: WorkOrderStatus): void {
    if (status === 'COMP') navigation.navigate('CompleteWork', { woId });
    else if (status === 'INPRG' && hasLockout(workOrder)) safetySheet.open();
    else void saveStatus(status);
  }

  function renderSheetButton(): ReactElement {
    const action = { label: t('workOrders.statusChange.title'), onPress: statusSheet.open };
    if (!nextStatus) return <Button isFlexible {...action} />;
    return <IconButton variant="outline" icon={Ellipsis} {...action} />;
  }

  return (
    <>
      {hasTimerButton && <TimerButton woId={woId} />}
      {nextStatus && (
        <Button
          variant={hasAssignButton ? 'outline' : 'primary'}
          isFlexible
          label={t(`workOrders.statusAction.${nextStatus}`)}
          isDisabled={isChanging}
          onPress={() => requestStatus(nextStatus)}
        />
      )}
      {hasAssignButton && (
        <Button
          isFlexible
          label={t('assignments.assign')}
          isDisabled={isChanging}
          onPress={() => navigation.navigate('AssignmentForm', { woId })}
        />
      )}
      {getOtherStatuses(workOrder).length > 0 && renderSheetButton()}
      <StatusSheet
        workOrder={workOrder}
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
        onSelect={requestStatus}
      />
      {safetySheet.isOpen && (
        <SafetyPlanSheet
          workOrder={workOrder}
          onConfirm={() => saveStatus('INPRG')}
          onClose={safetySheet.close}
        />
      )}
    </>
  );
}
