import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus } from '../../../api/types';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { getMemoStatuses } from '../../../domain/workOrders/statusRules';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useUserServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/types';
import { pauseRevertedTimer } from '../../../services/workOrders/pauseRevertedTimer';
import { FormHeading } from '../forms/FormHeading';
import { NoteField } from '../forms/NoteField';
import { WorkOrderLoader, type WorkOrderFormProps } from '../forms/WorkOrderLoader';
import { useChangeStatus } from './useChangeStatus';

interface StatusFormValues {
  status: WorkOrderStatus;
  memo: string;
}

function StatusForm({ workOrder, localId, title }: WorkOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const runAction = useDeviceAction();
  const { changeStatus, errorMessage } = useChangeStatus(workOrder);
  const editedPayload = useQueuedTransaction('workOrder.changeStatus', localId)?.payload;
  const statuses = editedPayload
    ? uniq([editedPayload.status, ...workOrder.transitions[workOrder.status]])
    : getMemoStatuses(workOrder);
  const form = useForm<StatusFormValues>({
    defaultValues: { status: statuses[0], memo: editedPayload?.memo ?? '' },
  });
  const { field: statusField } = useController({ control: form.control, name: 'status' });

  async function saveStatus({ status, memo }: StatusFormValues): Promise<boolean> {
    const { rowstamp } = editedPayload ?? workOrder;
    const previousState = services.queueStore.getState();
    const isSaved = await changeStatus(
      { rowstamp, status, memo: memo.trim() || null },
      { editedLocalId: localId },
    );
    if (isSaved && localId) await runAction(() => pauseRevertedTimer(services, previousState));
    return isSaved;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('workOrders.statusChange.save')}
      onSubmit={saveStatus}
      errorMessage={errorMessage}
    >
      <FormHeading woId={workOrder.id} />
      <Card gap="lg">
        <PickerField
          label={t('workOrders.statusChange.newStatus')}
          options={statuses.map((value) => ({ value, label: t(`workOrderStatus.${value}`) }))}
          value={statusField.value}
          onChange={statusField.onChange}
        />
        <NoteField
          control={form.control}
          name="memo"
          placeholder={t('workOrders.statusChange.memoPlaceholder')}
        />
      </Card>
    </FormScreen>
  );
}

export function StatusFormScreen({ route }: ScreenProps<'StatusForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkOrderLoader
      {...route.params}
      title={t('workOrders.statusChange.title')}
      Form={StatusForm}
    />
  );
}
