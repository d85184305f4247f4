import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PickerField } from '../../../components/forms/PickerField';
import { describePriority } from '../../../components/workOrders/describePriority';
import { MAX_DESCRIPTION_LENGTH, PRIORITIES } from '../../../domain/workOrders/fieldValues';
import type { WorkOrderForm } from './useWorkOrderForm';

/** A longer initial description, such as that of a failed inspection, gets a box that shows it all. */
const MAX_SINGLE_LINE_LENGTH = 36;

interface RequiredFieldsProps {
  form: WorkOrderForm;
  autoFocus?: boolean;
}

/** The two fields that every work order needs. */
export function RequiredFields({ form, autoFocus }: RequiredFieldsProps): ReactElement {
  const { t } = useTranslation();
  const initialLength = form.formState.defaultValues?.description?.length ?? 0;
  return (
    <Card gap="lg">
      <FormTextField
        control={form.control}
        name="description"
        label={t('workOrders.form.description')}
        placeholder={t('workOrders.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline={initialLength > MAX_SINGLE_LINE_LENGTH}
        submitBehavior="blurAndSubmit"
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
