import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';
import { describeActivity } from './describeActivity';

const COLLAPSED_ENTRY_COUNT = 5;

function ActivityRow({ entry }: { entry: Schemas['HistoryEntry'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { detail, ...rowProps } = describeActivity(entry, t);
  const attribution = joinDetails(entry.userName, formatDateTime(entry.at));
  return <ListRow {...rowProps} subtitle={detail ? `${detail}\n${attribution}` : attribution} />;
}

/** The work order's history, newest first. */
export function ActivityCard({ workOrder: { history, reportedAt } }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = history.slice(isExpanded ? 0 : -COLLAPSED_ENTRY_COUNT).reverse();
  const isTruncated = entries.length < history.length;
  const isImported = !history.some(({ kind, status }) => kind === 'workOrder.create' && status);

  return (
    <ListCard title={t('workOrders.activity.title')}>
      {entries.map((entry) => (
        <ActivityRow key={entry.localId} entry={entry} />
      ))}
      {isTruncated && (
        <Button
          variant="text"
          label={t('workOrders.activity.showAll', { count: history.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isTruncated && isImported && (
        <ListRow
          icon={Flag}
          title={t('workOrders.activity.reported')}
          subtitle={formatDateTime(reportedAt)}
        />
      )}
    </ListCard>
  );
}
