import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus } from '../../../api/types';
import { OptionSheet, type SheetOption } from '../../../components/overlays/OptionSheet';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import { getMemoStatuses, getOtherStatuses } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';

interface StatusSheetProps extends WorkOrderProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (status: WorkOrderStatus) => void;
}

export function StatusSheet({
  workOrder,
  onSelect,
  ...sheetProps
}: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const options = getOtherStatuses(workOrder).map(
    (status): SheetOption<WorkOrderStatus | 'withNote'> => ({
      ...STATUS_APPEARANCES[status],
      value: status,
      label: t(`workOrders.statusAction.${status}`),
      description: t('workOrders.statusChange.result', { status: t(`workOrderStatus.${status}`) }),
    }),
  );
  if (getMemoStatuses(workOrder).length > 0) {
    options.push({
      value: 'withNote',
      icon: MessageSquare,
      label: t('workOrders.statusChange.withNote'),
      description: t('workOrders.statusChange.withNoteHint'),
    });
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('workOrders.statusChange.title')}
      subtitle={joinDetails(
        workOrder.wonum,
        t('workOrders.statusChange.current', { status: t(`workOrderStatus.${workOrder.status}`) }),
      )}
      options={options}
      onSelect={(value) => {
        if (value === 'withNote') navigation.navigate('StatusForm', { woId: workOrder.id });
        else onSelect(value);
      }}
    />
  );
}
