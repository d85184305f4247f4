import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { LocationSummary } from '../../domain/assets/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatter } from '../../hooks/useFormatter';

export function AuditDueBadge({ location }: { location: LocationSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const today = useFormatter().formatDate(getCurrentTime().toISOString(), 'yyyy-MM-dd');
  if (location.assetCount === 0 || location.auditDueDate > today) return null;
  return <Badge tone="warning" icon={CalendarClock} label={t('audits.list.due')} />;
}
