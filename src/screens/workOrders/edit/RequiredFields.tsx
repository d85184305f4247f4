import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PickerField } from '../../../components/forms/PickerField';
import { describePriority } from '../../../components/workOrders/describePriority';
import { MAX_DESCRIPTION_LENGTH, PRIORITIES } from '../../../domain/workOrders/fieldValues';
import type { WorkOrderForm } from './useWorkOrderForm';

interface RequiredFieldsProps {
  form: WorkOrderForm;
  autoFocus?: boolean;
}

/** The two fields that every work order needs. */
export function RequiredFields({ form, autoFocus }: RequiredFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      <FormTextField
        control={form.control}
        name="description"
        label={t('workOrders.form.description')}
        placeholder={t('workOrders.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        enterKeyHint="done"
        autoFocus={autoFocus}
      />
      <Controller
        control={form.control}
        name="priority"
        render={({ field }) => (
          <PickerField
            label={t('workOrders.form.priority')}
            options={PRIORITIES.map((value) => ({
              value,
              label: describePriority(value, t).label,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
