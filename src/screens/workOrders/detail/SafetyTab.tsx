import HardHat from 'lucide-react-native/icons/hard-hat';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StateView } from '../../../components/StateView';
import type { WorkOrderProps } from './types';

const SECTIONS = [
  { type: 'lockout', icon: LockKeyhole, tone: 'danger' },
  { type: 'hazard', icon: TriangleAlert, tone: 'warning' },
  { type: 'precaution', icon: HardHat, tone: 'info' },
] as const;

export function SafetyTab({ workOrder: { safetyItems } }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  if (safetyItems.length === 0) {
    return (
      <StateView
        icon={Shield}
        title={t('workOrders.safety.emptyTitle')}
        advice={t('workOrders.safety.emptyAdvice')}
      />
    );
  }

  return (
    <>
      {SECTIONS.map(({ type, icon, tone }) => {
        const items = safetyItems.filter((item) => item.type === type);
        if (items.length === 0) return null;
        return (
          <ListCard key={type} title={t(`workOrders.safety.${type}`)}>
            {items.map(({ text }, index) => (
              <ListRow key={index} icon={icon} tone={tone} title={text} />
            ))}
          </ListCard>
        );
      })}
    </>
  );
}
