import { sumBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Flex';
import { ListCard } from '../../../components/ListCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateView } from '../../../components/StateView';
import { canReportActuals } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { LaborRow } from './LaborRow';
import type { WorkOrderProps } from './types';

export function LaborTab({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatHours } = useFormatter();
  const { id: woId, labor, estimatedHours, status } = workOrder;
  const canLogLabor = useHasGrant('workorders.update') && canReportActuals(status);

  if (labor.length === 0) {
    const action = {
      variant: 'outline',
      icon: Plus,
      label: t('workOrders.labor.log'),
      onPress: () => navigation.navigate('LaborForm', { woId }),
    } as const;
    return (
      <StateView
        icon={Clock}
        title={t('workOrders.labor.emptyTitle')}
        advice={t(
          canLogLabor ? 'workOrders.labor.emptyAdvice' : 'workOrders.labor.notAcceptedAdvice',
        )}
        action={canLogLabor ? action : undefined}
      />
    );
  }

  const totalHours = sumBy(labor, ({ hours }) => hours);
  return (
    <>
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
      <ListCard title={t('workOrders.labor.entries')}>
        {[...labor].reverse().map((entry) => (
          <LaborRow key={entry.localId} woId={woId} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
