import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PickerField } from '../../../components/forms/PickerField';
import { WORK_TYPES } from '../../../domain/workOrders/fieldValues';
import { HoursField } from '../labor/HoursField';
import { ClearableField } from './ClearableField';
import type { WorkOrderForm } from './useWorkOrderForm';

const MAX_DETAILS_LENGTH = 10_000;

export function OptionalFields({ form: { control } }: { form: WorkOrderForm }): ReactElement {
  const { t } = useTranslation();
  const { field: workType } = useController({ control, name: 'workType' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const dueLabel = t('workOrders.form.dueDate');
  return (
    <Card title={t('workOrders.form.optional')} gap="md">
      <FormTextField
        control={control}
        name="longDescription"
        label={t('workOrders.main.details')}
        placeholder={t('workOrders.form.detailsPlaceholder')}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
      <PickerField
        label={t('workOrders.main.workType')}
        options={WORK_TYPES.map((value) => ({ value, label: t(`workOrders.workType.${value}`) }))}
        value={workType.value}
        onChange={workType.onChange}
      />
      <ClearableField label={dueLabel} field={dueDate}>
        <DateTimeField
          mode="date"
          label={dueLabel}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
      </ClearableField>
      <HoursField control={control} name="estimatedHours" label={t('workOrders.main.estimate')} />
    </Card>
  );
}
