import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/forms/SelectField';
import { WorkOrderPicker } from '../../../components/workOrders/WorkOrderPicker';
import { OPEN_STATUSES } from '../../../domain/workOrders/statusRules';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRecord } from '../../../hooks/useRecord';
import { joinDetails } from '../../../i18n/createFormatter';
import { ClearableField } from '../../workOrders/edit/ClearableField';

interface WorkOrderFieldProps {
  woId: string | null;
  onChange: (woId: string | null) => void;
}

/** Chooses the work order that needs the requisition's items. */
export function WorkOrderField({ woId, onChange }: WorkOrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { data: workOrder, error } = useRecord('workOrder', woId);
  const label = t('purchasing.fields.workOrder');
  const valueText = workOrder
    ? joinDetails(workOrder.wonum, workOrder.description)
    : woId && t(error ? 'purchasing.form.unavailableWorkOrder' : 'common.loading');

  return (
    <ClearableField label={label} field={{ value: woId, onChange }}>
      <SelectField
        label={label}
        placeholder={t('purchasing.form.noWorkOrder')}
        valueText={valueText}
        onPress={picker.open}
      />
      <WorkOrderPicker
        statuses={OPEN_STATUSES}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id }) => onChange(id)}
      />
    </ClearableField>
  );
}
