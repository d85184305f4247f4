import Pause from 'lucide-react-native/icons/pause';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus } from '../../api/types';
import { pauseTimer, removeTimer, type LaborTimer } from '../../domain/workOrders/laborTimers';
import { canReportActuals } from '../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useElapsedTime, useLaborTimer } from '../../hooks/useLaborTimer';
import { useConfirm } from '../../hooks/useOverlays';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Flex';
import { WorkOrderPicker } from './WorkOrderPicker';

function ElapsedTime({ timer }: { timer: LaborTimer }): ReactElement {
  return (
    <AppText role="timer" variant="figure">
      {useElapsedTime(timer)}
    </AppText>
  );
}

interface TimerCardProps {
  woId: string;
  timer: LaborTimer;
  /** `null` if the work order cannot be read. */
  status: WorkOrderStatus | null;
}

/** Logs or discards a timer's time. If its work order accepts no labor, it offers another one. */
export function TimerCard({ woId, timer, status }: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { formatDateTime } = useFormatter();
  const { updateTimer } = useLaborTimer(woId);
  const picker = useDisclosure();
  const isRunning = timer.resumedAt !== null;
  const canLogHere = status !== null && canReportActuals(status);
  // The action bar of a job in progress has the pause button.
  const hasPauseButton = isRunning && status !== 'INPRG';

  function openLaborForm(targetWoId: string): void {
    navigation.navigate('LaborForm', { woId: targetWoId, timerWoId: woId });
  }

  async function discardTimer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('workOrders.timer.discardTitle'),
      message: t('workOrders.timer.discardMessage'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.notNow'),
      isDestructive: true,
    });
    if (isConfirmed) updateTimer(removeTimer);
  }

  return (
    <Card gap="md" title={t(isRunning ? 'workOrders.timer.running' : 'workOrders.timer.paused')}>
      <Row>
        <Column gap="none" isFlexible>
          <ElapsedTime timer={timer} />
          <AppText variant="caption" color="muted">
            {t('workOrders.timer.notLogged', { time: formatDateTime(timer.startedAt) })}
          </AppText>
        </Column>
        {hasPauseButton && (
          <IconButton
            variant="outline"
            icon={Pause}
            label={t('workOrders.timer.pause')}
            onPress={() => updateTimer(pauseTimer)}
          />
        )}
      </Row>
      {!canLogHere && (
        <AppText color="warning">
          {t(status ? 'workOrders.timer.notAccepted' : 'workOrders.timer.workOrderUnavailable')}
        </AppText>
      )}
      <Row>
        <Button
          variant="outline"
          isFlexible
          label={t(canLogHere ? 'workOrders.timer.log' : 'workOrders.timer.logElsewhere')}
          onPress={canLogHere ? () => openLaborForm(woId) : picker.open}
        />
        <IconButton
          variant="outline"
          icon={Trash2}
          label={t('workOrders.timer.discard')}
          onPress={discardTimer}
        />
      </Row>
      <WorkOrderPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id }) => openLaborForm(id)}
      />
    </Card>
  );
}
