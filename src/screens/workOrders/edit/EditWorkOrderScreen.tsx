import { pickBy } from 'es-toolkit/object/pickBy';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '../../../api/types';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { PayloadOf } from '../../../domain/transactions/types';
import { findFirstPosition } from '../../../domain/workOrders/inheritedFields';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { WorkOrderLoader, type WorkOrderFormProps } from '../forms/WorkOrderLoader';
import { AssetFields } from './AssetFields';
import { OptionalFields } from './OptionalFields';
import { RequiredFields } from './RequiredFields';
import { useWorkOrderForm, type EditableFields } from './useWorkOrderForm';

type ChangedFields = PayloadOf<'workOrder.update'>['changedFields'];

/** `position` is that of the chosen asset or location, and applies only if either changed. */
function getChangedFields(
  original: WorkOrder,
  fields: EditableFields,
  position: Pick<WorkOrder, 'lat' | 'lon'>,
): ChangedFields {
  const changed = pickBy(fields, (value, field) => value !== original[field]);
  return {
    ...changed,
    ...(('assetnum' in changed || 'location' in changed) && position),
    ...(changed.dueDate === null && original.dueTime !== null && { dueTime: null }),
  };
}

function EditForm({ workOrder, localId }: WorkOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('workOrder.update', localId)?.payload;
  const original = { ...workOrder, ...editedPayload?.changedFields };
  const form = useWorkOrderForm(original);
  const [assetnum, location] = useWatch({ control: form.control, name: ['assetnum', 'location'] });
  const position = findFirstPosition([
    useRecord('asset', assetnum).data,
    useRecord('location', location).data,
  ]);

  async function saveFields(fields: EditableFields): Promise<boolean> {
    const changedFields = {
      ...editedPayload?.changedFields,
      ...getChangedFields(original, fields, position),
    };
    if (Object.keys(changedFields).length === 0) return true;
    const { rowstamp } = editedPayload ?? original;
    const payload = { woId: workOrder.id, rowstamp, changedFields };
    return saveChanges([{ kind: 'workOrder.update', payload }], {
      successMessage: t('workOrders.form.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormScreen
      title={t('workOrders.form.editTitle', { wonum: workOrder.wonum })}
      form={form}
      submitLabel={t('workOrders.form.save')}
      onSubmit={saveFields}
      errorMessage={errorMessage}
    >
      <RequiredFields form={form} />
      <AssetFields form={form} />
      <OptionalFields form={form} />
    </FormScreen>
  );
}

export function EditWorkOrderScreen({ route }: ScreenProps<'EditWorkOrder'>): ReactElement {
  const { t } = useTranslation();
  return <WorkOrderLoader {...route.params} title={t('workOrders.detailTitle')} Form={EditForm} />;
}
