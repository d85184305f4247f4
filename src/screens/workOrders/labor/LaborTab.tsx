import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Flex';
import { ListCard } from '../../../components/ListCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateView } from '../../../components/StateView';
import { TimerCard } from '../../../components/workOrders/TimerCard';
import { getLoggedHours } from '../../../domain/workOrders/selectors';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLaborTimer } from '../../../hooks/useLaborTimer';
import { useProfile } from '../../../hooks/useProfile';
import type { WorkOrderProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';
import { LaborRow } from './LaborRow';

function TotalCard({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const { estimatedHours } = workOrder;
  const totalHours = getLoggedHours(workOrder);
  return (
    <Card title={t('workOrders.labor.total')}>
      <Row align="baseline" canWrap>
        <AppText variant="figure">{formatHours(totalHours)}</AppText>
        {estimatedHours ? (
          <AppText color="muted">
            {t('workOrders.labor.ofEstimate', { hours: formatHours(estimatedHours) })}
          </AppText>
        ) : null}
      </Row>
      {estimatedHours ? (
        <ProgressBar
          progress={totalHours / estimatedHours}
          color={totalHours > estimatedHours ? 'warning' : 'success'}
          accessibilityLabel={t('workOrders.labor.total')}
        />
      ) : null}
    </Card>
  );
}

export function LaborTab({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { username } = useProfile().user;
  const { id: woId, labor } = workOrder;
  const { canReport } = useWorkOrderPermissions(workOrder);
  const { timer } = useLaborTimer(woId);
  const logAction = {
    variant: 'outline',
    icon: Plus,
    label: t('workOrders.labor.log'),
    onPress: () => navigation.navigate('LaborForm', { woId }),
  } as const;

  if (labor.length === 0 && !timer) {
    return (
      <StateView
        icon={Clock}
        title={t('workOrders.labor.emptyTitle')}
        advice={t(
          canReport ? 'workOrders.labor.emptyAdvice' : 'workOrders.labor.notAcceptedAdvice',
        )}
        action={canReport ? logAction : undefined}
      />
    );
  }

  return (
    <>
      {timer && <TimerCard woId={woId} timer={timer} status={workOrder.status} />}
      <TotalCard workOrder={workOrder} />
      {labor.length > 0 && (
        <ListCard title={t('workOrders.labor.entries')}>
          {[...labor].reverse().map((entry) => (
            <LaborRow
              key={entry.localId}
              woId={woId}
              entry={entry}
              isEditable={canReport && entry.laborCode === username}
            />
          ))}
        </ListCard>
      )}
      {canReport && <Button {...logAction} />}
    </>
  );
}
