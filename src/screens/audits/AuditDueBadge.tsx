import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { LocationSummary } from '../../domain/assets/types';
import { useSiteDate } from '../../hooks/useSiteDate';

export function AuditDueBadge({ location }: { location: LocationSummary }): ReactElement | null {
  const { t } = useTranslation();
  const getSiteDate = useSiteDate();
  if (location.assetCount === 0 || location.auditDueDate > getSiteDate()) return null;
  return <Badge tone="warning" label={t('audits.list.due')} />;
}
