import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/NoticeCard';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import { isFinalStatus } from '../../../domain/workOrders/statusRules';
import type { WorkOrderProps } from '../detail/types';

/** Explains why a work order that awaits approval, or is final, has no action bar. */
export function StatusNotice({
  workOrder: { status, transitions },
}: WorkOrderProps): ReactElement | null {
  const { t } = useTranslation();
  const hasNotice = status === 'WAPPR' || isFinalStatus(status);
  if (!hasNotice || transitions[status].length > 0) return null;

  const noticeName = status === 'WAPPR' ? 'draft' : 'readOnly';
  return (
    <NoticeCard
      tone="info"
      icon={STATUS_APPEARANCES[status].icon}
      title={t(`workOrders.main.${noticeName}.title`)}
      message={t(`workOrders.main.${noticeName}.message`)}
    />
  );
}
