import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { removeTimer, type LaborTimer } from '../../../domain/workOrders/laborTimers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useElapsedTime, useLaborTimer } from '../../../hooks/useLaborTimer';
import { useConfirm } from '../../../hooks/useOverlays';

interface TimerCardProps {
  woId: string;
  timer: LaborTimer;
  canLogLabor: boolean;
}

export function TimerCard({ woId, timer, canLogLabor }: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { formatDateTime } = useFormatter();
  const { updateTimer } = useLaborTimer(woId);
  const elapsedTime = useElapsedTime(timer);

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
    <Card title={t(timer.resumedAt ? 'workOrders.timer.running' : 'workOrders.timer.paused')}>
      <Column gap="none">
        <AppText role="timer" variant="figure">
          {elapsedTime}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('workOrders.timer.notLogged', { time: formatDateTime(timer.startedAt) })}
        </AppText>
      </Column>
      <Row justify="flex-end">
        {canLogLabor && (
          <Button
            variant="outline"
            isFlexible
            label={t('workOrders.timer.log')}
            onPress={() => navigation.navigate('LaborForm', { woId, isFromTimer: true })}
          />
        )}
        <IconButton
          variant="outline"
          icon={Trash2}
          label={t('workOrders.timer.discard')}
          onPress={discardTimer}
        />
      </Row>
    </Card>
  );
}
