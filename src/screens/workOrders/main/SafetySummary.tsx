import { countBy } from 'es-toolkit/array/countBy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/NoticeCard';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';

export function SafetySummary({
  workOrder,
  onPress,
}: WorkOrderProps & { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (workOrder.safetyItems.length === 0) return null;

  const {
    hazard = 0,
    precaution = 0,
    lockout = 0,
  } = countBy(workOrder.safetyItems, ({ type }) => type);
  return (
    <NoticeCard
      tone={lockout > 0 ? 'danger' : 'warning'}
      icon={ShieldAlert}
      title={t(lockout > 0 ? 'workOrders.main.lockoutRequired' : 'workOrders.main.safetyPlan')}
      message={joinDetails(
        hazard > 0 && t('workOrders.main.hazardCount', { count: hazard }),
        precaution > 0 && t('workOrders.main.precautionCount', { count: precaution }),
      )}
      onPress={onPress}
    />
  );
}
