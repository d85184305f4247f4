import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { FormHeading } from '../forms/FormHeading';
import { WorkOrderLoader, type WorkOrderFormProps } from '../forms/WorkOrderLoader';
import { FailureFields } from './FailureFields';

interface FailureFormValues {
  report: Schemas['FailureReport'];
}

function FailureForm({ workOrder, localId, title }: WorkOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('workOrder.reportFailure', localId)?.payload;
  const form = useForm<FailureFormValues>({
    defaultValues: { report: editedPayload ?? workOrder.failureReport },
  });
  const { field } = useController({ control: form.control, name: 'report' });

  function saveReport({ report }: FailureFormValues): Promise<boolean> {
    const payload = { ...report, woId: workOrder.id };
    return saveChanges([{ kind: 'workOrder.reportFailure', payload }], {
      successMessage: t('workOrders.failure.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('workOrders.failure.save')}
      onSubmit={saveReport}
      errorMessage={errorMessage}
    >
      <FormHeading woId={workOrder.id} />
      <Card gap="lg">
        <FailureFields report={field.value} onChange={field.onChange} />
      </Card>
    </FormScreen>
  );
}

export function FailureFormScreen({ route }: ScreenProps<'FailureForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkOrderLoader {...route.params} title={t('workOrders.failure.title')} Form={FailureForm} />
  );
}
