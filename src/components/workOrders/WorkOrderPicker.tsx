import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus, WorkOrderSummary } from '../../api/types';
import { ALL_STATUSES, canReportActuals } from '../../domain/workOrders/statusRules';
import { useProfile } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/createFormatter';
import { createWorkOrderListSource } from '../../services/workOrders/sources';
import { RecordPicker } from '../lists/RecordPicker';
import { STATUS_APPEARANCES } from './StatusBadge';

const REPORTABLE_STATUSES = ALL_STATUSES.filter(canReportActuals);

interface WorkOrderPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (workOrder: WorkOrderSummary) => void;
  /** Defaults to the statuses that accept labor and materials. Must be a constant. */
  statuses?: WorkOrderStatus[];
  /** Replaces the work order list, for a user who may only read summaries. */
  createListSource?: typeof createWorkOrderListSource;
}

export function WorkOrderPicker({
  statuses = REPORTABLE_STATUSES,
  createListSource = createWorkOrderListSource,
  ...pickerProps
}: WorkOrderPickerProps): ReactElement {
  const { t } = useTranslation();
  const { username } = useProfile().user;
  const createSource = useCallback(
    (search: string) => {
      // Completed work would bury the current jobs, so only a search finds it.
      const status = search ? statuses : statuses.filter((candidate) => candidate !== 'COMP');
      return createListSource({ status, search }, username);
    },
    [createListSource, statuses, username],
  );

  return (
    <RecordPicker
      {...pickerProps}
      title={t('sync.picker.title')}
      searchLabel={t('sync.picker.search')}
      scanType="workOrder"
      createSource={createSource}
      describeRow={({ wonum, description, status, assetDescription }) => ({
        ...STATUS_APPEARANCES[status],
        title: description,
        subtitle: joinDetails(wonum, t(`workOrderStatus.${status}`), assetDescription),
      })}
      emptyState={{
        icon: ClipboardCheck,
        title: t('sync.picker.emptyTitle'),
        advice: t('sync.picker.emptyAdvice'),
      }}
    />
  );
}
