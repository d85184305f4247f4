import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { SelectField } from '../../../components/forms/SelectField';
import { Column, Row } from '../../../components/layout/Flex';
import { WorkOrderPicker } from '../../../components/workOrders/WorkOrderPicker';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasGrant } from '../../../hooks/useProfile';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { createWorkOrderSummaryListSource } from '../../../services/inventory/sources';
import { useIssueTarget } from './useIssueTarget';

/** The stored value that holds the `woId` of the last issue. */
export const LAST_WORK_ORDER_KEY = 'inventory.lastWoId';

/** A job often takes several parts in a row. */
function LastWorkOrderChip({ onPress }: { onPress: (woId: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const [lastWoId] = useStoredValue<string>(LAST_WORK_ORDER_KEY);
  const { workOrder, statusError } = useIssueTarget(lastWoId);
  if (!workOrder || statusError) return null;
  return (
    <Row>
      <Chip
        icon={History}
        label={t('inventory.form.lastWorkOrder', { wonum: workOrder.wonum })}
        onPress={() => onPress(workOrder.id)}
      />
    </Row>
  );
}

interface WorkOrderFieldProps {
  /** Empty until one is chosen. */
  woId: string;
  workOrder: WorkOrderSummary | undefined;
  error: string | undefined;
  onChange: (woId: string) => void;
}

/** Chooses the work order that parts are issued to. */
export function WorkOrderField({
  woId,
  workOrder,
  error,
  onChange,
}: WorkOrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const canReadWorkOrders = useHasGrant('workorders.read');
  const picker = useDisclosure();
  return (
    <Column gap="xs">
      <SelectField
        label={t('inventory.form.workOrder')}
        icon={Search}
        placeholder={t('inventory.form.chooseWorkOrder')}
        valueText={workOrder?.description}
        hint={workOrder?.wonum}
        error={error}
        onPress={picker.open}
      />
      {woId === '' && <LastWorkOrderChip onPress={onChange} />}
      <WorkOrderPicker
        createListSource={canReadWorkOrders ? undefined : createWorkOrderSummaryListSource}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id }) => onChange(id)}
      />
    </Column>
  );
}
