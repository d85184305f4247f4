import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import type { Tone } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from './types';

const COLLAPSED_ENTRY_COUNT = 5;

function describeEntry(
  { kind, status }: Schemas['HistoryEntry'],
  t: TFunction,
): { title: string; icon: LucideIcon; tone?: Tone } {
  if (status)
    return { ...STATUS_APPEARANCES[status], title: t(`workOrders.activity.status.${status}`) };
  if (kind === 'labor.create') return { icon: Clock, title: t('workOrders.activity.laborLogged') };
  return { icon: Pencil, title: t('workOrders.activity.updated') };
}

/** The work order's history, newest first. */
export function ActivityCard({ workOrder: { history, reportedAt } }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = history.slice(isExpanded ? 0 : -COLLAPSED_ENTRY_COUNT).reverse();

  return (
    <ListCard title={t('workOrders.activity.title')}>
      {entries.map((entry) => (
        <ListRow
          key={entry.localId}
          {...describeEntry(entry, t)}
          subtitle={joinDetails(entry.userName, formatDateTime(entry.at), entry.memo)}
        />
      ))}
      {entries.length < history.length ? (
        <Button
          variant="text"
          label={t('workOrders.activity.showAll', { count: history.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <ListRow
          icon={Flag}
          title={t('workOrders.activity.reported')}
          subtitle={formatDateTime(reportedAt)}
        />
      )}
    </ListCard>
  );
}
