import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/StateView';

export function EmptyStopView(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={Eye}
      title={t('routes.stop.nothingToRecord')}
      advice={t('routes.stop.nothingToRecordAdvice')}
    />
  );
}
