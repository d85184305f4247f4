import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import { getNextStatus } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from './types';
import { useChangeStatus } from './useChangeStatus';

/** The narrowest window, at the default text size, where two labelled buttons fit with a third. */
const TWO_LABEL_MIN_WIDTH = 360;

/** The next status as the primary button, with labor before it and the other statuses after it. */
export function WorkOrderActions({
  workOrder,
  canLogLabor,
}: WorkOrderProps & { canLogLabor: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const changeStatus = useChangeStatus(workOrder);
  const sheet = useDisclosure();
  const nextStatus = getNextStatus(workOrder);
  const otherStatuses = workOrder.transitions[workOrder.status].filter(
    (status) => status !== nextStatus,
  );
  const openLaborForm = (): void => navigation.navigate('LaborForm', { woId: workOrder.id });

  function renderLaborButton(): ReactElement {
    const label = t('workOrders.labor.add');
    if (!nextStatus) return <Button isFlexible icon={Plus} label={label} onPress={openLaborForm} />;
    if (width / fontScale < TWO_LABEL_MIN_WIDTH) {
      return (
        <IconButton variant="outline" icon={ClockPlus} label={label} onPress={openLaborForm} />
      );
    }
    return (
      <Button
        variant="outline"
        icon={Plus}
        label={t('workOrders.tabs.labor')}
        accessibilityLabel={label}
        onPress={openLaborForm}
      />
    );
  }

  function renderSheetButton(): ReactElement {
    const label = t('workOrders.statusChange.title');
    if (!nextStatus && !canLogLabor)
      return <Button isFlexible label={label} onPress={sheet.open} />;
    return <IconButton variant="outline" icon={Ellipsis} label={label} onPress={sheet.open} />;
  }

  return (
    <>
      {canLogLabor && renderLaborButton()}
      {nextStatus && (
        <Button
          isFlexible
          label={t(`workOrders.statusAction.${nextStatus}`)}
          onPress={() => changeStatus(nextStatus)}
        />
      )}
      {otherStatuses.length > 0 && renderSheetButton()}
      <OptionSheet
        title={t('workOrders.statusChange.title')}
        subtitle={joinDetails(
          workOrder.wonum,
          t('workOrders.statusChange.current', {
            status: t(`workOrderStatus.${workOrder.status}`),
          }),
        )}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={otherStatuses.map((status) => ({
          ...STATUS_APPEARANCES[status],
          value: status,
          label: t(`workOrders.statusAction.${status}`),
          description: t('workOrders.statusChange.result', {
            status: t(`workOrderStatus.${status}`),
          }),
        }))}
        onSelect={changeStatus}
      />
    </>
  );
}
